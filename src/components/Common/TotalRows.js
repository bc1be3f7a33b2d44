// Sums under a document. A row is `{label, amount}` or `{label, value}`; the last is tinted.
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {useIsLargeText} from '~context/TextScaleContext';
import {formatMoney} from '~core/money';
import {radius, space} from '~theme';
import {ThemedText} from './ThemedText';

export const TotalRows = ({rows, currency}) => {
  const backgroundColor = usePalette().warningTint;
  const isLarge = useIsLargeText();
  const shown = rows.filter(Boolean);
  return (
    <View>
      {shown.map(({label, amount, value, strong}, index) => {
        const isLast = index === shown.length - 1;
        const text = value ?? formatMoney(amount, currency);
        const variant = strong ? 'strong' : 'body';
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${label} ${text}`}
            style={[styles.row, isLast && [styles.last, {backgroundColor}]]}>
            <ThemedText
              variant={isLast ? 'strong' : variant}
              tone={isLast || strong ? 'text' : 'muted'}
              style={isLarge ? styles.wholeLabel : styles.label}>
              {label}
            </ThemedText>
            <ThemedText variant={isLast ? 'heading' : variant}>
              {text}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  last: {
    marginTop: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  label: {flex: 1},
  wholeLabel: {flexGrow: 1, flexShrink: 1},
});
