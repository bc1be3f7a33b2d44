// Which labels a face shows. The most important are placed first, in case space runs out.
import {TOUCHING_M} from '../limits.js';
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
  placeRoomName,
} from './labels.js';
import {boxAround, linesPath, toPage} from './view.js';

const PAGE = {scale: 1, x: 0, y: 0};
// With more edges than this the unit is left off, to make room.
const CROWDED = 12;
// A feature smaller than this, in points, would be hidden by a label.
const SMALL = 24;

export const NO_LABELS = {
  labels: [],
  unplaced: [],
  dimensions: [],
  leaders: '',
  spans: '',
};

// No label may cover a corner or a small feature.
const keptClear = ({corners, features}, view) => [
  ...corners.map(corner => ({...toPage(view, corner), width: 2, height: 2})),
  ...features
    .map(feature => boxAround(view, feature.points))
    .filter(({width, height}) => Math.max(width, height) < SMALL),
];

const changedDimensions = (face, before) => {
  const lengths = new Map(before.edges.map(edge => [edge.id, edge.lengthM]));
  const edges = face.edges.filter(
    edge => !(Math.abs(edge.lengthM - lengths.get(edge.id)) < TOUCHING_M),
  );
  return face.floorEdge ? [] : outlineDimensions({...face, edges});
};

const dimensionsOf = (face, chosen, changedSince) => [
  ...(changedSince
    ? changedDimensions(face, changedSince)
    : outlineDimensions(face)),
  ...(chosen && (chosen.edges || !changedSince) ? sizeDimensions(chosen) : []),
  ...(chosen ? gapDimensions(face, chosen) : []),
];

export const labelFace = (face, page, options, roomNames) => {
  const {focusKey, featureId, changedSince, taken = []} = options;
  const sheet = {...page, isCrowded: face.edges.length > CROWDED};
  const chosen = face.features.find(feature => feature.id === featureId);
  const dimensions = dimensionsOf(face, chosen, changedSince);
  const board = openLabelBoard(
    sheet,
    changedSince ? taken : [...taken, ...keptClear(face, sheet.view)],
  );
  const place = isWanted =>
    placeDimensions(board, sheet, dimensions.filter(isWanted));
  const isFocus = ({key}) => key === focusKey;
  const isDiagonal = ({kind}) => kind === 'diagonal';

  const leftOut = [
    ...place(isFocus),
    ...place(each => !isFocus(each) && !isDiagonal(each)),
  ];
  if (!changedSince) {
    placeCornerLetters(board, sheet, face);
    face.features.forEach(feature =>
      placeFeatureName(board, sheet, face, feature, feature !== chosen),
    );
    roomNames().forEach(name => placeRoomName(board, sheet, name));
  }
  // A diagonal is long and has many places for its label, so it goes last.
  leftOut.push(...place(each => !isFocus(each) && isDiagonal(each)));

  return {
    labels: board.labels,
    dimensions,
    unplaced: leftOut.map(
      ({name, lengthM, state}) =>
        `${name} ${dimensionText(lengthM, sheet.lengthUnit, state)}`,
    ),
    leaders: linesPath(
      PAGE,
      board.labels
        .filter(label => label.isAside && label.kind === 'edge')
        .map(label => ({from: label.anchor, to: label})),
    ),
    spans: linesPath(
      sheet.view,
      dimensions.filter(each => isDiagonal(each) || each.kind === 'gap'),
    ),
  };
};
