// What taps on the canvas do.
import {addDrawnFeature} from '../editing/features.js';
import {outlineMeasures} from '../editing/measures.js';
import {measureBetween} from '../editing/outlineMeasures.js';
import {asTraced, markEnd, SCALE_KEY} from '../editing/pictures.js';
import {startOutline} from '../editing/reshaping.js';
import {closeTrail, extendTrail} from '../editing/tracing.js';
import {needsScale, pictureOn} from '../sketch/picture.js';
import {distance} from '../vectors.js';
import {
  applyEdit,
  deselected,
  draftOf,
  edit,
  faceIn,
  record,
  refit,
  showNote,
} from './editorState.js';
import {afterTyping, closeKeypad, openKeypad} from './typingMoves.js';

/** Opens the keypad on the first length that has not been typed. */
export const typeFirstLength = afterTyping(state => {
  const measures = outlineMeasures(draftOf(state), faceIn(state));
  const next = measures.find(measure => measure.state === 'drawn');
  return state.isList ? state : openKeypad(state, (next ?? measures[0]).key);
});

export const startShape = (state, points) =>
  typeFirstLength(refit(edit(state, startOutline, points)));

/** Starts drawing a shape by taps. `makes` is the kind of feature that it will become. */
export const startTrail = afterTyping((state, makes) =>
  record({...deselected(state), isList: false}, {trail: {makes, points: []}}),
);

export const dropTrail = state => record(state, {trail: null});

export const finishTrail = (state, reachM) => {
  const {makes, points} = draftOf(state).trail;
  if (points.length < 3) {
    return showNote(state, 'warning', 'A shape needs at least 3 corners.');
  }
  const closed = closeTrail(points, state.snap, reachM);
  if (pictureOn(faceIn(state))) {
    // Traced lengths need no typing, so the keypad stays shut.
    return makes
      ? edit(state, addDrawnFeature, makes, asTraced(closed))
      : refit(edit(state, startOutline, asTraced(closed)));
  }
  if (!makes) {
    return startShape(state, closed);
  }
  const added = edit(state, addDrawnFeature, makes, closed);
  return added.chosen
    ? openKeypad(added, `${added.chosen.featureId}:edge:1`)
    : added;
};

const markKnownLength = afterTyping((state, at) => {
  const marked = edit({...state, entry: null}, markEnd, at);
  return pictureOn(faceIn(marked)).ends.length === 2 && !marked.note
    ? openKeypad(marked, SCALE_KEY)
    : marked;
});

/**
 * Adds a corner for a touch at `at`, snapped to `point`. A touch on the first corner closes
 * the shape.
 */
export const placeCorner = (state, {at, point, reachM}) => {
  if (needsScale(faceIn(state))) {
    return markKnownLength(state, at);
  }
  const {makes = null, points = []} = draftOf(state).trail ?? {};
  const isBack = spot => distance(spot, points[0]) <= reachM;
  if (points.length >= 3 && (isBack(at) || isBack(point))) {
    return finishTrail(state, reachM);
  }
  const {trail, problem} = extendTrail(points, point);
  if (problem) {
    return showNote(state, 'warning', problem);
  }
  return trail === points
    ? state
    : record(state, {trail: {makes, points: trail}});
};

export const choose = afterTyping((state, chosen) => ({
  ...closeKeypad(state),
  chosen,
  note: null,
}));

/**
 * Applies a finished drag. The keypad closes, because the drag may have removed the edge
 * being typed.
 */
export const applyDrag = (state, result) => {
  const {kind, index, featureId} = result.hit;
  const isStillChosen =
    state.chosen?.kind === 'corner' && kind === 'corner' && !featureId;
  return applyEdit(
    {...deselected(state), chosen: isStillChosen ? {kind, index} : null},
    result,
  );
};

export const typeBetween = (state, from, to) =>
  openKeypad(
    state,
    measureBetween(draftOf(state).sketch, faceIn(state), from, to).key,
  );

const tapForDiagonal = (state, hit) => {
  const from = state.chosen.index;
  if (hit?.kind !== 'corner' || hit.index === from) {
    return state;
  }
  return from === undefined
    ? choose(state, {kind: 'diagonal', index: hit.index})
    : typeBetween(state, from, hit.index);
};

/** `hit` is what `hitAt` found under the finger. */
export const tapOn = (state, hit) => {
  if (state.chosen?.kind === 'diagonal') {
    return tapForDiagonal(state, hit);
  }
  if (hit?.kind === 'label') {
    return openKeypad(state, hit.key);
  }
  if (hit?.featureId) {
    return choose(state, {kind: 'feature', featureId: hit.featureId});
  }
  if (hit?.kind === 'edge') {
    return openKeypad(state, `edge:${faceIn(state).edges[hit.index].id}`);
  }
  return choose(state, hit && {kind: 'corner', index: hit.index});
};
