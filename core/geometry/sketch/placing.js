// Works out a feature's position. Its `holds` fix its distance from up to two edges, so a
// bath stays in its corner when the room is remeasured.
import {memoizeByRef} from '../../utils/memoizeByRef.js';
import {arcPoints, circlePoints} from '../curves.js';
import {fitLengths} from '../fitting/fitLengths.js';
import {ringFault} from '../measureArea.js';
import {boundsOf, centreOf, edgeName, rectanglePoints} from '../polygons.js';
import {
  dot,
  meetingOf,
  minus,
  offStep,
  plus,
  stepFrom,
  times,
  toDegrees,
  toRadians,
  towards,
  turnedBy,
} from '../vectors.js';
import {FEATURE_DEFAULTS} from './defaults.js';
import {shapeOfFeature} from './featureKinds.js';
import {edgesOf, stateOfEdge} from './outline.js';

// Quadrant trays are made with a 550 mm curve, whatever their size.
const QUADRANT_RADIUS_M = 0.55;
const SQUARES_UP_WITHIN_DEGREES = 8;
const ORIGIN = {x: 0, y: 0};

const boxPoints = (width, depth) =>
  rectanglePoints(width, depth, -width / 2, -depth / 2);

const quadrantPoints = (width, depth) => {
  const radius = Math.min(QUADRANT_RADIUS_M, 0.7 * Math.min(width, depth));
  const [back, right, front, left] = boxPoints(width, depth);
  const from = {x: front.x, y: front.y - radius};
  const to = {x: front.x - radius, y: front.y};
  const curve = arcPoints(from, to, radius * (1 - Math.SQRT1_2));
  return [back, right, from, ...curve, to, left];
};

const drawnShape = memoizeByRef((corners, scale) => {
  const points = corners.map(corner => times(corner, scale));
  const fit = fitLengths({
    points,
    lengths: corners.map(c => c.lengthM),
    isToScale: corners.some(c => c.isTraced),
  });
  if (!fit.points || fit.points === points) {
    return {points, fit};
  }
  const shift = minus(
    centreOf(boundsOf(points)),
    centreOf(boundsOf(fit.points)),
  );
  return {points: fit.points.map(point => plus(point, shift)), fit};
});

const SHAPES = {
  box: ({widthM, depthM}) => ({points: boxPoints(widthM, depthM)}),
  strip: ({depthM}, {bounds}) => ({points: boxPoints(bounds.width, depthM)}),
  round: ({widthM}) => ({points: circlePoints(widthM)}),
  quadrant: ({widthM, depthM}) => ({points: quadrantPoints(widthM, depthM)}),
  drawn: ({corners}, {scale}) => drawnShape(corners, scale),
};

/** From an edge's line to the nearest of these points; negative beyond it. */
export const gapBetween = (points, {from, inward}) => {
  let gap = Infinity;
  for (let i = 0; i < points.length; i++) {
    const {x, y} = points[i];
    gap = Math.min(gap, (x - from.x) * inward.x + (y - from.y) * inward.y);
  }
  return gap;
};

export const degreesOf = ({along}) => toDegrees(Math.atan2(along.y, along.x));

// A feature that touches an out-of-square wall is turned to lie along that wall.
const turnOf = (feature, holds) => {
  const touched = holds.find(hold => hold.distanceM === 0);
  const off = touched ? offStep(feature.turn - degreesOf(touched.edge), 90) : 0;
  return feature.turn - (Math.abs(off) < SQUARES_UP_WITHIN_DEGREES ? off : 0);
};

const shiftToHolds = (points, holds) => {
  const [first, second] = holds.map(({edge, distanceM}) => ({
    at: stepFrom(ORIGIN, edge.inward, distanceM - gapBetween(points, edge)),
    along: edge.along,
  }));
  const both =
    second && meetingOf(first.at, first.along, second.at, second.along);
  return both || first?.at || ORIGIN;
};

const drawnParts = (feature, points, fit) => ({
  fit,
  edges: edgesOf(points, index => ({
    id: feature.corners[index].id,
    name: edgeName(index, points.length),
    state: stateOfEdge(feature.corners[index], index, fit),
  })),
  fault: fit.problem
    ? {problem: `${feature.name}: ${fit.problem}`, edges: []}
    : ringFault(points, feature.name),
});

/** The feature with its fitted `x`, `y`, `turn` and `points` on this outline. */
export const placeFeature = memoizeByRef((feature, outline) => {
  const shape = shapeOfFeature(feature);
  const {points: local, fit} = SHAPES[shape](feature, outline);
  const holds = feature.holds
    .map(({edgeId, distanceM}) => ({
      edge: outline.edges.find(edge => edge.id === edgeId),
      distanceM,
    }))
    .filter(hold => hold.edge);
  const turn = turnOf(feature, holds);
  const heading = towards(toRadians(turn));
  const free = outline.toTrue(feature);
  const centre =
    shape === 'strip' ? {...centreOf(outline.bounds), y: free.y} : free;
  const loose = local.map(point => plus(turnedBy(point, heading), centre));
  const shift = shiftToHolds(loose, holds);
  const points = loose.map(point => plus(point, shift));
  return {
    ...FEATURE_DEFAULTS,
    ...feature,
    ...plus(centre, shift),
    turn,
    points,
    ...(shape === 'drawn' && drawnParts(feature, points, fit)),
  };
});

/**
 * Projects the points onto an edge's line. Returns the least and greatest distances from
 * its start.
 */
export const stretchAlong = (points, {start, along}) => {
  const reaches = points.map(point => dot(minus(point, start), along));
  return {near: Math.min(...reaches), far: Math.max(...reaches)};
};
