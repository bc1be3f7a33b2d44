// Sets a box for a screen of any width, where the browser breaks the lines.
import {elementOf} from './boxes.js';

const shareOf = (child, {wrapAt}) => {
  if (wrapAt) {
    return `flex:1 1 ${wrapAt}px;`;
  }
  return child.width ? 'flex:none;' : 'flex:1 1 0;';
};

const CONTENTS = {
  text: box => box.value.trim(),
  stack: box => box.children.map(child => flowBox(child)),
  row: box => box.children.map(child => flowBox(child, shareOf(child, box))),
  figure: box => box.content,
};

export const flowBox = (box, share = '') =>
  elementOf(
    box,
    share +
      (box.wrapAt ? 'flex-wrap:wrap;' : '') +
      (box.kind === 'figure' && !box.content ? `height:${box.height}px;` : ''),
    CONTENTS[box.kind](box),
  );
