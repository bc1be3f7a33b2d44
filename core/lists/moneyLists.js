// The Money tab's lists, newest first. Rows are cached by job, so after a payment only that
// job's rows are rebuilt.
import {balancesOf} from '../billing/balances.js';
import {isCreditNote} from '../billing/bills.js';
import {invoiceStatus, isAwaitingPayment} from '../billing/invoiceStatus.js';
import {paymentInWords} from '../billing/payments.js';
import {invoicesToCheckOn, monthOf} from '../billing/takings.js';
import {EARLIEST_DAY} from '../calendar/index.js';
import {customerKeyOf} from '../jobs/customers.js';
import {acceptanceOf} from '../quotes/acceptance.js';
import {quotesAwaitingReply} from '../quotes/followUp.js';
import {quoteStatus} from '../quotes/quoteStatus.js';
import {recordIn, recordsByJobIn} from '../records/recordIndex.js';
import {matcherFor, searchKeyOf} from '../search/matching.js';
import {documentOf} from '../sending/freezing.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';

const rowOf = (jobRecords, record, groups, ...words) => ({
  id: record.id,
  record,
  jobRecords,
  groups: ['all', ...groups.filter(Boolean)],
  place: record.sentOrder ?? record.order,
  key: searchKeyOf(jobRecords.job.title, jobRecords.job.siteAddress, ...words),
});

// Each amount and name that a row shows can be searched for.
const documentRow = (jobRecords, record, groups, ...amounts) =>
  rowOf(
    jobRecords,
    record,
    groups,
    record.number,
    record.formerNumber,
    record.customerReference,
    record.frozen?.customer.name,
    ...[record.total, ...amounts].map(amount => amount?.toFixed(2)),
  );

const ROWS_OF = {
  invoices: (jobRecords, today) =>
    jobRecords.invoices.map(invoice => {
      const status = invoiceStatus(jobRecords, invoice, today);
      const balance = balancesOf(jobRecords).find(
        each => each.invoice === invoice,
      );
      const groups = [
        status,
        isAwaitingPayment(status) && 'owed',
        isCreditNote(invoice) && 'credit_notes',
        invoicesToCheckOn(jobRecords).includes(invoice) && 'to_check',
        balance?.credit > 0 && 'in_credit',
      ];
      return documentRow(
        jobRecords,
        invoice,
        groups,
        invoice.frozen?.toPay,
        balance?.outstanding || null,
      );
    }),
  quotes: (jobRecords, today) =>
    jobRecords.quotes.map(quote =>
      documentRow(
        jobRecords,
        quote,
        [quoteStatus(jobRecords, quote, today)],
        acceptanceOf(jobRecords, quote)?.total,
      ),
    ),
  payments: (jobRecords, today) =>
    balancesOf(jobRecords).flatMap(({invoice, payments}) =>
      payments
        .filter(each => !each.isCreditMove)
        .map(payment => ({
          ...rowOf(
            jobRecords,
            payment,
            [monthOf(payment.paidOn) === monthOf(today) && 'month'],
            invoice.number,
            invoice.frozen.customer.name,
            payment.amount.toFixed(2),
            paymentInWords(payment),
            payment.note,
          ),
          invoice,
          // Payments sort by the day paid, and then in the order recorded.
          day: payment.paidOn,
        })),
    ),
};

/** Caches `rowsOf` for each subject and list, until the day changes. */
const cachedForTheDay = rowsOf => {
  const cacheOf = memoizeByRef(() => ({}));
  return (subject, list, today) => {
    const cache = cacheOf(subject);
    if (cache[list]?.today !== today) {
      cache[list] = {today, rows: rowsOf(subject, list, today)};
    }
    return cache[list].rows;
  };
};

const moneyRowsOn = cachedForTheDay((jobRecords, list, today) =>
  ROWS_OF[list](jobRecords, today),
);

const newestFirst = (a, b) =>
  a.day === b.day ? b.place - a.place : a.day < b.day ? 1 : -1;

const sortedRowsOf = cachedForTheDay((recordsByJob, list, today) =>
  recordsByJob
    .flatMap(jobRecords => moneyRowsOn(jobRecords, list, today))
    .sort(newestFirst),
);

/**
 * Every row of 'invoices', 'quotes' or 'payments': `{id, record, jobRecords, groups}`.
 * `groups` are its status and any other chip that it belongs under.
 */
export const moneyRowsIn = (recordIndex, list, today) => {
  const rows = sortedRowsOf(recordsByJobIn(recordIndex), list, today);
  if (list !== 'quotes') {
    return rows;
  }
  const waiting = new Set(
    quotesAwaitingReply(recordIndex, today).map(({quote}) => quote),
  );
  return rows.map(row =>
    waiting.has(row.record)
      ? {...row, groups: [...row.groups, 'waiting']}
      : row,
  );
};

// A draft's total also depends on the business and the customer, so it is cached by the
// whole record index and not by job.
const draftKeysIn = memoizeByRef(recordIndex =>
  memoizeByRef(({record, jobRecords}) => {
    const type = jobRecords.quotes.includes(record) ? 'quote' : 'invoice';
    const {total, toPay = total} = documentOf(
      recordIndex,
      type,
      record,
      EARLIEST_DAY,
    );
    return toPay.toFixed(2);
  }),
);

/** The rows that `query` finds, by number, amount, job or customer. */
export const findMoneyRows = (recordIndex, rows, query) => {
  if (query.trim() === '') {
    return rows;
  }
  // Strip the sign and commas, so that "£1,858.96" finds 1858.96.
  const matches = matcherFor(query.replace(/[£$€−]|,(?=\d{3})/g, ''));
  const hasDigit = /\d/.test(query);
  return rows.filter(row => {
    const customer = recordIn(
      recordIndex,
      'customer',
      row.jobRecords.job.customerId,
    );
    const total =
      hasDigit && row.groups.includes('draft')
        ? draftKeysIn(recordIndex)(row)
        : '';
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
