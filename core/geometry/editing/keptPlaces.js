// A door does not move because its wall gains a notch. But the notch is only
// rough until its lengths are typed, so which piece the door is on cannot be
// settled then. Instead the door has a `kept` place on the floor plan, and is
// stood on the piece that is there after each change to the outline:
//   cornerId, x, y  its middle, from the corner that it was measured from
//   facing          the heading of the wall that it was on
//   from, to        the corners between which it may stand
//   isHeld          whether its distance from that corner was typed
import {TOUCHING_M} from '../limits.js';
import {arcLengthOf} from '../curves.js';
import {boundsOf} from '../polygons.js';
import {outlineOf} from '../sketch/outline.js';
import {placeFeature, stretchAlong} from '../sketch/placing.js';
import {WALL_SIDES, wallOutlineOf} from '../sketch/walls.js';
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

/** Once the tiler has changed it where it stands, it belongs to that wall. */
export const letGo = ({kept, ...feature}) => feature;

/**
 * `placed`'s spot on the plan, as `{point, facing, isHeld, isFromRight}`. It
 * is on the wall raised from `edge`.
 */
export const spotOf = (placed, floor, edge) => {
  const {kept, holds, x} = placed;
  const sideways = holds.find(isSideways);
  const corner = kept && cornerOf(floor, kept.cornerId);
  return {
    point: corner
      ? plus(corner, kept)
      : stepFrom(edge.start, edge.along, (x * edge.lengthM) / widthOf(edge)),
    facing: kept?.facing ?? Math.atan2(edge.along.y, edge.along.x),
    isHeld: Boolean(sideways),
    isFromRight: sideways?.edgeId === WALL_SIDES.right,
  };
};

/** The `kept` place for that spot, on the run of wall between two corners. */
export const keptAt = ({point, isFromRight, ...rest}, edge, from, to) => {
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

// The piece that is straight behind the point or before it. The side of a notch has no breadth, so it loses.
const pieceAt = (pieces, point, facing) =>
  leastBy(pieces, ({from, to}) => {
    const {near, far} = stretchAlong([from, to], {
      start: point,
      along: towards(facing),
    });
    return Math.max(near, -far, 0) - (far - near) * TOUCHING_M;
  });

const stoodOn = (edge, feature, point, heightM) => {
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

/** The sketch with everything that has a kept place on the wall that is now there. */
export const standOnWalls = sketch => {
  const {walls, faces, tilingHeightM} = sketch;
  if (!walls.some(wall => wall.features.some(feature => feature.kept))) {
    return sketch;
  }
  const floor = outlineOf(faces[0].corners, faces[0].diagonals);
  const wallOn = edge => walls.find(wall => wall.edgeId === edge.id);
  const stood = walls.flatMap(wall =>
    wall.features.map(feature => {
      const {kept} = feature;
      const corner = kept && cornerOf(floor, kept.cornerId);
      const point = corner && plus(corner, kept);
      const edge =
        point &&
        pieceAt(edgesBetween(floor, kept).filter(wallOn), point, kept.facing);
      if (!edge) {
        return {wall, feature};
      }
      const heightM = wallOn(edge).heightM ?? tilingHeightM;
      return {
        wall: wallOn(edge),
        feature: stoodOn(edge, feature, point, heightM),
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
