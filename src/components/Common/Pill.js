// A small tinted label. StatusTag is one for the status of a job, quote or invoice.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {statusLooks} from '~config/statuses';
import {usePalette} from '~context/PaletteContext';
import {paintOf, radius, space} from '~theme';
import {ThemedText} from './ThemedText';

export const Pill = ({label, tone = 'neutral'}) => (
  <View style={[styles.pill, paintOf(usePalette()).fill[`${tone}Tint`]]}>
    <ThemedText variant="tiny" tone={tone}>
      {label}
    </ThemedText>
  </View>
);

export const StatusTag = memo(({status}) => <Pill {...statusLooks[status]} />);

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs - 1,
    borderRadius: radius.round,
  },
});
