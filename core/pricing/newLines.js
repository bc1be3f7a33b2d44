// Makes new lines from a product, a zone or a calculator. A line's `source` records where
// it came from, so that it can follow a remeasure, and so that a typed price or quantity
// can be told from a derived one.
import {sumOf} from '../money/index.js';
import {answerUnitOf, CALCULATORS} from '../tiling/calculators.js';
import {packOf, perPack, soldUnitOf} from '../tiling/products.js';
import {pool} from './needs.js';

const placeOf = zone => ({areaId: zone.areaId, zoneId: zone.id});

// Adds the place to a name, unless it is already there: "Wall tiling" needs no "(Walls)".
const describedIn = (name, {placeInRoom}) =>
  name.toLowerCase().includes(placeInRoom.toLowerCase().replace(/s$/, ''))
    ? name
    : `${name} (${placeInRoom})`;

/** A saved material or rate at a typed quantity. */
export const productLine = (product, qty = 1) => ({
  description: product.name,
  qty,
  unit: soldUnitOf(product),
  unitPrice: product.unitPrice,
  cost: product.cost,
  category: product.kind === 'labour' ? 'labour' : 'material',
  sourceId: product.id,
  source: {
    kind: 'list',
    listPrice: product.unitPrice,
    minimumCharge: product.minimumCharge || null,
    pack: packOf(product),
  },
});

/** A zone's area at a rate or price per m². */
export const zoneLine = (product, zone) => {
  const line = productLine(product, zone.areaM2);
  return {
    ...line,
    description: describedIn(product.name, zone),
    room: zone.room,
    source: {...line.source, kind: 'area', ...placeOf(zone)},
  };
};

const sharedRoomOf = needs => {
  const {room} = needs[0].zone;
  return needs.every(need => need.zone.room === room) ? room : '';
};

/**
 * Each room's fraction of a pooled line, `[{room, share}]`, including spare boxes. Null if
 * there is only one room.
 */
const sharesOf = needs => {
  if (sharedRoomOf(needs)) {
    return null;
  }
  const taken = needs.map(
    ({amount, spare, product}) =>
      Number(amount) + spare * (product.tilesPerBox ?? 0),
  );
  const all = sumOf(taken);
  return all > 0
    ? needs.map(({zone}, at) => ({room: zone.room, share: taken[at] / all}))
    : null;
};

const SUPPLIED = ' (customer to supply)';

/** Adds or removes "(customer to supply)". */
export const wordedFor = (text, customerSupplies) =>
  text.replace(SUPPLIED, '') + (customerSupplies ? SUPPLIED : '');

/** One product, pooled over the zones that need it, at the price that was first chosen. */
export const pooledLine = (needs, {unitPrice, cost}, customerSupplies) => {
  const [{product, zone}] = needs;
  const priced = customerSupplies
    ? {...product, unitPrice: 0, cost: 0}
    : {...product, unitPrice, cost};
  const line = productLine(priced, pool(needs).qty);
  const name =
    product.kind === 'labour' ? describedIn(product.name, zone) : product.name;
  return {
    ...line,
    description: customerSupplies ? wordedFor(name, true) : name,
    room: sharedRoomOf(needs),
    sharedBy: sharesOf(needs),
    customerSupplies,
    source: {...line.source, kind: 'takeOff'},
  };
};

/** A calculator's answer. `zone` and `product` are given when they filled it in. */
export const calculatorLine = (calculator, figures, {zone, product} = {}) => {
  const spec = CALCULATORS[calculator];
  const {answer, qtyOf, describe, priceField, kind} = spec;
  const unit = answerUnitOf(spec, figures, product);
  const pack = kind && packOf({...figures, kind, unit});
  return {
    description: product?.name ?? describe(figures),
    qty: qtyOf(answer(figures)),
    unit,
    unitPrice: figures[priceField] ?? 0,
    cost: product?.cost == null ? null : perPack(product, product.cost),
    category: kind ? 'material' : 'labour',
    room: zone?.room ?? '',
    sourceId: product?.id ?? null,
    source: {
      kind: 'calculator',
      calculator,
      figures,
      pack,
      listPrice: product ? perPack(product, product.unitPrice) : null,
      ...(zone && placeOf(zone)),
    },
  };
};
