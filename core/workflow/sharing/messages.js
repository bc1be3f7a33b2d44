// The words that go with a document into the share sheet.
import {formatLongDay} from '../../calendar/index.js';
import {formatMoney} from '../../money/format.js';
import {businessIn, jobFileIn, recordIn} from '../../records/books.js';
import {isSent} from '../../records/draftType.js';
import {DOCUMENT_TYPES} from '../documentTypes.js';
import {printableOf} from '../freezing.js';
import {owedBesideInWords, paidAheadInWords} from '../invoices/balances.js';
import {invoiceReminderOf} from '../invoices/reminder.js';
import {takeNumber} from '../numbering.js';
import {acceptanceOf, worthOf} from '../quotes/acceptance.js';
import {decisionOn} from '../quotes/quoteStatus.js';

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

const CREDIT_NOTE_MESSAGE = letter(
  'Here is credit note {number} for {job}, for {total}.',
);

const ACCEPTED_QUOTE_MESSAGE = letter(
  'Here is your copy of quote {number} for {job}, which you have accepted. It comes to {total}.',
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
      ? values[name.toLowerCase()]
      : typed,
  );

// It follows the paragraph that names the invoice, so that it comes before the sign-off.
const withOwed = template => {
  const paragraphs = template.split('\n\n');
  const at = paragraphs.findIndex(each => /\{\s*number\s*\}/i.test(each));
  paragraphs.splice(at + 1 || paragraphs.length, 0, '{owed}');
  return paragraphs.join('\n\n');
};

/**
 * `{number, title, subject, message}` from `template`, or else the business's
 * own. A draft is given the number that it expects. `extra` adds fields.
 */
export const messageFor = (books, type, id, today, {template, extra} = {}) => {
  const record = recordIn(books, type, id);
  const {document, title, totalRows} = printableOf(books, type, id, today);
  const series = DOCUMENT_TYPES[type].series(document);
  const {number} = isSent(record)
    ? record
    : takeNumber(books, {type, draft: record, series});
  const file = jobFileIn(books, record.jobId);
  const isAccepted = Boolean(acceptanceOf(file, record));
  const usual =
    (series === 'CN' && CREDIT_NOTE_MESSAGE) ||
    (isAccepted && ACCEPTED_QUOTE_MESSAGE) ||
    businessIn(books)[`${type}Message`]?.trim() ||
    DEFAULT_MESSAGES[type];
  const amount = isAccepted
    ? worthOf(file, record, document)
    : totalRows.findLast(({strong}) => strong).amount;
  const beside = series === 'INV' && owedBesideInWords(file, record);
  // A reminder brings its own template, which gives the balance.
  const owed = [
    series === 'INV' && !template && paidAheadInWords(file, record, document),
    beside && `As well as this, ${beside}`,
  ]
    .filter(Boolean)
    .join(' ');
  const wording = template ?? usual;
  return {
    number,
    title,
    subject: `${title} ${number} from ${document.business.name}`,
    message: filled(owed ? withOwed(wording) : wording, {
      customer: document.customer.name,
      job: document.job.title,
      number,
      total: formatMoney(amount, document.currency),
      date: formatLongDay(document.validUntil ?? document.dueAt ?? today),
      business: document.business.name,
      owed,
      ...extra,
    }),
  };
};

/** The same for a reminder, which greets whoever the job is for today. Null once an invoice has nothing to chase. */
export const reminderFor = (books, type, id, today) => {
  const record = recordIn(books, type, id);
  const file = jobFileIn(books, record.jobId);
  const {name} = recordIn(books, 'customer', file.job.customerId);
  const {bankDetails} = businessIn(books);
  const template =
    type === 'quote'
      ? QUOTE_REMINDER
      : invoiceReminderOf(file, record, bankDetails, today);
  // Today's bank details are a field, so their braces stay text.
  const extra = {customer: name, bank: bankDetails};
  return template && messageFor(books, type, id, today, {template, extra});
};

export const linkInWords = (file, record) =>
  file.quotes.some(({id}) => id === record.id) && !decisionOn(file, record)
    ? `See it and give your answer here: ${record.link}`
    : `See it online: ${record.link}`;

/**
 * A message as it leaves, written for number `writtenFor`: it takes the number
 * that the document was given, and the link if a customer can reach it.
 */
export const finishedMessage = (file, record, message, writtenFor) => {
  const text = message.split(writtenFor).join(record.number).trim();
  return record.linkIsPublic && !text.includes(record.link)
    ? `${text}\n\n${linkInWords(file, record)}`.trim()
    : text;
};

/** Goes above the message when a customer holds a copy under a taken number. */
export const correctionInWords = ({number, formerNumber}) =>
  `This replaces the copy numbered ${formerNumber}. Only its number has changed, to ${number}.`;
