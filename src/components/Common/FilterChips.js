// One choice among `options`, `{value, label, count}`, as a line of chips that scrolls or wraps.
import {ScrollView, StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {radius, space} from '~theme';
import {Tappable} from './Tappable';
import {Words} from './Words';

export const Chip = ({label, count, selected, ...rest}) => {
  const palette = usePalette();
  const ink = selected ? 'onSelected' : 'text';
  return (
    <Tappable
      label={count === undefined ? label : `${label}, ${count}`}
      style={styles.target}
      {...rest}>
      <View
        style={[
          styles.chip,
          {
            backgroundColor: selected ? palette.selected : palette.card,
            borderColor: selected ? palette.selected : palette.border,
          },
        ]}>
        <Words variant="label" tone={ink} style={styles.label}>
          {label}
        </Words>
        {count !== undefined && (
          <Words variant="tiny" tone={selected ? ink : 'muted'}>
            {count}
          </Words>
        )}
      </View>
    </Tappable>
  );
};

export const FilterChips = ({label, options, value, onChange, wrap}) => {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.line, wrap ? styles.wrapped : styles.inset]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          label={option.label}
          count={option.count}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return wrap ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}>
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  line: {flexDirection: 'row', columnGap: space.sm},
  wrapped: {flexWrap: 'wrap'},
  inset: {paddingHorizontal: space.lg, paddingVertical: space.sm},
  target: {justifyContent: 'center', maxWidth: '100%'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 40,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});
