// Tells a slip of the finger from a room that is out of square.
import {total} from '../clipping.js';
import {isEdgeLength, roundLength} from '../measureArea.js';
import {cross, dot, leastBy, offStep} from '../vectors.js';

// Real walls miss by a few centimetres. Corners drawn freehand miss by more,
// because their angles were only ever a guess.
const REAL_GAP_M = 0.12;
const REAL_SHARE = {snapped: 0.012, freehand: 0.08};

export const isGapTooLarge = ({headings}, {gapM, lengths}) => {
  const isSnapped = headings.every(
    heading => Math.abs(offStep(heading - headings[0], Math.PI / 4)) < 0.02,
  );
  const share = isSnapped ? REAL_SHARE.snapped : REAL_SHARE.freehand;
  return gapM > Math.max(REAL_GAP_M, share * total(lengths));
};

const digitsOf = metres =>
  [...String(Math.round(metres * 1000)).replace(/0/g, '')].sort().join('');

/**
 * The typed edge that would close the gap alone and, so corrected, look most
 * like the drawing: `{edge, lengthM}`, or null where no one edge explains it.
 */
export const likeliestSlip = (drawn, typed, laid) => {
  const gap = laid.points[drawn.length];
  const ratios = typed
    .flatMap((lengthM, i) => (lengthM === null ? [] : [lengthM / drawn[i]]))
    .sort((a, b) => a - b);
  const middle = (ratios.length - 1) / 2;
  const scale = Math.sqrt(
    ratios[Math.floor(middle)] * ratios[Math.ceil(middle)],
  );
  const unlike = (lengthM, i) => Math.abs(Math.log(lengthM / drawn[i] / scale));

  const cures = laid.directions
    .map((along, edge) => ({
      edge,
      lengthM: roundLength(typed[edge] - dot(gap, along)),
    }))
    .filter(({edge, lengthM}) => typed[edge] !== null && isEdgeLength(lengthM));

  return leastBy(cures, ({edge, lengthM}) => {
    const gapLeft = Math.abs(cross(gap, laid.directions[edge])) / laid.gapM;
    // Swapped digits and a misplaced point keep the same digits.
    const sameDigits = digitsOf(lengthM) === digitsOf(typed[edge]) ? 0.02 : 0;
    return (
      4 * gapLeft +
      unlike(lengthM, edge) -
      unlike(typed[edge], edge) -
      sameDigits
    );
  });
};
