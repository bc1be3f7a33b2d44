import {
  dayField,
  flagField,
  optional,
  priceField,
  requiredText,
} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';
import {moneyField} from './payment.js';

/** An extra or an omission agreed after the quote. `price` is before VAT. */
export const variation = jobRecordType({
  shelf: 'variations',
  isFact: true,
  fields: {
    description: requiredText('Say what the change is.', 500),
    price: moneyField,
    isOmission: flagField,
    materialsCost: optional(priceField),
    agreedOn: dayField,
    agreedBy: requiredText('Say who agreed to it.'),
  },
});
