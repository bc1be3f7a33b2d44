import {
  balanceOn,
  formatLongDay,
  formatMoney,
  invoiceProgressOf,
  invoiceStatus,
  isAwaitingPayment,
  isCreditNote,
  less,
  owedBesideInWords,
  payableOn,
  sentFamilyOf,
  sumOf,
} from '../../core/index.js';
import {banner, linkToLater, pdfLink} from './parts.js';

const replacedBanner = (file, record) => {
  const latest = sentFamilyOf(file.invoices, record).at(-1);
  const warning = isCreditNote(record) ? '' : ' Please do not pay this one.';
  return {
    tone: 'warn',
    title: 'This has been replaced',
    lines: [`${latest.number} takes its place.${warning}`],
    links: [linkToLater(record, latest)],
  };
};

const balanceBanner = (file, balance, status, today) => {
  const {invoice, outstanding, dueAt, paid, credit, credits, doubleOf} =
    balance;
  const money = amount => formatMoney(amount, balance.currency);
  const credited = sumOf(credits.map(note => note.frozen.toPay));
  const beside = owedBesideInWords(file, invoice);
  const notes = [
    credited > 0 &&
      `${money(credited)} credited by ${credits.map(note => note.number).join(', ')}.`,
    credit > 0 && `${money(credit)} is held to your credit.`,
  ];
  if (doubleOf) {
    return {
      tone: 'warn',
      title: 'Please do not pay this one yet',
      lines: [
        `It overlaps ${doubleOf.number}. ${invoice.frozen.business.name} will confirm which stands.`,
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

const bannerOf = ({file, record, today}) => {
  const status = invoiceStatus(file, record, today);
  if (status === 'replaced') {
    return replacedBanner(file, record);
  }
  if (!isCreditNote(record)) {
    return balanceBanner(file, balanceOn(file, record), status, today);
  }
  return {
    tone: status === 'double' ? 'warn' : 'plain',
    title: `Credit note ${record.number}`,
    lines: [
      `${invoiceProgressOf(file, record, today)}.`,
      status === 'double' && 'It does not count until it is corrected.',
    ],
  };
};

/** What is still owed today, above the invoice as it was sent. */
export const invoiceBanner = linked => {
  const {links = [], ...words} = bannerOf(linked);
  return banner({...words, links: [...links, pdfLink(linked.record)]});
};
