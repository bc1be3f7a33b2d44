// The sketch editor's state, and the moves that every other move builds on.
// A move is a pure function from one state, and its arguments, to the next.
import {recordStep, startHistory} from '../editing/history.js';
import {faceOf} from '../sketch/faces.js';

/**
 * `draft` is what is undone and kept: `{name, room, surface, sketch, faceId,
 * trail}`, where `trail` is a shape that is still being tapped out.
 */
export const openEditor = draft => ({
  history: startHistory(draft),
  snap: 90,
  // {kind: 'corner', index}, {kind: 'feature', featureId} or {kind: 'diagonal', index}
  chosen: null,
  // The measure on the keypad, and the one that its walk began at.
  entry: null,
  // What is typed and not yet taken, by measure: {text, problem, offers}
  typing: {},
  note: null,
  sheet: null,
  isList: false,
  // Rises whenever the drawing should fill the canvas again.
  fits: 0,
});

export const draftOf = state => state.history.present;

export const faceIn = state => faceOf(draftOf(state), draftOf(state).faceId);

export const refit = state => ({...state, fits: state.fits + 1});

export const say = (state, tone, text, more) => ({
  ...state,
  note: {tone, text, ...more},
});

export const record = (state, fields) => ({
  ...state,
  history: recordStep(state.history, {...draftOf(state), ...fields}),
  note: null,
});

export const atRest = state => ({
  ...state,
  chosen: null,
  entry: null,
  typing: {},
  note: null,
});

/** Takes the result of one of the edits in ../editing. */
export const take = (state, result) => {
  const {sketch, problem, heldKeys, note, faceId, featureId} = result;
  if (problem) {
    return say(state, 'warning', problem, {heldKeys});
  }
  const taken = record(state, {sketch, trail: null, ...(faceId && {faceId})});
  return {
    ...(faceId ? refit(atRest(taken)) : taken),
    ...(featureId && {chosen: {kind: 'feature', featureId}}),
    note: note ? {tone: 'info', text: note} : null,
  };
};

/** Runs an edit of the form `(sketch, face, ...rest)` on the face in view. */
export const edit = (state, change, ...rest) =>
  take(state, change(draftOf(state).sketch, faceIn(state), ...rest));

export const travel = (state, step) => {
  const moved = {...atRest(state), history: step(state.history)};
  // Corners that are being tapped out must stay where the finger left them.
  return draftOf(moved).trail ? moved : refit(moved);
};
