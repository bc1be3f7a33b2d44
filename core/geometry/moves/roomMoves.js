// Moves that put things on a room's walls from its plan, and go between the plan and a wall.
import {removeFeature} from '../editing/features.js';
import {
  addOnWall,
  addStripRound,
  joinRoom,
  setStairs,
  tileFitting,
} from '../editing/room.js';
import {openingAt, roomAt} from '../plan/roomMarks.js';
import {faceOf, facesOf} from '../sketch/faces.js';
import {distanceToSegment, leastBy} from '../vectors.js';
import {choose, tapOn} from './drawingMoves.js';
import {
  applyEdit,
  deselected,
  draftOf,
  edit,
  faceIn,
  record,
  refit,
} from './editorState.js';
import {
  editAndDeselect,
  openSheet,
  showFace,
  sizeFeature,
} from './toolMoves.js';
import {afterTyping, closeKeypad} from './typingMoves.js';

/** Waits for a tap on a wall. `makes` is a kind of feature, or 'room'. */
export const pickWall = (state, makes) => choose(state, {kind: 'wall', makes});

/** Puts what is waiting on the edge at `index`: at the point `at`, or else in its middle. */
export const placeOnWall = (state, index, at = null) => {
  const floor = faceIn(state);
  const {makes} = state.chosen;
  if (makes === 'room') {
    return openSheet(deselected(state), 'nextRoom', {index, at});
  }
  const placed = edit(
    deselected(state),
    addOnWall,
    makes,
    floor.edges[index],
    at,
  );
  return placed.chosen ? sizeFeature({...placed, planId: floor.id}) : placed;
};

/** Lets go of the chosen feature. One that was reached from the plan goes back there. */
export const leaveFeature = afterTyping(state =>
  state.planId && faceIn(state).floorEdge
    ? showFace(state, state.planId)
    : choose(state, null),
);

export const openAddSheet = afterTyping(state =>
  openSheet(leaveFeature(state), 'add'),
);

export const removeChosen = afterTyping(state => {
  const removed = editAndDeselect(state, removeFeature, state.chosen.featureId);
  const {id, floorId} = faceIn(removed);
  const isStillDrawn = facesOf(draftOf(removed)).some(face => face.id === id);
  const left = isStillDrawn
    ? leaveFeature(removed)
    : showFace(removed, floorId);
  return {...left, note: removed.note};
});

/** Opens the wall that a door or window is on, with it chosen. */
export const showOpening = afterTyping((state, {id, faceId}) => ({
  ...showFace(state, faceId),
  chosen: {kind: 'feature', featureId: id},
  planId: faceIn(state).id,
}));

/** A tap on the canvas. `hit` is what `hitAt` found, and `at` the point on the drawing. */
export const tapAt = (state, hit, {at, reachM}) => {
  const [area, face] = [draftOf(state), faceIn(state)];
  if (state.chosen?.kind === 'wall') {
    const edge = leastBy(
      face.edges,
      ({from, curve, to}) =>
        Math.min(
          ...[from, ...curve].map((point, i) =>
            distanceToSegment(at, point, curve[i] ?? to),
          ),
        ),
      2 * reachM,
    );
    return edge ? placeOnWall(state, edge.index, at) : state;
  }
  if (
    state.chosen?.kind === 'diagonal' ||
    hit?.kind === 'label' ||
    hit?.kind === 'corner'
  ) {
    return tapOn(state, hit);
  }
  // A window over a bath is only meant by a finger that is on the wall's line.
  const opening = openingAt(
    area,
    face,
    at,
    hit?.featureId ? reachM / 2 : reachM,
  );
  if (opening) {
    return showOpening(state, opening);
  }
  const room = !hit && roomAt(area, face, at);
  return room ? showFace(state, room.id) : tapOn(state, hit);
};

export const tileChosen = afterTyping((state, switches) =>
  edit(closeKeypad(state), tileFitting, state.chosen.featureId, switches),
);

export const stripRound = state => {
  const {floorId, id} = faceIn(state);
  const floor = faceOf(draftOf(state), floorId ?? id);
  const added = applyEdit(
    deselected(state),
    addStripRound(draftOf(state).sketch, floor),
  );
  return added.chosen
    ? sizeFeature({...added, planId: floorId ? null : id})
    : added;
};

export const joinNextRoom = (state, {index, at}, room) =>
  edit(state, joinRoom, faceIn(state).edges[index], at, room);

export const drawStairs = (state, flight) => {
  const {sketch, name} = draftOf(state);
  const drawn = setStairs(sketch, faceIn(state), flight);
  return refit(record(deselected(state), {...drawn, name: name || 'Stairs'}));
};

/** Sets fields of the sketch itself, such as its `count`. */
export const describeSketch = (state, fields) =>
  record(state, {sketch: {...draftOf(state).sketch, ...fields}});
