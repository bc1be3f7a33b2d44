// Finds where an outline crosses, touches or doubles back on itself.
import {TOUCHING_M} from './limits.js';
import {distanceToSegment} from './vectors.js';

const side = (a, b, p) => (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);

const touches = (point, {from, to, length}) =>
  Math.abs(side(from, to, point)) <= TOUCHING_M * length &&
  distanceToSegment(point, from, to) <= TOUCHING_M;

const straddles = (a, b) =>
  side(a.from, a.to, b.from) * side(a.from, a.to, b.to) < 0;

// Neighbours share a corner by right, so only their far ends can offend.
const doublesBack = (first, second) =>
  touches(first.from, second) || touches(second.to, first);

const clash = (a, b, count) => {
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

const ENOUGH = 20;

/** Pairs of edge numbers, the lower first; at most twenty of them. */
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

  // Sweeping from the left compares an edge only with those beside it.
  const pairs = [];
  for (let i = 0; i < count && pairs.length < ENOUGH; i++) {
    const a = edges[i];
    for (let j = i + 1; j < count && edges[j].left <= a.right; j++) {
      const b = edges[j];
      if (b.top <= a.bottom && a.top <= b.bottom && clash(a, b, count)) {
        pairs.push([Math.min(a.index, b.index), Math.max(a.index, b.index)]);
      }
    }
  }
  return pairs.slice(0, ENOUGH).sort((a, b) => a[0] - b[0] || a[1] - b[1]);
};
