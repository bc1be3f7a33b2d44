// Tells a slip of the finger from a room that is out of square.
import {total} from '../clipping.js';
import {isEdgeLength, roundLength} from '../measureArea.js';
import {cross, dot, leastBy, offStep} from '../vectors.js';
import {easeChain} from './chain.js';
import {edgesIn} from './slants.js';

// Real walls miss by a few centimetres. Corners drawn freehand miss by more,
// because their angles were only ever a guess.
const REAL_GAP_M = 0.12;
const REAL_SHARE = {snapped: 0.012, freehand: 0.08};
// Trying each edge in turn costs a fitting apiece.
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

// A cure is the length at which one edge comes nearest to closing the gap, and the gap that it leaves.
const cureAsLaid = ({points, directions, lengths}, edge) => {
  const gap = points[lengths.length];
  return {
    lengthM: lengths[edge] - dot(gap, directions[edge]),
    gapM: Math.abs(cross(gap, directions[edge])),
  };
};

const cureWithSwing = (chain, edge, drawnM) => {
  const {lengths, gapM} = easeChain(
    {
      ...chain,
      lengths: chain.lengths.map((each, i) => (i === edge ? drawnM : each)),
      slack: [...chain.slack, edge],
      diagonals: [],
    },
    {mayBend: false},
  );
  return {lengthM: lengths[edge], gapM};
};

/**
 * The typed edge that would close the gap alone and, so corrected, look most
 * like the drawing: `{edge, lengthM}`, or null where no one edge explains it.
 */
export const likeliestSlip = (drawn, typed, chain, laid) => {
  const ratios = typed
    .flatMap((lengthM, i) => (lengthM === null ? [] : [lengthM / drawn[i]]))
    .sort((a, b) => a - b);
  const middle = (ratios.length - 1) / 2;
  const scale = Math.sqrt(
    ratios[Math.floor(middle)] * ratios[Math.ceil(middle)],
  );
  const unlike = (lengthM, i) => Math.abs(Math.log(lengthM / drawn[i] / scale));

  // A lone slope would otherwise be blamed for every slip, as the gap always lies along it.
  const hasOneSlope =
    chain.slants.length === 1 && drawn.length <= MOST_EDGES_TRIED;
  const cures = [...typed.keys()]
    .filter(edge => typed[edge] !== null)
    .map(edge => {
      const {lengthM, gapM} = hasOneSlope
        ? cureWithSwing(chain, edge, drawn[edge] * scale)
        : cureAsLaid(laid, edge);
      return {edge, lengthM: roundLength(lengthM), gapLeft: gapM / laid.gapM};
    })
    .filter(({lengthM}) => isEdgeLength(lengthM));

  const best = leastBy(cures, ({edge, lengthM, gapLeft}) => {
    // Swapped digits and a misplaced point keep the same digits.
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
