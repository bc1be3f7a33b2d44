// The words and figures on a plan.
import {boxesOverlap} from '../../geometry/plan/labelBoard.js';
import {boxAround} from '../../geometry/plan/view.js';
import {markup} from '../markup.js';
import {textWidth} from '../type/measure.js';
import {TYPE} from '../type/styles.js';

export const FONT_SIZE = 9.5;
const NOTE_SIZE = 8.4;
const DETAIL_SIZE = 7.5;

const widthAt = (size, words) =>
  (textWidth('label', words ?? '') * size) / TYPE.label.size;

const inkOf = ({text, detail}) => ({
  width:
    Math.ceil(
      Math.max(widthAt(NOTE_SIZE, text), widthAt(DETAIL_SIZE, detail)),
    ) + 2,
  height: detail ? 19 : 11,
});

/**
 * A name that its own outline would strike through goes above it, or below, or
 * where neither has room is left off.
 */
export const clearedLabels = ({labels, view}, {features}) => {
  const placed = [...labels];
  labels.forEach((label, at) => {
    const feature = features.find(({id}) => label.key === `name:${id}`);
    if (!feature) {
      return;
    }
    const outline = boxAround(view, feature.points);
    const ink = {...label, ...inkOf(label)};
    const fits = ink.width <= outline.width && ink.height + 2 <= outline.height;
    if (!fits && boxesOverlap(ink, outline)) {
      const reach = (outline.height + ink.height) / 2 + 2;
      placed[at] = null;
      placed[at] = [outline.y - reach, outline.y + reach]
        .map(y => ({...ink, y: Math.round(y)}))
        .find(
          moved =>
            moved.y > ink.height &&
            !placed.some(other => other && boxesOverlap(other, moved)),
        );
    }
  });
  return placed.filter(Boolean);
};

/** Clears the joints from behind words that lie on the tiles. */
export const backingOf = label => {
  const {width, height} = inkOf(label);
  return markup`<rect x="${label.x - width / 2}" y="${label.y - height / 2}" width="${width}" height="${height}" rx="2" fill="#fff"/>`;
};

export const labelOf = ({kind, text, detail, x, y}) => {
  const size = kind === 'edge' ? FONT_SIZE : NOTE_SIZE;
  const baseline = y + (detail ? -1.5 : 3);
  const ink = kind === 'corner' ? 'accent' : 'ink';
  const weight = kind === 'name' || kind === 'corner' ? 600 : 400;
  return markup`<text x="${x}" y="${baseline}" font-size="${size}" font-weight="${weight}" style="fill:var(--${ink})">${text}</text>${
    detail &&
    markup`<text x="${x}" y="${baseline + 8.5}" font-size="${DETAIL_SIZE}" style="fill:var(--muted)">${detail}</text>`
  }`;
};
