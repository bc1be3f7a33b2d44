/**
 * @typedef {{x: number, y: number}} Point
 * A position or a direction. As on a screen, y increases downwards.
 * @example {x: 2.4, y: 1.9}
 */

export const plus = (a, b) => ({x: a.x + b.x, y: a.y + b.y});

export const minus = (a, b) => ({x: a.x - b.x, y: a.y - b.y});

export const times = (a, factor) => ({x: a.x * factor, y: a.y * factor});

export const dot = (a, b) => a.x * b.x + a.y * b.y;

export const cross = (a, b) => a.x * b.y - a.y * b.x;

export const distance = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);

export const between = (a, b, share = 0.5) => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

/** `from`, moved by `length` along a unit direction. */
export const stepFrom = (from, direction, length) => ({
  x: from.x + direction.x * length,
  y: from.y + direction.y * length,
});

export const directionOf = (from, to) => {
  const length = distance(from, to);
  return length
    ? {x: (to.x - from.x) / length, y: (to.y - from.y) / length}
    : {x: 1, y: 0};
};

export const headingOf = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);

export const towards = radians => ({
  x: Math.cos(radians),
  y: Math.sin(radians),
});

/** Rotates a point about the origin by the angle of the unit vector `turn`. */
export const turnedBy = (point, turn) => ({
  x: point.x * turn.x - point.y * turn.y,
  y: point.x * turn.y + point.y * turn.x,
});

export const toRadians = degrees => (degrees * Math.PI) / 180;

export const toDegrees = radians => (radians * 180) / Math.PI;

/** The signed distance from the nearest multiple of `step`: `offStep(88, 90)` is -2. */
export const offStep = (value, step) => value - Math.round(value / step) * step;

export const clamp = (value, least, most) =>
  Math.min(most, Math.max(least, value));

const nearestOnSegment = (point, from, to) => {
  const along = minus(to, from);
  const share = dot(minus(point, from), along) / (dot(along, along) || 1);
  return between(from, to, clamp(share, 0, 1));
};

export const distanceToSegment = (point, from, to) =>
  distance(point, nearestOnSegment(point, from, to));

/** Where two lines meet, each a point and a direction; null if near parallel. */
export const meetingOf = (a, alongA, b, alongB) => {
  const sine = cross(alongA, alongB);
  return Math.abs(sine) < 0.05
    ? null
    : stepFrom(a, alongA, cross(minus(b, a), alongB) / sine);
};

/** The item with the lowest score under `limit`, or null. */
export const leastBy = (items, scoreOf, limit = Infinity) => {
  let best = null;
  let lowest = limit;
  items.forEach((item, index) => {
    const score = scoreOf(item, index);
    if (score < lowest) {
      best = item;
      lowest = score;
    }
  });
  return best;
};
