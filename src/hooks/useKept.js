import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {keptSet} from '~redux/reducers/keptSlice';
import {showSaveFailure} from './useEdits';
import {useWorkspace} from './useWorkspace';

/** A JSON value kept on this device for this account. Set undefined to drop it. */
export const useKept = (key, initial) => {
  const dispatch = useDispatch();
  const workspace = useWorkspace();
  const value = useSelector(state => state.kept[key]);
  const setValue = useCallback(
    next => {
      dispatch(keptSet({key, value: next}));
      workspace()?.keep(key, next).catch(showSaveFailure);
    },
    [dispatch, workspace, key],
  );
  return [value ?? initial, setValue];
};
