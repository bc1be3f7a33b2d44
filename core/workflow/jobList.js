// The job list, and the figures that Home draws from it.
import {gatherFromJobs, perShard} from '../records/acrossJobs.js';
import {jobFileIn, perFile, recordIn, recordsIn} from '../records/books.js';
import {isSent} from '../records/draftType.js';
import {customerKeyOf} from './customers.js';
import {balancesOf} from './invoices/index.js';
import {JOB_STATUSES, jobStatus} from './jobStatus.js';
import {acceptedQuoteOf} from './quotes/index.js';
import {matcherFor, searchKeyOf} from './search.js';

export const isOngoing = file => !['paid', 'lost'].includes(jobStatus(file));

/** The quote that says what a job is worth: the accepted one, or else the last sent. */
export const leadingQuoteOf = file =>
  acceptedQuoteOf(file) ??
  file.quotes
    .filter(isSent)
    .sort((a, b) => b.sentOrder - a.sentOrder)
    .at(0) ??
  null;

const jobKeyOf = perFile(({job, quotes, invoices}) =>
  searchKeyOf(
    job.title,
    job.siteAddress,
    ...[...quotes, ...invoices].flatMap(sent => [
      sent.number,
      sent.formerNumber,
    ]),
  ),
);

const newestFirstIn = perFile(books =>
  recordsIn(books, 'job')
    .map(({id}) => jobFileIn(books, id))
    .reverse(),
);

const keysIn = perFile(books =>
  newestFirstIn(books).map(file => {
    const customer = recordIn(books, 'customer', file.job.customerId);
    return `${jobKeyOf(file)}|${customer ? customerKeyOf(customer) : ''}`;
  }),
);

/** The files of the jobs that `query` finds, by their own details or their customer's, newest first. */
export const findJobs = (books, query) => {
  if (query.trim() === '') {
    return newestFirstIn(books);
  }
  const [matches, keys] = [matcherFor(query), keysIn(books)];
  return newestFirstIn(books).filter((_, at) => matches(keys[at]));
};

export const countByStatus = files => {
  const counts = Object.fromEntries(JOB_STATUSES.map(status => [status, 0]));
  for (const file of files) {
    counts[jobStatus(file)] += 1;
  }
  return counts;
};

const countsIn = perShard(countByStatus);

/** The same over every job. */
export const statusCountsIn = books => {
  const counts = countByStatus([]);
  for (const part of countsIn(books)) {
    JOB_STATUSES.forEach(status => (counts[status] += part[status]));
  }
  return counts;
};

const unpaidIn = gatherFromJobs(file =>
  balancesOf(file).filter(({dueAt}) => dueAt !== null),
);

/** Invoices with money past its due date, part paid or not, the longest overdue first. */
export const overdueInvoicesIn = (books, today) =>
  unpaidIn(books)
    .filter(({dueAt}) => dueAt < today)
    .sort((a, b) => Number(a.dueAt > b.dueAt) - Number(a.dueAt < b.dueAt))
    .map(({invoice}) => invoice);
