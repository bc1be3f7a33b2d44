// Two stacks: side by side on a tablet or at a desk, and one above the other on a phone.
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsLargeText} from '~context/TextScaleContext';
import {sizes, space} from '~theme';

// With large text, two columns need a window 1.5 times as wide.
export const useIsWide = () =>
  useWindowDimensions().width >=
  sizes.wideWindow * (useIsLargeText() ? 1.5 : 1);

/** True in a wide landscape window, where a drawing has room for a panel beside it. */
export const useIsOnItsSide = () => {
  const {width, height} = useWindowDimensions();
  return useIsWide() && width > height;
};

export const Columns = ({children}) => (
  <View style={useIsWide() ? styles.abreast : styles.stacked}>{children}</View>
);

export const Column = ({children}) => (
  <View style={[styles.stacked, useIsWide() && styles.half]}>{children}</View>
);

const styles = StyleSheet.create({
  abreast: {flexDirection: 'row', alignItems: 'flex-start', gap: space.xl},
  stacked: {gap: space.lg},
  half: {flex: 1, minWidth: 0},
});
