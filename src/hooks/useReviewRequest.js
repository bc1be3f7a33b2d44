// Asking a job's customer for a review, and logging the day.
import {useConfirm, useFields, useLeaveGuard} from '~components/Common';
import {messageFields} from '~config/sendingFields';
import {
  formatDay,
  isTooSoonForReview,
  reviewAskedOn,
  reviewMessageFor,
  withReviewLink,
} from '~core';
import {copyText} from '~native/clipboard';
import {notify} from '~utils/notify';
import {shareText} from '~utils/shareText';
import {useBusiness} from './useBooks';
import {useEdits} from './useEdits';
import {useToday} from './useToday';
import {useWasSent} from './useWasSent';

export const useReviewRequest = (job, customer) => {
  const business = useBusiness();
  const today = useToday();
  const confirm = useConfirm();
  const wasSent = useWasSent();
  const {change} = useEdits();
  const form = useFields(messageFields, {
    values: {message: reviewMessageFor(customer, business)},
  });
  useLeaveGuard(form);
  const askedOn = reviewAskedOn(job, business);

  const send = form.submit(async ({message}) => {
    const isMeant =
      !isTooSoonForReview(askedOn, today) ||
      (await confirm({
        title: 'Ask again so soon?',
        message: `${customer.name} was asked on ${formatDay(askedOn)}, within the last 30 days.`,
        confirmLabel: 'Ask again',
      }));
    const subject = `A review for ${business.name}`;
    const text = withReviewLink(message, business);
    if (isMeant && (await wasSent(await shareText(text, subject)))) {
      form.reset({message});
      await change('job', job.id, {
        reviewRequestedAt: new Date().toISOString(),
      });
    }
  });

  const copyLink = async () =>
    (await copyText(business.reviewLink))
      ? notify('Review link copied.', {tone: 'success'})
      : notify('The link could not be copied.', {tone: 'error'});

  return {form, askedOn, link: business.reviewLink, send, copyLink};
};
