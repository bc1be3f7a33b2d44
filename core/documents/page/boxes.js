// The few boxes that a document is described in. `paged.js` sets them to exact
// sizes for paper, and `flowing.js` lets them reflow on a phone.
//
// Any box takes: width, pad [top, right, bottom, left], fill, radius, anchor (to link to), and
// over or under [thickness, colour] for a rule. Colours are names in the palette.

/**
 * @typedef {object} Box
 * One node of a document's layout, made by the functions below.
 * @property {'text' | 'stack' | 'row' | 'figure'} kind
 * @property {Box[]} [children] Of a stack or a row.
 * @example row([text('body', 'Total'), text('body', '£1,200.00', {align: 'right'})])
 */

import {markup} from '../markup.js';

/** Also takes ink, align, tag, link, figures (to line up digits) and measure (the longest line). Empty text makes no box. */
export const text = (style, value, options) =>
  value ? {kind: 'text', style, value: String(value), ...options} : null;

/** Also takes gap and align. */
export const stack = (children, options) => ({
  kind: 'stack',
  children: children.filter(Boolean),
  ...options,
});

/**
 * Children with no width share what is left. Also takes gap, alignItems ('center',
 * 'end' or 'baseline'), and wrapAt: a child's least width on a phone.
 */
export const row = (children, options) => ({
  ...stack(children, options),
  kind: 'row',
});

/** Markup that draws itself within a known height. If it `shrinks`, what follows moves up to it. */
export const figure = (content, height, options) => ({
  kind: 'figure',
  content,
  height,
  ...options,
});

export const blank = (height, options) => figure(null, height, options);

const NO_PAD = [0, 0, 0, 0];

export const padOf = box => box.pad ?? NO_PAD;

const ruleCss = (side, rule) =>
  rule ? `border-${side}:${rule[0]}px solid var(--${rule[1]});` : '';

/** The element for a box; `sizing` is the CSS that differs by medium. */
export const elementOf = (box, sizing, content) => {
  const css =
    sizing +
    (box.pad ? `padding:${box.pad.join('px ')}px;` : '') +
    (box.gap ? `gap:${box.gap}px;` : '') +
    (box.fill ? `background:var(--${box.fill});` : '') +
    (box.ink ? `color:var(--${box.ink});` : '') +
    (box.radius ? `border-radius:${box.radius}px;` : '') +
    (box.align ? `text-align:${box.align};` : '') +
    (box.alignItems ? `align-items:${box.alignItems};` : '') +
    ruleCss('top', box.over) +
    ruleCss('bottom', box.under);
  const tag = box.tag ?? 'div';
  const look = box.figures ? `${box.style} figures` : (box.style ?? box.kind);
  const inside = box.link
    ? markup`<a href="${box.link}">${content}</a>`
    : content;
  return markup`<${tag}${box.anchor && markup` id="${box.anchor}"`} class="is-${look}" style="${css}">${inside}</${tag}>`;
};
