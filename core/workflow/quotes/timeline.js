import {isUndone} from '../facts.js';
import {factEvent, revisionEvents, timelineOf} from '../sharing/timeline.js';
import {decisionsBehind} from './answers.js';
import {extrasTaken} from './extras.js';
import {decisionOn} from './quoteStatus.js';

const OUTCOMES = {
  accepted: 'Accepted',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
};
const WAYS = {hand: '', link: ' online', signature: ' and signed'};

/** "Accepted online by Jo Example" */
export const decisionInWords = ({outcome, via, by}) =>
  `${OUTCOMES[outcome]}${WAYS[via]}${by ? ` by ${by}` : ''}`;

/** The extras that were chosen and any request to start sooner, or the reason that was given. */
export const decisionDetailOf = (quote, {extraIds, reason, asksEarlyStart}) => {
  const names = extrasTaken(quote.lines, extraIds).map(
    ({description}) => description,
  );
  return [
    names.length > 0 ? `With ${names.join('; ')}` : reason,
    asksEarlyStart && 'Asked you to start within the 14 days',
  ]
    .filter(Boolean)
    .join('\n');
};

const noteOn = (file, decision, standing, behind) => {
  if (behind.includes(decision)) {
    return null;
  }
  if (isUndone(file, decision)) {
    return 'taken back';
  }
  return decision.order < standing.order
    ? 'corrected'
    : 'the customer had already answered';
};

const decisionEvents = (file, quote) => {
  const standing = decisionOn(file, quote);
  const behind = decisionsBehind(file, quote);
  const wordsFor = decision =>
    decision.via === 'hand' && behind.indexOf(decision) > 0
      ? 'Noted on the answer'
      : decisionInWords(decision);
  return file.decisions
    .filter(({quoteId}) => quoteId === quote.id)
    .map(decision => ({
      ...factEvent(decision, decision.outcome, wordsFor(decision)),
      detail: decisionDetailOf(quote, decision),
      note: noteOn(file, decision, standing, behind),
    }));
};

export const quoteTimelineOf = (file, quote) =>
  timelineOf(file, quote, [
    ...decisionEvents(file, quote),
    ...revisionEvents(file.quotes, quote),
  ]);
