// A draft's lines, from its choices, what was typed over them, and the lines typed by hand.
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {handLinesOf, isMeasured, measuredHandLine} from './handLines.js';
import {zoneAt} from './jobZones.js';
import {topUpsOf} from './minimumCharges.js';
import {overridden, withOverrides} from './overrides.js';
import {byId, chargedPartsOf, slotOf} from './parts.js';
import {pooledLinesOf} from './pooling.js';
import {basisIn} from './priceList.js';

/** Whether a draft has choices or overrides, so that its stored `lines` are not the full list. */
export const hasDerivedLines = draft =>
  chargedPartsOf(draft).length > 0 || draft.overrides.length > 0;

const entryOf = memoizeByRef(({line: plain, seenQty, ...entry}) => {
  const {measuredQty, override} = entry;
  const line = overridden(plain, override);
  const hasMoved =
    measuredQty !== null &&
    !line.source.fixedQty &&
    ![seenQty, override.quantity?.measured].includes(measuredQty);
  return {
    ...entry,
    line,
    wasQty: hasMoved ? seenQty : null,
    isAdrift: isMeasured(line) && measuredQty === null,
  };
});

// An extra stores the parts that it replaces, not the lines, so that it survives a change
// of tile. This maps them back to line ids. A part that no longer exists is ignored if the
// extra still replaces the same slot in another room.
const withReplacedLines = entries => {
  const lineIds = new Map(
    entries.flatMap(({line, parts}) => parts.map(({id}) => [id, line.id])),
  );
  return entries.map(entry => {
    const named = entry.line.replaces;
    const found = named.filter(id => lineIds.has(id)).map(slotOf);
    const replaces = named
      .filter(id => lineIds.has(id) || !found.includes(slotOf(id)))
      .map(id => lineIds.get(id) ?? id);
    return named.length > 0
      ? {...entry, line: {...entry.line, replaces: [...new Set(replaces)]}}
      : entry;
  });
};

const byPosition = ({line: a}, {line: b}) =>
  a.position - b.position || (a.id < b.id ? -1 : 1);

const UNMEASURED = {
  parts: [],
  needs: [],
  measuredQty: null,
  wasQty: null,
  isAdrift: false,
};

const derive = memoizeByRef(
  (lines, choices, parts, overrides, areas, products) => {
    const byHand = handLinesOf({lines, choices, parts});
    const draft = {lines: byHand, choices, parts};
    const typed = byId(overrides);
    const pooled = pooledLinesOf(
      {areas, products},
      draft,
      byHand.map(({id}) => id),
    );
    const entries = withReplacedLines(
      [
        ...withOverrides(pooled, typed),
        ...byHand.map(line =>
          measuredHandLine(
            line,
            line.source?.areaId ? zoneAt({areas}, line.source) : null,
            products,
            typed.get(line.id),
          ),
        ),
      ].map(entry => entryOf(entry)),
    ).sort(byPosition);
    const topUps = topUpsOf(entries.map(entry => entry.line));
    return entries.flatMap(entry => {
      const line = topUps.get(entry.line.id);
      return line ? [entry, {line, ...UNMEASURED}] : [entry];
    });
  },
);

/**
 * A draft's lines, each with its pricing details. `wasQty` is the previous quantity, if a
 * remeasure or a price list edit has changed it. `isAdrift` means that its area has been
 * deleted. A line added by hand has no `parts`.
 *
 * @typedef {object} Entry
 * @example {line: Line, parts: [Part], needs: [Need], override: Override, measuredQty: 14,
 *   wasQty: 12, isAdrift: false}
 */
export const entriesOf = ({areas, products}, draft) =>
  derive(
    draft.lines,
    draft.choices,
    draft.parts,
    draft.overrides,
    areas,
    products,
  );

/** A draft's lines as they would be sent now. */
export const draftLinesOf = (recordIndex, draft) =>
  entriesOf(basisIn(recordIndex, draft.jobId), draft).map(entry => entry.line);
