// How much of some long work is done. `share` runs from 0 to 1.
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {paintOf, radius} from '~theme';

/** Rounded down, so that it never says 100 while there is more to do. */
export const percentOf = share => Math.floor(share * 100);

export const ProgressBar = ({label, share}) => {
  const {fill} = paintOf(usePalette());
  const percent = percentOf(share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, fill.border]}>
      <View style={[styles.done, fill.info, {width: `${percent}%`}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: radius.round, overflow: 'hidden'},
  done: {flex: 1, borderRadius: radius.round},
});
