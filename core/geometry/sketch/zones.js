// Splits an area into zones.

/**
 * @typedef {object} Zone
 * The part of an area that takes one choice of tile. It is derived from the sketch.
 * @property {string} id 'main', 'walls' for the walls raised from a floor, or a feature's
 *   `zoneId`.
 * @property {string} name
 * @property {'floor' | 'wall'} surface
 * @property {number} areaM2
 * @property {number} perimeterM
 * @property {number} trimM The length of trim round its reveals and niches.
 * @property {object[]} faces Its flat pieces, each `{id, name, points, cutouts, drawingId,
 *   isReturn, patchId?}`, in the coordinates of the drawing that it is on.
 * @example {id: 'main', name: 'Floor', surface: 'floor', areaM2: 3.37, perimeterM: 8.6,
 *   trimM: 0, faces}
 */

import {netAreaOf, regionOf, regionWithin, total} from '../clipping.js';
import {roundArea, roundLength} from '../measureArea.js';
import {
  boundsOf,
  boundsOverlap,
  rectanglePoints,
  ringContains,
  ringLengthOf,
} from '../polygons.js';
import {remember} from '../remember.js';
import {sketchOf} from './blank.js';
import {facesOf} from './faces.js';
import {withDistinctNames} from './zoneNames.js';

const baseZoneOf = face =>
  face.floorEdge ? {zoneId: 'walls', name: 'Walls'} : {zoneId: 'main'};

/** A feature strip, a shower or a panel, which takes a tile of its own. */
export const isFeatureZone = ({id}) => id !== 'main' && id !== 'walls';

const partOf = (zone, face, fields) => ({
  zone: {...zone, surface: face.surface},
  trimM: 0,
  face: {name: face.name, drawingId: face.id, isReturn: false, ...fields},
});

// A patch is a feature with the role 'zone'. Where two overlap, the later one wins.
const patchParts = (face, patches) =>
  patches.flatMap((patch, i) => {
    const covers = [
      ...face.cutouts,
      ...patches.slice(i + 1).map(later => later.points),
    ];
    return regionWithin(regionOf([patch.points]), regionOf([face.points])).map(
      (points, k) =>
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
const returnParts = (face, patches) =>
  face.returns.map(({feature, name, lengthM}) => ({
    ...partOf(
      patches.filter(patch => ringContains(patch.points, feature)).pop() ??
        baseZoneOf(face),
      face,
      {
        id: `${face.id}.${feature.id}.return`,
        name,
        isReturn: true,
        points: rectanglePoints(lengthM, feature.returnM),
        cutouts: [],
      },
    ),
    trimM: lengthM,
  }));

const partsOf = face => {
  const patches = face.features.filter(feature => feature.role === 'zone');
  return [
    partOf(baseZoneOf(face), face, {
      id: face.id,
      points: face.points.map(({x, y}) => ({x, y})),
      cutouts: [...face.cutouts, ...patches.map(patch => patch.points)],
    }),
    ...patchParts(face, patches),
    ...returnParts(face, patches),
  ];
};

const zoneFrom = (id, name, surface, parts) => {
  const faces = parts.map(part => part.face);
  const flat = faces.filter(face => !face.isReturn);
  return {
    id,
    name,
    surface,
    // A room's walls are summed, and then rounded once.
    areaM2: roundArea(total(faces.map(netAreaOf))),
    perimeterM: roundLength(total(flat.map(face => ringLengthOf(face.points)))),
    trimM: roundLength(total(parts.map(part => part.trimM))),
    faces: [...flat, ...faces.filter(face => face.isReturn)],
  };
};

const zonesOfSketch = remember((sketch, surface) => {
  const faces = facesOf({sketch, surface});
  const parts = faces.filter(face => !face.fault).flatMap(partsOf);
  const several = faces.length > 1 ? 'Walls' : 'Wall';
  const mainName = surface === 'wall' ? several : 'Floor';
  const ids = new Set(['main', ...parts.map(part => part.zone.zoneId)]);
  const zones = [...ids].map(id => {
    const own = parts.filter(part => part.zone.zoneId === id);
    const zone = id === 'main' ? {name: mainName, surface} : own[0].zone;
    return zoneFrom(id, zone.name, zone.surface, own);
  });
  return withDistinctNames(zones);
});

/** An area's Zones, with 'main' first. */
export const zonesOf = area =>
  zonesOfSketch(sketchOf(area), area.surface ?? 'floor');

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
