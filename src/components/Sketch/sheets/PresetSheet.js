// What can be subtracted from a floor or a wall, and the zones that it can take.
import AppWindow from 'lucide-react-native/icons/grid-2x2';
import Bath from 'lucide-react-native/icons/bath';
import Circle from 'lucide-react-native/icons/circle';
import Columns from 'lucide-react-native/icons/columns-3';
import Door from 'lucide-react-native/icons/door-closed';
import Pencil from 'lucide-react-native/icons/pencil-line';
import Plug from 'lucide-react-native/icons/plug';
import Niche from 'lucide-react-native/icons/square-square';
import Oblong from 'lucide-react-native/icons/rectangle-horizontal';
import Strip from 'lucide-react-native/icons/rows-3';
import Shower from 'lucide-react-native/icons/shower-head';
import Square from 'lucide-react-native/icons/square';
import Quadrant from 'lucide-react-native/icons/square-round-corner';
import {StyleSheet, View} from 'react-native';
import {
  Glyph,
  Sheet,
  Tappable,
  useIsLargeText,
  usePalette,
  Words,
} from '~components/Common';
import {FEATURE_KINDS} from '~core/geometry/editor';
import {radius, space} from '~theme';

const ICONS = {
  bath: Bath,
  tray: Shower,
  quadrant: Quadrant,
  island: Oblong,
  units: Columns,
  pillar: Circle,
  door: Door,
  window: AppWindow,
  niche: Niche,
  socket: Plug,
  box: Square,
  drawn: Pencil,
  strip: Strip,
  enclosure: Shower,
  panel: Square,
  drawnZone: Pencil,
};

const TITLES = {
  subtract: {title: 'Subtract', subtitle: 'Its size comes next.'},
  zone: {
    title: 'Add a zone',
    subtitle: 'A zone takes a different tile, and is priced apart.',
  },
};

export const PresetSheet = ({name, face, moves}) => {
  const palette = usePalette();
  const isLarge = useIsLargeText();
  const kinds = Object.entries(FEATURE_KINDS).filter(
    ([, {surfaces, role}]) =>
      surfaces.includes(face.surface) &&
      (role === 'zone') === (name === 'zone'),
  );
  return (
    <Sheet {...TITLES[name]} onClose={moves.closeSheet}>
      <View style={styles.grid}>
        {kinds.map(([kind, preset]) => {
          const isDrawn = preset.shape === 'drawn';
          const label = isDrawn ? 'Draw a shape' : preset.name;
          const add = () => {
            moves.closeSheet();
            (isDrawn ? moves.startTrail : moves.dropFeature)(kind);
          };
          return (
            <Tappable
              key={kind}
              label={label}
              onPress={add}
              style={[styles.cell, isLarge && styles.large]}>
              <View
                style={[styles.tile, {backgroundColor: palette.neutralTint}]}>
                <Glyph icon={ICONS[kind]} size={28} />
                <Words variant="tiny" align="center">
                  {label}
                </Words>
              </View>
            </Tappable>
          );
        })}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs},
  cell: {width: '33.33%', padding: space.xs},
  large: {width: '50%'},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
    borderRadius: radius.card,
  },
});
