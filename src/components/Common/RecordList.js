// A long list with each row on a card, for a ScreenFrame with `scroll={false}`. Rows are
// recycled, so they must keep no state of their own. It scrolls to the top when `topWhen`
// (a search or a filter) changes. Memoise `renderRow`, so that only changed rows re-render.
import {FlashList} from '@shopify/flash-list';
import {useCallback, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListCell} from '~patches/listCell';
import {space} from '~theme';
import {Card} from './Card';
import {useBottomInset} from './useBottomInset';

const idOf = item => item.id;
// By default the list keeps the visible rows in place, which would hide a row added at the top.
const FOLLOW_TOP = {disabled: true};
const DRAWN_AHEAD = 120;

export const RecordList = ({
  items,
  renderRow,
  keyOf = idOf,
  header,
  empty,
  topWhen,
  underChips,
  ...rest
}) => {
  const paddingBottom = useBottomInset() + space.lg;
  const paddingTop = underChips ? 0 : space.lg;
  const list = useRef(null);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset() > 0) {
      list.current.scrollToOffset({offset: 0, animated: false});
    }
  }, [topWhen]);
  const renderItem = useCallback(
    ({item}) => (
      <Card rows style={styles.row}>
        {renderRow(item)}
      </Card>
    ),
    [renderRow],
  );
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      drawDistance={DRAWN_AHEAD}
      ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={{paddingTop, paddingBottom}}
      maintainVisibleContentPosition={FOLLOW_TOP}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  row: {marginHorizontal: space.lg, marginBottom: space.sm},
});
