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

/** The choices without what is specific to one zone: its line ids, set-out and trim length. */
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

/**
 * Updates remembered choices from today's price list. Returns `{choices, gone}`, where
 * `gone` names the products deleted since.
 */
export const reapplied = (recordIndex, remembered) => {
  const gone = [];
  const choices = withEachProduct(reusableChoicesOf(remembered), product => {
    const listed = productsIn(recordIndex).get(product.id);
    if (listed?.kind === product.kind) {
      return {...product, ...listed};
    }
    // Keep a tile that was typed in for one job, since it was never in the list.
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
 * The starting choices for an unpriced zone, based on the `last` ones: `{choices, gone}`.
 * It copies only what is unlikely to cause an unnoticed wrong price. Counts, such as 3 days
 * of labour, are never copied. Another job, or a first feature zone such as a mosaic strip,
 * gets only the basic products.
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
