// All text. `variant` names a style in the theme's lettering, and `tone` a colour in its palette.
import {StyleSheet, Text} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {lettering, paintOf} from '~theme';

export const Words = ({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...rest
}) => (
  <Text
    style={[
      styles[variant],
      paintOf(usePalette()).ink[tone],
      styles[align],
      style,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  ...lettering,
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
