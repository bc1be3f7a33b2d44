import {
  formatLongDay,
  formatMoney,
  invoiceStatus,
  outstandingOn,
  paidAmountOf,
  sentFamilyOf,
} from '../../core/index.js';
import {banner, linkToLater, pdfLink} from './parts.js';

const standingOf = ({file, record, today, printable}) => {
  const money = amount => formatMoney(amount, record.frozen.currency);
  const status = invoiceStatus(file, record, today);
  const paid = paidAmountOf(file, record);
  if (status === 'replaced') {
    const latest = sentFamilyOf(file.invoices, record).at(-1);
    return {
      tone: 'warn',
      title: 'This has been replaced',
      lines: [`${latest.number} takes its place. Please do not pay this one.`],
      links: [linkToLater(record, latest)],
    };
  }
  if (status === 'paid' && paid > 0) {
    return {
      tone: 'good',
      title: 'Paid. Thank you.',
      lines: [`${money(paid)} received. There is nothing more to pay.`],
    };
  }
  if (!['sent', 'part_paid', 'overdue'].includes(status)) {
    return {
      title: `${printable.title} ${record.number}`,
      lines: ['There is nothing to pay on this.'],
    };
  }
  const isLate = status === 'overdue';
  return {
    tone: isLate ? 'warn' : 'plain',
    title: `${money(outstandingOn(file, record))} to pay`,
    lines: [
      `${isLate ? 'It was due on' : 'Due by'} ${formatLongDay(record.dueAt)}.`,
      paid > 0 && `${money(paid)} received so far. Thank you.`,
    ],
  };
};

/** What is still owed today, above the invoice as it was sent. */
export const invoiceBanner = linked => {
  const {links = [], ...words} = standingOf(linked);
  return banner({...words, links: [...links, pdfLink(linked.record)]});
};
