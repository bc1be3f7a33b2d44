// The dimensioned drawing of one face, as plain data. The sketch screen, the
// thumbnails and the customer's documents all draw from this.
import {TOUCHING_M} from '../limits.js';
import {roundArea} from '../measureArea.js';
import {faceOf} from '../sketch/faces.js';
import {
  dimensionText,
  gapDimensions,
  outlineDimensions,
  sizeDimensions,
} from './dimensions.js';
import {openLabelBoard} from './labelBoard.js';
import {
  placeCornerLetters,
  placeDimensions,
  placeFeatureName,
} from './labels.js';
import {pathThrough, toPage, viewFitting} from './view.js';

const PAGE = {scale: 1, x: 0, y: 0};

/** The view that shows a whole face, with room about it for its lengths. */
export const viewOfFace = (face, {width, height, fontSize = 11, isBare}) =>
  viewFitting(
    face.points.length
      ? face.bounds
      : {left: 0, top: 0, right: 5, bottom: 5, width: 5, height: 5},
    {width, height},
    isBare ? {x: 4, y: 4} : {x: fontSize * 5.6, y: fontSize * 2.8},
  );

export const edgesPath = (view, edges) =>
  edges
    .map(({from, curve, to}) => pathThrough(view, [from, ...curve, to]))
    .join('');

const linesPath = (view, lines) =>
  lines.map(({from, to}) => pathThrough(view, [from, to])).join('');

// No label may cover a corner.
const CORNER = {width: 2, height: 2};

const changedDimensions = (face, before) => {
  const lengths = new Map(before.edges.map(edge => [edge.id, edge.lengthM]));
  const edges = face.edges.filter(
    edge => !(Math.abs(edge.lengthM - lengths.get(edge.id)) < TOUCHING_M),
  );
  return face.floorEdge ? [] : outlineDimensions({...face, edges});
};

const labelFace = (face, sheet, options) => {
  const {focusKey, featureId, changedSince, taken = []} = options;
  const corners = changedSince
    ? []
    : face.corners.map(corner => ({...toPage(sheet.view, corner), ...CORNER}));
  const board = openLabelBoard(sheet, [...taken, ...corners]);
  const chosen = face.features.find(feature => feature.id === featureId);
  const all = [
    ...(changedSince
      ? changedDimensions(face, changedSince)
      : outlineDimensions(face)),
    ...(chosen && (chosen.edges || !changedSince)
      ? sizeDimensions(chosen)
      : []),
    ...(chosen ? gapDimensions(face, chosen) : []),
  ];
  const dimensions = [
    ...all.filter(({key}) => key === focusKey),
    ...all.filter(({key}) => key !== focusKey),
  ];
  const unplaced = placeDimensions(board, sheet, dimensions).map(
    ({name, lengthM, state}) =>
      `${name} ${dimensionText(lengthM, sheet.lengthUnit, state)}`,
  );
  if (!changedSince) {
    placeCornerLetters(board, sheet, face);
    face.features.forEach(feature =>
      placeFeatureName(board, sheet, feature, feature !== chosen),
    );
  }
  const leaders = board.labels
    .filter(label => label.isAside && label.kind === 'edge')
    .map(label => ({from: label.anchor, to: label}));
  return {
    labels: board.labels,
    unplaced,
    dimensions,
    leaders: linesPath(PAGE, leaders),
    spans: linesPath(
      sheet.view,
      dimensions.filter(({kind}) => kind === 'diagonal' || kind === 'gap'),
    ),
  };
};

const NO_LABELS = {
  labels: [],
  unplaced: [],
  dimensions: [],
  leaders: '',
  spans: '',
};

/**
 * Options: `width` and `height` of the page; `lengthUnit`; `faceId` (the first
 * by default); `fontSize`; `isBare` for no labels. A screen adds its own `view`,
 * the `featureId` that is chosen, the `focusKey` of the length being typed, and
 * for a drag, the boxes that are `taken` and the face that it has `changedSince`.
 *
 * Paths are SVG path data. A label is centred on its `x` and `y`, and no two
 * overlap; lengths that found no room are listed in `unplaced`.
 */
export const layOutPlan = (area, options) => {
  const {width, height, lengthUnit = 'm', fontSize = 11, faceId} = options;
  const face = faceOf(area, faceId);
  const view = options.view ?? viewOfFace(face, options);
  const sheet = {width, height, lengthUnit, fontSize, view};
  return {
    ...sheet,
    faceId: face.id,
    name: face.name,
    areaM2: roundArea(face.netM2),
    outline: pathThrough(view, face.points, true),
    features: face.features.map(({id, name, role, points}) => ({
      id,
      name,
      role,
      path: pathThrough(view, points, true),
    })),
    ...(options.isBare || !face.points.length
      ? NO_LABELS
      : labelFace(face, sheet, options)),
  };
};
