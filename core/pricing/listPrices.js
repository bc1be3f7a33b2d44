// Compares a line's price with Materials & Rates. Editing that list never changes a line's
// price. The new price is only offered.
import {formatCount, lineTotalOf} from '../money/index.js';
import {MAX_NAME_LENGTH} from '../records/fields.js';
import {
  MATERIAL_KINDS,
  packOf,
  perPack,
  soldUnitOf,
} from '../tiling/products.js';

export const hasOwnPrice = ({source, unitPrice}) =>
  (source?.listPrice ?? unitPrice) !== unitPrice;

/** Today's `{unitPrice, cost}` of the line's listed `product`, or null where there is none to offer. */
export const listedPriceOf = (line, product) => {
  if (!product || line.customerSupplies || line.source?.listPrice == null) {
    return null;
  }
  const pack = packOf(product);
  // A price for a different size of box or bag does not apply to this line.
  if (pack?.detail !== line.source.pack?.detail) {
    return null;
  }
  const {unitPrice, cost} = product;
  if (soldUnitOf(product) === (line.unit || 'each')) {
    return {unitPrice, cost};
  }
  return pack?.unit === line.unit
    ? {
        unitPrice: perPack(product, unitPrice),
        cost: cost === null ? null : perPack(product, cost),
      }
    : null;
};

const BASIS_OF_UNIT = new Map([
  ['m2', 'per_m2'],
  ['day', 'per_day'],
]);

const isListable = ({category, unit}) =>
  category === 'labour'
    ? BASIS_OF_UNIT.has(unit) || ['', 'each'].includes(unit)
    : ['', 'length', ...MATERIAL_KINDS.other.units].includes(unit);

// The list has no price per hour or per kilogram, so "3 hours × £30" is saved whole, at £90.
const asOneItem = ({description, qty, unit, unitPrice, cost}) => ({
  description: `${description}, ${formatCount(qty, unit)}`,
  unit: 'each',
  unitPrice: Math.abs(lineTotalOf({qty, unitPrice})),
  cost: cost && Math.abs(lineTotalOf({qty, unitPrice: cost})),
});

const listingEdit = (line, recordId) => {
  const {description, unit, unitPrice, cost} = isListable(line)
    ? line
    : asOneItem(line);
  const name = description.slice(0, MAX_NAME_LENGTH);
  return line.category === 'labour'
    ? {
        type: 'labourRate',
        recordId,
        fields: {
          name,
          basis: BASIS_OF_UNIT.get(unit) ?? 'fixed',
          price: unitPrice,
        },
      }
    : {
        type: 'material',
        recordId,
        fields: {
          name,
          unit: MATERIAL_KINDS.other.units.includes(unit) ? unit : 'each',
          unitPrice,
          cost,
        },
      };
};

/** The `edit` that saves a typed line as a material, or labour as a rate, and the `lineFields` that tie the line to it. */
export const listingOf = (line, sourceId) => ({
  edit: listingEdit(line, sourceId),
  lineFields: {
    sourceId,
    source: {kind: 'list', ...line.source, listPrice: line.unitPrice},
  },
});
