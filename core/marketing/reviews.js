// Asking a customer for a review once their job is finished.
import {dayAt, daysBetween} from '../calendar/index.js';
import {jobStatus} from '../jobs/jobStatus.js';

const FINISHED = ['complete', 'invoiced', 'paid'];
const QUIET_DAYS = 30;

/** Why a review cannot be asked for: 'unfinished', 'noLink', or null where it can. */
export const reviewObstacleOf = (jobRecords, {reviewLink}) => {
  if (!FINISHED.includes(jobStatus(jobRecords))) {
    return 'unfinished';
  }
  return reviewLink ? null : 'noLink';
};

const customerAskedOf = job => job.reviewCustomerId ?? job.customerId;

/** The day that the job's present customer was last asked, or null. */
export const reviewAskedOn = (job, {timeZone}) =>
  job.reviewRequestedAt && customerAskedOf(job) === job.customerId
    ? dayAt(job.reviewRequestedAt, timeZone)
    : null;

export const reviewRequestFields = (customer, now) => ({
  reviewRequestedAt: now,
  reviewCustomerId: customer.id,
});

/** The fields that give a job to another customer. A review request stays with whoever was asked. */
export const handoverFields = (job, customerId) => ({
  customerId,
  ...(job.reviewRequestedAt && {reviewCustomerId: customerAskedOf(job)}),
});

export const isTooSoonForReview = (askedOn, today) =>
  askedOn !== null && daysBetween(askedOn, today) <= QUIET_DAYS;

export const reviewMessageFor = (customer, business) =>
  [
    `Hello ${customer.name},`,
    'Thank you for having us. If you have a minute, a short review would help us a great deal:',
    business.reviewLink,
    `Thanks,\n${business.name}`,
  ].join('\n\n');

const isLetter = (character = '') =>
  character.toLowerCase() !== character.toUpperCase();

/** Only the first mention changes, since the business may share the customer's surname. */
export const withCorrectedName = (message, oldName, newName) => {
  let at = message.indexOf(oldName);
  // Match whole words only, so that "Al" does not match "Also".
  while (
    at >= 0 &&
    [message[at - 1], message[at + oldName.length]].some(isLetter)
  ) {
    at = message.indexOf(oldName, at + 1);
  }
  return at < 0
    ? message
    : message.slice(0, at) + newName + message.slice(at + oldName.length);
};

/** The link is the point of the message, so it goes back in if it was edited out. */
export const withReviewLink = (message, {reviewLink}) =>
  message.includes(reviewLink) ? message : `${message}\n\n${reviewLink}`.trim();
