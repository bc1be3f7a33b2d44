// Puts labels on a page so that none overlaps another or leaves the page.
import {clamp} from '../vectors.js';

const APART = 2;
// A generous width for one letter, as a share of the type size.
const LETTER_WIDTH = 0.6;

export const labelSize = (fontSize, text, detail) => ({
  width: Math.ceil(
    fontSize *
      (Math.max(text.length, (detail?.length ?? 0) * 0.85) * LETTER_WIDTH +
        (text.length > 2 ? 0.6 : 0.3)),
  ),
  height: Math.ceil(fontSize * (detail ? 2.6 : 1.7)),
});

/** Each box is `{x, y, width, height}`, where `x` and `y` are its centre. */
export const boxesOverlap = (one, other) =>
  Math.abs(one.x - other.x) * 2 < one.width + other.width &&
  Math.abs(one.y - other.y) * 2 < one.height + other.height;

/** `taken` lists the boxes that labels must avoid. */
export const openLabelBoard = (page, taken) => {
  const boxes = [...taken];
  const labels = [];
  const isFree = (x, y, {width, height}) => {
    for (let i = 0; i < boxes.length; i++) {
      const box = boxes[i];
      const across = (box.width + width) / 2 + APART;
      if (
        box.x - x < across &&
        x - box.x < across &&
        Math.abs(box.y - y) < (box.height + height) / 2 + APART
      ) {
        return false;
      }
    }
    return true;
  };

  /** Tries `spotAt(0)`, `spotAt(1)`… and gives the placed label, or null. */
  const place = (label, size, tries, spotAt) => {
    const [halfX, halfY] = [size.width / 2 + 1, size.height / 2 + 1];
    for (let i = 0; i < tries && size.width < page.width; i++) {
      const spot = spotAt(i);
      const x = Math.round(clamp(spot.x, halfX, page.width - halfX));
      const y = Math.round(clamp(spot.y, halfY, page.height - halfY));
      if (isFree(x, y, size)) {
        const placed = Object.assign(label, size, {x, y});
        boxes.push(placed);
        labels.push(placed);
        return placed;
      }
    }
    return null;
  };

  return {labels, place};
};
