// The billing to offer on a job, which depends on how far the job has got.
import {
  depositToBill,
  hasMoreToBill,
  jobAccountOf,
  standingFinalOf,
} from './invoices/index.js';
import {jobStatus} from './jobStatus.js';

/**
 * `{deposit, final, part}`. The price of a lost job will not be earned, so only a
 * part of it is offered, for work done or a cancellation charge.
 */
export const billingOffersOn = file => {
  const account = jobAccountOf(file);
  const isCalledOff = Boolean(account) && jobStatus(file) === 'lost';
  const deposit = isCalledOff ? null : depositToBill(file);
  return {
    deposit,
    final: !isCalledOff && hasMoreToBill(file),
    part:
      !deposit &&
      !standingFinalOf(file) &&
      (account ? account.unbilled.subtotal > 0 : file.quotes.length === 0),
  };
};
