// The number of jobs with each status. Tapping a count opens that list.
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  Tappable,
  ThemedText,
  useIsLargeText,
  usePalette,
} from '~components/Common';
import {statusLooks} from '~config/statuses';
import {JOB_STATUSES} from '~core/jobs';
import {formatQuantity} from '~core/money';
import {useIsOpening} from '~hooks/sync/useSyncState';
import {radius, space, tintOf} from '~theme';

const StatusCount = memo(({status, count}) => {
  const navigation = useNavigation();
  const palette = usePalette();
  // The paid and lost counts are incomplete until the past jobs have loaded.
  const isUnknown = useIsOpening() && ['paid', 'lost'].includes(status);
  const isLarge = useIsLargeText();
  const {label, tone} = statusLooks[status];
  return (
    <Tappable
      onPress={() => navigation.navigate('Jobs', {status})}
      style={[styles.cell, isLarge && styles.alone]}>
      <View
        style={[
          styles.count,
          {
            backgroundColor: count ? tintOf(palette, tone) : palette.ground,
          },
        ]}>
        <ThemedText variant="strong" tone={count ? tone : 'muted'}>
          {isUnknown ? '…' : formatQuantity(count)}
        </ThemedText>
      </View>
      <ThemedText
        variant="label"
        tone={count ? 'text' : 'muted'}
        style={styles.label}>
        {label}
      </ThemedText>
    </Tappable>
  );
});

export const StatusCounts = ({counts}) => (
  <Card style={styles.grid}>
    {JOB_STATUSES.map(status => (
      <StatusCount key={status} status={status} count={counts[status]} />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.sm},
  cell: {
    width: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  alone: {width: '100%'},
  count: {
    minWidth: 36,
    alignItems: 'center',
    padding: space.xs + 2,
    borderRadius: radius.small,
  },
  label: {flex: 1},
});
