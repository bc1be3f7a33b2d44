// The records that can be printed, and what describes each for the template.
import {receiptOf} from '../billing/receipts.js';
import {variationPrintableOf} from '../billing/variationPrintable.js';
import {recordIn} from '../records/recordIndex.js';
import {quoteOrInvoicePrintable} from '../sending/freezing.js';

const DESCRIBERS = {
  quote: quoteOrInvoicePrintable,
  invoice: quoteOrInvoicePrintable,
  payment: receiptOf,
  variation: variationPrintableOf,
};

export const PRINTED_TYPES = Object.keys(DESCRIBERS);

/** A Printable (see sending/freezing.js), or null for a record that is missing or of a type that is not printed. */
export const printableFor = (recordIndex, type, id, today) =>
  PRINTED_TYPES.includes(type) && recordIn(recordIndex, type, id)
    ? DESCRIBERS[type](recordIndex, type, id, today)
    : null;
