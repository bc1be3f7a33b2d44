// A right angle is drawn on purpose, but the drawn angle of a slope, a splay or a cut
// corner is only a guess, which the typed lengths correct.

/**
 * @typedef {{edge: number, sense: 1 | -1}[]} Slant
 * Edges that rotate together. `sense` is the direction in which each one turns.
 * @example [{edge: 1, sense: -1}, {edge: 3, sense: 1}] // the two sides of a bay
 */

import {after, before} from '../polygons.js';
import {
  cross,
  distance,
  leastBy,
  offStep,
  stepFrom,
  toRadians,
} from '../vectors.js';

const RIGHT_ANGLE = Math.PI / 2;
const SQUARE_WITHIN = toRadians(3);
const TAPE_M = 0.02;
const MIRRORED_WITHIN = toRadians(20);
// A smaller mismatch could just as well be a typo in a room that is out of square.
const PLAINLY_LONGER_M = 0.025;

export const isSquare = angle =>
  Math.abs(offStep(angle, RIGHT_ANGLE)) < SQUARE_WITHIN;

/** The angle from horizontal, between 0 and a right angle. */
export const pitchOf = heading => Math.abs(offStep(heading, Math.PI));

const senseOf = heading => (Math.sin(2 * heading) < 0 ? -1 : 1);

export const edgesIn = slants => slants.flat().map(({edge}) => edge);

/**
 * Groups the slanted edges into Slants. Neighbours at right angles to each other, like a
 * notch in a splayed wall, rotate together.
 */
export const slantsOf = headings => {
  const joinsLast = headings.map(
    (heading, i) =>
      !isSquare(heading) &&
      !isSquare(before(headings, i)) &&
      isSquare(heading - before(headings, i)),
  );
  return headings.flatMap((heading, first) => {
    if (isSquare(heading) || joinsLast[first]) {
      return [];
    }
    const run = [first];
    while (after(joinsLast, run[run.length - 1])) {
      run.push((first + run.length) % headings.length);
    }
    const parts = run.map(edge => ({edge, sense: 1}));
    // A gable's peak may happen to be a right angle, but its two sides rotate separately.
    const isPeak =
      run.length === 2 && Math.cos(heading - after(headings, first)) < 0.5;
    return isPeak ? parts.map(part => [part]) : [parts];
  });
};

/**
 * Joins each pair of equal, mirrored slants (the sides of a bay) into one Slant, so that
 * they keep the same pitch.
 */
export const withMirroredPairsTied = chain => {
  const {lengths, untyped} = chain;
  const headings = [...chain.headings];
  const isLone = slant =>
    slant.length === 1 && !untyped.includes(slant[0].edge);
  const unlike = (a, b) =>
    Math.abs(lengths[a] - lengths[b]) <= TAPE_M &&
    senseOf(headings[a]) !== senseOf(headings[b])
      ? Math.abs(pitchOf(headings[a]) - pitchOf(headings[b]))
      : Infinity;
  const slants = chain.slants.filter(slant => !isLone(slant));
  let waiting = edgesIn(chain.slants.filter(isLone));
  while (waiting.length) {
    const [first, ...others] = waiting;
    const twin = leastBy(others, edge => unlike(first, edge), MIRRORED_WITHIN);
    const edges = twin === null ? [first] : [first, twin];
    waiting = others.filter(edge => edge !== twin);
    const pitch =
      edges.reduce((sum, edge) => sum + pitchOf(headings[edge]), 0) /
      edges.length;
    const slant = edges.map(edge => ({edge, sense: senseOf(headings[edge])}));
    slant.forEach(({edge, sense}) => {
      headings[edge] += sense * (pitch - pitchOf(headings[edge]));
    });
    slants.push(slant);
  }
  return {...chain, headings, slants};
};

/**
 * Detects a sloping wall, such as one under stairs, that was drawn as a rectangle: its four
 * typed sides close if one of them rotates, but not if one length is corrected. Returns a
 * list with that Slant, or an empty list.
 */
export const slopeDrawnSquare = ({lengths, untyped}, {points, directions}) => {
  if (lengths.length !== 4 || untyped.length) {
    return [];
  }
  const gap = points[4];
  const leftByOneLength = Math.min(
    ...directions.map(along => Math.abs(cross(gap, along))),
  );
  const leftBySwinging = edge => {
    const reach = stepFrom(points[0], directions[edge], lengths[edge]);
    return Math.abs(distance(gap, reach) - lengths[edge]);
  };
  const edge = leastBy(
    [...lengths.keys()],
    leftBySwinging,
    Math.min(TAPE_M, leftByOneLength / 8),
  );
  return edge === null || leftByOneLength < PLAINLY_LONGER_M
    ? []
    : [[{edge, sense: 1}]];
};

/**
 * Whether a typed slant has rotated further than rough drawing can explain. A single slope
 * in a four-sided shape may take any angle, since the other three sides check it.
 */
export const hasTurnedTooFar = ({headings, untyped, slants}, laid) =>
  (slants.length > 1 || headings.length > 4) &&
  edgesIn(slants).some(
    edge =>
      !untyped.includes(edge) &&
      Math.abs(laid.headings[edge] - headings[edge]) >
        toRadians(10) + Math.abs(offStep(headings[edge], RIGHT_ANGLE)) / 2,
  );
