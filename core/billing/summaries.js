// How the money stands on a job or an invoice, as rows that add up from top to bottom.
import {sumOf} from '../money/pennies.js';
import {amountIn} from './amounts.js';
import {balancesOf} from './balances.js';
import {jobAccountOf} from './jobAccount.js';

const deduction = (label, amount) => amount !== 0 && {label, amount: -amount};

const closingRow = (outstanding, credit) =>
  credit > 0
    ? {label: 'In credit', amount: credit}
    : {label: 'Outstanding', amount: outstanding};

/** Null until something has been billed on a job with a price. */
export const jobTotalRowsOf = jobRecords => {
  const account = jobAccountOf(jobRecords);
  const balances = balancesOf(jobRecords).filter(
    ({currency}) => currency === account?.currency,
  );
  if (balances.length === 0) {
    return null;
  }
  const sum = name => sumOf(balances.map(each => each[name]));
  const withheld = balances.map(each =>
    each.duplicateOf ? 0 : each.left.withheld,
  );
  const {price, unbilled} = account;
  return [
    {label: 'Job total', amount: price.total},
    deduction(
      unbilled.total > 0 ? 'Not billed yet' : 'Billed over',
      unbilled.total,
    ),
    deduction('CIS withheld', sumOf(withheld)),
    deduction('Received', sum('paid')),
    closingRow(sum('outstanding'), sum('credit')),
  ].filter(Boolean);
};

/** Null while the invoice stands as it was sent, with nothing against it. */
export const balanceRowsOf = balance => {
  const {invoice, credits, payments, carriedIn, carriedOut} = balance;
  const refunds = payments.filter(({isRefund}) => isRefund);
  const rows = [
    ...credits.map(note =>
      deduction(`Credit note ${note.number}`, note.frozen.toPay),
    ),
    deduction('Received', amountIn(payments.filter(({isRefund}) => !isRefund))),
    deduction(
      refunds.some(each => each.isCreditMove)
        ? 'Refunded or moved'
        : 'Refunded',
      -amountIn(refunds),
    ),
    deduction('Paid on another invoice', carriedIn),
    deduction('Put towards another invoice', -carriedOut),
  ].filter(Boolean);
  return rows.length === 0 || balance.duplicateOf
    ? null
    : [
        {label: 'Invoiced', amount: invoice.frozen.toPay},
        ...rows,
        closingRow(balance.outstanding, balance.credit),
      ];
};
