// Materials & Rates as products, and what a draft's lines are worked out from.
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
 * A job's drawing and the price list. With no `products`, each stays as it was chosen.
 *
 * @typedef {{areas: object[], products?: Map<string, object>}} Basis
 */
export const basisIn = (recordIndex, jobId) => ({
  areas: jobRecordsIn(recordIndex, jobId).areas,
  products: productsIn(recordIndex),
});

/** A chosen product with the sizes, pack, coverage and minimum charge that the list has now. */
export const withListedSizes = (chosen, products) => {
  const listed = products?.get(chosen.id);
  // A price per box says nothing about a tile that is now sold singly.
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
