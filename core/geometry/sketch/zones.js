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
import {
  netAreaOf,
  regionJoined,
  regionOf,
  regionWithin,
  total,
} from '../clipping.js';
import {roundArea, roundLength} from '../measureArea.js';
import {
  boundsOf,
  boundsOverlap,
  rectanglePoints,
  ringContains,
  ringLengthOf,
  signedAreaOf,
} from '../polygons.js';
import {stepFrom} from '../vectors.js';
import {sketchOf} from './blank.js';
import {sketchOptionsOf} from './defaults.js';
import {facesOf, reachOf} from './faces.js';
import {hasJoinedRooms, movedBy, roomsOf} from './joinedRooms.js';
import {RUN_KINDS, runsOf} from './runs/index.js';
import {facetsOf} from './runs/solidRuns.js';
import {baseZoneIdOf} from './runs/wallRuns.js';
import {solidsOn} from './solids.js';
import {stepsOf} from './stairs.js';
import {zoneBehind} from './walls.js';
import {withDistinctNames} from './zoneNames.js';

// A doorway reaches this far into each room, so that rounding leaves no crack between them.
const OVERLAP_M = 0.001;

/** A feature strip, a shower or a panel, which takes a tile of its own. */
export const isFeatureZone = ({id}) => id.startsWith('zone-');

const partOf = ({zoneId}, face, fields) => ({
  zoneId,
  surface: face.surface,
  face: {name: face.name, drawingId: face.id, isReturn: false, ...fields},
});

// A patch is a feature with the role 'zone'. Where two overlap, the later one wins.
const patchParts = (face, patches) =>
  patches.flatMap((patch, i) => {
    const covers = [
      ...face.cutouts,
      ...patches.slice(i + 1).map(later => later.points),
    ];
    return regionWithin(
      regionOf([patch.points]),
      regionOf([reachOf(face, patch)]),
    ).map((points, k) =>
      partOf(patch, face, {
        id: `${face.id}.${patch.id}.${k}`,
        patchId: patch.id,
        points,
        cutouts: covers.filter(ring =>
          boundsOverlap(boundsOf(ring), boundsOf(points)),
        ),
      }),
    );
  });

// A reveal's sides are laid out as one strip, in the same zone as the wall around it.
const returnParts = (face, patches, base) =>
  face.returns.map(({feature, name, lengthM}) =>
    partOf(
      patches.findLast(patch => ringContains(patch.points, feature)) ?? base,
      face,
      {
        id: `${face.id}.${feature.id}.return`,
        name,
        isReturn: true,
        points: rectanglePoints(lengthM, feature.returnM),
        cutouts: [],
      },
    ),
  );

// Each tread and riser is laid on its own.
const stepParts = (face, base, cutouts) =>
  stepsOf(face).flatMap(({treads, nosings, riseM}, i) => [
    ...treads.map((points, k) =>
      partOf(base, face, {
        id: `${face.id}.tread.${i}.${k}`,
        name: `Tread ${i + 1}`,
        points,
        cutouts,
      }),
    ),
    ...(riseM > 0 ? nosings : []).map(({lengthM}, k) =>
      partOf(base, face, {
        id: `${face.id}.riser.${i}.${k}`,
        name: `Riser ${i + 1}`,
        isReturn: true,
        points: rectanglePoints(lengthM, riseM),
        cutouts: [],
      }),
    ),
  ]);

const solidParts = solid => {
  const {id, name} = solid.feature;
  const drawing = {id: `solid-${id}`, name, surface: 'wall'};
  return [
    ...facetsOf(solid)
      .filter(({baseM, topM}) => topM > baseM)
      .map((facet, i) =>
        partOf(facet, drawing, {
          id: `${drawing.id}.${i}`,
          name: `${name}, side ${i + 1}`,
          points: rectanglePoints(facet.lengthM, facet.topM - facet.baseM),
          cutouts: [],
        }),
      ),
    ...solid.tops.map((top, i) =>
      partOf(solid, drawing, {
        id: `${drawing.id}.top.${i}`,
        name: `${name}, top`,
        isReturn: true,
        ...top,
      }),
    ),
  ];
};

const partsOf = (face, zoneId) => {
  const patches = face.features.filter(feature => feature.role === 'zone');
  const cutouts = [...face.cutouts, ...patches.map(patch => patch.points)];
  const steps = stepParts(face, {zoneId}, cutouts);
  const points = face.points.map(({x, y}) => ({x, y}));
  return [
    ...steps,
    ...(face.isTiled && steps.length === 0
      ? [partOf({zoneId}, face, {id: face.id, points, cutouts})]
      : []),
    ...patchParts(face, patches),
    ...returnParts(face, patches, {zoneId}),
  ];
};

const lappedDoorway = ({doorway, doors: [other, own]}) =>
  doorway.map((point, i) =>
    stepFrom(point, (i < 2 ? other : own).edge.inward, OVERLAP_M),
  );

// Joined rooms of one tile are one face on the first room's drawing, so that one grid runs through.
const joinedParts = rooms => {
  const first = rooms[0].face;
  const parts = rooms.flatMap(({face, offset, zoneId}) =>
    partsOf(face, zoneId).map(part => ({
      ...part,
      isPlain: part.face.id === face.id,
      face: {
        ...part.face,
        drawingId: first.id,
        points: movedBy(part.face.points, offset),
        cutouts: part.face.cutouts.map(ring => movedBy(ring, offset)),
      },
    })),
  );
  const floors = [...new Set(rooms.map(room => room.zoneId))].flatMap(
    zoneId => {
      const own = parts
        .filter(part => part.isPlain && part.zoneId === zoneId)
        .map(part => part.face);
      const doorways = rooms
        .filter(room => room.zoneId === zoneId && room.doorway)
        .map(room =>
          room.face.id === zoneId ? room.doorway : lappedDoorway(room),
        );
      const region = regionJoined(
        regionOf(own.map(face => face.points)),
        regionOf(doorways),
      );
      const holes = region.filter(ring => signedAreaOf(ring) < 0);
      return region
        .filter(ring => !holes.includes(ring))
        .map((points, k) =>
          partOf({zoneId}, first, {
            id: k === 0 ? zoneId : `${zoneId}.${k}`,
            name: own.map(face => face.name).join(', '),
            points,
            cutouts: [...own.flatMap(face => face.cutouts), ...holes],
          }),
        );
    },
  );
  return [...floors, ...parts.filter(part => !part.isPlain)];
};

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
