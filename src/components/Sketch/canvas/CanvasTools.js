// The buttons along the foot of the canvas, where a thumb rests.
import Cube from 'lucide-react-native/icons/box';
import Redo from 'lucide-react-native/icons/redo-2';
import Scan from 'lucide-react-native/icons/scan';
import Undo from 'lucide-react-native/icons/undo-2';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton, Segments, usePalette} from '~components/Common';
import {radius, sizes, space} from '~theme';

export const TOOLS_HEIGHT = sizes.target + 2 * space.sm;

const SNAPS = [
  {value: 90, label: '90°'},
  {value: 45, label: '45°'},
  {value: 0, label: 'Free'},
];

export const CanvasTools = memo(
  ({history, snap, showsSnap, hasRoom, moves}) => {
    const palette = usePalette();
    const raised = [
      styles.group,
      {backgroundColor: palette.card, boxShadow: palette.shadow},
    ];
    return (
      <View style={styles.tools}>
        <View style={raised}>
          <IconButton
            repeats
            icon={Undo}
            label="Undo"
            disabled={!history.past.length}
            onPress={moves.undo}
          />
          <IconButton
            repeats
            icon={Redo}
            label="Redo"
            disabled={!history.future.length}
            onPress={moves.redo}
          />
        </View>
        {showsSnap && (
          <Segments
            hugs
            label="Snap"
            options={SNAPS}
            value={snap}
            onChange={moves.setSnap}
          />
        )}
        <View style={raised}>
          {hasRoom && !showsSnap && (
            <IconButton
              icon={Cube}
              label="See the room"
              onPress={() => moves.openSheet('cutaway')}
            />
          )}
          <IconButton icon={Scan} label="Fit to screen" onPress={moves.refit} />
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  tools: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    rowGap: space.xs,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  group: {flexDirection: 'row', borderRadius: radius.control},
});
