// A segmented control for two to four `options`, `{value, label}`. With `hugs` it is only
// as wide as its labels. That turns off equal widths, which Yoga would collapse to nothing.
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {useIsLargeText} from '~context/TextScaleContext';
import {paintOf, radius, space} from '~theme';
import {Tappable} from './Tappable';
import {ThemedText} from './ThemedText';

// The most characters that fit across a small phone in equal segments. Beyond that, each
// segment is sized to its label.
const EVEN_FIT = 22;

export const Segments = ({label, options, value, onChange, disabled, hugs}) => {
  const {fill} = paintOf(usePalette());
  const isLarge = useIsLargeText();
  const isEven =
    !isLarge &&
    !hugs &&
    options.every(option => option.label.length * options.length <= EVEN_FIT);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isLarge && styles.wrapping, fill.neutralTint]}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isEven && styles.even,
              isChosen && fill.selected,
            ]}>
            <ThemedText
              variant="label"
              tone={isChosen ? 'onSelected' : 'neutral'}
              align="center">
              {option.label}
            </ThemedText>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radius.control},
  wrapping: {flexWrap: 'wrap'},
  even: {flexBasis: 0},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
});
