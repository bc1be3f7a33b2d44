import {less, percentOf} from '../money/pennies.js';
import {chargedRateOf} from '../money/reverseCharge.js';
import {netOfGross} from '../money/vat.js';

/** The deposit as its invoice will bill it: a share of the total, with its VAT worked back. */
export const depositAskedOn = document => {
  const total =
    document.statedDeposits?.[document.total] ??
    percentOf(document.total, document.depositPercent);
  const subtotal = netOfGross(total, chargedRateOf(document));
  return {subtotal, vat: less(total, subtotal), total};
};
