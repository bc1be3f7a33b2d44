import {perFile} from '../../records/books.js';
import {isSent} from '../../records/draftType.js';
import {standingFacts} from '../facts.js';
import {isReplaced} from '../revisions.js';
import {balanceOn, balancesOf} from './balances.js';
import {billsIn, isBilled, isCreditNote, standingFinalOf} from './bills.js';
import {jobAccountOf} from './jobAccount.js';

/** A revision keeps the payments of the invoice that it replaces. */
export const paidAmountOf = (file, invoice) =>
  balanceOn(file, invoice)?.paid ?? 0;

export const outstandingOn = (file, invoice) =>
  balanceOn(file, invoice)?.outstanding ?? 0;

export const isAwaitingPayment = status =>
  ['sent', 'part_paid', 'overdue', 'retained'].includes(status);

const balanceStatus = (balance, today) => {
  const {doubleOf, instalments, dueAt, paid, credits, left} = balance;
  if (doubleOf) {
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

/** How far billing has taken a job: 'paid', 'invoiced' or null. Billing up front counts once the work is done. */
export const billingStageOf = perFile(file => {
  const isCovered = jobAccountOf(file)?.unbilled.subtotal <= 0;
  const isDone = standingFacts(file, 'moves').some(({to}) => to === 'complete');
  if (!standingFinalOf(file) && !(isCovered && isDone && isBilled(file))) {
    return null;
  }
  const isPaid = balancesOf(file).every(({outstanding}) => outstanding === 0);
  return isPaid && isCovered ? 'paid' : 'invoiced';
});
