// A long list, each row on its own card, for a ScreenFrame with `scroll={false}`.
// Rows are recycled, so they must keep no state of their own.
import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {space} from '~theme';
import {Card} from './Card';
import {useFootRoom} from './useFootRoom';

const idOf = item => item.id;
// Left on, it holds the view still and so hides a new first row.
const FOLLOW_TOP = {disabled: true};

export const RecordList = ({
  items,
  renderRow,
  keyOf = idOf,
  header,
  empty,
  ...rest
}) => {
  const paddingBottom = useFootRoom() + space.lg;
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({item}) => (
        <View style={styles.row}>
          <Card rows>{renderRow(item)}</Card>
        </View>
      )}
      ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={{paddingTop: space.xs, paddingBottom}}
      maintainVisibleContentPosition={FOLLOW_TOP}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: space.lg, paddingBottom: space.sm},
});
