// The full-screen editor for a zone's set-out. It is a modal over Price this area, so that
// it can edit choices that are not saved yet.
import RotateCw from 'lucide-react-native/icons/rotate-cw-square';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  ActionButton,
  FilterChips,
  Row,
  ScreenFrame,
  Stack,
  ThemedText,
  ToastHost,
  useIsLargeText,
  useIsOnItsSide,
} from '~components/Common';
import {TILE_PATTERNS, tilingSummary} from '~core/tiling';
import {useSetOut} from '~hooks/pricing/useSetOut';
import {sizes, space} from '~theme';
import {AvoidSliversButton} from './AvoidSliversButton';
import {NudgeButtons} from './NudgeButtons';
import {SetOutCanvas} from './SetOutCanvas';
import {StartButtons} from './StartButtons';
import {TileCounts} from './TileCounts';
import {faceLabel} from './wording';

const Labelled = ({label, children}) => (
  <Stack gap="xs" style={styles.inset}>
    <ThemedText variant="label">{label}</ThemedText>
    {children}
  </Stack>
);

export const SetOutEditor = ({
  zone,
  tiling: opened,
  onChange,
  onUndo,
  onClose,
}) => {
  const {faces} = zone;
  const setOut = useSetOut(faces, opened, onChange);
  const {tiling, face, counts} = setOut;
  const isAtSide = useIsOnItsSide();
  // With large text, Avoid slivers moves out of the footer, where it would take a second
  // row from the drawing.
  const isLarge = useIsLargeText();
  const avoid = counts.slivers > 0 && (
    <AvoidSliversButton
      faces={faces}
      tiling={tiling}
      onChange={setOut.change}
      onUndo={onUndo}
    />
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Set-out"
      onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <ScreenFrame
          title="Set-out"
          subtitle={`${tilingSummary(tiling)} · ${zone.name}`}
          onBack={onClose}
          tools={[
            {
              icon: RotateCw,
              label: 'Turn the tiles',
              repeats: true,
              onPress: setOut.turn,
            },
          ]}
          scroll={false}
          isDrawing
          wide={isAtSide}
          footer={
            <Row gap="sm">
              {!isLarge && avoid}
              <ActionButton grow label="Done" onPress={onClose} />
            </Row>
          }>
          {faces.length > 1 && (
            <FilterChips
              label="Face"
              options={faces.map((each, index) => ({
                value: each.id,
                label: faceLabel(each, counts.sliversByFace[index]),
              }))}
              value={face.id}
              onChange={setOut.showFace}
            />
          )}
          <View style={[styles.fill, isAtSide && styles.abreast]}>
            <View
              style={[
                styles.canvas,
                (faces.length === 1 || isAtSide) && styles.first,
              ]}>
              <SetOutCanvas
                face={face}
                tiling={tiling}
                onDrag={setOut.drag}
                onDrop={setOut.move}
              />
              {/* Every other part of this screen is a control. */}
              <ToastHost inSheet position="top" topOffset={space.sm} />
            </View>
            <ScrollView
              style={isAtSide ? styles.side : styles.controls}
              contentContainerStyle={styles.controlsBody}>
              <Stack gap="sm" style={styles.inset}>
                <TileCounts counts={counts} tiling={tiling} />
                {isLarge && avoid}
              </Stack>
              <Stack gap="sm" style={styles.moves}>
                <Labelled label="Start from">
                  <StartButtons
                    value={setOut.start}
                    onChange={setOut.startFrom}
                  />
                </Labelled>
                <Labelled
                  label={
                    faces.length > 1
                      ? 'Drag or move: courses stay level'
                      : 'Drag the tiles, or move them'
                  }>
                  <NudgeButtons
                    onMove={setOut.move}
                    onlySideways={face.isReturn}
                  />
                </Labelled>
              </Stack>
              <FilterChips
                label="Pattern"
                options={TILE_PATTERNS}
                value={tiling.pattern}
                onChange={setOut.choosePattern}
              />
            </ScrollView>
          </View>
        </ScreenFrame>
      </GestureHandlerRootView>
    </Modal>
  );
};

// The drawing's height must not depend on the text below it, which changes during a drag.
const styles = StyleSheet.create({
  fill: {flex: 1},
  canvas: {flex: 1, paddingHorizontal: space.lg},
  first: {paddingTop: space.md},
  controls: {flexGrow: 0, height: 312, maxHeight: '52%'},
  abreast: {flexDirection: 'row', paddingBottom: space.md},
  side: {flexGrow: 0, width: sizes.sidePanel},
  controlsBody: {paddingTop: space.md},
  moves: {paddingTop: space.sm},
  inset: {paddingHorizontal: space.lg},
});
