// What is owed and what has come in, across jobs, added up in whole pennies.
import {formatMoney} from '../money/format.js';
import {gatherFromJobs, perShard} from '../records/acrossJobs.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {balancesOf, signedAmountOf} from './balances.js';
import {billsIn} from './bills.js';
import {duplicatePaymentsOn, partsOf} from './payments.js';
import {overdueOn} from './retention.js';

export const monthOf = day => day.slice(0, 7);

/** The invoices and credit notes with a duplicate, or a refund of more than was paid, for the tiler to settle. */
export const invoicesToCheckOn = memoizeByRef(jobRecords => {
  const {bills, billOf, surplusCredits} = billsIn(jobRecords.invoices);
  return [
    ...new Set([
      ...bills.filter(bill => bill.duplicateOf).map(bill => bill.invoice),
      ...duplicatePaymentsOn(jobRecords).map(
        ({payment}) => billOf(payment.invoiceId).invoice,
      ),
      ...balancesOf(jobRecords)
        .filter(({paid}) => paid < 0)
        .map(({invoice}) => invoice),
      ...surplusCredits,
    ]),
  ];
});

// `counts` is false for an entry that adds to the sum and not to the count.
const tallyOf = entries => {
  const pennies = new Map();
  let count = 0;
  for (const {currency, amount, counts = true} of entries.filter(
    each => each.amount,
  )) {
    pennies.set(
      currency,
      (pennies.get(currency) ?? 0) + Math.round(amount * 100),
    );
    count += Number(counts);
  }
  const sums = [...pennies.keys()]
    .sort()
    .map(currency => ({currency, amount: pennies.get(currency) / 100}));
  return {count, sums};
};

// Nothing here depends on the day, so it can be kept until a job changes.
const summaryOf = recordsByJob => {
  const balances = recordsByJob.flatMap(jobRecords => balancesOf(jobRecords));
  const byMonth = {};
  for (const {payments, currency} of balances) {
    for (const payment of payments.filter(each => !each.isCreditMove)) {
      // Refunds are not counted, and a sum that pays several invoices counts once.
      const counts = !payment.isRefund && partsOf(payment)[0].id === payment.id;
      const entry = {currency, amount: signedAmountOf(payment), counts};
      (byMonth[monthOf(payment.paidOn)] ??= []).push(entry);
    }
  }
  const open = balances.filter(each => each.outstanding > 0 || each.credit > 0);
  return {open, byMonth};
};

const takingsFrom = (summaries, today) => {
  const open = summaries.flatMap(summary => summary.open);
  const tally = amountOf =>
    tallyOf(
      open.map(each => ({currency: each.currency, amount: amountOf(each)})),
    );
  return {
    owed: tally(each => each.outstanding),
    overdue: tally(each => overdueOn(each, today)),
    credit: tally(each => each.credit),
    received: tallyOf(
      summaries.flatMap(({byMonth}) => byMonth[monthOf(today)] ?? []),
    ),
  };
};

/**
 * `{owed, overdue, credit, received}` over these jobs, each `{count, sums}`.
 * `sums` has a `{currency, amount}` for each currency, since they never add.
 * `received` is this calendar month's payments, less refunds.
 */
export const takingsOf = (recordsByJob, today) =>
  takingsFrom([summaryOf(recordsByJob)], today);

const summariesIn = perShard(summaryOf);

/** The same over the whole business. */
export const takingsIn = (recordIndex, today) =>
  takingsFrom(summariesIn(recordIndex), today);

/** What `quotesAwaitingReply` comes to, as `{count, sums}`. */
export const quotedIn = waiting => ({
  ...tallyOf(
    waiting.map(({quote}) => ({
      currency: quote.frozen.currency,
      amount: quote.total,
    })),
  ),
  count: waiting.length,
});

/** "£230.00 and €50.00"; empty for no sums. */
export const formatSums = sums =>
  sums.map(({amount, currency}) => formatMoney(amount, currency)).join(' and ');

export const invoicesToCheckIn = gatherFromJobs(invoicesToCheckOn);
