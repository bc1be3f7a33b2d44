import {less, sumOf} from '../../money/pennies.js';
import {perFile} from '../../records/books.js';
import {isSent} from '../../records/draftType.js';
import {standingFacts} from '../facts.js';
import {isReplaced, sentFamilyOf} from '../revisions.js';

/** A revision keeps the payments of the invoice that it replaces. */
export const paidAmountOf = (file, invoice) => {
  const family = sentFamilyOf(file.invoices, invoice).map(({id}) => id);
  return sumOf(
    standingFacts(file, 'payments')
      .filter(({invoiceId}) => family.includes(invoiceId))
      .map(({amount}) => amount),
  );
};

export const outstandingOn = (file, invoice) =>
  less(invoice.total, paidAmountOf(file, invoice));

/** draft, sent, part_paid, paid, overdue or replaced. */
export const invoiceStatus = (file, invoice, today) => {
  if (!isSent(invoice)) {
    return 'draft';
  }
  if (isReplaced(file.invoices, invoice)) {
    return 'replaced';
  }
  if (outstandingOn(file, invoice) <= 0) {
    return 'paid';
  }
  if (today > invoice.dueAt) {
    return 'overdue';
  }
  return paidAmountOf(file, invoice) > 0 ? 'part_paid' : 'sent';
};

/** How far billing has taken a job: 'paid', 'invoiced' or null. */
export const billingStageOf = perFile(file => {
  const standing = file.invoices.filter(
    invoice => isSent(invoice) && !isReplaced(file.invoices, invoice),
  );
  if (!standing.some(({kind}) => kind === 'final')) {
    return null;
  }
  return standing.every(invoice => outstandingOn(file, invoice) <= 0)
    ? 'paid'
    : 'invoiced';
});
