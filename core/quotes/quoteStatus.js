import {isSent} from '../records/draftType.js';
import {activeEvents, lostOrderOf} from '../records/events.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {familyIdOf, isReplaced, sentFamilyOf} from './revisions.js';

/** A quote's decisions that have not been undone, oldest first. */
export const decisionsOn = (jobRecords, quote) =>
  activeEvents(jobRecords, 'decisions').filter(
    ({quoteId}) => quoteId === quote.id,
  );

/**
 * The decision that counts on a quote, or null. It is the latest, except that a phone
 * cannot overrule the customer's online answer unless it had already seen that answer.
 */
export const decisionOn = (jobRecords, quote) =>
  decisionsOn(jobRecords, quote).reduce(
    (current, next) =>
      current?.via === 'link' && next.corrects !== current.id ? current : next,
    null,
  );

const addsTo = (one, other) => one.frozen.addsTo.includes(familyIdOf(other));

/** True for two versions of one quote, and for any two quotes unless one is for more work on the other. */
const areAlternatives = (one, other) =>
  familyIdOf(one) === familyIdOf(other) ||
  !(addsTo(one, other) || addsTo(other, one));

/** The quotes that stand accepted: the job's own, then any for more work. Of alternatives, the one accepted last. */
export const acceptedQuotesOf = memoizeByRef(jobRecords =>
  jobRecords.quotes
    .filter(
      quote =>
        isSent(quote) && decisionOn(jobRecords, quote)?.outcome === 'accepted',
    )
    .sort(
      (a, b) =>
        decisionOn(jobRecords, b).order - decisionOn(jobRecords, a).order,
    )
    .reduce(
      (later, quote) =>
        later.some(other => areAlternatives(other, quote))
          ? later
          : [quote, ...later],
      [],
    )
    .sort((a, b) => a.frozen.addsTo.length - b.frozen.addsTo.length),
);

/** The job's own accepted quote, which any others add to; or null. */
export const acceptedQuoteOf = jobRecords =>
  acceptedQuotesOf(jobRecords)[0] ?? null;

export const isAccepted = (jobRecords, {id}) =>
  acceptedQuotesOf(jobRecords).some(quote => quote.id === id);

/** The accepted quotes that accepting a sent one would take the place of. */
export const quotesReplacedBy = (jobRecords, quote) =>
  acceptedQuotesOf(jobRecords).filter(
    other => other.id !== quote.id && areAlternatives(other, quote),
  );

/** The family ids of the accepted quotes that a draft adds work to. Any from before the job was lost are left out. */
export const quotesAddedToBy = (jobRecords, draft) =>
  sentFamilyOf(jobRecords.quotes, draft)[0]?.frozen.addsTo ??
  acceptedQuotesOf(jobRecords)
    .filter(
      quote => decisionOn(jobRecords, quote).order > lostOrderOf(jobRecords),
    )
    .map(familyIdOf);

// Accepting one quote closes the alternatives that had already been sent.
const wasPassedOver = (jobRecords, quote) =>
  quotesReplacedBy(jobRecords, quote).some(
    accepted => decisionOn(jobRecords, accepted).order > quote.sentOrder,
  );

/** draft, sent, accepted, declined, withdrawn, expired or replaced. */
export const quoteStatus = (jobRecords, quote, today) => {
  if (!isSent(quote)) {
    return 'draft';
  }
  if (isAccepted(jobRecords, quote)) {
    return 'accepted';
  }
  const outcome = decisionOn(jobRecords, quote)?.outcome;
  if (outcome === 'accepted' || isReplaced(jobRecords.quotes, quote)) {
    return 'replaced';
  }
  if (outcome) {
    return outcome;
  }
  if (wasPassedOver(jobRecords, quote)) {
    return 'replaced';
  }
  return today > quote.validUntil ? 'expired' : 'sent';
};

/** The quote that a replaced one gave way to. */
export const successorOf = (jobRecords, quote) =>
  isReplaced(jobRecords.quotes, quote)
    ? sentFamilyOf(jobRecords.quotes, quote).at(-1)
    : quotesReplacedBy(jobRecords, quote)[0];
