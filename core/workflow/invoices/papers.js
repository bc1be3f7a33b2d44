// The short papers that have no number: a receipt, and a change that was agreed.
import {formatLongDay} from '../../calendar/index.js';
import {formatMoney} from '../../money/format.js';
import {less} from '../../money/pennies.js';
import {businessIn, jobFileIn, recordIn} from '../../records/books.js';
import {PAYMENT_METHODS} from '../../records/types/payment.js';
import {isUndone} from '../facts.js';
import {letterheadOf} from '../letterhead.js';
import {chargedRateOf, mayReverseCharge} from '../reverseCharge.js';
import {plainTotalRows} from '../totalRows.js';
import {balanceOn, owedBesideInWords} from './balances.js';
import {billsIn} from './bills.js';
import {changeOf, changesOn, lineOfChange} from './changes.js';
import {newVatRateOn} from './drafts.js';
import {agreedWorkOf, jobAccountOf, standingFinalOf} from './jobAccount.js';
import {priceAsCharged} from './priceInvoice.js';

const letter = (document, body) =>
  `Hello ${document.customer.name},\n\n${body}\n\nThanks,\n${document.business.name}`;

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

const withTodaysVat = (file, terms, business, customer) => {
  const vatRate = newVatRateOn(file, terms, business) ?? terms.vatRate;
  const reverseCharge =
    mayReverseCharge(business, customer, vatRate) && customer.reverseCharge;
  return {...terms, vatRate, reverseCharge};
};

/** A printable with its `message`. Its VAT is its effect on the job's, so the figures add up. */
export const agreedChangeOf = (books, type, id) => {
  const variation = recordIn(books, type, id);
  const file = jobFileIn(books, variation.jobId);
  const {job} = file;
  const business = businessIn(books);
  const change = changeOf(variation);
  const agreed = agreedWorkOf(file);
  const settled = agreed ?? {
    baseNet: 0,
    currency: business.currency,
    vatRate: job.vatRate ?? business.vatRate,
  };
  const customer = recordIn(books, 'customer', job.customerId);
  const isBilled = standingFinalOf(file)?.sentOrder > change.order;
  const terms = isBilled
    ? settled
    : withTodaysVat(file, settled, business, customer);
  const earlier = changesOn(file).filter(({order}) => order < change.order);
  const {standing} = billsIn(file.invoices);
  const before = priceAsCharged({...terms, changes: earlier}, standing);
  const after = priceAsCharged(
    {...terms, changes: [...earlier, change]},
    standing,
  );
  const document = {
    type: 'change',
    currency: terms.currency,
    vatRate: terms.vatRate,
    reverseCharge: terms.reverseCharge,
    business: letterheadOf(business),
    customer,
    job,
    lines: [lineOfChange(change)],
    subtotal: change.amount,
    vat: less(after.vat, before.vat),
    total: less(after.total, before.total),
  };
  const money = amount => formatMoney(amount, terms.currency);
  const jobTotal = ({total}) =>
    money(less(total, jobAccountOf(file).reduced.total));
  const rate = chargedRateOf(terms);
  const opening =
    rate === chargedRateOf(settled)
      ? 'The'
      : `With ${rate ? `${rate} %` : 'no'} VAT now on what is still to bill, the`;
  const effect = agreed
    ? `${opening} job goes from ${jobTotal(before)} to ${jobTotal(after)}.`
    : `It comes to ${money(document.total)}.`;
  const quote = recordIn(books, 'quote', agreed?.quoteId);
  return {
    document,
    title: 'Agreed change',
    fileMark: change.agreedOn,
    facts: [
      {label: 'Date', value: formatLongDay(change.agreedOn)},
      ...(quote ? [{label: 'Quote', value: quote.number}] : []),
    ],
    totalRows: plainTotalRows(document),
    statements: [
      isUndone(file, variation)
        ? 'This change was taken back, and no longer stands.'
        : effect,
    ],
    message: letter(
      document,
      `To confirm what we agreed for ${job.title}, ${variation.isOmission ? 'leaving out' : 'adding'}: ${change.description}\n\n${effect}`,
    ),
  };
};
