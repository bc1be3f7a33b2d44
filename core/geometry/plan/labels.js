// The positions to try for each kind of label, best first.
import {lengthFigure} from '../formatLength.js';
import {before} from '../polygons.js';
import {shapeOfFeature} from '../sketch/featureKinds.js';
import {between, directionOf, stepFrom} from '../vectors.js';
import {dimensionText} from './dimensions.js';
import {boxesOverlap, labelSize} from './labelBoard.js';
import {boxAround, toPage, visibleShares} from './view.js';

const LONGEST_NAME = 18;
const FURTHEST_NAME = 90;

// Offsets of a name from its feature's centre. 1 is just outside the feature.
const AROUND = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
];
const AMID = [[0, 0], [0, 0.5], [0, -0.5], ...AROUND];
// How far a zone's name may move sideways, as fractions of the zone's width.
const ALONG = [0, -0.15, 0.15, -0.3, 0.3];

// Each position is [fraction along the line, rows out from the line].
const BESIDE = [
  [0.5, 1],
  [0.25, 1],
  [0.75, 1],
  [0.5, -1],
  [0.5, 2],
  [0, 1],
  [1, 1],
  [0.5, -2],
  [0, 2],
  [1, 2],
  [0.5, 3],
  [0.5, -3],
];
// A feature's sizes go inside it where they fit, away from the walls' lengths.
const WITHIN = [[0.5, -1], [0.25, -1], [0.75, -1], ...BESIDE];
const UPON = [[0.5, 0], [0.3, 0], [0.7, 0], [0.15, 0], [0.85, 0], ...BESIDE];

// Gives a function that tries the label's spots from `first` up to `last`.
const placerOf = (board, sheet, dimension) => {
  const {key, kind, state, outward} = dimension;
  const from = toPage(sheet.view, dimension.from);
  const to = toPage(sheet.view, dimension.to);
  const seen = visibleShares(from, to, sheet);
  if (!seen) {
    return () => null;
  }
  const full = dimensionText(dimension.lengthM, sheet.lengthUnit, state);
  const figure = sheet.isCrowded ? full.replace(' m', '') : full;
  const text = dimension.showsName ? `${dimension.name} ${figure}` : figure;
  const size = labelSize(sheet.fontSize, text);
  const thickness =
    Math.abs(outward.x) * size.width + Math.abs(outward.y) * size.height + 4;
  const pointAt = share =>
    between(from, to, seen.first + (seen.last - seen.first) * share);
  const isRoomy = dimension.roomM * sheet.view.scale > 2.2 * thickness;
  const spots = {edge: BESIDE, size: isRoomy ? WITHIN : BESIDE}[kind] ?? UPON;
  return (first, last = spots.length) => {
    const label = {
      key,
      kind,
      state,
      text,
      anchor: pointAt(0.5),
      isAside: first > 0,
    };
    return board.place(label, size, last - first, i => {
      const [share, out] = spots[first + i];
      const reach =
        Math.sign(out) *
        (thickness / 2 + 3 + (Math.abs(out) - 1) * (size.height + 4));
      return stepFrom(pointAt(share), outward, reach);
    });
  };
};

/**
 * Every length tries its best position before any tries a fallback. Returns those that
 * found no room.
 */
export const placeDimensions = (board, sheet, dimensions) =>
  dimensions
    .map(dimension => ({dimension, place: placerOf(board, sheet, dimension)}))
    .filter(({place}) => !place(0, 1))
    .filter(({place}) => !place(1))
    .map(({dimension}) => dimension);

const isOnPage = ({x, y}, {width, height}) =>
  x >= 0 && y >= 0 && x <= width && y <= height;

export const placeCornerLetters = (board, sheet, {corners, edges}) =>
  corners.forEach((corner, i) => {
    const at = toPage(sheet.view, corner);
    if (corner.letter && isOnPage(at, sheet)) {
      const {inward} = before(edges, i);
      const out = directionOf(edges[i].inward, {x: -inward.x, y: -inward.y});
      const size = labelSize(sheet.fontSize * 0.85, corner.letter);
      const label = {key: `corner:${i}`, kind: 'corner', text: corner.letter};
      board.place(label, size, 2, side =>
        stepFrom(at, out, sheet.fontSize * (side ? -1.4 : 1.4)),
      );
    }
  });

/** "1.70 × 0.70", or null for a shape that two figures do not describe. */
export const featureSizeText = (feature, unit) => {
  const [width, depth] = [feature.widthM, feature.depthM].map(lengthM =>
    lengthFigure(lengthM, unit),
  );
  const texts = {drawn: null, round: `Ø ${width}`, strip: `${depth} high`};
  const shape = shapeOfFeature(feature);
  return shape in texts ? texts[shape] : `${width} × ${depth}`;
};

const shortened = name =>
  name.length > LONGEST_NAME
    ? `${[...name].slice(0, LONGEST_NAME - 1).join('')}…`
    : name;

// A zone extends behind doors, fittings and later zones. Its name must avoid them, or it
// would seem to label them.
const spotsOnTiles = (spots, size, zone, face, view) => {
  const across = boxAround(view, zone.points).width;
  const later = face.features
    .slice(face.features.indexOf(zone) + 1)
    .flatMap(({role, points}) => (role === 'zone' ? [points] : []));
  const whole = boxAround(view, face.points);
  const covers = [...face.cutouts, ...later].map(ring => boxAround(view, ring));
  return ALONG.flatMap(share =>
    spots.map(({x, y}) => ({x: x + share * across, y, ...size})),
  ).filter(
    spot =>
      Math.abs(spot.x - whole.x) * 2 + size.width <= whole.width &&
      !covers.some(box => boxesOverlap(box, spot)),
  );
};

export const placeFeatureName = (board, sheet, face, feature, hasSize) => {
  const {view, fontSize, lengthUnit} = sheet;
  const anchor = toPage(view, feature);
  if (!isOnPage(anchor, sheet)) {
    return null;
  }
  const text = shortened(feature.name);
  const detail =
    hasSize && !(feature.isFromFloor && feature.role === 'zone')
      ? featureSizeText(feature, lengthUnit)
      : null;
  const size = labelSize(fontSize * 0.9, text, detail);
  const {width: across, height: down} = boxAround(view, feature.points);
  // A name that would cover a small thing goes beside it.
  const covers = size.width > 1.4 * across || size.height > 1.4 * down;
  const reach = {
    x: (across + size.width) / 2 + 2,
    y: Math.min((down + size.height) / 2 + 2, FURTHEST_NAME),
  };
  const label = {key: `name:${feature.id}`, kind: 'name', text, detail};
  const near = (covers ? AROUND : AMID).map(([x, y]) => ({
    x: anchor.x + x * reach.x,
    y: anchor.y + y * reach.y,
  }));
  const spots =
    feature.role === 'zone'
      ? spotsOnTiles(near, size, feature, face, view)
      : near;
  const placed = board.place(label, size, spots.length, i => spots[i]);
  return (
    placed ?? (detail && placeFeatureName(board, sheet, face, feature, false))
  );
};

const DOWN = {x: 0, y: 1};

/** A room's name goes about its middle, and a door's just inside the room, or else outside. */
export const placeRoomName = (board, sheet, {key, text: name, at, away}) => {
  const anchor = toPage(sheet.view, at);
  const text = shortened(name);
  const size = labelSize(sheet.fontSize * 0.9, text);
  const {x, y} = away ?? DOWN;
  const step = Math.abs(x) * size.width + Math.abs(y) * size.height;
  const reaches = away
    ? [step / 2 + 5, -step / 2 - 5]
    : [0, 1, -1, 2, -2, 3].map(rows => rows * (step + 2));
  return (
    isOnPage(anchor, sheet) &&
    board.place({key, kind: 'name', text}, size, reaches.length, i =>
      stepFrom(anchor, {x, y}, reaches[i]),
    )
  );
};
