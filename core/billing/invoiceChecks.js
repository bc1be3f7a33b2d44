// What stops an invoice being sent, and what is only worth a second thought.
import {formatDay} from '../calendar/index.js';
import {formatMoney} from '../money/format.js';
import {sumOf} from '../money/pennies.js';
import {showsVat} from '../money/totalRows.js';
import {familyIdOf, sentFamilyOf} from '../quotes/revisions.js';
import {addAmounts} from './amounts.js';
import {
  billsIn,
  billsOn,
  finalAfter,
  isFinal,
  jobRecordsWithout,
  takesOff,
} from './bills.js';
import {isLongAgo, pastDayProblem} from './days.js';
import {jobAccountOf} from './jobAccount.js';

const netInWords = (amount, document) =>
  `${formatMoney(amount, document.currency)}${showsVat(document) ? ' before VAT' : ''}`;

/** What is left to bill or credit, with or before VAT as the amount is being given. */
export const leftInWords = document => {
  const {left, portion, reverseCharge, currency} = document;
  const net = Math.max(left.subtotal, 0);
  return portion?.basis === 'net' || reverseCharge || net === 0
    ? netInWords(net, document)
    : formatMoney(sumOf([net, left.vat]), currency);
};

/** Why a deposit, stage or credit cannot be for this amount, or null. */
export const portionProblem = (document, draft) => {
  const {kind, subtotal, left} = document;
  const isCredit = kind === 'credit';
  if (isCredit && !left) {
    return 'A credit note must name a sent invoice.';
  }
  // A credit note is withdrawn by revising it to nothing.
  if (subtotal < 0 || (subtotal === 0 && !(isCredit && draft.revisionOf))) {
    return draft.portion?.basis === 'changes'
      ? 'Nothing is billed over the price now, so this is not needed.'
      : 'Enter an amount above zero.';
  }
  return left && subtotal > left.subtotal
    ? `That is more than the ${leftInWords(document)} that there is to ${isCredit ? 'credit' : 'bill'}.`
    : null;
};

const finalProblem = ({subtotal, total, billedBefore, ...document}) => {
  if (subtotal >= 0 && total >= 0) {
    return null;
  }
  return billedBefore.length > 0
    ? `${netInWords(addAmounts(billedBefore).subtotal, document)} has been billed already, which is more than this comes to. Check its lines, or credit an earlier invoice.`
    : 'This invoice comes to less than nothing. Check its prices.';
};

/** A revision may keep a due date that has passed. */
export const dueDateProblem = (jobRecords, draft, document) => {
  const [{issuedAt} = document] = sentFamilyOf(jobRecords.invoices, draft);
  return document.dueAt < issuedAt
    ? `The due date cannot be before the invoice date, ${formatDay(issuedAt)}.`
    : null;
};

// Refuses a change that would make a sent final invoice or credit note wrong.
const dependantProblem = (document, jobRecords, draft) => {
  const {billOf, active} = billsIn(jobRecords.invoices);
  const own = billOf(draft.id);
  const final = active.find(isFinal);
  if (!own) {
    return final && document.kind !== 'final'
      ? `${final.invoice.number} is this job’s final invoice, so nothing more can be billed early.`
      : null;
  }
  const {subtotal, frozen, number} = own.invoice;
  const later = finalAfter(own, active);
  const keepsTax = ['vatRate', 'cisRate', 'reverseCharge'].every(
    name => (document[name] || 0) === (frozen[name] || 0),
  );
  if (later && !(keepsTax && document.subtotal === subtotal)) {
    return `${later.invoice.number} already takes ${number} off the job, so its amount cannot change. Use a credit note.`;
  }
  const credited = sumOf(own.credits.map(note => note.subtotal));
  if (credited > 0 && !keepsTax) {
    return `${number} has a credit note, so its VAT and CIS cannot change. Cancel it, then bill it again.`;
  }
  return credited > 0 && credited > document.subtotal
    ? `${netInWords(credited, document)} has been credited on ${number}, which is more than this comes to.`
    : null;
};

export const invoiceProblem = ({document, jobRecords, draft}) => {
  if (document.kind === 'credit') {
    return portionProblem(document, draft);
  }
  return (
    dependantProblem(document, jobRecords, draft) ??
    (document.kind === 'final'
      ? finalProblem(document)
      : portionProblem(document, draft)) ??
    dueDateProblem(jobRecords, draft, document) ??
    (isLongAgo(document.suppliedOn)
      ? 'Check the year of the supply date.'
      : null)
  );
};

/** A final invoice that has gone out, which this draft would bill all over again. */
export const duplicateFinalOf = (jobRecords, draft, {currency}) =>
  (draft.kind === 'final' &&
    !draft.followsFinal &&
    billsOn(jobRecordsWithout(jobRecords, draft), currency).find(
      bill => isFinal(bill) && !takesOff(bill, familyIdOf(draft)),
    )?.invoice) ||
  null;

export const differenceInWords = document =>
  `These lines come to ${netInWords(document.baseNet, document)}, where ${netInWords(document.agreedNet, document)} was agreed.`;

/** A UK VAT invoice in another currency must also give its VAT in pounds. */
export const needsSterling = ({business, currency, vatRate}) =>
  currency !== 'GBP' &&
  vatRate > 0 &&
  /^(GB|XI|\d{9}$)/i.test(business.vatNumber?.replace(/\s/g, '') ?? '');

/** Each gives the `{title, message}` to confirm before a draft goes, if it applies. */
export const INVOICE_WARNINGS = [
  ({document, jobRecords, draft}) => {
    const rival = duplicateFinalOf(jobRecords, draft, document);
    return (
      rival && {
        title: 'Send a second final invoice?',
        message: `${rival.number} already bills this job. Only one of the two will count.`,
      }
    );
  },
  ({document}) =>
    document.difference && {
      title: `Bill ${document.difference > 0 ? 'more' : 'less'} than was agreed?`,
      message: `${differenceInWords(document)} The difference changes the job’s price, unless you cancel or revise this invoice.`,
    },
  ({document: {kind, total, billedBefore}}) =>
    kind === 'final' &&
    total === 0 &&
    billedBefore.length === 0 && {
      title: 'Send an invoice for nothing?',
      message: 'Its lines come to zero, so it will count as paid.',
    },
  ({document: {kind, lowersPrice, subtotal, left}}) =>
    kind === 'credit' &&
    lowersPrice &&
    subtotal === left?.subtotal && {
      title: 'Let them off the whole invoice?',
      message:
        'This lowers the job’s price, so the work cannot be billed again. If the invoice was a mistake, cancel it instead.',
    },
  ({document}) =>
    document.materials > document.subtotal && {
      title: 'Do the materials cost more than the whole?',
      message: `They are given as ${formatMoney(document.materials, document.currency)}, out of ${netInWords(document.subtotal, document)}, so no CIS comes off.`,
    },
  ({document}) =>
    document.kind !== 'credit' &&
    needsSterling(document) &&
    !document.exchangeRate && {
      title: 'Send it with no VAT in pounds?',
      message:
        'A UK VAT invoice must give its VAT in sterling. Add the exchange rate, under On the invoice.',
    },
];

/** What an invoice must or should show and this one lacks: `[{name, of}]`. */
export const missingDetailsOf = ({kind, business, customer, job, vatRate}) =>
  [
    !business.address && {name: 'your address', of: 'business'},
    business.contactLines.length === 0 && {
      name: 'your phone or email',
      of: 'business',
    },
    vatRate > 0 &&
      !business.vatNumber && {name: 'your VAT number', of: 'business'},
    kind !== 'credit' &&
      !business.bankDetails && {name: 'your bank details', of: 'business'},
    // The site stands in for a homeowner's address, but never for a contractor's.
    !customer.address &&
      (customer.isContractor || !job.siteAddress) && {
        name: 'the customer’s address',
        of: 'customer',
      },
  ].filter(Boolean);

/** `{name: message}` for an extra or omission that cannot be recorded. */
export const variationProblems = (
  jobRecords,
  {isOmission, price, agreedOn},
  today,
) => {
  const account = jobAccountOf(jobRecords);
  const worth = account?.price.subtotal ?? 0;
  return {
    agreedOn: pastDayProblem(agreedOn, today),
    price:
      isOmission &&
      account &&
      price > worth &&
      `That is more than the whole job, which is ${formatMoney(worth, account.currency)}.`,
  };
};
