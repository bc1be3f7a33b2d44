// The dimensioned drawing of one face, as plain data. The sketch screen, the
// thumbnails and the customer's documents all draw from this.
import {roundArea} from '../measureArea.js';
import {boundsOf, rectanglePoints} from '../polygons.js';
import {faceOf} from '../sketch/faces.js';
import {labelFace, NO_LABELS} from './labelFace.js';
import {pathThrough, viewFitting} from './view.js';

const BLANK_SHEET = rectanglePoints(4, 4);

/**
 * The view that shows a whole face, with room about it for its lengths. A face
 * with no outline yet shows a blank sheet, and the `trail` that is drawn on it.
 */
export const viewOfFace = (face, page, trail = []) => {
  const {fontSize = 11, isBare} = page;
  return viewFitting(
    face.points.length ? face.bounds : boundsOf([...BLANK_SHEET, ...trail]),
    page,
    isBare ? {x: 4, y: 4} : {x: fontSize * 5.6, y: fontSize * 2.8},
  );
};

/**
 * Options: `width` and `height` of the page; `lengthUnit`; `faceId` (the first
 * by default); `fontSize`; `isBare` for no labels. A screen adds its own `view`,
 * the `featureId` that is chosen, the `focusKey` of the length being typed, and
 * for a drag, the boxes that are `taken` and the face that it has `changedSince`.
 *
 * Paths are SVG path data. A label is centred on its `x` and `y`, and no two
 * overlap; lengths that found no room are listed in `unplaced`.
 */
export const layOutPlan = (area, options) => {
  const {width, height, lengthUnit = 'm', fontSize = 11, faceId} = options;
  const face = faceOf(area, faceId);
  const view = options.view ?? viewOfFace(face, options);
  const sheet = {width, height, lengthUnit, fontSize, view};
  return {
    ...sheet,
    faceId: face.id,
    name: face.name,
    areaM2: roundArea(face.netM2),
    outline: pathThrough(view, face.points, true),
    features: face.features.map(({id, name, role, points}) => ({
      id,
      name,
      role,
      path: pathThrough(view, points, true),
    })),
    ...(options.isBare || !face.points.length
      ? NO_LABELS
      : labelFace(face, sheet, options)),
  };
};
