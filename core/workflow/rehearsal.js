// The first opening of a long list works out a status and a search key for every
// row, and that of a job measures its sketches. Done beforehand in short steps,
// the answers are remembered and the screen opens at once.
import {jobFilesIn, recordsIn} from '../records/books.js';
import {inBatches} from '../records/inBatches.js';
import {jobZonesOf, zoneAt} from '../pricing/jobZones.js';
import {priceZone} from '../pricing/priceZone.js';
import {directoryEntryOf, findCustomers} from './customers.js';
import {moneyRowsIn, moneyRowsOn} from './invoices/index.js';
import {findJobs, jobKeyOf} from './jobList.js';
import {draftQuoteOf} from './quotes/drafts.js';

const ROWS_PER_STEP = 50;
const LIKELIEST_JOBS = 20;

const stepsOver = (items, perStep, work) =>
  inBatches(items, perStep).map(batch => () => batch.forEach(work));

// Each part of a schema is put together on its first use, which pricing would wait for.
const measureAndPrice = file => {
  jobZonesOf(file);
  const quote = draftQuoteOf(file);
  const choices = quote?.choices.findLast(place => zoneAt(file, place));
  if (choices) {
    priceZone(file, quote, choices);
  }
};

/** Functions to call in turn, with the screen given a moment between them. */
export const rehearsalOf = (books, today) => [
  ...stepsOver(
    findJobs(books, '').slice(0, LIKELIEST_JOBS),
    1,
    measureAndPrice,
  ),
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
