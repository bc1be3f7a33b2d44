// Whether a tile order leaves enough spare once its zones are set out.
import Big from 'big.js';
import {sumOf} from '../money/index.js';
import {tilesForSkirting} from '../tiling/cutPieces.js';
import {checkSpare, countTiles, hasSetOut} from '../tiling/index.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {tilingOf} from './choices.js';
import {pool} from './needs.js';

// Caches each zone's tile count, because laying out is slow and most keystrokes do not
// change the tiling.
const lastCountOf = memoizeByRef(() => ({}));
const tilesTakenBy = ({zone, tile, part}) => {
  const tiling = tilingOf({...part.choices, tile});
  const last = lastCountOf(zone);
  const key = JSON.stringify(tiling);
  if (last.key !== key) {
    Object.assign(last, {key, needed: countTiles(zone.faces, tiling).needed});
  }
  return last.needed * zone.count + tilesForSkirting(zone, tile);
};

/**
 * Compares the tiles ordered in `rows` with the number that the set-outs need (see
 * `checkSpare`). Null if there is no tile or set-out.
 */
export const spareTilesIn = rows => {
  const row = rows.find(({needs}) => needs[0]?.product.kind === 'tile');
  const isLaidOut = ({part}) => hasSetOut(part.choices.tiling);
  if (!row?.needs.every(isLaidOut)) {
    return null;
  }
  const {line, needs} = row;
  const {tilesPerBox} = needs[0].product;
  const isFixed = line.source.fixedQty;
  const boxes = isFixed
    ? Big(line.qty)
        .div(line.source.pack.holds)
        .round(0, Big.roundDown)
        .toNumber()
    : pool(needs).packs;
  const needed = sumOf(needs.map(tilesTakenBy));
  return {
    ...checkSpare({needed, ordered: boxes * tilesPerBox, tilesPerBox}),
    isFixed,
  };
};
