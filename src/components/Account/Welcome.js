// The sign-in screen's header: the app's name over a pattern of tiles.
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Rect} from 'react-native-svg';
import {ThemedText, usePalette} from '~components/Common';
import {column, radius, space} from '~theme';

const TILE = {width: 64, height: 30, joint: 4};
// The number of tiles in each row, counted from the right. The rows are offset like bricks.
const COURSES = [3, 3, 2, 1];
const WIDTH = 3 * (TILE.width + TILE.joint);

const Tiles = () => {
  const {headerButton, accent} = usePalette();
  const {width, height, joint} = TILE;
  return (
    <Svg width={WIDTH} height={COURSES.length * (height + joint)}>
      {COURSES.flatMap((count, course) =>
        Array.from({length: count}, (_, place) => (
          <Rect
            key={`${course} ${place}`}
            x={WIDTH - (place + 1 - (course % 2) / 2) * (width + joint)}
            y={course * (height + joint) - joint}
            width={width}
            height={height}
            rx={4}
            fill={course === 1 && place === 1 ? accent : headerButton}
          />
        )),
      )}
    </Svg>
  );
};

export const Welcome = ({width}) => {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.head, {backgroundColor: usePalette().header}]}>
      <View aria-hidden style={[styles.tiles, {top}]}>
        <Tiles />
      </View>
      <View style={[styles.words, {marginTop: top, maxWidth: width}]}>
        <ThemedText
          variant="display"
          tone="onHeader"
          role="heading"
          aria-level={1}>
          Tiling Quotes
        </ThemedText>
        <ThemedText tone="onHeaderMuted">
          From the tape measure to a paid invoice, with or without signal.
        </ThemedText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  head: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  tiles: {position: 'absolute', right: 0},
  words: {...column, gap: space.xs, padding: space.xl, paddingTop: 104},
});
