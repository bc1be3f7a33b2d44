// A homeowner who can still cancel owes nothing for work that they did not ask to have begun.
import {addDays, dayAt, formatLongDay} from '../../calendar/index.js';
import {standingFacts} from '../facts.js';
import {acceptanceOf} from './acceptance.js';

const DAYS_TO_CANCEL = 14;

export const EARLY_START_REQUEST =
  'Please begin before my 14 days to cancel are over. I understand that if I cancel I must pay for what has been done, and that I cannot cancel once the work is finished.';

/** `{title, message}` to confirm before work begins today, or null. */
export const earlyStartQuery = (file, today, timeZone) => {
  const accepted = acceptanceOf(file);
  if (!accepted?.quote.frozen.cancellationNotice) {
    return null;
  }
  // A revision of the price does not start the 14 days again.
  const acceptances = standingFacts(file, 'decisions').filter(
    ({outcome}) => outcome === 'accepted',
  );
  const {createdAt} = acceptances[0];
  const lastDay =
    createdAt && addDays(dayAt(createdAt, timeZone), DAYS_TO_CANCEL);
  return lastDay &&
    today <= lastDay &&
    !acceptances.some(each => each.asksEarlyStart)
    ? {
        title: 'Have they asked you to start?',
        message: `${accepted.quote.frozen.customer.name} can cancel until at least ${formatLongDay(lastDay)}. Unless they ask in writing for an earlier start, you may not be paid for work done before then.`,
      }
    : null;
};
