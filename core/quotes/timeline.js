import {isUndone} from '../records/events.js';
import {decisionsBehind} from './answers.js';
import {recordEntry, revisionEntries, timelineOf} from './documentTimeline.js';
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

const noteOn = (jobRecords, decision, current, behind) => {
  if (behind.includes(decision)) {
    return null;
  }
  if (isUndone(jobRecords, decision)) {
    return 'taken back';
  }
  return decision.order < current.order
    ? 'corrected'
    : 'the customer had already answered';
};

const decisionEntries = (jobRecords, quote) => {
  const current = decisionOn(jobRecords, quote);
  const behind = decisionsBehind(jobRecords, quote);
  const wordsFor = decision =>
    decision.via === 'hand' && behind.indexOf(decision) > 0
      ? 'Noted on the answer'
      : decisionInWords(decision);
  return jobRecords.decisions
    .filter(({quoteId}) => quoteId === quote.id)
    .map(decision => ({
      ...recordEntry(decision, decision.outcome, wordsFor(decision)),
      detail: decisionDetailOf(quote, decision),
      note: noteOn(jobRecords, decision, current, behind),
    }));
};

export const quoteTimelineOf = (jobRecords, quote) =>
  timelineOf(jobRecords, quote, [
    ...decisionEntries(jobRecords, quote),
    ...revisionEntries(jobRecords.quotes, quote),
  ]);
