// Sorts upright things from back to front. Comparing their middles would put a long wall
// in front of the bath that stands against it, so each pair is compared where they overlap.
import {TOUCHING_M} from '../limits.js';
import {boundsOf} from '../polygons.js';

// Halfway between the back and the front of a footprint, at `x` on the page.
const depthAt = (ring, x) => {
  let [back, front] = [Infinity, -Infinity];
  for (let i = 0, j = ring.length - 1; i < ring.length; j = i++) {
    const [a, b] = [ring[i], ring[j]];
    if (a.x > x !== b.x > x) {
      const y = a.y + ((b.y - a.y) * (x - a.x)) / (b.x - a.x);
      back = Math.min(back, y);
      front = Math.max(front, y);
    }
  }
  return (back + front) / 2;
};

const isBehind = (one, other) => {
  const left = Math.max(one.left, other.left);
  const right = Math.min(one.right, other.right);
  const x = (left + right) / 2;
  return (
    right - left > TOUCHING_M && depthAt(one.ring, x) < depthAt(other.ring, x)
  );
};

/** Each of `things` has a `footprint` on the plan: a ring, or a wall's two ends. */
export const backToFront = (things, {project}) => {
  const nodes = things.map(thing => {
    const ring = thing.footprint.map(project);
    const {left, right} = boundsOf(ring);
    return {thing, ring, left, right};
  });
  const visited = new Set();
  const sorted = [];
  const visit = node => {
    visited.add(node);
    for (const other of nodes) {
      if (!visited.has(other) && isBehind(other, node)) {
        visit(other);
      }
    }
    sorted.push(node.thing);
  };
  nodes.forEach(node => visited.has(node) || visit(node));
  return sorted;
};
