// A draft's field that shows a problem has saved only part of what was typed in it: "120" as 12.
// These are kept by draft, because its preview can send it too, from another screen.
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
