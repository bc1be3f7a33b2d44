// Exact sums of decimals, for money and for m² alike.
import Big from 'big.js';

// Nearly every figure has at most four decimals. Counted in ten-thousandths it
// is a whole number, which is as exact as Big and ten times as quick.
const SCALE = 1e4;
export const scaled = amount => {
  const whole = Math.round(amount * SCALE);
  return whole / SCALE === amount && Math.abs(whole) < 1e12 ? whole : NaN;
};

export const sumOf = amounts => {
  const whole = amounts.reduce((sum, amount) => sum + scaled(amount), 0);
  return Number.isSafeInteger(whole) && amounts.length < 9000
    ? whole / SCALE
    : amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toNumber() + 0;
};

export const less = (amount, taken) => sumOf([amount, -taken]);

/**
 * Each of `parts` to two decimals, so that they add up to `sum`, which is their own
 * sum rounded. Those nearest to the next hundredth go up, and the rest go down.
 */
export const roundedToSum = (parts, sum) => {
  // Float noise goes first, so that an exact part never moves.
  const exact = parts.map(part => Math.round(part * 1e7) / 1e5);
  const whole = exact.map(Math.floor);
  const over = at => exact[at] - whole[at];
  const raised = [...parts.keys()]
    .sort((a, b) => over(b) - over(a) || a - b)
    .slice(0, Math.round(sum * 100) - sumOf(whole));
  return whole.map((each, at) => (each + (raised.includes(at) ? 1 : 0)) / 100);
};
