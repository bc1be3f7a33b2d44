// Cuts a sketch's drawings and solids into the flat faces that are tiled, each with its zone.
import {regionJoined, regionOf, regionWithin} from '../clipping.js';
import {
  boundsOf,
  boundsOverlap,
  rectanglePoints,
  ringContains,
  signedAreaOf,
} from '../polygons.js';
import {stepFrom} from '../vectors.js';
import {reachOf} from './faces.js';
import {movedBy} from './joinedRooms.js';
import {facetsOf} from './runs/solidRuns.js';
import {stepsOf} from './stairs.js';

// A doorway reaches this far into each room, so that rounding leaves no crack between them.
const OVERLAP_M = 0.001;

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

export const solidParts = solid => {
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

export const partsOf = (face, zoneId) => {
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
export const joinedParts = rooms => {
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
