// What a job comes to, and how much of that has been billed. Its price is the accepted
// quotes, plus agreed changes, less the credit notes that lower it.
import {less, sumOf} from '../money/pennies.js';
import {asCharged} from '../money/reverseCharge.js';
import {shareOf} from '../money/vat.js';
import {quotedWorkOf} from '../quotes/acceptance.js';
import {isAccepted} from '../quotes/quoteStatus.js';
import {activeEvents, isUndone} from '../records/events.js';
import {sentDocumentOf} from '../records/sentDocument.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {
  addAmounts,
  amountIn,
  lessAmounts,
  materialsIn,
  withTotal,
} from './amounts.js';
import {
  activeFinalOf,
  billedEntryOf,
  billsIn,
  billsOn,
  isFinal,
} from './bills.js';
import {priceWork} from './priceInvoice.js';
import {signedVariation} from './variations.js';

/** The id under which a credit note settles a quote that was revised to less. */
export const QUOTED = 'quoted';

/** Stands in for a change when a credit note takes off work that was billed twice. */
export const REPEATED = {
  id: 'repeated',
  description: 'Also on an earlier invoice, and credited',
  amount: 0,
  materials: 0,
};

/** The lines that were agreed, or null. With no quote they are the final invoice's. VAT follows the latest quote or invoice. */
export const agreedWorkOf = memoizeByRef(jobRecords => {
  const quoted = quotedWorkOf(jobRecords);
  const final = activeFinalOf(jobRecords);
  const work = quoted ?? (final && {...sentDocumentOf(final), quoteIds: []});
  const last =
    final ??
    billsIn(jobRecords.invoices).active.findLast(bill => !bill.isCancelled)
      ?.invoice;
  if (!work || !last || quoted?.order > last.sentOrder) {
    return work;
  }
  const {vatRate, reverseCharge, currency} = last.frozen;
  return {...work, vatRate, reverseCharge, currency};
});

// What a final invoice's lines came to over or under the quotes. A revised quote restates the price.
const differenceOn = (jobRecords, {invoice, familyId}) => {
  const {difference, differenceInMaterials, quoteIds, customer} =
    invoice.frozen;
  return {
    id: familyId,
    invoice,
    description:
      difference > 0 ? 'Invoiced above the quote' : 'Part of the quoted work',
    amount: difference,
    materials: differenceInMaterials,
    agreedOn: invoice.issuedAt,
    agreedBy: customer.name,
    order: invoice.sentOrder,
    isTakenBack: !quoteIds.every(id => isAccepted(jobRecords, {id})),
  };
};

/** Every change that was ever agreed. An invoice's difference counts only if that invoice is in `bills`. */
const everyVariationOn = (jobRecords, bills) => [
  ...jobRecords.variations.map(each => ({
    ...signedVariation(each),
    isTakenBack: isUndone(jobRecords, each),
  })),
  ...billsIn(jobRecords.invoices)
    .bills.filter(({invoice}) => invoice.frozen.difference)
    .map(bill => ({
      ...differenceOn(jobRecords, bill),
      ...(!(isFinal(bill) && bills.includes(bill)) && {isTakenBack: true}),
    })),
];

// Each change with what is left of it after `entries`, which are `{id, amount}`.
const variationsLess = (all, entries) =>
  all
    .map(each => {
      const amount = less(
        each.isTakenBack ? 0 : each.amount,
        amountIn(entries.filter(({id}) => id === each.id)),
      );
      const signed = each.amount < 0 ? -amount : amount;
      const materials = shareOf(each.materials, signed, Math.abs(each.amount));
      return {...each, amount, materials};
    })
    .filter(({amount}) => amount !== 0);

/** The changes to the quoted price, with the differences of `bills`, less what is `settled` already. */
export const priceVariationsOn = (
  jobRecords,
  bills = billsIn(jobRecords.invoices).active,
  settled = [],
) =>
  variationsLess([...everyVariationOn(jobRecords, bills), REPEATED], settled);

/** The changes that the final invoice does not bill, and that no credit note has settled. */
export const unbilledVariationsOn = memoizeByRef(jobRecords => {
  const final = activeFinalOf(jobRecords);
  if (!final) {
    return [];
  }
  const {active} = billsIn(jobRecords.invoices);
  // A final invoice takes off the others as they stood after their credit notes.
  const notes = active.flatMap(({invoice, credits}) =>
    credits.filter(
      note => invoice === final || note.sentOrder > final.sentOrder,
    ),
  );
  const all = everyVariationOn(jobRecords, active);
  const own = all.find(({invoice}) => invoice === final);
  const quoted = {
    id: QUOTED,
    description: 'The revised quote',
    amount: sumOf([
      agreedWorkOf(jobRecords).baseNet,
      own?.isTakenBack === false ? own.amount : 0,
    ]),
    materials: 0,
  };
  return variationsLess(
    [quoted, ...all.filter(each => each !== own)],
    [
      {id: QUOTED, amount: final.frozen.baseNet},
      ...final.frozen.changes,
      ...notes.flatMap(({frozen}) => frozen.settles),
    ],
  );
});

/** What the materials of `lines` and `changes` cost, with any correction typed on `bills`. CIS is not withheld on it. */
export const materialsCostOf = (lines, variations, bills) =>
  sumOf([
    materialsIn(lines),
    ...variations.map(({materials}) => materials),
    ...bills
      .filter(isFinal)
      .map(({invoice}) => invoice.frozen.materialsTypedOver),
  ]);

/**
 * A job's account, or null until it has a price. `price` is always `billed` plus `unbilled`, and
 * `reduced` has already come off it. Reverse-charged VAT is in none of them.
 *
 * @typedef {object} JobAccount
 * @example // A £600 job with its 25 % deposit billed. Each amount also has a `subtotal` and `vat`.
 * {currency: 'GBP', vatRate: 20, price: {total: 600}, reduced: {total: 0},
 *   billed: {total: 150}, unbilled: {total: 450}, unbilledMaterials: 90}
 */
export const jobAccountOf = memoizeByRef(jobRecords => {
  const agreed = agreedWorkOf(jobRecords);
  if (!agreed) {
    return null;
  }
  const {currency, vatRate, reverseCharge, lines} = agreed;
  const bills = billsOn(jobRecords, currency);
  const variations = priceVariationsOn(jobRecords);
  const work = priceWork(
    {...agreed, changes: variations},
    bills.map(billedEntryOf),
  );
  const rest = lessAmounts(
    {...work, materials: materialsCostOf(lines, variations, bills)},
    addAmounts(bills.map(bill => bill.billed)),
  );
  const chargedOn = part =>
    addAmounts(
      bills.map(bill =>
        asCharged({
          ...bill[part],
          reverseCharge: bill.invoice.frozen.reverseCharge,
        }),
      ),
    );
  const billed = chargedOn('left');
  const unbilled = asCharged({...rest, reverseCharge});
  return {
    currency,
    vatRate,
    price: withTotal(addAmounts([billed, unbilled])),
    reduced: withTotal(lessAmounts(chargedOn('billed'), billed)),
    billed: withTotal(billed),
    unbilled: withTotal(unbilled),
    unbilledMaterials: rest.materials,
  };
});

/** The move that marked the job complete, if there is one. */
export const completionOf = jobRecords =>
  activeEvents(jobRecords, 'moves').find(({to}) => to === 'complete');

export const isBilledOver = jobRecords =>
  jobAccountOf(jobRecords)?.unbilled.subtotal < 0;
