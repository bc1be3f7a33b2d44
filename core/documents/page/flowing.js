// Sets a box for a screen of any width, where the browser breaks the lines.
import {withNamesIsolated} from '../../utils/textDirection.js';
import {elementOf} from './boxes.js';

const REM = 16;
const NARROWEST_WORDS = 112;

// In rem, so that a row wraps sooner for a reader with large text.
const shareOf = (child, {wrapAt}) => {
  if (wrapAt) {
    return `flex:1 1 ${wrapAt / REM}rem;`;
  }
  return child.width ? 'flex:none;' : `flex:1 1 ${NARROWEST_WORDS / REM}rem;`;
};

const CONTENTS = {
  text: box => withNamesIsolated(box.value.trim()),
  stack: box => box.children.map(child => flowBox(child)),
  row: box => box.children.map(child => flowBox(child, shareOf(child, box))),
  figure: box => box.content,
};

export const flowBox = (box, share = '') =>
  elementOf(
    box,
    share +
      (box.kind === 'row' ? 'flex-wrap:wrap;' : '') +
      (box.kind === 'figure' && !box.content ? `height:${box.height}px;` : ''),
    CONTENTS[box.kind](box),
  );
