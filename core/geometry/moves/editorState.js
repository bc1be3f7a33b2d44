// The sketch editor's state, and the basic moves that the others are built from. A move is
// a pure function `(state, ...args) => state`.

/**
 * @typedef {object} AreaDraft
 * The area being edited. It is what undo restores, and what the device keeps until it is
 * saved.
 * @property {string} name
 * @property {string} room
 * @property {'floor' | 'wall'} surface
 * @property {Sketch} sketch
 * @property {string} faceId The face on screen.
 * @property {?{makes: ?string, points: Point[]}} trail A shape that is still being tapped
 *   out.
 * @example {name: 'Hall', room: 'Hall', surface: 'floor', sketch, faceId: 'main', trail:
 *   null}
 */

import {recordStep, startHistory} from '../editing/history.js';
import {faceOf} from '../sketch/faces.js';

/** The editor's first state, for an AreaDraft. */
export const openEditor = draft => ({
  history: startHistory(draft),
  snap: 90,
  // The selection: {kind: 'corner', index}, {kind: 'feature', featureId} or {kind:
  // 'diagonal', index}.
  chosen: null,
  // While the keypad is open, {key, firstKey}: the measure being typed, and the one that it
  // was opened on.
  entry: null,
  // Text that is typed but not yet applied, by measure key: {text, problem, offers}.
  typing: {},
  // The floor to go back to, while a door or window that was reached from it is chosen.
  planId: null,
  note: null,
  sheet: null,
  isList: false,
  // A counter. Increasing it makes the canvas zoom to fit the drawing.
  fits: 0,
});

export const draftOf = state => state.history.present;

export const faceIn = state => faceOf(draftOf(state), draftOf(state).faceId);

export const refit = state => ({...state, fits: state.fits + 1});

export const showNote = (state, tone, text, more) => ({
  ...state,
  note: {tone, text, ...more},
});

export const record = (state, fields) => ({
  ...state,
  history: recordStep(state.history, {...draftOf(state), ...fields}),
  note: null,
});

export const deselected = state => ({
  ...state,
  chosen: null,
  entry: null,
  typing: {},
  note: null,
});

/** Applies an EditResult from one of the edits in ../editing. */
export const applyEdit = (state, result) => {
  const {sketch, problem, heldKeys, note, faceId, featureId} = result;
  if (problem) {
    return showNote(state, 'warning', problem, {heldKeys});
  }
  const taken = record(state, {sketch, trail: null, ...(faceId && {faceId})});
  return {
    ...(faceId ? refit(deselected(taken)) : taken),
    ...(featureId && {chosen: {kind: 'feature', featureId}}),
    note: note ? {tone: 'info', text: note} : null,
  };
};

/** Runs an edit of the form `(sketch, face, ...rest)` on the face in view. */
export const edit = (state, change, ...rest) =>
  applyEdit(state, change(draftOf(state).sketch, faceIn(state), ...rest));

export const moveInHistory = (state, step) => {
  const moved = {...deselected(state), history: step(state.history)};
  // Do not zoom to fit while a shape is being tapped out, or its corners would move on screen.
  return draftOf(moved).trail ? moved : refit(moved);
};
