// The figures that materials, calculators and take-offs ask for, described once.
import {parseLength} from '~core/geometry';
import {currencySignOf} from '~core/money';
import {FIGURES, USUAL} from '~core/tiling';

const figure = (name, label, suffix, more) => ({
  [name]: {
    kind: 'amount',
    label,
    suffix,
    schema: FIGURES[name],
    initial: USUAL[name],
    ...more,
  },
});

// A larger number is assumed to be millimetres typed by mistake.
const LONGEST_TRIM_M = 500;

const inMetres = {parse: text => parseLength(text, 'm')};

export const figureFields = {
  ...figure('areaM2', 'Area', 'm²', {isWide: true}),
  ...figure('lengthM', 'Length', 'm', inMetres),
  ...figure('widthM', 'Width', 'm', inMetres),
  ...figure('tileWidthMm', 'Tile width', 'mm'),
  ...figure('tileHeightMm', 'Tile height', 'mm'),
  ...figure('tileThicknessMm', 'Thickness', 'mm'),
  ...figure('tilesPerBox', 'Tiles per box', undefined, {kind: 'whole'}),
  ...figure('spareBoxes', 'Spare boxes', undefined, {
    kind: 'whole',
    optional: true,
    blank: 0,
  }),
  ...figure('jointMm', 'Joint', 'mm'),
  ...figure('wastePercent', 'Waste', '%'),
  ...figure('bagKg', 'Bag size', 'kg'),
  ...figure('kgPerM2', 'Coverage', 'kg/m²', {
    hint: '2.7 with a 6 mm notch, 4.5 with 10 mm. Add 1.2 to back-butter.',
  }),
  ...figure('kgPerM2PerMm', 'Coverage per mm', 'kg/m²'),
  ...figure('density', 'Density', undefined, {
    hint: '1.5 to 1.75; see the bag.',
  }),
  ...figure('depthMm', 'Depth', 'mm'),
  ...figure('edgeM', 'Edge to trim', 'm', {
    parse: text => parseLength(text, 'm', {min: 0, max: LONGEST_TRIM_M}),
  }),
  ...figure('trimLengthM', 'One length', 'm', inMetres),
  ...figure('qty', 'Quantity'),
};

export const moneyField = (label, currency, more) => ({
  kind: 'money',
  label,
  prefix: currencySignOf(currency),
  schema: FIGURES.price,
  ...more,
});

export const costField = currency =>
  moneyField('Your cost', currency, {
    schema: FIGURES.cost,
    optional: true,
    placeholder: 'Optional',
  });
