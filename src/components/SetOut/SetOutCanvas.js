// One face's set-out, as large as fits. Dragging slides the tiles, and the move is
// saved on release.
import {useMemo, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Card, ThemedText, useIsLargeText} from '~components/Common';
import {drawSetOut, tilingSummary} from '~core/tiling';
import {inThisFrame} from '~patches/inThisFrame';
import {ownTouches} from '~patches/ownTouches';
import {space} from '~theme';
import {scaleToFit} from './fitFace';
import {TileDrawing} from './TileDrawing';
import {drawingCaption} from './wording';

// With large text the caption is one scrolling line, to leave height for the drawing.
const Caption = ({text}) => {
  const words = (
    <ThemedText variant="tiny" tone="muted" align="center">
      {text}
    </ThemedText>
  );
  return useIsLargeText() ? (
    <ScrollView horizontal tabIndex={0} style={styles.caption}>
      {words}
    </ScrollView>
  ) : (
    words
  );
};

export const SetOutCanvas = ({face, tiling, onDrag, onDrop}) => {
  const [box, setBox] = useState(null);
  const touched = useRef(null);
  const drawing = useMemo(() => drawSetOut(face, tiling), [face, tiling]);
  const scale = box && scaleToFit([face], box);

  // Measure from the touch, because a pan's translation leaves out the distance moved
  // before it was recognised.
  const moveOf = ({absoluteX, absoluteY}) => ({
    acrossMm: ((absoluteX - touched.current.absoluteX) / scale) * 1000,
    downMm: ((absoluteY - touched.current.absoluteY) / scale) * 1000,
  });
  const pan = Gesture.Pan()
    .withTestId('set-out-drag')
    .runOnJS(true)
    .enabled(scale > 0)
    .maxPointers(1)
    .minDistance(2)
    .onBegin(event => (touched.current = event))
    .onUpdate(inThisFrame(event => onDrag(moveOf(event))))
    .onEnd((event, isDone) => (isDone ? onDrop(moveOf(event)) : onDrag(null)));

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={pan}>
        <View
          ref={ownTouches}
          accessible
          role="img"
          aria-label={`Tiles on ${face.name}: ${tilingSummary(tiling)}`}
          collapsable={false}
          style={styles.paper}
          onLayout={event => setBox(event.nativeEvent.layout)}>
          {scale > 0 && (
            <View style={styles.drawing}>
              <TileDrawing
                face={face}
                drawing={drawing}
                width={box.width}
                height={box.height}
                scale={scale}
              />
            </View>
          )}
        </View>
      </GestureDetector>
      <Caption text={drawingCaption(drawing, tiling)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1, padding: space.md, gap: space.xs},
  caption: {flexGrow: 0},
  paper: {flex: 1},
  drawing: {position: 'absolute', pointerEvents: 'none'},
});
