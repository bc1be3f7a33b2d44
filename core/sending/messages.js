// The message that is shared along with a document.
import {owedBesideInWords, paidAheadInWords} from '../billing/balances.js';
import {billsIn} from '../billing/bills.js';
import {isCancellation} from '../billing/creditNotes.js';
import {replacementNote} from '../billing/invoiceWording.js';
import {invoiceReminderOf} from '../billing/reminder.js';
import {retentionOf} from '../billing/retention.js';
import {formatLongDay} from '../calendar/index.js';
import {formatMoney} from '../money/format.js';
import {onlineStatusOf} from '../quotes/followUp.js';
import {isSent} from '../records/draftType.js';
import {businessIn, jobRecordsIn, recordIn} from '../records/recordIndex.js';
import {isolated} from '../utils/textDirection.js';
import {DOCUMENT_TYPES} from './documentTypes.js';
import {quoteOrInvoicePrintable} from './freezing.js';
import {takeNumber} from './numbering.js';
import {revisionNoteOf} from './revisionNote.js';

export const MESSAGE_FIELDS = [
  'customer',
  'job',
  'number',
  'total',
  'date',
  'business',
];

const letter = body => `Hello {customer},\n\n${body}\n\nThanks,\n{business}`;

export const DEFAULT_MESSAGES = {
  quote: letter(
    'Here is quote {number} for {job}. It comes to {total} and is valid until {date}. Any questions, just ask.',
  ),
  invoice: letter(
    'Here is invoice {number} for {job}. It comes to {total} and is due by {date}.',
  ),
};

const LATE_INVOICE_MESSAGE = letter(
  'Here is invoice {number} for {job}. It comes to {total} and was due on {date}.',
);

const CREDIT_NOTE_MESSAGE = letter(
  'Here is credit note {number} for {job}, for {total}.',
);

const ACCEPTED_QUOTE_MESSAGE = letter(
  'Here is your copy of quote {number} for {job}, which you have accepted. It comes to {total}.',
);

const CLOSED_QUOTE_MESSAGE = letter(
  'Here is a copy of quote {number} for {job}, for your records. {outcome}',
);

export const QUOTE_REMINDER = letter(
  'Have you had a chance to look at quote {number} for {job}? The price of {total} holds until {date}, and I am happy to talk anything through.',
);

const FIELD = /\{\s*(\w+)\s*\}/g;

/** Why a business's own wording cannot be used, or null. */
export const templateProblem = template => {
  const unknown = [...template.matchAll(FIELD)].find(
    ([, name]) => !MESSAGE_FIELDS.includes(name.toLowerCase()),
  );
  const known = MESSAGE_FIELDS.map(name => `{${name}}`).join(', ');
  return unknown ? `${unknown[0]} cannot be filled in. Use ${known}.` : null;
};

// One pass, so braces in a customer's name are never read as a field.
const filled = (template, values) =>
  template.replace(FIELD, (typed, name) =>
    Object.hasOwn(values, name.toLowerCase())
      ? isolated(values[name.toLowerCase()])
      : typed,
  );

// Inserts {owed} after the paragraph with the invoice number, so that it comes
// before the sign-off.
const withOwed = template => {
  const paragraphs = template.split('\n\n');
  const at = paragraphs.findIndex(each => /\{\s*number\s*\}/i.test(each));
  paragraphs.splice(at + 1 || paragraphs.length, 0, '{owed}');
  return paragraphs.join('\n\n');
};

// What an invoice's or a credit note's total does not say about how much there is to pay.
const paymentNotesOf = (jobRecords, record, document) => {
  const cancelled =
    isCancellation(document) &&
    billsIn(jobRecords.invoices).billOf(document.invoiceId)?.invoice;
  const retention = retentionOf(document.toPay, document);
  return [
    replacementNote(jobRecords, record, document),
    retention > 0 &&
      `A further ${formatMoney(retention, document.currency)} is held as retention.`,
    document.kind === 'credit'
      ? cancelled && `It cancels ${cancelled.number}.`
      : paidAheadInWords(jobRecords, record, document),
  ];
};

// If the customer accepted extras before, give the total with them too. Otherwise the
// revision would look like a price cut.
const totalInWords = (amount, note, {currency}) => {
  const total = formatMoney(amount, currency);
  return note?.totalWithExtras
    ? `${formatMoney(note.totalWithExtras, currency)} with the extras you chose (${total} without)`
    : total;
};

/**
 * `{number, total, title, subject, message, isClosed}` from `template`, or else the business's
 * own. A draft is given the number that it expects. `extra` adds fields.
 */
export const messageFor = (
  recordIndex,
  type,
  id,
  today,
  {template, extra} = {},
) => {
  const record = recordIn(recordIndex, type, id);
  const {document, title, totalRows, outcome} = quoteOrInvoicePrintable(
    recordIndex,
    type,
    id,
    today,
  );
  const series = DOCUMENT_TYPES[type].series(document);
  const {number} = isSent(record)
    ? record
    : takeNumber(recordIndex, {type, draft: record, series});
  const jobRecords = jobRecordsIn(recordIndex, record.jobId);
  const usual =
    (series === 'CN' && CREDIT_NOTE_MESSAGE) ||
    (outcome &&
      (outcome.agreed ? ACCEPTED_QUOTE_MESSAGE : CLOSED_QUOTE_MESSAGE)) ||
    businessIn(recordIndex)[`${type}Message`]?.trim() ||
    (document.dueAt < today ? LATE_INVOICE_MESSAGE : DEFAULT_MESSAGES[type]);
  const total = totalInWords(
    totalRows.findLast(({strong}) => strong).amount,
    type === 'quote' &&
      !outcome &&
      revisionNoteOf(jobRecords, record, document),
    document,
  );
  const beside = series === 'INV' && owedBesideInWords(jobRecords, record);
  // A reminder brings its own template, which gives the balance.
  const owed = [
    ...(type === 'invoice' && !template
      ? paymentNotesOf(jobRecords, record, document)
      : []),
    beside && `As well as this, ${beside}`,
  ]
    .filter(Boolean)
    .join(' ');
  const wording = template ?? usual;
  return {
    number,
    total,
    isClosed: Boolean(outcome),
    title,
    subject: `${title} ${number} from ${document.business.name}`,
    message: filled(owed ? withOwed(wording) : wording, {
      customer: document.customer.name,
      job: document.job.title,
      number,
      total,
      outcome: outcome && `${outcome.title}. ${outcome.lines.join(' ')}`,
      date: formatLongDay(document.validUntil ?? document.dueAt ?? today),
      business: document.business.name,
      owed,
      ...extra,
    }),
  };
};

/**
 * The same for a reminder, addressed to the job's current customer. Null if nothing is owed
 * on the invoice.
 */
export const reminderFor = (recordIndex, type, id, today) => {
  const record = recordIn(recordIndex, type, id);
  const jobRecords = jobRecordsIn(recordIndex, record.jobId);
  const {name} = recordIn(recordIndex, 'customer', jobRecords.job.customerId);
  const {bankDetails} = businessIn(recordIndex);
  const template =
    type === 'quote'
      ? QUOTE_REMINDER
      : invoiceReminderOf(jobRecords, record, bankDetails, today);
  // Bank details are passed as a field, so that any braces in them are not read as a placeholder.
  const extra = {customer: name, bank: bankDetails};
  return (
    template && messageFor(recordIndex, type, id, today, {template, extra})
  );
};

export const linkInWords = (jobRecords, record, today) =>
  jobRecords.quotes.some(({id}) => id === record.id) &&
  onlineStatusOf(jobRecords, record, today) === 'sent'
    ? `See it and give your answer here: ${record.link}`
    : `See it online: ${record.link}`;

/** Replaces the `number` and `total` in an already `written` message with the latest ones. */
export const withFiguresOf = (latest, written) =>
  ['number', 'total'].reduce(
    (text, name) =>
      written[name] ? text.split(written[name]).join(latest[name]) : text,
    written.message,
  );

/** The final message, with the link added if it is reachable by a customer. */
export const finishedMessage = (jobRecords, record, message, today) => {
  const text = message.trim();
  return record.linkIsPublic && !text.includes(record.link)
    ? `${text}\n\n${linkInWords(jobRecords, record, today)}`.trim()
    : text;
};

/** The note above the message when a document was renumbered after the customer got it. */
export const correctionInWords = ({number, formerNumber}) =>
  `This replaces the copy numbered ${formerNumber}. Only its number has changed, to ${number}.`;
