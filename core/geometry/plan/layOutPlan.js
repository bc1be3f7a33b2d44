// Lays out the dimensioned drawing of one face.

/**
 * @typedef {object} Plan
 * Plain data, drawn by the sketch screen, the thumbnails and the customer's documents.
 * @property {number} width With `height`, the size of the page in points.
 * @property {number} height
 * @property {View} view
 * @property {string} faceId
 * @property {string} name
 * @property {number} areaM2
 * @property {string} outline SVG path data.
 * @property {{id: number, name: string, role: string, path: string}[]} features
 * @property {string} doors With `windows`, the `rooms` that it joins and its `steps`, SVG path data.
 * @property {string} border The outline, stepped round any zone that rises above it.
 * @property {boolean} isRaised Whether it is a wall raised from a floor.
 * @property {boolean} isTiled False for a wall that only carries a door or a zone.
 * @property {{key: string, kind: string, text: string, x: number, y: number}[]} labels Each
 *   is centred on its `x` and `y`, and no two overlap.
 * @property {string[]} unplaced The lengths that had no room for a label.
 * @example {width: 320, height: 240, view, faceId: 'main', name: 'Floor', areaM2: 6,
 *   outline: 'M60 50L260 50L260 183L60 183Z', features: [], labels, unplaced: []}
 */

import {roundArea} from '../measureArea.js';
import {boundsOf, rectanglePoints} from '../polygons.js';
import {faceOf} from '../sketch/faces.js';
import {pictureCornersOf, pictureOn} from '../sketch/picture.js';
import {labelFace, NO_LABELS} from './labelFace.js';
import {
  extentOf,
  featuresAround,
  roomNamesOf,
  roomPathsOf,
} from './roomMarks.js';
import {pathThrough, viewFitting} from './view.js';

const BLANK_SHEET = rectanglePoints(4, 4);

/**
 * The view that shows a whole face, with a margin for its labels. A face with no outline
 * yet shows a blank 4 m square and the `trail` drawn so far.
 */
export const viewOfFace = (area, face, page, trail = []) => {
  const {fontSize = 11, isBare} = page;
  const picture = pictureOn(face);
  if (picture && !face.points.length) {
    return viewFitting(boundsOf(pictureCornersOf(picture)), page, {x: 4, y: 4});
  }
  return viewFitting(
    face.points.length
      ? extentOf(area, face)
      : boundsOf([...BLANK_SHEET, ...trail]),
    page,
    isBare ? {x: 4, y: 4} : {x: fontSize * 5.6, y: fontSize * 2.8},
  );
};

/**
 * Returns a Plan. Options: the page's `width` and `height`; `lengthUnit`; `faceId` (the
 * first by default); `fontSize`; `isBare` for no labels.
 *
 * The editor also passes its `view`, the selected `featureId`, and the `focusKey` of the
 * length being typed. During a drag it passes `taken`, boxes for labels to avoid, and
 * `changedSince`, the face before the drag, so that only changed lengths are labelled.
 */
export const layOutPlan = (area, options) => {
  const {width, height, lengthUnit = 'm', fontSize = 11, faceId} = options;
  const face = faceOf(area, faceId);
  const view = options.view ?? viewOfFace(area, face, options);
  const sheet = {width, height, lengthUnit, fontSize, view};
  return {
    ...sheet,
    faceId: face.id,
    name: face.name,
    areaM2: roundArea(face.netM2),
    outline: pathThrough(view, face.points, true),
    border: (face.floorEdge && face.isTiled && !face.fault
      ? face.tiled
      : [face.points]
    )
      .map(ring => pathThrough(view, ring, true))
      .join(''),
    isRaised: Boolean(face.floorEdge),
    isTiled: face.isTiled,
    ...roomPathsOf(area, face, view),
    features: [...face.features, ...featuresAround(area, face)].map(
      ({id, name, role, points}) => ({
        id,
        name,
        role,
        path: pathThrough(view, points, true),
      }),
    ),
    ...(options.isBare || !face.points.length
      ? NO_LABELS
      : labelFace(face, sheet, options, () => roomNamesOf(area, face))),
  };
};
