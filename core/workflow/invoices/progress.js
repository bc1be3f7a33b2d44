// Where an invoice stands, in a few words.
import {daysBetween, formatDay} from '../../calendar/index.js';
import {familyIdOf, sentFamilyOf} from '../revisions.js';
import {balanceOn} from './balances.js';
import {billsIn} from './bills.js';
import {invoiceStatus} from './invoiceStatus.js';

const creditedNumberOf = (file, note) =>
  billsIn(file.invoices).billOf(note.invoiceId)?.invoice.number ?? 'an invoice';

const due = (file, invoice, today) => {
  const {dueAt} = balanceOn(file, invoice);
  return dueAt === today ? 'Due today' : `Due ${formatDay(dueAt)}`;
};

const BY_STATUS = {
  draft: () => 'Not sent yet',
  sent: due,
  part_paid: due,
  retained: (file, invoice, today) =>
    balanceOn(file, invoice).dueAt
      ? due(file, invoice, today)
      : 'No release date yet',
  overdue: (file, invoice, today) => {
    const days = daysBetween(balanceOn(file, invoice).dueAt, today);
    return `${days} ${days === 1 ? 'day' : 'days'} overdue`;
  },
  paid: (file, invoice) => {
    const days = balanceOn(file, invoice)
      .payments.filter(({isRefund}) => !isRefund)
      .map(({paidOn}) => paidOn);
    return days.length > 0
      ? `Paid ${formatDay(days.sort().at(-1))}`
      : 'Nothing to pay';
  },
  credited: (file, invoice) =>
    `Credited by ${balanceOn(file, invoice).credits.at(-1).number}`,
  replaced: (file, invoice) =>
    `Replaced by ${sentFamilyOf(file.invoices, invoice).at(-1).number}`,
  issued: (file, note) => `Against ${creditedNumberOf(file, note)}`,
  double: (file, invoice) => {
    const rival = balanceOn(file, invoice)?.doubleOf;
    return rival
      ? `Overlaps ${rival.number}`
      : `More than was left on ${creditedNumberOf(file, invoice)}`;
  },
};

export const invoiceProgressOf = (file, invoice, today) =>
  BY_STATUS[invoiceStatus(file, invoice, today)](file, invoice, today);

/** An invoice's other versions and its credit notes, or a credit note's invoice. */
export const relativesOf = (file, record) => {
  const {billOf} = billsIn(file.invoices);
  const own = billOf(record.id);
  const credited = billOf(record.invoiceId)?.invoice;
  return file.invoices.filter(
    other =>
      other.id !== record.id &&
      (familyIdOf(other) === familyIdOf(record) ||
        other === credited ||
        (own && billOf(other.invoiceId) === own)),
  );
};
