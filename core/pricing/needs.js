// From zones and their choices to quantities. Each zone's needs stay unrounded
// until the same product has been pooled over every zone that uses it.
import Big from 'big.js';
import {formatCount, formatQuantity, toPenny} from '../money/index.js';
import {
  lengthsForCuts,
  tilesForSkirting,
  tilesForSteps,
} from '../tiling/cutPieces.js';
import {
  MIXING_EXTRA_PERCENT,
  adhesiveKgFor,
  groutKgFor,
  levellerKgFor,
  packsFor,
  tilesFor,
} from '../tiling/formulas.js';
import {packOf, soldUnitOf} from '../tiling/products.js';
import {needsCoverage} from '../tiling/zoneMeasures.js';
import {withListedSizes} from './priceList.js';

/** Trim needs an edge to go on, grout a tile, and other work whatever measure it follows. */
export const isNeededIn = (zone, {slot, chosen, choices: {tile, tiling}}) =>
  Boolean(zone) &&
  (slot !== 'trim' || (chosen.edgeM ?? zone.trimM) > 0) &&
  (slot === 'labour' || !chosen.follows || zone[chosen.follows] > 0) &&
  (!['tile', 'grout'].includes(slot) || Boolean(tile && tiling));

// Steps use a few large pieces, so a waste percentage may not be enough. Use the larger of
// the two counts.
const tilesIn = (zone, laid) =>
  Math.max(tilesFor(laid), zone.stepSize ? tilesForSteps(zone, laid) : 0) +
  tilesForSkirting(zone, laid);

const workIn = (zone, work) => {
  const measured = work.follows ? zone[work.follows] : 0;
  if (work.unit === 'm2') {
    return zone.areaM2;
  }
  if (!measured) {
    return Big(work.qty ?? 1).times(zone.count);
  }
  return needsCoverage(work)
    ? Big(measured).div(work.coversM ?? 1)
    : toPenny(measured);
};

// The amount needed, in tiles, kilograms, metres or the product's own unit.
const amountOf = (product, zone, {tile, tiling, wastePercent}) => {
  const {areaM2, trimM, skirtingM, skirtingHeightM} = zone;
  const laid = tile &&
    tiling && {...tile, jointMm: tiling.jointMm, areaM2, wastePercent};
  const withSkirtingM2 = Big(skirtingM).times(skirtingHeightM).plus(areaM2);
  switch (product.kind) {
    case 'tile':
      return tilesIn(zone, laid);
    case 'leveller':
      return levellerKgFor({...product, areaM2});
    case 'adhesive':
      return adhesiveKgFor({
        areaM2: withSkirtingM2,
        kgPerM2: product.typedKgPerM2 ?? product.kgPerM2,
      });
    case 'grout':
      return groutKgFor({
        ...laid,
        areaM2: withSkirtingM2,
        density: product.density,
      });
    case 'trim':
      return product.edgeM ?? trimM;
    default:
      return workIn(zone, product);
  }
};

/**
 * How much of a part's product `zone` needs, using the sizes in `products`; or null.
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

// Zones in one room share their offcuts, but each of several identical rooms is cut
// separately. A typed length has no separate pieces, so it only adds to the total.
const lengthsCutFor = needs => {
  const measured = needs.filter(
    ({product}) => product.kind === 'trim' && product.edgeM === null,
  );
  const counts = new Set(measured.map(({zone}) => zone.count));
  return [...counts].reduce((sum, count) => {
    const cutsM = measured.flatMap(({zone}) =>
      zone.count === count ? zone.trimCutsM : [],
    );
    return sum + count * lengthsForCuts(cutsM, needs[0].product.trimLengthM);
  }, 0);
};

/** One product's needs as one quantity, rounded up once to whole packs. */
export const pool = needs => {
  const {product} = needs[0];
  const amount = needs.reduce((sum, need) => sum.plus(need.amount), Big(0));
  const pack = packOf(product);
  const unit = soldUnitOf(product);
  if (!pack) {
    const isWhole = needs.some(need => needsCoverage(need.product));
    return {
      qty: isWhole ? packsFor(amount.round(9), 1) : amount.toNumber(),
      unit,
      amount: amount.toNumber(),
    };
  }
  const spare = needs.reduce((sum, need) => sum + need.spare, 0);
  const packs =
    Math.max(packsFor(amount, packSizeOf(product)), lengthsCutFor(needs)) +
    spare;
  const qty = Big(packs).times(pack.holds).toNumber();
  return {qty, unit, amount: amount.toNumber(), packs, spare};
};

/** How a pooled quantity was reached, such as "101.82 kg with 10 % extra for 2 areas: 6 bags". */
export const workingOf = needs => {
  const {product} = needs[0];
  const {qty, amount, packs, spare, unit} = pool(needs);
  const shared = needs.length > 1 ? ` for ${needs.length} areas` : '';
  if (packs === undefined) {
    return shared && `${formatCount(qty, unit)}${shared}`;
  }
  const needed = amountTextOf(product, amount);
  const bought = formatCount(packs, packOf(product).unit);
  return `${needed}${shared}${bought === needed ? '' : `: ${bought}`}${spare ? `, ${spare} spare` : ''}`;
};
