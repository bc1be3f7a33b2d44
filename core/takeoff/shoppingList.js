// What to buy for a job, from its quote's material lines, in whole packs.
import {formatCount, sumOf} from '../money/index.js';
import {acceptanceOf} from '../workflow/quotes/acceptance.js';
import {draftQuoteOf, quoteToReviseOf} from '../workflow/quotes/drafts.js';
import {packsFor} from './formulas.js';
import {followLines} from './lines/follow.js';

const WHOLE_UNITS = ['box', 'bag', 'each', 'length'];

const itemOf = (key, lines) => {
  const [{description, unit, source, customerSupplies}] = lines;
  const pack = source?.pack;
  // A calculator's line is already in packs, whatever the product is priced by.
  const holds = unit === pack?.unit ? 1 : pack?.holds;
  const qty = sumOf(lines.map(line => line.qty));
  const bought = pack
    ? {qty: packsFor(qty, holds), unit: pack.unit}
    : {qty: WHOLE_UNITS.includes(unit) ? Math.ceil(qty) : qty, unit};
  return {
    key,
    name: description,
    detail: pack?.detail ?? '',
    customerSupplies,
    ...bought,
  };
};

const itemsOf = lines => {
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

/**
 * `{quote, items}`, from the accepted quote with its chosen extras, or else the
 * newest, at today's measurements. Each product is one item.
 */
export const shoppingListOf = file => {
  const accepted = acceptanceOf(file);
  const quote = accepted?.quote ?? draftQuoteOf(file) ?? quoteToReviseOf(file);
  const lines =
    accepted?.lines ?? quote?.lines.filter(line => !line.optional) ?? [];
  return {
    quote,
    items: itemsOf(followLines(file, lines).map(({line}) => line)),
  };
};

/** A message for a merchant. It has no prices. */
export const shoppingText = ({items, heading, reference}) =>
  [
    heading,
    `Reference: ${reference}`,
    '',
    ...items.map(
      ({name, detail, qty, unit}) =>
        `${formatCount(qty, unit)} × ${name}${detail && `, ${detail}`}`,
    ),
  ].join('\n');
