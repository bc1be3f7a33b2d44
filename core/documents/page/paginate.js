// Deals blocks onto pages. A block is `{box, space, keep, clings, carry, splits}`:
//   space   the gap above it, dropped at the top of a page
//   keep    it stays on the same page as the block after it
//   clings  it stays on the same page as the block before it
//   carry   boxes to repeat above it if it starts a page, such as table headings
//   splits  its text may run on to the next page
import {linesIn, setBox} from './paged.js';

/** A block per line, never leaving a paragraph's first or last line alone. */
const linesOf = (block, width) => {
  const lines = linesIn(block.box, width);
  return lines.map((line, at) => ({
    box: {...block.box, lines: [line]},
    space: at === 0 ? block.space : 0,
    keep:
      at === lines.length - 1
        ? block.keep
        : at === 0 || at === lines.length - 2,
  }));
};

/** The runs of blocks that want to share a page. */
const runsOf = blocks => {
  const runs = [];
  blocks.forEach((block, at) => {
    if (at > 0 && (block.clings || blocks[at - 1].keep)) {
      runs[runs.length - 1].push(block);
    } else {
      runs.push([block]);
    }
  });
  return runs;
};

const heightOf = run =>
  run.reduce((total, block) => total + block.space + block.height, 0);

/** Gives each page's `{space, content}` pieces. */
export const paginate = (blocks, {width, firstRoom, laterRoom}) => {
  const set = ({box, space = 0, carry = [], ...block}) => ({
    ...block,
    space,
    carry,
    ...setBox(box, width),
  });
  const pages = [[]];
  let room = firstRoom;

  const put = block => {
    const page = pages[pages.length - 1];
    const space = page.length > 0 ? block.space : 0;
    page.push({space, content: block.content});
    room -= space + block.height;
  };

  const place = run => {
    if (heightOf(run) > room) {
      const carried = run[0].carry.map(box => set({box}));
      if (run.length > 1 && heightOf([...carried, ...run]) > laterRoom) {
        // No page could hold it all, so it breaks between its blocks.
        run.forEach(block => place([block]));
        return;
      }
      pages.push([]);
      room = laterRoom;
      carried.forEach(put);
    }
    run.forEach(put);
  };

  runsOf(
    blocks
      .flatMap(block => (block.splits ? linesOf(block, width) : block))
      .map(set),
  ).forEach(place);
  return pages;
};
