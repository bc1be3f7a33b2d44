// A right angle is drawn on purpose, but the angle of a slope, a splay or a cut
// corner is only a guess, which the lengths put right. A slant is a list of
// `{edge, sense}` that swing together, each the way of its sense.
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
// Less than this is as well explained by a slip in a room that is out of square.
const PLAINLY_LONGER_M = 0.025;

export const isSquare = angle =>
  Math.abs(offStep(angle, RIGHT_ANGLE)) < SQUARE_WITHIN;

/** From level, between 0 and a right angle. */
export const pitchOf = heading => Math.abs(offStep(heading, Math.PI));

const senseOf = heading => (Math.sin(2 * heading) < 0 ? -1 : 1);

export const edgesIn = slants => slants.flat().map(({edge}) => edge);

/** Slanted edges that are square to each other, like a notch in a splay, swing as one. */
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
    // The peak of a gable is a right angle only by chance.
    const isPeak =
      run.length === 2 && Math.cos(heading - after(headings, first)) < 0.5;
    return isPeak ? parts.map(part => [part]) : [parts];
  });
};

/** The chain with each pair of equal slants that mirror each other, as in a bay, kept at one pitch. */
export const withTwinsTied = chain => {
  const {lengths, slack} = chain;
  const headings = [...chain.headings];
  const isLone = slant => slant.length === 1 && !slack.includes(slant[0].edge);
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
 * A wall under stairs that was drawn as a rectangle: the slant that closes its
 * four typed sides as no change to one length could, in a list, or none.
 */
export const slopeDrawnSquare = ({lengths, slack}, {points, directions}) => {
  if (lengths.length !== 4 || slack.length) {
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
 * Whether a typed slant has swung further than a rough drawing explains. One
 * slope among four sides may go anywhere, since the other three check it.
 */
export const hasSwungWild = ({headings, slack, slants}, laid) =>
  (slants.length > 1 || headings.length > 4) &&
  edgesIn(slants).some(
    edge =>
      !slack.includes(edge) &&
      Math.abs(laid.headings[edge] - headings[edge]) >
        toRadians(10) + Math.abs(offStep(headings[edge], RIGHT_ANGLE)) / 2,
  );
