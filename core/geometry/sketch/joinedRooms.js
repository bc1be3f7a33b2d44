// Lays a sketch's floors out as one plan. A further floor is joined to an earlier one by a
// door in each, back to back, with the wall's thickness between them.

/**
 * @typedef {object} PlacedRoom
 * @property {Face} face The floor, in its own coordinates.
 * @property {Point} offset Moves those coordinates onto the first floor's.
 * @property {string} zoneId 'main' if it shares the first floor's tile, else a floor's id.
 * @property {?Ring} doorway The floor within the wall that leads to it, on the first floor's
 *   coordinates. Null if it is not joined.
 * @property {Opening[]} doors The two doors of that doorway.
 * @example {face, offset: {x: 2.4, y: 5.1}, zoneId: 'main', doorway, doors}
 */

import {memoizeByRef} from '../../utils/memoizeByRef.js';
import {regionAreaOf, regionOf, regionWithin} from '../clipping.js';
import {boundsOf} from '../polygons.js';
import {between, minus, plus, stepFrom} from '../vectors.js';
import {sketchOf} from './blank.js';
import {drawingOptionsOf} from './defaults.js';
import {faceOf} from './faces.js';
import {openingsOf} from './openings.js';

const ORIGIN = {x: 0, y: 0};
const APART_M = 0.5;
const NOTICEABLE_M2 = 0.005;

export const movedBy = (ring, offset) => ring.map(point => plus(point, offset));

const middleOf = ({from, to}) => between(from, to);

const joined = (face, placed, sketch) => {
  const {doorway} = drawingOptionsOf(face.stored);
  const doorIn = (floor, id) =>
    openingsOf(floor, sketch).find(door => door.id === id);
  const own = doorway && doorIn(face, doorway.doorId);
  const parent =
    own && placed.find(room => doorIn(room.face, doorway.fromDoorId));
  if (!parent) {
    return null;
  }
  const other = doorIn(parent.face, doorway.fromDoorId);
  const through = stepFrom(
    middleOf(other),
    other.edge.inward,
    -doorway.thicknessM,
  );
  const offset = minus(plus(through, parent.offset), middleOf(own));
  return {
    face,
    offset,
    zoneId: doorway.sharesFloor ? parent.zoneId : face.id,
    doorway: [
      ...movedBy([other.to, other.from], parent.offset),
      ...movedBy([own.to, own.from], offset),
    ],
    doors: [other, own],
  };
};

// A room whose door was removed is still measured, and stands beside the others.
const apart = (face, placed) => {
  const {right, top} = boundsOf(
    placed.flatMap(room => movedBy(room.face.points, room.offset)),
  );
  const {doorway} = drawingOptionsOf(face.stored);
  return {
    face,
    offset:
      Number.isFinite(right) && face.points.length > 0
        ? {x: right + APART_M - face.bounds.left, y: top - face.bounds.top}
        : ORIGIN,
    zoneId: doorway?.sharesFloor === false ? face.id : 'main',
    doorway: null,
    doors: [],
  };
};

const placeRooms = memoizeByRef(sketch =>
  sketch.faces.reduce((placed, {id}) => {
    const face = faceOf({sketch}, id);
    return [...placed, joined(face, placed, sketch) ?? apart(face, placed)];
  }, []),
);

/** The PlacedRooms of a floor area, the first at the origin. A wall area has none. */
export const roomsOf = area =>
  area.surface === 'wall' ? [] : placeRooms(sketchOf(area));

export const hasJoinedRooms = sketch =>
  sketch.faces.some(face => drawingOptionsOf(face).doorway);

const regionOfRoom = ({face, offset}) =>
  regionOf([movedBy(face.points, offset)]);

/** A finding for two joined rooms that lie on top of each other, or null. */
export const overlapOfRooms = area => {
  const rooms = hasJoinedRooms(sketchOf(area))
    ? roomsOf(area).filter(room => !room.face.fault)
    : [];
  for (const [i, room] of rooms.entries()) {
    const other = rooms
      .slice(0, i)
      .find(
        each =>
          regionAreaOf(regionWithin(regionOfRoom(room), regionOfRoom(each))) >
          NOTICEABLE_M2,
      );
    if (other) {
      return {
        tone: 'warning',
        text: `${room.face.name} overlaps ${other.face.name}. Move a doorway, or check their lengths.`,
      };
    }
  }
  return null;
};
