// Studio: the firm and the dates in a tinted side column, the job beside it.
import {blank, stack, text} from '../page/boxes.js';
import {setBox} from '../page/paged.js';
import {
  fitted,
  headerFieldCells,
  headerFieldGrid,
  labelled,
  logoOf,
  monogramOf,
} from './parts.js';

const EDGE = 26;
const RAIL = 196;
const RAIL_PAD = 20;
const RAIL_TEXT = RAIL - 2 * RAIL_PAD;
const MARGINS = {left: EDGE + RAIL + 30, right: 46};
const RAIL_INSET = RAIL_PAD + 4;

const identity = (head, isFirst) =>
  stack(
    [
      head.logo && isFirst
        ? logoOf(head, {width: RAIL_TEXT, height: 104, shrinks: true})
        : monogramOf(head, {fill: 'brand', ink: 'onBrand'}),
      text('heading', head.name, {pad: [6, 0, 0, 0]}),
      isFirst && text('small', head.address, {ink: 'muted'}),
      isFirst && text('small', head.contact, {ink: 'muted'}),
    ],
    {gap: 8},
  );

const headlineOf = ({headline}) =>
  headline &&
  labelled(
    headline.label,
    [fitted(['headline', 'subject', 'heading'], headline.amount, RAIL_TEXT)],
    {over: [2, 'brand'], pad: [12, 0, 0, 0]},
  );

const titleOf = head =>
  stack([
    text('title', head.title, {tag: 'h1'}),
    text('heading', head.number, {ink: 'accent'}),
  ]);

export const studio = {
  label: 'Studio',
  summary: 'Your details in a tinted side column.',
  faces: ['regular', 'strong'],
  margins: MARGINS,
  showsHeaderFields: true,
  subject: 'subject',
  heading: title =>
    text('heading', title, {tag: 'h2', over: [1, 'ink'], pad: [8, 0, 0, 0]}),
  inset: 0,
  tableHead: {ink: 'muted', under: [1, 'hair']},
  room: {ink: 'accent', under: [1, 'hair'], pad: [8, 0, 4, 0]},
  total: {over: [2, 'brand']},
  panel: {fill: 'tint', radius: 10, pad: [14, 16, 14, 16]},

  opening: (head, paper) =>
    paper
      ? stack([titleOf(head)], {
          pad: [42, MARGINS.right, 26, MARGINS.left],
        })
      : stack(
          [
            stack(
              [
                identity(head, true),
                headerFieldGrid(head.facts),
                headlineOf(head),
              ],
              {gap: 16, fill: 'tint', radius: 12, pad: [20, 20, 20, 20]},
            ),
            stack([titleOf(head)], {pad: [0, 8, 0, 8]}),
          ],
          {gap: 24, pad: [12, 12, 20, 12]},
        ),

  runningHead: () => blank(EDGE + RAIL_INSET),

  rail: (head, paper, isFirst) => {
    const top = identity(head, isFirst);
    const bottom = stack(
      isFirst
        ? [...headerFieldCells(head.facts), headlineOf(head)]
        : [text('label', head.reference, {ink: 'accent'})],
      {gap: 10},
    );
    const used = setBox(stack([top, bottom]), RAIL_TEXT).height;
    const spare = Math.max(paper.height - 2 * (EDGE + RAIL_INSET) - used, 0);
    return stack(
      [
        stack([top, blank(spare), bottom], {
          fill: 'tint',
          radius: 12,
          pad: [RAIL_INSET, RAIL_PAD, RAIL_INSET, RAIL_PAD],
        }),
      ],
      {width: EDGE + RAIL, pad: [EDGE, 0, 0, EDGE]},
    );
  },
};
