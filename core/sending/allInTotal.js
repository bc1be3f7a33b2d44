// "£2,000 all in": the discount that brings a document to a total with VAT.
import {formatMoney} from '../money/format.js';
import {DOCUMENT_TYPES} from './documentTypes.js';

/**
 * Returns `{discount}`, which is null if none is needed. Otherwise `{problem}`, with the
 * `nearest` reachable totals if there are any.
 */
export const discountForTotal = (document, total) => {
  const {price} = DOCUMENT_TYPES[document.type];
  const money = amount => formatMoney(amount, document.currency);
  const discountOf = pennies =>
    pennies > 0 ? {kind: 'amount', value: pennies / 100} : null;
  const totalWith = pennies =>
    price({...document, discount: discountOf(pennies)}).total;

  if (total > totalWith(0)) {
    return {problem: `It comes to ${money(totalWith(0))} with no discount.`};
  }
  // VAT is rounded and may be at two rates, so binary search for the smallest
  // discount that is enough.
  let least = 0;
  let most = Math.max(Math.round(document.linesTotal * 100), 0);
  while (least < most) {
    const middle = Math.floor((least + most) / 2);
    if (totalWith(middle) > total) {
      least = middle + 1;
    } else {
      most = middle;
    }
  }
  const reached = totalWith(least);
  if (reached === total) {
    return {discount: discountOf(least)};
  }
  return reached > total
    ? {problem: `A discount can bring it no lower than ${money(reached)}.`}
    : {
        problem: `No price comes to exactly ${money(total)} once VAT is added. Take a penny either way.`,
        nearest: [reached, totalWith(least - 1)],
      };
};
