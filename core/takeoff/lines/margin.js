import Big from 'big.js';
import {less, lineTotalOf, priceLines, sumOf} from '../../money/index.js';

const hasNoCost = line => line.category === 'material' && line.cost === null;

/**
 * What is left for the tiler, before VAT and without optional extras. A material
 * with no cost counts at its price, so the margin is never flattered.
 */
export const marginOf = (lines, discount) => {
  const counted = lines.filter(line => !line.optional);
  const {linesTotal, subtotal, discountAmount} = priceLines({
    lines: counted,
    discount,
  });
  const cost = sumOf(
    counted.map(line =>
      lineTotalOf({
        qty: line.qty,
        unitPrice: hasNoCost(line) ? line.unitPrice : (line.cost ?? 0),
      }),
    ),
  );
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
