// The figures of an invoice that are added up across a job. Here `vat` is all the
// VAT that arises, whether it is charged or left to the customer to account for.
import Big from 'big.js';

import {
  less,
  lineTotalOf,
  percentOf,
  sumOf,
  toPenny,
} from '../../money/pennies.js';

const FIGURES = ['subtotal', 'vat', 'materials', 'withheld', 'toPay'];

const eachFigure = valueOf =>
  Object.fromEntries(FIGURES.map(name => [name, valueOf(name)]));

export const amountsOf = ({frozen}) => ({
  ...eachFigure(name => frozen[name]),
  vat: frozen.reverseVat === 0 ? frozen.vat : frozen.reverseVat,
});

export const addAmounts = all =>
  eachFigure(name => sumOf(all.map(amounts => amounts[name] ?? 0)));

export const lessAmounts = (from, taken) =>
  eachFigure(name => less(from[name] ?? 0, taken[name]));

/** `amount` × `part` ÷ `whole`, to the penny. */
export const shareOf = (amount, part, whole) =>
  whole > 0 ? toPenny(Big(amount).times(part).div(whole)) : 0;

/**
 * `[{subtotal, vat}]`: the part of a price that was billed `apart`, and any rest. Each
 * invoice was a tax point, so work that was billed at another rate keeps its VAT.
 */
export const vatPartsOf = (subtotal, vatRate, apart) => {
  const rest = less(subtotal, apart.subtotal);
  return apart.subtotal > Math.max(subtotal, 0)
    ? [{subtotal, vat: shareOf(apart.vat, subtotal, apart.subtotal)}]
    : [apart, {subtotal: rest, vat: percentOf(rest, vatRate)}];
};

export const netOfGross = (gross, vatRate) =>
  shareOf(gross, 100, sumOf([100, vatRate]));

/**
 * The net to bill for `percent` of a price. Customers check it against the total
 * with VAT, so it is the net that comes to that. At 20 % no net comes to one total
 * in six (£0.03, £0.09…), and then it is the percentage of the net.
 */
export const netForPercent = (subtotal, percent, vatRate) => {
  const grossOf = net => sumOf([net, percentOf(net, vatRate)]);
  const asked = percentOf(grossOf(subtotal), percent);
  const net = netOfGross(asked, vatRate);
  return grossOf(net) === asked ? net : percentOf(subtotal, percent);
};

/** What the materials among `lines` cost the tiler. One with no cost given counts at its price. */
export const materialsIn = lines =>
  sumOf(
    lines
      .filter(({category}) => category === 'material')
      .map(({qty, cost, unitPrice}) =>
        lineTotalOf({qty, unitPrice: cost ?? unitPrice}),
      ),
  );
