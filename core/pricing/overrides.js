// Applies overrides (what the tiler typed over a line) to the derived lines.
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {wordedFor} from './newLines.js';
import {lineIdOf} from './parts.js';

const withoutNulls = item =>
  Object.fromEntries(Object.entries(item ?? {}).filter(([, x]) => x !== null));

const layered = memoizeByRef((entry, whole, own) => ({
  ...whole,
  ...withoutNulls(own),
}));

const withOverride = memoizeByRef((entry, override, quantity) => ({
  ...entry,
  override: {...override, quantity},
}));

// Edits on two phones can split a pooled line in two. Each half inherits the original's
// override, except that a typed quantity applies only once, to the half with the rooms that
// it was typed for.
export const withOverrides = (pooled, overrides) => {
  const used = new Set();
  return pooled.map(entry => {
    const ids = [lineIdOf(entry.parts[0]), entry.line.id];
    const override = layered(entry, ...ids.map(id => overrides.get(id)));
    const {quantity} = override;
    const applies =
      !used.has(quantity) &&
      entry.parts.some(({id}) => quantity?.partIds.includes(id));
    if (applies) {
      used.add(quantity);
    }
    return withOverride(entry, override, applies ? quantity : null);
  });
};

export const overridden = (line, override) => {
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

export const isTypedOn = ({override: {quantity, price, wording}}) =>
  Boolean(quantity || price || wording);

/** The override that sets a derived line's price. */
export const priceOverrideOf = (line, listPrice) => {
  const {id, unitPrice, cost, customerSupplies} = line;
  return {id, price: {unitPrice, cost, listPrice, customerSupplies}};
};
