import {EARLIEST_DAY} from '../calendar/index.js';
import {perFile} from '../records/books.js';
import {lostOrderOf, standingFacts} from './facts.js';
import {billingStageOf} from './invoices/invoiceStatus.js';
import {quotedWorkOf, quoteStatus} from './quotes/index.js';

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
const quotingStageOf = file => {
  const withStatus = status =>
    file.quotes.filter(
      quote => quoteStatus(file, quote, EARLIEST_DAY) === status,
    );
  // Marking a job lost closes what came before it, and a new quote reopens it.
  const lostAt = lostOrderOf(file);
  if (quotedWorkOf(file)?.order > lostAt) {
    return 'accepted';
  }
  if (withStatus('sent').some(({sentOrder}) => sentOrder > lostAt)) {
    return 'quoted';
  }
  return lostAt >= 0 || withStatus('declined').length > 0 ? 'lost' : 'enquiry';
};

/** The furthest fact that still stands gives a job its status. */
export const jobStatus = perFile(file => {
  const moves = standingFacts(file, 'moves');
  return (
    billingStageOf(file) ??
    ['complete', 'in_progress'].find(step =>
      moves.some(({to}) => to === step),
    ) ??
    quotingStageOf(file)
  );
});
