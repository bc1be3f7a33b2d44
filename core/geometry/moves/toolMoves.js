// What the buttons and sheets do.
import {featureOn} from '../editing/changes.js';
import {raiseWalls} from '../editing/drawings.js';
import {featureMeasures} from '../editing/featureMeasures.js';
import {addFeature} from '../editing/features.js';
import {redoStep, undoStep} from '../editing/history.js';
import {releaseMeasures} from '../editing/measures.js';
import {tiledWallsOf} from '../sketch/defaults.js';
import {faceOf, wallsOn} from '../sketch/faces.js';
import {
  applyEdit,
  deselected,
  draftOf,
  edit,
  faceIn,
  moveInHistory,
  record,
  refit,
} from './editorState.js';
import {
  afterTyping,
  keypadOrderOf,
  measureIn,
  openKeypad,
  pendingTypingOf,
} from './typingMoves.js';

// The keypad stays open, on the length that the step changed.
const withKeypadKept = (before, after) => {
  const valueIn = (state, key) => {
    const measure = measureIn(state, key);
    return measure?.state === 'typed' ? measure.valueM : null;
  };
  const key =
    keypadOrderOf(before).find(
      each => valueIn(before, each) !== valueIn(after, each),
    ) ?? before.entry.key;
  return draftOf(after).faceId === draftOf(before).faceId &&
    measureIn(after, key)
    ? {...after, chosen: before.chosen, entry: {...before.entry, key}}
    : after;
};

/** What is being typed counts as the last step, whether or not it reads as a length. */
export const undo = state => {
  if (pendingTypingOf(state)) {
    return {...state, typing: {}};
  }
  const undone = moveInHistory(state, undoStep);
  return state.entry ? withKeypadKept(state, undone) : undone;
};

export const redo = state => moveInHistory(state, redoStep);

export const setSnap = (state, snap) => ({...state, snap});

export const describeArea = record;

export const openSheet = afterTyping((state, name, subject) => ({
  ...state,
  sheet: {name, subject},
}));

export const closeSheet = state => ({...state, sheet: null});

export const showList = afterTyping((state, isList) =>
  refit({...deselected(state), isList}),
);

// Switching to another drawing adds no undo step.
export const showFace = afterTyping((state, faceId) =>
  refit({
    ...deselected(state),
    planId: null,
    history: {
      ...state.history,
      present: {...draftOf(state), faceId, trail: null},
    },
  }),
);

/** Runs an edit and keeps the selection. */
export const editChosen = afterTyping(edit);

/** Runs an edit and clears the selection. */
export const editAndDeselect = afterTyping((state, change, ...rest) =>
  refit(edit(deselected(state), change, ...rest)),
);

export const sizeFeature = state => {
  const face = faceIn(state);
  const feature = featureOn(face, state.chosen.featureId);
  const [first] = featureMeasures(draftOf(state).sketch, face, feature);
  return state.isList ? state : openKeypad(state, first.key);
};

export const dropFeature = (state, kind) => {
  const dropped = edit(deselected(state), addFeature, kind);
  return dropped.chosen ? sizeFeature(dropped) : dropped;
};

/** Tiles the walls on `edgeIds` of one floor, and leaves other floors' walls as they are. */
export const tileWalls = (state, floor, edgeIds, {heightM, ceilingM}) => {
  const before = draftOf(state).sketch;
  const elsewhere = tiledWallsOf(before)
    .map(wall => wall.edgeId)
    .filter(id => !floor.edges.some(edge => edge.id === id));
  const {sketch} = raiseWalls(
    {...before, ceilingM},
    [...elsewhere, ...edgeIds],
    heightM,
  );
  const shown = wallsOn({sketch}, faceOf({sketch}, floor.id)).find(
    wall => wall.isTiled,
  );
  return applyEdit(
    {...state, planId: null},
    {sketch, faceId: (shown ?? floor).id},
  );
};

export const release = (state, keys) =>
  applyEdit(state, releaseMeasures(draftOf(state), faceIn(state), keys));
