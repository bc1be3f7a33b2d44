// Tells a mistyped length from a room that really is out of square.
import {total} from '../clipping.js';
import {isEdgeLength, roundLength} from '../measureArea.js';
import {cross, dot, leastBy, offStep} from '../vectors.js';
import {solveChain} from './chain.js';
import {edgesIn} from './slants.js';

// The lengths of a real room miss closing by a few centimetres. An outline drawn freehand
// may miss by more, because its angles are guesses.
const REAL_GAP_M = 0.12;
const REAL_SHARE = {snapped: 0.012, freehand: 0.08};
// Each edge that is tried costs a run of the solver.
const MOST_EDGES_TRIED = 12;

export const isGapTooLarge = ({headings, slants}, {gapM, lengths}) => {
  const slanted = edgesIn(slants);
  const firm = headings.filter((_, edge) => !slanted.includes(edge));
  const isSnapped = firm.every(
    heading => Math.abs(offStep(heading - firm[0], Math.PI / 2)) < 0.02,
  );
  const share = isSnapped ? REAL_SHARE.snapped : REAL_SHARE.freehand;
  return gapM > Math.max(REAL_GAP_M, share * total(lengths));
};

const digitsOf = metres =>
  [...String(Math.round(metres * 1000)).replace(/0/g, '')].sort().join('');

// A correction is the length at which one edge comes nearest to closing the outline, with
// the gap that would remain.
const correctionAtFixedAngles = ({points, directions, lengths}, edge) => {
  const gap = points[lengths.length];
  return {
    lengthM: lengths[edge] - dot(gap, directions[edge]),
    gapM: Math.abs(cross(gap, directions[edge])),
  };
};

const correctionWithFreeSlope = (chain, edge, drawnM) => {
  const {lengths, gapM} = solveChain(
    {
      ...chain,
      lengths: chain.lengths.map((each, i) => (i === edge ? drawnM : each)),
      untyped: [...chain.untyped, edge],
      diagonals: [],
    },
    {mayBend: false},
  );
  return {lengthM: lengths[edge], gapM};
};

/**
 * The typed edge most likely to be a typo, as `{edge, lengthM}`, or null. It is the one
 * whose correction best closes the gap and best matches the drawing.
 */
export const likeliestTypo = (drawn, typed, chain, laid) => {
  const ratios = typed
    .flatMap((lengthM, i) => (lengthM === null ? [] : [lengthM / drawn[i]]))
    .sort((a, b) => a - b);
  const middle = (ratios.length - 1) / 2;
  const scale = Math.sqrt(
    ratios[Math.floor(middle)] * ratios[Math.ceil(middle)],
  );
  const unlike = (lengthM, i) => Math.abs(Math.log(lengthM / drawn[i] / scale));

  // With a single slope, the remaining gap always lies along it, so it would be blamed for
  // every typo. Instead, solve again for each edge with the slope free to rotate.
  const hasOneSlope =
    chain.slants.length === 1 && drawn.length <= MOST_EDGES_TRIED;
  const corrections = [...typed.keys()]
    .filter(edge => typed[edge] !== null)
    .map(edge => {
      const {lengthM, gapM} = hasOneSlope
        ? correctionWithFreeSlope(chain, edge, drawn[edge] * scale)
        : correctionAtFixedAngles(laid, edge);
      return {edge, lengthM: roundLength(lengthM), gapLeft: gapM / laid.gapM};
    })
    .filter(({lengthM}) => isEdgeLength(lengthM));

  const best = leastBy(corrections, ({edge, lengthM, gapLeft}) => {
    // Favour a correction with the same digits, such as 2.54 for 2.45 or 24.5.
    const sameDigits = digitsOf(lengthM) === digitsOf(typed[edge]) ? 0.02 : 0;
    return (
      4 * gapLeft +
      unlike(lengthM, edge) -
      unlike(typed[edge], edge) -
      sameDigits
    );
  });
  return best && {edge: best.edge, lengthM: best.lengthM};
};
