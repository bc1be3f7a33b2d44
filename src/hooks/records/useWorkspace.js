import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

/**
 * Gives a function that returns the open account's services: `api` (absent in
 * the sample), `pictures` and `sync`. It returns null once the account is left.
 */
export const useWorkspace = () => {
  const dispatch = useDispatch();
  return useCallback(
    () => dispatch((_, __, open) => open.workspace),
    [dispatch],
  );
};
