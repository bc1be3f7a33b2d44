// Any number of tiles, of which only those in view are drawn or fetched. It fills its parent.
import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {ListCell} from '~patches/listCell';
import {space} from '~theme';
import {usePhotoColumns} from './PhotoTile';

// By default the list keeps the visible rows in place, which would hide a photo added at the top.
const FOLLOW_TOP = {disabled: true};

export const PhotoGrid = ({items, renderTile, header, empty}) => (
  <FlashList
    data={items}
    numColumns={usePhotoColumns()}
    keyExtractor={({id}) => id}
    CellRendererComponent={ListCell}
    renderItem={({item}) => <View style={styles.cell}>{renderTile(item)}</View>}
    ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
    ListEmptyComponent={empty}
    maintainVisibleContentPosition={FOLLOW_TOP}
    contentContainerStyle={styles.grid}
  />
);

const styles = StyleSheet.create({
  grid: {padding: space.md},
  header: {padding: space.xs},
  cell: {padding: space.xs},
});
