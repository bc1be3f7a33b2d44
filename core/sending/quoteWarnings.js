// Warnings for the tiler before acting on a quote.
import {formatMoney} from '../money/format.js';
import {acceptanceOf} from '../quotes/acceptance.js';
import {acceptedVersionOf, answerOn} from '../quotes/answers.js';
import {decisionInWords} from '../quotes/timeline.js';

const POSTCODE = /\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b/i;

/** The cancellation form must say where to send it. Some keep their address among their contact lines. */
export const lacksTraderAddress = ({cancellationNotice, business}) =>
  Boolean(cancellationNotice) &&
  !business.address &&
  !business.contactLines.some(line => POSTCODE.test(line));

/** "Accepted online by Jo Example, for £1,200.00." */
export const answerInWords = (jobRecords, quote) => {
  const answer = answerOn(jobRecords, quote);
  const agreed =
    answer.outcome === 'accepted' && acceptanceOf(jobRecords, quote);
  return `${decisionInWords(answer)}${agreed ? `, for ${formatMoney(agreed.total, agreed.currency)}` : ''}.`;
};

/** For a revision that was begun before the customer said yes to the quote that it revises. */
export const justAcceptedWarning = ({jobRecords, draft, document}) => {
  const quote = acceptedVersionOf(jobRecords, draft, document.issuedAt);
  const answer = quote && answerOn(jobRecords, quote);
  // Compare times as well as orders, since a draft begun offline gets its order
  // only when it syncs.
  return (
    answer &&
    (answer.order > draft.order || answer.createdAt > draft.createdAt) && {
      title: `${quote.number} has just been accepted`,
      message: `${answerInWords(jobRecords, quote)} It stands unless they accept this revision too.`,
    }
  );
};
