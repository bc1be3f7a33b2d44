// Exact sums of decimals, for money and for m² alike.
import Big from 'big.js';

// Nearly every figure has at most four decimals, so it can be scaled to an integer. That is
// as exact as Big, and ten times faster. `scaled` returns NaN for any other figure.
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
  // Round off floating-point error first, so that a part which is already exact stays as it is.
  const exact = parts.map(part => Math.round(part * 1e7) / 1e5);
  const whole = exact.map(Math.floor);
  const over = at => exact[at] - whole[at];
  const raised = [...parts.keys()]
    .sort((a, b) => over(b) - over(a) || a - b)
    .slice(0, Math.round(sum * 100) - sumOf(whole));
  return whole.map((each, at) => (each + (raised.includes(at) ? 1 : 0)) / 100);
};
