// Freezing turns a draft into a document, which never changes once it is sent.

/**
 * @typedef {object} Document
 * Everything that is printed except the number, which can still change if another phone
 * took it. The shared fields are in records/documentFields.js.
 * @example {type: 'quote', issuedAt: '2026-11-03', currency: 'GBP', vatRate: 20, business,
 *   customer, job, lines, subtotal: 1000, vat: 200, total: 1200, ...}
 */

/**
 * @typedef {object} Printable
 * The input to the HTML template: a Document, its number, and its wording as of today.
 * @property {Document} document
 * @property {?string} number Null for a draft.
 * @property {string} title
 * @property {{label: string, amount: number, strong?: boolean}[]} totalRows
 * @property {{label: string, value: string}[]} facts The dates and references in its header.
 * @property {string[]} statements Sentences such as the deposit terms.
 * @example {document, number: 'Q-0004', title: 'Quote', totalRows, facts: [{label: 'Date',
 *   value: '3 November 2026'}], statements: [], ...}
 */

import {formatQuantity} from '../money/format.js';
import {LARGEST_NUMBER} from '../money/parseAmount.js';
import {draftLinesOf} from '../pricing/draftLines.js';
import {isSent} from '../records/draftType.js';
import {firstProblem} from '../records/fields.js';
import {businessIn, jobRecordsIn, recordIn} from '../records/recordIndex.js';
import {sizeProblem} from '../records/recordSize.js';
import {sentDocumentOf} from '../records/sentDocument.js';
import {DOCUMENT_TYPES} from './documentTypes.js';

/** Checks a document's content and prices it afresh: `{document}` or `{problem}`. */
export const freeze = (type, content) => {
  const {schema, price} = DOCUMENT_TYPES[type];
  const checked = schema.safeParse(content);
  if (!checked.success) {
    return {problem: firstProblem(checked.error, 'document')};
  }
  const document = price({...checked.data, type});
  const problem =
    Math.abs(document.total) > LARGEST_NUMBER
      ? `This ${type} comes to more than ${formatQuantity(LARGEST_NUMBER)}. Check its lines.`
      : sizeProblem(type, document);
  return problem ? {problem} : {document};
};

const contentOf = (recordIndex, type, record, today) => {
  const business = businessIn(recordIndex);
  const jobRecords = jobRecordsIn(recordIndex, record.jobId);
  const customer = recordIn(recordIndex, 'customer', jobRecords.job.customerId);
  const draft = {...record, lines: draftLinesOf(recordIndex, record)};
  const own = DOCUMENT_TYPES[type].content({
    recordIndex,
    business,
    customer,
    jobRecords,
    draft,
    today,
  });
  return {
    ...own,
    type,
    issuedAt: today,
    foldsPrices: true,
    currency: own.currency ?? business.currency,
    vatRate: own.vatRate ?? jobRecords.job.vatRate ?? business.vatRate,
    business,
    customer: own.customer ?? customer,
    job: jobRecords.job,
  };
};

/** What a draft would be if it were sent today: `{document}` or `{problem}`. */
export const freezeDraft = (recordIndex, type, draft, today) =>
  freeze(type, contentOf(recordIndex, type, draft, today));

/**
 * A quote's or invoice's Document: the frozen one if it was sent, or else priced now. A
 * draft's is not validated, which keeps typing fast in a long one.
 */
export const documentOf = (recordIndex, type, record, today) =>
  isSent(record)
    ? sentDocumentOf(record)
    : DOCUMENT_TYPES[type].price(contentOf(recordIndex, type, record, today));

/** The Printable for a quote or invoice. */
export const quoteOrInvoicePrintable = (recordIndex, type, id, today) => {
  const record = recordIn(recordIndex, type, id);
  const jobRecords = jobRecordsIn(recordIndex, record.jobId);
  const document = documentOf(recordIndex, type, record, today);
  return {
    document,
    number: record.number ?? null,
    link: record.link ?? null,
    linkIsPublic: record.linkIsPublic ?? false,
    ...DOCUMENT_TYPES[type].describe({
      document,
      jobRecords,
      record,
      today,
      business: businessIn(recordIndex),
    }),
  };
};
