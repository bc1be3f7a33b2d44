import {useCallback, useContext, useEffect, useRef} from 'react';
import {useSelector, useStore} from 'react-redux';
import {KeptKeysContext} from '~context/KeptKeysContext';
import {keptSet} from '~redux/reducers/keptSlice';
import {showSaveFailure} from './useEdits';
import {useWorkspace} from './useWorkspace';

/**
 * Like `useState`, for a JSON value stored on this device for this account. Set undefined
 * to delete it. With `{isQuiet: true}` the setter only writes to storage, for the app's
 * next start: nothing re-renders, and a failure is not shown.
 */
export const useKept = (key, initial) => {
  const store = useStore();
  const workspace = useWorkspace();
  const value = useSelector(state => state.kept[key]);
  const screensKeys = useContext(KeptKeysContext);
  useEffect(() => {
    screensKeys.add(key);
  }, [screensKeys, key]);
  // The last quiet write, `{key, value}`, which is in storage but not yet in Redux.
  const quietlyKept = useRef(null);
  // On unmount, copy it to Redux, so that a screen which crashed finds it when it is retried.
  useEffect(
    () => () => {
      if (quietlyKept.current) {
        store.dispatch(keptSet(quietlyKept.current));
      }
    },
    [store],
  );
  const setValue = useCallback(
    (next, {isQuiet = false} = {}) => {
      if (next === store.getState().kept[key] && !quietlyKept.current) {
        return;
      }
      quietlyKept.current = isQuiet ? {key, value: next} : null;
      if (!isQuiet) {
        store.dispatch(keptSet({key, value: next}));
      }
      workspace()
        ?.keep(key, next)
        .catch(error => isQuiet || showSaveFailure(error));
    },
    [store, workspace, key],
  );
  return [value ?? initial, setValue];
};
