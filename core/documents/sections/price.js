// The lines by room, in as much detail as the quote asks for, and the totals.
import {formatCount, formatMoney, lineTotalOf} from '../../money/index.js';
import {isTopUp} from '../../pricing/minimumCharges.js';
import {isUnpriced, linesByRoom, NO_ROOM} from '../../pricing/rooms.js';
import {sharedOut} from '../../pricing/sharedLines.js';
import {printedLinesOf} from '../../quotes/printedLines.js';
import {headlineRowOf} from '../head.js';
import {row, stack, text} from '../page/boxes.js';
import {shortened, textWidth, tidyLines} from '../type/measure.js';
import {lineTableOf} from './lineTable.js';
import {headingBlock, panelOf} from './prose.js';

const TOTALS_WIDTH = 290;
// Statements sit beside the totals where the column and their length allow.
const BESIDE = {leastWidth: 600, mostCharacters: 360};

export const withTotal = line => ({...line, lineTotal: lineTotalOf(line)});

export const figureKeysOf = ({type, business, detail = 'lines'}) => {
  if (detail !== 'lines') {
    return detail === 'rooms' ? ['amount'] : [];
  }
  // A VAT invoice must give each line's rate.
  const rate = type === 'invoice' && business.vatNumber ? ['rate'] : [];
  return ['qty', 'price', ...rate, 'amount'];
};

/** What a lump sum pays for, as a sentence for each room. */
const workIn = lines => {
  const rooms = linesByRoom(
    lines.filter(line => !isTopUp(line) && !line.customerSupplies),
  );
  return rooms
    .map(({room, lines: inRoom}) => {
      const names = inRoom.map(line => tidyLines(line.description, 1));
      const lead = rooms.length > 1 ? `${tidyLines(room, 1) || NO_ROOM}: ` : '';
      return lead + [...new Set(names)].filter(Boolean).join('; ');
    })
    .join('\n');
};

const tableBlocks = (lines, document, setting) => {
  const {detail = 'lines'} = document;
  const rooms = linesByRoom(detail === 'rooms' ? sharedOut(lines) : lines);
  const table = lineTableOf(
    {
      lines,
      keys: figureKeysOf(document),
      sums: rooms.map(({subtotal}) => subtotal),
    },
    document,
    setting,
  );
  const showsSums =
    detail === 'rooms' || (detail === 'lines' && rooms.length > 1);
  const lastListed = rooms.at(-1).lines.findLast(line => !isTopUp(line));

  // With no prices the lines are a list of the work. A minimum charge is none of
  // it, and a customer who buys the tiles still has to know how many.
  const rowsOf = line => {
    if (line.includes) {
      return table.lumpSumRows(line, workIn(line.includes));
    }
    if (detail === 'lines') {
      return table.lineRows(line);
    }
    const note =
      line.customerSupplies && `${formatCount(line.qty, line.unit)} to buy`;
    return isTopUp(line)
      ? []
      : table.lineRows(line, {
          isPriced: false,
          isRuled: line === lastListed,
          note,
        });
  };

  const roomBlocks = room => {
    const name =
      tidyLines(room.room, 1) || ((showsSums || rooms.length > 1) && NO_ROOM);
    const carry = name
      ? [table.head, table.headingRow(`${shortened(name)}, continued`)]
      : [table.head];
    const rows = room.lines.flatMap(rowsOf).map(box => ({box, carry}));
    const hasSum = showsSums && !room.lines.every(isUnpriced);
    const heading = name && {
      box: table.headingRow(name, hasSum ? room.subtotal : undefined),
      keep: true,
      carry: [table.head],
    };
    return heading ? [heading, ...rows] : rows;
  };

  return [
    {box: table.head, space: 8, keep: true},
    ...rooms.flatMap(roomBlocks),
  ];
};

const totalsOf = ({totalRows, document}, {layout}) =>
  stack(
    totalRows.map(totalRow => {
      const {label, amount, strong} = totalRow;
      const isHeadline = totalRow === headlineRowOf(totalRows);
      const plain = strong ? 'strong' : 'body';
      const style = isHeadline ? 'heading' : plain;
      const figure = formatMoney(amount, document.currency);
      const padding = isHeadline ? 7 : 3;
      return row(
        [
          text(style, label),
          text(style, figure, {
            width: Math.ceil(textWidth(style, figure)) + 4,
            align: 'right',
            figures: !isHeadline,
          }),
        ],
        {
          gap: 12,
          pad: [padding, layout.inset, padding, layout.inset],
          ...(isHeadline && layout.total),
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
    // Keeps the last line on the same page as the totals.
    {
      box: paper ? row([beside, totals], {gap: 36}) : totals,
      space: 8,
      clings: true,
    },
    ...(isBeside || statements.length === 0
      ? []
      : [{box: panelOf(layout, statements), space: 14, clings: true}]),
  ];
};

export const priceBlocks = (printable, setting) => {
  const {document} = printable;
  const lines = printedLinesOf(document)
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
