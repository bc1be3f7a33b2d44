import {perFile} from '../../records/books.js';
import {isSent} from '../../records/draftType.js';
import {isReplaced} from '../revisions.js';
import {balanceOn, balancesOf} from './balances.js';
import {billsIn, isCreditNote} from './bills.js';
import {jobAccountOf, standingFinalOf} from './jobAccount.js';

/** A revision keeps the payments of the invoice that it replaces. */
export const paidAmountOf = (file, invoice) =>
  balanceOn(file, invoice)?.paid ?? 0;

export const outstandingOn = (file, invoice) =>
  balanceOn(file, invoice)?.outstanding ?? 0;

export const isAwaitingPayment = status =>
  ['sent', 'part_paid', 'overdue'].includes(status);

const balanceStatus = (balance, today) => {
  const {invoice, doubleOf, outstanding, paid, credits, left} = balance;
  if (doubleOf) {
    return 'double';
  }
  if (outstanding === 0) {
    return credits.length > 0 && left.subtotal === 0 ? 'credited' : 'paid';
  }
  if (today > invoice.dueAt) {
    return 'overdue';
  }
  return paid > 0 ? 'part_paid' : 'sent';
};

/**
 * draft, sent, part_paid, paid, overdue, credited (in full), replaced or double.
 * A credit note that counts is issued.
 */
export const invoiceStatus = (file, invoice, today) => {
  if (!isSent(invoice)) {
    return 'draft';
  }
  if (isReplaced(file.invoices, invoice)) {
    return 'replaced';
  }
  if (isCreditNote(invoice)) {
    const {surplusCredits} = billsIn(file.invoices);
    return surplusCredits.includes(invoice) ? 'double' : 'issued';
  }
  return balanceStatus(balanceOn(file, invoice), today);
};

/** How far billing has taken a job: 'paid', 'invoiced' or null. A deposit takes it nowhere. */
export const billingStageOf = perFile(file => {
  if (!standingFinalOf(file)) {
    return null;
  }
  const isSettled =
    balancesOf(file).every(({outstanding}) => outstanding === 0) &&
    jobAccountOf(file).unbilled.subtotal <= 0;
  return isSettled ? 'paid' : 'invoiced';
});
