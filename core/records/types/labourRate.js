import {choiceField, priceField, textField, withDefault} from '../fields.js';
import {recordType} from '../recordType.js';

export const labourRate = recordType({
  writers: 'owner',
  fields: {
    name: textField(),
    basis: withDefault(choiceField(['per_m2', 'per_day', 'fixed']), 'per_m2'),
    price: withDefault(priceField, 0),
  },
});
