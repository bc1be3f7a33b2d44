import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {askServer} from '~redux/accountFlows';

/**
 * For the few things that need the network. `ask(method, path, body)` gives
 * `{data}`, or `{problem, field}` in words for the user.
 */
export const useServer = () => {
  const dispatch = useDispatch();
  return useCallback(
    (method, path, body) => dispatch(askServer(method, path, body)),
    [dispatch],
  );
};

/**
 * Shows a server error beside its field, or else the form's first field. Returns
 * whether there was one.
 */
export const showRefusal = (form, {problem, field}) => {
  if (problem) {
    form.refuse(
      form.fields[field] ? field : Object.keys(form.fields)[0],
      problem,
    );
  }
  return Boolean(problem);
};
