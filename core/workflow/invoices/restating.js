// What a revision keeps from the paper that it replaces. Credit notes and further
// invoices were worked out from that paper, so what they settled stays out of it.
import isEqual from 'fast-deep-equal';

import {less, sumOf} from '../../money/pennies.js';
import {isUndone} from '../facts.js';
import {acceptedQuoteOf, decisionOn} from '../quotes/quoteStatus.js';
import {familyIdOf, sentFamilyOf} from '../revisions.js';
import {sentDocumentOf} from '../sharing/sentDocument.js';
import {addAmounts, lessAmounts} from './amounts.js';
import {
  billedEntryOf,
  billsBeside,
  billsIn,
  cancelsBilling,
  finalAfter,
  takesOff,
} from './bills.js';
import {changeOf, changesOn, changesSince, isListedOn} from './changes.js';
import {standingFinalOf} from './jobAccount.js';
import {priceWork} from './priceInvoice.js';

const isRequotedSince = (file, {sentOrder}) => {
  const quote = acceptedQuoteOf(file);
  return Boolean(quote) && decisionOn(file, quote).order > sentOrder;
};

/** The deposit, stage or credit note whose amount `draft` keeps, by asking for the same portion; or null. */
export const portionRestatedBy = (file, draft, {vatRate, reverseCharge}) => {
  const sent = sentFamilyOf(file.invoices, draft).at(-1);
  const isSame =
    sent &&
    isEqual(sent.portion, draft.portion) &&
    sent.lowersPrice === draft.lowersPrice &&
    sent.frozen.vatRate === vatRate &&
    Boolean(sent.frozen.reverseCharge) === Boolean(reverseCharge);
  if (!isSame) {
    return null;
  }
  const {billOf, standing, surplusCredits} = billsIn(file.invoices);
  if (sent.kind === 'credit') {
    return surplusCredits.includes(sent) ? null : sent;
  }
  const own = billOf(sent.id);
  const followsQuote =
    isRequotedSince(file, sent) && !finalAfter(own, standing);
  return own.doubleOf || followsQuote ? null : sent;
};

/** What a final invoice lists when it bills all that the job's other invoices leave. */
const listedToday = (file, draft, currency) => ({
  changes: changesOn(file),
  billedBefore: billsBeside(file, draft)
    .standing.filter(
      bill =>
        bill.currency === currency &&
        (bill.invoice.kind !== 'final' ||
          (draft.followsFinal && !takesOff(bill, familyIdOf(draft)))),
    )
    .map(billedEntryOf),
});

/** What `sent` listed, with the changes in `news` agreed or taken back. */
const changesWith = (file, sent, news) =>
  file.variations
    .filter(each =>
      news.some(({variation}) => variation === each)
        ? !isUndone(file, each)
        : isListedOn(sent, each),
    )
    .map(changeOf);

// The amounts stay, but each earlier invoice is named by its latest number.
const billedAsSent = (file, {frozen}) =>
  frozen.billedBefore.map(entry => ({
    ...entry,
    id: billsIn(file.invoices).billOf(entry.id)?.invoice.id ?? entry.id,
  }));

// A credit note does not name the changes that it settles, but they are the oldest. So a
// revision takes in those from some point on: most likely, from the last credit note.
const waysToRevise = (file, sent, today) => {
  const {bills, billOf} = billsIn(file.invoices);
  const cancelledAt = Math.max(
    ...bills
      .flatMap(({credits}) => credits)
      .filter(cancelsBilling)
      .map(note => sentFamilyOf(file.invoices, note)[0].sentOrder)
      .filter(order => order > sentFamilyOf(file.invoices, sent)[0].sentOrder),
  );
  const since = changesSince(file, sent);
  const lists = [
    since.filter(({order}) => order > cancelledAt),
    ...since.map((_, at) => since.slice(at)),
    [],
  ].map(news => changesWith(file, sent, news));
  const asSent = billedAsSent(file, sent);
  // Taking off another phone's double of this invoice would make both count.
  const current = today.billedBefore.filter(({id}) => {
    const {invoice, doubleOf} = billOf(id);
    return !(invoice.kind === 'final' && doubleOf);
  });
  // A deposit or stage that it never saw is left out of the job until it is listed.
  const unseen = current.filter(
    ({id, familyId}) =>
      billOf(id).doubleOf && !asSent.some(entry => entry.familyId === familyId),
  );
  const kept = [...asSent, ...unseen];
  const ways = lists.flatMap(changes =>
    [kept, current].map(billedBefore => ({changes, billedBefore})),
  );
  return {ways, current, kept};
};

/**
 * The `changes` and `billedBefore` of a final invoice. A revision takes in what has
 * happened since, as far as that brings the job nearer to its price and no further.
 */
export const listedOnFinal = (file, draft, currency) => {
  const today = listedToday(file, draft, currency);
  const {billOf, standing} = billsIn(file.invoices);
  const own = billOf(familyIdOf(draft));
  if (!own || own.doubleOf || own.invoice.followsFinal !== draft.followsFinal) {
    return today;
  }
  const sent = own.invoice;
  const asSent = {
    changes: changesWith(file, sent, []),
    billedBefore: billedAsSent(file, sent),
  };
  if (own.isCancelled || finalAfter(own, standing)) {
    return asSent;
  }

  const {ways, current, kept} = waysToRevise(file, sent, today);
  const document = sentDocumentOf(sent);
  const amountsWith = ({changes, billedBefore}) =>
    lessAmounts(
      priceWork({...document, changes}, billedBefore),
      addAmounts(billedBefore),
    );
  const cancelled = less(sent.subtotal, own.billed.subtotal);
  // The net at which the job would be billed exactly. Its own credit notes still apply.
  const settling = sumOf([
    amountsWith({...today, billedBefore: current}).subtotal,
    cancelled,
  ]);
  const gapOf = way => less(settling, amountsWith(way).subtotal);
  const gap = gapOf({...asSent, billedBefore: kept});
  const credited = less(sent.subtotal, own.left.subtotal);
  const isSound = way => {
    const {subtotal, vat} = amountsWith(way);
    const coversCredits =
      subtotal === sent.subtotal ||
      (credited > 0 ? subtotal > credited : subtotal >= 0);
    return (
      coversCredits &&
      sumOf([subtotal, vat]) >= 0 &&
      gapOf(way) >= Math.min(gap, 0) &&
      gapOf(way) <= Math.max(gap, 0)
    );
  };
  const [nearest] = ways
    .filter(isSound)
    .sort((a, b) => Math.abs(gapOf(a)) - Math.abs(gapOf(b)));
  return nearest ?? asSent;
};

/** Whether a revision of the job's final invoice would take in any change. */
export const hasChangesToRevise = file => {
  const final = standingFinalOf(file);
  const idsOn = ({changes}) => changes.map(({id}) => id);
  return (
    Boolean(final) &&
    !isEqual(
      idsOn(listedOnFinal(file, final, final.frozen.currency)),
      idsOn(final.frozen),
    )
  );
};
