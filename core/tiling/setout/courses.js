// Finds which tiles of a pattern lie on a face without visiting them one by one: each edge marks
// the tiles that it crosses, and the tiles between two crossings of a course are whole. So the
// work follows the length of the edges, not the area.
import {GRAZE_M} from './pattern.js';

// Narrows `range` to the steps at which `at + step × slope` is within `reach` of zero.
const narrow = (range, at, slope, reach) => {
  if (Math.abs(slope) < 1e-12) {
    range.last = Math.abs(at) < reach ? range.last : -Infinity;
    return;
  }
  const middle = -at / slope;
  const half = reach / Math.abs(slope);
  range.first = Math.max(range.first, Math.ceil(middle - half));
  range.last = Math.min(range.last, Math.floor(middle + half));
};

const coursesOf = ({along, across}, tile, edges) => {
  const cell = along.x * across.y - along.y * across.x;
  const stepAt = ({x, y}) =>
    ((x - tile.x) * across.y - (y - tile.y) * across.x) / cell;
  const courseAt = ({x, y}) =>
    ((y - tile.y) * along.x - (x - tile.x) * along.y) / cell;
  const halfX = tile.halfX - GRAZE_M;
  const halfY = tile.halfY - GRAZE_M;
  const spread = (halfX * along.y + halfY * along.x) / Math.abs(cell);
  const courses = new Map();

  for (const edge of edges) {
    const {from, to, normal} = edge;
    const [start, end] = [courseAt(from), courseAt(to)];
    const [startStep, endStep] = [stepAt(from), stepAt(to)];
    const lastCourse = Math.max(start, end) + spread;
    const reachX = halfX + Math.abs(to.x - from.x) / 2;
    const reachY = halfY + Math.abs(to.y - from.y) / 2;
    const reach = halfX * Math.abs(normal.x) + halfY * Math.abs(normal.y);
    const slope = along.x * normal.x + along.y * normal.y;

    for (
      let index = Math.ceil(Math.min(start, end) - spread);
      index <= lastCourse;
      index++
    ) {
      if (!courses.has(index)) {
        courses.set(index, {crossings: [], crossed: new Map()});
      }
      const {crossings, crossed} = courses.get(index);
      if (start <= index !== end <= index) {
        const share = (index - start) / (end - start);
        crossings.push(startStep + share * (endStep - startStep));
      }
      // The separating axis test: an edge crosses a tile unless they are apart along one of
      // the tile's axes or the edge's normal.
      const x = tile.x + index * across.x - (from.x + to.x) / 2;
      const y = tile.y + index * across.y - (from.y + to.y) / 2;
      const range = {first: -Infinity, last: Infinity};
      narrow(range, x, along.x, reachX);
      narrow(range, y, along.y, reachY);
      narrow(range, x * normal.x + y * normal.y, slope, reach);
      for (let step = range.first; step <= range.last; step++) {
        crossed.set(step, [...(crossed.get(step) ?? []), edge]);
      }
    }
  }
  return courses;
};

const ascending = (a, b) => a - b;

// The stretches of a course that are on the face, broken at each crossed tile.
const wholeRuns = ({crossings, crossed}) => {
  const breaks = [...crossed.keys()].sort(ascending);
  const runs = [];
  crossings.sort(ascending);
  for (let at = 0; at < crossings.length; at += 2) {
    let first = Math.ceil(crossings[at]);
    const end = Math.floor(crossings[at + 1]) + 1;
    for (const step of [...breaks, end]) {
      if (step >= first && step <= end) {
        runs.push({first, count: step - first});
        first = step + 1;
      }
    }
  }
  return runs.filter(run => run.count > 0);
};

/** The tile `steps` further along the same course. */
export const tileAlong = ({along}, tile, steps) => ({
  x: tile.x + steps * along.x,
  y: tile.y + steps * along.y,
  halfX: tile.halfX,
  halfY: tile.halfY,
});

/**
 * `runs` are whole tiles, as `{tile, count}`; `crossed` are `{tile, edges}`.
 * Edges and tiles are in the pattern's frame.
 */
export const findTiles = (pattern, edges) => {
  const runs = [];
  const crossed = [];
  for (const tile of pattern.tiles) {
    coursesOf(pattern, tile, edges).forEach((course, index) => {
      const head = {
        ...tile,
        x: tile.x + index * pattern.across.x,
        y: tile.y + index * pattern.across.y,
      };
      for (const {first, count} of wholeRuns(course)) {
        runs.push({tile: tileAlong(pattern, head, first), count});
      }
      course.crossed.forEach((crossing, step) =>
        crossed.push({tile: tileAlong(pattern, head, step), edges: crossing}),
      );
    });
  }
  return {runs, crossed};
};
