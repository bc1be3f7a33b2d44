// The base of everything tappable: a full-size touch target with press feedback. A double
// tap counts as one, unless `repeats` is set, as on a keypad key.
import {Pressable, StyleSheet} from 'react-native';
import {oncePerDoubleTap} from '~patches/doubleTaps';
import {pressFixes} from '~patches/pressFixes';
import {sizes} from '~theme';

export const Tappable = ({
  role = 'button',
  label,
  style,
  disabled,
  repeats,
  onPress,
  ...rest
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    onPress={repeats ? onPress : oncePerDoubleTap(onPress)}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressFixes(role)}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: sizes.target, minWidth: sizes.target, userSelect: 'none'},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});
