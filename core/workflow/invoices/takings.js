// What is owed and what has come in, across jobs. Each job's share is worked out
// once, in whole pennies, so a payment costs one job's sums and a quick addition.
import {formatMoney} from '../../money/format.js';
import {jobFilesIn, perFile} from '../../records/books.js';
import {balancesOf, signedAmountOf} from './balances.js';
import {billsIn} from './bills.js';
import {doublePaymentsOn} from './payments.js';

const inPennies = amount => Math.round(amount * 100);

export const monthOf = day => day.slice(0, 7);

/** The invoices and credit notes that hold a double for the tiler to settle. */
export const invoicesToCheckOn = perFile(file => {
  const {bills, billOf, surplusCredits} = billsIn(file.invoices);
  return [
    ...new Set([
      ...bills.filter(bill => bill.doubleOf).map(bill => bill.invoice),
      ...doublePaymentsOn(file).map(
        ({payment}) => billOf(payment.invoiceId).invoice,
      ),
      ...surplusCredits,
    ]),
  ];
});

const entriesOf = perFile(file =>
  balancesOf(file).map(balance => ({
    currency: balance.currency,
    dueAt: balance.invoice.dueAt,
    owed: inPennies(balance.outstanding),
    credit: inPennies(balance.credit),
    payments: balance.payments.map(payment => ({
      month: monthOf(payment.paidOn),
      pennies: inPennies(signedAmountOf(payment)),
    })),
  })),
);

const newTally = () => ({count: 0, pennies: new Map()});

const add = (tally, currency, pennies) => {
  if (pennies !== 0) {
    tally.count += 1;
    tally.pennies.set(currency, (tally.pennies.get(currency) ?? 0) + pennies);
  }
};

const totalled = ({count, pennies}) => ({
  count,
  sums: [...pennies]
    .map(([currency, sum]) => ({currency, amount: sum / 100}))
    .sort((a, b) => (a.currency < b.currency ? -1 : 1)),
});

/**
 * `{owed, overdue, credit, received}` over these jobs, each `{count, sums}`.
 * `sums` has a `{currency, amount}` for each currency, since they never add.
 * `received` is this calendar month's payments, less refunds.
 */
export const takingsOf = (files, today) => {
  const month = monthOf(today);
  const [owed, overdue, credit, received] = Array.from({length: 4}, newTally);
  for (const file of files) {
    for (const entry of entriesOf(file)) {
      const {currency} = entry;
      add(owed, currency, entry.owed);
      add(overdue, currency, today > entry.dueAt ? entry.owed : 0);
      add(credit, currency, entry.credit);
      for (const payment of entry.payments) {
        add(received, currency, payment.month === month ? payment.pennies : 0);
      }
    }
  }
  return {
    owed: totalled(owed),
    overdue: totalled(overdue),
    credit: totalled(credit),
    received: totalled(received),
  };
};

/** What `quotesAwaitingReply` comes to, as `{count, sums}`. */
export const quotedIn = waiting => {
  const tally = newTally();
  waiting.forEach(({quote}) =>
    add(tally, quote.frozen.currency, inPennies(quote.total)),
  );
  return {...totalled(tally), count: waiting.length};
};

/** "£230.00 and €50.00"; empty for no sums. */
export const formatSums = sums =>
  sums.map(({amount, currency}) => formatMoney(amount, currency)).join(' and ');

export const invoicesToCheckIn = books => {
  const found = [];
  for (const file of jobFilesIn(books)) {
    const invoices = invoicesToCheckOn(file);
    if (invoices.length > 0) {
      found.push(...invoices);
    }
  }
  return found;
};
