// The lines that were added by hand, and how one that names an area follows it.
import {CALCULATORS, measureOf} from '../tiling/calculators.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {isTopUp} from './minimumCharges.js';
import {byId, chargedPartsOf, lineIdOf} from './parts.js';

export const isMeasured = ({source}) =>
  Boolean(source && (source.kind === 'takeOff' || source.areaId));

/**
 * The lines that were added by hand. A sent quote's `lines` also include derived ones,
 * which this filters out.
 */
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

export const measuredHandLine = memoizeByRef(
  (stored, zone, products, override) => {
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
  },
);
