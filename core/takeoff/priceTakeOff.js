// What a take-off would do to the job's draft quote, before it is saved.
import {lineTotalOf, sumOf} from '../money/index.js';
import {mergeLines} from '../records/mergeLines.js';
import {followLines, isTopUp, needsBehind} from './lines/follow.js';
import {takeOffPatches, withTakeOff} from './lines/takeOffLines.js';
import {pool, workingOf} from './needs.js';
import {checkSpare, countTiles} from './setout/index.js';

/**
 * `{patches, lines, rows, total}`, or `{problem}`. `lines` are the whole draft's;
 * `rows` are this take-off's, each `{line, working, needs}`, and `total` is theirs.
 */
export const priceTakeOff = ({file, lines, takeOff, newId}) => {
  const patches = takeOffPatches({file, lines, takeOff, newId});
  const merged = mergeLines(lines, patches);
  if (merged.problem) {
    return merged;
  }
  const after = withTakeOff(file, takeOff);
  const all = followLines(after, merged.lines).map(entry => entry.line);
  const rows = all
    .filter(line => line.source?.takeOffIds.includes(takeOff.id))
    .map(line => {
      const needs = isTopUp(line) ? [] : needsBehind(after, line.source);
      return {line, needs, working: needs.length > 0 ? workingOf(needs) : ''};
    });
  return {
    patches,
    lines: all,
    rows,
    total: sumOf(rows.map(row => lineTotalOf(row.line))),
  };
};

/** Sets a tile line's order against what its set-outs really take (`checkSpare`). */
export const spareTilesOn = ({line, needs}) => {
  const {tilesPerBox} = needs[0].product;
  const boxes = line.source.fixedQty
    ? Math.floor(line.qty / line.source.pack.holds)
    : pool(needs).packs;
  const needed = sumOf(
    needs.map(({zone, tiling}) => countTiles(zone.faces, tiling).needed ?? 0),
  );
  return checkSpare({needed, ordered: boxes * tilesPerBox, tilesPerBox});
};
