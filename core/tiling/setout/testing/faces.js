// Faces and tilings that the set-out's tests and benchmark share.
import {rectanglePoints} from '../../../geometry/polygons.js';

export const metres = (...corners) =>
  corners.map(([x, y]) => ({x: x / 1000, y: y / 1000}));

export const box = (x, y, width, height) =>
  rectanglePoints(width / 1000, height / 1000, x / 1000, y / 1000);

export const plainFace = (width, height, id = 'main') => ({
  id,
  points: box(0, 0, width, height),
  cutouts: [],
});

/** An out-of-square L with an island. */
export const kitchen = {
  id: 'main',
  points: metres(
    [0, 0],
    [5200, 0],
    [5260, 3000],
    [3000, 3040],
    [3000, 4600],
    [0, 4520],
  ),
  cutouts: [box(1500, 1100, 1800, 900)],
};

export const tiles = (
  tileWidthMm,
  tileHeightMm,
  jointMm,
  pattern = 'straight',
) => ({
  tileWidthMm,
  tileHeightMm,
  jointMm,
  pattern,
  setOut: null,
});
