// Edits that say what is in a room: things put on a wall, tiled fittings, the next room,
// stairs, and which lengths count.
import {rectanglePoints} from '../polygons.js';
import {blankFace, firstCornerIdOf, newCorner} from '../sketch/blank.js';
import {sketchOptionsOf} from '../sketch/defaults.js';
import {faceOf, wallsOn} from '../sketch/faces.js';
import {FEATURE_KINDS, newFeature} from '../sketch/featureKinds.js';
import {degreesOf} from '../sketch/placing.js';
import {planPointAt, WALL_SIDES, wallIdOf} from '../sketch/walls.js';
import {arcLengthOf} from '../curves.js';
import {between, clamp, distance, dot, minus, stepFrom} from '../vectors.js';
import {withFace} from './changes.js';
import {addDrawing, untiledWall} from './drawings.js';
import {
  addFeature,
  changeFeature,
  runRoundWalls,
  withNewFeature,
} from './features.js';

// A thing put this near a corner is meant to be in it.
const INTO_CORNER_M = 0.1;
// Within reach, and wholly under the top of half-height tiling.
const NICHE_SILL_M = 0.85;

/** Every edge of the floor gets a wall, untiled if it had none, for things to go on. */
const withAllWalls = (sketch, floor) => ({
  ...sketch,
  walls: [
    ...sketch.walls,
    ...floor.edges
      .filter(edge => !sketch.walls.some(wall => wall.edgeId === edge.id))
      .map(edge => untiledWall(edge.id)),
  ],
});

// How far along its wall the middle of something `widthM` wide goes, for a touch at `at`.
const middleAlong = (edge, at, widthM) => {
  const wallM = arcLengthOf(edge.lengthM, edge.riseM);
  const touchedM = at
    ? (dot(minus(at, edge.start), edge.along) * wallM) / edge.lengthM
    : wallM / 2;
  return widthM < wallM
    ? clamp(touchedM, widthM / 2, wallM - widthM / 2)
    : wallM / 2;
};

const standAgainst = (sketch, floor, kind, edge, at) => {
  const feature = newFeature(kind, sketch.nextId);
  // A stub wall stands out from its wall, and boxing lies along it.
  const isAcross = FEATURE_KINDS[kind].build === 'wall';
  const [alongM, outM] = isAcross
    ? [feature.depthM, feature.widthM]
    : [feature.widthM, feature.depthM];
  const x = middleAlong(edge, at, alongM);
  const middle = stepFrom(planPointAt(edge, x), edge.inward, outM / 2);
  const beside = floor.edges.find(
    other =>
      !isAcross &&
      Math.abs(dot(other.inward, edge.along)) > 0.9 &&
      [other.from, other.to].some(
        end => end === edge.from || end === edge.to,
      ) &&
      Math.abs(dot(minus(middle, other.from), other.inward) - alongM / 2) <
        INTO_CORNER_M,
  );
  return withNewFeature(sketch, floor, {
    ...feature,
    ...floor.toRough(middle),
    turn: degreesOf(edge) + (isAcross ? 90 : 0),
    holds: [edge, beside]
      .filter(Boolean)
      .map(({id}) => ({edgeId: id, distanceM: 0})),
  });
};

const hangOn = (sketch, floor, kind, edge, at, fields = {}) => {
  const walled = withAllWalls(sketch, floor);
  const faceId = wallIdOf(edge.id);
  const added = addFeature(walled, faceOf({sketch: walled}, faceId), kind);
  if (added.problem) {
    return added;
  }
  const {widthM, depthM, role, stands} = {...FEATURE_KINDS[kind], ...fields};
  const {featureId} = added;
  const wall = faceOf(added, faceId);
  const place = {
    ...(stands !== 'corner' && {x: middleAlong(edge, at, widthM)}),
    ...(role === 'niche' && {y: -NICHE_SILL_M - depthM / 2}),
  };
  return {
    ...changeFeature(added.sketch, wall, featureId, {...place, ...fields}),
    faceId,
    featureId,
  };
};

/** Adds a door, window, niche, boxing or stub wall at the point `at` on an edge of the floor. */
export const addOnWall = (sketch, floor, kind, edge, at = null) =>
  (FEATURE_KINDS[kind].surfaces.includes('wall') ? hangOn : standAgainst)(
    sketch,
    floor,
    kind,
    edge,
    at,
  );

/** Sets `isTiled` for a fitting's own faces, or `tilesBehind` for the walls behind it. */
export const tileFitting = (sketch, floor, id, switches) =>
  changeFeature(
    switches.tilesBehind ? withAllWalls(sketch, floor) : sketch,
    floor,
    id,
    switches,
  );

const USUAL_STRIP_M = 1;

/** Adds a strip to every tiled wall. The first one is shown, and the others follow it. */
export const addStripRound = (sketch, floor) => {
  const first = wallsOn({sketch}, floor).find(wall => wall.isTiled);
  if (!first) {
    return {problem: 'Tile the walls first, under Walls.'};
  }
  const {depthM} = FEATURE_KINDS.strip;
  const distanceM = clamp(first.bounds.height - depthM, 0, USUAL_STRIP_M);
  const added = withNewFeature(
    sketch,
    first,
    newFeature('strip', sketch.nextId, {
      holds: [{edgeId: WALL_SIDES.floor, distanceM}],
      runsRound: true,
    }),
  );
  return added.problem
    ? added
    : {
        ...added,
        ...runRoundWalls(added, faceOf(added, first.id), added.featureId),
        faceId: first.id,
      };
};

const typedCorners = (points, firstId) =>
  points.map((point, i) => ({
    ...newCorner(firstId + i, point),
    // The other two sides follow, so either of these can be typed again alone.
    lengthM: i < 2 ? Number(distance(point, points[i + 1]).toFixed(6)) : null,
  }));

/**
 * Joins a rectangular room to `floor`, through a doorway at `at` on `edge`. `room` is
 * `{name, alongM, awayM, doorM, thicknessM, sharesFloor, firstName}`, where `alongM` is its
 * length along the wall between them, and `firstName` names `floor` if it has no name yet.
 */
export const joinRoom = (sketch, floor, edge, at, room) => {
  const {
    name,
    alongM,
    awayM,
    doorM,
    thicknessM,
    sharesFloor = true,
    firstName = '',
  } = room;
  if (edge.riseM) {
    return {problem: `Straighten ${edge.name} first.`};
  }
  if (doorM > Math.min(alongM, edge.lengthM)) {
    return {problem: 'The doorway is wider than the wall that it is in.'};
  }
  const door = hangOn(sketch, floor, 'door', edge, at, {
    widthM: doorM,
    name: 'Doorway',
  });
  const drawing = door.problem ? door : addDrawing(door.sketch);
  if (drawing.problem) {
    return drawing;
  }
  const doorway = {
    fromDoorId: door.featureId,
    doorId: drawing.sketch.nextId,
    thicknessM,
    sharesFloor,
  };
  const blank = {...blankFace(drawing.faceId), name, doorway};
  // Clockwise, from the wall that the two rooms share.
  const points = rectanglePoints(alongM, awayM).map(({x, y}) =>
    stepFrom(stepFrom({x: 0, y: 0}, edge.along, -x), edge.inward, -y),
  );
  const faces = drawing.sketch.faces.map(face => {
    if (face.id === blank.id) {
      return {...blank, corners: typedCorners(points, firstCornerIdOf(blank))};
    }
    return face.id === floor.id && !face.name
      ? {...face, name: firstName}
      : face;
  });
  const grown = {...drawing.sketch, faces};
  const next = faceOf({sketch: grown}, blank.id);
  const [shared] = next.edges;
  const own = hangOn(
    grown,
    next,
    'door',
    shared,
    between(shared.from, shared.to),
    {widthM: doorM, name: 'Doorway'},
  );
  return {sketch: own.sketch, faceId: blank.id};
};

/** Sets a drawing's `name`, and a joined room's `thicknessM` and `sharesFloor`. */
export const describeDrawing = (sketch, face, {name, ...doorway}) => ({
  sketch: withFace(sketch, face, {
    name,
    ...(face.stored.doorway && {doorway: {...face.stored.doorway, ...doorway}}),
  }),
});

/** Makes the drawing a straight flight. */
export const setStairs = (sketch, face, {steps, widthM, goingM, riseM}) => ({
  sketch: withFace(sketch, face, {
    corners: typedCorners(rectanglePoints(widthM, steps * goingM), 1),
    diagonals: [],
    stairs: {steps, riseM},
  }),
});

/** Turns one Run on or off by its id, or all of one kind, which forgets their own switches. */
export const switchRuns = (sketch, key, isOn) => {
  const others = Object.entries(sketchOptionsOf(sketch).runs).filter(
    ([id]) => !id.startsWith(`${key}:`) || key.includes(':'),
  );
  return {
    sketch: {...sketch, runs: {...Object.fromEntries(others), [key]: isOn}},
  };
};
