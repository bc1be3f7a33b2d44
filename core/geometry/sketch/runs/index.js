// A room's lengths of trim, silicone, skirting and so on, worked out from its drawings.

/**
 * @typedef {object} Piece
 * One straight cut of a Run. Pieces with one `kind` and `key` make up the run.
 * @property {string} kind A key of RUN_KINDS.
 * @property {string} key
 * @property {string} name
 * @property {string} zoneId The zone that is charged for it.
 * @property {number} lengthM
 * @property {boolean} [isUsual] False if it is off until the tiler turns it on.
 * @property {{faceId: string, from: Point, to: Point}[]} lines Where each drawing shows it. An
 *   upright piece is a point on the floor plan.
 */

/**
 * @typedef {object} Run
 * A length that one tap turns on or off.
 * @property {string} id Its key in the sketch's `runs`.
 * @property {string} kind
 * @property {string} name
 * @property {boolean} isOn
 * @property {number} lengthM
 * @property {Piece[]} pieces
 * @example {id: 'trim:wall-1:top', kind: 'trim', name: 'Bath wall: top edge', isOn: true,
 *   lengthM: 2.1, pieces}
 */

import {memoizeByRef} from '../../../utils/memoizeByRef.js';
import {total} from '../../clipping.js';
import {roundLength} from '../../measureArea.js';
import {sketchOf} from '../blank.js';
import {ceilingOf, sketchOptionsOf} from '../defaults.js';
import {facesOf, wallsOn} from '../faces.js';
import {roomsOf} from '../joinedRooms.js';
import {solidsOn} from '../solids.js';
import {cornerPiecesOf} from './cornerRuns.js';
import {floorPiecesOf} from './floorRuns.js';
import {solidPiecesOf} from './solidRuns.js';
import {wallPiecesOf} from './wallRuns.js';

/** `field` is a Zone's total of that kind. Most floors have no tiled skirting, so it starts off. */
export const RUN_KINDS = {
  trim: {name: 'Trim', field: 'trimM', startsOn: true},
  silicone: {name: 'Silicone', field: 'siliconeM', startsOn: true},
  skirting: {name: 'Skirting', field: 'skirtingM', startsOn: false},
  threshold: {name: 'Thresholds', field: 'thresholdM', startsOn: true},
  movement: {name: 'Movement joints', field: 'movementM', startsOn: true},
};

const roomPiecesOf = (area, room, rooms) => {
  const {sketch} = area;
  const walls = wallsOn(area, room.face).filter(wall => !wall.fault);
  const onWalls = walls.flatMap(wall => wallPiecesOf(wall, sketch));
  const isEnd = ({kind}) => kind === 'end';
  return [
    ...onWalls.filter(piece => !isEnd(piece)),
    ...cornerPiecesOf(room.face, walls, onWalls.filter(isEnd)),
    ...solidsOn(area, room.face).flatMap(solid =>
      solidPiecesOf(
        solid,
        {id: room.face.id, zoneId: room.zoneId},
        ceilingOf(sketch),
      ),
    ),
    ...floorPiecesOf(room, rooms, walls, sketch),
  ];
};

const piecesOf = area =>
  area.surface === 'wall'
    ? facesOf(area)
        .filter(face => !face.fault)
        .flatMap(face => wallPiecesOf(face, area.sketch))
    : roomsOf(area)
        .filter(room => !room.face.fault)
        .flatMap((room, _, rooms) => roomPiecesOf(area, room, rooms));

const runsOfSketch = memoizeByRef((sketch, surface) => {
  const {runs: switched} = sketchOptionsOf(sketch);
  const byId = new Map();
  for (const piece of piecesOf({sketch, surface})) {
    const id = `${piece.kind}:${piece.key}${piece.isUsual === false ? ':optional' : ''}`;
    byId.set(id, [...(byId.get(id) ?? []), piece]);
  }
  return [...byId].map(([id, pieces]) => {
    const [{kind, name, isUsual = true}] = pieces;
    return {
      id,
      kind,
      name,
      isOn:
        switched[id] ??
        (isUsual && (switched[kind] ?? RUN_KINDS[kind].startsOn)),
      lengthM: total(pieces.map(piece => piece.lengthM)),
      pieces,
    };
  });
});

/** Every Run of an area, on or off, for one room of its count. */
export const runsOf = area =>
  runsOfSketch(sketchOf(area), area.surface ?? 'floor');

/** The metres of one kind that are on. */
export const lengthOn = (runs, kind) =>
  roundLength(
    total(
      runs.filter(run => run.isOn && run.kind === kind).map(run => run.lengthM),
    ),
  );
