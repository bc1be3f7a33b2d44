// The six calculators. Each has a formula, a one-line explanation of its working, and a
// description for the quote line that it makes.
import {topEdgeOf} from '../geometry/sketch/zones.js';
import {formatArea, formatCount, formatQuantity} from '../money/index.js';
import {MIXING_EXTRA_PERCENT} from './formulas.js';
import {isSoldSingly, tileSizeText} from './products.js';
import {
  adhesiveQuantity,
  groutKgPerM2,
  groutQuantity,
  levellerQuantity,
  rectangleQuantity,
  tileQuantity,
  trimQuantity,
} from './quantities.js';

const n = figure => formatQuantity(figure);
const extra = `+ ${MIXING_EXTRA_PERCENT} %`;

const inBags = (name, kind, answer, sumOf) => ({
  name,
  kind,
  answer,
  measure: 'areaM2',
  priceField: 'bagPrice',
  unit: 'bag',
  qtyOf: ({bags}) => bags,
  amountOf: ({kg}) => `${n(kg)} kg`,
  describe: ({bagKg}) => `${name}, ${n(bagKg)} kg`,
  working: (figures, {kg}) =>
    `${formatArea(figures.areaM2)} × ${sumOf(figures)} = ${n(kg)} kg`,
});

/** `kind` is the saved material that fills it in, and `measure` the figure that an area gives it. */
export const CALCULATORS = {
  rectangle: {
    name: 'Area',
    answer: rectangleQuantity,
    priceField: 'm2Price',
    unit: 'm2',
    qtyOf: ({areaM2}) => areaM2,
    amountOf: ({perimeterM}) => `${n(perimeterM)} m round`,
    describe: ({lengthM, widthM}) => `Tiling, ${n(lengthM)} × ${n(widthM)} m`,
    working: ({lengthM, widthM}, {areaM2}) =>
      `${n(lengthM)} m × ${n(widthM)} m = ${formatArea(areaM2)}`,
  },
  tiles: {
    name: 'Tiles',
    kind: 'tile',
    answer: tileQuantity,
    measure: 'areaM2',
    priceField: 'boxPrice',
    unit: 'box',
    qtyOf: ({boxes}) => boxes,
    amountOf: ({tiles}) => formatCount(tiles, 'tile'),
    describe: figures => `Tiles, ${tileSizeText(figures)}`,
    working: (figures, {tiles}) =>
      `${formatArea(figures.areaM2)} ÷ (${n(figures.tileWidthMm + figures.jointMm)} × ${n(figures.tileHeightMm + figures.jointMm)} mm) + ${n(figures.wastePercent)} % = ${formatCount(tiles, 'tile')}`,
  },
  adhesive: inBags(
    'Adhesive',
    'adhesive',
    adhesiveQuantity,
    ({kgPerM2}) => `${n(kgPerM2)} kg/m² ${extra}`,
  ),
  grout: inBags(
    'Grout',
    'grout',
    groutQuantity,
    figures => `${n(+groutKgPerM2(figures).toFixed(3))} kg/m² ${extra}`,
  ),
  leveller: inBags(
    'Leveller',
    'leveller',
    levellerQuantity,
    ({depthMm, kgPerM2PerMm}) => `${n(depthMm)} mm × ${n(kgPerM2PerMm)} kg`,
  ),
  trim: {
    name: 'Trim',
    kind: 'trim',
    answer: trimQuantity,
    measure: 'edgeM',
    priceField: 'lengthPrice',
    unit: 'length',
    qtyOf: ({lengths}) => lengths,
    amountOf: (answer, {edgeM}) => `for ${n(edgeM)} m`,
    describe: ({trimLengthM}) => `Trim, ${n(trimLengthM)} m`,
    working: ({edgeM, trimLengthM}, {lengths}) =>
      `${n(edgeM)} m ÷ ${n(trimLengthM)} m, rounded up = ${formatCount(lengths, 'length')}`,
  },
};

// With no exposed edges to go by, trim runs along the top of a wall or round a floor.
const edgeOf = zone =>
  zone.trimM || (zone.surface === 'wall' ? topEdgeOf(zone) : zone.perimeterM);

/** The figure that a zone gives a calculator. */
export const measureOf = (zone, measure) =>
  measure === 'edgeM' ? edgeOf(zone) : zone.areaM2;

/** What its answer is counted in. A saved tile that is sold singly has no boxes. */
export const answerUnitOf = ({unit}, {tilesPerBox}, product) =>
  unit === 'box' && product && isSoldSingly({...product, tilesPerBox})
    ? 'each'
    : unit;
