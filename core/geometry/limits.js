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
  // A curve is measured as many short edges, so points outnumber corners.
  outlinePoints: 1000,
  cutoutPoints: 2000,
  // Over all of an area's drawings, since fitting them is the costly part.
  cornersInAll: 2000,
  diagonalsInAll: 100,
  // Keeps the products of clipping's whole-number coordinates exact enough.
  reachM: 10000,
};
