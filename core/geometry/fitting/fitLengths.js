// Turns a rough drawing and the typed lengths into the room's real outline. It reads only
// the drawing and the set of lengths, so the order of typing cannot matter.

/**
 * @typedef {object} Fit
 * @property {Point[]} points The fitted corners.
 * @property {number} gapM How far the lengths are from closing at the drawn angles.
 * @property {number[]} swung The slanted edges whose angles changed.
 * @property {boolean} [isSlopeGuessed] An edge that was drawn square was taken to slope.
 * @property {number} missM The gap that was left after those angles changed.
 * @property {number} bendDegrees The most that any corner was bent to close that gap.
 * @property {number} diagonalMissM The most that a diagonal differs from its typed length.
 * @property {number} scale The real size divided by the drawn size.
 * @property {number[]} workedOut The untyped edges whose lengths follow from the rest.
 * @property {?{edge: number, lengthM: number}} slip If the gap is too large for a real
 *   room, the likeliest mistyped edge and the length that would close it.
 * @example {points, gapM: 0.02, missM: 0.02, swung: [], bendDegrees: 0.3, diagonalMissM: 0,
 *   scale: 1.2, workedOut: [], slip: null}
 */

import {total} from '../clipping.js';
import {SKETCH_LIMITS, TOUCHING_M} from '../limits.js';
import {
  cornersProblem,
  edgeLengthProblem,
  isEdgeLength,
} from '../measureArea.js';
import {after, edgeName, spanName} from '../polygons.js';
import {
  distance,
  headingOf,
  leastBy,
  plus,
  toDegrees,
  towards,
  turnedBy,
} from '../vectors.js';
import {solveChain, workedOutEdges} from './chain.js';
import {
  edgesIn,
  hasTurnedTooFar,
  slantsOf,
  slopeDrawnSquare,
  withMirroredPairsTied,
} from './slants.js';
import {isGapTooLarge, likeliestTypo} from './typos.js';

// Extra diagonals may disagree by this much, since a tape sags.
const DIAGONAL_TOLERANCE_M = 0.02;
// If typed diagonals confirm the shape, corners may bend this far without a typo being suspected.
const CONFIRMED_BEND_DEGREES = 12;

const UNBENT = {mayBend: false};

const isLength = value => typeof value === 'number' && isEdgeLength(value);

const diagonalsProblem = (count, diagonals) => {
  const isCorner = at => Number.isInteger(at) && at >= 0 && at < count;
  const isDiagonal = span =>
    isCorner(span?.from) &&
    isCorner(span.to) &&
    span.from !== span.to &&
    isLength(span.lengthM);
  return Array.isArray(diagonals) &&
    diagonals.length <= SKETCH_LIMITS.diagonals &&
    diagonals.every(isDiagonal)
    ? null
    : `Give up to ${SKETCH_LIMITS.diagonals} diagonals, each with two corners and a length.`;
};

const lengthsProblem = (points, lengths) => {
  if (!Array.isArray(lengths) || lengths.length > points.length) {
    return 'Give one length, or null, for each edge.';
  }
  const odd = points.findIndex(
    (point, i) =>
      distance(point, after(points, i)) < TOUCHING_M ||
      !isLength(lengths[i] ?? 1),
  );
  return odd < 0
    ? null
    : edgeLengthProblem(`Edge ${edgeName(odd, points.length)}`);
};

const scaleOf = (points, drawn, typed, diagonals) =>
  total([...typed, ...diagonals.map(span => span.lengthM)]) /
  total([
    ...drawn.filter((_, i) => typed[i] !== null),
    ...diagonals.map(({from, to}) => distance(points[from], points[to])),
  ]);

const worstMissOf = laid => Math.max(0, ...laid.diagonalMisses);

const gapOf = laid => (laid.gapM > TOUCHING_M ? laid.gapM : 0);

const isExactFit = laid =>
  laid.gapM <= TOUCHING_M && worstMissOf(laid) <= 100 * TOUCHING_M;

// Closes the chain as far as rotating its slants can. Diagonals are ignored, and right
// angles are kept.
const swingChain = (chain, square) => {
  if (isExactFit(square) || !chain.slants.length) {
    return square;
  }
  const swung = solveChain(
    withMirroredPairsTied({...chain, diagonals: []}),
    UNBENT,
  );
  return swung.gapM < square.gapM ? swung : square;
};

// Closes the chain by stretching untyped edges first, then rotating slants, and bending
// corners only as a last resort.
const closeChain = (chain, square, swung) => {
  const pinned = chain.diagonals.length
    ? solveChain({...chain, slants: []}, UNBENT)
    : square;
  if (isExactFit(pinned)) {
    return pinned;
  }
  // Typed diagonals fix the angles, so with them we do not assume that mirrored slants are equal.
  const start = chain.diagonals.length ? square : swung;
  const adjusted = {
    ...chain,
    headings: start.headings,
    lengths: start.isSqueezed ? chain.lengths : start.lengths,
  };
  const unbent = chain.slants.length ? solveChain(adjusted, UNBENT) : pinned;
  return isExactFit(unbent) ? unbent : solveChain(adjusted, {mayBend: true});
};

const refusalOf = (chain, laid) => {
  const {lengths, untyped, diagonals} = chain;
  const longest = Math.max(...lengths);
  if (!untyped.length && longest >= total(lengths) - longest - TOUCHING_M) {
    const name = edgeName(lengths.indexOf(longest), lengths.length);
    return `These lengths cannot close: ${name} is at least as long as all the others together.`;
  }
  const closes = laid.gapM <= TOUCHING_M;
  if (closes && worstMissOf(laid) <= DIAGONAL_TOLERANCE_M) {
    return null;
  }
  const names = diagonals.map(({from, to}) => spanName(from, to)).join(', ');
  return diagonals.length
    ? `These lengths cannot close with the diagonal${diagonals.length > 1 ? 's' : ''} ${names}. Check them on the tape.`
    : 'These lengths cannot close. Check them on the tape.';
};

// Positions the solved outline so that its first corner, and the direction of its longest
// square edge, are as they were drawn.
const orient = (points, drawn, chain, laid) => {
  const slanted = edgesIn(chain.slants);
  const firm = [...drawn.keys()].filter(i => !slanted.includes(i));
  const anchor = leastBy(
    firm.length ? firm : slanted,
    i => -drawn[i] + i * TOUCHING_M,
  );
  const turn = towards(
    chain.headings[anchor] -
      headingOf(laid.points[anchor], laid.points[anchor + 1]),
  );
  return points.map((_, i) => plus(points[0], turnedBy(laid.points[i], turn)));
};

const AS_DRAWN = {
  gapM: 0,
  missM: 0,
  swung: [],
  bendDegrees: 0,
  diagonalMissM: 0,
  scale: 1,
  workedOut: [],
  slip: null,
};

/**
 * `shape` is `{points, lengths, diagonals}`. `lengths[i]` is the typed length of the edge
 * from point `i`, or null. A diagonal is `{from, to, lengthM}`. Returns a Fit, or
 * `{problem}`.
 */
export const fitLengths = shape => {
  const points = shape?.points;
  const lengths = shape?.lengths ?? [];
  const diagonals = shape?.diagonals ?? [];
  const problem =
    cornersProblem(points) ??
    lengthsProblem(points, lengths) ??
    diagonalsProblem(points.length, diagonals);
  if (problem) {
    return {problem};
  }
  const typed = points.map((_, i) => lengths[i] ?? null);
  const untyped = [...typed.keys()].filter(i => typed[i] === null);
  if (untyped.length === points.length && !diagonals.length) {
    return {...AS_DRAWN, points};
  }

  const drawn = points.map((point, i) => distance(point, after(points, i)));
  // A traced outline is already at its true size, so one typed length must not rescale the rest.
  const scale = shape.isToScale ? 1 : scaleOf(points, drawn, typed, diagonals);
  const asDrawn = {
    headings: points.map((point, i) => headingOf(point, after(points, i))),
    lengths: typed.map((lengthM, i) => lengthM ?? drawn[i] * scale),
    untyped,
    slants: [],
    diagonals: [],
  };
  const square = solveChain(asDrawn, UNBENT);
  const slants = slantsOf(asDrawn.headings);
  const chain = {
    ...asDrawn,
    slants: slants.length ? slants : slopeDrawnSquare(asDrawn, square),
    diagonals,
  };
  const swung = swingChain(chain, square);
  const laid = closeChain(chain, square, swung);
  const likely = hasTurnedTooFar(chain, swung) ? square : swung;
  const bendDegrees = toDegrees(Math.max(0, ...laid.bends.map(Math.abs)));
  const refusal = refusalOf(chain, laid);
  const isConfirmedByDiagonals =
    !refusal && diagonals.length > 0 && bendDegrees < CONFIRMED_BEND_DEGREES;
  const slip =
    isGapTooLarge(chain, likely) && !isConfirmedByDiagonals
      ? likeliestTypo(drawn, typed, chain, likely)
      : null;
  if (refusal) {
    return {problem: refusal, slip};
  }
  return {
    points: orient(points, drawn, chain, laid),
    gapM: gapOf(square),
    missM: gapOf(slip ? likely : swung),
    swung: edgesIn(chain.slants).filter(
      edge =>
        toDegrees(Math.abs(laid.headings[edge] - chain.headings[edge])) >= 1,
    ),
    isSlopeGuessed:
      !slants.length && chain.slants.length > 0 && !diagonals.length,
    bendDegrees,
    diagonalMissM: worstMissOf(laid),
    scale,
    workedOut: workedOutEdges(chain, laid),
    slip,
  };
};
