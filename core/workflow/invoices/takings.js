// What is owed and what has come in, across jobs, added up in whole pennies.
import {formatMoney} from '../../money/format.js';
import {gatherFromJobs, perShard} from '../../records/acrossJobs.js';
import {perFile} from '../../records/books.js';
import {balancesOf, signedAmountOf} from './balances.js';
import {billsIn} from './bills.js';
import {doublePaymentsOn, partsOf} from './payments.js';
import {overdueOn} from './retention.js';

const inPennies = amount => Math.round(amount * 100);

export const monthOf = day => day.slice(0, 7);

/** The invoices and credit notes with a double, or a refund of more than was paid, for the tiler to settle. */
export const invoicesToCheckOn = perFile(file => {
  const {bills, billOf, surplusCredits} = billsIn(file.invoices);
  return [
    ...new Set([
      ...bills.filter(bill => bill.doubleOf).map(bill => bill.invoice),
      ...doublePaymentsOn(file).map(
        ({payment}) => billOf(payment.invoiceId).invoice,
      ),
      ...balancesOf(file)
        .filter(({paid}) => paid < 0)
        .map(({invoice}) => invoice),
      ...surplusCredits,
    ]),
  ];
});

const newTally = () => ({count: 0, pennies: new Map()});

const addPennies = ({pennies}, currency, more) =>
  pennies.set(currency, (pennies.get(currency) ?? 0) + more);

const add = (tally, currency, amount, counts = true) => {
  if (amount !== 0) {
    tally.count += Number(counts);
    addPennies(tally, currency, inPennies(amount));
  }
};

const totalled = ({count, pennies}) => ({
  count,
  sums: [...pennies]
    .map(([currency, sum]) => ({currency, amount: sum / 100}))
    .sort((a, b) => (a.currency < b.currency ? -1 : 1)),
});

// Nothing here depends on the day, so it can be kept until a job changes.
const summaryOf = files => {
  const balances = files.flatMap(file => balancesOf(file));
  const byMonth = new Map();
  for (const {payments, currency} of balances) {
    for (const payment of payments.filter(each => !each.isCreditMove)) {
      const month = monthOf(payment.paidOn);
      // A refund is no payment, and one sum is one payment however many invoices it pays.
      const counts = !payment.isRefund && partsOf(payment)[0].id === payment.id;
      byMonth.set(month, byMonth.get(month) ?? newTally());
      add(byMonth.get(month), currency, signedAmountOf(payment), counts);
    }
  }
  const open = balances.filter(each => each.outstanding > 0 || each.credit > 0);
  return {open, byMonth};
};

const takingsFrom = (summaries, today) => {
  const month = monthOf(today);
  const [owed, overdue, credit, received] = Array.from({length: 4}, newTally);
  for (const {open, byMonth} of summaries) {
    for (const balance of open) {
      add(owed, balance.currency, balance.outstanding);
      add(overdue, balance.currency, overdueOn(balance, today));
      add(credit, balance.currency, balance.credit);
    }
    const paid = byMonth.get(month);
    received.count += paid?.count ?? 0;
    paid?.pennies.forEach((more, currency) =>
      addPennies(received, currency, more),
    );
  }
  return {
    owed: totalled(owed),
    overdue: totalled(overdue),
    credit: totalled(credit),
    received: totalled(received),
  };
};

/**
 * `{owed, overdue, credit, received}` over these jobs, each `{count, sums}`.
 * `sums` has a `{currency, amount}` for each currency, since they never add.
 * `received` is this calendar month's payments, less refunds.
 */
export const takingsOf = (files, today) =>
  takingsFrom([summaryOf(files)], today);

const summariesIn = perShard(summaryOf);

/** The same over the whole business. */
export const takingsIn = (books, today) =>
  takingsFrom(summariesIn(books), today);

/** What `quotesAwaitingReply` comes to, as `{count, sums}`. */
export const quotedIn = waiting => {
  const tally = newTally();
  waiting.forEach(({quote}) => add(tally, quote.frozen.currency, quote.total));
  return {...totalled(tally), count: waiting.length};
};

/** "£230.00 and €50.00"; empty for no sums. */
export const formatSums = sums =>
  sums.map(({amount, currency}) => formatMoney(amount, currency)).join(' and ');

export const invoicesToCheckIn = gatherFromJobs(invoicesToCheckOn);
