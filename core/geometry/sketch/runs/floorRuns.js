// The lengths on a floor: skirting, thresholds, movement joints and the nosing of stairs.
import {rectanglePoints, ringContains} from '../../polygons.js';
import {stretchesAlong} from '../../stretches.js';
import {distance, stepFrom} from '../../vectors.js';
import {movedBy} from '../joinedRooms.js';
import {openingsOf} from '../openings.js';
import {stretchAlong} from '../placing.js';
import {stepsOf} from '../stairs.js';
import {AGAINST_M} from '../walls.js';

// An indoor floor takes a movement joint at least this often.
const LONGEST_BAY_M = 8;

const pieceOn = (face, zoneId, fields, {from, to}) => ({
  ...fields,
  zoneId,
  lengthM: distance(from, to),
  lines: [{faceId: face.id, from, to}],
});

const doorRing = ({from, to, edge: {inward, riseM}}) => {
  const reachM = 2 * AGAINST_M + Math.abs(riseM);
  return [
    stepFrom(from, inward, -reachM),
    stepFrom(to, inward, -reachM),
    stepFrom(to, inward, reachM),
    stepFrom(from, inward, reachM),
  ];
};

const skirtingOf = ({face, zoneId}, walls, doors, roomName) =>
  face.edges.flatMap(edge => {
    const wall = walls.find(each => each.floorEdge.id === edge.id);
    if (wall?.isTiled) {
      return [];
    }
    const drawn = [edge.from, ...edge.curve, edge.to];
    const path = edge.start === edge.from ? drawn : drawn.reverse();
    const rings = [
      ...face.cutouts,
      ...doors.filter(door => door.edge === edge).map(doorRing),
    ];
    const isClear = point => !rings.some(ring => ringContains(ring, point));
    const fields = {
      kind: 'skirting',
      key: `edge-${edge.id}`,
      name: wall?.name ?? `${roomName}Wall ${edge.name}`,
    };
    return path
      .slice(1)
      .flatMap((to, i) =>
        stretchesAlong({from: path[i], to}, [AGAINST_M * 0.99], rings, isClear),
      )
      .map(stretch => pieceOn(face, zoneId, fields, stretch));
  });

// Movement joints divide the room into equal bays, along it and across it.
const movementJointsOf = ({face, zoneId}, roomName) => {
  const {left, top, width, height} = face.bounds;
  const [topLeft, topRight, , bottomLeft] = rectanglePoints(
    width,
    height,
    left,
    top,
  );
  const isFloor = point =>
    ringContains(face.points, point) &&
    !face.cutouts.some(ring => ringContains(ring, point));
  return [
    ['across', width, {x: 1, y: 0}, bottomLeft],
    ['down', height, {x: 0, y: 1}, topRight],
  ].flatMap(([way, spanM, direction, end]) => {
    const bays = Math.ceil(spanM / LONGEST_BAY_M - 1e-6);
    return Array.from({length: bays - 1}, (_, i) => {
      const [from, to] = [topLeft, end].map(point =>
        stepFrom(point, direction, (spanM * (i + 1)) / bays),
      );
      const fields = {
        kind: 'movement',
        key: `${face.id}:${way}-${i}`,
        name: `${roomName}Joint ${i + 1}, ${way === 'across' ? 'top to bottom' : 'side to side'}`,
      };
      return stretchesAlong(
        {from, to},
        [0.0001],
        [face.points, ...face.cutouts],
        isFloor,
      ).map(stretch => pieceOn(face, zoneId, fields, stretch));
    }).flat();
  });
};

// The length of both rooms together, measured straight through their doorway.
const spanThrough = ({edge}, rooms) => {
  const points = rooms.flatMap(({face, offset}) =>
    movedBy(face.points, offset),
  );
  const {near, far} = stretchAlong(points, {
    start: edge.start,
    along: edge.inward,
  });
  return far - near;
};

// A doorway between two rooms takes a threshold where the tile changes. Where one tile runs
// through, the doorway is the place for the movement joint that a long floor needs.
const doorPiecesOf = (room, rooms, doors, roomName) =>
  doors.flatMap(door => {
    const beyond = rooms.find(each => each.doors.includes(door));
    if (beyond === room) {
      return [];
    }
    const runsThrough = beyond?.zoneId === room.zoneId;
    const fields = {
      kind: runsThrough ? 'movement' : 'threshold',
      key: `door-${door.id}`,
      name: beyond
        ? `Doorway to ${beyond.face.name}`
        : `${roomName}${door.name} on ${door.edge.name}`,
      isUsual:
        !runsThrough || spanThrough(door, [room, beyond]) > LONGEST_BAY_M,
    };
    return pieceOn(room.face, room.zoneId, fields, door);
  });

export const floorPiecesOf = (room, rooms, walls, sketch) => {
  const {face, zoneId} = room;
  const steps = stepsOf(face);
  if (steps.length > 0) {
    const fields = {kind: 'trim', key: `${face.id}:nosing`, name: 'Nosing'};
    return steps.flatMap(step =>
      step.nosings.map(edge => pieceOn(face, zoneId, fields, edge)),
    );
  }
  const doors = openingsOf(face, sketch).filter(({kind}) => kind === 'door');
  const roomName = rooms.length > 1 ? `${face.name}: ` : '';
  return [
    ...skirtingOf(room, walls, doors, roomName),
    ...doorPiecesOf(room, rooms, doors, roomName),
    ...movementJointsOf(room, roomName),
  ];
};
