// The records that can be printed, and what describes each for the template.
import {recordIn} from '../records/books.js';
import {printableOf} from '../workflow/freezing.js';
import {agreedChangeOf} from '../workflow/invoices/agreedChanges.js';
import {receiptOf} from '../workflow/invoices/receipts.js';

const DESCRIBERS = {
  quote: printableOf,
  invoice: printableOf,
  payment: receiptOf,
  variation: agreedChangeOf,
};

export const PRINTED_TYPES = Object.keys(DESCRIBERS);

/** Null for a record that is missing, or of a type that has no paper. */
export const printableFor = (books, type, id, today) =>
  PRINTED_TYPES.includes(type) && recordIn(books, type, id)
    ? DESCRIBERS[type](books, type, id, today)
    : null;
