// A set-out as few shapes: joints joined into long lines, and only the cut pieces.
import {tileAlong} from './courses.js';
import {cutPiecesOf, sumOf, surveyFace} from './layOut.js';
import {GRAZE_M} from './pattern.js';

// More joints than this are a grey blur on a phone or a page.
const MOST_TILES_DRAWN = 6000;

// A line of joints runs in the direction `run`, at a fixed value of the other axis, `at`.
const WAYS = [
  {run: 'x', at: 'y', halfRun: 'halfX', halfAt: 'halfY'},
  {run: 'y', at: 'x', halfRun: 'halfY', halfAt: 'halfX'},
];

const joinUp = spans => {
  const joined = [];
  for (const [start, end] of spans.sort((a, b) => a[0] - b[0])) {
    const last = joined[joined.length - 1];
    if (last && start < last[1] + GRAZE_M) {
      last[1] = end;
    } else {
      joined.push([start, end]);
    }
  }
  return joined;
};

const spansOnFace = (edges, level, {run, at}) => {
  const crossings = edges
    .filter(({from, to}) => from[at] <= level !== to[at] <= level)
    .map(({from, to}) => {
      const share = (level - from[at]) / (to[at] - from[at]);
      return from[run] + share * (to[run] - from[run]);
    })
    .sort((a, b) => a - b);
  return crossings.flatMap((start, index) =>
    index % 2 === 0 ? [[start, crossings[index + 1]]] : [],
  );
};

// Every joint lies along the top or the left of exactly one tile.
const jointsRunning = (way, tiles, {pattern, edges}) => {
  const {run, at, halfRun, halfAt} = way;
  const gap = pattern.joint / 2;
  const lines = new Map();
  for (const tile of tiles) {
    const level = tile[at] - tile[halfAt] - gap;
    const reach = tile[halfRun] + gap;
    const key = Math.round(level * 1e6);
    if (!lines.has(key)) {
      lines.set(key, {level, spans: []});
    }
    lines.get(key).spans.push([tile[run] - reach, tile[run] + reach]);
  }

  const joints = [];
  lines.forEach(({level, spans}) => {
    const onFace = spansOnFace(edges, level, way);
    for (const span of joinUp(spans)) {
      for (const limits of onFace) {
        const start = Math.max(span[0], limits[0]);
        const end = Math.min(span[1], limits[1]);
        if (end - start > GRAZE_M) {
          joints.push([
            pattern.toFace({[run]: start, [at]: level}),
            pattern.toFace({[run]: end, [at]: level}),
          ]);
        }
      }
    }
  });
  return joints;
};

/** `{joints, cuts, isTooFine}` in the face's own metres; a face too fine to draw has neither. */
export const drawSetOut = (face, tiling) => {
  const survey = surveyFace(face, tiling);
  const {pattern, runs, cuts, estimate} = survey;
  if (estimate > 0 || sumOf(runs, run => run.count) > MOST_TILES_DRAWN) {
    return {joints: [], cuts: [], isTooFine: true};
  }
  const tiles = cuts.map(cut => cut.tile);
  for (const {tile, count} of runs) {
    for (let step = 0; step < count; step++) {
      tiles.push(tileAlong(pattern, tile, step));
    }
  }
  return {
    joints: WAYS.flatMap(way => jointsRunning(way, tiles, survey)),
    cuts: cutPiecesOf(survey),
    isTooFine: false,
  };
};

/** The middle of each joint as `[from, to]`, stopping at the outline and the cut-outs. */
export const jointsOf = (face, tiling) => drawSetOut(face, tiling).joints;
