// Helpers shared by the edits. An edit is a function `(sketch, face, ...args)` that returns
// an EditResult.

/**
 * @typedef {object} EditResult
 * @property {Sketch} [sketch] The new sketch. Absent if the edit was refused.
 * @property {string} [problem] Why the edit was refused.
 * @property {string[]} [heldKeys] The keys of the typed lengths that blocked a drag.
 * @property {?string} [note] Tells the tiler that something they typed was dropped.
 * @property {string} [faceId] The face to show next.
 * @property {number} [featureId] The feature to select next.
 * @example {problem: 'AB is too short to split.'}
 */

import {floorWithEdge} from '../sketch/walls.js';
import {times} from '../vectors.js';
import {placeAnchoredFeatures, withoutAnchor} from './anchors.js';

const swap = (items, old, fields) =>
  items.map(item => (item === old ? {...item, ...fields} : item));

export const withFace = (sketch, face, fields) => {
  if (face.floorEdge) {
    return {...sketch, walls: swap(sketch.walls, face.stored, fields)};
  }
  const changed = {...sketch, faces: swap(sketch.faces, face.stored, fields)};
  return fields.corners || fields.diagonals
    ? placeAnchoredFeatures(changed)
    : changed;
};

export const changedById = (items, id, fields) =>
  swap(
    items,
    items.find(item => item.id === id),
    fields,
  );

// A strip that runs round the room keeps one height and size on every wall.
const withStripsLike = (sketch, {id, zoneId, depthM, y, holds}) => ({
  ...sketch,
  walls: sketch.walls.map(wall => ({
    ...wall,
    features: wall.features.map(each =>
      each.runsRound && each.zoneId === zoneId && each.id !== id
        ? {...each, depthM, y, holds}
        : each,
    ),
  })),
});

// The two doors of a doorway are one opening, so they keep one size.
const withDoorBeyond = (sketch, id, {widthM, depthM}) => {
  const ids = sketch.faces
    .map(({doorway}) => [doorway?.fromDoorId, doorway?.doorId])
    .find(pair => pair.includes(id));
  if (!ids) {
    return sketch;
  }
  const sized = door =>
    ids.includes(door.id)
      ? {...door, widthM: widthM ?? door.widthM, depthM: depthM ?? door.depthM}
      : door;
  return {
    ...sketch,
    walls: sketch.walls.map(wall => ({
      ...wall,
      features: wall.features.map(sized),
    })),
  };
};

export const withFeature = (sketch, face, id, fields) => {
  const features = face.stored.features.map(feature =>
    feature.id === id ? withoutAnchor({...feature, ...fields}) : feature,
  );
  const changed = withDoorBeyond(
    withFace(sketch, face, {features}),
    id,
    fields,
  );
  const feature = features.find(each => each.id === id);
  return feature?.runsRound ? withStripsLike(changed, feature) : changed;
};

export const featureOn = (face, id) =>
  face.features.find(feature => feature.id === id);

/** The stored corners, moved to their fitted positions. */
export const fittedCorners = (corners, points) =>
  corners.map((corner, i) => ({...corner, x: points[i].x, y: points[i].y}));

/**
 * Reshaping stores the fitted outline as the drawing, which would make a mistyped length
 * permanent. So it is refused while a typo is suspected.
 */
export const typoProblem = ({fit, edges}) =>
  fit.slip
    ? `Check ${edges[fit.slip.edge].name} before reshaping, or pin the shape with a diagonal.`
    : null;

/**
 * Replaces the face's drawing with these fitted corners. Features stay where they are.
 * Diagonals, walls and holds that refer to a removed corner are dropped. `more` may give
 * new `diagonals` and `walls`, and `turnedId`, an edge whose direction has changed.
 */
export const withCorners = (sketch, face, corners, more = {}) => {
  const {diagonals = face.stored.diagonals, walls: all = sketch.walls} = more;
  const isKept = id => corners.some(corner => corner.id === id);
  const features = face.stored.features.map(feature => {
    const {x, y} = featureOn(face, feature.id);
    return {
      ...feature,
      x,
      y,
      holds: feature.holds.filter(
        ({edgeId}) => isKept(edgeId) && edgeId !== more.turnedId,
      ),
      corners:
        feature.corners?.map(corner => ({
          ...corner,
          ...times(corner, face.scale),
        })) ?? null,
    };
  });
  const walls = all.filter(
    ({edgeId}) =>
      isKept(edgeId) || floorWithEdge(sketch, edgeId) !== face.stored,
  );
  return withFace({...sketch, walls}, face, {
    corners,
    diagonals: diagonals.filter(({from, to}) => isKept(from) && isKept(to)),
    features,
  });
};
