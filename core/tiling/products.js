// Materials and labour rates in one common shape.

/**
 * @typedef {object} Product
 * A material or labour rate, with defaults for any missing sizes. A quote stores a copy, as
 * a ChosenProduct.
 * @example {id, kind: 'adhesive', name: 'Flexible adhesive', unit: 'bag', unitPrice: 22,
 *   cost: 18, bagKg: 20, kgPerM2: 4.5}
 */

import Big from 'big.js';
import {formatMoney, formatQuantity, formatUnit} from '../money/index.js';
import {USUAL} from './figures.js';
import {boxM2For} from './formulas.js';
import {followsLength} from './zoneMeasures.js';

const UNIT_OF_BASIS = {per_m2: 'm2', per_day: 'day', fixed: 'each'};

/** The units that each kind is sold in, and its size fields with their defaults. */
export const MATERIAL_KINDS = {
  tile: {
    name: 'Tile',
    units: ['box', 'm2', 'each'],
    sizes: {
      tileWidthMm: null,
      tileHeightMm: null,
      tileThicknessMm: USUAL.tileThicknessMm,
      tilesPerBox: null,
    },
  },
  adhesive: {
    name: 'Adhesive',
    units: ['bag'],
    sizes: {bagKg: USUAL.adhesiveBagKg, kgPerM2: USUAL.kgPerM2},
  },
  grout: {
    name: 'Grout',
    units: ['bag'],
    sizes: {bagKg: USUAL.groutBagKg, density: USUAL.density},
  },
  leveller: {
    name: 'Leveller',
    units: ['bag'],
    sizes: {bagKg: USUAL.levellerBagKg, kgPerM2PerMm: USUAL.kgPerM2PerMm},
  },
  trim: {
    name: 'Trim',
    units: ['each', 'm'],
    sizes: {trimLengthM: USUAL.trimLengthM},
  },
  other: {name: 'Other', units: ['m2', 'box', 'bag', 'each', 'm'], sizes: {}},
};

/** Priced by the piece, and with no box to fill. */
export const isSoldSingly = ({unit, tilesPerBox}) =>
  unit === 'each' && (tilesPerBox ?? 1) === 1;

export const productOfMaterial = material => {
  const {id, kind, name, unit, unitPrice, cost, isExample} = material;
  const {units, sizes} = MATERIAL_KINDS[kind];
  const known = Object.entries(sizes).map(([size, usual]) => [
    size,
    size === 'tilesPerBox' && isSoldSingly(material)
      ? 1
      : (material[size] ?? usual),
  ]);
  const plain = {id, kind: 'other', name, unit, unitPrice, cost, isExample};
  // Fields sync separately, so a tile can lack its size. It is then treated as a plain material.
  return units.includes(unit) && known.every(([, value]) => value !== null)
    ? {...plain, kind, ...Object.fromEntries(known)}
    : plain;
};

export const productOfRate = ({
  id,
  name,
  basis,
  price,
  minimumCharge,
  isExample,
}) => ({
  id,
  kind: 'labour',
  name,
  unit: UNIT_OF_BASIS[basis],
  unitPrice: price,
  cost: null,
  minimumCharge,
  isExample,
});

/** The unit that a product's line shows. */
export const soldUnitOf = product => {
  const {kind, unit} = product;
  if (kind === 'labour' && followsLength(product)) {
    return 'm';
  }
  return kind === 'trim' && unit === 'each' ? 'length' : unit;
};

export const tileSizeText = ({tileWidthMm, tileHeightMm}) =>
  `${tileWidthMm} × ${tileHeightMm} mm`;

// Merchants bill a box by the m² to two decimals.
const soldPerBox = tile =>
  ({
    box: 1,
    each: tile.tilesPerBox,
    m2: Math.max(Big(boxM2For(tile)).round(2).toNumber(), 0.01),
  })[tile.unit];

/**
 * The pack that a product is bought in. `holds` is how many priced units are in one: a box
 * of tiles priced by the m² might be `{unit: 'box', holds: 1.44}`.
 */
export const packOf = product => {
  if (product.kind === 'tile') {
    const size = tileSizeText(product);
    return isSoldSingly(product)
      ? {unit: 'tile', holds: 1, detail: size}
      : {
          unit: 'box',
          holds: soldPerBox(product),
          detail: `${size}, ${product.tilesPerBox} a box`,
        };
  }
  if (product.kind === 'trim') {
    return {
      unit: 'length',
      holds: product.unit === 'm' ? product.trimLengthM : 1,
      detail: `${formatQuantity(product.trimLengthM)} m`,
    };
  }
  return product.bagKg
    ? {unit: 'bag', holds: 1, detail: `${formatQuantity(product.bagKg)} kg`}
    : null;
};

/** Converts a price per unit to a price per pack. */
export const perPack = (product, amount) =>
  Big(amount)
    .times(packOf(product)?.holds ?? 1)
    .round(4)
    .toNumber();

/** What a price is for: "per box · 600 × 300 mm, 8 a box". */
export const productTerms = (product, currency) => {
  const unit = soldUnitOf(product);
  const singly = product.kind === 'labour' ? 'fixed' : 'each';
  return [
    unit === 'each' ? singly : `per ${formatUnit(unit)}`,
    packOf(product)?.detail,
    product.minimumCharge &&
      `minimum ${formatMoney(product.minimumCharge, currency)}`,
  ]
    .filter(Boolean)
    .join(' · ');
};

export const productSummary = (product, currency) =>
  product.kind === 'tile' && product.unitPrice === 0
    ? packOf(product).detail
    : `${formatMoney(product.unitPrice, currency)} ${productTerms(product, currency)}`;
