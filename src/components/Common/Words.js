// All text. `variant` names a style in the theme's lettering, and `tone` a colour in its palette.
// It follows the user's text size, up to `maxFontSizeMultiplier` where it must fit a fixed place.
import {StyleSheet, Text} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {
  useIsLargeText,
  useTextLimit,
  useTextScale,
} from '~context/TextScaleContext';
import {followingTextSize} from '~native/textSize';
import {lettering, paintOf} from '~theme';

// It starts at twice the size of the body, and a price must not break in two.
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
  // So few large words fit a line that a limit would cut off most of them.
  const runsOn = useIsLargeText() && !maxFontSizeMultiplier;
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
      numberOfLines={runsOn ? undefined : numberOfLines}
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
