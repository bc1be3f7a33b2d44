// What a drawing shows of the room around it: doors and windows, the rooms that it joins, the
// steps of a stair, and the lengths that are measured on it.
import {boundsOf, centreOf, ringContains} from '../polygons.js';
import {sketchOf} from '../sketch/blank.js';
import {hasJoinedRooms, movedBy, roomsOf} from '../sketch/joinedRooms.js';
import {isOpening, openingsOf} from '../sketch/openings.js';
import {stepsOf} from '../sketch/stairs.js';
import {
  between,
  distanceToSegment,
  leastBy,
  minus,
  plus,
  stepFrom,
} from '../vectors.js';
import {linesPath, pathThrough} from './view.js';

// Half the width, in points, of the mark for a door or a window.
const OPENING_REACH = 4;

/** The rooms on a floor's plan, itself too, with offsets onto its own coordinates. */
const roomsAround = (area, face) => {
  if (face.surface !== 'floor' || !face.points.length) {
    return [];
  }
  if (!hasJoinedRooms(sketchOf(area))) {
    return [{face, offset: {x: 0, y: 0}, doorway: null, doors: []}];
  }
  const rooms = roomsOf(area).filter(room => room.face.points.length > 0);
  const here = rooms.find(room => room.face.id === face.id).offset;
  return rooms.map(room => ({
    ...room,
    offset: minus(room.offset, here),
    doorway: room.doorway?.map(point => minus(point, here)),
  }));
};

const othersAround = (area, face) =>
  roomsAround(area, face).filter(room => room.face.id !== face.id);

const openingsAround = (area, face) =>
  roomsAround(area, face).flatMap(({face: floor, offset}) =>
    openingsOf(floor, sketchOf(area)).map(opening => ({
      ...opening,
      floorId: floor.id,
      from: plus(opening.from, offset),
      to: plus(opening.to, offset),
    })),
  );

/** The bounds of all that a drawing shows, which on a half-tiled wall rises above the tiling. */
export const extentOf = (area, face) =>
  boundsOf([
    ...face.points,
    ...(face.floorEdge
      ? [
          ...face.tiled,
          ...face.features.filter(isOpening).map(each => each.points),
        ]
          .flat()
          .map(({y}) => ({x: 0, y: Math.min(y, 0)}))
      : othersAround(area, face).flatMap(room =>
          movedBy(room.face.points, room.offset),
        )),
  ]);

/** The features of the other rooms, where they fall on this one's plan. */
export const featuresAround = (area, face) =>
  othersAround(area, face).flatMap(({face: floor, offset}) =>
    floor.features.map(feature => ({
      ...feature,
      points: movedBy(feature.points, offset),
    })),
  );

/** `{doors, windows, rooms, steps}`, each as SVG path data. */
export const roomPathsOf = (area, face, view) => {
  const reachM = OPENING_REACH / view.scale;
  const openings = openingsAround(area, face);
  const marksOf = kind =>
    openings
      .filter(opening => opening.kind === kind)
      .map(({from, to, edge: {inward}}) =>
        pathThrough(
          view,
          [
            stepFrom(from, inward, reachM),
            stepFrom(to, inward, reachM),
            stepFrom(to, inward, -reachM),
            stepFrom(from, inward, -reachM),
          ],
          true,
        ),
      )
      .join('');
  return {
    doors: marksOf('door'),
    windows:
      marksOf('window') +
      linesPath(
        view,
        openings.filter(({kind}) => kind === 'window'),
      ),
    rooms: roomsAround(area, face)
      .flatMap(room => [
        room.face.id !== face.id && movedBy(room.face.points, room.offset),
        room.doorway,
      ])
      .map(ring => (ring ? pathThrough(view, ring, true) : ''))
      .join(''),
    steps: linesPath(
      view,
      stepsOf(face).flatMap(step => step.nosings),
    ),
  };
};

// In the middle of an island or a bath, a room's name would pass for theirs.
const clearSpotOn = ({bounds, points, cutouts}) => {
  const spots = [0, -0.25, 0.25].flatMap(across =>
    [0, -0.25, 0.25].map(down =>
      plus(centreOf(bounds), {
        x: across * bounds.width,
        y: down * bounds.height,
      }),
    ),
  );
  const isClear = spot =>
    ringContains(points, spot) &&
    !cutouts.some(ring => ringContains(ring, spot));
  return spots.find(isClear) ?? spots[0];
};

/** `[{key, text, at, away}]`: names to put near `at`, or `away` from it where that is given. */
export const roomNamesOf = (area, face) => {
  const rooms = roomsAround(area, face);
  const doorways = rooms.flatMap(room => room.doors.map(door => door.id));
  return [
    ...(rooms.length > 1 ? rooms : []).map(({face: floor, offset}) => ({
      key: `room:${floor.id}`,
      text: floor.name,
      at: plus(clearSpotOn(floor), offset),
    })),
    ...openingsAround(area, face)
      .filter(({id}) => !doorways.includes(id))
      .map(({id, name, from, to, edge}) => ({
        key: `name:${id}`,
        text: name,
        at: between(from, to),
        away: edge.inward,
      })),
  ];
};

/** The door or window within `reachM` of a point on a floor's plan, or null. */
export const openingAt = (area, face, at, reachM) =>
  leastBy(
    openingsAround(area, face),
    // Of a doorway's two doors, the one in this room is meant.
    ({from, to, floorId}) =>
      distanceToSegment(at, from, to) + (floorId === face.id ? 0 : reachM / 2),
    reachM,
  );

/** The other room that a point on this plan is in, or undefined. */
export const roomAt = (area, face, at) =>
  othersAround(area, face).find(room =>
    ringContains(room.face.points, minus(at, room.offset)),
  )?.face;

/** Each run's lines as this drawing shows them: `[{run, lines}]`. A line may be a point. */
export const runLinesOn = (area, face, runs) => {
  const offsets = new Map([
    [face.id, {x: 0, y: 0}],
    ...roomsAround(area, face).map(room => [room.face.id, room.offset]),
  ]);
  return runs.map(run => ({
    run,
    lines: run.pieces
      .flatMap(piece => piece.lines)
      .filter(line => offsets.has(line.faceId))
      .map(({faceId, from, to}) => ({
        from: plus(from, offsets.get(faceId)),
        to: plus(to, offsets.get(faceId)),
      })),
  }));
};

/** The run nearest to a point, within `reachM`. An upright one wins over the line that it ends. */
export const runAt = (runLines, at, reachM) =>
  leastBy(
    runLines,
    ({lines}) =>
      Math.min(
        ...lines.map(({from, to}) => {
          const isPoint =
            Math.abs(from.x - to.x) + Math.abs(from.y - to.y) < 0.002;
          return distanceToSegment(at, from, to) - (isPoint ? reachM / 2 : 0);
        }),
      ),
    reachM,
  )?.run ?? null;
