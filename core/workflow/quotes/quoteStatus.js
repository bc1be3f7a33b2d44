import {perFile} from '../../records/books.js';
import {isSent} from '../../records/draftType.js';
import {standingFacts} from '../facts.js';
import {isReplaced} from '../revisions.js';

/** The latest standing decision on a quote, or null. */
export const decisionOn = (file, quote) =>
  standingFacts(file, 'decisions').findLast(
    ({quoteId}) => quoteId === quote.id,
  ) ?? null;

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

/** draft, sent, accepted, declined, expired or replaced. */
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
  return outcome ?? (today > quote.validUntil ? 'expired' : 'sent');
};
