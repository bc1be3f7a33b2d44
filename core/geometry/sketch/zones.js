// Splits an area into zones.

/**
 * @typedef {object} Zone
 * The part of an area that takes one choice of tile. It is derived from the sketch.
 * @property {string} id 'main', 'walls' for the walls raised from a floor, a feature's
 *   `zoneId`, or the id of a joined room that has its own tile.
 * @property {string} name
 * @property {'floor' | 'wall'} surface
 * @property {number} count How many rooms are alike. Every figure is for all of them, but
 *   `faces` are one room's.
 * @property {number} areaM2
 * @property {number} perimeterM
 * @property {number} trimM Every exposed edge. `siliconeM`, `skirtingM`, `thresholdM` and
 *   `movementM` are the totals of the other kinds of Run.
 * @property {number[]} trimCutsM The straight pieces of one room's trim.
 * @property {number} skirtingHeightM
 * @property {number} steps
 * @property {?{widthM: number, goingM: number, riseM: number}} stepSize
 * @property {object[]} faces Its flat pieces, each `{id, name, points, cutouts, drawingId,
 *   isReturn, patchId?}`, in the coordinates of the drawing that it is on.
 * @example {id: 'main', name: 'Floor', surface: 'floor', areaM2: 3.37, perimeterM: 8.6,
 *   trimM: 0, faces}
 */

import {memoizeByRef} from '../../utils/memoizeByRef.js';
import {netAreaOf, total} from '../clipping.js';
import {roundArea, roundLength} from '../measureArea.js';
import {boundsOf, rectanglePoints, ringLengthOf} from '../polygons.js';
import {sketchOf} from './blank.js';
import {sketchOptionsOf} from './defaults.js';
import {facesOf} from './faces.js';
import {hasJoinedRooms, roomsOf} from './joinedRooms.js';
import {RUN_KINDS, runsOf} from './runs/index.js';
import {baseZoneIdOf} from './runs/wallRuns.js';
import {solidsOn} from './solids.js';
import {stepsOf} from './stairs.js';
import {zoneBehind} from './walls.js';
import {withDistinctNames} from './zoneNames.js';
import {joinedParts, partsOf, solidParts} from './zoneParts.js';

/** A feature strip, a shower or a panel, which takes a tile of its own. */
export const isFeatureZone = ({id}) => id.startsWith('zone-');

const lengthsOf = (pieces, count) => {
  const cutsOf = kind =>
    pieces.filter(piece => piece.kind === kind).map(piece => piece.lengthM);
  return {
    ...Object.fromEntries(
      Object.entries(RUN_KINDS).map(([kind, {field}]) => [
        field,
        roundLength(count * total(cutsOf(kind))),
      ]),
    ),
    trimCutsM: cutsOf('trim').map(roundLength),
  };
};

const flightOf = (face, count) => {
  const steps = face ? stepsOf(face) : [];
  return {
    steps: count * steps.length,
    stepSize:
      steps.length > 0
        ? {
            widthM: roundLength(face.bounds.width),
            goingM: roundLength(face.bounds.height / steps.length),
            riseM: steps[0].riseM,
          }
        : null,
  };
};

const zoneNamesOf = (faces, surface) => {
  const features = faces.flatMap(face => face.features);
  const floorName = stepsOf(faces[0]).length > 0 ? 'Stairs' : 'Floor';
  return new Map([
    ...faces.map(face => [face.id, `${face.name} floor`]),
    ...features
      .filter(each => each.tilesBehind)
      .map(each => Object.values(zoneBehind(each))),
    ...features
      .filter(each => each.zoneId)
      .reverse()
      .map(each => [each.zoneId, each.name]),
    [
      'main',
      surface === 'wall' ? (faces.length > 1 ? 'Walls' : 'Wall') : floorName,
    ],
    ['walls', 'Walls'],
  ]);
};

const zonesOfSketch = memoizeByRef((sketch, surface) => {
  const area = {sketch, surface};
  const faces = facesOf(area);
  const sound = faces.filter(face => !face.fault);
  const rooms = hasJoinedRooms(sketch)
    ? roomsOf(area).filter(room => !room.face.fault)
    : [];
  const parts = [
    ...(rooms.length > 0 ? joinedParts(rooms) : []),
    ...sound
      .filter(face => !rooms.some(room => room.face.id === face.id))
      .flatMap(face => partsOf(face, baseZoneIdOf(face))),
    ...sound.flatMap(face => solidsOn(area, face)).flatMap(solidParts),
  ];
  const pieces = runsOf(area).flatMap(run => (run.isOn ? run.pieces : []));
  const names = zoneNamesOf(faces, surface);
  const {count, skirtingHeightM} = sketchOptionsOf(sketch);
  const zones = [...new Set(['main', ...parts.map(part => part.zoneId)])].map(
    id => {
      const own = parts.filter(part => part.zoneId === id);
      const flat = own.map(part => part.face).filter(face => !face.isReturn);
      const all = [
        ...flat,
        ...own.map(part => part.face).filter(face => face.isReturn),
      ];
      return {
        id,
        name: names.get(id),
        surface: id === 'main' ? surface : own[0].surface,
        count,
        // A room's walls are summed, and then rounded once.
        areaM2: roundArea(count * roundArea(total(all.map(netAreaOf)))),
        perimeterM: roundLength(
          count * total(flat.map(face => ringLengthOf(face.points))),
        ),
        ...lengthsOf(
          pieces.filter(piece => piece.zoneId === id),
          count,
        ),
        skirtingHeightM,
        ...flightOf(id === 'main' && faces[0], count),
        faces: all,
      };
    },
  );
  return withDistinctNames(zones);
});

/** An area's Zones, with 'main' first. */
export const zonesOf = area =>
  zonesOfSketch(sketchOf(area), area.surface ?? 'floor');

/** The area's own surface, with any zones on it. Walls raised from a floor are left out. */
export const areaM2Of = area =>
  roundArea(
    sketchOptionsOf(sketchOf(area)).count *
      roundArea(
        total(
          zonesOf(area)
            .filter(zone => zone.surface === (area.surface ?? 'floor'))
            .flatMap(zone => zone.faces.map(netAreaOf)),
        ),
      ),
  );

const TOP_BAND_M = 0.01;

/** The length of a wall zone's top edge, less the doors and other zones that interrupt it. */
export const topEdgeOf = ({faces}) =>
  roundLength(
    total(
      faces
        .filter(face => !face.isReturn)
        .map(({points, cutouts}) => {
          const {left, top, width} = boundsOf(points);
          const band = rectanglePoints(width, TOP_BAND_M, left, top);
          return netAreaOf({points: band, cutouts}) / TOP_BAND_M;
        }),
    ),
  );
