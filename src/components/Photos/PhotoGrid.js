// Any number of tiles, of which only those in view are drawn or fetched. It fills its parent.
import {StyleSheet, View} from 'react-native';
import {LongList} from '~native/LongList';
import {space} from '~theme';
import {usePhotoColumns} from './PhotoTile';

// By default the list keeps the visible rows in place, which would hide a photo added at the top.
const FOLLOW_TOP = {disabled: true};

export const PhotoGrid = ({items, renderTile, header, empty}) => (
  <LongList
    data={items}
    numColumns={usePhotoColumns()}
    keyExtractor={({id}) => id}
    renderItem={({item}) => <View style={styles.cell}>{renderTile(item)}</View>}
    ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
    ListEmptyComponent={empty}
    maintainVisibleContentPosition={FOLLOW_TOP}
    contentContainerStyle={styles.grid}
  />
);

const styles = StyleSheet.create({
  grid: {padding: space.md},
  // A browser lays each row out as a grid.
  header: {padding: space.xs, gridColumn: '1 / -1'},
  cell: {padding: space.xs},
});
