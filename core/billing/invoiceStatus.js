import {isReplaced} from '../quotes/revisions.js';
import {isSent} from '../records/draftType.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {balanceOn, balancesOf} from './balances.js';
import {activeFinalOf, billsIn, isBilled, isCreditNote} from './bills.js';
import {completionOf, jobAccountOf} from './jobAccount.js';

/** A revision keeps the payments of the invoice that it replaces. */
export const paidAmountOf = (jobRecords, invoice) =>
  balanceOn(jobRecords, invoice)?.paid ?? 0;

export const outstandingOn = (jobRecords, invoice) =>
  balanceOn(jobRecords, invoice)?.outstanding ?? 0;

export const isAwaitingPayment = status =>
  ['sent', 'part_paid', 'overdue', 'retained'].includes(status);

const balanceStatus = (balance, today) => {
  const {duplicateOf, instalments, dueAt, paid, credits, left} = balance;
  if (duplicateOf) {
    return 'double';
  }
  if (instalments.length === 0) {
    return credits.length > 0 && left.subtotal === 0 ? 'credited' : 'paid';
  }
  if (dueAt && today > dueAt) {
    return 'overdue';
  }
  if (instalments[0].isRetention) {
    return 'retained';
  }
  return paid > 0 ? 'part_paid' : 'sent';
};

/**
 * draft, sent, part_paid, paid, overdue, retained (all but its retention is paid),
 * credited (in full), replaced or double. A credit note that counts is issued.
 */
export const invoiceStatus = (jobRecords, invoice, today) => {
  if (!isSent(invoice)) {
    return 'draft';
  }
  if (isReplaced(jobRecords.invoices, invoice)) {
    return 'replaced';
  }
  if (isCreditNote(invoice)) {
    const {surplusCredits} = billsIn(jobRecords.invoices);
    return surplusCredits.includes(invoice) ? 'double' : 'issued';
  }
  return balanceStatus(balanceOn(jobRecords, invoice), today);
};

/** How far billing has taken a job: 'paid', 'invoiced' or null. Billing up front counts once the work is done. */
export const billingStageOf = memoizeByRef(jobRecords => {
  const isCovered = jobAccountOf(jobRecords)?.unbilled.subtotal <= 0;
  const isDone = isCovered && completionOf(jobRecords) && isBilled(jobRecords);
  if (!isDone && !activeFinalOf(jobRecords)) {
    return null;
  }
  const isPaid = balancesOf(jobRecords).every(
    ({outstanding}) => outstanding === 0,
  );
  return isPaid && isCovered ? 'paid' : 'invoiced';
});
