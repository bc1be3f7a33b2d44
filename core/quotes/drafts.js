// Which quote a job is working on, and how a new one starts.
import {draftLinesOf} from '../pricing/draftLines.js';
import {linesForAnotherJob} from '../pricing/editing.js';
import {isSent} from '../records/draftType.js';
import {recordIn, recordsIn} from '../records/recordIndex.js';
import {
  acceptedQuoteOf,
  decisionOn,
  isAccepted,
  quoteStatus,
} from './quoteStatus.js';
import {
  draftFieldsOf,
  draftRevisionOf,
  nameAmong,
  sentFamilyOf,
} from './revisions.js';

/** The job's newest draft, or null. */
export const draftQuoteOf = jobRecords =>
  jobRecords.quotes.findLast(quote => !isSent(quote)) ?? null;

export const isDeclinedOrWithdrawn = (jobRecords, quote) =>
  ['declined', 'withdrawn'].includes(decisionOn(jobRecords, quote)?.outcome);

/** The latest sent version, or the accepted one if every later version was turned down. */
export const versionToReviseOf = (jobRecords, quote) => {
  const family = sentFamilyOf(jobRecords.quotes, quote);
  return isAccepted(jobRecords, quote)
    ? family.findLast(each => !isDeclinedOrWithdrawn(jobRecords, each))
    : family.at(-1);
};

/** The sent quote that a change of price should revise, or null. */
export const quoteToReviseOf = jobRecords => {
  const quote =
    acceptedQuoteOf(jobRecords) ?? jobRecords.quotes.findLast(isSent);
  return quote ? versionToReviseOf(jobRecords, quote) : null;
};

/** The latest quote or revision that still lacks an answer, or null. */
export const unansweredQuoteOf = (jobRecords, today) =>
  jobRecords.quotes.findLast(quote =>
    ['sent', 'expired'].includes(quoteStatus(jobRecords, quote, today)),
  ) ?? null;

const isForContractor = (recordIndex, jobId) => {
  const {customerId} = recordIn(recordIndex, 'job', jobId) ?? {};
  return Boolean(recordIn(recordIndex, 'customer', customerId)?.isContractor);
};

/**
 * A new quote is laid out, and asks for a deposit, as the last new one to the same
 * kind of customer did. Its plans are in the unit that the tiler works in.
 */
export const newQuoteFields = (recordIndex, jobId, lengthUnit = 'm') => {
  const isTrade = isForContractor(recordIndex, jobId);
  const last = recordsIn(recordIndex, 'quote').findLast(
    quote =>
      isSent(quote) &&
      !quote.revisionOf &&
      isForContractor(recordIndex, quote.jobId) === isTrade,
  );
  if (!last) {
    return {jobId, lengthUnit};
  }
  const {detail, depositPercent} = last;
  return {jobId, lengthUnit, detail, depositPercent};
};

/** A new draft on another job. Its quantities no longer follow this job's areas. */
export const quoteCopyEdit = (recordIndex, quote, jobId, newId) => ({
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
      isSent(quote) ? quote.lines : draftLinesOf(recordIndex, quote),
      newId,
    ),
  },
});

/** The revision that follows a sent quote, in draft or sent, or null. */
export const laterVersionOf = (jobRecords, quote) => {
  const last = versionToReviseOf(jobRecords, quote);
  return last.id === quote.id
    ? draftRevisionOf(jobRecords.quotes, quote)
    : last;
};

export const quoteNameOf = (jobRecords, quote) =>
  nameAmong(jobRecords.quotes, quote, 'Draft quote');
