// Edits that add or remove an outline's corners.
import {formatLength} from '../formatLength.js';
import {SKETCH_LIMITS} from '../limits.js';
import {after, before} from '../polygons.js';
import {cornersFrom, firstCornerIdOf, newCorner} from '../sketch/blank.js';
import {outlineOf} from '../sketch/outline.js';
import {floorWithEdge} from '../sketch/walls.js';
import {between, stepFrom} from '../vectors.js';
import {
  changedById,
  fittedCorners,
  typoProblem,
  withCorners,
  withFace,
} from './changes.js';
import {nextCornerId} from './dragging.js';
import {joinWalls, splitWalls} from './reshapedWalls.js';
import {isStraightOn, TOO_MANY_CORNERS} from './tracing.js';

const NOTCH_DEPTH_M = 0.4;

export const startOutline = (sketch, face, points) => ({
  sketch: withFace(sketch, face, {
    corners: cornersFrom(points, firstCornerIdOf(face.stored)),
  }),
});

/** Clears a drawing, and removes the walls that were raised from it. */
export const clearOutline = (sketch, face) => {
  const {stairs, ...level} = face.stored;
  const blank = {...level, corners: [], diagonals: [], features: []};
  return {
    sketch: {
      ...sketch,
      faces: sketch.faces.map(each => (each === face.stored ? blank : each)),
      walls: sketch.walls.filter(
        wall => floorWithEdge(sketch, wall.edgeId) !== face.stored,
      ),
    },
  };
};

const cornersOf = face => fittedCorners(face.stored.corners, face.corners);

const splitProblem = (face, edge, count) => {
  if (face.corners.length + count > SKETCH_LIMITS.corners) {
    return TOO_MANY_CORNERS;
  }
  if (edge.riseM) {
    return `Straighten ${edge.name} first.`;
  }
  if (
    edge.state === 'typed' &&
    face.diagonals.length >= SKETCH_LIMITS.diagonals
  ) {
    return `Remove a diagonal first: a drawing holds up to ${SKETCH_LIMITS.diagonals}.`;
  }
  return edge.lengthM < 5 * SKETCH_LIMITS.shortestEdgeM
    ? `${edge.name} is too short to split.`
    : null;
};

// A split can leave a worked-out length undetermined. Such a length is stored as if typed,
// so that the wall keeps its size.
const withKnownLengths = (face, split, corners, diagonals) => {
  const {edges} = outlineOf(corners, diagonals);
  return corners.map((corner, at) => {
    const was = face.edges.find(({id}) => id === corner.id && id !== split.id);
    return was?.state === 'workedOut' && edges[at].state === 'drawn'
      ? {...corner, lengthM: was.lengthM}
      : corner;
  });
};

// A length typed for the whole edge is kept, as a diagonal between its two ends.
const splitEdge = (sketch, face, edge, points) => {
  const problem = typoProblem(face) ?? splitProblem(face, edge, points.length);
  if (problem) {
    return {problem};
  }
  const corners = cornersOf(face);
  const {id, lengthM} = corners[edge.index];
  const firstId = nextCornerId(corners);
  const added = points.map((point, i) => newCorner(firstId + i, point));
  const split = changedById(corners, id, {lengthM: null});
  split.splice(edge.index + 1, 0, ...added);
  const diagonals = [
    ...face.stored.diagonals,
    ...(lengthM === null ? [] : [{from: id, to: edge.to.id, lengthM}]),
  ];
  return {
    sketch: withCorners(
      sketch,
      face,
      withKnownLengths(face, edge, split, diagonals),
      {
        diagonals,
        walls: splitWalls(sketch, face, edge, added),
      },
    ),
  };
};

export const addCorner = (sketch, face, edge) =>
  splitEdge(sketch, face, edge, [between(edge.from, edge.to)]);

/** A notch sticks into the room, like a chimney breast. An alcove goes outwards. */
export const pushNotch = (sketch, face, edge, {isAlcove}) => {
  const {width, height} = face.bounds;
  const depth = Math.min(
    NOTCH_DEPTH_M,
    edge.lengthM / 3,
    width / 4,
    height / 4,
  );
  const [first, second] = [1 / 3, 2 / 3].map(share =>
    between(edge.from, edge.to, share),
  );
  const pushed = point =>
    stepFrom(point, edge.inward, isAlcove ? -depth : depth);
  return splitEdge(sketch, face, edge, [
    first,
    pushed(first),
    pushed(second),
    second,
  ]);
};

export const removeCorner = (sketch, face, index, lengthUnit) => {
  const corners = cornersOf(face);
  const problem =
    corners.length > 3
      ? typoProblem(face)
      : 'An outline needs at least 3 corners.';
  if (problem) {
    return {problem};
  }
  const [from, to] = [before(corners, index), after(corners, index)];
  const across = face.stored.diagonals.find(span =>
    [from.id, to.id].every(id => id === span.from || id === span.to),
  );
  const kept = changedById(
    corners.filter((_, i) => i !== index),
    from.id,
    {lengthM: across?.lengthM ?? null, riseM: 0},
  );
  const joined = joinWalls(sketch, face, index);
  if (joined.problem) {
    return joined;
  }
  const lost = [
    ...[before(face.edges, index), face.edges[index]].filter(
      edge => edge.state === 'typed',
    ),
    ...face.diagonals.filter(span => span.from === index || span.to === index),
  ].map(({name, lengthM}) => `${name} (${formatLength(lengthM, lengthUnit)})`);
  const notes = [
    lost.length && `Gone with the corner: ${lost.join(', ')}.`,
    joined.note,
  ];
  return {
    sketch: withCorners(sketch, face, kept, {
      diagonals: face.stored.diagonals.filter(span => span !== across),
      walls: joined.walls,
      turnedId: isStraightOn(from, corners[index], to) ? null : from.id,
    }),
    note: notes.filter(Boolean).join(' ') || null,
  };
};
