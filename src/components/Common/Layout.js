// Spacing without a style sheet. `gap` names a step in the theme's space.
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {paintOf, space} from '~theme';

export const Stack = ({gap = 'md', grow, style, ...rest}) => (
  <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />
);

/**
 * `grow` on a child shares out the width. Use `top` for fields, whose errors appear below them.
 */
export const Row = ({gap = 'md', grow, top, wrap, spread, style, ...rest}) => (
  <View
    style={[
      styles.row,
      gaps[gap],
      grow && styles.grow,
      top && styles.top,
      wrap && styles.wrap,
      spread && styles.spread,
      style,
    ]}
    {...rest}
  />
);

export const Divider = () => (
  <View style={[styles.divider, paintOf(usePalette()).fill.border]} />
);

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, {gap}])),
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  grow: {flex: 1, minWidth: 0},
  top: {alignItems: 'flex-start'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
  divider: {height: 1},
});
