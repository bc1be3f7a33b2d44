// A table of lines. On paper its columns are as wide as their widest figure; on
// a phone the quantity and price go under the description.
import {formatCount, formatMoney} from '../../money/index.js';
import {isUnpriced} from '../../pricing/rooms.js';
import {row, stack, text} from '../page/boxes.js';
import {breakLines, textWidth, tidyLines} from '../type/measure.js';

const GAP = 16;
const WIDEST_QUANTITY = 96;
// A longer description runs on in further rows, so that none outgrows a page.
const MOST_LINES_IN_A_ROW = 20;

const figuresOf = (line, {currency, vatRate}) => ({
  qty: formatCount(line.qty, line.unit),
  ...(!isUnpriced(line) && {
    price: formatMoney(line.unitPrice, currency),
    rate: `${vatRate} %`,
    amount: formatMoney(line.lineTotal, currency),
  }),
});

/** "17.20 m² × £45.00" */
const workingOf = ({qty, price, rate}, keys) =>
  price
    ? `${qty} × ${price}${keys.includes('rate') ? `, VAT ${rate}` : ''}`
    : qty;

const TITLES = {qty: 'Quantity', price: 'Price', rate: 'VAT', amount: 'Amount'};

const columnsOf = (keys, rows) =>
  keys.map(key => {
    const widest = [...rows, TITLES].reduce(
      (most, figures) =>
        Math.max(most, textWidth('strong', figures[key] ?? '')),
      0,
    );
    const limit = key === 'qty' ? WIDEST_QUANTITY : Infinity;
    return {key, width: Math.ceil(Math.min(widest, limit)) + 4};
  });

const chunksOf = (lines, size) =>
  Array.from({length: Math.ceil(lines.length / size)}, (_, at) =>
    lines.slice(at * size, (at + 1) * size),
  );

/**
 * Row makers for `lines`, showing the figure columns named in `keys`. `sums` are
 * the amounts that heading rows will show.
 */
export const lineTableOf = ({lines, keys, sums = []}, document, setting) => {
  const {layout, paper, width} = setting;
  const figures = new Map(
    keys.length > 0 ? lines.map(line => [line, figuresOf(line, document)]) : [],
  );
  const sumOf = sum => ({amount: formatMoney(sum, document.currency)});
  const columns = columnsOf(
    paper ? keys : keys.filter(key => key === 'amount'),
    [...figures.values(), ...sums.map(sumOf)],
  );
  const textRoom = columns.reduce(
    (room, column) => room - column.width - GAP,
    width - 2 * layout.inset,
  );

  const rowOf = (first, style, values, look) =>
    row(
      [
        first,
        ...columns.map(column =>
          text(style, values[column.key] ?? ' ', {
            width: column.width,
            align: 'right',
            figures: true,
          }),
        ),
      ],
      {
        gap: GAP,
        pad: paper
          ? [4, layout.inset, 4, layout.inset]
          : [9, layout.inset, 9, layout.inset],
        ...look,
      },
    );

  return {
    head: rowOf(
      text('label', 'Description'),
      'label',
      TITLES,
      layout.tableHead,
    ),

    headingRow: (name, sum) =>
      rowOf(
        text('strong', name),
        'strong',
        sum === undefined ? {} : sumOf(sum),
        layout.room,
      ),

    /** A priced line, with the `work` that it covers in small print below. */
    lumpSumRows: (line, work) => {
      const values = figures.get(line);
      const chunks = paper
        ? chunksOf(
            breakLines('small', work || ' ', textRoom),
            MOST_LINES_IN_A_ROW,
          )
        : [null];
      return chunks.map((chunk, at) =>
        rowOf(
          stack([
            at === 0 && text('body', tidyLines(line.description, 1)),
            !paper && text('small', workingOf(values, keys), {ink: 'muted'}),
            text('small', work, {ink: 'muted', lines: chunk}),
          ]),
          'body',
          at === 0 ? values : {},
          at === chunks.length - 1 && {under: [1, 'hair']},
        ),
      );
    },

    /** One row, or several for a very long description. */
    lineRows: (line, {isPriced = true, isRuled = isPriced, note} = {}) => {
      const values = isPriced ? (figures.get(line) ?? {}) : {};
      const description = tidyLines(line.description, Infinity) || '–';
      const working = !paper && keys.includes('qty') && workingOf(values, keys);
      const chunks = paper
        ? chunksOf(
            breakLines('body', description, textRoom),
            MOST_LINES_IN_A_ROW,
          )
        : [null];
      return chunks.map((chunk, at) => {
        const isLast = at === chunks.length - 1;
        return rowOf(
          stack([
            text('body', description, {lines: chunk}),
            text('small', working, {ink: 'muted'}),
            isLast && text('small', note, {ink: 'muted'}),
          ]),
          'body',
          at === 0 ? values : {},
          {
            ...(isRuled && isLast && {under: [1, 'hair']}),
            ...(!isPriced && {
              pad: [2, layout.inset, isRuled ? 6 : 2, layout.inset],
            }),
          },
        );
      });
    },
  };
};
