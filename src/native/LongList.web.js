// The part of FlashList that the app uses. FlashList itself lays a browser's page
// out five times before its first frame; here rows flow, and are measured afterwards.
import {measureElement, useVirtualizer} from '@tanstack/react-virtual';
import {memo, useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useHasOpened} from '~utils/useHasOpened';

const USUAL_ROW = 100;
const SHORTEST_HEADER = 100;

// Until the browser reports a row's height, asking for it would lay the page out.
const heightOf = (row, change, list) =>
  change
    ? measureElement(row, change, list)
    : (list.itemSizeCache.get(Number(row.dataset.index)) ?? USUAL_ROW);

export const LongList = ({
  ref,
  data,
  renderItem,
  numColumns = 1,
  ListHeaderComponent: header,
  ListEmptyComponent: empty,
  contentContainerStyle,
}) => {
  const scroller = useRef(null);
  // Finding its place would lay the page out, and draw the rows again, before the first frame.
  const hasOpened = useHasOpened();
  const headerRows = header ? 1 : 0;
  const list = useVirtualizer({
    count: headerRows + Math.ceil(data.length / numColumns),
    getScrollElement: () => (hasOpened ? scroller.current : null),
    estimateSize: () => USUAL_ROW,
    initialRect: {width: innerWidth, height: innerHeight - SHORTEST_HEADER},
    measureElement: heightOf,
    useFlushSync: false,
  });
  useImperativeHandle(ref, () => ({
    getAbsoluteLastScrollOffset: () => list.scrollOffset,
    scrollToOffset: ({offset}) => list.scrollToOffset(offset),
  }));

  // Keyed by their place, rows are recycled through a search.
  const cellsOf = row => {
    const from = (row - headerRows) * numColumns;
    return data
      .slice(from, from + numColumns)
      .map((item, at) => <Cell key={at} {...{item, renderItem}} />);
  };
  const rows = list.getVirtualItems();
  const grid = {
    display: 'grid',
    gridTemplateColumns: `repeat(${numColumns}, minmax(0, 1fr))`,
  };
  const room = {
    paddingTop: rows.at(0)?.start,
    paddingBottom: list.getTotalSize() - (rows.at(-1)?.end ?? 0),
  };
  return (
    <View ref={scroller} style={styles.scroller}>
      <View style={contentContainerStyle}>
        <div style={room}>
          {rows.map(({index}) => (
            <div
              key={index}
              ref={hasOpened ? list.measureElement : null}
              data-index={index}
              style={grid}>
              {index < headerRows ? header : cellsOf(index)}
            </div>
          ))}
        </div>
        {data.length === 0 && empty}
      </View>
    </View>
  );
};

const Cell = memo(({item, renderItem}) => renderItem({item}));

const styles = StyleSheet.create({
  // The list keeps its own place when a row above turns out taller.
  scroller: {flex: 1, overflowY: 'auto', overflowAnchor: 'none'},
});
