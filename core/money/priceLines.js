import {LARGEST_NUMBER} from './parseAmount.js';
import {less, lineTotalOf, percentOf, sumOf, toPenny} from './pennies.js';

const discountOn = (linesTotal, discount) => {
  if (!discount) {
    return 0;
  }
  const asked =
    discount.kind === 'percent'
      ? percentOf(linesTotal, discount.value)
      : toPenny(discount.value);
  return Math.min(asked, Math.max(linesTotal, 0));
};

const isAmount = value =>
  typeof value === 'number' && Math.abs(value) <= LARGEST_NUMBER;

const lineProblem = lines => {
  const at = lines.findIndex(
    line => !isAmount(line?.qty) || !isAmount(line.unitPrice),
  );
  return at < 0
    ? null
    : `Line ${at + 1} needs a quantity and a price, each under a billion.`;
};

/**
 * Each line is rounded once, the discount comes off their sum, and VAT is rounded once on
 * what is left. `subtotal` is the net amount, after the discount.
 */
export const priceLines = given => {
  const {lines, discount} = given ?? {};
  const vatRate = given?.vatRate ?? 0;
  const problem = Array.isArray(lines)
    ? lineProblem(lines)
    : 'Give a list of lines.';
  if (problem) {
    return {problem};
  }
  if (!(Number.isFinite(vatRate) && vatRate >= 0 && vatRate <= 100)) {
    return {problem: 'The VAT rate must be between 0 and 100 %.'};
  }
  if (discount && !['amount', 'percent'].includes(discount.kind)) {
    return {problem: 'A discount is an amount or a percent.'};
  }
  if (discount && !(isAmount(discount.value) && discount.value >= 0)) {
    return {problem: 'A discount must be a number, and not below zero.'};
  }
  const priced = lines.map(line => ({...line, lineTotal: lineTotalOf(line)}));
  const linesTotal = sumOf(priced.map(line => line.lineTotal));
  const discountAmount = discountOn(linesTotal, discount);
  const subtotal = less(linesTotal, discountAmount);
  const vat = percentOf(subtotal, vatRate);
  return {
    lines: priced,
    linesTotal,
    discountAmount,
    subtotal,
    vat,
    total: sumOf([subtotal, vat]),
  };
};
