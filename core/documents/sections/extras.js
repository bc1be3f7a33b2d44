// A quote's optional extras, which are priced but outside the total.
import {formatMoney, less, lineTotalOf, sumOf} from '../../money/index.js';
import {extrasOfferedIn} from '../../quotes/extras.js';
import {namerAmong} from '../../quotes/lineNames.js';
import {printedLinesOf} from '../../quotes/printedLines.js';
import {text} from '../page/boxes.js';
import {tidyLines} from '../type/measure.js';
import {lineTableOf} from './lineTable.js';
import {figureKeysOf, withTotal} from './price.js';
import {headingBlock} from './prose.js';

const MOST_NAMED_CHARACTERS = 240;

const replacedBy = ({replaces = []}, lines) =>
  lines.filter(line => !line.optional && replaces.includes(line.id));

const groupsOf = (extras, outcome) => {
  if (!outcome) {
    return [
      [
        'Optional extras',
        'Yours to take or leave, and not in the total.',
        extras,
      ],
    ];
  }
  if (!outcome.agreed) {
    return [['Optional extras', 'These were not in the total.', extras]];
  }
  const isChosen = ({id}) => outcome.agreed.extraIds.includes(id);
  return [
    [
      'Extras chosen',
      'These are in the agreed total.',
      extras.filter(isChosen),
    ],
    [
      'Extras not taken',
      'These are not part of the job.',
      extras.filter(extra => !isChosen(extra)),
    ],
  ].filter(([, , lines]) => lines.length > 0);
};

export const extrasBlocks = ({document, outcome}, setting) => {
  const all = printedLinesOf(document);
  const isItemised = document.detail === 'lines';
  const savedBy = extra => sumOf(replacedBy(extra, all).map(lineTotalOf));
  // Show only the difference. With the extra's own price too, the hidden price could be worked out.
  const showsDifference = !isItemised && document.foldsPrices;
  const extras = all
    .filter(line => line.optional)
    .map(withTotal)
    .map(extra =>
      showsDifference
        ? {...extra, lineTotal: less(extra.lineTotal, savedBy(extra))}
        : extra,
    );
  if (extras.length === 0) {
    return [];
  }
  const table = lineTableOf(
    {lines: extras, keys: isItemised ? figureKeysOf(document) : ['amount']},
    document,
    setting,
  );
  const nameOf = namerAmong(all);
  const replacingNoteOn = extra => {
    const replaced = replacedBy(extra, all);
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
    return showsDifference
      ? `In place of ${names}. The amount is the difference.`
      : `In place of ${names}, so ${formatMoney(savedBy(extra), document.currency)} comes off.`;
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
  const mayCount = ({id}) => !outcome || outcome.agreed?.extraIds.includes(id);
  const noteOn = line =>
    [replacingNoteOn(line), mayCount(line) && effectNoteOn(line)]
      .filter(Boolean)
      .join(' ');
  const discount =
    document.discount?.kind === 'percent' && document.discount.value > 0
      ? ` The ${document.discount.value} % discount comes off these too.`
      : '';
  const vat = document.vatRate > 0 ? ' Prices are before VAT.' : '';
  return groupsOf(extras, outcome).flatMap(([title, lead, lines]) => [
    headingBlock(setting.layout, title),
    {box: text('body', `${lead}${vat}${discount}`), space: 4, keep: true},
    {box: table.head, space: 8, keep: true},
    ...lines
      .flatMap(line => table.lineRows(line, {note: noteOn(line)}))
      .map(box => ({box, carry: [table.head]})),
  ]);
};
