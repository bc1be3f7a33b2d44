/**
 * @typedef {object} Face
 * One drawing of an area (the floor, or one wall) with its measurements. It is derived from
 * the Sketch and never stored. It also has every field of its Outline.
 * @property {string} id 'main', 'face-3' for a further drawing, or 'wall-2' for the wall
 *   raised from edge 2.
 * @property {string} name
 * @property {'floor' | 'wall'} surface
 * @property {?Edge} floorEdge For a raised wall, the edge of the floor that it stands on.
 * @property {Drawing | RaisedWall} stored What the sketch stores for it.
 * @property {Feature[]} features Each at its fitted position, with its `points`.
 * @property {string} [floorId] For a raised wall, that floor's id.
 * @property {boolean} isTiled False for a raised wall that is tiled only in its zones.
 * @property {Ring} wholeWall Its outline, which for a raised wall goes on up to the ceiling.
 * @property {Ring[]} tiled The region that is tiled, before cut-outs. It takes in any zone
 *   that rises above the outline.
 * @property {Ring[]} cutouts
 * @property {number} grossM2
 * @property {number} netM2 Gross, less cut-outs, plus the sides of reveals and niches.
 * @property {?{problem: string, edges: number[]}} fault Why it cannot be measured.
 * @example {id: 'main', name: 'Floor', surface: 'floor', floorEdge: null, grossM2: 4.56,
 *   netM2: 3.37, fault: null, ...}
 */

import {less, roundedToSum} from '../../utils/decimals.js';
import {memoizeByRef} from '../../utils/memoizeByRef.js';
import {
  deductionsOf,
  regionAreaOf,
  regionJoined,
  regionOf,
  regionWithin,
  total,
} from '../clipping.js';
import {cutoutCountProblem, roundArea} from '../measureArea.js';
import {
  boundsOf,
  rectanglePoints,
  ringLengthOf,
  signedAreaOf,
} from '../polygons.js';
import {sketchOf} from './blank.js';
import {ceilingOf, drawingOptionsOf, wallOptionsOf} from './defaults.js';
import {outlineOf} from './outline.js';
import {placeFeature} from './placing.js';
import {returnsOf} from './returns.js';
import {wallNamesOf} from './wallNames.js';
import {
  featuresFromFloor,
  floorWithEdge,
  wallHeightOf,
  wallIdOf,
  wallOutlineOf,
  wallsRaisedFrom,
} from './walls.js';

const faultOn = (outline, features, own) => {
  if (outline.fault) {
    return outline.fault;
  }
  const faulty = features.find(feature => feature.fault);
  if (faulty) {
    return {...faulty.fault, featureId: faulty.id};
  }
  const problem = cutoutCountProblem(own.map(feature => feature.points));
  return problem && {problem, edges: []};
};

/** The ring within which a zone on this face counts. */
export const reachOf = ({wholeWall, points}, zone) =>
  zone.mayRise ? wholeWall : points;

const tiledRegionOf = ({isTiled, floorEdge, wholeWall}, outline, patches) => {
  const plain = isTiled ? regionOf([outline.points]) : [];
  const beyond = patches.filter(
    patch =>
      floorEdge &&
      (!isTiled || (patch.mayRise && boundsOf(patch.points).top < 0)),
  );
  return beyond.length === 0
    ? plain
    : regionJoined(
        plain,
        regionWithin(regionOf(beyond.map(patch => patch.points)), [wholeWall]),
      );
};

const measureFace = (identity, outline, stored, hidden) => {
  const own = stored.features.map(each => placeFeature(each, outline));
  const features = [...hidden, ...own];
  const fault = faultOn(outline, features, own);
  // A face with a fault, such as an outline that crosses itself, is given no area.
  const measurable = fault ? [] : features;
  const deducted = measurable.filter(feature => feature.role === 'cutout');
  const cutouts = deducted.map(feature => feature.points);
  // Where they overlap, cut-outs win over zones, and a later zone wins over an earlier one.
  const patches = measurable
    .filter(feature => feature.role === 'zone')
    .reverse();
  const covering = [...deducted, ...patches];
  const tiled = fault ? [] : tiledRegionOf(identity, outline, patches);
  const rings = covering.map(feature => feature.points);
  // A hole in the region runs anticlockwise, and gives back what was taken within it.
  const taken = tiled.map(ring =>
    deductionsOf(ring, rings).map(
      areaM2 => areaM2 * Math.sign(signedAreaOf(ring)),
    ),
  );
  const shares = covering.map(({id, name}, i) => ({
    id,
    name,
    areaM2: total(taken.map(each => each[i])),
  }));
  const deductions = shares.slice(0, deducted.length);
  const returns = returnsOf(tiled, measurable);
  const grossM2 = regionAreaOf(tiled);
  return {
    ...outline,
    ...identity,
    outline,
    stored,
    features,
    tiled,
    cutouts,
    fault,
    grossM2,
    returns,
    deductions,
    zoneShares: shares.slice(deducted.length),
    netM2:
      Math.max(0, grossM2 - total(deductions.map(each => each.areaM2))) +
      total(returns.map(each => each.areaM2)),
    perimeterM: ringLengthOf(outline.points),
  };
};

const drawnFace = memoizeByRef((stored, surface, name) => {
  const outline = outlineOf(stored.corners, stored.diagonals);
  return measureFace(
    {
      id: stored.id,
      name,
      surface,
      floorEdge: null,
      isTiled: true,
      wholeWall: outline.points,
    },
    outline,
    stored,
    [],
  );
});

const raisedFace = memoizeByRef((wall, floor, heightM, ceilingM, name) => {
  const edge = floor.edges.find(each => each.id === wall.edgeId);
  const outline = wallOutlineOf(edge, heightM);
  return measureFace(
    {
      id: wallIdOf(edge.id),
      name,
      surface: 'wall',
      floorEdge: edge,
      floorId: floor.id,
      isTiled: wallOptionsOf(wall).isTiled,
      wholeWall: rectanglePoints(
        outline.bounds.width,
        ceilingM,
        0,
        heightM - ceilingM,
      ),
    },
    outline,
    wall,
    featuresFromFloor(floor, edge, heightM, ceilingM),
  );
});

const drawnFaceOf = ({faces}, stored, surface = 'floor') => {
  const plain = drawingOptionsOf(stored).stairs
    ? 'Stairs'
    : surface === 'wall'
      ? 'Wall'
      : 'Floor';
  const name =
    faces.length > 1 ? `${plain} ${faces.indexOf(stored) + 1}` : plain;
  return drawnFace(stored, surface, stored.name || name);
};

/** One drawing, by its id or else the first, without measuring the others. */
export const faceOf = (area, faceId) => {
  const sketch = sketchOf(area);
  const wall = sketch.walls.find(each => wallIdOf(each.edgeId) === faceId);
  const stored = wall
    ? floorWithEdge(sketch, wall.edgeId)
    : sketch.faces.find(face => face.id === faceId);
  const drawn = drawnFaceOf(
    sketch,
    stored ?? sketch.faces[0],
    area.surface ?? 'floor',
  );
  if (!wall) {
    return drawn;
  }
  const ceilingM = ceilingOf(sketch);
  const name = wallNamesOf(drawn, sketch).get(wall.edgeId);
  return raisedFace(
    wall,
    drawn,
    wallHeightOf(wall, sketch, ceilingM),
    ceilingM,
    name,
  );
};

const isWorthDrawing = ({isTiled, features}) =>
  isTiled ||
  features.some(({isFromFloor, role}) => !isFromFloor || role === 'zone');

/** The walls of one floor, in order round it. A wall with no tiles and nothing on it is left out. */
export const wallsOn = (area, floor) => {
  const raised = new Set(
    wallsRaisedFrom(sketchOf(area), floor.stored).map(wall => wall.edgeId),
  );
  return floor.edges
    .filter(edge => raised.has(edge.id))
    .map(edge => faceOf(area, wallIdOf(edge.id)))
    .filter(isWorthDrawing);
};

/** Every drawing: those sketched, then their walls. */
export const facesOf = area => {
  const drawn = sketchOf(area).faces.map(face => faceOf(area, face.id));
  return [...drawn, ...drawn.flatMap(face => wallsOn(area, face))];
};

export const netM2Of = faces => roundArea(total(faces.map(face => face.netM2)));

/**
 * `[{id, name, areaM2, sign}]`: what each cut-out takes off a face, and each reveal adds.
 * They are rounded so that the shown gross and the shown adjustments add up to the shown
 * net.
 */
export const adjustmentsOn = ({grossM2, netM2, deductions, returns}) => {
  const parts = [
    ...deductions.map(each => ({...each, sign: -1})),
    ...returns.map(each => ({...each, id: `+${each.feature.id}`, sign: 1})),
  ];
  const shown = roundedToSum(
    parts.map(({areaM2, sign}) => sign * areaM2),
    less(roundArea(netM2), roundArea(grossM2)),
  );
  return parts.map((part, at) => ({...part, areaM2: Math.abs(shown[at])}));
};

/** Why this cannot be saved as an area: `{faceId, problem}`, or null. */
export const sketchFaultOf = area => {
  const faces = facesOf(area);
  const faulty = faces.find(face => face.fault);
  return faulty
    ? {
        faceId: faulty.id,
        problem:
          (faces.length > 1 ? `${faulty.name}: ` : '') + faulty.fault.problem,
      }
    : null;
};

/** The names of the lengths that are still only drawn. */
export const unmeasuredOf = area =>
  sketchOf(area).faces.flatMap(({id}, _, all) => {
    const face = faceOf(area, id);
    const isRough = edge => edge.state === 'drawn';
    const prefix = all.length > 1 ? `${face.name} ` : '';
    return [
      ...face.edges.filter(isRough).map(edge => prefix + edge.name),
      ...face.features
        .filter(({role, edges}) => role !== 'marker' && edges?.some(isRough))
        .map(feature => feature.name),
    ];
  });

const toStored = ring =>
  ring.map(({x, y}) => ({
    x: Math.round(x * 1e6) / 1e6 + 0,
    y: Math.round(y * 1e6) / 1e6 + 0,
  }));

/** The fields of an area record that a sketch gives. */
export const areaFieldsOf = ({surface, sketch}) => {
  const {points, cutouts} = faceOf({surface, sketch});
  return {
    surface,
    sketch,
    points: toStored(points),
    cutouts: cutouts.map(toStored),
  };
};
