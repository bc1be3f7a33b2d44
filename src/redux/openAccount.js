// Opening and closing an account on this device. Closing keeps its unsent work. That is
// erased only when the server confirms that the account is gone.
import {gzipBody} from '~native/gzipBody';
import {
  eraseFromDevice,
  folderOf,
  listStore,
  saveOnDevice,
  storageOf,
  tokensOf,
} from '~services/deviceMemory';
import {logFault} from '~services/faults/faultLog';
import {createApiClient} from '~services/sync/apiClient';
import {createServerRemote} from '~services/sync/serverRemote';
import {openWorkspace} from '~services/workspace';
import {entered, failedToOpen, left, opening} from './reducers/accountSlice';
import {deviceStateLoaded} from './reducers/deviceStateSlice';
import {emptied, published} from './reducers/workspaceSlice';
import {clearRemovedMembers} from './signedOutStores';
import {notifyOfSync} from './syncNotices';

const SIGN_IN_AGAIN =
  'Please sign in again. Anything not yet synced is safe on this device.';
const REMOVED =
  'This account no longer belongs to that business, so its records have been removed from this device.';

/** The server sends a `reason` if something done on another device ended this sign-in. */
const explain = (status, {reason, message}) => {
  if (status === 410) {
    return REMOVED;
  }
  return reason ? `${message} ${SIGN_IN_AGAIN}` : SIGN_IN_AGAIN;
};

export const closeWorkspace = () => (dispatch, getState, open) => {
  open.workspace?.close();
  open.workspace = null;
};

/**
 * Leaves the open account alone if it is a different one by now. `withTokens` is called
 * with the tokens just before they are deleted.
 */
export const closeAccount =
  (account, {reason, erase, withTokens} = {}) =>
  (dispatch, getState, open) =>
    open.inTurn(async () => {
      const {current} = getState().account;
      if (current && folderOf(current) === folderOf(account)) {
        if (erase) {
          open.workspace?.seal();
        }
        dispatch(closeWorkspace());
        // Leave the screens first, so that none of them renders with no records.
        dispatch(left(reason));
        await saveOnDevice('account', null);
        withTokens?.(await tokensOf(account).read());
        await tokensOf(account).forget();
        dispatch(emptied());
      }
      if (erase) {
        await eraseFromDevice(account);
      }
    });

const servicesOf = account => {
  const {serverUrl} = account;
  const api = createApiClient({serverUrl, tokens: tokensOf(account)});
  const remote = createServerRemote(api, gzipBody);
  return {storage: storageOf(account), api, remote};
};

/** `services` are `{storage, remote}`, for an account that has no server. */
export const openAccount =
  (account, {services = servicesOf(account), isRemembered} = {}) =>
  (dispatch, getState, open) =>
    open.inTurn(async () => {
      dispatch(closeWorkspace());
      dispatch(opening());
      try {
        open.workspace = await openWorkspace({
          ...services,
          folder: folderOf(account),
          role: account.role,
          onState: state => dispatch(published(state)),
          onRound: notifyOfSync,
          onFault: error => logFault('Sync', error),
          onShutOut: (status, reply) =>
            dispatch(
              closeAccount(account, {
                reason: explain(status, reply),
                erase: status === 410,
              }),
            ),
        });
        if (!isRemembered) {
          await saveOnDevice('account', account.isSample ? null : account);
        }
        dispatch(deviceStateLoaded(open.workspace.deviceState));
        dispatch(entered(account));
        open.workspace.sync();
        if (!account.isSample) {
          // Ignore a failure: a full device must still open, and the next start tries again.
          await listStore(account).catch(() => {});
          dispatch(clearRemovedMembers());
        }
      } catch (error) {
        dispatch(closeWorkspace());
        logFault('Opening', error);
        dispatch(failedToOpen(error, {account, isRemembered}));
      }
    });
