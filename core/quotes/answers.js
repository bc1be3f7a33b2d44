// The answer to a quote as its customer gave it, whatever the tiler has noted on it since.
import isEqual from 'fast-deep-equal';

import {lostOrderOf} from '../records/events.js';
import {decisionOn, decisionsOn, quoteStatus} from './quoteStatus.js';
import {sentFamilyOf} from './revisions.js';

const termsOf = ({outcome, extraIds}) => [outcome, [...extraIds].sort()];

/** The decisions behind the current answer, oldest first. Noting an early start adds one. */
export const decisionsBehind = (jobRecords, quote) => {
  const latest = decisionOn(jobRecords, quote);
  const all = decisionsOn(jobRecords, quote);
  const upTo = all.slice(0, all.indexOf(latest) + 1);
  return upTo.slice(
    upTo.findLastIndex(each => !isEqual(termsOf(each), termsOf(latest))) + 1,
  );
};

/** `decisionOn`, with the name, signature and time of the customer's own answer where that still holds. */
export const answerOn = (jobRecords, quote) => {
  const behind = decisionsBehind(jobRecords, quote);
  if (behind.length === 0) {
    return null;
  }
  const latest = behind.at(-1);
  const {via, by, signature, createdAt} = behind.findLast(
    each => each.via !== 'hand',
  ) ?? {...latest, createdAt: behind[0].createdAt};
  return {...latest, via, by, signature, createdAt};
};

/** The last decision that was signed, even if its extras have been corrected since; or null. */
export const signedDecisionOn = (jobRecords, quote) =>
  decisionsOn(jobRecords, quote).findLast(({signature}) => signature) ?? null;

/** A different answer from a phone that had not yet heard of the customer's own, or null. */
export const overruledDecisionOn = (jobRecords, quote) => {
  const last = decisionsOn(jobRecords, quote).at(-1);
  return last && last.outcome !== decisionOn(jobRecords, quote).outcome
    ? last
    : null;
};

/** The earlier version of a revision that stands accepted, or null. */
export const acceptedVersionOf = (jobRecords, quote, today) =>
  sentFamilyOf(jobRecords.quotes, quote).find(
    each =>
      each.id !== quote.id &&
      quoteStatus(jobRecords, each, today) === 'accepted',
  ) ?? null;

/** Whether the job was marked lost after this quote was sent, or accepted. */
export const isLostSince = (jobRecords, quote) =>
  lostOrderOf(jobRecords) >
  (decisionOn(jobRecords, quote)?.order ?? quote.sentOrder);
