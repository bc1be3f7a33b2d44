// Writing to the books. Each call resolves once the device has the edit. A
// refusal or a failed save is shown, and gives null or false.
import {useCallback, useMemo, useRef} from 'react';
import {RECORD_TYPES, withoutFieldName} from '~core';
import {EditRefused} from '~services/sync/queueEntries';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {useRecord} from './useBooks';
import {useWorkspace} from './useWorkspace';

export const describeSaveFailure = error =>
  error instanceof EditRefused
    ? withoutFieldName(error.message)
    : 'Not saved. This device may be full: free some space and try again.';

export const showSaveFailure = error => {
  notify(describeSaveFailure(error), {tone: 'error'});
  return null;
};

const useCommit = () => {
  const workspace = useWorkspace();
  return useCallback(
    async edits => workspace()?.commit(edits).catch(showSaveFailure),
    [workspace],
  );
};

/** `commit` takes a list of edits, or a function from the latest books to one. */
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

/**
 * For an editor that holds its own copy of notes or a sketch. Each save is
 * based on the version that the editor opened or last saved, so what another
 * phone wrote meanwhile is kept. It also creates the record. `reopen` is for
 * an editor that has taken a fresh copy.
 */
export const useGuardedSave = (type, recordId) => {
  const commit = useCommit();
  const opened = useRecord(type, recordId)?.version ?? null;
  const base = useRef(Promise.resolve(opened));
  const save = useCallback(
    async fields => {
      const before = base.current;
      const saved = before.then(version =>
        commit([{type, recordId, fields, base: version}]),
      );
      const {guard} = RECORD_TYPES[type];
      if (guard.fields.some(name => name in fields)) {
        base.current = saved.then(ids => ids?.[0] ?? before);
      }
      return Boolean(await saved);
    },
    [commit, type, recordId],
  );
  const reopen = () => {
    base.current = Promise.resolve(opened);
  };
  return {save, reopen};
};
