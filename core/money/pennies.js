// Exact decimal arithmetic. Amounts travel as plain numbers, and every sum
// goes through Big, because binary floats lose pennies (1.15 × 42.50).
import Big from 'big.js';

/** Rounds half away from zero, to two decimals. */
export const toPenny = amount =>
  // Adding 0 turns -0 into 0.
  Big(amount).round(2, Big.roundHalfUp).toNumber() + 0;

export const sumOf = amounts =>
  amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toNumber() + 0;

export const less = (amount, taken) => sumOf([amount, -taken]);

export const percentOf = (amount, percent) =>
  toPenny(Big(amount).times(percent).times('0.01'));

export const lineTotalOf = ({qty, unitPrice}) =>
  toPenny(Big(qty).times(unitPrice));
