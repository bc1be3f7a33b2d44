// Splits a line into stretches by what lies on either side of it.
import {
  between,
  cross,
  directionOf,
  distance,
  minus,
  stepFrom,
} from './vectors.js';

// Shorter than this is rounding, where one outline meets another.
const SHORTEST_M = 0.002;

/**
 * Where the line from `from` to `to` crosses each edge, as a fraction of its length, or NaN
 * if it does not.
 */
export const sharesAcross = (from, to, points) => {
  const along = minus(to, from);
  return points.map((corner, i) => {
    const side = minus(points[(i + 1) % points.length], corner);
    const reach = minus(corner, from);
    const onSide = cross(reach, along) / cross(along, side);
    return onSide >= 0 && onSide <= 1
      ? cross(reach, side) / cross(along, side)
      : NaN;
  });
};

/**
 * `[{from, to, lengthM, value}]` along a line. The line is looked at from `offsets`, in
 * metres to the right of travel, which is the inside of a clockwise ring. `valueAt` takes one
 * point for each offset, and its answer may change only at an edge of `rings`. Stretches with
 * no value are left out, and neighbours with the same value are joined.
 */
export const stretchesAlong = ({from, to}, offsets, rings, valueAt) => {
  const along = directionOf(from, to);
  const right = {x: -along.y, y: along.x};
  const lines = offsets.map(by =>
    [from, to].map(end => stepFrom(end, right, by)),
  );
  const stops = lines
    .flatMap(([a, b]) => rings.flatMap(ring => sharesAcross(a, b, ring)))
    .filter(share => share > 0 && share < 1)
    .sort((a, b) => a - b);
  const wholeM = distance(from, to);
  const found = [];
  let start = 0;
  for (const end of [...stops, 1]) {
    if ((end - start) * wholeM >= SHORTEST_M) {
      const middle = (start + end) / 2;
      const value = valueAt(...lines.map(([a, b]) => between(a, b, middle)));
      const last = found.at(-1);
      if (last && JSON.stringify(last.value) === JSON.stringify(value)) {
        last.end = end;
      } else {
        found.push({start, end, value});
      }
      start = end;
    } else if (end === 1 && found.length > 0) {
      found.at(-1).end = 1;
    }
  }
  return found
    .filter(({value}) => value)
    .map(each => ({
      from: between(from, to, each.start),
      to: between(from, to, each.end),
      lengthM: (each.end - each.start) * wholeM,
      value: each.value,
    }));
};

/** The sides of a ring, as `{from, to}`. */
export const sidesOfRing = ring =>
  ring.map((from, i) => ({from, to: ring[(i + 1) % ring.length]}));
