// The area of an outline less its cut-outs, and the validation of both.
import {netAreaOf, total} from './clipping.js';
import {crossingsOf} from './crossings.js';
import {SKETCH_LIMITS, TOUCHING_M} from './limits.js';
import {after, edgeName, ringLengthOf} from './polygons.js';
import {distance} from './vectors.js';

const {shortestEdgeM, longestEdgeM, reachM} = SKETCH_LIMITS;

// Rounds off floating-point error first, so that 1.005 rounds up to 1.01.
export const roundArea = m2 => Math.round(Math.round(m2 * 1e7) / 1e5) / 100;

export const roundLength = m => Math.round(Math.round(m * 1e7) / 1e4) / 1000;

const isPoint = point =>
  Number.isFinite(point?.x) &&
  Number.isFinite(point.y) &&
  Math.abs(point.x) <= reachM &&
  Math.abs(point.y) <= reachM;

/** Why this is not a list of corners at all, or null. */
export const cornersProblem = (ring, subject = 'The outline') => {
  if (!Array.isArray(ring) || ring.length < 3) {
    return `${subject} needs at least 3 corners.`;
  }
  if (ring.length > SKETCH_LIMITS.outlinePoints) {
    return `${subject} has more than ${SKETCH_LIMITS.outlinePoints} points. Split it into two areas.`;
  }
  const at = ring.findIndex(point => !isPoint(point));
  return at < 0
    ? null
    : `${subject} needs an x and a y in metres, within ${reachM}, at corner ${at + 1}.`;
};

export const isEdgeLength = lengthM =>
  lengthM >= shortestEdgeM - TOUCHING_M && lengthM <= longestEdgeM + TOUCHING_M;

export const edgeLengthProblem = name =>
  `${name} must be between ${shortestEdgeM} m and ${longestEdgeM} m long.`;

/**
 * `{problem, edges}` for a ring that cannot be measured, or null. Pass `nameOf` to name the
 * edges of a ring that includes points along curves.
 */
export const ringFault = (
  ring,
  subject = 'The outline',
  nameOf = index => edgeName(index, ring.length),
) => {
  const problem = cornersProblem(ring, subject);
  if (problem) {
    return {problem, edges: []};
  }
  const odd = ring.findIndex(
    (point, i) => !isEdgeLength(distance(point, after(ring, i))),
  );
  if (odd >= 0) {
    return {
      problem: edgeLengthProblem(`${subject}’s edge ${nameOf(odd)}`),
      edges: [odd],
    };
  }
  const pairs = crossingsOf(ring);
  return pairs.length
    ? {
        problem: `${subject} crosses itself where ${pairs[0].map(nameOf).join(' meets ')}. Move a corner or change a length.`,
        edges: pairs.flat(),
      }
    : null;
};

export const TOO_MANY_CUTOUTS = `A drawing holds up to ${SKETCH_LIMITS.cutouts} cut-outs. Split it into two areas.`;

export const cutoutCountProblem = cutouts => {
  if (!Array.isArray(cutouts)) {
    return 'Give the cut-outs as a list of outlines.';
  }
  if (cutouts.length > SKETCH_LIMITS.cutouts) {
    return TOO_MANY_CUTOUTS;
  }
  return total(cutouts.map(ring => ring?.length ?? 0)) >
    SKETCH_LIMITS.cutoutPoints
    ? `The cut-outs have more than ${SKETCH_LIMITS.cutoutPoints} points between them.`
    : null;
};

/** Why these points and cut-outs are not an area, or null. */
export const outlineProblem = ({points, cutouts}) =>
  ringFault(points)?.problem ??
  cutoutCountProblem(cutouts) ??
  cutouts.map((ring, i) => ringFault(ring, `Cut-out ${i + 1}`)).find(Boolean)
    ?.problem ??
  null;

export const measureArea = shape => {
  const outline = {points: shape?.points, cutouts: shape?.cutouts ?? []};
  const problem = outlineProblem(outline);
  return problem
    ? {problem}
    : {
        areaM2: roundArea(netAreaOf(outline)),
        perimeterM: roundLength(ringLengthOf(outline.points)),
      };
};
