import {dayField, idField, numberField, MAX_AMOUNT} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

export const payment = jobRecordType({
  shelf: 'payments',
  isFact: true,
  refs: {invoiceId: 'invoice'},
  fields: {
    invoiceId: idField,
    amount: numberField(0.01, MAX_AMOUNT),
    paidOn: dayField,
  },
});
