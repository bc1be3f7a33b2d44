// The document for a payment or a refund. It has no number.
import {formatLongDay} from '../calendar/index.js';
import {formatMoney} from '../money/format.js';
import {less} from '../money/pennies.js';
import {isUndone} from '../records/events.js';
import {jobRecordsIn, recordIn} from '../records/recordIndex.js';
import {PAYMENT_METHODS} from '../records/types/payment.js';
import {amountIn} from './amounts.js';
import {
  balanceOn,
  balancesOf,
  owedInWords,
  sharesOfPayment,
} from './balances.js';
import {letter} from './letter.js';
import {paymentsInSum} from './payments.js';

const numbersOf = (invoices, joint) =>
  invoices.map(({number}) => number).join(joint);

/** Where a sum went, as rows that add up to it. Empty if it all went to `invoice`. */
const splitOf = (shares, amount, invoice) => {
  const held = less(amount, amountIn(shares));
  const rows = [
    ...shares.map(share => ({
      label: `Paid on ${share.invoice.number}`,
      amount: share.amount,
    })),
    ...(held > 0 ? [{label: 'Held as credit', amount: held}] : []),
  ];
  return rows.length > 1 || shares.some(share => share.invoice !== invoice)
    ? rows
    : [];
};

const balanceTextOn = (balances, named, money) => {
  const settled = balances
    .filter(each => each.outstanding === 0 && named.includes(each.invoice))
    .map(each => each.invoice);
  return [
    settled.length > 0 &&
      `There is nothing more to pay on ${numbersOf(settled, ' or ')}.`,
    ...balances.map(each => each.outstanding > 0 && owedInWords(each)),
    ...balances.map(
      ({credit}) => credit > 0 && `${money(credit)} is held to your credit.`,
    ),
  ]
    .filter(Boolean)
    .join(' ');
};

/** A printable with its `message`, for all the parts of a sum. Null for a payment on no sent invoice. */
export const receiptOf = (recordIndex, type, id, today) => {
  const payment = recordIn(recordIndex, type, id);
  const jobRecordsOf = ({jobId}) => jobRecordsIn(recordIndex, jobId);
  const paidOff = recordIn(recordIndex, 'invoice', payment.invoiceId);
  const invoice = paidOff && balanceOn(jobRecordsOf(payment), paidOff)?.invoice;
  if (!invoice || payment.isCreditMove) {
    return null;
  }
  const {business, customer, vatRate, currency} = invoice.frozen;
  const money = sum => formatMoney(sum, currency);
  const parts = paymentsInSum(recordIndex, payment);
  const recordsByJob = [...new Set(parts.map(jobRecordsOf))];
  const title = recordsByJob
    .map(jobRecords => jobRecords.job.title)
    .join(' and ');
  const job =
    recordsByJob.length > 1 ? {title, siteAddress: ''} : invoice.frozen.job;
  const paper = {currency, vatRate, business, customer, job};
  const amount = amountIn(parts);
  const shares = parts.flatMap(part =>
    sharesOfPayment(jobRecordsOf(part), part),
  );
  const split = splitOf(shares, amount, invoice);
  const splitInWords = split
    .map(
      row =>
        `${money(row.amount)} ${row.label.replace('Paid ', '').replace('Held', 'held')}`,
    )
    .join(', ');
  const named = [...new Set([invoice, ...shares.map(share => share.invoice)])];
  const balanceText = balanceTextOn(
    recordsByJob.flatMap(jobRecords => balancesOf(jobRecords)),
    named,
    money,
  );
  const {isRefund, paidOn} = payment;
  return {
    document: {...paper, type: 'receipt'},
    title: isRefund ? 'Refund' : 'Receipt',
    fileMark: `${invoice.number} ${paidOn}`,
    facts: [
      {label: 'Date paid', value: formatLongDay(paidOn)},
      {label: 'Method', value: PAYMENT_METHODS[payment.method]},
      {
        label: named.length > 1 ? 'Invoices' : 'Invoice',
        value: numbersOf(named, ', '),
      },
    ],
    totalRows: [
      ...split,
      {label: isRefund ? 'Refunded' : 'Received', amount, strong: true},
    ],
    statements: [
      isUndone(jobRecordsOf(payment), payment)
        ? 'This entry was reversed, and no longer stands.'
        : `Balance on ${formatLongDay(today)}\n${balanceText}`,
    ],
    message: letter(
      paper,
      `${isRefund ? `${money(amount)} has been refunded` : `Thank you for your payment of ${money(amount)}`} for ${job.title}${splitInWords && ` (${splitInWords})`}. ${balanceText}`,
    ),
  };
};
