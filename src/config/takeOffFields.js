// The form of Price this area, and how its flat fields map to a take-off's choices.
import {RECORD_TYPES, requiredText} from '~core/records';
import {FIGURES, needsCoverage, TILE_PATTERNS, USUAL} from '~core/tiling';
import {figureFields, moneyField} from './figureFields';

const picked = (label, more) => ({
  kind: 'picked',
  label,
  optional: true,
  ...more,
});
const hasTile = typed => Boolean(typed.tile);

export const takeOffFields = {
  tile: picked('Tile'),
  customerSupplies: {
    kind: 'switch',
    label: 'Customer supplies the tiles',
    hint: 'The quote shows how many to buy, with no price.',
    when: hasTile,
  },
  pattern: {
    kind: 'chips',
    label: 'Pattern',
    options: TILE_PATTERNS,
    initial: 'straight',
    when: hasTile,
  },
  jointMm: {...figureFields.jointMm, when: hasTile},
  wastePercent: {...figureFields.wastePercent, when: hasTile},
  spareBoxes: {...figureFields.spareBoxes, placeholder: '0', when: hasTile},
  isWasteTyped: {kind: 'switch'},
  setOut: picked(),
  labour: picked('Labour'),
  labourQty: {
    ...figureFields.qty,
    initial: 1,
    when: ({labour}) =>
      Boolean(labour) && labour.unit !== 'm2' && !labour.follows,
  },
  adhesive: picked('Adhesive'),
  kgPerM2: {...figureFields.kgPerM2, when: typed => Boolean(typed.adhesive)},
  grout: picked('Grout', {when: hasTile}),
  trim: picked('Trim'),
  edgeM: {
    ...figureFields.edgeM,
    optional: true,
    when: typed => Boolean(typed.trim),
  },
  leveller: picked('Leveller'),
  depthMm: {...figureFields.depthMm, when: typed => Boolean(typed.leveller)},
  preparation: picked('Preparation', {blank: []}),
};

export const valuesOfChoices = ({tiling, ...choices}) => ({
  ...choices,
  spareBoxes: choices.spareBoxes || null,
  pattern: tiling?.pattern ?? 'straight',
  jointMm: tiling?.jointMm ?? USUAL.jointMm,
  setOut: tiling?.setOut ?? null,
  labourQty: choices.labour?.qty ?? 1,
  kgPerM2: choices.adhesive?.typedKgPerM2 ?? choices.adhesive?.kgPerM2,
  edgeM: choices.trim?.edgeM,
  depthMm: choices.leveller?.depthMm ?? USUAL.depthMm,
});

/** `opened` are the choices that the form started from. */
export const choicesOfValues = (values, opened) => {
  const {tile, pattern, jointMm, setOut, labour, adhesive, trim, leveller} =
    values;
  return {
    tile,
    tiling: tile && {...opened.tiling, pattern, jointMm, setOut},
    customerSupplies: values.customerSupplies ?? false,
    wastePercent: values.wastePercent ?? USUAL.wastePercent,
    isWasteTyped: values.isWasteTyped,
    spareBoxes: values.spareBoxes ?? 0,
    labour: labour && {...labour, qty: values.labourQty ?? 1},
    adhesive: adhesive && {
      ...adhesive,
      typedKgPerM2: values.kgPerM2 === adhesive.kgPerM2 ? null : values.kgPerM2,
    },
    grout: values.grout ?? null,
    trim: trim && {...trim, edgeM: values.edgeM ?? null},
    leveller: leveller && {...leveller, depthMm: values.depthMm},
    preparation: values.preparation,
  };
};

export const ownTileFields = currency => ({
  name: {
    label: 'Name',
    initial: 'Tiles',
    schema: requiredText('Give it a name.'),
  },
  tileWidthMm: figureFields.tileWidthMm,
  tileHeightMm: figureFields.tileHeightMm,
  tileThicknessMm: figureFields.tileThicknessMm,
  tilesPerBox: figureFields.tilesPerBox,
  unitPrice: moneyField('Box price', currency, {
    optional: true,
    hint: 'Leave it empty if the customer is buying them.',
  }),
});

export const preparationFields = {
  product: {kind: 'picked', label: 'Work or material'},
  qty: {
    kind: 'amount',
    label: 'Quantity',
    schema: FIGURES.qty,
    initial: 1,
    when: ({product, follows}) =>
      Boolean(product) && product.unit !== 'm2' && !follows,
  },
  follows: {
    kind: 'chips',
    label: 'Measured by',
    initial: '',
    when: ({product}) =>
      Boolean(product) && !['m2', 'day'].includes(product.unit),
  },
  coversM: {
    kind: 'amount',
    label: 'One covers',
    suffix: 'm',
    schema: FIGURES.coversM,
    when: ({product, follows}) =>
      Boolean(product) &&
      needsCoverage({...product, follows}) &&
      product.unit !== 'm2',
  },
};

export const combinationFields = {
  name: {
    label: 'Name',
    placeholder: 'Such as Porcelain floor',
    schema: RECORD_TYPES.combination.fields.name,
  },
};
