// The solver behind fitLengths. It treats an outline as a chain of edges, and adjusts them
// until the chain's ends meet and its diagonals have their typed lengths.
//
// The unknowns are the stretch of each untyped edge (as a logarithm, so that no length can
// go negative), the rotation of each slant and, where allowed, the bend at each corner.
// Each round linearises the conditions at the current shape and takes the smallest weighted
// unknowns that satisfy them (the Gauss-Newton method).

/**
 * @typedef {object} Chain
 * @property {number[]} headings Each edge's direction, in radians.
 * @property {number[]} lengths Each edge's starting length, in metres.
 * @property {number[]} untyped The indexes of the edges whose lengths may change.
 * @property {Slant[]} slants The edges whose directions may change.
 * @property {{from: number, to: number, lengthM: number}[]} diagonals
 * @example {headings: [0, 1.57, 3.14, -1.57], lengths: [3, 2, 3, 2], untyped: [2, 3],
 *   slants: [], diagonals: []}
 */

import {SKETCH_LIMITS} from '../limits.js';
import {cross, directionOf, distance, dot, minus, towards} from '../vectors.js';
import {solveLinear, sumOfProducts} from './solveLinear.js';

const ROUNDS = 60;
// After this many rounds, stop looking for the smallest change and only close the gap.
const MINIMISING_ROUNDS = 12;
const LARGEST_STEP = 0.6;
// How soft each kind of condition is. Extra diagonals never agree to the millimetre, so
// they are softer than the condition that the sides must close.
const RIGID = 1e-11;
const DIAGONAL_SOFTNESS = 1e-7;
// Nearly parallel slants would have to rotate a long way to close a small gap. Damping
// limits that, and leaves the gap to be closed by bending the corners.
const SWING_DAMPING = 0.01;

const layChain = ({headings, lengths, untyped, slants}, unknowns) => {
  const sized = [...lengths];
  untyped.forEach((edge, k) => {
    sized[edge] *= Math.exp(unknowns[k]);
  });
  const swung = [...headings];
  slants.forEach((slant, k) =>
    slant.forEach(({edge, sense}) => {
      swung[edge] += sense * unknowns[untyped.length + k];
    }),
  );
  const bends = unknowns.slice(untyped.length + slants.length);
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

// The derivative, with respect to each unknown, of the distance along `axis` from corner
// `from` to the later corner `to`.
const derivativesOf = (chain, laid, from, to, axis) => [
  ...chain.untyped.map(edge =>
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
    residual: dot(laid.points[count], axis),
    derivatives: derivativesOf(chain, laid, 0, count, axis),
    softness: RIGID,
  }));
  const spans = chain.diagonals.map(({from, to, lengthM}) => {
    const [start, end] = from < to ? [from, to] : [to, from];
    const axis = directionOf(laid.points[start], laid.points[end]);
    return {
      residual: distance(laid.points[start], laid.points[end]) - lengthM,
      derivatives: derivativesOf(chain, laid, start, end, axis),
      softness: DIAGONAL_SOFTNESS,
    };
  });
  // A closed outline turns through 360° in all, so the bends must add up to zero.
  const turning = {
    residual: laid.bends.reduce((sum, bend) => sum + bend, 0),
    derivatives: [
      ...[...chain.untyped, ...chain.slants].map(() => 0),
      ...laid.bends.map(() => 1),
    ],
    softness: RIGID,
  };
  return [...closing, ...spans, turning];
};

// Returns a function that solves for the Lagrange multipliers which change the conditions
// by the `wanted` amounts.
const multiplierSolver = (conditions, weights, damping = 0) => {
  const weighted = conditions.map(({derivatives}) =>
    derivatives.map((s, k) => s * weights[k]),
  );
  const matrix = conditions.map(({derivatives, softness}, i) =>
    weighted.map((row, j) => {
      const sum = sumOfProducts(derivatives, row);
      return i === j ? sum * (1 + 1e-13) + softness + damping : sum;
    }),
  );
  return wanted => solveLinear(matrix, wanted);
};

const derivativesAt = (conditions, k) =>
  conditions.map(({derivatives}) => derivatives[k]);

const reachOf = (slant, lengths) =>
  slant.reduce((sum, {edge}) => sum + lengths[edge], 0);

/**
 * Solves a Chain. Returns its adjusted points, headings and lengths, and `gapM`, the
 * distance left between its ends.
 */
export const solveChain = (chain, {mayBend}) => {
  const {lengths, untyped, slants} = chain;
  const longest = Math.max(...lengths);
  const floors = untyped.map(edge =>
    Math.log(SKETCH_LIMITS.shortestEdgeM / lengths[edge]),
  );
  const weights = [
    ...untyped.map(edge => longest / lengths[edge]),
    ...slants.map(slant => longest / reachOf(slant, lengths)),
    ...(mayBend ? lengths.map(() => 0.1) : []),
  ];
  const damping = mayBend
    ? 0
    : SWING_DAMPING * longest * reachOf(slants.flat(), lengths);
  let unknowns = weights.map(() => 0);
  let laid = layChain(chain, unknowns);

  for (let round = 0; round < ROUNDS && weights.length; round++) {
    const conditions = conditionsOf(chain, laid);
    const undone = unknowns.map((value, k) =>
      round < MINIMISING_ROUNDS && !damping && weights[k] ? value : 0,
    );
    const multipliers = multiplierSolver(
      conditions,
      weights,
      damping,
    )(
      conditions.map(
        ({derivatives, residual}) =>
          sumOfProducts(derivatives, undone) - residual,
      ),
    );
    const step = undone.map(
      (value, k) =>
        weights[k] * sumOfProducts(derivativesAt(conditions, k), multipliers) -
        value,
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
        weights[k] = 0;
      }
    }
    laid = layChain(chain, unknowns);
  }

  return {
    ...laid,
    gapM: distance(laid.points[0], laid.points[lengths.length]),
    isSqueezed: weights.includes(0),
    diagonalMisses: chain.diagonals.map(({from, to, lengthM}) =>
      Math.abs(distance(laid.points[from], laid.points[to]) - lengthM),
    ),
  };
};

/** The untyped edges whose lengths follow from the typed ones. */
export const workedOutEdges = (chain, laid) => {
  const conditions = conditionsOf(chain, {...laid, bends: []});
  const weights = [
    ...chain.untyped.map(edge => laid.lengths[edge] ** -2),
    ...chain.slants.map(slant => reachOf(slant, laid.lengths) ** -2),
  ];
  const multipliersFor = multiplierSolver(conditions, weights);
  // An edge is determined if no other untyped edge, and no slant, could make up for a
  // change in its length.
  return chain.untyped.filter((_, k) => {
    const derivatives = derivativesAt(conditions, k);
    return (
      weights[k] * sumOfProducts(derivatives, multipliersFor(derivatives)) >
      0.995
    );
  });
};
