// Recovery for when the device's storage cannot be read, or has been cleared.
import {folderOf} from '~services/deviceMemory';
import {logFault} from '~services/faults/faultLog';
import {startApp} from './accountFlows';
import {closeAccount, openAccount} from './openAccount';
import {failedToOpen} from './reducers/accountSlice';

const CLEARED =
  'This browser has cleared the app’s storage, so please sign in again. Changes not yet synced were rescued, but pictures not yet uploaded are lost.';

export const tryToStart = () => dispatch =>
  dispatch(startApp()).catch(error => {
    logFault('Starting', error);
    dispatch(failedToOpen(error));
  });

export const tryToOpenAgain = () => (dispatch, getState) => {
  const {account, isRemembered} = getState().account.failure;
  return dispatch(
    account && !account.isSample
      ? openAccount(account, {isRemembered})
      : tryToStart(),
  );
};

export const leaveClearedAccount = storageName => (dispatch, getState) => {
  const {current} = getState().account;
  if (current && folderOf(current) === storageName) {
    dispatch(closeAccount(current, {reason: CLEARED}));
  }
};
