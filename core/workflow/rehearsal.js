// The first opening of a long list works out a status and a search key for every
// row, and that of a job measures its sketches. Done beforehand in short steps,
// the answers are remembered and the screen opens at once.
import {jobFilesIn, recordsIn} from '../records/books.js';
import {inBatches} from '../records/inBatches.js';
import {lineSchema} from '../records/line.js';
import {jobZonesOf} from '../takeoff/jobZones.js';
import {directoryEntryOf, findCustomers} from './customers.js';
import {moneyRowsIn, moneyRowsOn} from './invoices/index.js';
import {findJobs, jobKeyOf} from './jobList.js';

const ROWS_PER_STEP = 50;
const LIKELIEST_JOBS = 20;

const stepsOver = (items, perStep, work) =>
  inBatches(items, perStep).map(batch => () => batch.forEach(work));

/** Functions to call in turn, with the screen given a moment between them. */
export const rehearsalOf = (books, today) => [
  ...stepsOver(findJobs(books, '').slice(0, LIKELIEST_JOBS), 1, file => {
    jobZonesOf(file);
    // Each part of a schema is put together on its first use, which pricing would wait for.
    lineSchema.safeParse(file.quotes.at(-1)?.lines.at(0));
  }),
  ...stepsOver(recordsIn(books, 'customer'), ROWS_PER_STEP, directoryEntryOf),
  ...stepsOver(jobFilesIn(books), ROWS_PER_STEP, file => {
    jobKeyOf(file);
    moneyRowsOn(file, 'invoices', today);
  }),
  () => findCustomers(books, ''),
  // Any letter will do to have the jobs' search keys joined up.
  () => findJobs(books, 'a'),
  () => moneyRowsIn(books, 'invoices', today),
];
