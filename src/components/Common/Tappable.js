// The base of everything that is tapped: a thumb-sized button that shows the press.
import {StyleSheet} from 'react-native';
import {Press} from '~native/Press';
import {sizes} from '~theme';

export const Tappable = ({label, style, disabled, ...rest}) => (
  <Press
    role="button"
    aria-label={label}
    disabled={disabled}
    style={[styles.target, style, disabled && styles.disabled]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: sizes.target, minWidth: sizes.target, userSelect: 'none'},
  disabled: {opacity: 0.5},
});
