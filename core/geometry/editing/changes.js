// An edit takes a sketch and one of its measured faces, and gives `{sketch}`,
// with a `note` where it dropped something typed, or `{problem}`.
import {times} from '../vectors.js';
import {letGo, standOnWalls} from './keptPlaces.js';

const swap = (items, old, fields) =>
  items.map(item => (item === old ? {...item, ...fields} : item));

export const withFace = (sketch, face, fields) => {
  if (face.floorEdge) {
    return {...sketch, walls: swap(sketch.walls, face.stored, fields)};
  }
  const changed = {...sketch, faces: swap(sketch.faces, face.stored, fields)};
  return fields.corners || fields.diagonals ? standOnWalls(changed) : changed;
};

export const changedById = (items, id, fields) =>
  swap(
    items,
    items.find(item => item.id === id),
    fields,
  );

export const withFeature = (sketch, face, id, fields) =>
  withFace(sketch, face, {
    features: face.stored.features.map(feature =>
      feature.id === id ? letGo({...feature, ...fields}) : feature,
    ),
  });

export const featureOn = (face, id) =>
  face.features.find(feature => feature.id === id);

/** Stored corners, moved to where they truly are. */
export const trueCorners = (corners, points) =>
  corners.map((corner, i) => ({...corner, x: points[i].x, y: points[i].y}));

/** Reshaping keeps the outline as it is fitted, so it would set a slip in stone. */
export const slipProblem = ({fit, edges}) =>
  fit.slip
    ? `Check ${edges[fit.slip.edge].name} before reshaping, or pin the shape with a diagonal.`
    : null;

/**
 * Makes these true corners the drawing. Whatever stands on the face stays where
 * it is, and whatever hung on a corner that has gone goes with it. `more` may give
 * new `diagonals` and `walls`, and `turnedId`, an edge that no longer runs as it did.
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
  const walls =
    face.stored === sketch.faces[0]
      ? all.filter(wall => isKept(wall.edgeId))
      : sketch.walls;
  return withFace({...sketch, walls}, face, {
    corners,
    diagonals: diagonals.filter(({from, to}) => isKept(from) && isKept(to)),
    features,
  });
};
