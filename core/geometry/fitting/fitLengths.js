// Turns a rough drawing and the taped lengths into the true outline. It reads
// only the drawing and the set of lengths, so the order of typing cannot matter.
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
import {easeChain, workedOutEdges} from './chain.js';
import {
  edgesIn,
  hasSwungWild,
  slantsOf,
  slopeDrawnSquare,
  withTwinsTied,
} from './slants.js';
import {isGapTooLarge, likeliestSlip} from './slips.js';

// Spare diagonals may disagree by what a sagging tape explains.
const DIAGONAL_TOLERANCE_M = 0.02;
// With diagonals to vouch for it, a room may be this far out and still be real.
const VOUCHED_BEND_DEGREES = 12;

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

const isTrue = laid =>
  laid.gapM <= TOUCHING_M && worstMissOf(laid) <= 100 * TOUCHING_M;

// The chain without its diagonals, as near as it closes with its right angles kept.
const swingChain = (chain, square) => {
  if (isTrue(square) || !chain.slants.length) {
    return square;
  }
  const swung = easeChain(withTwinsTied({...chain, diagonals: []}), UNBENT);
  return swung.gapM < square.gapM ? swung : square;
};

// Untyped edges take the slack first, then slants swing. Corners bend only for what is left.
const closeChain = (chain, square, swung) => {
  const pinned = chain.diagonals.length
    ? easeChain({...chain, slants: []}, UNBENT)
    : square;
  if (isTrue(pinned)) {
    return pinned;
  }
  // Diagonals know the angles better than the guess that twins are alike.
  const start = chain.diagonals.length ? square : swung;
  const eased = {
    ...chain,
    headings: start.headings,
    lengths: start.isSqueezed ? chain.lengths : start.lengths,
  };
  const unbent = chain.slants.length ? easeChain(eased, UNBENT) : pinned;
  return isTrue(unbent) ? unbent : easeChain(eased, {mayBend: true});
};

const refusalOf = (chain, laid) => {
  const {lengths, slack, diagonals} = chain;
  const longest = Math.max(...lengths);
  if (!slack.length && longest >= total(lengths) - longest - TOUCHING_M) {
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

// The first corner stays put, and the longest square wall stays as it was drawn.
const settle = (points, drawn, chain, laid) => {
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
 * `lengths[i]` is typed for the edge from point `i`, or null; a diagonal is
 * `{from, to, lengthM}`. Gives the fitted `points`; `gapM`, by which the lengths
 * miss closing at the drawn angles; `swung`, the slanted edges that changed their
 * angle, and `isSlopeGuessed` if that was drawn square; `missM`, the gap that they left; `bendDegrees`, the most that a corner gave;
 * `workedOut`, the untyped edges that follow from the rest; and `slip`, the
 * likeliest mistyped edge where the gap is too large to be real.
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
  const slack = [...typed.keys()].filter(i => typed[i] === null);
  if (slack.length === points.length && !diagonals.length) {
    return {...AS_DRAWN, points};
  }

  const drawn = points.map((point, i) => distance(point, after(points, i)));
  const scale = scaleOf(points, drawn, typed, diagonals);
  const asDrawn = {
    headings: points.map((point, i) => headingOf(point, after(points, i))),
    lengths: typed.map((lengthM, i) => lengthM ?? drawn[i] * scale),
    slack,
    slants: [],
    diagonals: [],
  };
  const square = easeChain(asDrawn, UNBENT);
  const slants = slantsOf(asDrawn.headings);
  const chain = {
    ...asDrawn,
    slants: slants.length ? slants : slopeDrawnSquare(asDrawn, square),
    diagonals,
  };
  const swung = swingChain(chain, square);
  const laid = closeChain(chain, square, swung);
  const likely = hasSwungWild(chain, swung) ? square : swung;
  const bendDegrees = toDegrees(Math.max(0, ...laid.bends.map(Math.abs)));
  const refusal = refusalOf(chain, laid);
  const isVouchedFor =
    !refusal && diagonals.length > 0 && bendDegrees < VOUCHED_BEND_DEGREES;
  const slip =
    isGapTooLarge(chain, likely) && !isVouchedFor
      ? likeliestSlip(drawn, typed, chain, likely)
      : null;
  if (refusal) {
    return {problem: refusal, slip};
  }
  return {
    points: settle(points, drawn, chain, laid),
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
