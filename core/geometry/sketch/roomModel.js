// The room in three dimensions, as plain data. `x` and `y` are on the floor plan, and `z` is
// the height above the floor, all in metres.

/**
 * @typedef {object} RoomModel
 * @property {number} ceilingM
 * @property {ModelFloor[]} floors One for each room, then one for each doorway between them.
 * @property {ModelWall[]} walls One for every edge of every floor, tiled or not. A curved
 *   wall comes as several flat ones with one `faceId`. Stairs have none.
 * @property {ModelSolid[]} solids Whatever stands on a floor, and the steps of a stair.
 * @example {ceilingM: 2.4, floors: [floor], walls: [ab, bc, cd, da], solids: [bath]}
 */

/**
 * @typedef {object} ModelPatch
 * A flat shape on a floor, wall or solid. Paint them in order: a later one covers an earlier.
 * @property {'tiling' | 'zone' | 'cutout' | 'niche' | 'marker'} role 'tiling' is the main tile.
 * @property {?string} kind The feature's kind, such as 'door'.
 * @property {?string} zoneId
 * @property {{x: number, y: number, z: number}[]} points
 * @example {role: 'cutout', kind: 'window', zoneId: null, points}
 */

/**
 * @typedef {object} ModelFloor
 * @property {string} faceId
 * @property {Ring} points
 * @property {ModelPatch[]} patches
 */

/**
 * @typedef {object} ModelWall
 * @property {string} faceId The drawing that a tap opens: the wall's own, or else its floor's.
 * @property {string} name
 * @property {Point} from With `to`, from left to right for someone inside who faces it.
 * @property {Point} to
 * @property {Point} inward The unit direction into the room.
 * @property {number} heightM The ceiling's.
 * @property {ModelPatch[]} patches What fittings hide is left in, since they stand before it.
 */

/**
 * @typedef {object} ModelSolid
 * @property {string} faceId The floor that it stands on.
 * @property {?number} featureId Null for a step.
 * @property {string} kind A key of FEATURE_KINDS, or 'step'.
 * @property {string} name
 * @property {Ring} points Its footprint, clockwise.
 * @property {number} heightM 0 for a flush tray, or for an island with no height typed.
 * @property {ModelPatch[]} patches Its tiled sides and top. A side has `outward`, the unit
 *   direction that it faces.
 * @example {faceId: 'main', featureId: 3, kind: 'boxing', name: 'Boxing', points, heightM: 1,
 *   patches}
 */

import {memoizeByRef} from '../../utils/memoizeByRef.js';
import {regionOf, regionWithin} from '../clipping.js';
import {rectanglePoints} from '../polygons.js';
import {between, directionOf, distance, plus} from '../vectors.js';
import {sketchOf} from './blank.js';
import {ceilingOf} from './defaults.js';
import {reachOf, wallsOn} from './faces.js';
import {movedBy, roomsOf} from './joinedRooms.js';
import {solidsOn} from './solids.js';
import {stepsOf} from './stairs.js';
import {standingHeightOf} from './walls.js';

const lifted = (ring, z) => ring.map(({x, y}) => ({x, y, z}));

const tiledPatch = (zoneId, points) => ({
  role: zoneId.startsWith('zone-') ? 'zone' : 'tiling',
  kind: null,
  zoneId,
  points,
});

const uprightPatch = (zoneId, {from, to}, baseM, topM) => {
  const along = directionOf(from, to);
  return {
    ...tiledPatch(zoneId, [
      ...lifted([from, to], baseM),
      ...lifted([to, from], topM),
    ]),
    outward: {x: along.y, y: -along.x},
  };
};

const featurePatch = ({role, kind, zoneId}, points) => ({
  role,
  kind,
  zoneId,
  points,
});

// The patches of a wall, in its own coordinates.
const shapesOn = wall => {
  const shown = wall.features.filter(
    each => !each.isFromFloor || each.role === 'zone',
  );
  return [
    ...(wall.isTiled ? [tiledPatch('walls', wall.points)] : []),
    ...shown
      .filter(({role}) => role === 'zone')
      .flatMap(zone =>
        regionWithin(regionOf([zone.points]), [reachOf(wall, zone)]).map(
          points => featurePatch(zone, points),
        ),
      ),
    ...shown
      .filter(({role}) => role !== 'zone')
      .map(each => featurePatch(each, each.points)),
  ];
};

const wallsOfEdge = (edge, wall, {face, offset}, ceilingM) => {
  const drawn = [edge.from, ...edge.curve, edge.to];
  const path = movedBy(
    edge.start === edge.from ? drawn : drawn.reverse(),
    offset,
  );
  const shapes = wall && !wall.fault ? shapesOn(wall) : [];
  const floorY = wall?.bounds.bottom;
  let leftM = 0;
  return path.slice(1).map((to, i) => {
    const from = path[i];
    const [startM, widthM] = [leftM, distance(from, to)];
    leftM += widthM;
    const inRoom = ({x, y}) => ({
      ...between(from, to, (x - startM) / widthM),
      z: floorY - y,
    });
    const along = directionOf(from, to);
    return {
      faceId: wall?.id ?? face.id,
      name: wall?.name ?? `Wall ${edge.name}`,
      from,
      to,
      inward: {x: -along.y, y: along.x},
      heightM: ceilingM,
      patches: shapes.flatMap(shape =>
        regionWithin(regionOf([shape.points]), [
          rectanglePoints(widthM, ceilingM, startM, floorY - ceilingM),
        ]).map(ring => ({...shape, points: ring.map(inRoom)})),
      ),
    };
  });
};

const shiftedSolid = (solid, offset) => ({
  ...solid,
  points: movedBy(solid.points, offset),
  patches: solid.patches.map(patch => ({
    ...patch,
    points: patch.points.map(point => ({...plus(point, offset), z: point.z})),
  })),
});

const fittingsOf = (area, face, ceilingM) =>
  face.features
    .filter(({role}) => role === 'cutout')
    .map(feature => {
      const heightM = standingHeightOf(feature, ceilingM);
      const {
        sides = [],
        tops = [],
        zoneId,
      } = solidsOn(area, face).find(solid => solid.feature === feature) ?? {};
      return {
        faceId: face.id,
        featureId: feature.id,
        kind: feature.kind,
        name: feature.name,
        points: regionOf([feature.points])[0],
        heightM,
        patches: [
          ...sides
            .filter(side => side.topM > side.baseM)
            .map(side =>
              uprightPatch(side.zoneId, side, side.baseM, side.topM),
            ),
          ...tops.map(top => tiledPatch(zoneId, lifted(top.points, heightM))),
        ],
      };
    });

const stepSolidsOf = ({face, zoneId}) =>
  stepsOf(face).flatMap(({treads, nosings, riseM}, i) =>
    treads.map(points => ({
      faceId: face.id,
      featureId: null,
      kind: 'step',
      name: `Step ${i + 1}`,
      points,
      heightM: (i + 1) * riseM,
      patches: [
        ...nosings.map(({from, to}) =>
          uprightPatch(
            zoneId,
            {from: to, to: from},
            i * riseM,
            (i + 1) * riseM,
          ),
        ),
        tiledPatch(zoneId, lifted(points, (i + 1) * riseM)),
      ],
    })),
  );

const floorOf = ({face, zoneId}, points, features = []) => ({
  faceId: face.id,
  points,
  patches: [tiledPatch(zoneId, lifted(points, 0)), ...features],
});

const modelOfSketch = memoizeByRef(sketch => {
  const area = {sketch};
  const ceilingM = ceilingOf(sketch);
  const rooms = roomsOf(area).filter(room => !room.face.fault);
  const zonesIn = ({face, offset}) =>
    face.features
      .filter(({role}) => role === 'zone')
      .flatMap(zone =>
        regionWithin(regionOf([zone.points]), regionOf([face.points])).map(
          ring => featurePatch(zone, lifted(movedBy(ring, offset), 0)),
        ),
      );
  return rooms.length === 0
    ? null
    : {
        ceilingM,
        floors: [
          ...rooms.map(room =>
            floorOf(
              room,
              movedBy(room.face.points, room.offset),
              zonesIn(room),
            ),
          ),
          ...rooms
            .filter(room => room.doorway)
            .map(room => floorOf(room, room.doorway)),
        ],
        walls: rooms
          .filter(room => stepsOf(room.face).length === 0)
          .flatMap(room => {
            const walls = wallsOn(area, room.face);
            return room.face.edges.flatMap(edge =>
              wallsOfEdge(
                edge,
                walls.find(wall => wall.floorEdge.id === edge.id),
                room,
                ceilingM,
              ),
            );
          }),
        solids: rooms.flatMap(room =>
          [...fittingsOf(area, room.face, ceilingM), ...stepSolidsOf(room)].map(
            solid => shiftedSolid(solid, room.offset),
          ),
        ),
      };
});

/** The RoomModel of an area. Null for walls sketched alone, or a floor with no sound outline. */
export const roomModelOf = area =>
  area.surface === 'wall' ? null : modelOfSketch(sketchOf(area));
