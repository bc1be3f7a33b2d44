// The forms of Materials & Rates.
import {requiredText} from '~core/records';
import {FIGURES, MATERIAL_KINDS} from '~core/tiling';
import {costField, figureFields, moneyField} from './figureFields';

const name = placeholder => ({
  label: 'Name',
  placeholder,
  schema: requiredText('Give it a name.'),
});

const UNIT_LABELS = {
  m2: 'm²',
  box: 'Box',
  bag: 'Bag',
  each: 'Each',
  m: 'Metre',
};

export const unitOptionsOf = kind =>
  MATERIAL_KINDS[kind].units.map(value => ({
    value,
    label: kind === 'trim' && value === 'each' ? 'Length' : UNIT_LABELS[value],
  }));

const sizeFields = Object.fromEntries(
  Object.values(MATERIAL_KINDS)
    .flatMap(({sizes}) => Object.keys(sizes))
    .map(size => [
      size,
      {
        ...figureFields[size],
        when: ({kind}) => size in MATERIAL_KINDS[kind].sizes,
      },
    ]),
);

export const materialFields = currency => ({
  name: name('Such as Grey porcelain'),
  kind: {
    kind: 'chips',
    label: 'What is it?',
    options: Object.entries(MATERIAL_KINDS).map(([value, kind]) => ({
      value,
      label: kind.name,
    })),
  },
  unit: {kind: 'chips', label: 'Priced by'},
  unitPrice: moneyField('Price', currency, {missing: 'Enter a price, or 0.'}),
  cost: costField(currency),
  ...sizeFields,
  tilesPerBox: {...sizeFields.tilesPerBox, optional: true},
});

export const materialProblems = ({kind, unit, tilesPerBox}) => ({
  tilesPerBox:
    kind === 'tile' &&
    unit !== 'each' &&
    tilesPerBox === null &&
    'Enter how many tiles a box holds.',
});

export const BOX_NOTES = {
  m2: 'It is bought and billed in whole boxes.',
  each: 'It is bought and billed in whole boxes. Leave Tiles per box empty if it is sold singly.',
};

export const rateFields = currency => ({
  name: name('Such as Floor tiling'),
  basis: {
    kind: 'segments',
    label: 'Charged',
    initial: 'per_m2',
    options: [
      {value: 'per_m2', label: 'Per m²'},
      {value: 'per_day', label: 'Per day'},
      {value: 'fixed', label: 'Fixed'},
    ],
  },
  price: moneyField('Price', currency, {missing: 'Enter a price, or 0.'}),
  minimumCharge: moneyField('Minimum charge', currency, {
    schema: FIGURES.minimumCharge,
    optional: true,
    placeholder: 'Optional',
    hint: 'The least that this work comes to on one quote.',
  }),
});
