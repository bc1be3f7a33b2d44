// What a job comes to, and how much of that has been billed.
import {sumOf} from '../../money/pennies.js';
import {perFile} from '../../records/books.js';
import {acceptanceOf} from '../quotes/acceptance.js';
import {acceptedQuoteOf, decisionOn} from '../quotes/quoteStatus.js';
import {asCharged} from '../reverseCharge.js';
import {sentDocumentOf} from '../sharing/sentDocument.js';
import {addAmounts, lessAmounts} from './amounts.js';
import {billedEntryOf, billsIn} from './bills.js';
import {changesOn} from './changes.js';
import {priceWork} from './priceInvoice.js';

export const lastFinalIn = bills =>
  bills.findLast(({invoice}) => invoice.kind === 'final')?.invoice ?? null;

export const standingFinalOf = file =>
  lastFinalIn(billsIn(file.invoices).standing);

const lastSettledOn = file => {
  const quote = acceptedQuoteOf(file);
  const order = quote ? decisionOn(file, quote).order : -1;
  const final =
    standingFinalOf(file) ?? lastFinalIn(billsIn(file.invoices).bills);
  if (final?.sentOrder > order) {
    return {...sentDocumentOf(final), order: final.sentOrder};
  }
  const accepted = acceptanceOf(file);
  return (
    accepted && {
      ...accepted,
      quoteId: quote.id,
      baseNet: accepted.subtotal,
      order,
    }
  );
};

/**
 * The job's lines and terms as they were last settled, or null: the accepted
 * quote's, until a final invoice is sent. A cancelled one still gives its lines,
 * so that billing again needs no retyping.
 */
export const agreedWorkOf = perFile(file => {
  const settled = lastSettledOn(file);
  if (!settled) {
    return null;
  }
  const {quoteId, lines, discount, detail, currency, baseNet} = settled;
  // A rate that the tiler chose on a deposit holds for the rest of the job.
  const early =
    !standingFinalOf(file) && billsIn(file.invoices).standing.at(-1)?.invoice;
  const {vatRate, reverseCharge} =
    early?.sentOrder > settled.order ? early : settled;
  return {
    quoteId,
    lines,
    discount,
    detail,
    vatRate,
    reverseCharge,
    currency,
    baseNet,
  };
});

const chargedOf = (amounts, {reverseCharge}) =>
  asCharged({...amounts, reverseCharge});

const withTotal = ({subtotal, vat}) => ({
  subtotal,
  vat,
  total: sumOf([subtotal, vat]),
});

/**
 * `{currency, vatRate, price, reduced, billed, unbilled}`, the last four each with
 * its `subtotal`, `vat` and `total`; null until there is a price. `price` is
 * after changes and reductions, and is always `billed` plus `unbilled`.
 * VAT that is reverse charged is in none of them.
 */
export const jobAccountOf = perFile(file => {
  const agreed = agreedWorkOf(file);
  if (!agreed) {
    return null;
  }
  const {currency, vatRate} = agreed;
  const bills = billsIn(file.invoices).standing.filter(
    bill => bill.currency === currency,
  );
  const work = priceWork(
    {...agreed, changes: changesOn(file)},
    bills.map(billedEntryOf),
  );
  const covered = addAmounts(bills.map(bill => bill.billed));
  const chargedOn = part =>
    addAmounts(bills.map(bill => chargedOf(bill[part], bill.invoice.frozen)));
  const billed = chargedOn('left');
  const unbilled = chargedOf(lessAmounts(work, covered), agreed);
  return {
    currency,
    vatRate,
    price: withTotal(addAmounts([billed, unbilled])),
    reduced: withTotal(lessAmounts(chargedOn('billed'), billed)),
    billed: withTotal(billed),
    unbilled: withTotal(unbilled),
  };
});

export const isBilledOver = file => jobAccountOf(file)?.unbilled.subtotal < 0;
