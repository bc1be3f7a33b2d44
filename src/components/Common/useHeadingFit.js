// Decides where a heading fits. Its size is estimated from the number of characters,
// because measuring it would render every screen twice.
import {useWindowDimensions} from 'react-native';
import {useTextScale} from '~context/TextScaleContext';
import {sizes, space, textStyles} from '~theme';

// The width of a Poppins character in ems. It is a little over the average, since wrapped
// lines end early.
const LETTER = 0.6;
const MOST_LINES_BESIDE = 4;
// Fractions of the window's height.
const TALL = 0.2;
const VERY_TALL = 1 / 3;

const longestWordOf = text =>
  Math.max(...text.split(/\s/).map(word => word.length));

/**
 * `texts` are `[text, variant]` pairs, and `buttons` is how many buttons share their row. Returns:
 * - `isBelow`: the text must go below the buttons.
 * - `isTall`: it is too tall to pin above a scrolling body.
 * - `isVeryTall`: it is too tall even above a body that does not scroll.
 */
export const useHeadingFit = (texts, buttons, widest = sizes.column) => {
  const window = useWindowDimensions();
  const scale = useTextScale();
  const across = Math.min(window.width, widest) - 2 * space.lg;
  const beside = across - buttons * (sizes.target + space.xs);
  const parts = texts
    .filter(([words]) => words && typeof words === 'string')
    .map(([words, variant]) => ({
      words,
      letter: textStyles[variant].fontSize * scale * LETTER,
      lineHeight: textStyles[variant].lineHeight * scale,
    }));
  const total = amountOf =>
    parts.reduce((sum, part) => sum + amountOf(part), 0);
  const linesOf = ({words, letter}, width) =>
    Math.ceil((words.length * letter) / width);

  const isBelow =
    buttons > 0 &&
    (parts.some(({words, letter}) => longestWordOf(words) * letter > beside) ||
      total(part => linesOf(part, beside)) > MOST_LINES_BESIDE);
  const height =
    total(part => linesOf(part, isBelow ? across : beside) * part.lineHeight) +
    (isBelow ? sizes.target : 0);
  const share = height / window.height;
  return {isBelow, isTall: share > TALL, isVeryTall: share > VERY_TALL};
};
