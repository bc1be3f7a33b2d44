// Exact money arithmetic. Amounts are passed around as plain numbers, but calculated in
// integers or Big, because floats lose pennies (1.15 × 42.50).
import Big from 'big.js';

import {scaled} from '../utils/decimals.js';

export {less, roundedToSum, sumOf} from '../utils/decimals.js';

/** Rounds half away from zero, to two decimals. */
export const toPenny = amount =>
  // Adding 0 turns -0 into 0.
  Big(amount).round(2, Big.roundHalfUp).toNumber() + 0;

export const percentOf = (amount, percent) =>
  toPenny(Big(amount).times(percent).times('0.01'));

export const lineTotalOf = ({qty, unitPrice}) => {
  const whole = scaled(qty) * scaled(unitPrice);
  const halfUp = Math.abs(whole) + 5e5;
  return Number.isSafeInteger(halfUp)
    ? (Math.sign(whole) * ((halfUp - (halfUp % 1e6)) / 1e6)) / 100 + 0
    : toPenny(Big(qty).times(unitPrice));
};
