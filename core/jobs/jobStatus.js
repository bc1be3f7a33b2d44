import {billingStageOf} from '../billing/invoiceStatus.js';
import {EARLIEST_DAY} from '../calendar/index.js';
import {quotedWorkOf, quoteStatus} from '../quotes/index.js';
import {activeEvents, lostOrderOf} from '../records/events.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';

export const JOB_STATUSES = [
  'enquiry',
  'quoted',
  'accepted',
  'in_progress',
  'complete',
  'invoiced',
  'paid',
  'lost',
];

// A quote's expiry does not change the job's status, so quotes are read as of EARLIEST_DAY.
const quotingStageOf = jobRecords => {
  const withStatus = status =>
    jobRecords.quotes.filter(
      quote => quoteStatus(jobRecords, quote, EARLIEST_DAY) === status,
    );
  // Marking a job lost cancels earlier quotes and acceptances. A later quote reopens it.
  const lostAt = lostOrderOf(jobRecords);
  if (quotedWorkOf(jobRecords)?.order > lostAt) {
    return 'accepted';
  }
  if (withStatus('sent').some(({sentOrder}) => sentOrder > lostAt)) {
    return 'quoted';
  }
  return lostAt >= 0 || withStatus('declined').length > 0 ? 'lost' : 'enquiry';
};

/** A job's status: the furthest stage that it has reached, ignoring events that were undone. */
export const jobStatus = memoizeByRef(jobRecords => {
  const moves = activeEvents(jobRecords, 'moves');
  return (
    billingStageOf(jobRecords) ??
    ['complete', 'in_progress'].find(step =>
      moves.some(({to}) => to === step),
    ) ??
    quotingStageOf(jobRecords)
  );
});
