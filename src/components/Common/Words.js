// The component for all text. `variant` names one of the theme's text styles, and `tone` a colour
// in its palette. It follows the user's text size, up to `maxFontSizeMultiplier` if that is given.
import {StyleSheet, Text} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {
  useIsLargeText,
  useTextLimit,
  useTextScale,
} from '~context/TextScaleContext';
import {followingTextSize} from '~native/textSize';
import {lettering, paintOf} from '~theme';

// Display text is already twice the body size. Any larger, and a price could wrap.
const LARGEST_DISPLAY = 1.25;

export const Words = ({
  variant = 'body',
  tone = 'text',
  align,
  style,
  numberOfLines,
  maxFontSizeMultiplier = variant === 'display' ? LARGEST_DISPLAY : undefined,
  ...rest
}) => {
  const limit = useTextLimit();
  const most = maxFontSizeMultiplier ?? limit;
  const isCapped = useTextScale() > most;
  // Large text ignores `numberOfLines`, which would cut off most of it.
  const ignoresLineLimit = useIsLargeText() && !maxFontSizeMultiplier;
  return (
    <Text
      style={[
        styles[variant],
        isCapped && followingTextSize(lettering[variant], most),
        paintOf(usePalette()).ink[tone],
        styles[align],
        style,
      ]}
      maxFontSizeMultiplier={most}
      numberOfLines={ignoresLineLimit ? undefined : numberOfLines}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  ...Object.fromEntries(
    Object.entries(lettering).map(([variant, style]) => [
      variant,
      {...style, ...followingTextSize(style)},
    ]),
  ),
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
