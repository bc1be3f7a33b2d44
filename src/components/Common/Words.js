// All text. `variant` names a style in the theme's lettering, and `tone` a colour in its palette.
import {StyleSheet, Text} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {lettering} from '~theme';

export const Words = ({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...rest
}) => {
  const palette = usePalette();
  return (
    <Text
      style={[styles[variant], {color: palette[tone], textAlign: align}, style]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create(lettering);
