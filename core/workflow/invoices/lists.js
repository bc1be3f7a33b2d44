// The Money tab's lists, newest first. A row's facts are kept with its job's file,
// so a search or a payment reads one job afresh and the rest from memory.
import {jobFilesIn, perFile, recordIn} from '../../records/books.js';
import {customerKeyOf} from '../customers.js';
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

const documentRow = (file, record, groups) =>
  rowOf(
    file,
    record,
    groups,
    record.number,
    record.formerNumber,
    record.total?.toFixed(2),
    record.customerReference,
  );

const ROWS_OF = {
  invoices: (file, today) =>
    file.invoices.map(invoice => {
      const status = invoiceStatus(file, invoice, today);
      return documentRow(file, invoice, [
        status,
        isAwaitingPayment(status) && 'owed',
        isCreditNote(invoice) && 'credit_notes',
        invoicesToCheckOn(file).includes(invoice) && 'to_check',
        balancesOf(file).some(
          balance => balance.invoice === invoice && balance.credit > 0,
        ) && 'in_credit',
      ]);
    }),
  quotes: (file, today) =>
    file.quotes.map(quote =>
      documentRow(file, quote, [quoteStatus(file, quote, today)]),
    ),
  payments: (file, today) =>
    balancesOf(file).flatMap(({invoice, payments}) =>
      payments.map(payment => ({
        ...rowOf(
          file,
          payment,
          [monthOf(payment.paidOn) === monthOf(today) && 'month'],
          invoice.number,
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

export const moneyRowsOn = keptForTheDay((file, list, today) =>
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

/** The rows that `query` finds, by number, amount, job or customer. */
export const findMoneyRows = (books, rows, query) => {
  if (query.trim() === '') {
    return rows;
  }
  // "£1,858.96" is sought as it is stored.
  const matches = matcherFor(query.replace(/[£$€]|,(?=\d{3})/g, ''));
  return rows.filter(({key, file}) => {
    const customer = recordIn(books, 'customer', file.job.customerId);
    return matches(`${key}|${customer ? customerKeyOf(customer) : ''}`);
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
