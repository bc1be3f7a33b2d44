// An invoice's totals, from its own content alone, so that the server can work
// them out again whatever has happened on the job since.
import {less, percentOf, sumOf, toPenny} from '../money/pennies.js';
import {priceLines} from '../money/priceLines.js';
import {asCharged, chargedRateOf} from '../money/reverseCharge.js';
import {vatPartsOf} from '../money/vat.js';
import {addAmounts, amountIn, lessAmounts, withTotal} from './amounts.js';
import {billedEntryOf} from './bills.js';

// How far rounding on a job's other invoices can move the VAT on this one.
const ROUNDING = 0.03;

const vatOn = (subtotal, vatRate, billed) => {
  const apart = addAmounts(
    billed.filter(each => (each.vatRate ?? vatRate) !== vatRate),
  );
  return sumOf(vatPartsOf(subtotal, vatRate, apart).map(({vat}) => vat));
};

/**
 * The whole job: a discount comes off the lines, and never off a change agreed later.
 * `billed` has the `subtotal`, `vat` and `vatRate` of each invoice for a part of it.
 */
export const priceWork = ({baseNet, changes: variations, vatRate}, billed) => {
  const subtotal = sumOf([baseNet, amountIn(variations)]);
  return withTotal({subtotal, vat: vatOn(subtotal, vatRate, billed)});
};

const chargedAmong = (bills, currency) =>
  bills
    .filter(bill => bill.currency === currency)
    .map(billedEntryOf)
    .map(asCharged);

/** The same as the customer pays it, beside the job's `bills`. */
export const priceAsCharged = (work, bills) =>
  priceWork(asCharged(work), chargedAmong(bills, work.currency));

/** The `{subtotal, vat}` that `bills` charged at other rates than these terms', or null. */
export const billedApartFrom = (terms, bills) => {
  const {subtotal, vat} = addAmounts(
    chargedAmong(bills, terms.currency).filter(
      ({vatRate}) => vatRate !== chargedRateOf(terms),
    ),
  );
  return subtotal > 0 ? {subtotal, vat} : null;
};

// An amount given with VAT must total exactly that, so its VAT is the total less the net.
const portionOf = ({kind, portion, share, left, reverseCharge}, work) => {
  const {subtotal} = work;
  if (subtotal === left?.subtotal) {
    return left;
  }
  const gross = portion?.basis === 'gross' ? toPenny(portion.value) : share;
  const isGross =
    gross && !reverseCharge && Math.abs(less(gross, work.total)) <= ROUNDING;
  const vat = isGross ? less(gross, subtotal) : work.vat;
  const isCapped = kind === 'credit' && subtotal < left?.subtotal;
  return {subtotal, vat: isCapped ? Math.min(vat, Math.max(left.vat, 0)) : vat};
};

const withheldFrom = (subtotal, {kind, left, cisRate, materials}) => {
  const labour = Math.max(less(subtotal, materials), 0);
  const withheld = percentOf(labour, cisRate ?? 0);
  if (kind !== 'credit' || !left) {
    return withheld;
  }
  return subtotal === left.subtotal
    ? left.withheld
    : Math.min(withheld, left.withheld);
};

/**
 * Adds `subtotal`, `vat` and `total` as charged; `reverseVat`, which is stated and
 * not charged; the CIS `withheld`; and `toPay`. `work` is the job before deductions,
 * and `difference` is how far the lines are from what was agreed.
 */
export const priceInvoice = document => {
  const {kind, discount, reverseCharge} = document;
  const {lines, linesTotal, discountAmount, ...base} = priceLines({
    lines: document.lines.map(line => ({...line, optional: false})),
    discount,
  });
  const baseNet = base.subtotal;
  const takenOff = kind === 'final' ? document.billedBefore : [];
  // Reuse the VAT on the credited part, so that a revision less its credit notes has the job's VAT.
  const credited = document.credited ?? addAmounts([]);
  const rest = priceWork(
    {...document, baseNet: less(baseNet, credited.subtotal)},
    takenOff,
  );
  const work = withTotal(addAmounts([rest, credited]));
  // VAT worked out afresh on the rest could be a penny off the job's.
  const {subtotal, vat: arising} =
    kind === 'final'
      ? lessAmounts(work, addAmounts(takenOff))
      : portionOf(document, work);
  const vat = reverseCharge ? 0 : arising;
  const total = sumOf([subtotal, vat]);
  const withheld = withheldFrom(subtotal, document);
  return {
    ...document,
    ...{lines, linesTotal, discountAmount, baseNet, work},
    ...{subtotal, vat, total, withheld},
    difference: less(baseNet, document.agreedNet ?? baseNet),
    reverseVat: reverseCharge ? arising : 0,
    toPay: less(total, withheld),
  };
};
