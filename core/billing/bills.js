// Which of a job's sent invoices count, and for how much. A bill is an invoice's
// latest revision together with its credit notes.
import {sumOf} from '../money/pennies.js';
import {familyIdOf, sentFamilyOf} from '../quotes/revisions.js';
import {isSent} from '../records/draftType.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {amountIn, amountsOf, lessAmounts} from './amounts.js';

export const isCreditNote = ({kind}) => kind === 'credit';

/** Each family's latest version, in the order that the families were first sent. */
const latestVersions = invoices => {
  const sent = invoices
    .filter(isSent)
    .sort((a, b) => a.sentOrder - b.sentOrder);
  return [...new Map(sent.map(each => [familyIdOf(each), each])).values()];
};

/**
 * @typedef {object} Bill
 * @property {object} invoice       the latest revision; `familyId` is the first one's id
 * @property {object[]} credits     its credit notes, which take `credited` off what is to pay
 * @property {object} left          its amounts after every credit note
 * @property {object} billed        how much of the job it covers; a lower price does not reduce this
 * @property {?object} duplicateOf  an invoice from another phone that already bills the same work
 * @example // A £600 invoice, after £60 was taken off its price
 * {invoice, familyId: 'a', currency: 'GBP', credits: [note], credited: 60, isCancelled: false,
 *   left: {subtotal: 450, vat: 90, toPay: 540}, billed: {subtotal: 500, vat: 100, toPay: 600}}
 */
const blankBill = (invoice, firstSentOrder) => ({
  invoice,
  firstSentOrder,
  familyId: familyIdOf(invoice),
  currency: invoice.frozen.currency,
  credits: [],
  credited: 0,
  left: amountsOf(invoice),
  billed: amountsOf(invoice),
  isCancelled: false,
  duplicateOf: null,
});

// A credit note that only takes off omitted work never cancels its invoice, even for the whole amount.
const takeCredit = (bill, note) => {
  const amounts = amountsOf(note);
  const {settles, left} = note.frozen;
  bill.credits.push(note);
  bill.credited = sumOf([bill.credited, amounts.toPay]);
  bill.left = lessAmounts(bill.left, amounts);
  if (!note.lowersPrice) {
    bill.billed = lessAmounts(bill.billed, amounts);
    bill.isCancelled ||=
      note.subtotal > -amountIn(settles) &&
      (note.subtotal === left?.subtotal || bill.billed.subtotal <= 0);
  }
};

/** A bill as an entry in a later invoice's `billedBefore`. */
export const billedEntryOf = ({invoice, familyId, billed}) => ({
  id: invoice.id,
  familyId,
  subtotal: billed.subtotal,
  vat: billed.vat,
  vatRate: invoice.frozen.vatRate,
  reverseCharge: Boolean(invoice.frozen.reverseCharge),
  materials: billed.materials,
});

export const takesOff = ({invoice}, familyId) =>
  invoice.frozen.billedBefore.some(earlier => earlier.familyId === familyId);

export const isFinal = ({invoice, isCancelled}) =>
  invoice.kind === 'final' && !isCancelled;

/** The final invoice among `bills` that takes `bill` off the job, if there is one. */
export const finalAfter = (bill, bills) =>
  bills.find(other => isFinal(other) && takesOff(other, bill.familyId));

const areStrangers = (one, other) =>
  !takesOff(one, other.familyId) && !takesOff(other, one.familyId);

const areAlike = ({invoice: one}, {invoice: other}) =>
  one.kind === other.kind &&
  (one.kind !== 'stage' || one.subtotal === other.subtotal);

// A final invoice bills the whole job less the invoices that it takes off, so any
// other invoice on the job is a duplicate.
const rivalOf = (bill, active) => {
  const finals = active.filter(isFinal);
  if (bill.invoice.kind !== 'final' && finals.length > 0) {
    return finals.some(final => takesOff(final, bill.familyId))
      ? null
      : finals[0];
  }
  return active.find(
    other => areAlike(bill, other) && areStrangers(bill, other),
  );
};

const flagDuplicates = bills => {
  const live = bills.filter(({isCancelled}) => !isCancelled);
  const active = [];
  for (const bill of live.sort((a, b) => isFinal(b) - isFinal(a))) {
    const sameMoney = active.filter(each => each.currency === bill.currency);
    bill.duplicateOf = rivalOf(bill, sameMoney)?.invoice ?? null;
    if (!bill.duplicateOf) {
      active.push(bill);
    }
  }
};

/**
 * `{bills, active, surplusCredits, billOf(invoiceId)}` for a job's invoices. `active` leaves out
 * duplicates and cancelled bills, but keeps a cancelled one whose price was lowered, since the
 * reduction still applies. `surplusCredits` are credit notes for more than was left, which do not count.
 */
export const billsIn = memoizeByRef(invoices => {
  const latest = latestVersions(invoices);
  const bills = latest
    .filter(each => !isCreditNote(each))
    .map(each => blankBill(each, sentFamilyOf(invoices, each)[0].sentOrder));
  const billOf = id => {
    const record = invoices.find(each => each.id === id);
    return record && bills.find(bill => bill.familyId === familyIdOf(record));
  };
  const surplusCredits = [];
  // A credit note for nothing has been withdrawn.
  for (const note of latest.filter(each => isCreditNote(each) && each.total)) {
    const bill = billOf(note.invoiceId);
    if (bill && note.subtotal <= bill.left.subtotal) {
      takeCredit(bill, note);
    } else {
      surplusCredits.push(note);
    }
  }
  flagDuplicates(bills);
  const active = bills.filter(
    ({duplicateOf, isCancelled, billed}) =>
      !duplicateOf && (!isCancelled || billed.subtotal > 0),
  );
  return {bills, active, surplusCredits, billOf};
});

/** A job's records as if `record` and its revisions had never been sent. */
export const jobRecordsWithout = (jobRecords, record) => ({
  ...jobRecords,
  invoices: jobRecords.invoices.filter(
    each => familyIdOf(each) !== familyIdOf(record),
  ),
});

export const billsOn = (jobRecords, currency) =>
  billsIn(jobRecords.invoices).active.filter(
    bill => bill.currency === currency,
  );

export const activeFinalOf = jobRecords =>
  billsIn(jobRecords.invoices).active.findLast(isFinal)?.invoice ?? null;

/** Whether the job has an invoice that is neither cancelled nor a duplicate. */
export const isBilled = jobRecords =>
  billsIn(jobRecords.invoices).active.some(bill => !bill.isCancelled);
