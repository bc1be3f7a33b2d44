// The lines by room, in as much detail as the quote asks for, and the totals.
import {formatMoney, lineTotalOf, sumOf} from '../../money/index.js';
import {row, stack, text} from '../page/boxes.js';
import {textWidth, tidyLines} from '../type/measure.js';
import {lineTableOf} from './lineTable.js';
import {headingBlock, panelOf} from './prose.js';

const TOTALS_WIDTH = 290;
// Statements sit beside the totals where the column and their length allow.
const BESIDE = {leastWidth: 600, mostCharacters: 360};

const withTotal = line => ({...line, lineTotal: lineTotalOf(line)});

const roomsOf = lines => {
  const byRoom = new Map();
  for (const line of lines) {
    const name = tidyLines(line.room, 1);
    byRoom
      .set(name, byRoom.get(name) ?? [])
      .get(name)
      .push(line);
  }
  return [...byRoom]
    .map(([name, own]) => ({
      name,
      lines: own,
      sum: sumOf(own.map(line => line.lineTotal)),
    }))
    .sort((one, other) => !one.name - !other.name);
};

const figureKeysOf = ({type, business, detail = 'lines'}) => {
  if (detail !== 'lines') {
    return detail === 'rooms' ? ['amount'] : [];
  }
  // A VAT invoice must give each line's rate.
  const rate = type === 'invoice' && business.vatNumber ? ['rate'] : [];
  return ['qty', 'price', ...rate, 'amount'];
};

const tableBlocks = (lines, document, setting) => {
  const {detail = 'lines'} = document;
  const rooms = roomsOf(lines);
  const table = lineTableOf(
    {lines, keys: figureKeysOf(document), sums: rooms.map(({sum}) => sum)},
    document,
    setting,
  );
  const showsSums =
    detail === 'rooms' || (detail === 'lines' && rooms.length > 1);

  const roomBlocks = room => {
    const name =
      room.name || (rooms.length > 1 ? 'General' : showsSums && 'The work');
    const carry = name
      ? [table.head, table.headingRow(`${name}, continued`)]
      : [table.head];
    const rows = room.lines
      .flatMap(line => table.lineRows(line, {isPriced: detail === 'lines'}))
      .map(box => ({box, carry}));
    const heading = name && {
      box: table.headingRow(name, showsSums ? room.sum : undefined),
      keep: true,
      carry: [table.head],
    };
    return heading ? [heading, ...rows] : rows;
  };

  const blocks = [
    {box: table.head, space: 8, keep: true},
    ...rooms.flatMap(roomBlocks),
  ];
  // The last row goes wherever the totals go, so that they never stand alone.
  blocks[blocks.length - 1].keep = true;
  return blocks;
};

const totalsOf = ({totalRows, document}, {layout}) =>
  stack(
    totalRows.map(({label, amount, strong}) => {
      const style = strong ? 'heading' : 'body';
      const figure = formatMoney(amount, document.currency);
      const padding = strong ? 7 : 3;
      return row(
        [
          text(style, label),
          text(style, figure, {
            width: Math.ceil(textWidth(style, figure)) + 4,
            align: 'right',
            figures: !strong,
          }),
        ],
        {
          gap: 12,
          pad: [padding, layout.inset, padding, layout.inset],
          ...(strong && layout.total),
        },
      );
    }),
    {width: TOTALS_WIDTH, gap: 1},
  );

const totalsBlocks = (printable, setting) => {
  const {layout, paper, width} = setting;
  const statements = printable.statements.map(statement =>
    text('body', tidyLines(statement, 12)),
  );
  const totals = totalsOf(printable, setting);
  const isBeside =
    paper &&
    width >= BESIDE.leastWidth &&
    printable.statements.join('').length <= BESIDE.mostCharacters;
  const beside = stack(isBeside ? statements : [], {
    gap: 6,
    pad: [3, 0, 0, layout.inset],
  });
  return [
    {box: paper ? row([beside, totals], {gap: 36}) : totals, space: 8},
    ...(isBeside || statements.length === 0
      ? []
      : [{box: panelOf(layout, statements), space: 14}]),
  ];
};

export const priceBlocks = (printable, setting) => {
  const {document} = printable;
  const lines = (document.lines ?? [])
    .filter(line => !line.optional)
    .map(withTotal);
  const heading =
    document.type === 'quote' && (document.intro || document.scope)
      ? [headingBlock(setting.layout, 'Price')]
      : [];
  return [
    ...heading,
    ...(lines.length > 0 ? tableBlocks(lines, document, setting) : []),
    ...totalsBlocks(printable, setting),
  ];
};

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
  const noteOn = ({replaces = []}) => {
    const replaced = all.filter(
      line => !line.optional && replaces.includes(line.id),
    );
    if (replaced.length === 0) {
      return null;
    }
    const names =
      replaced.length > 3
        ? `${replaced.length} of the lines above`
        : replaced.map(line => tidyLines(line.description, 1)).join('; ');
    const saved = sumOf(replaced.map(lineTotalOf));
    return `In place of ${names}, so ${formatMoney(saved, document.currency)} comes off.`;
  };
  const vat = document.vatRate > 0 ? ' Prices are before VAT.' : '';
  return [
    headingBlock(setting.layout, 'Optional extras'),
    {
      box: text('body', `Yours to take or leave, and not in the total.${vat}`),
      space: 4,
      keep: true,
    },
    {box: table.head, space: 8, keep: true},
    ...extras
      .flatMap(line => table.lineRows(line, {note: noteOn(line)}))
      .map(box => ({box, carry: [table.head]})),
  ];
};
