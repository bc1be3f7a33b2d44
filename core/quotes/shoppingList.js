// What to buy for a job, from its quote and agreed changes, in whole packs.
import {formatCount, less, sumOf} from '../money/index.js';
import {entriesOf} from '../pricing/draftLines.js';
import {isOutdated} from '../pricing/remeasure.js';
import {activeEvents} from '../records/events.js';
import {packsFor} from '../tiling/formulas.js';
import {acceptanceOf} from './acceptance.js';
import {draftQuoteOf, quoteToReviseOf} from './drafts.js';
import {pricedWithExtras} from './extras.js';
import {acceptedQuoteOf, acceptedQuotesOf} from './quoteStatus.js';

const WHOLE_UNITS = ['box', 'bag', 'each', 'length'];

const itemOf = ({
  key,
  description,
  qty,
  unit,
  source,
  customerSupplies,
  note = '',
}) => {
  const pack = source?.pack;
  // A calculator's line is already in packs, whatever the product is priced by.
  const holds = unit === pack?.unit ? 1 : pack?.holds;
  const bought = pack
    ? {qty: packsFor(qty, holds), unit: pack.unit}
    : {qty: WHOLE_UNITS.includes(unit) ? Math.ceil(qty) : qty, unit};
  return {
    key,
    name: description,
    detail: pack?.detail ?? '',
    note,
    customerSupplies,
    ...bought,
  };
};

// An area × rate line ends with its zone, as in "Mat (Walls)", and is the same material.
const nameOf = ({description, source}) =>
  (source?.kind === 'area'
    ? description.replace(/ \([^()]*\)$/, '')
    : description
  ).toLowerCase();

/** One line for each material, with its `key` and all its quantity. */
const materialsAmong = lines => {
  const products = new Map();
  const firstNames = new Map();
  for (const line of lines.filter(each => each.category === 'material')) {
    const product = [
      line.sourceId ?? line.description.toLowerCase(),
      line.unit,
      line.source?.pack?.detail,
      line.customerSupplies,
    ].join('|');
    // One saved grout that is renamed white and charcoal is two things to buy.
    firstNames.set(product, firstNames.get(product) ?? nameOf(line));
    const key =
      firstNames.get(product) === nameOf(line)
        ? product
        : `${product}|${nameOf(line)}`;
    products.set(key, [...(products.get(key) ?? []), line]);
  }
  return [...products]
    .map(([key, same]) => ({
      ...same[0],
      key,
      note: same.find(line => line.note)?.note,
      qty: sumOf(same.map(line => line.qty)),
    }))
    .filter(({qty}) => qty > 0);
};

const suppliesOf = ({supplies, isOmission}) =>
  supplies.map(line => (isOmission ? {...line, qty: -line.qty} : line));

// A typed quantity is bought, unless a remeasure has since called for more.
const toBuy = entry => {
  const {line, measuredQty} = entry;
  if (!(measuredQty > line.qty)) {
    return line;
  }
  const [typed, measured] = [line.qty, measuredQty].map(qty =>
    formatCount(qty, line.unit),
  );
  return isOutdated(entry)
    ? {
        ...line,
        qty: measuredQty,
        note: `Now measures ${measured}; you typed ${typed}`,
      }
    : {...line, note: `Your quantity; measures ${measured}`};
};

const linesToShopFor = (jobRecords, products) => {
  const quote =
    acceptedQuoteOf(jobRecords) ??
    draftQuoteOf(jobRecords) ??
    quoteToReviseOf(jobRecords);
  const linesOf = each => {
    const lines = entriesOf({...jobRecords, products}, each).map(toBuy);
    const extraIds = acceptanceOf(jobRecords, each)?.decision.extraIds ?? [];
    return pricedWithExtras({lines}, extraIds).lines;
  };
  const moreWork = acceptedQuotesOf(jobRecords).slice(1);
  const variations = activeEvents(jobRecords, 'variations').filter(
    variation => suppliesOf(variation).length > 0,
  );
  return {
    quote,
    changes: variations,
    lines: [
      ...(quote ? [quote, ...moreWork] : []).flatMap(linesOf),
      ...variations.flatMap(suppliesOf),
    ],
  };
};

/**
 * `{quote, changes, items}`, from the accepted quotes with their chosen extras, or else
 * the newest, at today's measurements and pack sizes. `changes` are the agreed changes that add
 * materials or take them off. Each product is one item.
 */
export const shoppingListOf = (jobRecords, products) => {
  const {
    quote,
    changes: variations,
    lines,
  } = linesToShopFor(jobRecords, products);
  return {quote, changes: variations, items: materialsAmong(lines).map(itemOf)};
};

/** What an omission can still take off, beyond its `supplies` so far: a line for each material. */
export const materialsToOmit = (jobRecords, products, supplies) =>
  materialsAmong([
    ...linesToShopFor(jobRecords, products).lines,
    ...suppliesOf({supplies, isOmission: true}),
  ]);

// A tick is an item's key and the quantity that was in hand when it was ticked.
const splitTick = tick => {
  const gap = tick.lastIndexOf(' ');
  return [tick.slice(0, gap), Number(tick.slice(gap + 1))];
};

/** Each item with how much is `needed` and `inHand`, and as its `qty` what is still to buy. */
export const lessInHand = (items, ticks) => {
  const ticked = new Map(ticks.map(splitTick));
  return items.map(item => {
    const inHand = ticked.get(item.key) ?? 0;
    return {
      ...item,
      inHand,
      needed: item.qty,
      qty: Math.max(less(item.qty, inHand), 0),
    };
  });
};

/** Ticks all of one of those items, or unticks it if all was in hand. */
export const toggledTicks = (ticks, {key, qty, needed}) => [
  ...ticks.filter(tick => splitTick(tick)[0] !== key),
  ...(qty > 0 ? [`${key} ${needed}`] : []),
];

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
