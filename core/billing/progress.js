// Where an invoice stands, in a few words.
import {daysBetween, formatDay} from '../calendar/index.js';
import {familyIdOf, sentFamilyOf} from '../quotes/revisions.js';
import {balanceOn} from './balances.js';
import {billsIn} from './bills.js';
import {invoiceStatus} from './invoiceStatus.js';

const creditedNumberOf = (jobRecords, note) =>
  billsIn(jobRecords.invoices).billOf(note.invoiceId)?.invoice.number ??
  'an invoice';

const due = (jobRecords, invoice, today) => {
  const {dueAt} = balanceOn(jobRecords, invoice);
  return dueAt === today ? 'Due today' : `Due ${formatDay(dueAt)}`;
};

const BY_STATUS = {
  draft: () => 'Not sent yet',
  sent: due,
  part_paid: due,
  retained: (jobRecords, invoice, today) =>
    balanceOn(jobRecords, invoice).dueAt
      ? due(jobRecords, invoice, today)
      : 'No release date yet',
  overdue: (jobRecords, invoice, today) => {
    const days = daysBetween(balanceOn(jobRecords, invoice).dueAt, today);
    return `${days} ${days === 1 ? 'day' : 'days'} overdue`;
  },
  paid: (jobRecords, invoice) => {
    const days = balanceOn(jobRecords, invoice)
      .payments.filter(({isRefund}) => !isRefund)
      .map(({paidOn}) => paidOn);
    return days.length > 0
      ? `Paid ${formatDay(days.sort().at(-1))}`
      : 'Nothing to pay';
  },
  credited: (jobRecords, invoice) =>
    `Credited by ${balanceOn(jobRecords, invoice).credits.at(-1).number}`,
  replaced: (jobRecords, invoice) =>
    `Replaced by ${sentFamilyOf(jobRecords.invoices, invoice).at(-1).number}`,
  issued: (jobRecords, note) => `Against ${creditedNumberOf(jobRecords, note)}`,
  double: (jobRecords, invoice) => {
    const rival = balanceOn(jobRecords, invoice)?.duplicateOf;
    return rival
      ? `Overlaps ${rival.number}`
      : `More than was left on ${creditedNumberOf(jobRecords, invoice)}`;
  },
};

export const invoiceProgressOf = (jobRecords, invoice, today) =>
  BY_STATUS[invoiceStatus(jobRecords, invoice, today)](
    jobRecords,
    invoice,
    today,
  );

/** An invoice's other versions and its credit notes, or a credit note's invoice. */
export const relativesOf = (jobRecords, record) => {
  const {billOf} = billsIn(jobRecords.invoices);
  const own = billOf(record.id);
  const credited = billOf(record.invoiceId)?.invoice;
  return jobRecords.invoices.filter(
    other =>
      other.id !== record.id &&
      (familyIdOf(other) === familyIdOf(record) ||
        other === credited ||
        (own && billOf(other.invoiceId) === own)),
  );
};
