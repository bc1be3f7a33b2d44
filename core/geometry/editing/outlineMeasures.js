// The lengths of an outline that can be typed.

/**
 * @typedef {object} Measure
 * One length that the tiler can type. The keypad and the list both work from these.
 * @property {string} key Such as 'edge:1', 'diagonal:1:3', or '7:widthM' for feature 7.
 * @property {string} label
 * @property {number} valueM
 * @property {'typed' | 'workedOut' | 'traced' | 'drawn'} state As on an Edge.
 * @property {{min?: number, max?: number}} [range]
 * @property {boolean} [canClear]
 * @property {(metres: ?number) => EditResult} set Null clears the typed length.
 * @example {key: 'edge:1', label: 'Wall AB', valueM: 2.4, state: 'typed', set}
 */

import {SKETCH_LIMITS} from '../limits.js';
import {spanName} from '../polygons.js';
import {distance, leastBy} from '../vectors.js';
import {changedById, withFace} from './changes.js';
import {areAtAnAngle} from './snapping.js';

// Lengths that came with an area's points were never taped one by one. Typing
// one frees the wall across from it, so that a rectangle stays a rectangle.
const withOppositeFreed = ({stored: {corners}, edges}, edge) => {
  const parallel = edges.filter(
    other => other !== edge && !areAtAnAngle(other, edge),
  );
  const opposite =
    parallel.every(other => other.state === 'typed') &&
    leastBy(
      parallel.filter(other => corners[other.index].isGiven),
      other => -other.lengthM,
    );
  return corners.map(corner => {
    const {isGiven, ...taped} = corner;
    if (opposite && corner.id === opposite.id) {
      return {...taped, lengthM: null};
    }
    return corner.id === edge.id ? taped : corner;
  });
};

// A length is taken even if the outline then cannot close, because the mistake
// may be in an earlier one. The face shows the fault until it is put right.
export const edgeMeasure = (sketch, face, edge) => ({
  key: `edge:${edge.id}`,
  label: `${face.surface === 'wall' ? 'Edge' : 'Wall'} ${edge.name}`,
  hint: edge.riseM ? 'straight across the curve' : null,
  valueM: face.stored.corners[edge.index].lengthM ?? edge.lengthM,
  state: edge.state,
  canClear: edge.state === 'typed',
  set: lengthM => {
    const all =
      lengthM === null ? face.stored.corners : withOppositeFreed(face, edge);
    const corners = changedById(all, edge.id, {lengthM});
    return {sketch: withFace(sketch, face, {corners})};
  },
});

/** `way` is 'out' for a wall that bows out of the room, or 'in'. */
export const riseMeasure = (sketch, face, edge, way) => {
  const sense = way === 'out' ? 1 : -1;
  return {
    key: `rise:${edge.id}:${way}`,
    label: `Rise of ${edge.name}`,
    hint: 'from the straight line, at its middle',
    valueM: Math.max(edge.riseM * sense, 0),
    state: 'typed',
    range: {min: 0, max: Math.min(edge.lengthM, SKETCH_LIMITS.longestEdgeM)},
    canClear: edge.riseM !== 0,
    set: riseM => ({
      sketch: withFace(sketch, face, {
        corners: changedById(face.stored.corners, edge.id, {
          riseM: riseM ? riseM * sense : 0,
        }),
      }),
    }),
  };
};

export const diagonalMeasure = (sketch, face, fromIndex, toIndex) => {
  const ends = [fromIndex, toIndex].sort((a, b) => a - b);
  const [from, to] = ends.map(index => face.corners[index]);
  const typed = face.stored.diagonals.find(span =>
    [span.from, span.to].every(id => id === from.id || id === to.id),
  );
  const others = face.stored.diagonals.filter(span => span !== typed);
  return {
    key: `diagonal:${from.id}:${to.id}`,
    label: `Diagonal ${spanName(...ends)}`,
    line: [from, to],
    valueM: typed?.lengthM ?? distance(from, to),
    state: typed ? 'typed' : 'drawn',
    canClear: Boolean(typed),
    set: lengthM => {
      const span = {from: from.id, to: to.id, lengthM};
      const diagonals = (lengthM === null ? others : [...others, span]).sort(
        (a, b) => a.from - b.from || a.to - b.to,
      );
      return {sketch: withFace(sketch, face, {diagonals})};
    },
  };
};

/** The measure between two corners: an edge where they are neighbours. */
export const measureBetween = (sketch, face, fromIndex, toIndex) => {
  const ends = [face.corners[fromIndex], face.corners[toIndex]];
  const edge = face.edges.find(
    ({from, to}) => ends.includes(from) && ends.includes(to),
  );
  return edge
    ? edgeMeasure(sketch, face, edge)
    : diagonalMeasure(sketch, face, fromIndex, toIndex);
};

/** A raised wall stores its own height. Its width is the length of the floor's edge. */
export const wallMeasures = (sketch, wall, floor) => [
  {
    key: 'height',
    label: wall.isTiled
      ? `Height of wall ${wall.floorEdge.name}`
      : 'Ceiling height',
    valueM: wall.bounds.height,
    state: 'typed',
    canClear: wall.stored.heightM !== null,
    set: heightM => ({
      sketch: wall.isTiled
        ? withFace(sketch, wall, {heightM})
        : {...sketch, ceilingM: heightM},
    }),
  },
  {
    ...edgeMeasure(sketch, floor, wall.floorEdge),
    key: 'width',
    hint: wall.floorEdge.riseM
      ? 'straight across the curve'
      : 'as on the floor plan',
  },
];
