// A job's current stage, and the next action to offer.
import {
  balanceOn,
  balancesOf,
  depositToBill,
  draftFinalOf,
  hasMoreToBill,
  invoiceStatus,
} from '../billing/index.js';
import {formatDay} from '../calendar/index.js';
import {remeasuredIn} from '../pricing/remeasure.js';
import {quoteStatus} from '../quotes/index.js';
import {isSent} from '../records/draftType.js';
import {leadingQuoteOf} from './jobList.js';
import {jobStatus} from './jobStatus.js';

export const JOB_STAGES = ['Measure', 'Quote', 'Work', 'Invoice', 'Paid'];
const [MEASURE, QUOTE, WORK, INVOICE, PAYMENT] = JOB_STAGES.keys();

const step = (stage, action, label, hint, id = null) => ({
  stage,
  action,
  label,
  hint,
  id,
});

const finishQuote = jobRecords => {
  const draft = jobRecords.quotes.findLast(quote => !isSent(quote));
  return (
    draft &&
    step(
      QUOTE,
      'openQuote',
      'Finish the quote',
      'A draft is waiting to be sent.',
      draft.id,
    )
  );
};

const quoteAgain = (jobRecords, hint) =>
  step(
    QUOTE,
    'quoteAgain',
    'Quote again',
    hint,
    leadingQuoteOf(jobRecords)?.id,
  );

// Pricing an area starts a draft, so with no draft nothing has been priced.
const firstSteps = jobRecords => {
  const [area] = jobRecords.areas;
  if (jobRecords.quotes.length > 0) {
    return quoteAgain(jobRecords, 'The last quote no longer stands.');
  }
  return area
    ? step(
        QUOTE,
        'price',
        `Price ${area.name}`,
        'Choose the tile and labour, and the quote follows.',
        area.id,
      )
    : step(
        MEASURE,
        'measure',
        'Sketch an area',
        'Measure the floor or walls to get the m².',
      );
};

const awaitAnswer = (jobRecords, today) => {
  const quote =
    jobRecords.quotes.findLast(
      sent => quoteStatus(jobRecords, sent, today) === 'sent',
    ) ?? leadingQuoteOf(jobRecords);
  if (remeasuredIn(jobRecords, quote).length > 0) {
    const hint = `Remeasured since ${quote.number} was sent.`;
    return step(QUOTE, 'openQuote', 'Check the quote', hint, quote.id);
  }
  const until = formatDay(quote.validUntil);
  const [label, hint] =
    today > quote.validUntil
      ? ['Open the expired quote', `${quote.number} ran out on ${until}.`]
      : ['Record the answer', `${quote.number} is valid until ${until}.`];
  return step(QUOTE, 'openQuote', label, hint, quote.id);
};

const beforeWork = (jobRecords, today) => {
  const hint = 'The customer has said yes.';
  if (
    jobRecords.quotes.some(
      quote => quoteStatus(jobRecords, quote, today) === 'sent',
    )
  ) {
    return awaitAnswer(jobRecords, today);
  }
  if (depositToBill(jobRecords)) {
    return step(WORK, 'billDeposit', 'Bill the deposit', hint);
  }
  const deposit = jobRecords.invoices.findLast(({kind}) => kind === 'deposit');
  const status = deposit && invoiceStatus(jobRecords, deposit, today);
  if (status === 'draft') {
    return step(
      WORK,
      'openInvoice',
      'Finish the deposit invoice',
      hint,
      deposit.id,
    );
  }
  const isOwed = ['sent', 'part_paid', 'overdue'].includes(status);
  return step(
    WORK,
    'start',
    'Mark started',
    isOwed ? `The deposit on ${deposit.number} is still owed.` : hint,
  );
};

const bill = (jobRecords, hint) => {
  const draft = draftFinalOf(jobRecords);
  return draft
    ? step(
        INVOICE,
        'openInvoice',
        'Finish the invoice',
        'A draft is waiting to be sent.',
        draft.id,
      )
    : step(INVOICE, 'createInvoice', 'Create invoice', hint);
};

const collect = (jobRecords, today) => {
  const withStatus = (...statuses) =>
    jobRecords.invoices.find(invoice =>
      statuses.includes(invoiceStatus(jobRecords, invoice, today)),
    );
  const unpaid =
    withStatus('overdue') ??
    withStatus('sent', 'part_paid') ??
    (!hasMoreToBill(jobRecords) && withStatus('retained'));
  if (!unpaid) {
    return bill(jobRecords, 'Some of this job has not been billed yet.');
  }
  const {id, number} = unpaid;
  const {dueAt, instalments} = balanceOn(jobRecords, unpaid);
  if (!dueAt) {
    const hint = `Only the retention on ${number} is left to pay.`;
    return step(PAYMENT, 'openInvoice', 'Set its release dates', hint, id);
  }
  const what = instalments[0].isRetention ? `Retention on ${number}` : number;
  const hint = `${what} ${today > dueAt ? 'was' : 'is'} due on ${formatDay(dueAt)}.`;
  return step(PAYMENT, 'openInvoice', 'Record payment', hint, id);
};

const closingHint = jobRecords =>
  balancesOf(jobRecords).some(({paid, credit}) => paid > credit)
    ? 'Paid in full.'
    : 'There is nothing to pay.';

const BY_STATUS = {
  enquiry: jobRecords => finishQuote(jobRecords) ?? firstSteps(jobRecords),
  quoted: (jobRecords, today) =>
    finishQuote(jobRecords) ?? awaitAnswer(jobRecords, today),
  lost: jobRecords =>
    finishQuote(jobRecords) ??
    quoteAgain(
      jobRecords,
      'This job was lost. Sending a new quote reopens it.',
    ),
  accepted: beforeWork,
  in_progress: () =>
    step(WORK, 'complete', 'Mark complete', 'The work is under way.'),
  complete: jobRecords => bill(jobRecords, 'The work is done.'),
  invoiced: collect,
  paid: jobRecords =>
    step(JOB_STAGES.length, null, null, closingHint(jobRecords)),
};

/**
 * Gives `{stage, action, label, hint, id}`. `stage` indexes JOB_STAGES, `id` is
 * the record that the action is about, and a finished job has no action.
 */
export const nextStepOf = (jobRecords, today) =>
  BY_STATUS[jobStatus(jobRecords)](jobRecords, today);
