// The room in three dimensions, to check that nothing was missed. A tap opens the face under it.
import TurnLeft from 'lucide-react-native/icons/rotate-ccw';
import TurnRight from 'lucide-react-native/icons/rotate-cw';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {
  IconButton,
  Row,
  Sheet,
  ThemedText,
  usePalette,
} from '~components/Common';
import {
  bestViewpointOf,
  cutawayShapeAt,
  draftOf,
  layOutCutaway,
  VIEWPOINTS,
} from '~core/geometry/editor';
import {ownTouches} from '~patches/ownTouches';
import {radius, textStyles} from '~theme';
import {CutawayDrawing, cutawayColoursOf} from '../CutawayDrawing';

const KEY = [
  {look: 'tiling', colour: 'tile', name: 'Tiled'},
  {look: 'zone', colour: 'secondTile', name: 'Zone'},
  {look: 'bare', colour: 'bare', name: 'Not tiled'},
];

const ColourKey = ({shapes}) => {
  const palette = usePalette();
  const colours = cutawayColoursOf(palette);
  return (
    <Row wrap gap="sm" style={styles.key}>
      {KEY.filter(({look}) => shapes.some(shape => shape.look === look)).map(
        ({colour, name}) => (
          <Row key={name} gap="xs">
            <View
              style={[
                styles.swatch,
                {
                  backgroundColor: colours[colour],
                  borderColor: palette.outline,
                },
              ]}
            />
            <ThemedText variant="tiny">{name}</ThemedText>
          </Row>
        ),
      )}
    </Row>
  );
};

export const CutawaySheet = ({state, moves}) => {
  const area = draftOf(state);
  const [viewpoint, setViewpoint] = useState(() => bestViewpointOf(area));
  const [size, setSize] = useState(null);
  const cutaway = useMemo(
    () =>
      size &&
      layOutCutaway(area, {
        ...size,
        viewpoint,
        fontSize: textStyles.tiny.fontSize,
      }),
    [area, size, viewpoint],
  );
  const turnBy = step =>
    setViewpoint((viewpoint + step + VIEWPOINTS) % VIEWPOINTS);
  const tap = Gesture.Tap()
    .withTestId('cutaway-tap')
    .runOnJS(true)
    .onEnd((point, isDone) => {
      const shape = isDone && cutaway && cutawayShapeAt(cutaway, point);
      if (shape) {
        moves.closeSheet();
        moves.showFace(shape.faceId);
        moves.choose(
          shape.featureId && {kind: 'feature', featureId: shape.featureId},
        );
      }
    });
  return (
    <Sheet
      title="The room"
      subtitle="Tap a wall or a fitting to open it."
      scroll={false}
      onClose={moves.closeSheet}
      footer={
        <Row gap="sm">
          <IconButton
            repeats
            icon={TurnRight}
            label="Turn clockwise"
            onPress={() => turnBy(1)}
          />
          <ColourKey shapes={cutaway?.shapes ?? []} />
          <IconButton
            repeats
            icon={TurnLeft}
            label="Turn anticlockwise"
            onPress={() => turnBy(-1)}
          />
        </Row>
      }>
      <GestureDetector gesture={tap}>
        <View
          ref={ownTouches}
          accessible
          role="img"
          aria-label={`The room from corner ${viewpoint + 1} of ${VIEWPOINTS}. Each wall also has its own tab.`}
          collapsable={false}
          onLayout={({nativeEvent: {layout}}) =>
            setSize({width: layout.width, height: layout.height})
          }
          style={styles.page}>
          {cutaway && (
            <CutawayDrawing cutaway={cutaway} style={styles.drawing} />
          )}
        </View>
      </GestureDetector>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
  drawing: {position: 'absolute', pointerEvents: 'none'},
  key: {flex: 1, justifyContent: 'center'},
  swatch: {
    width: 16,
    height: 16,
    borderWidth: 1,
    borderRadius: radius.small / 2,
  },
});
