// Reads amounts as people type them: either decimal mark, any usual grouping,
// and a currency on either side. It never guesses between two readings.
import {formatQuantity} from './format.js';

export const LARGEST_NUMBER = 999999999;

/** The most that a price or a quantity on a record may be. */
export const MAX_AMOUNT = 10000000;
const MAX_DECIMALS = 6;
const MAX_CHARACTERS = 40;
const NOT_A_NUMBER = 'Type a number, such as 12.50.';

const CURRENCY =
  '(?:(?:us|a|au|nz|c|ca)?\\$|[£€¥₹]|gbp|eur|usd|aud|nzd|cad|chf|zar|pln|sek|nok|dkk|zł|kr\\.?|r)';
const MINUS = '[-−–]';
const AMOUNT = new RegExp(
  `^(${MINUS}|\\+)? ?(${CURRENCY})? ?(${MINUS})? ?([\\d.,][\\d.,'’ ]*?) ?(${CURRENCY})?$`,
);

// Each pattern captures the whole part, then the decimals. The thousands separator must be
// the same throughout, and different from the decimal mark.
const NOTATIONS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:(?: \d{3})+|(?:['’]\d{3})+))(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

const readingsOf = figures =>
  NOTATIONS.map(notation => notation.exec(figures))
    .filter(Boolean)
    .map(([, whole, decimals = '']) => ({
      whole: whole.replace(/\D/g, ''),
      decimals,
    }))
    .filter(({whole, decimals}) => whole || decimals);

/**
 * Text for an input, which `parseAmount` reads back as `value`. 1.125 becomes "1.1250",
 * because "1.125" could also mean 1125.
 */
export const amountText = (value, minDecimals = 0) => {
  const [whole, decimals = ''] = value.toFixed(MAX_DECIMALS).split('.');
  const kept = decimals.replace(/0+$/, '').padEnd(minDecimals, '0');
  const text = kept ? `${whole}.${kept}` : whole;
  return /^-?[1-9]\d{0,2}\.\d{3}$/.test(text) ? `${text}0` : text;
};

const askWhich = values => {
  const offers = values.map(value => ({
    label: formatQuantity(value).replace(/,/g, ''),
    value,
    text: amountText(value),
  }));
  return {
    problem: `Do you mean ${offers.map(({label}) => label).join(' or ')}?`,
    offers,
  };
};

const withoutUnit = (text, unit) => {
  const ending = [unit, unit.replace('²', '2')]
    .map(spelling => spelling.toLowerCase())
    .find(spelling => spelling && text.endsWith(spelling));
  return ending ? text.slice(0, -ending.length).trim() : text;
};

/**
 * Returns `{value}` or `{problem}`. Ambiguous text, such as "1.250", also returns `offers`:
 * `[{label, value, text}]`.
 *
 * Options: `unit` ("%", "mm") may be typed after the number. `sign` is the field's currency
 * sign. A comma is taken as a thousands separator, without asking, if the typed sign or
 * `sign` is £ or $, or if `inPennies` is set.
 */
export const parseAmount = (typed, options) => {
  if (!['string', 'number'].includes(typeof typed)) {
    return {problem: NOT_A_NUMBER};
  }
  const text = String(typed)
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  if (text.length > MAX_CHARACTERS) {
    return {problem: 'That number is too long.'};
  }
  const [, sign, before, innerSign, figures, after] =
    AMOUNT.exec(withoutUnit(text, options?.unit ?? '')) ?? [];
  const isMoneyAsPercent = options?.unit === '%' && (before || after);
  if (
    !figures ||
    (sign && innerSign) ||
    (before && after) ||
    isMoneyAsPercent
  ) {
    return {problem: NOT_A_NUMBER};
  }
  // "12.50." is a full stop typed after a finished number.
  const readings = readingsOf(figures.replace(/([.,]\d{1,2})\.$/, '$1'));
  const isNegative = (sign ?? innerSign ?? '+') !== '+';
  const values = readings.map(
    ({whole, decimals}) =>
      Number(`${isNegative ? '-' : ''}0${whole}.${decimals}`) + 0,
  );
  if (values.length === 0) {
    return {problem: NOT_A_NUMBER};
  }
  // Pounds and dollars are never written with a decimal comma and three decimals.
  const commaGroups =
    figures.includes(',') &&
    (options?.inPennies || /[£$]|gbp/.test(before ?? after ?? options?.sign));
  if (values.length > 1 && !commaGroups) {
    return askWhich([...values].reverse());
  }
  const value = values[values.length - 1];
  if (Math.abs(value) > LARGEST_NUMBER) {
    return {problem: `The most allowed is ${formatQuantity(LARGEST_NUMBER)}.`};
  }
  return Number(value.toFixed(MAX_DECIMALS)) === value
    ? {value}
    : {problem: `Use at most ${MAX_DECIMALS} decimal places.`};
};
