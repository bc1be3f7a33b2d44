// An outline as a chain of edges, each a heading and a length, that is eased
// until its ends meet and its diagonals are as typed. The unknowns are the
// stretch of each untyped edge (a logarithm, so that none can turn inside out),
// the swing of each slant and, where allowed, the bend at each corner. Each round
// takes the smallest unknowns that satisfy the conditions as they look from where
// the chain is.
import {SKETCH_LIMITS} from '../limits.js';
import {cross, directionOf, distance, dot, minus, towards} from '../vectors.js';
import {solveLinear, sumOfProducts} from './solveLinear.js';

const ROUNDS = 60;
// After this many rounds the chain stops seeking the least change and only closes.
const SEEKING_ROUNDS = 12;
const LARGEST_STEP = 0.6;
// How far each kind of condition may give. Spare diagonals never agree to the
// millimetre, so they give way to the sides.
const RIGID = 1e-11;
const DIAGONAL_GIVE = 1e-7;
// Slants that are near parallel would swing a long way to close a small gap.
// This holds them back, and leaves that gap for the corners.
const SWING_DAMPING = 0.01;

const layChain = ({headings, lengths, slack, slants}, unknowns) => {
  const sized = [...lengths];
  slack.forEach((edge, k) => {
    sized[edge] *= Math.exp(unknowns[k]);
  });
  const swung = [...headings];
  slants.forEach((slant, k) =>
    slant.forEach(({edge, sense}) => {
      swung[edge] += sense * unknowns[slack.length + k];
    }),
  );
  const bends = unknowns.slice(slack.length + slants.length);
  const points = [{x: 0, y: 0}];
  const directions = [];
  let bent = 0;
  swung.forEach((heading, i) => {
    bent += i ? (bends[i] ?? 0) : 0;
    const along = towards(heading + bent);
    directions.push(along);
    points.push({
      x: points[i].x + along.x * sized[i],
      y: points[i].y + along.y * sized[i],
    });
  });
  return {points, directions, headings: swung, lengths: sized, bends};
};

// How the reach from one corner to a later one, measured along `axis`, answers
// to each unknown.
const slopesOf = (chain, laid, from, to, axis) => [
  ...chain.slack.map(edge =>
    edge >= from && edge < to
      ? dot(laid.directions[edge], axis) * laid.lengths[edge]
      : 0,
  ),
  ...chain.slants.map(slant =>
    slant.reduce(
      (sum, {edge, sense}) =>
        edge >= from && edge < to
          ? sum +
            sense * cross(laid.directions[edge], axis) * laid.lengths[edge]
          : sum,
      0,
    ),
  ),
  ...laid.bends.map((_, corner) =>
    corner > from && corner < to
      ? cross(minus(laid.points[to], laid.points[corner]), axis)
      : 0,
  ),
];

const conditionsOf = (chain, laid) => {
  const count = chain.lengths.length;
  const closing = [
    {x: 1, y: 0},
    {x: 0, y: 1},
  ].map(axis => ({
    miss: dot(laid.points[count], axis),
    slopes: slopesOf(chain, laid, 0, count, axis),
    give: RIGID,
  }));
  const spans = chain.diagonals.map(({from, to, lengthM}) => {
    const [start, end] = from < to ? [from, to] : [to, from];
    const axis = directionOf(laid.points[start], laid.points[end]);
    return {
      miss: distance(laid.points[start], laid.points[end]) - lengthM,
      slopes: slopesOf(chain, laid, start, end, axis),
      give: DIAGONAL_GIVE,
    };
  });
  // The corners of a closed outline turn once round, however they bend.
  const turning = {
    miss: laid.bends.reduce((sum, bend) => sum + bend, 0),
    slopes: [
      ...[...chain.slack, ...chain.slants].map(() => 0),
      ...laid.bends.map(() => 1),
    ],
    give: RIGID,
  };
  return [...closing, ...spans, turning];
};

// How hard each condition must pull for the unknowns to move it as `wanted`.
const pullsFor = (conditions, ease, damping = 0) => {
  const eased = conditions.map(({slopes}) => slopes.map((s, k) => s * ease[k]));
  const matrix = conditions.map(({slopes, give}, i) =>
    eased.map((row, j) => {
      const sum = sumOfProducts(slopes, row);
      return i === j ? sum * (1 + 1e-13) + give + damping : sum;
    }),
  );
  return wanted => solveLinear(matrix, wanted);
};

const slopesAt = (conditions, k) => conditions.map(({slopes}) => slopes[k]);

const reachOf = (slant, lengths) =>
  slant.reduce((sum, {edge}) => sum + lengths[edge], 0);

/**
 * Eases `{headings, lengths, slack, slants, diagonals}`, where `slack` lists the
 * untyped edges. Gives the chain as laid, with `gapM` between its ends.
 */
export const easeChain = (chain, {mayBend}) => {
  const {lengths, slack, slants} = chain;
  const longest = Math.max(...lengths);
  const floors = slack.map(edge =>
    Math.log(SKETCH_LIMITS.shortestEdgeM / lengths[edge]),
  );
  const ease = [
    ...slack.map(edge => longest / lengths[edge]),
    ...slants.map(slant => longest / reachOf(slant, lengths)),
    ...(mayBend ? lengths.map(() => 0.1) : []),
  ];
  const damping = mayBend
    ? 0
    : SWING_DAMPING * longest * reachOf(slants.flat(), lengths);
  let unknowns = ease.map(() => 0);
  let laid = layChain(chain, unknowns);

  for (let round = 0; round < ROUNDS && ease.length; round++) {
    const conditions = conditionsOf(chain, laid);
    const undone = unknowns.map((value, k) =>
      round < SEEKING_ROUNDS && !damping && ease[k] ? value : 0,
    );
    const pulls = pullsFor(
      conditions,
      ease,
      damping,
    )(conditions.map(({slopes, miss}) => sumOfProducts(slopes, undone) - miss));
    const step = undone.map(
      (value, k) =>
        ease[k] * sumOfProducts(slopesAt(conditions, k), pulls) - value,
    );
    const largest = Math.max(...step.map(Math.abs));
    if (!(largest > 1e-10)) {
      break;
    }
    const share = Math.min(1, LARGEST_STEP / largest);
    unknowns = unknowns.map((value, k) => value + step[k] * share);
    for (let k = 0; k < floors.length; k++) {
      if (unknowns[k] < floors[k]) {
        unknowns[k] = floors[k];
        ease[k] = 0;
      }
    }
    laid = layChain(chain, unknowns);
  }

  return {
    ...laid,
    gapM: distance(laid.points[0], laid.points[lengths.length]),
    isSqueezed: ease.includes(0),
    diagonalMisses: chain.diagonals.map(({from, to, lengthM}) =>
      Math.abs(distance(laid.points[from], laid.points[to]) - lengthM),
    ),
  };
};

/** The untyped edges that the typed ones leave only one length for. */
export const workedOutEdges = (chain, laid) => {
  const conditions = conditionsOf(chain, {...laid, bends: []});
  const ease = [
    ...chain.slack.map(edge => laid.lengths[edge] ** -2),
    ...chain.slants.map(slant => reachOf(slant, laid.lengths) ** -2),
  ];
  const pullsOn = pullsFor(conditions, ease);
  // An edge is fixed when no other, and no guessed angle, can stand in for any of its stretch.
  return chain.slack.filter((_, k) => {
    const slopes = slopesAt(conditions, k);
    return ease[k] * sumOfProducts(slopes, pullsOn(slopes)) > 0.995;
  });
};
