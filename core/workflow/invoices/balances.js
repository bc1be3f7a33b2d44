// What is owed on each of a job's bills. Money paid over on one, such as a
// deposit, is credit, and goes towards the job's others, oldest first.
import {formatMoney} from '../../money/format.js';
import {less, sumOf} from '../../money/pennies.js';
import {perFile} from '../../records/books.js';
import {standingFacts} from '../facts.js';
import {familyIdOf} from '../revisions.js';
import {billsIn} from './bills.js';

export const signedAmountOf = ({amount, isRefund}) =>
  isRefund ? -amount : amount;

const openBalance = (bill, payments) => {
  const due = bill.doubleOf ? 0 : bill.left.toPay;
  const paid = sumOf(payments.map(signedAmountOf));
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

const carry = (from, to) => {
  const amount = Math.min(from.credit, to.outstanding);
  from.credit = less(from.credit, amount);
  from.paid = less(from.paid, amount);
  from.carriedOut = sumOf([from.carriedOut, amount]);
  to.outstanding = less(to.outstanding, amount);
  to.paid = sumOf([to.paid, amount]);
  to.carriedIn = sumOf([to.carriedIn, amount]);
};

/** Each bill with its `payments`, `paid`, `outstanding`, `credit`, `carriedIn` and `carriedOut`. */
export const balancesOf = perFile(file => {
  const {bills, billOf} = billsIn(file.invoices);
  const payments = standingFacts(file, 'payments');
  const balances = bills.map(bill =>
    openBalance(
      bill,
      payments.filter(({invoiceId}) => billOf(invoiceId) === bill),
    ),
  );
  for (const from of balances.filter(({credit}) => credit > 0)) {
    balances
      .filter(to => to.currency === from.currency)
      .forEach(to => carry(from, to));
  }
  return balances;
});

/** The balance of an invoice's family. Null for a credit note, or before any send. */
export const balanceOn = (file, invoice) =>
  balancesOf(file).find(({familyId}) => familyId === familyIdOf(invoice)) ??
  null;

const settledOn = ({paid, credit}) => less(paid, credit);

/** `[{invoice, amount}]`: what a payment settled on each invoice, after the payments before it. */
export const sharesOfPayment = (file, payment) => {
  const at = file.payments.findIndex(({id}) => id === payment.id);
  const [before, after] = [at, at + 1].map(count =>
    balancesOf({...file, payments: file.payments.slice(0, count)}),
  );
  return after
    .map((balance, place) => ({
      invoice: balance.invoice,
      amount: less(settledOn(balance), settledOn(before[place])),
    }))
    .filter(({amount}) => amount > 0);
};

/** The balances of the job's other invoices that are still to be paid. */
export const owedBeside = (file, invoice) =>
  balancesOf(file).filter(
    ({familyId, outstanding}) =>
      familyId !== familyIdOf(invoice) && outstanding > 0,
  );

/** For a customer, who would otherwise take one invoice's figure for all that they owe. */
export const owedBesideInWords = (file, invoice) =>
  owedBeside(file, invoice)
    .map(
      ({invoice: {number}, outstanding, currency}) =>
        `${formatMoney(outstanding, currency)} is still to pay on ${number}.`,
    )
    .join(' ');

/** For a customer, who would otherwise pay twice what is already in. The invoice may be a draft. */
export const paidAheadInWords = (file, invoice, {toPay, currency}) => {
  const own = balanceOn(file, invoice);
  const held = balancesOf(file)
    .filter(other => other !== own && other.currency === currency)
    .map(({credit}) => credit);
  const paid = sumOf([own?.paid ?? 0, ...held]);
  const credited = own?.credits.map(({frozen}) => frozen.toPay) ?? [];
  const left = less(toPay, sumOf([paid, ...credited]));
  return (
    (paid > 0 || left < toPay) &&
    `After what ${paid > 0 ? 'you have already paid' : 'has been credited'}, ${left > 0 ? formatMoney(left, currency) : 'nothing'} is left to pay on it.`
  );
};
