// A homeowner who cancels within 14 days owes nothing, unless they asked for an early start.
import {addDays, dayAt, formatLongDay} from '../calendar/index.js';
import {lostOrderOf} from '../records/events.js';
import {answerOn} from './answers.js';
import {acceptedQuoteOf} from './quoteStatus.js';

const DAYS_TO_CANCEL = 14;

export const EARLY_START_REQUEST =
  'Please begin before my 14 days to cancel are over. I understand that if I cancel I must pay for what has been done, and that I cannot cancel once the work is finished.';

// A revision does not start the 14 days again, but a job that was lost and won back does.
const acceptancesOn = jobRecords => {
  const lostAt = lostOrderOf(jobRecords);
  return jobRecords.quotes
    .map(quote => answerOn(jobRecords, quote))
    .filter(answer => answer?.outcome === 'accepted' && answer.order > lostAt)
    .sort((a, b) => a.order - b.order);
};

/** `{title, message}` to confirm before work begins today, or null. */
export const earlyStartWarning = (jobRecords, today, timeZone) => {
  const {cancellationNotice, customer} =
    acceptedQuoteOf(jobRecords)?.frozen ?? {};
  const acceptances = cancellationNotice ? acceptancesOn(jobRecords) : [];
  const acceptedAt = acceptances[0]?.createdAt;
  if (!acceptedAt || acceptances.some(each => each.asksEarlyStart)) {
    return null;
  }
  const lastDay = addDays(dayAt(acceptedAt, timeZone), DAYS_TO_CANCEL);
  return today > lastDay
    ? null
    : {
        title: 'Have they asked you to start?',
        message: `${customer.name} can cancel until at least ${formatLongDay(lastDay)}. Unless they ask in writing for an earlier start, you may not be paid for work done before then. Note a request on the quote, under Correct the answer.`,
      };
};
