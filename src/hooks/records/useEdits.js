// Hooks that save edits. Each call resolves once the edit is stored on the device. A
// refused or failed save shows a toast, and resolves to null or false.
import {useCallback, useMemo} from 'react';
import {withoutFieldName} from '~core/records';
import {causeOf} from '~services/faults/causeOf';
import {logFault} from '~services/faults/faultLog';
import {EditRefused} from '~services/sync/queueEntries';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {useWorkspace} from './useWorkspace';

/** Returns the message for the user. Errors other than a rule's refusal are also logged. */
export const describeSaveFailure = error => {
  if (error instanceof EditRefused) {
    return withoutFieldName(error.message);
  }
  logFault('Saving', error);
  return causeOf(error) === 'full'
    ? 'Not saved. This device may be full: free some space and try again.'
    : 'Not saved, because of a fault in the app. Try again.';
};

export const showSaveFailure = error => {
  notify(describeSaveFailure(error), {tone: 'error'});
  return null;
};

/** Gives a function that saves edits and resolves to their change ids. */
export const useCommit = () => {
  const workspace = useWorkspace();
  return useCallback(
    async edits => workspace()?.commit(edits).catch(showSaveFailure),
    [workspace],
  );
};

/** `commit` takes a list of Edits, or a function that makes one from the latest record index. */
export const useEdits = () => {
  const save = useCommit();
  return useMemo(() => {
    const commit = async edits => Boolean(await save(edits));
    return {
      commit,
      add: async (type, fields, recordId = newId()) =>
        (await commit([{type, recordId, fields}])) ? recordId : null,
      change: (type, recordId, fields) => commit([{type, recordId, fields}]),
      remove: (type, recordId) => commit([{type, recordId, remove: true}]),
    };
  }, [save]);
};
