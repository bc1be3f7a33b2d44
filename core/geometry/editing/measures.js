// Finds a face's measures by key, and lists them in the order that the keypad's "Next" follows.
import {faceOf} from '../sketch/faces.js';
import {featureOn, fittedCorners, withCorners} from './changes.js';
import {featureMeasures} from './featureMeasures.js';
import {
  diagonalMeasure,
  edgeMeasure,
  riseMeasure,
  wallMeasures,
} from './outlineMeasures.js';
import {SCALE_KEY, scaleMeasures} from './pictures.js';

const sidesOf = (area, face) =>
  face.floorEdge
    ? wallMeasures(area.sketch, face, faceOf(area, face.floorId))
    : face.edges.map(edge => edgeMeasure(area.sketch, face, edge));

/** Every length of the outline: its sides, then its curves and diagonals. */
export const outlineMeasures = (area, face) => [
  ...sidesOf(area, face),
  ...face.edges
    .filter(edge => edge.riseM)
    .map(edge =>
      riseMeasure(area.sketch, face, edge, edge.riseM > 0 ? 'out' : 'in'),
    ),
  ...face.diagonals.map(({from, to}) =>
    diagonalMeasure(area.sketch, face, from, to),
  ),
];

/** The group of measures that this key is in, such as all the sides or one feature's sizes. */
export const measuresBeside = (area, face, key) => {
  if (key === SCALE_KEY) {
    return scaleMeasures(area.sketch, face);
  }
  const [kind, first, second] = key.split(':');
  const indexOf = id =>
    face.corners.findIndex(corner => corner.id === Number(id));
  if (kind === 'rise' || kind === 'diagonal') {
    const [from, to] = [indexOf(first), kind === 'rise' ? 0 : indexOf(second)];
    if (from < 0 || to < 0) {
      return [];
    }
    return kind === 'rise'
      ? [riseMeasure(area.sketch, face, face.edges[from], second)]
      : [diagonalMeasure(area.sketch, face, from, to)];
  }
  const feature = featureOn(face, Number(kind));
  return feature
    ? featureMeasures(area.sketch, face, feature)
    : sidesOf(area, face);
};

export const measureAt = (area, face, key) =>
  measuresBeside(area, face, key).find(measure => measure.key === key) ?? null;

/** Clears typed lengths, leaving the drawing at the size that they gave it. */
export const releaseMeasures = (area, face, keys) => {
  const redrawn = face.floorEdge
    ? area.sketch
    : withCorners(
        area.sketch,
        face,
        fittedCorners(face.stored.corners, face.corners),
      );
  return {
    sketch: keys.reduce((sketch, key) => {
      const now = {...area, sketch};
      return measureAt(now, faceOf(now, face.id), key).set(null).sketch;
    }, redrawn),
  };
};
