// One choice among `options`, `{value, label, count}`, as a line of chips that scrolls or wraps.
import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {paintOf, radius, space} from '~theme';
import {useIsWide} from './Columns';
import {Tappable} from './Tappable';
import {ThemedText} from './ThemedText';

// When scrolling to the selected chip, leave this many points in view to its left.
const PEEK = 120;

export const Chip = ({label, count, selected, ...rest}) => {
  const {fill, edge} = paintOf(usePalette());
  const ink = selected ? 'onSelected' : 'text';
  return (
    <Tappable
      label={count === undefined ? label : `${label}, ${count}`}
      style={styles.target}
      {...rest}>
      <View
        style={[
          styles.chip,
          fill[selected ? 'selected' : 'card'],
          edge[selected ? 'selected' : 'border'],
        ]}>
        <ThemedText variant="label" tone={ink} style={styles.label}>
          {label}
        </ThemedText>
        {count !== undefined && (
          <ThemedText variant="tiny" tone={selected ? ink : 'muted'}>
            {count}
          </ThemedText>
        )}
      </View>
    </Tappable>
  );
};

/** Chips that each do something, wrapped onto as many lines as they need. */
export const ChipLine = ({children}) => (
  <View style={[styles.line, styles.wrapped]}>{children}</View>
);

export const FilterChips = ({label, options, value, onChange, wrap}) => {
  const isWide = useIsWide();
  // Scroll the selected chip into view, for example when Home opens the job list at
  // its last status.
  const scroller = useRef(null);
  const chosen = useRef(null);
  const line = useRef(null);
  useEffect(() => {
    if (scroller.current && chosen.current) {
      chosen.current.measureLayout(line.current, left =>
        scroller.current?.scrollTo({x: Math.max(0, left - PEEK)}),
      );
    }
  }, [value]);

  const chips = (
    <View
      ref={line}
      collapsable={false}
      role="radiogroup"
      aria-label={label}
      style={[styles.line, wrap ? styles.wrapped : styles.inset]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          ref={option.value === value ? chosen : undefined}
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
      ref={scroller}
      horizontal
      // With a mouse, the scroll bar is the only way to reach the last chips.
      showsHorizontalScrollIndicator={isWide}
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
