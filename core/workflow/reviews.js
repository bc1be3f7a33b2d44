// Asking a customer for a review once their job is finished.
import {dayAt, daysBetween} from '../calendar/index.js';
import {jobStatus} from './jobStatus.js';

const FINISHED = ['complete', 'invoiced', 'paid'];
const QUIET_DAYS = 30;

/** Why a review cannot be asked for: 'unfinished', 'noLink', or null where it can. */
export const reviewObstacleOf = (file, {reviewLink}) => {
  if (!FINISHED.includes(jobStatus(file))) {
    return 'unfinished';
  }
  return reviewLink ? null : 'noLink';
};

/** The day of the last request, or null. */
export const reviewAskedOn = ({reviewRequestedAt}, {timeZone}) =>
  reviewRequestedAt ? dayAt(reviewRequestedAt, timeZone) : null;

export const isTooSoonForReview = (askedOn, today) =>
  askedOn !== null && daysBetween(askedOn, today) <= QUIET_DAYS;

export const reviewMessageFor = (customer, business) =>
  [
    `Hello ${customer.name},`,
    'Thank you for having us. If you have a minute, a short review would help us a great deal:',
    business.reviewLink,
    `Thanks,\n${business.name}`,
  ].join('\n\n');

/** The link is the point of the message, so it goes back in if it was edited out. */
export const withReviewLink = (message, {reviewLink}) =>
  message.includes(reviewLink) ? message : `${message}\n\n${reviewLink}`.trim();
