// Moving a job by hand, and taking a move back.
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

// A loss from before the last quote was ended by that quote, and is history.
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

const FACTS_BEHIND = {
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
 * The edits that take back whatever gave a job its status, on however many
 * phones it was marked. There are none for a send, which the customer holds:
 * a quote is revised or lost, and an invoice revised or credited.
 */
export const takeBackEdits = jobRecords =>
  (FACTS_BEHIND[jobStatus(jobRecords)]?.(jobRecords) ?? []).map(undoEdit);

/** Nothing that has been sent is ever deleted, so neither is its job. */
export const mayDeleteJob = ({quotes, invoices}) =>
  !quotes.some(isSent) && !invoices.some(isSent);

/** What backing out of a job leaves standing, or null. */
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
