// The quotes that are waiting for an answer.
import {
  addDays,
  dayAt,
  daysBetween,
  EARLIEST_DAY,
} from '../../calendar/index.js';
import {gatherFromJobs} from '../../records/acrossJobs.js';
import {standingFacts} from '../facts.js';
import {activitiesOn, sharingOf} from '../sharing/activities.js';
import {isLostSince} from './answers.js';
import {decisionOn, quoteStatus} from './quoteStatus.js';

const EXPIRING_WITHIN_DAYS = 7;
const NEWS_FOR_DAYS = 7;

const isBilledSince = (file, {sentOrder}) =>
  file.invoices.some(
    invoice => invoice.kind === 'final' && invoice.sentOrder > sentOrder,
  );

// A job that has since been started, lost or billed has had its answer.
const hasMovedOn = (file, quote) =>
  standingFacts(file, 'moves').some(({order}) => order > quote.sentOrder) ||
  isBilledSince(file, quote);

/** `quoteStatus` for the customer's page, where a job that is 'billed', or 'closed' as lost, takes no late answer. */
export const onlineStatusOf = (file, quote, today) => {
  const status = quoteStatus(file, quote, today);
  if (['sent', 'expired'].includes(status) && isLostSince(file, quote)) {
    return 'closed';
  }
  return status === 'sent' && isBilledSince(file, quote) ? 'billed' : status;
};

const unansweredIn = gatherFromJobs(file =>
  file.quotes
    .filter(
      quote =>
        quoteStatus(file, quote, EARLIEST_DAY) === 'sent' &&
        !hasMovedOn(file, quote),
    )
    .map(quote => ({quote, file})),
);

/** `[{quote, file, daysLeft, isExpiring}]`, soonest to expire first. */
export const quotesAwaitingReply = (books, today) => {
  const daysTo = new Map();
  return unansweredIn(books)
    .filter(({quote}) => quote.validUntil >= today)
    .map(({quote, file}) => {
      const {validUntil} = quote;
      if (!daysTo.has(validUntil)) {
        daysTo.set(validUntil, daysBetween(today, validUntil));
      }
      return {
        quote,
        file,
        daysLeft: daysTo.get(validUntil),
        isExpiring: daysTo.get(validUntil) <= EXPIRING_WITHIN_DAYS,
      };
    })
    .sort(
      (a, b) =>
        a.daysLeft - b.daysLeft || a.quote.sentOrder - b.quote.sentOrder,
    );
};

const onlineAnswersIn = gatherFromJobs(file =>
  file.quotes
    .map(quote => ({file, quote, decision: decisionOn(file, quote)}))
    .filter(
      ({quote, decision}) =>
        decision?.via === 'link' &&
        quoteStatus(file, quote, EARLIEST_DAY) === decision.outcome &&
        !standingFacts(file, 'moves').some(
          ({order}) => order > decision.order,
        ) &&
        !file.invoices.some(({order}) => order > decision.order),
    ),
);

/** `[{file, quote, decision}]`, newest first: this week's answers that no one has acted on. */
export const freshOnlineAnswers = (books, today) => {
  const since = addDays(today, -NEWS_FOR_DAYS);
  return onlineAnswersIn(books)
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
export const followUpInWords = (file, quote, today, timeZone) => {
  const news = activitiesOn(file, quote).findLast(
    ({kind}) => LATEST_NEWS[kind],
  );
  if (!news && !sharingOf(file, quote).isShared) {
    return 'Not shared yet';
  }
  const day = news ? dayAt(news.createdAt, timeZone) : quote.issuedAt;
  return `${LATEST_NEWS[news?.kind] ?? 'Sent'} ${agoInWords(day, today)}`;
};

/** "Reminded yesterday", for any version of a quote or an invoice among `documents`; or null. */
export const lastChasedInWords = (file, documents, today, timeZone) => {
  const last = file.activities.findLast(
    ({kind, documentId}) =>
      kind === 'reminded' && documents.some(({id}) => id === documentId),
  );
  return last
    ? `Reminded ${agoInWords(dayAt(last.createdAt, timeZone), today)}`
    : null;
};
