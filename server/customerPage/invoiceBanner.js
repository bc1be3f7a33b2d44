import {
  balanceOn,
  invoiceProgressOf,
  invoiceStatus,
  isAwaitingPayment,
  isCreditNote,
  owedBesideInWords,
  payableOn,
} from '../../core/billing/index.js';
import {formatLongDay} from '../../core/calendar/index.js';
import {formatMoney, less} from '../../core/money/index.js';
import {sentFamilyOf} from '../../core/quotes/index.js';
import {banner, linkToLater, pdfLink} from './parts.js';

const replacedBanner = (jobRecords, record) => {
  const latest = sentFamilyOf(jobRecords.invoices, record).at(-1);
  const warning = isCreditNote(record) ? '' : ' Please do not pay this one.';
  return {
    tone: 'warn',
    title: 'This has been replaced',
    lines: [`${latest.number} takes its place.${warning}`],
    links: [linkToLater(record, latest)],
  };
};

const balanceBanner = (jobRecords, balance, status, today) => {
  const {invoice, outstanding, dueAt, paid, credit, credits, duplicateOf} =
    balance;
  const money = amount => formatMoney(amount, balance.currency);
  const {credited} = balance;
  const beside = owedBesideInWords(jobRecords, invoice);
  const notes = [
    credited > 0 &&
      `${money(credited)} credited by ${credits.map(note => note.number).join(', ')}.`,
    credit > 0 && `${money(credit)} is held to your credit.`,
  ];
  if (duplicateOf) {
    return {
      tone: 'warn',
      title: 'Please do not pay this one yet',
      lines: [
        `It overlaps ${duplicateOf.number}. ${invoice.frozen.business.name} will confirm which stands.`,
      ],
    };
  }
  if (isAwaitingPayment(status)) {
    const isLate = status === 'overdue';
    const payable = payableOn(balance, today);
    const held = less(outstanding, payable);
    return {
      tone: isLate ? 'warn' : 'plain',
      title:
        payable > 0
          ? `${money(payable)} to pay`
          : `${money(held)} held as retention`,
      lines: [
        dueAt &&
          `${isLate ? 'It was due on' : payable > 0 ? 'Due by' : 'Its next release is on'} ${formatLongDay(dueAt)}.`,
        payable > 0 &&
          held > 0 &&
          `That leaves ${money(held)} held as retention.`,
        paid > 0 && `${money(paid)} received so far. Thank you.`,
        ...notes,
        beside && `As well as this, ${beside}`,
      ],
    };
  }
  return status === 'paid' && paid > 0
    ? {
        tone: beside ? 'plain' : 'good',
        title: beside ? 'This one is paid. Thank you.' : 'Paid. Thank you.',
        lines: [
          `${money(paid)} received. ${beside || 'There is nothing more to pay.'}`,
          ...notes,
        ],
      }
    : {title: 'There is nothing to pay on this', lines: [...notes, beside]};
};

const bannerOf = ({jobRecords, record, today}) => {
  const status = invoiceStatus(jobRecords, record, today);
  if (status === 'replaced') {
    return replacedBanner(jobRecords, record);
  }
  if (!isCreditNote(record)) {
    return balanceBanner(
      jobRecords,
      balanceOn(jobRecords, record),
      status,
      today,
    );
  }
  return {
    tone: status === 'double' ? 'warn' : 'plain',
    title: `Credit note ${record.number}`,
    lines: [
      `${invoiceProgressOf(jobRecords, record, today)}.`,
      status === 'double' && 'It does not count until it is corrected.',
    ],
  };
};

/** What is still owed today, above the invoice as it was sent. */
export const invoiceBanner = linked => {
  const {links = [], ...words} = bannerOf(linked);
  return banner({...words, links: [...links, pdfLink(linked.record)]});
};
