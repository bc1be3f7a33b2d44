// Every bound on a sketch, and the one tolerance that its geometry uses.

/** Points closer than this, in metres, are the same point. */
export const TOUCHING_M = 1e-6;

export const SKETCH_LIMITS = {
  shortestEdgeM: 0.01,
  longestEdgeM: 50,
  corners: 200,
  cutouts: 50,
  diagonals: 50,
  drawings: 50,
  // A curve becomes many short edges, so these limits are higher than the one on corners.
  outlinePoints: 1000,
  cutoutPoints: 2000,
  // Totals over all of an area's drawings, because fitting them is the slow part.
  cornersInAll: 2000,
  diagonalsInAll: 100,
  // The largest coordinate. Beyond it, the clipping library's integer products lose precision.
  reachM: 10000,
};
