// Finds where an outline crosses, touches or doubles back on itself.
import {TOUCHING_M} from './limits.js';
import {distanceToSegment} from './vectors.js';

const side = (a, b, p) => (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);

const touches = (point, {from, to, length}) =>
  Math.abs(side(from, to, point)) <= TOUCHING_M * length &&
  distanceToSegment(point, from, to) <= TOUCHING_M;

const straddles = (a, b) =>
  side(a.from, a.to, b.from) * side(a.from, a.to, b.to) < 0;

// Neighbouring edges always share a corner, so only their other ends are checked.
const doublesBack = (first, second) =>
  touches(first.from, second) || touches(second.to, first);

const edgesIntersect = (a, b, count) => {
  if ((a.index + 1) % count === b.index) {
    return doublesBack(a, b);
  }
  if ((b.index + 1) % count === a.index) {
    return doublesBack(b, a);
  }
  return (
    (straddles(a, b) && straddles(b, a)) ||
    touches(a.from, b) ||
    touches(a.to, b) ||
    touches(b.from, a) ||
    touches(b.to, a)
  );
};

const MAX_PAIRS = 20;

/** The edges that cross, as up to twenty `[lowerIndex, higherIndex]` pairs. */
export const crossingsOf = ring => {
  const count = ring.length;
  const edges = ring
    .map((from, index) => {
      const to = ring[(index + 1) % count];
      return {
        index,
        from,
        to,
        length: Math.hypot(to.x - from.x, to.y - from.y),
        left: from.x < to.x ? from.x : to.x,
        right: (from.x < to.x ? to.x : from.x) + TOUCHING_M,
        top: from.y < to.y ? from.y : to.y,
        bottom: (from.y < to.y ? to.y : from.y) + TOUCHING_M,
      };
    })
    .sort((a, b) => a.left - b.left);

  // The edges are sorted by their left end, so each is compared only with those that
  // overlap it horizontally.
  const pairs = [];
  for (let i = 0; i < count && pairs.length < MAX_PAIRS; i++) {
    const a = edges[i];
    for (let j = i + 1; j < count && edges[j].left <= a.right; j++) {
      const b = edges[j];
      if (
        b.top <= a.bottom &&
        a.top <= b.bottom &&
        edgesIntersect(a, b, count)
      ) {
        pairs.push([Math.min(a.index, b.index), Math.max(a.index, b.index)]);
      }
    }
  }
  return pairs.slice(0, MAX_PAIRS).sort((a, b) => a[0] - b[0] || a[1] - b[1]);
};
