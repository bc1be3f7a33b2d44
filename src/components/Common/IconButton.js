// A square button with an icon alone; `label` is what a screen reader says.
import {StyleSheet} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {paintOf, radius} from '~theme';
import {ThemedIcon} from './ThemedIcon';
import {Tappable} from './Tappable';
import {usePress} from './usePress';

const KINDS = {
  plain: {fill: 'clear', ink: 'text'},
  tinted: {fill: 'infoTint', ink: 'info'},
  main: {fill: 'accent', ink: 'onAccent'},
  danger: {fill: 'clear', ink: 'error'},
  header: {fill: 'headerButton', ink: 'onHeader'},
};

export const IconButton = ({icon, kind = 'plain', onPress, style, ...rest}) => {
  const palette = usePalette();
  const [press] = usePress(onPress);
  const {fill, ink} = KINDS[kind];
  return (
    <Tappable
      onPress={press}
      style={[styles.button, paintOf(palette).fill[fill], style]}
      {...rest}>
      <ThemedIcon icon={icon} tone={ink} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
