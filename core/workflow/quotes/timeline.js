import {isUndone} from '../facts.js';
import {sentFamilyOf} from '../revisions.js';
import {timelineOf} from '../sharing/timeline.js';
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

/** The extras that were chosen, or the reason that was given. */
export const decisionDetailOf = (quote, {extraIds, reason}) => {
  const names = extrasTaken(quote.lines, extraIds).map(
    ({description}) => description,
  );
  return names.length > 0 ? `With ${names.join('; ')}` : reason;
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
      id: decision.id,
      order: decision.order,
      at: decision.createdAt,
      kind: decision.outcome,
      text: decisionInWords(decision),
      detail: decisionDetailOf(quote, decision),
      note: noteOn(file, decision, standing),
    }));
};

const revisionEvents = (file, quote) =>
  sentFamilyOf(file.quotes, quote)
    .filter(({sentOrder}) => sentOrder > quote.sentOrder)
    .map(revision => ({
      id: revision.id,
      order: revision.sentOrder,
      at: revision.sentAt,
      kind: 'revised',
      text: `Revised as ${revision.number}`,
    }));

export const quoteTimelineOf = (file, quote) =>
  timelineOf(file, quote, [
    ...decisionEvents(file, quote),
    ...revisionEvents(file, quote),
  ]);
