// What a take-off would do to the job's draft quote, before it is saved.
import Big from 'big.js';
import {lineTotalOf, sumOf} from '../money/index.js';
import {perFile} from '../records/books.js';
import {mergeLines} from '../records/mergeLines.js';
import {pricedWithExtras} from '../workflow/quotes/extras.js';
import {isFromTakeOff} from './jobZones.js';
import {followLines, isTopUp, needsBehind} from './lines/follow.js';
import {takeOffIdFor} from './lines/takeOffIds.js';
import {takeOffPatches, withTakeOff} from './lines/takeOffLines.js';
import {pool, workingOf} from './needs.js';
import {checkSpare, countTiles} from './setout/index.js';

const NOTHING_CHOSEN = 'Choose a tile, labour or a material first.';

/**
 * `{takeOff, patches, rows, total, subtotal}`, or `{takeOff, problem}`. `rows` are its
 * lines, each `{line, working, needs}`; `total` is theirs, and `subtotal` the quote's.
 */
export const priceTakeOff = ({file, quote, fields}) => {
  const id = takeOffIdFor(file, quote, fields);
  const takeOff = {...fields, id};
  const patches = takeOffPatches({file, lines: quote.lines, takeOff});
  const merged = mergeLines(quote.lines, patches);
  if (merged.problem || patches.length === 0) {
    return {takeOff, problem: merged.problem ?? NOTHING_CHOSEN};
  }
  const after = withTakeOff(file, takeOff);
  const lines = followLines(after, merged.lines).map(entry => entry.line);
  const rows = lines
    .filter(line => isFromTakeOff(line, id))
    .map(line => {
      const needs = isTopUp(line) ? [] : needsBehind(after, line.source);
      return {line, needs, working: needs.length > 0 ? workingOf(needs) : ''};
    });
  return {
    takeOff,
    patches,
    rows,
    total: sumOf(rows.map(row => lineTotalOf(row.line))),
    subtotal: pricedWithExtras({lines, discount: quote.discount}, []).subtotal,
  };
};

// Laying out is the costly part, and most keystrokes leave the tiling as it was.
const lastCountOf = perFile(() => ({}));
const tilesTakenBy = ({zone, tiling}) => {
  const last = lastCountOf(zone);
  const key = JSON.stringify(tiling);
  if (last.key !== key) {
    Object.assign(last, {key, needed: countTiles(zone.faces, tiling).needed});
  }
  return last.needed;
};

/** The tile order among `rows` against what its set-outs take (`checkSpare`), or null with no tile. */
export const spareTilesIn = rows => {
  const row = rows.find(({needs}) => needs[0]?.product.kind === 'tile');
  if (!row) {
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
