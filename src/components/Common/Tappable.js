// The base of everything that is tapped: a thumb-sized button that shows the press.
// A double tap counts as one, except on a key that `repeats`.
import {StyleSheet} from 'react-native';
import {oncePerDoubleTap} from '~native/doubleTaps';
import {Press} from '~native/Press';
import {sizes} from '~theme';

export const Tappable = ({
  label,
  style,
  disabled,
  repeats,
  onPress,
  ...rest
}) => (
  <Press
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={repeats ? onPress : oncePerDoubleTap(onPress)}
    style={[styles.target, style, disabled && styles.disabled]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: sizes.target, minWidth: sizes.target, userSelect: 'none'},
  disabled: {opacity: 0.5},
});
