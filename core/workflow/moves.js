// Moving a job by hand, and taking a move back.
import {formatMoney} from '../money/format.js';
import {isSent} from '../records/draftType.js';
import {standingFacts, undoEdit} from './facts.js';
import {balancesOf, billsIn, partsOf} from './invoices/index.js';
import {jobStatus} from './jobStatus.js';
import {acceptedQuotesOf} from './quotes/index.js';

const BEFORE_WORK = ['in_progress', 'complete', 'lost'];
const OPEN_MOVES = {
  enquiry: BEFORE_WORK,
  quoted: BEFORE_WORK,
  accepted: BEFORE_WORK,
  in_progress: ['complete'],
};

/** Where the tiler may move a job. A small one can be done with no quote. */
export const movesOpenTo = file => OPEN_MOVES[jobStatus(file)] ?? [];

const movesTo = (file, status) =>
  standingFacts(file, 'moves').filter(({to}) => to === status);

const decisions = (file, wanted) =>
  standingFacts(file, 'decisions').filter(({outcome}) => outcome === wanted);

// A loss from before the last quote was ended by that quote, and is history.
const losses = file => {
  const reopenedAt = Math.max(
    -1,
    ...file.quotes.filter(isSent).map(({sentOrder}) => sentOrder),
  );
  const all = [...movesTo(file, 'lost'), ...decisions(file, 'declined')];
  const last = all.sort((a, b) => a.order - b.order).at(-1);
  return all.filter(
    ({quoteId, order}) => quoteId === last.quoteId && order > reopenedAt,
  );
};

const FACTS_BEHIND = {
  accepted: file =>
    decisions(file, 'accepted').filter(
      ({quoteId}) => quoteId === acceptedQuotesOf(file).at(-1).id,
    ),
  in_progress: file => movesTo(file, 'in_progress'),
  complete: file => movesTo(file, 'complete'),
  paid: file =>
    standingFacts(file, 'payments')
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
export const takeBackEdits = file =>
  (FACTS_BEHIND[jobStatus(file)]?.(file) ?? []).map(undoEdit);

/** Nothing that has been sent is ever deleted, so neither is its job. */
export const mayDeleteJob = ({quotes, invoices}) =>
  !quotes.some(isSent) && !invoices.some(isSent);

/** What backing out of a job leaves standing, or null. */
export const billingLeftInWords = file => {
  const each = balancesOf(file)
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
export const handoverQuery = file => {
  const sent = billsIn(file.invoices).standing.map(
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
