import * as z from 'zod';

import {draftType} from '../draftType.js';
import {
  choiceField,
  dayField,
  flagField,
  idField,
  numberField,
  optional,
  percentField,
  priceField,
  textField,
  withDefault,
} from '../fields.js';
import {quote} from './quote.js';

/**
 * How much of a job is billed early, or of an invoice credited. `gross` includes VAT.
 * `changes` has no value: it credits what agreed changes have taken off the price.
 */
const portionSchema = z.looseObject({
  basis: choiceField(['percent', 'net', 'gross', 'changes']),
  value: withDefault(priceField, 0),
});

/** An invoice or a credit note. A null choice follows the job, customer or business. */
export const invoice = draftType('invoice', {
  collection: 'invoices',
  ignored: ['dueAt', 'paidAmount'],
  refs: {quoteId: 'quote', invoiceId: 'invoice'},
  fields: {
    kind: withDefault(
      choiceField(['deposit', 'stage', 'final', 'credit']),
      'final',
    ),
    quoteId: optional(idField),
    portion: optional(portionSchema),
    description: textField(500),
    detail: quote.fields.detail,
    // Made after a final invoice, to bill what that one left.
    followsFinal: flagField,
    // A credit note's invoice, and whether the job's price falls with it.
    invoiceId: optional(idField),
    lowersPrice: flagField,
    // The variation that a credit note is for. If null, it covers them oldest first.
    changeId: optional(idField),
    vatRate: optional(percentField),
    dueOn: optional(dayField),
    suppliedOn: optional(dayField),
    customerReference: textField(60),
    cisRate: optional(percentField),
    materialsCost: optional(priceField),
    retentionPercent: optional(percentField),
    // Pounds to one unit of its currency, for stating the VAT in sterling.
    exchangeRate: optional(numberField(0.000001, 10000)),
    reverseCharge: optional(z.boolean({error: 'Give true or false.'})),
  },
});
