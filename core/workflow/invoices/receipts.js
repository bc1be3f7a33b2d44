// The paper for a payment or a refund. It has no number.
import {formatLongDay} from '../../calendar/index.js';
import {formatMoney} from '../../money/format.js';
import {jobFileIn, recordIn} from '../../records/books.js';
import {PAYMENT_METHODS} from '../../records/types/payment.js';
import {isUndone} from '../facts.js';
import {letter} from '../sharing/letter.js';
import {balanceOn, owedBesideInWords} from './balances.js';

/** A printable with its `message`. Null for a payment on no sent invoice. */
export const receiptOf = (books, type, id, today) => {
  const payment = recordIn(books, type, id);
  const file = jobFileIn(books, payment.jobId);
  const paidOff = recordIn(books, 'invoice', payment.invoiceId);
  const balance = paidOff && balanceOn(file, paidOff);
  if (!balance) {
    return null;
  }
  const {invoice, outstanding, credit, currency} = balance;
  const {business, customer, job, vatRate} = invoice.frozen;
  const document = {
    type: 'receipt',
    currency,
    vatRate,
    business,
    customer,
    job,
  };
  const money = amount => formatMoney(amount, currency);
  const {amount, isRefund} = payment;
  const standing = [
    outstanding > 0
      ? `${money(outstanding)} is still to pay on ${invoice.number}.`
      : `There is nothing more to pay on ${invoice.number}.`,
    owedBesideInWords(file, invoice),
    credit > 0 && `${money(credit)} is held to your credit.`,
  ]
    .filter(Boolean)
    .join(' ');
  return {
    document,
    title: isRefund ? 'Refund' : 'Receipt',
    fileMark: `${invoice.number} ${payment.paidOn}`,
    facts: [
      {label: 'Date paid', value: formatLongDay(payment.paidOn)},
      {label: 'Method', value: PAYMENT_METHODS[payment.method]},
      {label: 'Invoice', value: invoice.number},
    ],
    totalRows: [
      {label: isRefund ? 'Refunded' : 'Received', amount, strong: true},
    ],
    statements: [
      isUndone(file, payment)
        ? 'This entry was reversed, and no longer stands.'
        : `Balance on ${formatLongDay(today)}\n${standing}`,
    ],
    message: letter(
      document,
      `${isRefund ? `${money(amount)} has been refunded` : `Thank you for your payment of ${money(amount)}`} for ${job.title}. ${standing}`,
    ),
  };
};
