// The answer to a quote as its customer gave it, whatever the tiler has noted on it since.
import isEqual from 'fast-deep-equal';

import {lostOrderOf} from '../facts.js';
import {sentFamilyOf} from '../revisions.js';
import {decisionOn, decisionsOn, quoteStatus} from './quoteStatus.js';

const termsOf = ({outcome, extraIds}) => [outcome, [...extraIds].sort()];

/** The decisions that give the answer that stands, oldest first. Noting an early start adds one. */
export const decisionsBehind = (file, quote) => {
  const latest = decisionOn(file, quote);
  const all = decisionsOn(file, quote);
  const upTo = all.slice(0, all.indexOf(latest) + 1);
  return upTo.slice(
    upTo.findLastIndex(each => !isEqual(termsOf(each), termsOf(latest))) + 1,
  );
};

/** `decisionOn`, with the name, signature and time of the customer's own answer where that still holds. */
export const answerOn = (file, quote) => {
  const behind = decisionsBehind(file, quote);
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
export const signedDecisionOn = (file, quote) =>
  decisionsOn(file, quote).findLast(({signature}) => signature) ?? null;

/** A different answer from a phone that had not yet heard of the customer's own, or null. */
export const overruledDecisionOn = (file, quote) => {
  const last = decisionsOn(file, quote).at(-1);
  return last && last.outcome !== decisionOn(file, quote).outcome ? last : null;
};

/** The earlier version of a revision that stands accepted, or null. */
export const acceptedVersionOf = (file, quote, today) =>
  sentFamilyOf(file.quotes, quote).find(
    each =>
      each.id !== quote.id && quoteStatus(file, each, today) === 'accepted',
  ) ?? null;

/** Whether the job was marked lost after this quote was sent, or accepted. */
export const isLostSince = (file, quote) =>
  lostOrderOf(file) > (decisionOn(file, quote)?.order ?? quote.sentOrder);
