// What was agreed, for invoices to build on, and the edits that record an answer.
import {sumOf} from '../money/pennies.js';
import {undoEdit} from '../records/events.js';
import {sentDocumentOf} from '../records/sentDocument.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {depositAskedOn} from './deposit.js';
import {extrasProblem, extrasTaken, pricedWithExtras} from './extras.js';
import {
  acceptedQuotesOf,
  decisionOn,
  decisionsOn,
  quotesReplacedBy,
} from './quoteStatus.js';

/** What a quote comes to with these extras: `priceLines`' result and its `deposit`. */
export const totalsWithExtras = (document, extraIds) => {
  const priced = pricedWithExtras(document, extraIds);
  return {...priced, deposit: depositAskedOn({...document, ...priced})};
};

const acceptanceOn = (jobRecords, quote) => {
  const decision = decisionOn(jobRecords, quote);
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
};

/** `acceptanceOf` for each accepted quote: the job's own, then any for more work. */
export const acceptancesOf = memoizeByRef(jobRecords =>
  acceptedQuotesOf(jobRecords).map(quote => acceptanceOn(jobRecords, quote)),
);

/**
 * What was agreed on `quote`, with its chosen extras, or null if it is not accepted. With no
 * `quote` given, this is for the job's main quote.
 *
 * @typedef {object} Acceptance
 * @example {quote, decision, extras: [], lines, discount: null, discountAmount: 0, linesTotal: 500,
 *   subtotal: 500, vat: 100, total: 600, vatRate: 20, reverseCharge: false, currency: 'GBP',
 *   detail: 'lines', depositPercent: 25, deposit: {subtotal: 125, vat: 25, total: 150}}
 */
export const acceptanceOf = (jobRecords, quote) =>
  acceptancesOf(jobRecords).find(
    each => !quote || each.quote.id === quote.id,
  ) ?? null;

/** The accepted quotes as one piece of work, on the terms of the one accepted last; or null. */
export const quotedWorkOf = memoizeByRef(jobRecords => {
  const all = acceptancesOf(jobRecords);
  if (all.length === 0) {
    return null;
  }
  const sum = valueOf => sumOf(all.map(valueOf));
  const order = Math.max(...all.map(({decision}) => decision.order));
  const {vatRate, reverseCharge, currency} = all.find(
    ({decision}) => decision.order === order,
  );
  const discounted = sum(each => each.discountAmount);
  const discount = discounted > 0 ? {kind: 'amount', value: discounted} : null;
  return {
    ...{order, vatRate, reverseCharge, currency},
    quoteIds: all.map(({quote}) => quote.id),
    // Two quotes can have lines with the same id.
    lines: all.flatMap(({lines}, at) =>
      lines.map(line =>
        at ? {...line, id: `${at}.${line.id.slice(-96)}`} : line,
      ),
    ),
    discount: all.length > 1 ? discount : all[0].discount,
    detail: all.find(({detail}) => detail !== 'lines')?.detail ?? 'lines',
    baseNet: sum(each => each.subtotal),
    deposit: sum(each => each.deposit.total),
  };
});

/** The extras to start ticked: those already agreed, on this quote or the one that it revises. */
export const extrasAgreedFor = (jobRecords, quote) => {
  const [replaced = quote] = quotesReplacedBy(jobRecords, quote);
  const agreed =
    decisionOn(jobRecords, quote) ?? decisionOn(jobRecords, replaced);
  return extrasTaken(quote.lines, agreed?.extraIds ?? []).map(({id}) => id);
};

/** `answer` is `{outcome, by, via, extraIds, reason, signature, corrects}`. */
export const decisionEdit = (quote, answer, recordId) => ({
  type: 'decision',
  recordId,
  fields: {...answer, jobId: quote.jobId, quoteId: quote.id},
});

/** Takes back every answer, so that the quote is open again. */
export const reopeningEdits = (jobRecords, quote) =>
  decisionsOn(jobRecords, quote).map(undoEdit);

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

/** What a quote comes to: with its chosen extras, if it is accepted. */
export const worthOf = (jobRecords, quote, document) =>
  acceptanceOf(jobRecords, quote)?.total ?? document.total;

/** What the customer puts their name to. */
export const acceptanceInWords = ({terms, business}) =>
  `I accept this quote${terms.trim() && ' and its terms'}, and ask ${business.name} to carry out the work.`;
