import {useCallback, useContext, useEffect, useRef} from 'react';
import {useSelector, useStore} from 'react-redux';
import {DeviceStateKeysContext} from '~context/DeviceStateKeysContext';
import {showSaveFailure} from '~hooks/records/useEdits';
import {useWorkspace} from '~hooks/records/useWorkspace';
import {deviceStateSet} from '~redux/reducers/deviceStateSlice';

/**
 * Like `useState`, for a JSON value stored on this device for this account. Set undefined
 * to delete it. With `{isQuiet: true}` the setter only writes to storage, for the app's
 * next start: nothing re-renders, and a failure is not shown.
 */
export const useDeviceState = (key, initial) => {
  const store = useStore();
  const workspace = useWorkspace();
  const value = useSelector(state => state.deviceState[key]);
  const screensKeys = useContext(DeviceStateKeysContext);
  useEffect(() => {
    screensKeys.add(key);
  }, [screensKeys, key]);
  // The last quiet write, `{key, value}`, which is in storage but not yet in Redux.
  const quietWrite = useRef(null);
  // On unmount, copy it to Redux, so that a screen which crashed finds it when it is retried.
  useEffect(
    () => () => {
      if (quietWrite.current) {
        store.dispatch(deviceStateSet(quietWrite.current));
      }
    },
    [store],
  );
  const setValue = useCallback(
    (next, {isQuiet = false} = {}) => {
      if (next === store.getState().deviceState[key] && !quietWrite.current) {
        return;
      }
      quietWrite.current = isQuiet ? {key, value: next} : null;
      if (!isQuiet) {
        store.dispatch(deviceStateSet({key, value: next}));
      }
      workspace()
        ?.keep(key, next)
        .catch(error => isQuiet || showSaveFailure(error));
    },
    [store, workspace, key],
  );
  return [value ?? initial, setValue];
};
