import * as z from 'zod';

import {toPenny} from '../../money/pennies.js';
import {
  choiceField,
  dayField,
  flagField,
  idField,
  priceField,
  textField,
  withDefault,
} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

export const PAYMENT_METHODS = {
  bank: 'Bank transfer',
  cash: 'Cash',
  card: 'Card',
  cheque: 'Cheque',
  other: 'Other',
};

export const MAX_PARTS = 100;

export const moneyField = priceField
  .refine(amount => amount !== 0, 'Enter an amount above zero.')
  .refine(amount => toPenny(amount) === amount, 'Use at most two decimals.');

/** Money that came in or, with `isRefund`, went back. */
export const payment = jobRecordType({
  collection: 'payments',
  isEvent: true,
  refs: {invoiceId: 'invoice'},
  fields: {
    invoiceId: idField,
    amount: moneyField,
    paidOn: dayField,
    method: withDefault(choiceField(Object.keys(PAYMENT_METHODS)), 'bank'),
    note: textField(500),
    isRefund: flagField,
    // One sum that pays several invoices is stored as a payment on each. Each of those
    // lists them all here.
    parts: withDefault(
      z.array(z.looseObject({id: idField, jobId: idField})).max(MAX_PARTS),
      [],
    ),
    // Moves credit between invoices, with no money received: one part takes it off an
    // invoice, and the other pays with it.
    isCreditMove: flagField,
  },
});

/** Records that the tiler confirmed a suspected duplicate payment as genuine. */
export const paymentCheck = jobRecordType({
  collection: 'paymentChecks',
  isEvent: true,
  refs: {paymentId: 'payment'},
  fields: {paymentId: idField},
});
