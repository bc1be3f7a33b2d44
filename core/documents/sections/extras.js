// A quote's optional extras, which are priced but outside the total.
import {formatMoney, lineTotalOf, sumOf} from '../../money/index.js';
import {extrasOfferedIn} from '../../workflow/quotes/extras.js';
import {namerAmong} from '../../workflow/quotes/lineNames.js';
import {text} from '../page/boxes.js';
import {tidyLines} from '../type/measure.js';
import {lineTableOf} from './lineTable.js';
import {figureKeysOf, withTotal} from './price.js';
import {headingBlock} from './prose.js';

const MOST_NAMED_CHARACTERS = 240;

export const extrasBlocks = ({document}, setting) => {
  const all = document.lines ?? [];
  const extras = all.filter(line => line.optional).map(withTotal);
  if (extras.length === 0) {
    return [];
  }
  const isItemised = document.detail === 'lines';
  const table = lineTableOf(
    {lines: extras, keys: isItemised ? figureKeysOf(document) : ['amount']},
    document,
    setting,
  );
  const nameOf = namerAmong(all);
  const replacingNoteOn = ({replaces = []}) => {
    const replaced = all.filter(
      line => !line.optional && replaces.includes(line.id),
    );
    if (replaced.length === 0) {
      return null;
    }
    const named = replaced
      .map(line => `“${tidyLines(nameOf(line), 1)}”`)
      .join(' and ');
    const names =
      named.length > MOST_NAMED_CHARACTERS
        ? `${replaced.length} of the lines above`
        : named;
    const saved = sumOf(replaced.map(lineTotalOf));
    return `In place of ${names}, so ${formatMoney(saved, document.currency)} comes off.`;
  };
  // The customer's page gives this figure, and it is the one that they pay.
  const offered = new Map(
    extrasOfferedIn(document).map(({id, adds}) => [id, adds]),
  );
  const effectNoteOn = ({id, lineTotal}) => {
    const adds = offered.get(id);
    const amount = formatMoney(Math.abs(adds), document.currency);
    return (
      adds !== lineTotal &&
      (adds < 0
        ? `In all, it takes ${amount} off the total.`
        : `In all, it adds ${amount} to the total.`)
    );
  };
  const noteOn = line =>
    [replacingNoteOn(line), effectNoteOn(line)].filter(Boolean).join(' ');
  const discount =
    document.discount?.kind === 'percent' && document.discount.value > 0
      ? ` The ${document.discount.value} % discount comes off these too.`
      : '';
  const vat = document.vatRate > 0 ? ' Prices are before VAT.' : '';
  return [
    headingBlock(setting.layout, 'Optional extras'),
    {
      box: text(
        'body',
        `Yours to take or leave, and not in the total.${vat}${discount}`,
      ),
      space: 4,
      keep: true,
    },
    {box: table.head, space: 8, keep: true},
    ...extras
      .flatMap(line => table.lineRows(line, {note: noteOn(line)}))
      .map(box => ({box, carry: [table.head]})),
  ];
};
