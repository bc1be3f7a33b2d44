// What to buy for a job, from its quote's material lines, in whole packs.
import {formatCount, sumOf} from '../money/index.js';
import {packsFor} from './formulas.js';

const WHOLE_UNITS = ['box', 'bag', 'each', 'length'];

const itemOf = (key, lines) => {
  const [{description, unit, source, customerSupplies}] = lines;
  const pack = source?.pack;
  // A calculator's line is already in packs, whatever the product is priced by.
  const holds = line => (line.unit === pack?.unit ? 1 : pack?.holds);
  const qty = sumOf(lines.map(line => line.qty));
  const bought = pack
    ? {qty: packsFor(qty, holds(lines[0])), unit: pack.unit}
    : {qty: WHOLE_UNITS.includes(unit) ? Math.ceil(qty) : qty, unit};
  return {
    key,
    name: description,
    detail: pack?.detail ?? '',
    customerSupplies,
    ...bought,
  };
};

/** `[{key, name, detail, qty, unit, customerSupplies}]`, one item for each product. */
export const shoppingListOf = lines => {
  const products = new Map();
  for (const line of lines.filter(each => each.category === 'material')) {
    const key = [
      line.sourceId ?? line.description.toLowerCase(),
      line.unit,
      line.source?.pack?.detail,
      line.customerSupplies,
    ].join('|');
    products.set(key, [...(products.get(key) ?? []), line]);
  }
  return [...products]
    .map(([key, same]) => itemOf(key, same))
    .filter(item => item.qty > 0);
};

/** A message for a merchant. It has no prices, and nothing about the customer. */
export const shoppingText = ({items, businessName, reference}) =>
  [
    `Order from ${businessName}`,
    `Reference: ${reference}`,
    '',
    ...items.map(
      ({name, detail, qty, unit}) =>
        `${formatCount(qty, unit)} × ${name}${detail && ` (${detail})`}`,
    ),
  ].join('\n');
