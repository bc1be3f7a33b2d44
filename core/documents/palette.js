// Turns one brand colour into every colour that a document uses, so that text
// keeps a contrast of 4.5 whatever the tiler picks.
import {DEFAULT_BRAND_COLOUR} from '../records/types/business.js';

export const WHITE = '#FFFFFF';
const BLACK = '#000000';
const INK = '#1B1F23';
const READABLE = 4.5;
// A fill paler than this is lost against the paper.
const VISIBLE = 1.2;

/** Reads "#1f5f5b", "1F5F5B" or "#196" as people paste them. */
export const parseColour = typed => {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(String(typed).trim())?.[1];
  if (!digits) {
    return {problem: 'Type a colour code of six digits, such as #1F5F5B.'};
  }
  const full = digits.length === 3 ? digits.replace(/./g, '$&$&') : digits;
  return {value: `#${full.toUpperCase()}`};
};

const channelsOf = colour =>
  [1, 3, 5].map(at => parseInt(colour.slice(at, at + 2), 16));

const blend = (from, to, share) => {
  const ends = channelsOf(to);
  const digits = channelsOf(from).map((start, at) =>
    Math.round(start + (ends[at] - start) * share)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
};

const luminanceOf = colour => {
  const [red, green, blue] = channelsOf(colour).map(channel => {
    const level = channel / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** The WCAG ratio, from 1 to 21. */
export const contrastBetween = (one, other) => {
  const levels = [luminanceOf(one) + 0.05, luminanceOf(other) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
};

const darkened = (colour, ground, ratio) => {
  let shade = colour;
  for (let step = 1; contrastBetween(shade, ground) < ratio; step++) {
    shade = blend(colour, BLACK, step / 50);
  }
  return shade;
};

/**
 * `brand` fills, with `onBrand` for the text on it. `accent` is the brand as
 * text, on `paper` or on `tint`.
 */
export const brandPalette = brandColour => {
  const chosen = parseColour(brandColour).value ?? DEFAULT_BRAND_COLOUR;
  const visible = darkened(chosen, WHITE, VISIBLE);
  const takesInk =
    contrastBetween(visible, WHITE) < READABLE &&
    contrastBetween(visible, INK) >= READABLE;
  const brand = takesInk ? visible : darkened(visible, WHITE, READABLE);
  const tint = blend(WHITE, brand, takesInk ? 0.16 : 0.075);
  return {
    paper: WHITE,
    ink: INK,
    muted: '#565E66',
    hair: '#DADDE0',
    good: '#14602F',
    goodTint: '#E6F5EC',
    warning: '#8A3C00',
    warningTint: '#FFF3E0',
    brand,
    onBrand: takesInk ? INK : WHITE,
    accent: darkened(brand, tint, READABLE),
    tint,
    wash: blend(WHITE, brand, 0.42),
  };
};
