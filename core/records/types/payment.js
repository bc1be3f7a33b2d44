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
    // A sum that pays several invoices is a payment on each, and each lists them all.
    parts: withDefault(
      z.array(z.looseObject({id: idField, jobId: idField})).max(MAX_PARTS),
      [],
    ),
    // No money changed hands: one part takes credit off an invoice, and the other pays with it.
    isCreditMove: flagField,
  },
});

/** The tiler's word that a payment which looks like a duplicate is not one. */
export const paymentCheck = jobRecordType({
  collection: 'paymentChecks',
  isEvent: true,
  refs: {paymentId: 'payment'},
  fields: {paymentId: idField},
});
