/**
 * @typedef {{x: number, y: number, scale: number}} View
 * Maps metres to points on the page: page = {x, y} + metres × scale.
 * @example {x: 20, y: 20, scale: 100} // (1 m, 0) is drawn at (120, 20)
 */

import {boundsOf, centreOf} from '../polygons.js';
import {clamp} from '../vectors.js';

const SCALE_RANGE = [2, 4000];

export const toPage = (view, point) => ({
  x: view.x + point.x * view.scale,
  y: view.y + point.y * view.scale,
});

export const toGround = (view, point) => ({
  x: (point.x - view.x) / view.scale,
  y: (point.y - view.y) / view.scale,
});

/**
 * The points' bounding box on the page: `{x, y, width, height}`, with `x` and `y` at its
 * centre.
 */
export const boxAround = (view, points) => {
  const bounds = boundsOf(points);
  return {
    ...toPage(view, centreOf(bounds)),
    width: bounds.width * view.scale,
    height: bounds.height * view.scale,
  };
};

/** The view at this scale that draws the point `ground` (in metres) at the position `page`. */
export const viewThrough = (ground, page, scale) => ({
  scale,
  x: page.x - ground.x * scale,
  y: page.y - ground.y * scale,
});

export const viewFitting = (bounds, {width, height}, margin) =>
  viewThrough(
    centreOf(bounds),
    {x: width / 2, y: height / 2},
    Math.min(
      Math.max(width - 2 * margin.x, width / 3) / (bounds.width || 1),
      Math.max(height - 2 * margin.y, height / 3) / (bounds.height || 1),
    ),
  );

/** What was under `from` moves to `to`, enlarged by `factor`. */
export const viewPinched = (view, from, to, factor) =>
  viewThrough(
    toGround(view, from),
    to,
    clamp(view.scale * factor, ...SCALE_RANGE),
  );

/** SVG path data for points in metres. */
export const pathThrough = (view, points, isClosed = false) => {
  let path = '';
  for (let i = 0; i < points.length; i++) {
    // Round to tenths, because formatting long decimals is the slow part.
    const x = Math.round((view.x + points[i].x * view.scale) * 10) / 10;
    const y = Math.round((view.y + points[i].y * view.scale) * 10) / 10;
    path += `${i ? 'L' : 'M'}${x} ${y}`;
  }
  return isClosed && path ? `${path}Z` : path;
};

export const edgesPath = (view, edges) =>
  edges
    .map(({from, curve, to}) => pathThrough(view, [from, ...curve, to]))
    .join('');

export const linesPath = (view, lines) =>
  lines.map(({from, to}) => pathThrough(view, [from, to])).join('');

/**
 * The part of a line that is on the page, as fractions `{first, last}` of its length, or
 * null.
 */
export const visibleShares = (from, to, {width, height}) => {
  let first = 0;
  let last = 1;
  const keepWithin = (start, end, size) => {
    const run = end - start || 1e-9;
    const enters = -start / run;
    const leaves = (size - start) / run;
    first = Math.max(first, Math.min(enters, leaves));
    last = Math.min(last, Math.max(enters, leaves));
  };
  keepWithin(from.x, to.x, width);
  keepWithin(from.y, to.y, height);
  return first < last ? {first, last} : null;
};
