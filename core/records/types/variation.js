import * as z from 'zod';

import {documentFields} from '../documentFields.js';
import {
  dayField,
  flagField,
  idField,
  optional,
  priceField,
  requiredText,
  withDefault,
} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';
import {lineSchema} from '../line.js';
import {moneyField} from './payment.js';

const {currency, vatRate, business, customer, job} = documentFields;

// Any member writes this, so it holds no bank details.
const asAgreedSchema = z.object({
  ...{currency, vatRate, customer, job},
  business: business.omit({bankDetails: true}),
  reverseCharge: flagField,
  isNewRate: flagField,
  quoteId: optional(idField),
  vat: z.number(),
  total: z.number(),
  jobTotal: optional(z.object({before: z.number(), after: z.number()})),
});

/** An extra or an omission agreed after the quote. `price` is before VAT. */
export const variation = jobRecordType({
  collection: 'variations',
  isEvent: true,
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
    // The rest of the variation's printed content, frozen when it was recorded.
    asAgreed: optional(asAgreedSchema),
  },
});
