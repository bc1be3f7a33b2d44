// The flat pieces that draw a RoomModel from one side: `{look, points, faceId, featureId}`,
// with `points` in the room.
import {regionAreaOf, regionOf, regionWithin} from '../clipping.js';
import {after, boundsOf, centreOf} from '../polygons.js';
import {between, directionOf, distance, dot, stepFrom} from '../vectors.js';
import {SHADOW_PER_M} from './camera.js';
import {backToFront} from './paintOrder.js';

// A wall that hides more floor than this is cut away too, or drawn see-through if it is tiled.
const HIDES_M2 = 0.05;
const BASIN_KINDS = ['bath', 'tray', 'quadrant'];
const RIM_M = 0.07;

const lifted = (ring, z) => ring.map(({x, y}) => ({x, y, z}));

const upright = (from, to, heightM) => [
  ...lifted([from, to], 0),
  ...lifted([to, from], heightM),
];

const lookOf = ({role, kind}) => {
  if (role === 'cutout') {
    return kind === 'window' ? 'window' : 'opening';
  }
  return role;
};

const patchPiece = patch => ({look: lookOf(patch), points: patch.points});

// Light comes from the left, so that the corner between two walls with the same tile still shows.
const shadeOn = (points, facing, camera) => ({
  look: dot(facing, camera.right) < 0 ? 'light' : 'dark',
  points,
});

const hidesFloor = ({from, to, heightM}, floor, {toward}) => {
  const back = end => stepFrom(end, toward, -heightM * SHADOW_PER_M);
  const shadow = regionOf([[from, to, back(to), back(from)]]);
  return regionAreaOf(regionWithin(shadow, floor)) > HIDES_M2;
};

const wallPieces = (wall, floor, camera) => {
  const {from, to, inward, heightM, patches} = wall;
  const facesViewer = dot(inward, camera.toward) > 0;
  const isSeeThrough = facesViewer && hidesFloor(wall, floor, camera);
  const isTiled = patches.some(({zoneId}) => zoneId);
  if (!facesViewer || (isSeeThrough && !isTiled)) {
    // The wall is cut away. Its doors and windows stay in outline, so none is overlooked.
    return [
      {look: 'cut', points: lifted([from, to], 0)},
      ...patches
        .filter(({kind}) => kind === 'door' || kind === 'window')
        .map(({points}) => ({look: 'ghost', points})),
    ];
  }
  const whole = upright(from, to, heightM);
  return [
    {look: 'bare', points: whole},
    ...patches.map(patchPiece),
    shadeOn(whole, inward, camera),
  ].map(piece => ({...piece, isSeeThrough}));
};

const basinOf = ({points, heightM}) => {
  const bounds = boundsOf(points);
  const middle = centreOf(bounds);
  const inset = (value, centre, size) =>
    centre + (value - centre) * Math.max(0, 1 - (2 * RIM_M) / size);
  return points.map(({x, y}) => ({
    x: inset(x, middle.x, bounds.width),
    y: inset(y, middle.y, bounds.height),
    z: heightM,
  }));
};

const solidPieces = (solid, camera) => {
  const {points, heightM, patches, kind} = solid;
  const isSeen = ({outward}) => dot(outward, camera.toward) > 0;
  const depthOf = ({from, to}) => dot(between(from, to), camera.toward);
  const sides = (heightM > 0 ? points : [])
    .map((from, i) => {
      const to = after(points, i);
      const along = directionOf(from, to);
      const outward = {x: along.y, y: -along.x};
      return {from, to, outward, points: upright(from, to, heightM)};
    })
    .filter(isSeen)
    .sort((a, b) => depthOf(a) - depthOf(b));
  return [
    ...sides.map(side => ({look: 'fitting', points: side.points})),
    ...patches.filter(patch => patch.outward && isSeen(patch)).map(patchPiece),
    ...sides.map(side => shadeOn(side.points, side.outward, camera)),
    {look: 'fitting', points: lifted(points, heightM)},
    ...patches.filter(patch => !patch.outward).map(patchPiece),
    ...(BASIN_KINDS.includes(kind)
      ? [{look: 'basin', points: basinOf(solid)}]
      : []),
  ];
};

const ownedBy = ({faceId, featureId = null}, pieces) =>
  pieces.map(piece => ({...piece, faceId, featureId}));

/** In the order in which to paint them. */
export const piecesOf = ({floors, walls, solids}, camera) => {
  const floor = regionOf(floors.map(each => each.points));
  const solidThings = solids.map(solid => ({
    isFlat: solid.heightM === 0,
    footprint: solid.points,
    pieces: ownedBy(solid, solidPieces(solid, camera)),
  }));
  const wallThings = walls.map(wall => ({
    footprint: [wall.from, wall.to],
    pieces: ownedBy(wall, wallPieces(wall, floor, camera)),
  }));
  return [
    ...floors.flatMap(each => ownedBy(each, each.patches.map(patchPiece))),
    ...[
      ...solidThings.filter(thing => thing.isFlat),
      ...backToFront(
        [...wallThings, ...solidThings.filter(thing => !thing.isFlat)],
        camera,
      ),
    ].flatMap(thing => thing.pieces),
  ];
};

/** The tiled walls that are seen from inside, each with the middle of its top edge. */
export const wallTopsOf = ({walls}, {toward}) =>
  walls
    .filter(
      wall =>
        dot(wall.inward, toward) > 0 &&
        wall.patches.some(patch => patch.zoneId),
    )
    .map(({faceId, name, from, to, heightM}) => ({
      faceId,
      name,
      lengthM: distance(from, to),
      top: {...between(from, to), z: heightM},
    }));
