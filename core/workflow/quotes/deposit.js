import {percentOf, sumOf} from '../../money/pennies.js';

/** The deposit as its invoice will bill it: a share of the net, then VAT on that. */
export const depositAskedOn = ({subtotal, vatRate, depositPercent}) => {
  const net = percentOf(subtotal, depositPercent);
  const vat = percentOf(net, vatRate);
  return {subtotal: net, vat, total: sumOf([net, vat])};
};
