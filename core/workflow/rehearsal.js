// The first opening of a long list works out a status and a search key for every
// row. Done beforehand in short steps, the answers are remembered and it opens at once.
import {jobFilesIn, recordsIn} from '../records/books.js';
import {inBatches} from '../records/inBatches.js';
import {directoryEntryOf, findCustomers} from './customers.js';
import {moneyRowsIn, moneyRowsOn} from './invoices/index.js';
import {findJobs, jobKeyOf} from './jobList.js';

const ROWS_PER_STEP = 50;

const stepsOver = (items, work) =>
  inBatches(items, ROWS_PER_STEP).map(batch => () => batch.forEach(work));

/** Functions to call in turn, with the screen given a moment between them. */
export const rehearsalOfLists = (books, today) => [
  ...stepsOver(recordsIn(books, 'customer'), directoryEntryOf),
  ...stepsOver(jobFilesIn(books), file => {
    jobKeyOf(file);
    moneyRowsOn(file, 'invoices', today);
  }),
  () => findJobs(books, 'any'),
  () => findCustomers(books, ''),
  () => moneyRowsIn(books, 'invoices', today),
];
