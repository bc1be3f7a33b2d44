// A zone's choices as they are remembered and reused.
import * as z from 'zod';
import {choiceFields} from '../records/choiceFields.js';
import {recordIn} from '../records/recordIndex.js';
import {patternWasteOf} from '../tiling/figures.js';
import {withEachProduct} from './parts.js';
import {productsIn, withListedSizes} from './priceList.js';

const choicesSchema = z.object(choiceFields);

export {MAX_PREPARATION} from '../records/choiceFields.js';

export const NO_CHOICES = choicesSchema.parse({});

/** Just the choices, with their defaults, from a quote's zone or a combination. */
export const choicesOf = record => choicesSchema.parse(record);

export const choicesAsListed = (choices, products) =>
  withEachProduct(choices, chosen => withListedSizes(chosen, products));

export const hasOwnWaste = ({isWasteTyped, wastePercent, tiling}) =>
  isWasteTyped || wastePercent !== patternWasteOf(tiling?.pattern);

/** The tile, its joint and its pattern, as the set-out and the plans take them. */
export const tilingOf = ({tile, tiling}) =>
  tile &&
  tiling && {
    ...tiling,
    tileWidthMm: tile.tileWidthMm,
    tileHeightMm: tile.tileHeightMm,
  };

/** Without what belongs to one zone alone: its lines, set-out and length of trim. */
export const reusableChoicesOf = record => {
  const choices = choicesOf(record);
  const {tiling, trim} = choices;
  return withEachProduct(
    {
      ...choices,
      tiling: tilingOf({
        ...choices,
        tiling: tiling && {...tiling, setOut: null},
      }),
      trim: trim && {...trim, edgeM: null, typedAgainst: null},
    },
    ({lineId, ...product}) => product,
  );
};

const laidStraight = choices => ({
  ...choices,
  tiling: choices.tiling && {...choices.tiling, pattern: 'straight'},
  wastePercent: hasOwnWaste(choices)
    ? choices.wastePercent
    : NO_CHOICES.wastePercent,
});

/** Remembered choices as listed today: `{choices, gone}`, where `gone` names what was deleted since. */
export const reapplied = (recordIndex, remembered) => {
  const gone = [];
  const choices = withEachProduct(reusableChoicesOf(remembered), product => {
    const listed = productsIn(recordIndex).get(product.id);
    if (listed?.kind === product.kind) {
      return {...product, ...listed};
    }
    // A tile typed in for one job was never listed.
    if (
      product.kind === 'tile' &&
      !recordIn(recordIndex, 'material', product.id)
    ) {
      return product;
    }
    gone.push(product.name);
    return null;
  });
  return {choices: choices.tile ? choices : laidStraight(choices), gone};
};

/**
 * How an unpriced zone starts, from the `last` choices: `{choices, gone}`. Only what is
 * unlikely to misprice it unnoticed is carried. Days and niches were that room's alone.
 * Another job, or a first feature zone such as a mosaic strip, takes only the usual products.
 */
export const choicesAfter = (recordIndex, last, {jobId, isFirstFeature}) => {
  const isSameJob = last.jobId === jobId;
  const usual = {
    ...last,
    preparation: last.preparation.filter(
      ({unit, follows}) => unit === 'm2' || follows,
    ),
    labour: last.labour && {
      ...last.labour,
      qty: 1,
      ...(last.labour.follows && {follows: null}),
    },
  };
  if (isSameJob && !isFirstFeature) {
    return reapplied(recordIndex, usual);
  }
  const {tile, tiling, adhesive, grout, trim, labour} = usual;
  return reapplied(recordIndex, {
    tile:
      isSameJob || recordIn(recordIndex, 'material', tile?.id) ? tile : null,
    customerSupplies: isSameJob && last.customerSupplies,
    tiling: tiling && {jointMm: tiling.jointMm},
    adhesive: adhesive && {...adhesive, typedKgPerM2: null},
    grout,
    trim,
    labour,
  });
};
