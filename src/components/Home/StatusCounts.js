// The number of jobs with each status. Tapping a count opens that list.
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  Tappable,
  useIsLargeText,
  usePalette,
  Words,
} from '~components/Common';
import {statusLooks} from '~config/statuses';
import {formatQuantity, JOB_STATUSES} from '~core';
import {useIsOpening} from '~hooks/useSyncState';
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
        <Words variant="strong" tone={count ? tone : 'muted'}>
          {isUnknown ? '…' : formatQuantity(count)}
        </Words>
      </View>
      <Words
        variant="label"
        tone={count ? 'text' : 'muted'}
        style={styles.label}>
        {label}
      </Words>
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
