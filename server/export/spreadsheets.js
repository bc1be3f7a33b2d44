// Invoices and payments as CSV, for an accountant. Amounts are plain numbers and dates
// are YYYY-MM-DD, which every spreadsheet reads the same way.
import {stringify} from 'csv-stringify/sync';
import {
  balanceOn,
  billsIn,
  invoiceStatus,
  isCreditNote,
  isReplaced,
  isSent,
  jobFilesIn,
  outstandingOn,
  paidAmountOf,
  PAYMENT_METHODS,
  paymentInWords,
  recordIn,
  retainedOn,
  signedAmountOf,
  standingFacts,
  sumOf,
} from '../../core/index.js';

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

const isCounted = (file, invoice) => {
  const {billOf, surplusCredits} = billsIn(file.invoices);
  const bill = billOf(isCreditNote(invoice) ? invoice.invoiceId : invoice.id);
  return !bill?.doubleOf && !surplusCredits.includes(invoice);
};

// A duplicate invoice keeps its row, so that no number is missing, but has no amounts to add up.
const figure =
  name =>
  ({file, invoice}) =>
    isCounted(file, invoice)
      ? (isCreditNote(invoice) ? -1 : 1) * invoice.frozen[name]
      : null;

// A credit note's amount is shown as credited on its invoice's row, and as the opposite on its
// own. So each row adds across, and the credited column sums to zero.
const credited = ({file, invoice}) =>
  isCreditNote(invoice)
    ? figure('toPay')({file, invoice})
    : sumOf(balanceOn(file, invoice).credits.map(({frozen}) => frozen.toPay));

const INVOICE_COLUMNS = {
  Number: ({invoice}) => invoice.number,
  Kind: ({invoice}) => invoice.kind,
  Credits: ({file, invoice}) =>
    billsIn(file.invoices).billOf(invoice.invoiceId)?.invoice.number,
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
  Paid: ({file, invoice}) => paidAmountOf(file, invoice),
  Outstanding: ({file, invoice}) => outstandingOn(file, invoice),
  'Held as credit': ({file, invoice}) => balanceOn(file, invoice)?.credit ?? 0,
  Status: ({file, invoice, today}) => invoiceStatus(file, invoice, today),
  'Retention outstanding': ({file, invoice}) =>
    isCreditNote(invoice) ? 0 : retainedOn(balanceOn(file, invoice)),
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
