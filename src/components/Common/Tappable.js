// The base of everything that is tapped: a thumb-sized button that shows the press.
import {Pressable, StyleSheet} from 'react-native';
import {sizes} from '~theme';

export const Tappable = ({label, style, disabled, ...rest}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: sizes.target, minWidth: sizes.target, userSelect: 'none'},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});
