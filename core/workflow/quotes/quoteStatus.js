import {perFile} from '../../records/books.js';
import {isSent} from '../../records/draftType.js';
import {lostOrderOf, standingFacts} from '../facts.js';
import {familyIdOf, isReplaced, sentFamilyOf} from '../revisions.js';

/** A quote's decisions that have not been undone, oldest first. */
export const decisionsOn = (file, quote) =>
  standingFacts(file, 'decisions').filter(({quoteId}) => quoteId === quote.id);

/**
 * The decision that stands on a quote, or null. The latest does, except that the
 * customer's own answer outlives one from a phone that had not yet heard of it.
 */
export const decisionOn = (file, quote) =>
  decisionsOn(file, quote).reduce(
    (standing, next) =>
      standing?.via === 'link' && next.corrects !== standing.id
        ? standing
        : next,
    null,
  );

const addsTo = (one, other) => one.frozen.addsTo.includes(familyIdOf(other));

/** Versions of one quote are, and so are quotes that were open together. More work is not. */
const areAlternatives = (one, other) =>
  familyIdOf(one) === familyIdOf(other) ||
  !(addsTo(one, other) || addsTo(other, one));

/** The quotes that stand accepted: the job's own, then any for more work. Of alternatives, the one accepted last. */
export const acceptedQuotesOf = perFile(file =>
  file.quotes
    .filter(
      quote => isSent(quote) && decisionOn(file, quote)?.outcome === 'accepted',
    )
    .sort((a, b) => decisionOn(file, b).order - decisionOn(file, a).order)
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
export const acceptedQuoteOf = file => acceptedQuotesOf(file)[0] ?? null;

export const isAccepted = (file, {id}) =>
  acceptedQuotesOf(file).some(quote => quote.id === id);

/** The accepted quotes that accepting a sent one would take the place of. */
export const quotesReplacedBy = (file, quote) =>
  acceptedQuotesOf(file).filter(
    other => other.id !== quote.id && areAlternatives(other, quote),
  );

/** The ids of the first versions of the quotes that a draft is for more work than. A lost job starts afresh. */
export const quotesAddedToBy = (file, draft) =>
  sentFamilyOf(file.quotes, draft)[0]?.frozen.addsTo ??
  acceptedQuotesOf(file)
    .filter(quote => decisionOn(file, quote).order > lostOrderOf(file))
    .map(familyIdOf);

// Accepting one quote closes the alternatives that were on the table at the time.
const wasPassedOver = (file, quote) =>
  quotesReplacedBy(file, quote).some(
    accepted => decisionOn(file, accepted).order > quote.sentOrder,
  );

/** draft, sent, accepted, declined, withdrawn, expired or replaced. */
export const quoteStatus = (file, quote, today) => {
  if (!isSent(quote)) {
    return 'draft';
  }
  if (isAccepted(file, quote)) {
    return 'accepted';
  }
  const outcome = decisionOn(file, quote)?.outcome;
  if (outcome === 'accepted' || isReplaced(file.quotes, quote)) {
    return 'replaced';
  }
  if (outcome) {
    return outcome;
  }
  if (wasPassedOver(file, quote)) {
    return 'replaced';
  }
  return today > quote.validUntil ? 'expired' : 'sent';
};

/** The quote that a replaced one gave way to. */
export const successorOf = (file, quote) =>
  isReplaced(file.quotes, quote)
    ? sentFamilyOf(file.quotes, quote).at(-1)
    : quotesReplacedBy(file, quote)[0];
