/**
 * @typedef {Point[]} Ring
 * A closed polygon. The last point joins the first, which is not repeated.
 * @example [{x: 0, y: 0}, {x: 4, y: 0}, {x: 4, y: 3}]
 */

import {distance} from './vectors.js';

export const after = (ring, index) => ring[(index + 1) % ring.length];

export const before = (ring, index) =>
  ring[(index + ring.length - 1) % ring.length];

/** The shoelace sum: positive where the ring runs clockwise on the screen. */
export const signedAreaOf = ring => {
  // Measure from the first point, so that a ring far from the origin loses no precision.
  const origin = ring[0];
  let twice = 0;
  for (let i = 2; i < ring.length; i++) {
    const a = ring[i - 1];
    const b = ring[i];
    twice +=
      (a.x - origin.x) * (b.y - origin.y) - (b.x - origin.x) * (a.y - origin.y);
  }
  return twice / 2;
};

export const ringAreaOf = ring => Math.abs(signedAreaOf(ring));

export const ringLengthOf = ring =>
  ring.reduce((sum, point, i) => sum + distance(point, after(ring, i)), 0);

export const boundsOf = points => {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let i = 0; i < points.length; i++) {
    const {x, y} = points[i];
    left = x < left ? x : left;
    right = x > right ? x : right;
    top = y < top ? y : top;
    bottom = y > bottom ? y : bottom;
  }
  return {left, top, right, bottom, width: right - left, height: bottom - top};
};

export const centreOf = ({left, top, right, bottom}) => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
});

export const boundsOverlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export const ringContains = (ring, {x, y}) => {
  let inside = false;
  for (let i = 0, j = ring.length - 1; i < ring.length; j = i++) {
    const a = ring[i];
    const b = ring[j];
    if (
      a.y > y !== b.y > y &&
      x < a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y)
    ) {
      inside = !inside;
    }
  }
  return inside;
};

/** Clockwise from the top left corner. */
export const rectanglePoints = (width, height, left = 0, top = 0) => [
  {x: left, y: top},
  {x: left + width, y: top},
  {x: left + width, y: top + height},
  {x: left, y: top + height},
];

/** A, B … Z, then A2, B2 and so on. */
export const cornerLetter = index =>
  String.fromCharCode(65 + (index % 26)) +
  (index < 26 ? '' : Math.floor(index / 26) + 1);

export const spanName = (from, to) => cornerLetter(from) + cornerLetter(to);

export const edgeName = (index, count) => spanName(index, (index + 1) % count);
