// Drawing an outline corner by corner. `snap` is 90, 45, or 0 for freehand, and
// `reachM` is how near a finger must come to something to mean it.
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

/** Lines a point up with other corners, across and down: `{point, guides}`. */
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

// A snap corrects a rough tap. One that misses it by this much, in angle and in reach, means a slope.
const PLAIN_SLANT = toRadians(22.5);
const PLAIN_REACHES = 1.5;

const isPlainSlant = (from, to, snap, reachM) => {
  const off = Math.abs(offStep(headingOf(from, to), toRadians(snap)));
  return (
    off > PLAIN_SLANT &&
    distance(from, to) * Math.sin(off) > PLAIN_REACHES * reachM
  );
};

/** Where a touch puts the next corner. `others` are more corners to line up with. */
export const nextCorner = (trail, at, {snap, reachM, others = []}) => {
  const last = trail[trail.length - 1];
  if (!last || !snap) {
    return lineUp(at, [...trail, ...others], last ? reachM / 2 : reachM);
  }
  if (isPlainSlant(last, at, snap, reachM)) {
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

const withoutIdleCorners = points => {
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
 * Joins the last corner to the first without leaving the snap: by sliding the
 * last corner along its edge, or else by adding one. `reachM` is given for a tap
 * on the first corner, which may mean a slope like any other tap.
 */
export const closeTrail = (trail, snap, reachM = Infinity) => {
  if (!snap) {
    return trail;
  }
  const [first] = trail;
  const [previous, last] = trail.slice(-2);
  if (isPlainSlant(last, first, snap, reachM)) {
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
  // However it closes, the last edge must still run the way that it was tapped.
  const keepsLastEdge = ({points}) => {
    const next = after(points, points.indexOf(previous));
    return (
      points.includes(previous) &&
      dot(minus(next, previous), minus(last, previous)) > TOUCHING_M
    );
  };
  const sound = [...slid, ...added]
    .map(({points, cost}) => ({points: withoutIdleCorners(points), cost}))
    .filter(keepsLastEdge)
    .filter(
      ({points}) =>
        points.length <= SKETCH_LIMITS.corners && !ringFault(points),
    );
  return leastBy(sound, ({cost}) => cost)?.points ?? trail;
};
