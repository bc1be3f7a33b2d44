// A document is everything that is printed but the number, which can change.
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
 * A quote or invoice as it reads today: frozen if sent, else priced live. A
 * draft's is not checked again, which keeps typing in a long one quick.
 */
export const documentOf = (recordIndex, type, record, today) =>
  isSent(record)
    ? sentDocumentOf(record)
    : DOCUMENT_TYPES[type].price(contentOf(recordIndex, type, record, today));

/** All that the template prints. `number` is null in a draft. */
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
