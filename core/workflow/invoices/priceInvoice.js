// An invoice's totals, from its own content alone, so that the server can work
// them out again whatever has happened on the job since.
import {less, percentOf, sumOf, toPenny} from '../../money/pennies.js';
import {priceLines} from '../../money/priceLines.js';
import {asCharged} from '../reverseCharge.js';
import {addAmounts, netOfGross, shareOf} from './amounts.js';
import {billedEntryOf} from './bills.js';

// Each invoice was a tax point, so work that was billed at another rate keeps its VAT.
const vatOn = (subtotal, vatRate, billed) => {
  const apart = addAmounts(
    billed.filter(each => (each.vatRate ?? vatRate) !== vatRate),
  );
  return apart.subtotal > Math.max(subtotal, 0)
    ? shareOf(apart.vat, subtotal, apart.subtotal)
    : sumOf([apart.vat, percentOf(less(subtotal, apart.subtotal), vatRate)]);
};

/**
 * The whole job: a discount comes off the lines, and never off a change agreed later.
 * `billed` has the `subtotal`, `vat` and `vatRate` of each invoice for a part of it.
 */
export const priceWork = ({baseNet, changes, vatRate}, billed) => {
  const subtotal = sumOf([baseNet, ...changes.map(({amount}) => amount)]);
  const vat = vatOn(subtotal, vatRate, billed);
  return {subtotal, vat, total: sumOf([subtotal, vat])};
};

/** The same as the customer pays it, beside the job's `bills`. */
export const priceAsCharged = (work, bills) =>
  priceWork(
    asCharged(work),
    bills
      .filter(bill => bill.currency === work.currency)
      .map(billedEntryOf)
      .map(asCharged),
  );

// VAT worked out afresh on the rest could be a penny off the job's.
const restOf = (work, billedBefore) => {
  const billed = addAmounts(billedBefore);
  return {
    subtotal: less(work.subtotal, billed.subtotal),
    vat: less(work.vat, billed.vat),
  };
};

const portionOf = ({kind, portion, left, vatRate, reverseCharge}, work) => {
  const {subtotal} = work;
  if (subtotal === left?.subtotal) {
    return left;
  }
  const isGross =
    portion?.basis === 'gross' &&
    !reverseCharge &&
    subtotal === netOfGross(portion.value, vatRate);
  const vat = isGross ? less(toPenny(portion.value), subtotal) : work.vat;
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
 * not charged; the CIS `withheld`; and `toPay`. `work` is the job before deductions.
 */
export const priceInvoice = document => {
  const {kind, discount, reverseCharge} = document;
  const {lines, linesTotal, discountAmount, ...base} = priceLines({
    lines: document.lines.map(line => ({...line, optional: false})),
    discount,
  });
  const baseNet = base.subtotal;
  const takenOff = kind === 'final' ? document.billedBefore : [];
  const work = priceWork({...document, baseNet}, takenOff);
  const {subtotal, vat: arising} =
    kind === 'final' ? restOf(work, takenOff) : portionOf(document, work);
  const vat = reverseCharge ? 0 : arising;
  const total = sumOf([subtotal, vat]);
  const withheld = withheldFrom(subtotal, document);
  return {
    ...document,
    ...{lines, linesTotal, discountAmount, baseNet, work},
    ...{subtotal, vat, total, withheld},
    reverseVat: reverseCharge ? arising : 0,
    toPay: less(total, withheld),
  };
};
