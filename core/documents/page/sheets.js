// Builds the pages: the layout's opening, running heads, blocks and numbered feet.
import {markup} from '../markup.js';
import {textWidth} from '../type/measure.js';
import {row, stack, text} from './boxes.js';
import {setBox} from './paged.js';
import {paginate} from './paginate.js';

const FOOT_MARGIN = 34;
const ABOVE_FOOT = 18;
const FOLIO = 96;
const GAP = 16;

/** Small print that needs two lines breaks between its parts. */
const smallPrintIn = ({smallPrint}, width) =>
  textWidth('small', smallPrint) > width - FOLIO - GAP
    ? smallPrint.replace(/ · (?!.* · )/, '\n')
    : smallPrint;

const footOf = (smallPrint, registration, number, count) =>
  stack(
    [
      row(
        [
          text('small', smallPrint),
          text('small', `Page ${number} of ${count}`, {
            width: FOLIO,
            align: 'right',
          }),
        ],
        {gap: GAP},
      ),
      text('small', registration),
    ],
    {ink: 'muted', over: [1, 'hair'], pad: [8, 0, 0, 0]},
  );

export const columnWidthOf = (layout, paper) =>
  paper.width - layout.margins.left - layout.margins.right;

export const sheetsOf = (blocks, {head, layout, paper}) => {
  const width = columnWidthOf(layout, paper);
  const smallPrint = smallPrintIn(head, width);
  const first = setBox(layout.opening(head, paper), paper.width);
  const later = setBox(layout.runningHead(head), paper.width);
  const footHeight = setBox(
    footOf(smallPrint, head.registration, 1, 1),
    width,
  ).height;
  const floor = paper.height - FOOT_MARGIN - footHeight - ABOVE_FOOT;
  const pages = paginate(blocks, {
    width,
    firstRoom: floor - first.height,
    laterRoom: floor - later.height,
  });

  return pages.map((pieces, at) => {
    const rail = layout.rail?.(head, paper, at === 0);
    const body = pieces.map(
      ({space, content}) =>
        markup`<div style="padding-top:${space}px">${content}</div>`,
    );
    const foot = setBox(
      footOf(smallPrint, head.registration, at + 1, pages.length),
      width,
    );
    return markup`<section class="page">${
      rail && markup`<aside>${setBox(rail, paper.width).content}</aside>`
    }<header>${(at === 0 ? first : later).content}</header><div class="column" style="margin-left:${
      layout.margins.left
    }px">${body}</div><footer style="margin:auto 0 ${FOOT_MARGIN}px ${
      layout.margins.left
    }px">${foot.content}</footer></section>`;
  });
};
