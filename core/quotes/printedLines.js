// The lines that a customer reads. A line of its own for a minimum charge invites an argument.
import {formatCount} from '../money/format.js';
import {lineTotalOf, sumOf} from '../money/pennies.js';
import {isTopUp, topUpIdOf} from '../pricing/minimumCharges.js';

const withTopUp = (labour, topUp) => {
  const price = sumOf([labour, topUp].map(lineTotalOf));
  const [name, ...more] = labour.description.split('\n');
  const measured = `${name} (${formatCount(labour.qty, labour.unit)})`;
  return {
    ...labour,
    description:
      labour.unit === 'each' && labour.qty === 1
        ? labour.description
        : [measured, ...more].join('\n'),
    qty: 1,
    unit: 'each',
    unitPrice: price,
    lineTotal: price,
  };
};

/** Work that is made up to its minimum charge is one item, at that price. */
export const printedLinesOf = ({lines = [], foldsPrices}) => {
  if (!foldsPrices || !lines.some(isTopUp)) {
    return lines;
  }
  const printed = [];
  for (const line of lines) {
    const at = isTopUp(line)
      ? printed.findLastIndex(
          each => !each.optional && each.sourceId === line.sourceId,
        )
      : -1;
    if (at < 0) {
      printed.push(line);
    } else {
      printed[at] = withTopUp(printed[at], line);
    }
  }
  return printed;
};

/** The ids of the lines that an extra takes out. Labour takes its minimum charge with it. */
export const replacedIdsOf = ({foldsPrices}, {replaces = []}) =>
  foldsPrices ? [...replaces, ...replaces.map(topUpIdOf)] : replaces;
