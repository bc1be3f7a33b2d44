// Materials & Rates as products, and the inputs from which a draft's lines are derived.
import {jobRecordsIn, recordsIn} from '../records/recordIndex.js';
import {
  MATERIAL_KINDS,
  productOfMaterial,
  productOfRate,
} from '../tiling/products.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';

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

/** The same, as a Map by id. */
export const productsById = memoizeByRef(
  (materials, labourRates) =>
    new Map(
      listedProductsOf(materials, labourRates).map(each => [each.id, each]),
    ),
);

export const productsIn = recordIndex =>
  productsById(
    recordsIn(recordIndex, 'material'),
    recordsIn(recordIndex, 'labourRate'),
  );

/**
 * A job's areas and the price list. Without `products`, each product keeps the sizes that
 * it was chosen with.
 *
 * @typedef {{areas: object[], products?: Map<string, object>}} Basis
 * @example {areas: [hall], products: new Map([['grey', greyGrout]])}
 */
export const basisIn = (recordIndex, jobId) => ({
  areas: jobRecordsIn(recordIndex, jobId).areas,
  products: productsIn(recordIndex),
});

/** A chosen product with the sizes, pack, coverage and minimum charge that the list has now. */
export const withListedSizes = (chosen, products) => {
  const listed = products?.get(chosen.id);
  // If its kind or unit has changed (say from boxes to single tiles), the chosen price
  // would not fit the new sizes.
  if (listed?.kind !== chosen.kind || listed.unit !== chosen.unit) {
    return chosen;
  }
  const names =
    chosen.kind === 'labour'
      ? ['minimumCharge']
      : Object.keys(MATERIAL_KINDS[chosen.kind].sizes);
  const changed = names.filter(name => listed[name] !== chosen[name]);
  return changed.reduce(
    (product, name) => ({...product, [name]: listed[name]}),
    chosen,
  );
};
