// Invoices and payments as CSV, for an accountant. Amounts are plain numbers and dates
// are YYYY-MM-DD, which every spreadsheet reads the same way.
import {stringify} from 'csv-stringify/sync';
import {
  balanceOn,
  billsIn,
  invoiceStatus,
  isCreditNote,
  outstandingOn,
  paidAmountOf,
  PAYMENT_METHODS,
  paymentInWords,
  retainedOn,
  signedAmountOf,
} from '../../core/billing/index.js';
import {isReplaced} from '../../core/quotes/index.js';
import {
  activeEvents,
  isSent,
  recordIn,
  recordsByJobIn,
} from '../../core/records/index.js';

// The byte order mark tells Excel that the text is UTF-8. A cell that starts like a formula gets
// an apostrophe, and quoting keeps a semicolon from starting a new cell.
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

const isCounted = (jobRecords, invoice) => {
  const {billOf, surplusCredits} = billsIn(jobRecords.invoices);
  const bill = billOf(isCreditNote(invoice) ? invoice.invoiceId : invoice.id);
  return !bill?.duplicateOf && !surplusCredits.includes(invoice);
};

// A duplicate invoice keeps its row, so that no number is missing, but has no amounts to add up.
const figure =
  name =>
  ({jobRecords, invoice}) =>
    isCounted(jobRecords, invoice)
      ? (isCreditNote(invoice) ? -1 : 1) * invoice.frozen[name]
      : null;

// A credit note's amount is shown as credited on its invoice's row, and as the opposite on its
// own. So each row adds across, and the credited column sums to zero.
const credited = ({jobRecords, invoice}) =>
  isCreditNote(invoice)
    ? figure('toPay')({jobRecords, invoice})
    : balanceOn(jobRecords, invoice).credited;

const INVOICE_COLUMNS = {
  Number: ({invoice}) => invoice.number,
  Kind: ({invoice}) => invoice.kind,
  Credits: ({jobRecords, invoice}) =>
    billsIn(jobRecords.invoices).billOf(invoice.invoiceId)?.invoice.number,
  Issued: ({invoice}) => invoice.issuedAt,
  Supplied: ({invoice}) => invoice.frozen.suppliedOn,
  Due: ({invoice}) => (isCreditNote(invoice) ? null : invoice.dueAt),
  Customer: ({invoice}) => invoice.frozen.customer.name,
  Job: ({invoice}) => invoice.frozen.job.title,
  Currency: ({invoice}) => invoice.frozen.currency,
  Net: figure('subtotal'),
  'VAT rate %': ({invoice}) => invoice.frozen.vatRate,
  VAT: figure('vat'),
  Total: figure('total'),
  'Reverse charge VAT': figure('reverseVat'),
  'CIS materials': row =>
    row.invoice.frozen.cisRate === null ? null : figure('materials')(row),
  'CIS withheld': figure('withheld'),
  'To pay': figure('toPay'),
  Credited: credited,
  Paid: ({jobRecords, invoice}) => paidAmountOf(jobRecords, invoice),
  Outstanding: ({jobRecords, invoice}) => outstandingOn(jobRecords, invoice),
  'Held as credit': ({jobRecords, invoice}) =>
    balanceOn(jobRecords, invoice)?.credit ?? 0,
  Status: ({jobRecords, invoice, today}) =>
    invoiceStatus(jobRecords, invoice, today),
  'Retention outstanding': ({jobRecords, invoice}) =>
    isCreditNote(invoice) ? 0 : retainedOn(balanceOn(jobRecords, invoice)),
};

const PAYMENT_COLUMNS = {
  Date: ({payment}) => payment.paidOn,
  Invoice: ({invoice}) => invoice.number,
  Customer: INVOICE_COLUMNS.Customer,
  Job: INVOICE_COLUMNS.Job,
  Currency: INVOICE_COLUMNS.Currency,
  Amount: ({payment}) => signedAmountOf(payment),
  Method: ({payment}) =>
    payment.isCreditMove
      ? paymentInWords(payment)
      : PAYMENT_METHODS[payment.method],
  Note: ({payment}) => payment.note,
};

/** Each invoice and credit note at its latest revision, in the order that they were sent. */
export const invoicesCsv = (recordIndex, today) =>
  csvOf(
    INVOICE_COLUMNS,
    recordsByJobIn(recordIndex)
      .flatMap(jobRecords =>
        jobRecords.invoices.map(invoice => ({jobRecords, invoice, today})),
      )
      .filter(
        ({jobRecords, invoice}) =>
          isSent(invoice) && !isReplaced(jobRecords.invoices, invoice),
      )
      .sort((a, b) => a.invoice.sentOrder - b.invoice.sentOrder),
  );

export const paymentsCsv = recordIndex =>
  csvOf(
    PAYMENT_COLUMNS,
    recordsByJobIn(recordIndex)
      .flatMap(jobRecords => activeEvents(jobRecords, 'payments'))
      .map(payment => ({
        payment,
        invoice: recordIn(recordIndex, 'invoice', payment.invoiceId),
      }))
      .filter(({invoice}) => invoice && isSent(invoice))
      .sort(
        (a, b) =>
          a.payment.paidOn.localeCompare(b.payment.paidOn) ||
          a.payment.order - b.payment.order,
      ),
  );
