// Tracks a draft's invalid fields. Such a field has saved only its last valid text: a
// deposit typed as "120" is saved as 12. The problems are stored by draft, because the
// preview screen can send it too.
import {useEffect, useRef} from 'react';
import {notify} from '~utils/notify';

const problemsByDraft = new Map();

/** `holdFor(label, problem)` notes or clears one. `isHeld()` tells the user of the first, if there is any. */
export const useFieldProblems = id => {
  const own = useRef(new Map()).current;
  useEffect(
    () => () => {
      if (problemsByDraft.get(id) === own) {
        problemsByDraft.delete(id);
      }
    },
    [id, own],
  );
  return {
    holdFor: (label, problem) => {
      problemsByDraft.set(id, own);
      return problem ? own.set(label, problem) : own.delete(label);
    },
    isHeld: () => {
      const [first] = problemsByDraft.get(id) ?? [];
      if (first) {
        notify(first.join(': '), {tone: 'error'});
      }
      return Boolean(first);
    },
  };
};
