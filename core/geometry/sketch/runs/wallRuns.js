// The edges of the tiling on one wall. What lies beyond an edge decides how it is finished.
import {regionContains, regionLess, regionOf} from '../../clipping.js';
import {boundsOf, ringContains} from '../../polygons.js';
import {sidesOfRing, stretchesAlong} from '../../stretches.js';
import {directionOf} from '../../vectors.js';
import {ceilingOver} from '../defaults.js';
import {isOpening} from '../openings.js';
import {planPointAt} from '../walls.js';

const BESIDE_M = 0.0005;

export const baseZoneIdOf = face => (face.floorEdge ? 'walls' : 'main');

export const patchAt = (face, point) =>
  face.features.findLast(
    each => each.role === 'zone' && ringContains(each.points, point),
  );

const linesOf = (face, {from, to}) => [
  {faceId: face.id, from, to},
  ...(face.floorEdge
    ? [
        {
          faceId: face.floorId,
          from: planPointAt(face.floorEdge, from.x),
          to: planPointAt(face.floorEdge, to.x),
        },
      ]
    : []),
];

// The tiling's outline goes clockwise, so an edge that heads right is a top edge.
const facingOf = ({from, to}) => {
  const {x, y} = directionOf(from, to);
  if (Math.abs(x * y) > 0.05) {
    return 'slope';
  }
  if (Math.abs(x) > 0.5) {
    return x > 0 ? 'top' : 'foot';
  }
  return y > 0 ? 'right' : 'left';
};

const EDGE_WORDS = {
  top: 'top edge',
  foot: 'lower edge',
  left: 'left edge',
  right: 'right edge',
  slope: 'sloping edge',
};

const ceilingYOf = (face, sketch) =>
  face.floorEdge
    ? boundsOf(face.wholeWall).top
    : face.bounds.bottom - ceilingOver(sketch, face.bounds.height);

const cutoutEdge = (face, cutout) => {
  if (cutout.isFromFloor) {
    return {
      kind: 'silicone',
      key: `by-${cutout.floorFeatureId}`,
      words: `along the ${cutout.name.toLowerCase()}`,
    };
  }
  // A door or window frame needs no trim, and a reveal counts its own.
  if (isOpening(cutout) || cutout.returnM > 0) {
    return null;
  }
  // A cut-out that breaks the top of the tiling is bare wall, so its trim starts on. Any other
  // may be a mirror or a cabinet, so its trim starts off.
  const isUsual = boundsOf(cutout.points).top < face.bounds.top + BESIDE_M;
  return {
    kind: 'trim',
    key: `round-${cutout.id}`,
    words: `round the ${cutout.name.toLowerCase()}`,
    isUsual,
  };
};

const edgeBetween = (face, facing, ceilingY) => (inside, beyond) => {
  const {left, right, top, bottom} = face.bounds;
  const patch = patchAt(face, inside);
  const cutout = face.features.find(
    each => each.role === 'cutout' && ringContains(each.points, beyond),
  );
  const isEnd = beyond.x < left || beyond.x > right;
  let edge;
  if (beyond.y < ceilingY) {
    return null;
  } else if (isEnd && face.floorEdge) {
    edge = {kind: 'end', key: facing};
  } else if (beyond.y > bottom) {
    edge = {kind: 'silicone', key: 'foot', words: 'along the foot'};
  } else if (cutout) {
    edge = cutoutEdge(face, cutout);
  } else {
    const isLevel = facing === 'top' && Math.abs(beyond.y - top) < 2 * BESIDE_M;
    const own = patch && !isLevel;
    edge = {
      kind: 'trim',
      key: own ? `${patch.zoneId}-${facing}` : facing,
      words: EDGE_WORDS[facing],
      ...(own && {
        name: `${patch.name}: ${EDGE_WORDS[facing]} on ${face.floorEdge?.name ?? face.name}`,
      }),
      // On a wall sketched alone, an end may meet another wall and a slope may be the ceiling,
      // so their trim starts off.
      isUsual:
        Boolean(face.floorEdge) ||
        (!isEnd && facing !== 'slope' && top > ceilingY + BESIDE_M),
    };
  }
  return edge && {...edge, zoneId: patch?.zoneId ?? baseZoneIdOf(face)};
};

const revealPieces = (face, ceilingY) =>
  face.returns.flatMap(({feature, stretches}) => {
    const piece = (lengthM, line) => ({
      kind: 'trim',
      key: `${face.id}:round-${feature.id}`,
      name: `${face.name}: round the ${feature.name.toLowerCase()}`,
      zoneId: patchAt(face, feature)?.zoneId ?? baseZoneIdOf(face),
      lengthM,
      lines: linesOf(face, line),
    });
    // Where the tiling stops part way up a reveal, its top edge runs back into the opening.
    const {top} = boundsOf(feature.points);
    const cutShort = stretches
      .filter(({from, to}) => Math.abs(from.x - to.x) < BESIDE_M)
      .map(({from, to}) => (from.y < to.y ? from : to))
      .filter(({y}) => y > Math.max(top, ceilingY) + BESIDE_M)
      .filter(
        end => !regionContains(face.tiled, {x: end.x, y: end.y - BESIDE_M}),
      );
    return [
      ...stretches.map(stretch => piece(stretch.lengthM, stretch)),
      ...cutShort.map(end => piece(feature.returnM, {from: end, to: end})),
    ];
  });

/**
 * The Pieces on a wall. Those of kind 'end' reach a corner of the room, where the next wall
 * decides what they need.
 */
export const wallPiecesOf = (face, sketch) => {
  const ceilingY = ceilingYOf(face, sketch);
  const rings = face.features
    .filter(({role}) => role === 'zone' || role === 'cutout')
    .map(feature => feature.points);
  return [
    ...regionLess(face.tiled, regionOf(face.cutouts))
      .flatMap(sidesOfRing)
      .flatMap(side =>
        stretchesAlong(
          side,
          [BESIDE_M, -BESIDE_M],
          rings,
          edgeBetween(face, facingOf(side), ceilingY),
        ),
      )
      .map(({value: {key, words, ...edge}, ...stretch}) => ({
        ...edge,
        key: `${face.id}:${key}`,
        name: edge.name ?? `${face.name}: ${words}`,
        lengthM: stretch.lengthM,
        lines: linesOf(face, stretch),
      })),
    ...revealPieces(face, ceilingY),
  ];
};
