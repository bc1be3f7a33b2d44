import {useCallback} from 'react';
import {useSelector, useStore} from 'react-redux';
import {keptSet} from '~redux/reducers/keptSlice';
import {showSaveFailure} from './useEdits';
import {useWorkspace} from './useWorkspace';

/** A JSON value kept on this device for this account. Set undefined to drop it. */
export const useKept = (key, initial) => {
  const store = useStore();
  const workspace = useWorkspace();
  const value = useSelector(state => state.kept[key]);
  const setValue = useCallback(
    next => {
      if (next !== store.getState().kept[key]) {
        store.dispatch(keptSet({key, value: next}));
        workspace()?.keep(key, next).catch(showSaveFailure);
      }
    },
    [store, workspace, key],
  );
  return [value ?? initial, setValue];
};
