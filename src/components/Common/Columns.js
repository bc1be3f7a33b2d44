// Two stacks: side by side on a desk or a tablet on its side, and one above the other on a phone.
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {sizes, space} from '~theme';

export const useIsWide = () => useWindowDimensions().width >= sizes.wideWindow;

export const Columns = ({children}) => (
  <View style={useIsWide() ? styles.abreast : styles.stacked}>{children}</View>
);

export const Column = ({children}) => (
  <View style={[styles.stacked, useIsWide() && styles.half]}>{children}</View>
);

const styles = StyleSheet.create({
  abreast: {flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl},
  stacked: {gap: space.lg},
  half: {flex: 1, minWidth: 0},
});
