// The component for all text. `variant` names one of the theme's text styles, and `tone` a colour
// in its palette. It follows the user's text size, up to `maxFontSizeMultiplier` if that is given.
import {StyleSheet, Text} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {
  useIsLargeText,
  useTextLimit,
  useTextScale,
} from '~context/TextScaleContext';
import {withNamesIsolated} from '~core/utils';
import {followingTextSize} from '~native/textSize';
import {paintOf, textStyles} from '~theme';

// Display text is already twice the body size. Any larger, and a price could wrap.
const LARGEST_DISPLAY = 1.25;

const isText = child => ['string', 'number'].includes(typeof child);

// In JSX such as `Hello {name}`, the name is a separate child, so join the children first.
const inReadingOrder = children => {
  if (Array.isArray(children)) {
    return children.every(isText)
      ? withNamesIsolated(children.join(''))
      : children;
  }
  return typeof children === 'string' ? withNamesIsolated(children) : children;
};

export const ThemedText = ({
  variant = 'body',
  tone = 'text',
  align,
  style,
  children,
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
        isCapped && followingTextSize(textStyles[variant], most),
        paintOf(usePalette()).ink[tone],
        styles[align],
        style,
      ]}
      maxFontSizeMultiplier={most}
      numberOfLines={ignoresLineLimit ? undefined : numberOfLines}
      {...rest}>
      {inReadingOrder(children)}
    </Text>
  );
};

const styles = StyleSheet.create({
  ...Object.fromEntries(
    Object.entries(textStyles).map(([variant, style]) => [
      variant,
      {...style, ...followingTextSize(style)},
    ]),
  ),
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
