// Banner: a block of the brand's colour edged with tiles, and the price up top.
import {markup} from '../markup.js';
import {figure, row, stack, text} from '../page/boxes.js';
import {fitted, inOneLine, logoOf, monogramOf} from './parts.js';

const MARGIN = 56;
const TILE = {pitch: 48, height: 16, joint: 2};
const COURSES = ['brand', 'wash'];

/** Two courses in half bond, stretched to end on whole and half tiles: no slivers. */
const tiledBorder = across => {
  const {pitch, height, joint} = TILE;
  const courses = COURSES.map((colour, course) => {
    const tiles = Array.from(
      {length: across + course},
      (_, at) =>
        `M${(at - course / 2) * pitch} ${joint + course * (height + joint)}h${pitch - joint}v${height}h${joint - pitch}z`,
    );
    return markup`<path d="${tiles}" style="fill:var(--${colour})"/>`;
  });
  const depth = COURSES.length * (height + joint);
  return figure(
    markup`<svg width="100%" height="${depth}" viewBox="0 0 ${across * pitch - joint} ${depth}" preserveAspectRatio="none" aria-hidden="true">${courses}</svg>`,
    depth,
  );
};

const identity = head =>
  head.logo
    ? logoOf(head, {width: 250, height: 84, plate: 'paper'})
    : row(
        [
          monogramOf(head, {fill: 'onBrand', ink: 'brand'}),
          text('subject', head.name),
        ],
        {gap: 14, alignItems: 'center'},
      );

const block = (head, paper) => {
  const align = paper && 'right';
  return stack(
    [
      row(
        [
          identity(head),
          stack(
            [
              head.logo && text('heading', head.name),
              text('small', inOneLine(head.address)),
              text('small', head.contact),
            ],
            {align, width: 290},
          ),
        ],
        {gap: 16, wrapAt: 280},
      ),
      row(
        [
          stack([
            text('heading', head.number),
            text('title', head.title, {tag: 'h1'}),
          ]),
          head.headline &&
            stack(
              [
                text('body', head.headline.label),
                fitted(['headline', 'subject'], head.headline.amount, 260, {
                  pad: [0, 0, 3, 0],
                }),
              ],
              {align, width: 260},
            ),
        ],
        {gap: 16, alignItems: 'end', wrapAt: 280},
      ),
    ],
    {
      gap: 18,
      fill: 'brand',
      ink: 'onBrand',
      pad: paper ? [40, MARGIN, 18, MARGIN] : [24, 20, 20, 20],
    },
  );
};

export const banner = {
  label: 'Banner',
  summary: 'Bold colour, with the price on top.',
  faces: ['regular', 'strong'],
  margins: {left: MARGIN, right: MARGIN},
  subject: 'subject',
  heading: title => text('heading', title, {ink: 'accent', tag: 'h2'}),
  inset: 10,
  tableHead: {fill: 'brand', ink: 'onBrand'},
  room: {fill: 'tint'},
  total: {fill: 'brand', ink: 'onBrand'},
  panel: {fill: 'tint', pad: [14, 16, 14, 16]},

  opening: (head, paper) =>
    stack([block(head, paper), tiledBorder(paper ? 16 : 9)], {
      pad: [0, 0, 22, 0],
    }),

  runningHead: head =>
    stack(
      [
        row(
          [
            text('heading', head.shortName),
            text('heading', head.reference, {width: 260, align: 'right'}),
          ],
          {ink: 'accent', under: [4, 'brand'], pad: [0, 0, 8, 0]},
        ),
      ],
      {pad: [42, MARGIN, 26, MARGIN]},
    ),
};
