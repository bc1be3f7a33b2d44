// Asking a job's customer for a review, and logging the day.
import {useEffect, useRef} from 'react';
import {useConfirm, useFields, useLeaveGuard} from '~components/Common';
import {messageFields} from '~config/sendingFields';
import {formatDay} from '~core/calendar';
import {
  isTooSoonForReview,
  reviewAskedOn,
  reviewMessageFor,
  reviewRequestFields,
  withCorrectedName,
  withReviewLink,
} from '~core/marketing';
import {useEdits} from '~hooks/records/useEdits';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';
import {useWasSent} from '~hooks/sending/useWasSent';
import {copyText} from '~native/clipboard';
import {notify} from '~utils/notify';
import {shareText} from '~utils/shareText';

/** If the customer's name is corrected from this screen, the message is updated to match. */
const useMessageForm = (customer, business) => {
  const form = useFields(messageFields, {
    values: {message: reviewMessageFor(customer, business)},
  });
  useLeaveGuard(form);
  const greeted = useRef(customer.name);
  useEffect(() => {
    if (greeted.current !== customer.name) {
      const typed = form.hookForm.getValues('message');
      const message = withCorrectedName(typed, greeted.current, customer.name);
      form.hasChanges() ? form.fill({message}) : form.reset({message});
      greeted.current = customer.name;
    }
  }, [customer.name, form]);
  return form;
};

export const useReviewRequest = (job, customer) => {
  const business = useBusiness();
  const today = useToday();
  const confirm = useConfirm();
  const wasSent = useWasSent();
  const {change} = useEdits();
  const form = useMessageForm(customer, business);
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
      await change(
        'job',
        job.id,
        reviewRequestFields(customer, new Date().toISOString()),
      );
    }
  });

  const copyLink = async () =>
    (await copyText(business.reviewLink))
      ? notify('Review link copied.', {tone: 'success'})
      : notify('The link could not be copied.', {tone: 'error'});

  return {form, askedOn, link: business.reviewLink, send, copyLink};
};
