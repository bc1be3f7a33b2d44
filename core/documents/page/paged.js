// Sets a box for paper: given its width, gives its markup and exact height.
import {withNamesIsolated} from '../../utils/textDirection.js';
import {breakLines} from '../type/measure.js';
import {TYPE} from '../type/styles.js';
import {elementOf, padOf} from './boxes.js';

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

const gapsIn = ({children, gap = 0}) => gap * Math.max(children.length - 1, 0);

export const linesIn = ({lines, style, value, measure = Infinity}, width) =>
  lines ?? breakLines(style, value, Math.min(width, measure));

const CONTENTS = {
  text: (box, width) => {
    const lines = linesIn(box, width);
    return {
      content: lines.map(withNamesIsolated).join('\n'),
      height: lines.length * TYPE[box.style].leading,
    };
  },

  stack: (box, width) => {
    const parts = box.children.map(child => setBox(child, width));
    return {
      content: parts.map(part => part.content),
      height: sum(parts.map(part => part.height)) + gapsIn(box),
    };
  },

  row: (box, width) => {
    const fixed = box.children.map(child => child.width).filter(Boolean);
    const share =
      (width - gapsIn(box) - sum(fixed)) / (box.children.length - fixed.length);
    const parts = box.children.map(child => setBox(child, Math.floor(share)));
    return {
      content: parts.map(part => part.content),
      height: Math.max(0, ...parts.map(part => part.height)),
    };
  },

  figure: box => box,
};

export const setBox = (box, available) => {
  const width = box.width ?? available;
  const [top, right, bottom, left] = padOf(box);
  const inner = CONTENTS[box.kind](box, width - left - right);
  const height =
    inner.height + top + bottom + (box.over?.[0] ?? 0) + (box.under?.[0] ?? 0);
  return {
    height,
    content: elementOf(
      box,
      `width:${width}px;${box.shrinks ? 'max-' : ''}height:${height}px;`,
      inner.content,
    ),
  };
};
