// The shape of a tile that an edge crosses, and how narrow that leaves it.
import {regionWithin} from '../../geometry/clipping.js';
import {after, ringLengthOf, signedAreaOf} from '../../geometry/polygons.js';
import {between, directionOf} from '../../geometry/vectors.js';
import {GRAZE_M, cornersOf} from './pattern.js';

/** A ring's edges, each with the unit normal that points into the face. */
export const inwardEdges = ring =>
  ring.map((from, at) => {
    const to = after(ring, at);
    const {x, y} = directionOf(from, to);
    return {from, to, normal: {x: -y, y: x}};
  });

const depthBehind = ({from, normal}, {x, y}) =>
  (x - from.x) * normal.x + (y - from.y) * normal.y;

// Nearly every cut is one straight line, which is far cheaper than general clipping.
const straightCut = (corners, edge) => {
  if (corners.length === 0) {
    return corners;
  }
  const ring = [];
  let previous = corners[corners.length - 1];
  let before = depthBehind(edge, previous);
  for (const corner of corners) {
    const depth = depthBehind(edge, corner);
    if (before * depth < 0) {
      ring.push(between(previous, corner, before / (before - depth)));
    }
    if (depth >= 0) {
      ring.push(corner);
    }
    previous = corner;
    before = depth;
  }
  return ring;
};

// Trim the region to near the tile first, so that a long curved outline does not slow the
// clipping library.
const shapedCut = (tile, region) => {
  const near = inwardEdges(
    cornersOf({...tile, halfX: tile.halfX * 1.1, halfY: tile.halfY * 1.1}),
  );
  const nearby = region
    .map(ring => near.reduce(straightCut, ring))
    .filter(ring => ring.length > 2);
  return regionWithin(nearby, [cornersOf(tile)]);
};

// The width of the strip that has this ring's area and perimeter: the legs of an L or a U.
const stripWidth = ring => {
  const half = ringLengthOf(ring) / 2;
  return (
    (half - Math.sqrt(Math.max(0, half ** 2 - 4 * signedAreaOf(ring)))) / 2
  );
};

// A convex piece's least width. For an L or U shape, the width of its legs.
const widthOf = ring => {
  let width = Infinity;
  for (const edge of inwardEdges(ring)) {
    let deepest = 0;
    for (const point of ring) {
      const depth = depthBehind(edge, point);
      if (depth < -10 * GRAZE_M) {
        return stripWidth(ring);
      }
      deepest = depth > deepest ? depth : deepest;
    }
    width = deepest > 0 && deepest < width ? deepest : width;
  }
  return width;
};

// Less than a millimetre cannot be measured on a tape, or cut off a tile.
const SHAVING_M = 0.0009;

/**
 * True if the walls overlap a tile by too little to cut, which rounding in typed
 * lengths can cause.
 */
export const isBrushed = ({tile, edges}) =>
  edges.every(edge =>
    cornersOf(tile).every(corner => depthBehind(edge, corner) > -SHAVING_M),
  );

/** What is left of a crossed tile: its rings (a hole runs anticlockwise), area and least width. */
export const cutTile = ({tile, edges}, region) => {
  const rings =
    edges.length === 1
      ? [straightCut(cornersOf(tile), edges[0])]
      : shapedCut(tile, region);
  let areaM2 = 0;
  let widthM = Infinity;
  for (const ring of rings) {
    const area = signedAreaOf(ring);
    areaM2 += area;
    widthM = area > 0 ? Math.min(widthM, widthOf(ring)) : widthM;
  }
  return {tile, rings, areaM2, widthM};
};
