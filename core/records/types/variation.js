import * as z from 'zod';

import {
  dayField,
  flagField,
  optional,
  priceField,
  requiredText,
  withDefault,
} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';
import {lineSchema} from '../line.js';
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
    // What it adds to the shopping list, or takes off it. Never printed.
    supplies: withDefault(
      z.array(lineSchema).max(50, 'A change lists up to 50 materials.'),
      [],
    ),
    agreedOn: dayField,
    agreedBy: requiredText('Say who agreed to it.'),
  },
});
