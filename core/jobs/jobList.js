// The job list, and the figures that Home draws from it.
import {balancesOf} from '../billing/index.js';
import {acceptedQuoteOf} from '../quotes/index.js';
import {gatherFromJobs, perShard} from '../records/acrossJobs.js';
import {isSent} from '../records/draftType.js';
import {jobRecordsIn, recordIn, recordsIn} from '../records/recordIndex.js';
import {matcherFor, searchKeyOf} from '../search/matching.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {customerKeyOf} from './customers.js';
import {JOB_STATUSES, jobStatus} from './jobStatus.js';

export const isOngoing = jobRecords =>
  !['paid', 'lost'].includes(jobStatus(jobRecords));

/** The quote that says what a job is worth: the accepted one, or else the last sent. */
export const leadingQuoteOf = jobRecords =>
  acceptedQuoteOf(jobRecords) ??
  jobRecords.quotes
    .filter(isSent)
    .sort((a, b) => b.sentOrder - a.sentOrder)
    .at(0) ??
  null;

const jobKeyOf = memoizeByRef(({job, quotes, invoices}) =>
  searchKeyOf(
    job.title,
    job.siteAddress,
    ...[...quotes, ...invoices].flatMap(sent => [
      sent.number,
      sent.formerNumber,
    ]),
  ),
);

const newestFirstIn = memoizeByRef(recordIndex =>
  recordsIn(recordIndex, 'job')
    .map(({id}) => jobRecordsIn(recordIndex, id))
    .reverse(),
);

const keysIn = memoizeByRef(recordIndex =>
  newestFirstIn(recordIndex).map(jobRecords => {
    const customer = recordIn(
      recordIndex,
      'customer',
      jobRecords.job.customerId,
    );
    return `${jobKeyOf(jobRecords)}|${customer ? customerKeyOf(customer) : ''}`;
  }),
);

/** The records of each job that `query` finds, by their own details or their customer's, newest first. */
export const findJobs = (recordIndex, query) => {
  if (query.trim() === '') {
    return newestFirstIn(recordIndex);
  }
  const [matches, keys] = [matcherFor(query), keysIn(recordIndex)];
  return newestFirstIn(recordIndex).filter((_, at) => matches(keys[at]));
};

export const countByStatus = recordsByJob => {
  const counts = Object.fromEntries(JOB_STATUSES.map(status => [status, 0]));
  for (const jobRecords of recordsByJob) {
    counts[jobStatus(jobRecords)] += 1;
  }
  return counts;
};

const countsIn = perShard(countByStatus);

/** The same over every job. */
export const statusCountsIn = recordIndex => {
  const counts = countByStatus([]);
  for (const part of countsIn(recordIndex)) {
    JOB_STATUSES.forEach(status => (counts[status] += part[status]));
  }
  return counts;
};

const unpaidIn = gatherFromJobs(jobRecords =>
  balancesOf(jobRecords).filter(({dueAt}) => dueAt !== null),
);

/** Invoices with money past its due date, part paid or not, the longest overdue first. */
export const overdueInvoicesIn = (recordIndex, today) =>
  unpaidIn(recordIndex)
    .filter(({dueAt}) => dueAt < today)
    .sort((a, b) => Number(a.dueAt > b.dueAt) - Number(a.dueAt < b.dueAt))
    .map(({invoice}) => invoice);
