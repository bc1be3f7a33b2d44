// Where a heading goes so that all of it can be read. It is reckoned from the
// count of letters, because measuring would draw every screen twice.
import {useWindowDimensions} from 'react-native';
import {useTextScale} from '~context/TextScaleContext';
import {lettering, sizes, space} from '~theme';

// Of Poppins, in ems: a little over its mean, since lines end short.
const LETTER = 0.6;
const MOST_LINES_BESIDE = 4;
// Shares of the window's height.
const TALL = 0.2;
const TOWERING = 1 / 3;

const longestWordOf = text =>
  Math.max(...text.split(/\s/).map(word => word.length));

/**
 * `texts` are `[words, variant]`, and `buttons` is how many share their line.
 * `isBelow`: they need a line of their own. `isTall`: they are much to pin. `isTowering`: far too much.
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
      letter: lettering[variant].fontSize * scale * LETTER,
      lineHeight: lettering[variant].lineHeight * scale,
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
  return {isBelow, isTall: share > TALL, isTowering: share > TOWERING};
};
