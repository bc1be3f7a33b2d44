// Works out which cut pieces can share one tile. Each piece needs a factory edge for its
// joint, so a tile gives at most two, from opposite ends, and only if both are cut in the
// same direction.
import {GRAZE_M} from './pattern.js';

const SAW_LINES = [
  {x: 1, y: 0},
  {x: 0, y: 1},
  {x: Math.SQRT1_2, y: Math.SQRT1_2},
  {x: Math.SQRT1_2, y: -Math.SQRT1_2},
];

// The saw direction (`way`) that uses the least of the tile, and the fraction used (`share`).
const leastWastefulCut = ({tile, rings}) => {
  let best = {share: Infinity};
  SAW_LINES.forEach(({x, y}, way) => {
    const half = tile.halfX * Math.abs(x) + tile.halfY * Math.abs(y);
    let least = Infinity;
    let most = -Infinity;
    for (const ring of rings) {
      for (const point of ring) {
        const depth = (point.x - tile.x) * x + (point.y - tile.y) * y;
        least = Math.min(least, depth);
        most = Math.max(most, depth);
      }
    }
    const share = (half + Math.min(most, -least) - GRAZE_M) / (2 * half);
    if (share < best.share) {
      best = {share, way};
    }
  });
  // Turning a tile by 90° swaps the two directions in each pair. Herringbone's second tile
  // is its first one turned, and a square tile can be turned either way.
  const pair = Math.floor(best.way / 2);
  const isTurned = tile.halfX < tile.halfY;
  const side = tile.halfX === tile.halfY ? 0 : (best.way + isTurned) % 2;
  return {share: best.share, way: pair * 2 + side};
};

// Counts the pairs that fit in one tile. Matching the largest piece with the smallest gives
// the most pairs.
const pairsAmong = shares => {
  shares.sort((a, b) => a - b);
  let pairs = 0;
  for (let large = shares.length - 1; large > pairs; large--) {
    if (shares[large] + shares[pairs] <= 1) {
      pairs++;
    }
  }
  return pairs;
};

/** How many tiles these cuts are taken from. */
export const tilesForCuts = cuts => {
  const byWay = SAW_LINES.map(() => []);
  for (const cut of cuts) {
    const {share, way} = leastWastefulCut(cut);
    byWay[way].push(share);
  }
  return byWay.reduce((left, each) => left - pairsAmong(each), cuts.length);
};
