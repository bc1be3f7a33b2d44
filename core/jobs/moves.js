// Changing a job's status by hand (a "move"), and undoing a status.
import {balancesOf, billsIn, partsOf} from '../billing/index.js';
import {formatMoney} from '../money/format.js';
import {acceptedQuotesOf} from '../quotes/index.js';
import {isSent} from '../records/draftType.js';
import {activeEvents, undoEdit} from '../records/events.js';
import {jobStatus} from './jobStatus.js';

const BEFORE_WORK = ['in_progress', 'complete', 'lost'];
const OPEN_MOVES = {
  enquiry: BEFORE_WORK,
  quoted: BEFORE_WORK,
  accepted: BEFORE_WORK,
  in_progress: ['complete'],
};

/** Where the tiler may move a job. A small one can be done with no quote. */
export const movesOpenTo = jobRecords =>
  OPEN_MOVES[jobStatus(jobRecords)] ?? [];

const movesTo = (jobRecords, status) =>
  activeEvents(jobRecords, 'moves').filter(({to}) => to === status);

const decisions = (jobRecords, wanted) =>
  activeEvents(jobRecords, 'decisions').filter(
    ({outcome}) => outcome === wanted,
  );

// The events that make the job lost now. Any from before the last quote was sent no longer count.
const losses = jobRecords => {
  const reopenedAt = Math.max(
    -1,
    ...jobRecords.quotes.filter(isSent).map(({sentOrder}) => sentOrder),
  );
  const all = [
    ...movesTo(jobRecords, 'lost'),
    ...decisions(jobRecords, 'declined'),
  ];
  const last = all.sort((a, b) => a.order - b.order).at(-1);
  return all.filter(
    ({quoteId, order}) => quoteId === last.quoteId && order > reopenedAt,
  );
};

const EVENTS_BEHIND = {
  accepted: jobRecords =>
    decisions(jobRecords, 'accepted').filter(
      ({quoteId}) => quoteId === acceptedQuotesOf(jobRecords).at(-1).id,
    ),
  in_progress: jobRecords => movesTo(jobRecords, 'in_progress'),
  complete: jobRecords => movesTo(jobRecords, 'complete'),
  paid: jobRecords =>
    activeEvents(jobRecords, 'payments')
      .filter(({isRefund}) => !isRefund)
      .slice(-1)
      .flatMap(partsOf),
  lost: losses,
};

/**
 * The edits that undo whatever gave a job its status, even if several phones recorded it. A
 * send cannot be undone, because the customer has the document. Instead a quote is revised
 * or marked lost, and an invoice is revised or credited.
 */
export const takeBackEdits = jobRecords =>
  (EVENTS_BEHIND[jobStatus(jobRecords)]?.(jobRecords) ?? []).map(undoEdit);

/** Sent documents are never deleted, so a job that has one cannot be either. */
export const mayDeleteJob = ({quotes, invoices}) =>
  !quotes.some(isSent) && !invoices.some(isSent);

/** Describes the invoices that remain owed or paid if the job is called off, or null. */
export const billingLeftInWords = jobRecords => {
  const each = balancesOf(jobRecords)
    .filter(({left, paid}) => left.toPay > 0 || paid > 0)
    .map(
      ({invoice, paid, currency}) =>
        `${invoice.number} stands, with ${paid > 0 ? formatMoney(paid, currency) : 'nothing'} paid.`,
    );
  return each.length > 0
    ? `${each.join(' ')} Cancel or refund whatever you are not keeping.`
    : null;
};

/** `{title, message}` to confirm before a job goes to another customer, or null. */
export const handoverWarning = jobRecords => {
  const sent = billsIn(jobRecords.invoices).active.map(
    ({invoice}) =>
      `${invoice.number} is made out to ${invoice.frozen.customer.name}.`,
  );
  return sent.length > 0
    ? {
        title: 'Move its invoices too?',
        message: `${sent.join(' ')} What is owed moves with the job. Revise an invoice to put it in the new name.`,
      }
    : null;
};
