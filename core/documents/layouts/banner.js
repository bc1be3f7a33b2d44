// Banner: a block of the brand's colour edged with tiles, and the price up top.
import {markup} from '../markup.js';
import {figure, row, stack, text} from '../page/boxes.js';
import {fitted, inOneLine, logoOf, monogramOf} from './parts.js';

const MARGIN = 56;
const TILE = {width: 46, height: 16, joint: 2};
const COURSES = ['brand', 'wash'];
const WIDEST = 860;

const courseOf = (colour, course) => {
  const {width, height, joint} = TILE;
  const tiles = Array.from(
    {length: Math.ceil(WIDEST / width)},
    (_, at) =>
      `M${(at - course / 2) * (width + joint)} ${joint + course * (height + joint)}h${width}v${height}h-${width}z`,
  );
  return markup`<path d="${tiles}" style="fill:var(--${colour})"/>`;
};

const BORDER_HEIGHT = COURSES.length * (TILE.height + TILE.joint);

const TILED_BORDER = figure(
  markup`<svg width="100%" height="${BORDER_HEIGHT}" aria-hidden="true">${COURSES.map(courseOf)}</svg>`,
  BORDER_HEIGHT,
);

const identity = head =>
  head.logo
    ? logoOf(head, {width: 250, height: 84, plate: 'paper'})
    : row(
        [
          monogramOf(head, {fill: 'onBrand', ink: 'brand'}),
          text('subject', head.name),
        ],
        {gap: 14, settle: 'center'},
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
                fitted(['figure', 'subject'], head.headline.amount, 260, {
                  pad: [0, 0, 3, 0],
                }),
              ],
              {align, width: 260},
            ),
        ],
        {gap: 16, settle: 'end', wrapAt: 280},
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
    stack([block(head, paper), TILED_BORDER], {pad: [0, 0, 22, 0]}),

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
