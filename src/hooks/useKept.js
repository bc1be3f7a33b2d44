import {useCallback, useContext, useEffect, useRef} from 'react';
import {useSelector, useStore} from 'react-redux';
import {KeptKeysContext} from '~context/KeptKeysContext';
import {keptSet} from '~redux/reducers/keptSlice';
import {showSaveFailure} from './useEdits';
import {useWorkspace} from './useWorkspace';

/**
 * A JSON value kept on this device for this account. Set undefined to drop it.
 * With `{isQuiet: true}` it goes to the device alone, for the app's next start:
 * nothing is redrawn, and a failure is not shown.
 */
export const useKept = (key, initial) => {
  const store = useStore();
  const workspace = useWorkspace();
  const value = useSelector(state => state.kept[key]);
  const screensKeys = useContext(KeptKeysContext);
  useEffect(() => {
    screensKeys.add(key);
  }, [screensKeys, key]);
  // What the device has and Redux does not: `{key, value}`.
  const quietlyKept = useRef(null);
  // A screen that crashed is drawn again with no restart, and must find it.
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
