// Keeps a door or window in place when its wall is split, for example by a notch. The notch
// is only rough until its lengths are typed, so we cannot yet tell which piece of wall the
// door is on. Instead the door is anchored to a point on the floor plan. After each change
// to the outline it is moved to the piece of wall at that point.

/**
 * @typedef {object} Anchor
 * Stored in a feature's `kept` field.
 * @property {number} cornerId The corner that the feature was measured from.
 * @property {number} x With `y`, the feature's centre relative to that corner.
 * @property {number} y
 * @property {number} facing The direction of its original wall, in radians.
 * @property {number} from With `to`, the ids of the corners that it must stay between.
 * @property {number} to
 * @property {boolean} isHeld Whether its distance from the corner was typed.
 * @example {cornerId: 1, x: 0.6, y: 0, facing: 0, from: 1, to: 2, isHeld: true}
 */

import {TOUCHING_M} from '../limits.js';
import {arcLengthOf} from '../curves.js';
import {boundsOf} from '../polygons.js';
import {outlineOf} from '../sketch/outline.js';
import {placeFeature, stretchAlong} from '../sketch/placing.js';
import {floorWithEdge, WALL_SIDES, wallOutlineOf} from '../sketch/walls.js';
import {
  clamp,
  dot,
  leastBy,
  minus,
  plus,
  stepFrom,
  towards,
} from '../vectors.js';

const isSideways = ({edgeId}) =>
  edgeId === WALL_SIDES.left || edgeId === WALL_SIDES.right;

const widthOf = edge => arcLengthOf(edge.lengthM, edge.riseM);

const cornerOf = ({corners}, id) => corners.find(corner => corner.id === id);

/** Drops the anchor. Once the tiler edits a feature, it belongs to the wall that it is on. */
export const withoutAnchor = ({kept: anchor, ...feature}) => feature;

/**
 * Where a feature on the wall raised from `edge` is on the floor plan: `{point, facing,
 * isHeld, isFromRight}`.
 */
export const spotOf = (placed, floor, edge) => {
  const {kept: anchor, holds, x} = placed;
  const sideways = holds.find(isSideways);
  const corner = anchor && cornerOf(floor, anchor.cornerId);
  return {
    point: corner
      ? plus(corner, anchor)
      : stepFrom(edge.start, edge.along, (x * edge.lengthM) / widthOf(edge)),
    facing: anchor?.facing ?? Math.atan2(edge.along.y, edge.along.x),
    isHeld: Boolean(sideways),
    isFromRight: sideways?.edgeId === WALL_SIDES.right,
  };
};

/** The anchor for a result of `spotOf`, limited to the wall between corners `from` and `to`. */
export const anchorAt = ({point, isFromRight, ...rest}, edge, from, to) => {
  const [left, right] = edge.start === edge.from ? [from, to] : [to, from];
  const corner = isFromRight ? right : left;
  return {
    ...rest,
    ...minus(point, corner),
    cornerId: corner.id,
    from: from.id,
    to: to.id,
  };
};

const edgesBetween = ({edges}, {from, to}) => {
  const first = edges.findIndex(edge => edge.id === from);
  const round = [...edges.slice(first), ...edges.slice(0, first)];
  const end = round.findIndex(edge => edge.id === to);
  return first < 0 || end < 0 ? [] : round.slice(0, end);
};

// The piece of wall directly behind or in front of the point. Ties go to the widest piece,
// so the side of a notch is never picked.
const pieceAt = (pieces, point, facing) =>
  leastBy(pieces, ({from, to}) => {
    const {near, far} = stretchAlong([from, to], {
      start: point,
      along: towards(facing),
    });
    return Math.max(near, -far, 0) - (far - near) * TOUCHING_M;
  });

const placedOnWall = (edge, feature, point, heightM) => {
  const {cornerId, isHeld} = feature.kept;
  const share = dot(minus(point, edge.start), edge.along) / edge.lengthM;
  const loose = {
    ...feature,
    x: clamp(share, 0, 1) * widthOf(edge),
    holds: feature.holds.filter(hold => !isSideways(hold)),
  };
  if (!isHeld || ![edge.from.id, edge.to.id].includes(cornerId)) {
    return loose;
  }
  const {points} = placeFeature(loose, wallOutlineOf(edge, heightM));
  const {left, right} = boundsOf(points);
  const [edgeId, gapM] =
    edge.start.id === cornerId
      ? [WALL_SIDES.left, left]
      : [WALL_SIDES.right, widthOf(edge) - right];
  const hold = {edgeId, distanceM: gapM < TOUCHING_M ? 0 : gapM};
  return gapM < -TOUCHING_M
    ? loose
    : {...loose, holds: [...loose.holds, hold].slice(-2)};
};

/** Moves each anchored feature onto the piece of wall that is now at its anchor. */
export const placeAnchoredFeatures = sketch => {
  const {walls, faces, tilingHeightM} = sketch;
  if (!walls.some(wall => wall.features.some(feature => feature.kept))) {
    return sketch;
  }
  const wallOn = edge => walls.find(wall => wall.edgeId === edge.id);
  const stood = walls.flatMap(wall =>
    wall.features.map(feature => {
      const {kept: anchor} = feature;
      const {corners, diagonals} =
        floorWithEdge(sketch, wall.edgeId) ?? faces[0];
      const floor = outlineOf(corners, diagonals);
      const corner = anchor && cornerOf(floor, anchor.cornerId);
      const point = corner && plus(corner, anchor);
      const edge =
        point &&
        pieceAt(
          edgesBetween(floor, anchor).filter(wallOn),
          point,
          anchor.facing,
        );
      if (!edge) {
        return {wall, feature};
      }
      const heightM = wallOn(edge).heightM ?? tilingHeightM;
      return {
        wall: wallOn(edge),
        feature: placedOnWall(edge, feature, point, heightM),
      };
    }),
  );
  return {
    ...sketch,
    walls: walls.map(wall => ({
      ...wall,
      features: stood
        .filter(each => each.wall === wall)
        .map(each => each.feature)
        .sort((a, b) => a.id - b.id),
    })),
  };
};
