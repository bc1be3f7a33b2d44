// An on/off switch. The whole row is the touch target, since the switch alone is too small.
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {paintOf, radius, space} from '~theme';
import {Tappable} from './Tappable';
import {ThemedText} from './ThemedText';

export const SwitchRow = ({label, hint, value, onChange, disabled}) => {
  const {fill} = paintOf(usePalette());
  return (
    <Tappable
      role="switch"
      label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.words}>
        <ThemedText variant="label">{label}</ThemedText>
        {hint ? (
          <ThemedText variant="small" tone="muted">
            {hint}
          </ThemedText>
        ) : null}
      </View>
      <View
        style={[
          styles.track,
          value && styles.on,
          value ? fill.selected : fill.outline,
        ]}>
        <View style={[styles.thumb, fill.card]} />
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
  track: {width: 50, padding: 3, borderRadius: radius.round},
  on: {alignItems: 'flex-end'},
  thumb: {width: 24, height: 24, borderRadius: radius.round},
});
