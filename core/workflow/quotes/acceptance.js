// What was agreed, for invoices to build on, and the edits that record an answer.
import {perFile} from '../../records/books.js';
import {undoEdit} from '../facts.js';
import {sentDocumentOf} from '../sharing/sentDocument.js';
import {depositAskedOn} from './deposit.js';
import {extrasProblem, extrasTaken, pricedWithExtras} from './extras.js';
import {acceptedQuoteOf, decisionOn, decisionsOn} from './quoteStatus.js';

/** What a quote comes to with these extras: `priceLines`' result and its `deposit`. */
export const totalsWithExtras = (document, extraIds) => {
  const priced = pricedWithExtras(document, extraIds);
  return {...priced, deposit: depositAskedOn({...document, ...priced})};
};

/**
 * The job's accepted quote with its chosen extras, or null: `{quote, decision,
 * extras, lines, discount, vatRate, reverseCharge, currency, depositPercent,
 * deposit, detail, linesTotal, discountAmount, subtotal, vat, total}`.
 */
export const acceptanceOf = perFile(file => {
  const quote = acceptedQuoteOf(file);
  if (!quote) {
    return null;
  }
  const decision = decisionOn(file, quote);
  const document = sentDocumentOf(quote);
  const {discount, vatRate, currency, depositPercent, detail} = document;
  return {
    quote,
    decision,
    extras: extrasTaken(quote.lines, decision.extraIds),
    discount,
    vatRate,
    reverseCharge: document.reverseCharge,
    currency,
    depositPercent,
    detail,
    ...totalsWithExtras(document, decision.extraIds),
  };
});

/** The extras to start ticked: those already agreed, on this quote or the one that it revises. */
export const extrasAgreedFor = (file, quote) => {
  const agreed = decisionOn(file, quote) ?? acceptanceOf(file)?.decision;
  return extrasTaken(quote.lines, agreed?.extraIds ?? []).map(({id}) => id);
};

/** `answer` is `{outcome, by, via, extraIds, reason, signature, corrects}`. */
export const decisionEdit = (quote, answer, recordId) => ({
  type: 'decision',
  recordId,
  fields: {...answer, jobId: quote.jobId, quoteId: quote.id},
});

/** Takes back every answer, so that the quote is open again. */
export const reopeningEdits = (file, quote) =>
  decisionsOn(file, quote).map(undoEdit);

/** `{field, message}` for an answer that the customer must put right, or null. */
export const answerProblem = (quote, {outcome, by, extraIds}) => {
  if (outcome !== 'accepted') {
    return null;
  }
  const clash = extrasProblem(quote.lines, extraIds);
  if (clash) {
    return {field: 'extraIds', message: clash};
  }
  return by.replace(/[\s\u200b-\u200f.,_-]/g, '')
    ? null
    : {field: 'by', message: 'Type your name to accept.'};
};

/** What a quote comes to: with its chosen extras, if it is the accepted one. */
export const worthOf = (file, quote, document) =>
  acceptedQuoteOf(file)?.id === quote.id
    ? acceptanceOf(file).total
    : document.total;

/** What the customer puts their name to. */
export const acceptanceInWords = ({terms, business}) =>
  `I accept this quote${terms.trim() && ' and its terms'}, and ask ${business.name} to carry out the work.`;
