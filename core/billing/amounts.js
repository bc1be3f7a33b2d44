// The figures of an invoice that are added up across a job. Here `vat` is all the
// VAT that arises, whether it is charged or left to the customer to account for.
import {less, lineTotalOf, sumOf} from '../money/pennies.js';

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

export const withTotal = ({subtotal, vat}) => ({
  subtotal,
  vat,
  total: sumOf([subtotal, vat]),
});

export const amountIn = all => sumOf(all.map(({amount}) => amount));

/** What the materials among `lines` cost the tiler. One with no cost given counts at its price. */
export const materialsIn = lines =>
  sumOf(
    lines
      .filter(({category}) => category === 'material')
      .map(({qty, cost, unitPrice}) =>
        lineTotalOf({qty, unitPrice: cost ?? unitPrice}),
      ),
  );
