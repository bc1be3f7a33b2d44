import {FIGURES} from '../../tiling/figures.js';
import {MATERIAL_KINDS} from '../../tiling/products.js';
import {
  choiceField,
  flagField,
  optional,
  textField,
  withDefault,
} from '../fields.js';
import {recordType} from '../recordType.js';

const sizes = Object.values(MATERIAL_KINDS).flatMap(kind =>
  Object.keys(kind.sizes).map(size => [size, optional(FIGURES[size])]),
);

export const material = recordType({
  writers: 'owner',
  fields: {
    name: textField(),
    kind: withDefault(choiceField(Object.keys(MATERIAL_KINDS)), 'other'),
    unit: withDefault(choiceField(MATERIAL_KINDS.other.units), 'each'),
    unitPrice: withDefault(FIGURES.price, 0),
    cost: optional(FIGURES.cost),
    ...Object.fromEntries(sizes),
    isExample: flagField,
    archived: flagField,
  },
});
