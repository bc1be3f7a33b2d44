import {perFile} from '../../records/books.js';
import {isSent} from '../../records/draftType.js';
import {standingFacts} from '../facts.js';
import {isReplaced, sentFamilyOf} from '../revisions.js';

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

/** One quote at most stands accepted on a job: the one accepted last. */
export const acceptedQuoteOf = perFile(
  file =>
    file.quotes
      .filter(
        quote =>
          isSent(quote) && decisionOn(file, quote)?.outcome === 'accepted',
      )
      .sort((a, b) => decisionOn(file, b).order - decisionOn(file, a).order)
      .at(0) ?? null,
);

// Accepting one quote closes the others that were on the table at the time.
const wasPassedOver = (file, quote) => {
  const accepted = acceptedQuoteOf(file);
  return accepted && decisionOn(file, accepted).order > quote.sentOrder;
};

/** draft, sent, accepted, declined, withdrawn, expired or replaced. */
export const quoteStatus = (file, quote, today) => {
  if (!isSent(quote)) {
    return 'draft';
  }
  if (acceptedQuoteOf(file)?.id === quote.id) {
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
    : acceptedQuoteOf(file);
