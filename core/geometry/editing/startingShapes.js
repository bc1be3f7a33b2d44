// Outlines to start from. Each runs clockwise, usually from its top left corner. A sloping
// side comes last, so that its length is worked out from the sides typed before it.

const shape = (name, surfaces, ...figures) => ({
  name,
  surfaces,
  points: figures.map(([x, y]) => ({x, y})),
});

const FLOOR = ['floor'];
const WALL = ['wall'];

// prettier-ignore
export const STARTING_SHAPES = {
  rectangle: shape('Rectangle', [...FLOOR, ...WALL], [0, 0], [3.2, 0], [3.2, 2.4], [0, 2.4]),
  splashback: shape('Splashback', WALL, [0, 0.5], [1, 0.5], [1, 0], [2, 0], [2, 0.5], [3, 0.5], [3, 1.2], [0, 1.2]),
  slope: shape('Slope', WALL, [3, 0], [3, 2.4], [0, 2.4], [0, 1.5]),
  triangle: shape('Triangle', WALL, [3, 0], [3, 2.4], [0, 2.4]),
  gable: shape('Gable', WALL, [0, 1.2], [1.8, 0], [3.6, 1.2], [3.6, 3], [0, 3]),
  l: shape('L-shape', [...FLOOR, ...WALL], [0, 0], [4, 0], [4, 2], [2.4, 2], [2.4, 3.4], [0, 3.4]),
  u: shape('U-shape', [...FLOOR, ...WALL], [0, 0], [1.3, 0], [1.3, 1.5], [2.9, 1.5], [2.9, 0], [4.2, 0], [4.2, 3.2], [0, 3.2]),
  t: shape('T-shape', FLOOR, [0, 0], [4.2, 0], [4.2, 1.7], [3, 1.7], [3, 3.4], [1.2, 3.4], [1.2, 1.7], [0, 1.7]),
  bay: shape('Bay', FLOOR, [0, 0.7], [0.7, 0.7], [1.4, 0], [2.8, 0], [3.5, 0.7], [4.2, 0.7], [4.2, 3.6], [0, 3.6]),
  cutCorner: shape('Cut corner', FLOOR, [3.6, 1.1], [3.6, 3], [0, 3], [0, 0], [2.5, 0]),
};
