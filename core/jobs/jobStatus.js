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

// Expiry does not move a job.
const quotingStageOf = jobRecords => {
  const withStatus = status =>
    jobRecords.quotes.filter(
      quote => quoteStatus(jobRecords, quote, EARLIEST_DAY) === status,
    );
  // Marking a job lost closes what came before it, and a new quote reopens it.
  const lostAt = lostOrderOf(jobRecords);
  if (quotedWorkOf(jobRecords)?.order > lostAt) {
    return 'accepted';
  }
  if (withStatus('sent').some(({sentOrder}) => sentOrder > lostAt)) {
    return 'quoted';
  }
  return lostAt >= 0 || withStatus('declined').length > 0 ? 'lost' : 'enquiry';
};

/** The furthest event that has not been undone gives a job its status. */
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
