// Everything that can be added to a floor or a wall, grouped as a tiler would look for it.
import Armchair from 'lucide-react-native/icons/armchair';
import Bath from 'lucide-react-native/icons/bath';
import Box from 'lucide-react-native/icons/box';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Circle from 'lucide-react-native/icons/circle';
import Columns from 'lucide-react-native/icons/columns-3';
import Door from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import AppWindow from 'lucide-react-native/icons/grid-2x2';
import Ledge from 'lucide-react-native/icons/panel-bottom';
import Stub from 'lucide-react-native/icons/panel-left';
import Pencil from 'lucide-react-native/icons/pencil-line';
import Plug from 'lucide-react-native/icons/plug';
import Oblong from 'lucide-react-native/icons/rectangle-horizontal';
import Upright from 'lucide-react-native/icons/rectangle-vertical';
import Strip from 'lucide-react-native/icons/rows-3';
import Shower from 'lucide-react-native/icons/shower-head';
import Square from 'lucide-react-native/icons/square';
import Subtract from 'lucide-react-native/icons/square-minus';
import Quadrant from 'lucide-react-native/icons/square-round-corner';
import Niche from 'lucide-react-native/icons/square-square';
import {StyleSheet, View} from 'react-native';
import {
  Sheet,
  Tappable,
  ThemedIcon,
  ThemedText,
  useIsLargeText,
  usePalette,
} from '~components/Common';
import {draftOf, faceOf, FEATURE_KINDS, wallsOn} from '~core/geometry/editor';
import {radius, space} from '~theme';

const GROUPS = {
  Fittings: {
    bath: Bath,
    tray: Shower,
    quadrant: Quadrant,
    units: Columns,
    island: Oblong,
  },
  'In a wall': {
    door: Door,
    window: AppWindow,
    niche: Niche,
    socket: Plug,
    room: DoorOpen,
  },
  'Built in, with faces to tile': {
    boxing: Box,
    bench: Armchair,
    ledge: Ledge,
    stub: Stub,
    halfWall: BrickWall,
    column: Upright,
    pillar: Circle,
  },
  'Take off the area': {box: Subtract, drawn: Pencil},
  'A second tile': {
    round: Strip,
    strip: Strip,
    enclosure: Shower,
    panel: Square,
    drawnZone: Pencil,
  },
};

const LABELS = {
  drawn: 'Draw a shape',
  drawnZone: 'Draw a zone',
  room: 'Next room',
  round: 'Strip round the room',
};

const FROM_THE_PLAN = ['door', 'window', 'niche', 'room'];

// The move that adds it to this drawing, or null where it does not apply.
const moveFor = (kind, draft, face, moves) => {
  const isFloor = face.surface === 'floor';
  if (kind === 'round') {
    const walls = wallsOn(draft, faceOf(draft, face.floorId ?? face.id));
    return walls.filter(wall => wall.isTiled).length > 1
      ? moves.stripRound
      : null;
  }
  const preset = FEATURE_KINDS[kind];
  if (isFloor && (FROM_THE_PLAN.includes(kind) || preset.goesOnWall)) {
    return moves.pickWall;
  }
  if (!preset?.surfaces.includes(face.surface)) {
    return null;
  }
  return preset.shape === 'drawn' ? moves.startTrail : moves.dropFeature;
};

const Choice = ({icon, label, onPress}) => (
  <Tappable
    label={label}
    onPress={onPress}
    style={[styles.cell, useIsLargeText() && styles.large]}>
    <View style={[styles.tile, {backgroundColor: usePalette().neutralTint}]}>
      <ThemedIcon icon={icon} />
      <ThemedText variant="tiny" align="center">
        {label}
      </ThemedText>
    </View>
  </Tappable>
);

export const AddSheet = ({face, state, moves}) => (
  <Sheet title={`Add to ${face.name}`} onClose={moves.closeSheet}>
    {Object.entries(GROUPS).map(([title, icons]) => {
      const choices = Object.keys(icons)
        .map(kind => ({kind, add: moveFor(kind, draftOf(state), face, moves)}))
        .filter(({add}) => add);
      return (
        choices.length > 0 && (
          <View key={title} role="group" aria-label={title}>
            <ThemedText variant="label" tone="muted">
              {title}
            </ThemedText>
            <View style={styles.grid}>
              {choices.map(({kind, add}) => (
                <Choice
                  key={kind}
                  icon={icons[kind]}
                  label={LABELS[kind] ?? FEATURE_KINDS[kind].name}
                  onPress={() => {
                    moves.closeSheet();
                    add(kind);
                  }}
                />
              ))}
            </View>
          </View>
        )
      );
    })}
  </Sheet>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs},
  cell: {width: '25%', padding: space.xs},
  large: {width: '50%'},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});
