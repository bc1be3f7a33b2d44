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
 * @property {Ring[]} cutouts
 * @property {number} grossM2
 * @property {number} netM2 Gross, less cut-outs, plus the sides of reveals and niches.
 * @property {?{problem: string, edges: number[]}} fault Why it cannot be measured.
 * @example {id: 'main', name: 'Floor', surface: 'floor', floorEdge: null, grossM2: 4.56,
 *   netM2: 3.37, fault: null, ...}
 */

import {less, roundedToSum} from '../../utils/decimals.js';
import {deductionsOf, total} from '../clipping.js';
import {cutoutCountProblem, roundArea} from '../measureArea.js';
import {ringAreaOf, ringLengthOf} from '../polygons.js';
import {remember} from '../remember.js';
import {sketchOf} from './blank.js';
import {outlineOf} from './outline.js';
import {placeFeature} from './placing.js';
import {returnsOf} from './returns.js';
import {hiddenPartsOf, wallIdOf, wallOutlineOf} from './walls.js';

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
  const shares = deductionsOf(
    outline.points,
    covering.map(feature => feature.points),
  ).map((areaM2, i) => ({id: covering[i].id, name: covering[i].name, areaM2}));
  const deductions = shares.slice(0, deducted.length);
  const returns = returnsOf(outline.points, measurable);
  const grossM2 = fault ? 0 : ringAreaOf(outline.points);
  return {
    ...outline,
    ...identity,
    outline,
    stored,
    features,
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

const drawnFace = remember((stored, surface, name) =>
  measureFace(
    {id: stored.id, name, surface, floorEdge: null},
    outlineOf(stored.corners, stored.diagonals),
    stored,
    [],
  ),
);

const raisedFace = remember((wall, floor, tilingHeightM) => {
  const edge = floor.edges.find(each => each.id === wall.edgeId);
  const heightM = wall.heightM ?? tilingHeightM;
  return measureFace(
    {
      id: wallIdOf(edge.id),
      name: `Wall ${edge.name}`,
      surface: 'wall',
      floorEdge: edge,
    },
    wallOutlineOf(edge, heightM),
    wall,
    hiddenPartsOf(floor, edge, heightM),
  );
});

const drawnFaceAt = ({faces}, index, surface) => {
  const plain = surface === 'wall' ? 'Wall' : 'Floor';
  const name = faces.length > 1 ? `${plain} ${index + 1}` : plain;
  return drawnFace(faces[index], surface, faces[index].name || name);
};

/** One drawing, by its id or else the first, without measuring the others. */
export const faceOf = (area, faceId) => {
  const sketch = sketchOf(area);
  const index = sketch.faces.findIndex(face => face.id === faceId);
  const drawn = drawnFaceAt(
    sketch,
    Math.max(index, 0),
    area.surface ?? 'floor',
  );
  const wall = sketch.walls.find(each => wallIdOf(each.edgeId) === faceId);
  return wall ? raisedFace(wall, drawn, sketch.tilingHeightM) : drawn;
};

/** Every drawing: those sketched, then the walls in order round the room. */
export const facesOf = area => {
  const sketch = sketchOf(area);
  const raised = new Set(sketch.walls.map(wall => wall.edgeId));
  return [
    ...sketch.faces.map(face => face.id),
    ...sketch.faces[0].corners
      .filter(corner => raised.has(corner.id))
      .map(corner => wallIdOf(corner.id)),
  ].map(id => faceOf(area, id));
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

/** The area of the drawn faces only. Walls raised from a floor are a separate zone. */
export const areaM2Of = area =>
  netM2Of(sketchOf(area).faces.map(face => faceOf(area, face.id)));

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
