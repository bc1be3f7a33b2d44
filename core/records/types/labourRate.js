import {FIGURES} from '../../tiling/figures.js';
import {
  choiceField,
  flagField,
  optional,
  textField,
  withDefault,
} from '../fields.js';
import {recordType} from '../recordType.js';

export const labourRate = recordType({
  writers: 'owner',
  fields: {
    name: textField(),
    basis: withDefault(choiceField(['per_m2', 'per_day', 'fixed']), 'per_m2'),
    price: withDefault(FIGURES.price, 0),
    minimumCharge: optional(FIGURES.minimumCharge),
    isExample: flagField,
    archived: flagField,
  },
});
