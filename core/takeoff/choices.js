// The choices behind a take-off, as they are made, remembered and reused.
import * as z from 'zod';
import {recordIn} from '../records/books.js';
import {choiceFields} from '../records/choiceFields.js';
import {PATTERN_WASTE, USUAL} from './figures.js';
import {MATERIAL_KINDS, productOfMaterial, productOfRate} from './products.js';

const choicesSchema = z.object(choiceFields);

export {MAX_PREPARATION} from '../records/choiceFields.js';

export const NO_CHOICES = choicesSchema.parse({});

/** Just the choices, with their defaults, from a take-off or a combination. */
export const choicesOf = record => choicesSchema.parse(record);

const KIND_ORDER = ['labour', ...Object.keys(MATERIAL_KINDS)];

const byKindThenName = (a, b) =>
  KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) ||
  (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1);

const isListed = record => !record.archived;

/** Everything in Materials & Rates that can be chosen today. */
export const listedProductsOf = (materials, labourRates) =>
  [
    ...labourRates.filter(isListed).map(productOfRate),
    ...materials.filter(isListed).map(productOfMaterial),
  ].sort(byKindThenName);

/** The waste for a new pattern, or null to leave a figure that the tiler set. */
export const wasteAfter = (wastePercent, pattern, nextPattern) =>
  wastePercent === PATTERN_WASTE[pattern] ? PATTERN_WASTE[nextPattern] : null;

// Left behind, a pattern's waste would pass for the tiler's own, and stop following the pattern.
const wasteWithNoTile = ({wastePercent, tiling}) =>
  (tiling && wasteAfter(wastePercent, tiling.pattern, 'straight')) ??
  wastePercent;

/** Another tile keeps the joint and pattern, but its set-out starts afresh. */
export const withTile = (choices, tile) => ({
  ...choices,
  ...(!tile && {wastePercent: wasteWithNoTile(choices)}),
  tile,
  tiling: tile && {
    jointMm: USUAL.jointMm,
    pattern: 'straight',
    ...choices.tiling,
    tileWidthMm: tile.tileWidthMm,
    tileHeightMm: tile.tileHeightMm,
    setOut: null,
  },
});

/** Without what belongs to one zone alone: its set-out and its length of trim. */
export const reusableChoicesOf = record => {
  const choices = choicesOf(record);
  return {
    ...withTile(choices, choices.tile),
    trim: choices.trim && {...choices.trim, edgeM: null},
  };
};

const relisted = (books, product) => {
  const isLabour = product.kind === 'labour';
  const listed = recordIn(
    books,
    isLabour ? 'labourRate' : 'material',
    product.id,
  );
  // A tile typed in for one job was never listed.
  if (!listed) {
    return product;
  }
  const fresh = isLabour ? productOfRate(listed) : productOfMaterial(listed);
  return listed.archived || fresh.kind !== product.kind
    ? null
    : {...product, ...fresh, kgPerM2: product.kgPerM2};
};

/** Remembered choices at today's prices: `{choices, gone}`, where `gone` names what was deleted since. */
export const reapplied = (books, remembered) => {
  const gone = [];
  const today = product => {
    const fresh = product && relisted(books, product);
    if (product && !fresh) {
      gone.push(product.name);
    }
    return fresh;
  };
  const old = reusableChoicesOf(remembered);
  const choices = choicesOf({
    ...withTile(old, today(old.tile)),
    adhesive: today(old.adhesive),
    grout: today(old.grout),
    leveller: today(old.leveller),
    trim: today(old.trim),
    labour: today(old.labour),
    preparation: old.preparation.map(today).filter(Boolean),
  });
  return {choices, gone};
};

/**
 * How an unpriced zone starts, from the `last` take-off of its kind. A niche or
 * a threshold was that room's alone, and a tile that was typed in or supplied by
 * the customer was that job's: left in unnoticed, each would misprice this one.
 */
export const choicesAfter = (books, last, jobId) => {
  const {choices} = reapplied(books, last);
  const isSameJob = last.jobId === jobId;
  const keepsTile = isSameJob || recordIn(books, 'material', choices.tile?.id);
  return {
    ...withTile(choices, keepsTile ? choices.tile : null),
    customerSupplies: isSameJob && choices.customerSupplies,
    preparation: choices.preparation.filter(({unit}) => unit === 'm2'),
  };
};
