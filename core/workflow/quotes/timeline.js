import {isUndone} from '../facts.js';
import {factEvent, revisionEvents, timelineOf} from '../sharing/timeline.js';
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

const noteOn = (file, decision, standing) => {
  if (decision === standing) {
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
  return file.decisions
    .filter(({quoteId}) => quoteId === quote.id)
    .map(decision => ({
      ...factEvent(decision, decision.outcome, decisionInWords(decision)),
      detail: decisionDetailOf(quote, decision),
      note: noteOn(file, decision, standing),
    }));
};

export const quoteTimelineOf = (file, quote) =>
  timelineOf(file, quote, [
    ...decisionEvents(file, quote),
    ...revisionEvents(file.quotes, quote),
  ]);
