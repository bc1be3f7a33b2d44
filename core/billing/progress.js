// Where an invoice stands, in a few words.
import {daysBetween, formatDay} from '../calendar/index.js';
import {familyIdOf, sentFamilyOf} from '../quotes/revisions.js';
import {balanceOn} from './balances.js';
import {billsIn} from './bills.js';
import {invoiceStatus} from './invoiceStatus.js';

const creditedNumberOf = ({jobRecords, invoice}) =>
  billsIn(jobRecords.invoices).billOf(invoice.invoiceId)?.invoice.number ??
  'an invoice';

const due = ({balance: {dueAt}, today}) =>
  dueAt === today ? 'Due today' : `Due ${formatDay(dueAt)}`;

const BY_STATUS = {
  draft: () => 'Not sent yet',
  sent: due,
  part_paid: due,
  retained: given => (given.balance.dueAt ? due(given) : 'No release date yet'),
  overdue: ({balance, today}) => {
    const days = daysBetween(balance.dueAt, today);
    return `${days} ${days === 1 ? 'day' : 'days'} overdue`;
  },
  paid: ({balance}) => {
    const days = balance.payments
      .filter(({isRefund}) => !isRefund)
      .map(({paidOn}) => paidOn);
    return days.length > 0
      ? `Paid ${formatDay(days.sort().at(-1))}`
      : 'Nothing to pay';
  },
  credited: ({balance}) => `Credited by ${balance.credits.at(-1).number}`,
  replaced: ({jobRecords, invoice}) =>
    `Replaced by ${sentFamilyOf(jobRecords.invoices, invoice).at(-1).number}`,
  issued: given => `Against ${creditedNumberOf(given)}`,
  double: given =>
    given.balance
      ? `Overlaps ${given.balance.duplicateOf.number}`
      : `More than was left on ${creditedNumberOf(given)}`,
};

export const invoiceProgressOf = (jobRecords, invoice, today) => {
  const words = BY_STATUS[invoiceStatus(jobRecords, invoice, today)];
  return words({
    jobRecords,
    invoice,
    today,
    balance: balanceOn(jobRecords, invoice),
  });
};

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
