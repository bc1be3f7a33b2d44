// Where a job stands, and the one thing to do about it next.
import {formatDay} from '../calendar/index.js';
import {isSent} from '../records/draftType.js';
import {draftFinalOf, invoiceStatus} from './invoices/index.js';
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

const firstSteps = ({areas, takeOffs}) => {
  if (areas.length === 0) {
    return step(
      MEASURE,
      'measure',
      'Measure an area',
      'Sketch the floor or walls to get the m².',
    );
  }
  const unpriced = areas.find(
    ({id}) => !takeOffs.some(({areaId}) => areaId === id),
  );
  return unpriced
    ? step(
        QUOTE,
        'price',
        `Price ${unpriced.name}`,
        'Choose the tile and labour, and the quote follows.',
        unpriced.id,
      )
    : step(QUOTE, 'buildQuote', 'Build quote', 'Every area is priced.');
};

const awaitAnswer = (file, today) => {
  const quote =
    file.quotes.findLast(sent => quoteStatus(file, sent, today) === 'sent') ??
    leadingQuoteOf(file);
  const until = formatDay(quote.validUntil);
  const [label, hint] =
    today > quote.validUntil
      ? ['Open the expired quote', `${quote.number} ran out on ${until}.`]
      : ['Record the answer', `${quote.number} is valid until ${until}.`];
  return step(QUOTE, 'openQuote', label, hint, quote.id);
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
  const unpaid = withStatus('overdue') ?? withStatus('sent', 'part_paid');
  if (!unpaid) {
    return bill(file, 'Some of this job has not been billed yet.');
  }
  const {id, number, dueAt} = unpaid;
  const hint = `${number} ${today > dueAt ? 'was' : 'is'} due on ${formatDay(dueAt)}.`;
  return step(PAYMENT, 'openInvoice', 'Record payment', hint, id);
};

const BY_STATUS = {
  enquiry: file => finishQuote(file) ?? firstSteps(file),
  quoted: (file, today) => finishQuote(file) ?? awaitAnswer(file, today),
  lost: file =>
    finishQuote(file) ??
    step(
      QUOTE,
      'quoteAgain',
      'Quote again',
      'This job was lost. Sending a new quote reopens it.',
      leadingQuoteOf(file)?.id,
    ),
  accepted: () =>
    step(WORK, 'start', 'Mark started', 'The customer has said yes.'),
  in_progress: () =>
    step(WORK, 'complete', 'Mark complete', 'The work is under way.'),
  complete: file => bill(file, 'The work is done.'),
  invoiced: collect,
  paid: () => step(JOB_STAGES.length, null, null, 'Paid in full.'),
};

/**
 * Gives `{stage, action, label, hint, id}`. `stage` indexes JOB_STAGES, `id` is
 * the record that the action is about, and a finished job has no action.
 */
export const nextStepOf = (file, today) =>
  BY_STATUS[jobStatus(file)](file, today);
