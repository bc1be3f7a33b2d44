// Drawing an outline corner by corner. The corners tapped so far are the `trail`. `snap` is
// 90, 45, or 0 for freehand. `reachM` is the snapping distance, in metres.
import {SKETCH_LIMITS, TOUCHING_M} from '../limits.js';
import {ringFault} from '../measureArea.js';
import {after, before} from '../polygons.js';
import {
  cross,
  directionOf,
  distance,
  dot,
  headingOf,
  leastBy,
  meetingOf,
  minus,
  offStep,
  stepFrom,
  toRadians,
  towards,
} from '../vectors.js';

const AXES = [
  {x: 1, y: 0},
  {x: 0, y: 1},
];

export const TOO_MANY_CORNERS = `A shape holds up to ${SKETCH_LIMITS.corners} corners. Split it into two areas.`;

/** Aligns a point horizontally and vertically with nearby corners: `{point, guides}`. */
export const lineUp = (at, corners, reachM) => {
  const level = axis =>
    leastBy(corners, corner => Math.abs(corner[axis] - at[axis]), reachM);
  const [above, beside] = [level('x'), level('y')];
  const point = {x: (above ?? at).x, y: (beside ?? at).y};
  const guides = [above, beside].filter(Boolean);
  return {point, guides: guides.map(from => ({from, to: point}))};
};

/** The same, for a point that may only slide along a line. */
export const lineUpAlong = (at, along, corners, reachM) => {
  const stops = corners.flatMap(from =>
    AXES.map(axis => ({from, to: meetingOf(at, along, from, axis)})),
  );
  const guide = leastBy(stops, ({to}) => (to ? distance(to, at) : NaN), reachM);
  return guide ? {point: guide.to, guides: [guide]} : {point: at, guides: []};
};

// Snapping is for correcting a rough tap. A tap this far from the snapped line, in both
// angle and distance, is taken as a deliberate slope.
const CLEAR_SLANT = toRadians(22.5);
const CLEAR_SLANT_REACHES = 1.5;

const isClearSlant = (from, to, snap, reachM) => {
  const off = Math.abs(offStep(headingOf(from, to), toRadians(snap)));
  return (
    off > CLEAR_SLANT &&
    distance(from, to) * Math.sin(off) > CLEAR_SLANT_REACHES * reachM
  );
};

/** Where a touch puts the next corner. `others` are more corners to line up with. */
export const nextCorner = (trail, at, {snap, reachM, others = []}) => {
  const last = trail[trail.length - 1];
  if (!last || !snap) {
    return lineUp(at, [...trail, ...others], last ? reachM / 2 : reachM);
  }
  if (isClearSlant(last, at, snap, reachM)) {
    return lineUp(at, [...trail.slice(0, -1), ...others], reachM);
  }
  const heading = headingOf(last, at);
  const along = towards(heading - offStep(heading, toRadians(snap)));
  const point = stepFrom(last, along, dot(minus(at, last), along));
  return lineUpAlong(point, along, [...trail.slice(0, -1), ...others], reachM);
};

export const isStraightOn = (a, b, c) =>
  Math.abs(cross(directionOf(a, b), directionOf(b, c))) < TOUCHING_M;

/** A corner in line with the last edge only makes that edge longer or shorter. */
export const extendTrail = (trail, point) => {
  const [previous, last] = trail.slice(-2);
  const kept =
    last && isStraightOn(previous, last, point) ? trail.slice(0, -1) : trail;
  const isRepeat =
    kept.length > 0 &&
    distance(kept[kept.length - 1], point) < SKETCH_LIMITS.shortestEdgeM;
  if (kept.length >= SKETCH_LIMITS.corners) {
    return {problem: TOO_MANY_CORNERS};
  }
  return {trail: isRepeat ? trail : [...kept, point]};
};

const withoutRedundantCorners = points => {
  const apart = points.filter(
    (point, i) => i === 0 || distance(point, points[i - 1]) > TOUCHING_M,
  );
  const ring = apart.filter(
    (point, i) => i === 0 || distance(point, apart[0]) > TOUCHING_M,
  );
  return ring.filter(
    (point, i) => !isStraightOn(before(ring, i), point, after(ring, i)),
  );
};

/**
 * Closes the outline while keeping its angles snapped, either by sliding the last corner
 * along its edge or by adding a corner. Pass `reachM` when the tiler tapped the first
 * corner, so that a clearly sloping last edge is left as it is.
 */
export const closeTrail = (trail, snap, reachM = Infinity) => {
  if (!snap) {
    return trail;
  }
  const [first] = trail;
  const [previous, last] = trail.slice(-2);
  if (isClearSlant(last, first, snap, reachM)) {
    return trail;
  }
  const slid = Array.from({length: 180 / snap}, (_, i) =>
    meetingOf(
      last,
      directionOf(previous, last),
      first,
      towards(toRadians(i * snap)),
    ),
  )
    .filter(Boolean)
    .map(point => ({
      points: [...trail.slice(0, -1), point],
      cost: distance(point, last),
    }));
  const offset = minus(last, first);
  const added = [
    {x: first.x, y: last.y},
    {x: last.x, y: first.y},
  ].map(point => ({
    points: [...trail, point],
    cost: Math.min(Math.abs(offset.x), Math.abs(offset.y)) + TOUCHING_M,
  }));
  // Reject any way of closing that removes or reverses the last tapped edge.
  const keepsLastEdge = ({points}) => {
    const next = after(points, points.indexOf(previous));
    return (
      points.includes(previous) &&
      dot(minus(next, previous), minus(last, previous)) > TOUCHING_M
    );
  };
  const valid = [...slid, ...added]
    .map(({points, cost}) => ({points: withoutRedundantCorners(points), cost}))
    .filter(keepsLastEdge)
    .filter(
      ({points}) =>
        points.length <= SKETCH_LIMITS.corners && !ringFault(points),
    );
  return leastBy(valid, ({cost}) => cost)?.points ?? trail;
};
