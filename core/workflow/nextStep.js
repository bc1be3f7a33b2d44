// Where a job stands, and the one thing to do about it next.
import {formatDay} from '../calendar/index.js';
import {isSent} from '../records/draftType.js';
import {remeasuredIn} from '../pricing/draftLines.js';
import {
  balanceOn,
  balancesOf,
  depositToBill,
  draftFinalOf,
  hasMoreToBill,
  invoiceStatus,
} from './invoices/index.js';
import {leadingQuoteOf} from './jobList.js';
import {jobStatus} from './jobStatus.js';
import {quoteStatus} from './quotes/index.js';

export const JOB_STAGES = ['Measure', 'Quote', 'Work', 'Invoice', 'Paid'];
const [MEASURE, QUOTE, WORK, INVOICE, PAYMENT] = JOB_STAGES.keys();

const step = (stage, action, label, hint, id = null) => ({
  stage,
  action,
  label,
  hint,
  id,
});

const finishQuote = file => {
  const draft = file.quotes.findLast(quote => !isSent(quote));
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

const quoteAgain = (file, hint) =>
  step(QUOTE, 'quoteAgain', 'Quote again', hint, leadingQuoteOf(file)?.id);

// Pricing an area starts a draft, so with no draft nothing has been priced.
const firstSteps = file => {
  const [area] = file.areas;
  if (file.quotes.length > 0) {
    return quoteAgain(file, 'The last quote no longer stands.');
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

const awaitAnswer = (file, today) => {
  const quote =
    file.quotes.findLast(sent => quoteStatus(file, sent, today) === 'sent') ??
    leadingQuoteOf(file);
  if (remeasuredIn(file, quote).length > 0) {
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

const beforeWork = (file, today) => {
  const hint = 'The customer has said yes.';
  if (file.quotes.some(quote => quoteStatus(file, quote, today) === 'sent')) {
    return awaitAnswer(file, today);
  }
  if (depositToBill(file)) {
    return step(WORK, 'billDeposit', 'Bill the deposit', hint);
  }
  const deposit = file.invoices.findLast(({kind}) => kind === 'deposit');
  const status = deposit && invoiceStatus(file, deposit, today);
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

const bill = (file, hint) => {
  const draft = draftFinalOf(file);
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

const collect = (file, today) => {
  const withStatus = (...statuses) =>
    file.invoices.find(invoice =>
      statuses.includes(invoiceStatus(file, invoice, today)),
    );
  const unpaid =
    withStatus('overdue') ??
    withStatus('sent', 'part_paid') ??
    (!hasMoreToBill(file) && withStatus('retained'));
  if (!unpaid) {
    return bill(file, 'Some of this job has not been billed yet.');
  }
  const {id, number} = unpaid;
  const {dueAt, instalments} = balanceOn(file, unpaid);
  if (!dueAt) {
    const hint = `Only the retention on ${number} is left to pay.`;
    return step(PAYMENT, 'openInvoice', 'Set its release dates', hint, id);
  }
  const what = instalments[0].isRetention ? `Retention on ${number}` : number;
  const hint = `${what} ${today > dueAt ? 'was' : 'is'} due on ${formatDay(dueAt)}.`;
  return step(PAYMENT, 'openInvoice', 'Record payment', hint, id);
};

const closingHint = file =>
  balancesOf(file).some(({paid, credit}) => paid > credit)
    ? 'Paid in full.'
    : 'There is nothing to pay.';

const BY_STATUS = {
  enquiry: file => finishQuote(file) ?? firstSteps(file),
  quoted: (file, today) => finishQuote(file) ?? awaitAnswer(file, today),
  lost: file =>
    finishQuote(file) ??
    quoteAgain(file, 'This job was lost. Sending a new quote reopens it.'),
  accepted: beforeWork,
  in_progress: () =>
    step(WORK, 'complete', 'Mark complete', 'The work is under way.'),
  complete: file => bill(file, 'The work is done.'),
  invoiced: collect,
  paid: file => step(JOB_STAGES.length, null, null, closingHint(file)),
};

/**
 * Gives `{stage, action, label, hint, id}`. `stage` indexes JOB_STAGES, `id` is
 * the record that the action is about, and a finished job has no action.
 */
export const nextStepOf = (file, today) =>
  BY_STATUS[jobStatus(file)](file, today);
