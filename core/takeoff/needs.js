// From zones and their choices to quantities. Each zone's needs stay unrounded
// until the same product has been pooled over every zone that uses it.
import Big from 'big.js';
import {formatCount, formatQuantity, toPenny} from '../money/index.js';
import {zoneIdIn} from '../records/pools.js';
import {
  MIXING_EXTRA_PERCENT,
  adhesiveKgFor,
  groutKgFor,
  levellerKgFor,
  packsFor,
  tilesFor,
} from './formulas.js';
import {packOf, soldUnitOf} from './products.js';

const workAmount = (product, {areaM2}) =>
  product.unit === 'm2' ? areaM2 : (product.qty ?? 1);

const amountsOf = (takeOff, zone) => {
  const {tile, tiling, adhesive, grout, leveller, trim, labour} = takeOff;
  const {areaM2} = zone;
  const edgeM = trim?.edgeM ?? zone.trimM;
  const laid = tile &&
    tiling && {...tile, ...tiling, areaM2, wastePercent: takeOff.wastePercent};
  return [
    ...[labour, ...takeOff.preparation].map(
      work => work && [work, workAmount(work, zone)],
    ),
    laid && [tile, tilesFor(laid)],
    leveller && [leveller, levellerKgFor({...leveller, areaM2})],
    adhesive && [adhesive, adhesiveKgFor({...adhesive, areaM2})],
    grout && laid && [grout, groutKgFor({...laid, density: grout.density})],
    trim && edgeM > 0 && [trim, edgeM],
  ].filter(Boolean);
};

// Labour is billed zone by zone. Materials pool unless their packs differ.
const keyOf = (takeOff, product, customerSupplies) =>
  (product.kind === 'labour'
    ? [product.id, product.unit, zoneIdIn(takeOff.id)]
    : [product.id, product.unit, packOf(product)?.detail, customerSupplies]
  ).join('|');

/** What one zone takes of each product: tiles, kilograms, metres, or the product's own unit. */
export const needsOf = (takeOff, zone) =>
  amountsOf(takeOff, zone).map(([product, amount]) => {
    const isTile = product.kind === 'tile';
    const customerSupplies = isTile && takeOff.customerSupplies;
    return {
      key: keyOf(takeOff, product, customerSupplies),
      takeOffId: takeOff.id,
      zone,
      tiling: takeOff.tiling,
      product,
      amount,
      spare: isTile ? takeOff.spareBoxes : 0,
      customerSupplies,
    };
  });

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
