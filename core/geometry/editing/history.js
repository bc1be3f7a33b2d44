// Undo and redo. Whole immutable values are kept, so an undo restores exactly what was there.
const STEPS_KEPT = 200;

export const startHistory = present => ({past: [], present, future: []});

export const recordStep = ({past, present}, next) => ({
  past: [...past.slice(1 - STEPS_KEPT), present],
  present: next,
  future: [],
});

export const undoStep = history => {
  const {past, present, future} = history;
  return past.length
    ? {
        past: past.slice(0, -1),
        present: past[past.length - 1],
        future: [present, ...future],
      }
    : history;
};

export const redoStep = history => {
  const {past, present, future} = history;
  return future.length
    ? {past: [...past, present], present: future[0], future: future.slice(1)}
    : history;
};
