// From zones and their choices to quantities. Each zone's needs stay unrounded
// until the same product has been pooled over every zone that uses it.
import Big from 'big.js';
import {formatCount, formatQuantity, toPenny} from '../money/index.js';
import {
  MIXING_EXTRA_PERCENT,
  adhesiveKgFor,
  groutKgFor,
  levellerKgFor,
  packsFor,
  tilesFor,
} from '../tiling/formulas.js';
import {packOf, soldUnitOf} from '../tiling/products.js';
import {withListedSizes} from './priceList.js';

/** Trim needs an edge to go on, and grout a tile. */
export const isNeededIn = (zone, {slot, chosen, choices: {tile, tiling}}) =>
  Boolean(zone) &&
  (slot !== 'trim' || (chosen.edgeM ?? zone.trimM) > 0) &&
  (!['tile', 'grout'].includes(slot) || Boolean(tile && tiling));

// Tiles, kilograms, metres, or the product's own unit.
const amountOf = (product, {areaM2, trimM}, {tile, tiling, wastePercent}) => {
  const laid = tile &&
    tiling && {...tile, jointMm: tiling.jointMm, areaM2, wastePercent};
  switch (product.kind) {
    case 'tile':
      return tilesFor(laid);
    case 'leveller':
      return levellerKgFor({...product, areaM2});
    case 'adhesive':
      return adhesiveKgFor({
        areaM2,
        kgPerM2: product.typedKgPerM2 ?? product.kgPerM2,
      });
    case 'grout':
      return groutKgFor({...laid, density: product.density});
    case 'trim':
      return product.edgeM ?? trimM;
    default:
      return product.unit === 'm2' ? areaM2 : (product.qty ?? 1);
  }
};

/**
 * What a part takes in `zone`, at the sizes in `products`; or null.
 *
 * @typedef {object} Need
 * @example {part: Part, zone, product: ChosenProduct, tile: ChosenProduct, amount: 59.4, spare: 0}
 */
export const needOf = (part, zone, products) => {
  if (!isNeededIn(zone, part)) {
    return null;
  }
  const {choices, chosen} = part;
  const product = withListedSizes(chosen, products);
  const tile = choices.tile && withListedSizes(choices.tile, products);
  const amount = amountOf(product, zone, {...choices, tile});
  const spare = product.kind === 'tile' ? choices.spareBoxes : 0;
  return {part, zone, product, tile, amount, spare};
};

const packSizeOf = product =>
  product.tilesPerBox ?? product.bagKg ?? product.trimLengthM;

const amountTextOf = ({kind}, amount) => {
  if (kind === 'tile') {
    return formatCount(amount, 'tile');
  }
  const figure = formatQuantity(toPenny(amount));
  const extra =
    kind === 'leveller' ? '' : ` with ${MIXING_EXTRA_PERCENT} % extra`;
  return kind === 'trim' ? `${figure} m` : `${figure} kg${extra}`;
};

/** One product's needs as one quantity, rounded up once to whole packs. */
export const pool = needs => {
  const {product} = needs[0];
  const amount = needs.reduce((sum, need) => sum.plus(need.amount), Big(0));
  const pack = packOf(product);
  const unit = soldUnitOf(product);
  if (!pack) {
    return {qty: amount.toNumber(), unit, amount: amount.toNumber()};
  }
  const spare = needs.reduce((sum, need) => sum + need.spare, 0);
  const packs = packsFor(amount, packSizeOf(product)) + spare;
  const qty = Big(packs).times(pack.holds).toNumber();
  return {qty, unit, amount: amount.toNumber(), packs, spare};
};

/** How a pooled quantity was reached, such as "101.82 kg with 10 % extra for 2 areas: 6 bags". */
export const workingOf = needs => {
  const {product} = needs[0];
  const {amount, packs, spare, unit} = pool(needs);
  const shared = needs.length > 1 ? ` for ${needs.length} areas` : '';
  if (packs === undefined) {
    return shared && `${formatCount(amount, unit)}${shared}`;
  }
  const needed = amountTextOf(product, amount);
  const bought = formatCount(packs, packOf(product).unit);
  return `${needed}${shared}${bought === needed ? '' : `: ${bought}`}${spare ? `, ${spare} spare` : ''}`;
};
