// What every field has: its label above, and below it a hint or else its problem.
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {useIsLargeText} from '~context/TextScaleContext';
import {paintOf, radius, sizes, space} from '~theme';
import {Chip} from '../FilterChips';
import {Row} from '../Layout';
import {ThemedText} from '../ThemedText';

/** The outline of a field's control. */
export const useBoxStyle = ({problem, isFocused}) => {
  const palette = usePalette();
  const {fill, edge} = paintOf(palette);
  const resting = isFocused ? 'info' : 'outline';
  const tone = problem ? 'error' : resting;
  return [
    styles.box,
    fill.card,
    edge[tone],
    isFocused && {boxShadow: `0px 0px 0px 1px ${palette[tone]}`},
  ];
};

export const FieldFrame = ({
  label,
  hint,
  problem,
  offers = [],
  onOffer,
  grow,
  frameRef,
  children,
}) => (
  <View
    ref={frameRef}
    collapsable={false}
    style={[
      styles.frame,
      grow && styles.grow,
      useIsLargeText() && grow && styles.alone,
    ]}>
    {label ? <ThemedText variant="label">{label}</ThemedText> : null}
    {children}
    {problem || hint ? (
      <ThemedText
        variant="small"
        tone={problem ? 'error' : 'muted'}
        role={problem ? 'alert' : undefined}>
        {problem || hint}
      </ThemedText>
    ) : null}
    {offers.length > 0 && (
      <Row wrap gap="sm">
        {offers.map(offer => (
          <Chip
            key={offer.label}
            selected
            label={offer.label}
            onPress={() => onOffer(offer)}
          />
        ))}
      </Row>
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: {gap: space.xs},
  grow: {flex: 1, minWidth: 0},
  alone: {minWidth: '100%'},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.input,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
