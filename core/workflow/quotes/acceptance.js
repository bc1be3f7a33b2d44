// What was agreed, for invoices to build on, and the edits that record an answer.
import {perFile} from '../../records/books.js';
import {undoEdit} from '../facts.js';
import {sentDocumentOf} from '../sharing/sentDocument.js';
import {depositAskedOn} from './deposit.js';
import {extrasTaken, pricedWithExtras} from './extras.js';
import {acceptedQuoteOf, decisionOn, decisionsOn} from './quoteStatus.js';

/** What a quote comes to with these extras: `priceLines`' result and its `deposit`. */
export const totalsWithExtras = (document, extraIds) => {
  const priced = pricedWithExtras(document, extraIds);
  return {...priced, deposit: depositAskedOn({...document, ...priced})};
};

/**
 * The job's accepted quote with its chosen extras, or null: `{quote, decision,
 * extras, lines, discount, vatRate, currency, depositPercent, deposit,
 * linesTotal, discountAmount, subtotal, vat, total}`.
 */
export const acceptanceOf = perFile(file => {
  const quote = acceptedQuoteOf(file);
  if (!quote) {
    return null;
  }
  const decision = decisionOn(file, quote);
  const document = sentDocumentOf(quote);
  const {discount, vatRate, currency, depositPercent} = document;
  return {
    quote,
    decision,
    extras: extrasTaken(quote.lines, decision.extraIds),
    discount,
    vatRate,
    currency,
    depositPercent,
    ...totalsWithExtras(document, decision.extraIds),
  };
});

export const acceptedLinesOf = file => acceptanceOf(file)?.lines ?? [];

/** `answer` is `{outcome, by, via, extraIds, reason, signature}`. */
export const decisionEdit = (quote, answer, recordId) => ({
  type: 'decision',
  recordId,
  fields: {...answer, jobId: quote.jobId, quoteId: quote.id},
});

/** Takes back every answer, so that the quote is open again. */
export const reopeningEdits = (file, quote) =>
  decisionsOn(file, quote).map(undoEdit);
