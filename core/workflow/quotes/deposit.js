import {percentOf, sumOf} from '../../money/pennies.js';
import {netForPercent} from '../../money/vat.js';
import {chargedRateOf} from '../reverseCharge.js';

/** The deposit as its invoice will bill it. */
export const depositAskedOn = document => {
  const {subtotal, depositPercent} = document;
  const vatRate = chargedRateOf(document);
  const net = netForPercent(subtotal, depositPercent, vatRate);
  const vat = percentOf(net, vatRate);
  return {subtotal: net, vat, total: sumOf([net, vat])};
};
