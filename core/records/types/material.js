import {
  choiceField,
  flagField,
  priceField,
  textField,
  withDefault,
} from '../fields.js';
import {recordType} from '../recordType.js';

export const material = recordType({
  writers: 'owner',
  fields: {
    name: textField(),
    unit: withDefault(choiceField(['m2', 'box', 'bag', 'each', 'm']), 'each'),
    unitPrice: withDefault(priceField, 0),
    archived: flagField,
  },
});
