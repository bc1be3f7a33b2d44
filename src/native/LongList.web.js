// FlashList lays a browser's page out five times before its first frame, so the
// browser has FlatList. Rows are keyed by their place, which recycles them
// through a search as FlashList does.
import {useImperativeHandle, useRef} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';

// Enough rows of two lines to fill a window under its header.
const WINDOW_PER_ROW = 90;

const placeOf = (_, place) => String(place);

// FlashList shares out the width itself.
const inColumn = (renderItem, columns) => cell => (
  <View style={{width: `${100 / columns}%`}}>{renderItem(cell)}</View>
);

export const LongList = ({
  ref,
  keyExtractor,
  drawDistance,
  renderItem,
  ...rest
}) => {
  const list = useRef(null);
  const offset = useRef(0);
  useImperativeHandle(
    ref,
    () => ({
      getAbsoluteLastScrollOffset: () => offset.current,
      scrollToOffset: to => list.current.scrollToOffset(to),
    }),
    [],
  );
  return (
    <FlatList
      ref={list}
      keyExtractor={placeOf}
      initialNumToRender={Math.floor(
        useWindowDimensions().height / WINDOW_PER_ROW,
      )}
      renderItem={
        rest.numColumns ? inColumn(renderItem, rest.numColumns) : renderItem
      }
      windowSize={2}
      onScroll={({nativeEvent}) =>
        (offset.current = nativeEvent.contentOffset.y)
      }
      {...rest}
    />
  );
};
