// The paper for a payment or a refund. It has no number.
import {formatLongDay} from '../../calendar/index.js';
import {formatMoney} from '../../money/format.js';
import {less, sumOf} from '../../money/pennies.js';
import {jobFileIn, recordIn} from '../../records/books.js';
import {PAYMENT_METHODS} from '../../records/types/payment.js';
import {isUndone} from '../facts.js';
import {letter} from '../sharing/letter.js';
import {balanceOn, owedBesideInWords, sharesOfPayment} from './balances.js';

const numbersOf = (invoices, joint) =>
  invoices.map(({number}) => number).join(joint);

/** Where a payment went, as rows that add up to it. Empty if it all went to `invoice`. */
const splitOf = (shares, payment, invoice) => {
  const held = less(payment.amount, sumOf(shares.map(({amount}) => amount)));
  const rows = shares.map(({invoice: {number}, amount}) => ({
    label: `Paid on ${number}`,
    words: `on ${number}`,
    amount,
  }));
  if (rows.length > 0 && held > 0) {
    return [
      ...rows,
      {label: 'Held as credit', words: 'held as credit', amount: held},
    ];
  }
  return shares.some(share => share.invoice !== invoice) ? rows : [];
};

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
  const shares = sharesOfPayment(file, payment);
  const split = splitOf(shares, payment, invoice);
  const splitInWords = split
    .map(row => `${money(row.amount)} ${row.words}`)
    .join(', ');
  const named = [...new Set([invoice, ...shares.map(share => share.invoice)])];
  const settled = named.filter(each => balanceOn(file, each).outstanding === 0);
  const standing = [
    settled.length > 0 &&
      `There is nothing more to pay on ${numbersOf(settled, ' or ')}.`,
    outstanding > 0 &&
      `${money(outstanding)} is still to pay on ${invoice.number}.`,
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
      {
        label: named.length > 1 ? 'Invoices' : 'Invoice',
        value: numbersOf(named, ', '),
      },
    ],
    totalRows: [
      ...split.map(row => ({label: row.label, amount: row.amount})),
      {label: isRefund ? 'Refunded' : 'Received', amount, strong: true},
    ],
    statements: [
      isUndone(file, payment)
        ? 'This entry was reversed, and no longer stands.'
        : `Balance on ${formatLongDay(today)}\n${standing}`,
    ],
    message: letter(
      document,
      `${isRefund ? `${money(amount)} has been refunded` : `Thank you for your payment of ${money(amount)}`} for ${job.title}${splitInWords && ` (${splitInWords})`}. ${standing}`,
    ),
  };
};
