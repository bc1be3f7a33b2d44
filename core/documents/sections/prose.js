// Headed text, and the blocks that every section starts from.
import {stack, text} from '../page/boxes.js';
import {paragraphsOf} from '../type/measure.js';

export const SECTION_SPACE = 22;

// About 95 characters: any longer, and the eye loses its place.
const MEASURE = 560;

export const headingBlock = (layout, title) => ({
  box: layout.heading(title),
  space: SECTION_SPACE,
  keep: true,
});

/** A block per paragraph; a blank line in the text becomes a gap. */
export const proseBlocks = (style, prose, firstSpace) => {
  const paragraphs = paragraphsOf(prose ?? '').map(each => each.trim());
  return paragraphs.flatMap((paragraph, at) => {
    const space = paragraphs[at - 1] ? 2 : 8;
    return paragraph
      ? {
          box: text(style, paragraph, {measure: MEASURE}),
          space: at === 0 ? firstSpace : space,
          splits: true,
        }
      : [];
  });
};

export const headedProse = (layout, title, prose, style = 'body') => {
  const blocks = proseBlocks(style, prose, 6);
  return blocks.length > 0 ? [headingBlock(layout, title), ...blocks] : [];
};

export const panelOf = (layout, children) =>
  stack(children, {gap: 8, ...layout.panel});
