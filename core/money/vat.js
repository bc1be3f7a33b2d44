// Shares of a price, and the net and VAT within one.
import Big from 'big.js';

import {less, percentOf, sumOf, toPenny} from './pennies.js';

/** `amount` × `part` ÷ `whole`, to the penny. */
export const shareOf = (amount, part, whole) =>
  whole > 0 ? toPenny(Big(amount).times(part).div(whole)) : 0;

/**
 * `[{subtotal, vat}]`: the part of a price that was billed `apart`, and any rest. Each
 * invoice was a tax point, so work that was billed at another rate keeps its VAT.
 */
export const vatPartsOf = (subtotal, vatRate, apart) => {
  const rest = less(subtotal, apart.subtotal);
  return apart.subtotal > Math.max(subtotal, 0)
    ? [{subtotal, vat: shareOf(apart.vat, subtotal, apart.subtotal)}]
    : [apart, {subtotal: rest, vat: percentOf(rest, vatRate)}];
};

export const netOfGross = (gross, vatRate) =>
  shareOf(gross, 100, sumOf([100, vatRate]));

/** `percent` of what a price comes to with VAT, which is how a customer checks it. */
export const grossShareOf = (subtotal, percent, vatRate) =>
  percentOf(sumOf([subtotal, percentOf(subtotal, vatRate)]), percent);
