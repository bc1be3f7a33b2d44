// Invoices and payments as CSV, for an accountant. Amounts are plain numbers and dates
// are YYYY-MM-DD, which every spreadsheet reads the same way.
import {stringify} from 'csv-stringify/sync';
import {
  invoiceStatus,
  isReplaced,
  isSent,
  jobFilesIn,
  outstandingOn,
  paidAmountOf,
  recordIn,
  standingFacts,
} from '../../core/index.js';

// The mark at the start tells Excel that the text is UTF-8. A cell that starts as a
// formula does gets an apostrophe, and quoting keeps a semicolon from starting a new cell.
const csvOf = (columns, rows) =>
  stringify(
    [
      Object.keys(columns),
      ...rows.map(row => Object.values(columns).map(cell => cell(row))),
    ],
    {
      bom: true,
      record_delimiter: 'windows',
      quoted_string: true,
      escape_formulas: true,
      cast: {number: amount => amount.toFixed(2)},
    },
  );

const INVOICE_COLUMNS = {
  Number: ({invoice}) => invoice.number,
  Kind: ({invoice}) => invoice.kind,
  Issued: ({invoice}) => invoice.issuedAt,
  Due: ({invoice}) => invoice.dueAt,
  Customer: ({invoice}) => invoice.frozen.customer.name,
  Job: ({invoice}) => invoice.frozen.job.title,
  Currency: ({invoice}) => invoice.frozen.currency,
  Net: ({invoice}) => invoice.subtotal,
  'VAT rate %': ({invoice}) => invoice.frozen.vatRate,
  VAT: ({invoice}) => invoice.vat,
  Total: ({invoice}) => invoice.total,
  Paid: ({file, invoice}) => paidAmountOf(file, invoice),
  Outstanding: ({file, invoice}) => outstandingOn(file, invoice),
  Status: ({file, invoice, today}) => invoiceStatus(file, invoice, today),
};

const PAYMENT_COLUMNS = {
  Date: ({payment}) => payment.paidOn,
  Invoice: ({invoice}) => invoice.number,
  Customer: INVOICE_COLUMNS.Customer,
  Job: INVOICE_COLUMNS.Job,
  Currency: INVOICE_COLUMNS.Currency,
  Amount: ({payment}) => payment.amount,
};

/** The invoices that stand, in the order that they were sent, so that each column can be summed. */
export const invoicesCsv = (books, today) =>
  csvOf(
    INVOICE_COLUMNS,
    jobFilesIn(books)
      .flatMap(file => file.invoices.map(invoice => ({file, invoice, today})))
      .filter(
        ({file, invoice}) =>
          isSent(invoice) && !isReplaced(file.invoices, invoice),
      )
      .sort((a, b) => a.invoice.sentOrder - b.invoice.sentOrder),
  );

export const paymentsCsv = books =>
  csvOf(
    PAYMENT_COLUMNS,
    jobFilesIn(books)
      .flatMap(file => standingFacts(file, 'payments'))
      .map(payment => ({
        payment,
        invoice: recordIn(books, 'invoice', payment.invoiceId),
      }))
      .filter(({invoice}) => invoice && isSent(invoice))
      .sort(
        (a, b) =>
          a.payment.paidOn.localeCompare(b.payment.paidOn) ||
          a.payment.order - b.payment.order,
      ),
  );
