// Builds the pages: the layout's opening, running heads, blocks and numbered feet.
import {markup} from '../markup.js';
import {row, text} from './boxes.js';
import {setBox} from './paged.js';
import {paginate} from './paginate.js';

const FOOT_MARGIN = 34;
const ABOVE_FOOT = 18;

const footOf = (head, number, count) =>
  row(
    [
      text('small', head.smallPrint),
      text('small', `Page ${number} of ${count}`, {width: 96, align: 'right'}),
    ],
    {ink: 'muted', gap: 16, over: [1, 'hair'], pad: [8, 0, 0, 0]},
  );

export const columnWidthOf = (layout, paper) =>
  paper.width - layout.margins.left - layout.margins.right;

export const sheetsOf = (blocks, {head, layout, paper}) => {
  const width = columnWidthOf(layout, paper);
  const first = setBox(layout.opening(head, paper), paper.width);
  const later = setBox(layout.runningHead(head), paper.width);
  const footHeight = setBox(footOf(head, 1, 1), width).height;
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
    const foot = setBox(footOf(head, at + 1, pages.length), width);
    return markup`<section class="page">${
      rail && markup`<aside>${setBox(rail, paper.width).content}</aside>`
    }<header>${(at === 0 ? first : later).content}</header><div class="column" style="margin-left:${
      layout.margins.left
    }px">${body}</div><footer style="margin:auto 0 ${FOOT_MARGIN}px ${
      layout.margins.left
    }px">${foot.content}</footer></section>`;
  });
};
