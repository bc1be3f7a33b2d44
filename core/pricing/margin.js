import Big from 'big.js';
import {less, lineTotalOf, priceLines, sumOf} from '../money/index.js';

const hasNoCost = line => line.category === 'material' && line.cost === null;

/**
 * The tiler's margin, before VAT and without optional extras. A material with no cost is
 * assumed to cost its price, so the margin is never overstated. `changes` are an invoice's
 * variations, which are not discounted.
 */
export const marginOf = (lines, discount, changes = []) => {
  const counted = lines.filter(line => !line.optional);
  const {linesTotal, discountAmount, ...priced} = priceLines({
    lines: counted,
    discount,
  });
  const subtotal = sumOf([
    priced.subtotal,
    ...changes.map(({amount}) => amount),
  ]);
  const cost = sumOf([
    ...changes.map(({materials}) => materials),
    ...counted.map(line =>
      lineTotalOf({
        qty: line.qty,
        unitPrice: hasNoCost(line) ? line.unitPrice : (line.cost ?? 0),
      }),
    ),
  ]);
  const margin = less(subtotal, cost);
  return {
    linesTotal,
    discountAmount,
    cost,
    margin,
    percent:
      subtotal > 0
        ? Big(margin).times(100).div(subtotal).round().toNumber()
        : null,
    uncosted: counted.filter(hasNoCost).length,
  };
};
