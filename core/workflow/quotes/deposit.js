import {percentOf, sumOf} from '../../money/pennies.js';
import {netForPercent} from '../invoices/amounts.js';

/** The deposit as its invoice will bill it. */
export const depositAskedOn = ({subtotal, vatRate, depositPercent}) => {
  const net = netForPercent(subtotal, depositPercent, vatRate);
  const vat = percentOf(net, vatRate);
  return {subtotal: net, vat, total: sumOf([net, vat])};
};
