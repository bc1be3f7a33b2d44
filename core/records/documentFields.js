// What every frozen document holds. Quotes and invoices add their own fields.
import * as z from 'zod';

import {dayField, optional, percentField} from './fields.js';
import {discountSchema, lineSchema, MAX_LINES} from './line.js';
import {currencyField} from './types/business.js';
import {customer} from './types/customer.js';
import {job} from './types/job.js';
import {letterheadSchema} from './letterhead.js';

const {name, address, phone, email} = customer.fields;
const {title, siteAddress} = job.fields;

// Parsing drops every other field, so private notes are never frozen.
export const documentFields = {
  issuedAt: dayField,
  currency: currencyField,
  vatRate: percentField,
  business: letterheadSchema,
  customer: z.object({name, address, phone, email}),
  job: z.object({title, siteAddress}),
  lines: z
    .array(lineSchema)
    .max(MAX_LINES, `A document holds up to ${MAX_LINES} lines.`),
  discount: optional(discountSchema),
  // If set, a minimum charge is printed as part of its labour line. Where line prices are
  // hidden, an extra is printed as the difference that it makes. Documents sent before this
  // existed lack it, and print as they did.
  foldsPrices: z.boolean().optional(),
};
