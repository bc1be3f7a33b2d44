// The quotes that are waiting for an answer.
import {addDays, dayAt, daysBetween, EARLIEST_DAY} from '../calendar/index.js';
import {gatherFromJobs} from '../records/acrossJobs.js';
import {activeEvents} from '../records/events.js';
import {activitiesOn, sharingOf} from './activities.js';
import {isLostSince} from './answers.js';
import {decisionOn, quoteStatus} from './quoteStatus.js';

const EXPIRING_WITHIN_DAYS = 7;
const NEWS_FOR_DAYS = 7;

const isBilledSince = (jobRecords, {sentOrder}) =>
  jobRecords.invoices.some(
    invoice => invoice.kind === 'final' && invoice.sentOrder > sentOrder,
  );

// A job that has since been started, lost or billed has had its answer.
const hasMovedOn = (jobRecords, quote) =>
  activeEvents(jobRecords, 'moves').some(
    ({order}) => order > quote.sentOrder,
  ) || isBilledSince(jobRecords, quote);

/** `quoteStatus` for the customer's page, where a job that is 'billed', or 'closed' as lost, takes no late answer. */
export const onlineStatusOf = (jobRecords, quote, today) => {
  const status = quoteStatus(jobRecords, quote, today);
  if (['sent', 'expired'].includes(status) && isLostSince(jobRecords, quote)) {
    return 'closed';
  }
  return status === 'sent' && isBilledSince(jobRecords, quote)
    ? 'billed'
    : status;
};

const unansweredIn = gatherFromJobs(jobRecords =>
  jobRecords.quotes
    .filter(
      quote =>
        quoteStatus(jobRecords, quote, EARLIEST_DAY) === 'sent' &&
        !hasMovedOn(jobRecords, quote),
    )
    .map(quote => ({quote, jobRecords})),
);

/** `[{quote, jobRecords, daysLeft, isExpiring}]`, soonest to expire first. */
export const quotesAwaitingReply = (recordIndex, today) => {
  const daysTo = new Map();
  return unansweredIn(recordIndex)
    .filter(({quote}) => quote.validUntil >= today)
    .map(({quote, jobRecords}) => {
      const {validUntil} = quote;
      if (!daysTo.has(validUntil)) {
        daysTo.set(validUntil, daysBetween(today, validUntil));
      }
      return {
        quote,
        jobRecords,
        daysLeft: daysTo.get(validUntil),
        isExpiring: daysTo.get(validUntil) <= EXPIRING_WITHIN_DAYS,
      };
    })
    .sort(
      (a, b) =>
        a.daysLeft - b.daysLeft || a.quote.sentOrder - b.quote.sentOrder,
    );
};

const onlineAnswersIn = gatherFromJobs(jobRecords =>
  jobRecords.quotes
    .map(quote => ({
      jobRecords,
      quote,
      decision: decisionOn(jobRecords, quote),
    }))
    .filter(
      ({quote, decision}) =>
        decision?.via === 'link' &&
        quoteStatus(jobRecords, quote, EARLIEST_DAY) === decision.outcome &&
        !activeEvents(jobRecords, 'moves').some(
          ({order}) => order > decision.order,
        ) &&
        !jobRecords.invoices.some(({order}) => order > decision.order),
    ),
);

/** `[{jobRecords, quote, decision}]`, newest first: this week's answers that no one has acted on. */
export const freshOnlineAnswers = (recordIndex, today) => {
  const since = addDays(today, -NEWS_FOR_DAYS);
  return onlineAnswersIn(recordIndex)
    .filter(({decision}) => decision.createdAt > since)
    .sort((a, b) => b.decision.order - a.decision.order);
};

export const expiryInWords = daysLeft =>
  ['Expires today', 'Expires tomorrow'][daysLeft] ??
  `Expires in ${daysLeft} days`;

const agoInWords = (day, today) => {
  const days = Math.max(0, daysBetween(day, today));
  return ['today', 'yesterday'][days] ?? `${days} days ago`;
};

const LATEST_NEWS = {opened: 'Opened', reminded: 'Reminded'};

/** The latest news of a waiting quote: "Opened yesterday", "Sent 4 days ago". */
export const followUpInWords = (jobRecords, quote, today, timeZone) => {
  const news = activitiesOn(jobRecords, quote).findLast(
    ({kind}) => LATEST_NEWS[kind],
  );
  if (!news && !sharingOf(jobRecords, quote).isShared) {
    return 'Not shared yet';
  }
  const day = news ? dayAt(news.createdAt, timeZone) : quote.issuedAt;
  return `${LATEST_NEWS[news?.kind] ?? 'Sent'} ${agoInWords(day, today)}`;
};

/** "Reminded yesterday", for any version of a quote or an invoice among `documents`; or null. */
export const lastChasedInWords = (jobRecords, documents, today, timeZone) => {
  const last = jobRecords.activities.findLast(
    ({kind, documentId}) =>
      kind === 'reminded' && documents.some(({id}) => id === documentId),
  );
  return last
    ? `Reminded ${agoInWords(dayAt(last.createdAt, timeZone), today)}`
    : null;
};
