// A draft's lines, from its choices, what was typed over them, and the lines typed by hand.
import {isSent} from '../records/draftType.js';
import {CALCULATORS, measureOf} from '../tiling/calculators.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {zoneAt} from './jobZones.js';
import {isTopUp, topUpsOf} from './minimumCharges.js';
import {wordedFor} from './newLines.js';
import {byId, chargedPartsOf, lineIdOf, slotOf} from './parts.js';
import {pooledLinesOf} from './pooling.js';
import {basisIn} from './priceList.js';

export const isMeasured = ({source}) =>
  Boolean(source && (source.kind === 'takeOff' || source.areaId));

/** Whether a draft's `lines` alone are not the whole of it. */
export const hasDerivedLines = draft =>
  chargedPartsOf(draft).length > 0 || draft.overrides.length > 0;

/** The lines that were added by hand. A sent quote's `lines` hold those of its choices too. */
export const handLinesOf = draft => {
  const parts = chargedPartsOf(draft);
  const partIds = new Set(parts.map(part => part.id));
  const lineIds = new Set(parts.map(lineIdOf));
  const isDerived = ({id, source}) =>
    (source?.kind === 'takeOff' && lineIds.has(id)) ||
    source?.partIds?.some(partId => partIds.has(partId));
  const partsOn = lineId =>
    byId(draft.lines)
      .get(lineId)
      ?.source?.partIds?.filter(id => partIds.has(id)) ??
    parts.filter(part => lineIdOf(part) === lineId).map(part => part.id);
  const asStored = id => (partsOn(id).length > 0 ? partsOn(id) : id);
  return draft.lines
    .filter(line => !isTopUp(line) && !isDerived(line))
    .map(line =>
      line.replaces.length > 0
        ? {...line, replaces: line.replaces.flatMap(asStored)}
        : line,
    );
};

const qtyIn = (zone, source) => {
  if (source.kind === 'area') {
    return zone.areaM2;
  }
  const {answer, qtyOf, measure} = CALCULATORS[source.calculator] ?? {};
  const result = answer?.({
    ...source.figures,
    [measure]: measureOf(zone, measure),
  });
  return !result || result.problem ? null : qtyOf(result);
};

// A minimum of 0 has been waived.
const withListedMinimum = (line, products) => {
  const {source} = line;
  const rate = source?.minimumCharge !== 0 && products?.get(line.sourceId);
  return source && rate?.kind === 'labour'
    ? {...line, source: {...source, minimumCharge: rate.minimumCharge || null}}
    : line;
};

const measuredHandLine = memoizeByRef((stored, zone, products, override) => {
  const {source} = stored;
  const measuredQty = zone && qtyIn(zone, source);
  const seenQty = override?.seenQty ?? stored.qty;
  const room = zone && !source.fixedRoom ? zone.room : stored.room;
  const line = withListedMinimum(stored, products);
  return {
    line: isMeasured(line)
      ? {...line, room, qty: measuredQty ?? seenQty}
      : line,
    parts: [],
    needs: [],
    measuredQty,
    seenQty,
    override: {
      ...override,
      quantity:
        override?.quantity ??
        (source?.fixedQty
          ? {qty: stored.qty, measured: source.measuredWhenTyped}
          : null),
    },
  };
});

const withoutNulls = item =>
  Object.fromEntries(Object.entries(item ?? {}).filter(([, x]) => x !== null));

const typedOver = memoizeByRef((entry, whole, own) => {
  const override = {...whole, ...withoutNulls(own)};
  const isForIt = entry.parts.some(({id}) =>
    override.quantity?.partIds.includes(id),
  );
  return isForIt ? {...entry, override} : withoutQuantity({...entry, override});
});

const withoutQuantity = entry => ({
  ...entry,
  override: {...entry.override, quantity: null},
});

// A line that a race has split starts with what was typed on the whole. A quantity is
// charged once, and only for the rooms that it was typed for.
const withOverrides = (pooled, overrides) => {
  const used = new Set();
  return pooled.map(plain => {
    const ids = [lineIdOf(plain.parts[0]), plain.line.id];
    const entry = typedOver(plain, ...ids.map(id => overrides.get(id)));
    const {quantity} = entry.override;
    const isUsed = quantity && used.has(quantity);
    used.add(quantity);
    return isUsed ? withoutQuantity(entry) : entry;
  });
};

const overridden = (line, override) => {
  const {quantity, price, wording, room, category, movedTo, minimumCharge} =
    override;
  const {customerSupplies} = line;
  const isFixed = quantity?.qty != null;
  const hasPrice = price?.customerSupplies === customerSupplies;
  return {
    ...line,
    room: room ?? line.room,
    category: category ?? line.category,
    position: movedTo ?? line.position,
    ...(isFixed && {qty: quantity.qty}),
    ...(hasPrice && {unitPrice: price.unitPrice, cost: price.cost}),
    ...(wording && {
      description:
        wording.customerSupplies === customerSupplies
          ? wording.text
          : wordedFor(wording.text, customerSupplies),
    }),
    source: line.source && {
      ...line.source,
      fixedQty: isFixed,
      measuredWhenTyped: isFixed ? quantity.measured : null,
      ...(room != null && {fixedRoom: true}),
      ...(hasPrice && {listPrice: price.listPrice}),
      ...(minimumCharge != null && {minimumCharge}),
    },
  };
};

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

// An extra names the parts that it replaces, so it still does when a room's tile changes.
// A part that has gone is forgotten if the same one in another room is still replaced.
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
 * Each line of a draft with how it stands. `wasQty` is set when a remeasure or a change in
 * the list has moved it, and `isAdrift` when its area has gone. A line that was added by
 * hand has no `parts`.
 *
 * @typedef {object} Entry
 * @example {line: Line, parts: [Part], needs: [Need], override: Override,
 *   measuredQty: 14, wasQty: 12, isAdrift: false}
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

/** Whether an entry's quantity was typed beside another measure than today's. */
export const isOutdated = ({line: {qty, source}, measuredQty}) =>
  source?.measuredWhenTyped != null &&
  measuredQty != null &&
  ![source.measuredWhenTyped, qty].includes(measuredQty);

/** Whether the list has changed an entry's size, pack or coverage since that was last seen. */
export const isResized = ({needs}) =>
  needs.some(
    ({product, part}) => product.kind !== 'labour' && product !== part.chosen,
  );

const againstSent = quote => entry => {
  const {line, measuredQty} = entry;
  const sentQty = byId(quote.lines).get(line.id)?.qty ?? 0;
  const hasMoved = measuredQty !== null && line.qty !== sentQty;
  return {...entry, wasQty: hasMoved ? sentQty : null};
};

/** The entries that have moved or are adrift. On a sent quote they call for a revision. */
export const remeasuredIn = (basis, quote) =>
  entriesOf(basis, quote)
    .map(isSent(quote) ? againstSent(quote) : entry => entry)
    .filter(entry => entry.wasQty !== null || entry.isAdrift);
