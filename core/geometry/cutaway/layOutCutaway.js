// A room seen from above one corner with its near walls cut away, as plain data.

/**
 * @typedef {object} Cutaway
 * @property {number} width
 * @property {number} height
 * @property {CutawayShape[]} shapes In the order in which to paint them.
 * @property {number} fontSize
 * @property {object[]} labels Wall names, centred on `x` and `y`. No two overlap.
 */

/**
 * @typedef {object} CutawayShape
 * @property {string} look A key of CUTAWAY_LOOKS.
 * @property {string} path SVG path data.
 * @property {Point[]} points The same corners, on the page.
 * @property {string} faceId The drawing that it belongs to.
 * @property {?number} featureId The fitting that it is part of.
 * @property {boolean} [isSeeThrough] It is on a wall that would hide the floor behind it.
 * @example {look: 'tiling', path: 'M10 90L60 70L60 20L10 40Z', points, faceId: 'wall-1',
 *   featureId: null}
 */

import {labelSize, openLabelBoard} from '../plan/labelBoard.js';
import {pathThrough, toPage, viewFitting} from '../plan/view.js';
import {boundsOf, ringContains} from '../polygons.js';
import {roomModelOf} from '../sketch/roomModel.js';
import {dot, leastBy} from '../vectors.js';
import {cameraAt, VIEWPOINTS} from './camera.js';
import {piecesOf, wallTopsOf} from './pieces.js';

const MARGIN = 12;
// A wall shorter than this on the page, such as one facet of a curve, goes unnamed.
const SHORTEST_NAMED = 40;
const LONGEST_NAME = 20;

const shortened = name =>
  name.length > LONGEST_NAME
    ? `${[...name].slice(0, LONGEST_NAME - 1).join('')}…`
    : name;

const labelsOf = (model, camera, view, page) => {
  const board = openLabelBoard(page, []);
  for (const {faceId, name, lengthM, top} of wallTopsOf(model, camera)) {
    const text = shortened(name);
    const at = toPage(view, camera.project(top));
    const isNamed = board.labels.some(({key}) => key === faceId);
    if (!isNamed && lengthM * view.scale >= SHORTEST_NAMED) {
      board.place(
        {key: faceId, kind: 'wall', text},
        labelSize(page.fontSize, text),
        1,
        () => at,
      );
    }
  }
  return board.labels;
};

// How much there is to see: openings, niches and second tiles on the walls that face the viewer.
const interestOf = ({walls}, {toward}) =>
  walls
    .filter(({inward}) => dot(inward, toward) > 0)
    .flatMap(wall => wall.patches)
    .reduce((sum, {role}) => sum + (role === 'zone' ? 3 : 1), 0);

/** The viewpoint, from 0 to 3, that shows the most of a room's tiling. */
export const bestViewpointOf = area => {
  const model = roomModelOf(area);
  const viewpoints = [...Array(VIEWPOINTS).keys()];
  return model
    ? leastBy(viewpoints, each => -interestOf(model, cameraAt(each)))
    : 0;
};

/**
 * Options: `width` and `height` of the page; `viewpoint`, from 0 to 3, which is the best one by
 * default; and `fontSize`. Null for walls sketched alone, or a floor with no sound outline.
 */
export const layOutCutaway = (area, options) => {
  const {
    width,
    height,
    fontSize = 11,
    viewpoint = bestViewpointOf(area),
  } = options;
  const model = roomModelOf(area);
  if (!model) {
    return null;
  }
  const camera = cameraAt(viewpoint);
  const pieces = piecesOf(model, camera).map(piece => ({
    ...piece,
    points: piece.points.map(camera.project),
  }));
  const view = viewFitting(
    boundsOf(pieces.flatMap(piece => piece.points)),
    {width, height},
    {x: MARGIN, y: MARGIN},
  );
  return {
    width,
    height,
    fontSize,
    shapes: pieces.map(piece => ({
      ...piece,
      path: pathThrough(view, piece.points, true),
      points: piece.points.map(point => toPage(view, point)),
    })),
    labels: labelsOf(model, camera, view, {width, height, fontSize}),
  };
};

/** The shape that a tap at this point on the page selects, or null. */
export const cutawayShapeAt = ({shapes}, point) => {
  const under = shapes
    .filter(shape => ringContains(shape.points, point))
    .reverse();
  const isSolid = shape => !shape.isSeeThrough && shape.look !== 'ghost';
  return under.find(isSolid) ?? under[0] ?? null;
};
