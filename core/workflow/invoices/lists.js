// The Money tab's lists, newest first. A row's facts are kept with its job's file,
// so a search or a payment reads one job afresh and the rest from memory.
import {EARLIEST_DAY} from '../../calendar/index.js';
import {jobFilesIn, perFile, recordIn} from '../../records/books.js';
import {customerKeyOf} from '../customers.js';
import {documentOf} from '../freezing.js';
import {acceptanceOf} from '../quotes/acceptance.js';
import {quoteStatus} from '../quotes/quoteStatus.js';
import {quotesAwaitingReply} from '../quotes/followUp.js';
import {matcherFor, searchKeyOf} from '../search.js';
import {balancesOf} from './balances.js';
import {isCreditNote} from './bills.js';
import {invoiceStatus, isAwaitingPayment} from './invoiceStatus.js';
import {paymentInWords} from './payments.js';
import {invoicesToCheckOn, monthOf} from './takings.js';

const rowOf = (file, record, groups, ...words) => ({
  id: record.id,
  record,
  file,
  groups: ['all', ...groups.filter(Boolean)],
  place: record.sentOrder ?? record.order,
  key: searchKeyOf(file.job.title, file.job.siteAddress, ...words),
});

// Each amount and name that a row shows can be searched for.
const documentRow = (file, record, groups, ...amounts) =>
  rowOf(
    file,
    record,
    groups,
    record.number,
    record.formerNumber,
    record.customerReference,
    record.frozen?.customer.name,
    ...[record.total, ...amounts].map(amount => amount?.toFixed(2)),
  );

const ROWS_OF = {
  invoices: (file, today) =>
    file.invoices.map(invoice => {
      const status = invoiceStatus(file, invoice, today);
      const balance = balancesOf(file).find(each => each.invoice === invoice);
      const groups = [
        status,
        isAwaitingPayment(status) && 'owed',
        isCreditNote(invoice) && 'credit_notes',
        invoicesToCheckOn(file).includes(invoice) && 'to_check',
        balance?.credit > 0 && 'in_credit',
      ];
      return documentRow(
        file,
        invoice,
        groups,
        invoice.frozen?.toPay,
        balance?.outstanding || null,
      );
    }),
  quotes: (file, today) =>
    file.quotes.map(quote =>
      documentRow(
        file,
        quote,
        [quoteStatus(file, quote, today)],
        acceptanceOf(file, quote)?.total,
      ),
    ),
  payments: (file, today) =>
    balancesOf(file).flatMap(({invoice, payments}) =>
      payments
        .filter(each => !each.isCreditMove)
        .map(payment => ({
          ...rowOf(
            file,
            payment,
            [monthOf(payment.paidOn) === monthOf(today) && 'month'],
            invoice.number,
            invoice.frozen.customer.name,
            payment.amount.toFixed(2),
            paymentInWords(payment),
            payment.note,
          ),
          invoice,
          // By the day that it was paid, and within a day as it was recorded.
          day: payment.paidOn,
        })),
    ),
};

/** Keeps each list's rows with their subject, until the day turns. */
const keptForTheDay = rowsOf => {
  const memoryOf = perFile(() => ({}));
  return (subject, list, today) => {
    const memory = memoryOf(subject);
    if (memory[list]?.today !== today) {
      memory[list] = {today, rows: rowsOf(subject, list, today)};
    }
    return memory[list].rows;
  };
};

const moneyRowsOn = keptForTheDay((file, list, today) =>
  ROWS_OF[list](file, today),
);

const newestFirst = (a, b) =>
  a.day === b.day ? b.place - a.place : a.day < b.day ? 1 : -1;

const sortedRowsOf = keptForTheDay((files, list, today) =>
  files.flatMap(file => moneyRowsOn(file, list, today)).sort(newestFirst),
);

/**
 * Every row of 'invoices', 'quotes' or 'payments': `{id, record, file, groups}`.
 * `groups` are its status and any other chip that it belongs under.
 */
export const moneyRowsIn = (books, list, today) => {
  const rows = sortedRowsOf(jobFilesIn(books), list, today);
  if (list !== 'quotes') {
    return rows;
  }
  const waiting = new Set(
    quotesAwaitingReply(books, today).map(({quote}) => quote),
  );
  return rows.map(row =>
    waiting.has(row.record)
      ? {...row, groups: [...row.groups, 'waiting']}
      : row,
  );
};

// A draft's total follows the business and the customer too, so it is kept with the whole books.
const draftKeysIn = perFile(books =>
  perFile(({record, file}) => {
    const type = file.quotes.includes(record) ? 'quote' : 'invoice';
    const {total, toPay = total} = documentOf(
      books,
      type,
      record,
      EARLIEST_DAY,
    );
    return toPay.toFixed(2);
  }),
);

/** The rows that `query` finds, by number, amount, job or customer. */
export const findMoneyRows = (books, rows, query) => {
  if (query.trim() === '') {
    return rows;
  }
  // "£1,858.96" is sought as it is stored.
  const matches = matcherFor(query.replace(/[£$€−]|,(?=\d{3})/g, ''));
  const hasDigit = /\d/.test(query);
  return rows.filter(row => {
    const customer = recordIn(books, 'customer', row.file.job.customerId);
    const total =
      hasDigit && row.groups.includes('draft') ? draftKeysIn(books)(row) : '';
    return matches(
      `${row.key}|${total}|${customer ? customerKeyOf(customer) : ''}`,
    );
  });
};

export const countByGroup = rows => {
  const counts = {};
  rows.forEach(({groups}) =>
    groups.forEach(group => {
      counts[group] = (counts[group] ?? 0) + 1;
    }),
  );
  return counts;
};
