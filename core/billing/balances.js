// What is owed on each of a job's bills. Money paid over on one, such as a
// deposit, is credit, and goes towards the job's others, oldest first.
import {formatMoney} from '../money/format.js';
import {less, sumOf} from '../money/pennies.js';
import {familyIdOf} from '../quotes/revisions.js';
import {activeEvents} from '../records/events.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {billsIn} from './bills.js';
import {instalmentsOf, releaseDaysOf, retentionOf} from './retention.js';

export const signedAmountOf = ({amount, isRefund}) =>
  isRefund ? -amount : amount;

export const netPaidIn = payments => sumOf(payments.map(signedAmountOf));

const openBalance = (bill, payments) => {
  const due = bill.duplicateOf ? 0 : bill.left.toPay;
  const paid = netPaidIn(payments);
  const balance = less(due, paid);
  return {
    ...bill,
    payments,
    paid,
    carriedIn: 0,
    carriedOut: 0,
    outstanding: Math.max(balance, 0),
    credit: balance < 0 ? -balance : 0,
  };
};

const carry = (from, to, held) => {
  const amount = Math.min(from.credit, Math.max(less(to.outstanding, held), 0));
  from.credit = less(from.credit, amount);
  from.paid = less(from.paid, amount);
  from.carriedOut = sumOf([from.carriedOut, amount]);
  to.outstanding = less(to.outstanding, amount);
  to.paid = sumOf([to.paid, amount]);
  to.carriedIn = sumOf([to.carriedIn, amount]);
};

/**
 * Each bill with its `payments`, `paid`, `outstanding`, `credit`, `carriedIn` and `carriedOut`.
 * `instalments` are the parts of what is outstanding, and `dueAt` is the first one's day, or null.
 */
export const balancesOf = memoizeByRef(jobRecords => {
  const {bills, billOf} = billsIn(jobRecords.invoices);
  const payments = activeEvents(jobRecords, 'payments');
  const balances = bills.map(bill =>
    openBalance(
      bill,
      payments.filter(({invoiceId}) => billOf(invoiceId) === bill),
    ),
  );
  for (const from of balances.filter(({credit}) => credit > 0)) {
    const others = balances.filter(to => to.currency === from.currency);
    others.forEach(to =>
      carry(from, to, retentionOf(to.left.toPay, to.invoice.frozen)),
    );
    others.forEach(to => carry(from, to, 0));
  }
  return balances.map(balance => {
    const instalments = instalmentsOf(balance, releaseDaysOf(jobRecords.job));
    return {...balance, instalments, dueAt: instalments[0]?.dueAt ?? null};
  });
});

/** The balance of an invoice's family. Null for a credit note, or before any send. */
export const balanceOn = (jobRecords, invoice) =>
  balancesOf(jobRecords).find(
    ({familyId}) => familyId === familyIdOf(invoice),
  ) ?? null;

const settledOn = ({paid, credit}) => less(paid, credit);

/** `[{invoice, amount}]`: what a payment settled on each invoice, after the payments before it. */
export const sharesOfPayment = (jobRecords, payment) => {
  const at = jobRecords.payments.findIndex(({id}) => id === payment.id);
  const [before, after] = [at, at + 1].map(count =>
    balancesOf({...jobRecords, payments: jobRecords.payments.slice(0, count)}),
  );
  return after
    .map((balance, place) => ({
      invoice: balance.invoice,
      amount: less(settledOn(balance), settledOn(before[place])),
    }))
    .filter(({amount}) => amount > 0);
};

export const owedInWords = ({invoice, outstanding, instalments, currency}) =>
  `${formatMoney(outstanding, currency)} is ${instalments[0].isRetention ? 'held as retention' : 'still to pay'} on ${invoice.number}.`;

/** What is owed on the job's other invoices, so that the customer does not think that this is all. */
export const owedBesideInWords = (jobRecords, invoice) =>
  balancesOf(jobRecords)
    .filter(
      ({familyId, outstanding}) =>
        familyId !== familyIdOf(invoice) && outstanding > 0,
    )
    .map(owedInWords)
    .join(' ');

/** What is left after payments and credits, so that the customer does not overpay. Works for a draft. */
export const paidAheadInWords = (jobRecords, invoice, document) => {
  const {toPay, currency} = document;
  const own = balanceOn(jobRecords, invoice);
  const held = balancesOf(jobRecords)
    .filter(other => other !== own && other.currency === currency)
    .map(({credit}) => credit);
  const paid = sumOf([own?.paid ?? 0, ...held]);
  const owed = less(toPay, own?.credited ?? 0);
  const retention = retentionOf(owed, document);
  const left = less(owed, sumOf([paid, retention]));
  return (
    (paid > 0 || owed < toPay) &&
    `After what ${paid > 0 ? 'you have already paid' : 'has been credited'}, ${left > 0 ? formatMoney(left, currency) : 'nothing'} is left to pay on it${retention > 0 ? ', apart from any retention' : ''}.`
  );
};
