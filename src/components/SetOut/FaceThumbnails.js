// A zone's largest faces side by side, all to one scale.
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {boundsOf, netAreaOf} from '~core/geometry';
import {drawSetOut} from '~core/tiling';
import {space} from '~theme';
import {countOf} from '~utils/countOf';
import {scaleToFit} from './fitFace';
import {TileDrawing} from './TileDrawing';

const MOST_SHOWN = 4;
const TALLEST = {alone: 230, together: 120};
const MARGINS = 8;

const largestOf = faces => {
  const largest = [...faces]
    .sort((a, b) => netAreaOf(b) - netAreaOf(a))
    .slice(0, MOST_SHOWN);
  return faces.filter(face => largest.includes(face));
};

export const FaceThumbnails = ({faces, tiling}) => {
  const [room, setRoom] = useState(0);
  const shown = useMemo(() => largestOf(faces), [faces]);
  const drawings = useMemo(
    () => shown.map(face => drawSetOut(face, tiling)),
    [shown, tiling],
  );
  const isAlone = shown.length === 1;
  const width = isAlone ? room : Math.floor((room - space.md) / 2);
  const scale = scaleToFit(shown, {
    width,
    height: isAlone ? TALLEST.alone : TALLEST.together,
  });
  return (
    <View
      style={styles.faces}
      onLayout={event => setRoom(event.nativeEvent.layout.width)}>
      {room > 0 &&
        shown.map((face, index) => (
          <View key={face.id} style={{width}}>
            <TileDrawing
              face={face}
              drawing={drawings[index]}
              width={width}
              height={boundsOf(face.points).height * scale + MARGINS}
              scale={scale}
            />
            {!isAlone && (
              <ThemedText
                variant="tiny"
                tone="muted"
                align="center"
                numberOfLines={1}>
                {face.name}
              </ThemedText>
            )}
          </View>
        ))}
      {faces.length > shown.length && (
        <ThemedText
          variant="tiny"
          tone="muted"
          align="center"
          style={styles.more}>
          and {countOf(faces.length - shown.length, 'smaller face')}
        </ThemedText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  faces: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.md,
    rowGap: space.sm,
  },
  more: {width: '100%'},
});
