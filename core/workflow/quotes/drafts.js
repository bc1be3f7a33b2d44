// Which quote a job is working on, and how a new one starts.
import {recordIn, recordsIn} from '../../records/books.js';
import {isSent} from '../../records/draftType.js';
import {linesForAnotherJob} from '../../pricing/editing.js';
import {draftLinesOf} from '../../pricing/draftLines.js';
import {
  draftFieldsOf,
  draftRevisionOf,
  nameAmong,
  sentFamilyOf,
} from '../revisions.js';
import {
  acceptedQuoteOf,
  decisionOn,
  isAccepted,
  quoteStatus,
} from './quoteStatus.js';

/** The job's newest draft, or null. */
export const draftQuoteOf = file =>
  file.quotes.findLast(quote => !isSent(quote)) ?? null;

export const isTurnedDown = (file, quote) =>
  ['declined', 'withdrawn'].includes(decisionOn(file, quote)?.outcome);

/** The version sent last, unless all since this accepted one were turned down. */
export const versionToReviseOf = (file, quote) => {
  const family = sentFamilyOf(file.quotes, quote);
  return isAccepted(file, quote)
    ? family.findLast(each => !isTurnedDown(file, each))
    : family.at(-1);
};

/** The sent quote that a change of price should revise, or null. */
export const quoteToReviseOf = file => {
  const quote = acceptedQuoteOf(file) ?? file.quotes.findLast(isSent);
  return quote ? versionToReviseOf(file, quote) : null;
};

/** The latest quote or revision that still lacks an answer, or null. */
export const unansweredQuoteOf = (file, today) =>
  file.quotes.findLast(quote =>
    ['sent', 'expired'].includes(quoteStatus(file, quote, today)),
  ) ?? null;

const isForContractor = (books, jobId) => {
  const {customerId} = recordIn(books, 'job', jobId) ?? {};
  return Boolean(recordIn(books, 'customer', customerId)?.isContractor);
};

/**
 * A new quote is laid out, and asks for a deposit, as the last new one to the same
 * kind of customer did. Its plans are in the unit that the tiler works in.
 */
export const newQuoteFields = (books, jobId, lengthUnit = 'm') => {
  const isTrade = isForContractor(books, jobId);
  const last = recordsIn(books, 'quote').findLast(
    quote =>
      isSent(quote) &&
      !quote.revisionOf &&
      isForContractor(books, quote.jobId) === isTrade,
  );
  if (!last) {
    return {jobId, lengthUnit};
  }
  const {detail, depositPercent} = last;
  return {jobId, lengthUnit, detail, depositPercent};
};

/** A new draft on another job. Its quantities no longer follow this job's areas. */
export const quoteCopyEdit = (books, quote, jobId, newId) => ({
  type: 'quote',
  recordId: newId(),
  fields: {
    ...draftFieldsOf('quote', quote),
    jobId,
    revisionOf: null,
    showsPlan: {},
    choices: [],
    parts: [],
    overrides: [],
    cancellationNotice: null,
    lines: linesForAnotherJob(
      isSent(quote) ? quote.lines : draftLinesOf(books, quote),
      newId,
    ),
  },
});

/** The revision that follows a sent quote, in draft or sent, or null. */
export const laterVersionOf = (file, quote) => {
  const last = versionToReviseOf(file, quote);
  return last.id === quote.id ? draftRevisionOf(file.quotes, quote) : last;
};

export const quoteNameOf = (file, quote) =>
  nameAmong(file.quotes, quote, 'Draft quote');
