// A flight of stairs is a floor plan cut into equal steps. It climbs up the page.

/**
 * @typedef {object} Step
 * @property {Ring[]} treads On the floor plan. One, unless the outline was reshaped.
 * @property {{from: Point, to: Point, lengthM: number}[]} nosings Its front edge, which is
 *   also as long as its riser.
 * @property {number} riseM
 * @example {treads: [ring], nosings: [{from, to, lengthM: 0.9}], riseM: 0.2}
 */

import {memoizeByRef} from '../../utils/memoizeByRef.js';
import {regionOf, regionWithin} from '../clipping.js';
import {rectanglePoints, ringContains} from '../polygons.js';
import {stretchesAlong} from '../stretches.js';
import {drawingOptionsOf} from './defaults.js';

const JUST_BEHIND_M = -0.0005;

/** The Steps of a floor, from the lowest. A level floor has none. */
export const stepsOf = memoizeByRef(face => {
  const {stairs} = drawingOptionsOf(face.stored);
  if (!stairs || face.fault) {
    return [];
  }
  const {left, right, bottom, width, height} = face.bounds;
  const goingM = height / stairs.steps;
  return Array.from({length: stairs.steps}, (_, i) => {
    const y = bottom - i * goingM;
    const band = rectanglePoints(width, goingM, left, y - goingM);
    return {
      treads: regionWithin(regionOf([face.points]), [band]),
      nosings: stretchesAlong(
        {from: {x: left, y}, to: {x: right, y}},
        [JUST_BEHIND_M],
        [face.points],
        point => ringContains(face.points, point),
      ),
      riseM: stairs.riseM,
    };
  });
});
