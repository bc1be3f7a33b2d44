// Pieces that more than one layout uses.
import {markup} from '../markup.js';
import {figure, row, stack, text} from '../page/boxes.js';
import {textWidth} from '../type/measure.js';

const PLATE_PAD = 10;

/**
 * The logo, as large as fits the space and never stretched. On a coloured ground
 * it sits on a white plate; a white logo sits on the brand colour.
 */
export const logoOf = (head, {width, height, plate, shrinks}) => {
  const backing = head.logoOnColour ? 'accent' : plate;
  const css =
    `max-width:min(100%,${width}px);max-height:${height}px;` +
    (backing
      ? `padding:${PLATE_PAD}px;border-radius:6px;background:var(--${backing})`
      : '');
  return figure(
    markup`<img src="${head.logo}" alt="${head.name} logo" style="${css}">`,
    height,
    {shrinks},
  );
};

/** Stands in for a logo: the initials on a tile. */
export const monogramOf = (head, {fill, ink, size = 52}) =>
  figure(
    markup`<svg width="${size}" height="${size}" viewBox="0 0 52 52" aria-hidden="true"><rect width="52" height="52" rx="5" style="fill:var(--${fill})"/><text x="26" y="33" text-anchor="middle" font-size="20" font-weight="600" style="fill:var(--${ink})">${head.initials}</text></svg>`,
    size,
    {width: size},
  );

export const labelled = (label, boxes, options) =>
  stack([text('label', label, {ink: 'accent'}), ...boxes], {
    gap: 2,
    ...options,
  });

/** Dates and references, a label and its value to a line. */
export const headerFieldList = headerFields =>
  stack(
    headerFields.map(({label, value}) =>
      row(
        [
          text('body', label, {
            ink: 'muted',
            width: Math.min(Math.ceil(textWidth('body', label)), 120),
          }),
          text('body', value, {align: 'right'}),
        ],
        {gap: 10},
      ),
    ),
    {width: 226},
  );

export const headerFieldCells = headerFields =>
  headerFields.map(({label, value}) => labelled(label, [text('body', value)]));

/** The same for a phone, two to a row. */
export const headerFieldGrid = headerFields =>
  row(headerFieldCells(headerFields), {gap: 20, wrapAt: 130});

/** The largest of `styles` that keeps `value` on one line. */
export const fitted = (styles, value, width, options) =>
  text(
    styles.find(style => textWidth(style, value) <= width) ??
      styles[styles.length - 1],
    value,
    options,
  );

export const inOneLine = lines => lines.replace(/,?\n/g, ', ');
