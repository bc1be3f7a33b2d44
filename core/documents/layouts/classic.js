// Classic: a centred letterhead, serif headings, fine rules and little ink.
import {markup} from '../markup.js';
import {blank, figure, row, stack, text} from '../page/boxes.js';
import {inOneLine, logoOf} from './parts.js';

const MARGIN = 68;

// Four tiles on the diagonal, for a business with no logo.
const ORNAMENT = figure(
  markup`<svg width="100%" height="34" viewBox="-17 -17 34 34" aria-hidden="true"><g transform="rotate(45)"><path d="M-11-11h10v10h-10zM1 1h10v10H1z" style="fill:var(--brand)"/><path d="M1-11h10v10H1zM-11 1h10v10h-10z" style="fill:var(--wash)"/></g></svg>`,
  34,
);

const letterhead = head =>
  stack(
    [
      head.logo ? logoOf(head, {width: 280, height: 68}) : ORNAMENT,
      text(head.logo ? 'serifHeading' : 'serifSubject', head.name, {
        pad: [8, 0, 2, 0],
      }),
      text('small', inOneLine(head.address), {ink: 'muted'}),
      text('small', head.contact.replace(/\n/g, ' · '), {ink: 'muted'}),
    ],
    {align: 'center', pad: [0, 0, 14, 0], under: [2, 'brand']},
  );

export const classic = {
  label: 'Classic',
  summary: 'Centred, finely ruled, light on ink.',
  faces: ['regular', 'strong', 'serif'],
  margins: {left: MARGIN, right: MARGIN},
  subject: 'serifSubject',
  heading: title => text('serifHeading', title, {ink: 'accent', tag: 'h2'}),
  inset: 0,
  tableHead: {ink: 'muted', under: [1, 'ink']},
  room: {ink: 'accent', under: [1, 'hair'], pad: [8, 0, 4, 0]},
  total: {ink: 'accent', over: [1, 'ink'], under: [2, 'brand']},
  panel: {over: [1, 'hair'], under: [1, 'hair'], pad: [12, 0, 12, 0]},

  opening: (head, paper) =>
    stack(
      [
        letterhead(head),
        blank(2, {under: [1, 'wash']}),
        row(
          [
            text('serifTitle', head.title, {tag: 'h1'}),
            text('serifHeading', head.number, {
              width: 190,
              align: 'right',
              ink: 'accent',
              pad: [13, 0, 0, 0],
            }),
          ],
          {pad: [20, 0, 0, 0], gap: 12},
        ),
      ],
      {pad: paper ? [42, MARGIN, 12, MARGIN] : [28, 20, 16, 20]},
    ),

  runningHead: head =>
    stack(
      [
        text('serifHeading', head.shortName, {
          align: 'center',
          pad: [0, 0, 8, 0],
          under: [1, 'brand'],
        }),
      ],
      {pad: [42, MARGIN, 26, MARGIN]},
    ),
};
