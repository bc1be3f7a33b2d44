// Intersections and differences of polygons.

/**
 * @typedef {Ring[]} Region
 * A shape that may have holes. Outer rings run clockwise on screen and holes run
 * anticlockwise, so the rings' signed areas add up to the region's area.
 * @example [outerRing, holeRing]
 */

import {difference, FillRule, intersect, union} from 'clipper2-ts';

import {TOUCHING_M} from './limits.js';
import {
  boundsOf,
  boundsOverlap,
  centreOf,
  ringAreaOf,
  ringContains,
  signedAreaOf,
} from './polygons.js';

// The clipping library works in integers. Millimetres are too coarse, so the unit is 0.01 mm.
const UNITS_PER_M = 1e5;

const toUnits = region =>
  region.map(ring =>
    ring.map(({x, y}) => ({
      x: Math.round(x * UNITS_PER_M),
      y: Math.round(y * UNITS_PER_M),
    })),
  );

const clipWith = operation => (region, other) =>
  operation(toUnits(region), toUnits(other), FillRule.NonZero).map(ring =>
    ring.map(({x, y}) => ({x: x / UNITS_PER_M, y: y / UNITS_PER_M})),
  );

/** The region covered by any of these rings, whichever direction each was drawn in. */
export const regionOf = rings =>
  rings.map(ring => (signedAreaOf(ring) < 0 ? [...ring].reverse() : ring));

export const regionLess = clipWith(difference);

export const regionJoined = clipWith(union);

export const regionWithin = clipWith(intersect);

export const regionContains = (region, point) =>
  region.filter(ring => ringContains(ring, point)).length % 2 === 1;

export const regionAreaOf = region =>
  region.reduce((sum, ring) => sum + signedAreaOf(ring), 0);

/** What is left to tile: the outline less the union of its cut-outs. */
export const netRegionOf = ({points, cutouts = []}) =>
  regionLess(regionOf([points]), regionOf(cutouts));

const inset = ({left, top, right, bottom}) => ({
  left: left + TOUCHING_M,
  top: top + TOUCHING_M,
  right: right - TOUCHING_M,
  bottom: bottom - TOUCHING_M,
});

const anyEdgeEnters = (ring, {left, top, right, bottom}) => {
  for (let i = 0, j = ring.length - 1; i < ring.length; j = i++) {
    const a = ring[i];
    const b = ring[j];
    if (
      (a.x > left || b.x > left) &&
      (a.x < right || b.x < right) &&
      (a.y > top || b.y > top) &&
      (a.y < bottom || b.y < bottom)
    ) {
      return true;
    }
  }
  return false;
};

/**
 * The m² that each cut-out takes off. Only the part inside the outline counts, and an
 * overlap counts for the earlier cut-out only. Most cut-outs touch nothing, so they skip
 * the clipping.
 */
export const deductionsOf = (points, cutouts) => {
  const boxes = cutouts.map(ring => inset(boundsOf(ring)));
  return cutouts.map((ring, i) => {
    const meetsOutline = anyEdgeEnters(points, boxes[i]);
    if (!meetsOutline && !ringContains(points, centreOf(boxes[i]))) {
      return 0;
    }
    const earlier = cutouts.filter(
      (_, j) => j < i && boundsOverlap(boxes[i], boxes[j]),
    );
    let taken = regionOf([ring]);
    if (meetsOutline) {
      taken = regionWithin(taken, regionOf([points]));
    }
    if (earlier.length) {
      taken = regionLess(taken, regionOf(earlier));
    }
    return regionAreaOf(taken);
  });
};

export const total = values => values.reduce((sum, value) => sum + value, 0);

/** Neither validated nor rounded, so that a caller can add areas up and round once. */
export const netAreaOf = ({points, cutouts = []}) =>
  Math.max(0, ringAreaOf(points) - total(deductionsOf(points, cutouts)));
