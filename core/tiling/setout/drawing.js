// Draws a set-out with as few shapes as possible: joints merged into long lines, and only
// the cut pieces.
import {boundsOf} from '../../geometry/polygons.js';
import {
  cutPiecesOf,
  surveyFace,
  tiledRegionOf,
  wholeTileCountOf,
  wholeTilesOf,
} from './layOut.js';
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

// Where to strike the first chalk lines: the nearest joint to the face's left, and to its top.
const firstJointsOf = (face, joints, {joint}) => {
  const {left, top} = boundsOf(face.points);
  const nearest = (axis, edge) => {
    const gaps = joints
      .filter(([from, to]) => Math.abs(from[axis] - to[axis]) < 1e-9)
      .map(([from]) => Math.round((from[axis] - joint / 2 - edge) * 1000))
      .filter(gap => gap > 0);
    return gaps.length > 0 ? Math.min(...gaps) : null;
  };
  return {leftMm: nearest('x', left), topMm: nearest('y', top)};
};

/**
 * `{region, joints, cuts}` in the face's own metres, with `firstJoints` (nulls in a slanting
 * pattern). A face that `isTooFine` to draw has no joints.
 */
export const drawSetOut = (face, tiling) => {
  const survey = surveyFace(face, tiling);
  const isTooFine =
    survey.estimate > 0 || wholeTileCountOf(survey) > MOST_TILES_DRAWN;
  const tiles = isTooFine
    ? []
    : [...wholeTilesOf(survey), ...survey.cuts.map(cut => cut.tile)];
  const joints = WAYS.flatMap(way => jointsRunning(way, tiles, survey));
  return {
    region: tiledRegionOf(face),
    joints,
    cuts: cutPiecesOf(survey),
    firstJoints: firstJointsOf(face, joints, survey.pattern),
    isTooFine,
  };
};

/** The middle of each joint as `[from, to]`, stopping at the outline and the cut-outs. */
export const jointsOf = (face, tiling) => drawSetOut(face, tiling).joints;
