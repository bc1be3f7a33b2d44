// The billing to offer on a job, which depends on how far the job has got.
import {
  activeFinalOf,
  depositToBill,
  hasMoreToBill,
  jobAccountOf,
} from '../billing/index.js';
import {jobStatus} from './jobStatus.js';

/**
 * Which invoices can be started: `{deposit, final, part}`. A lost job will not earn its
 * full price, so only a part invoice is offered, for work done or a cancellation charge.
 */
export const billingOffersOn = jobRecords => {
  const account = jobAccountOf(jobRecords);
  const isCalledOff = Boolean(account) && jobStatus(jobRecords) === 'lost';
  const deposit = isCalledOff ? null : depositToBill(jobRecords);
  return {
    deposit,
    final: !isCalledOff && hasMoreToBill(jobRecords),
    part:
      !deposit &&
      !activeFinalOf(jobRecords) &&
      (account
        ? account.unbilled.subtotal > 0
        : jobRecords.quotes.length === 0),
  };
};
