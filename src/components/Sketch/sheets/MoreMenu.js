// The less common actions: naming, units, and starting again.
import Copies from 'lucide-react-native/icons/copy-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import {MenuSheet} from '~components/Common';
import {
  clearOutline,
  draftOf,
  pictureOn,
  removeDrawing,
  removePicture,
  sketchOptionsOf,
} from '~core/geometry/editor';
import {usePreferences} from '~hooks/device/usePreferences';

export const MoreMenu = ({face, state, moves, discard, otherView}) => {
  const {lengthUnit, setPreference} = usePreferences();
  const {sketch} = draftOf(state);
  const {count} = sketchOptionsOf(sketch);
  const hasOthers = Boolean(face.floorEdge) || sketch.faces.length > 1;
  // The other rooms hang from the first.
  const isFirstRoom =
    face.surface === 'floor' && face.stored === sketch.faces[0];
  const isMetres = lengthUnit === 'm';
  return (
    <MenuSheet
      title="This sketch"
      onClose={moves.closeSheet}
      items={[
        otherView,
        {
          icon: Pencil,
          label: 'Name this area',
          onPress: () => moves.openSheet('name'),
        },
        hasOthers && {
          icon: Pencil,
          label: `${face.stored.doorway ? 'Edit' : 'Rename'} ${face.name}`,
          subtitle:
            face.stored.doorway &&
            'Its name, its tile and the wall’s thickness',
          onPress: () => moves.openSheet('drawing'),
        },
        face.corners.length > 0 && {
          icon: Copies,
          label: 'Rooms alike',
          subtitle:
            count > 1 ? `× ${count}` : 'Multiply it, for a builder’s plots',
          onPress: () => moves.openSheet('count'),
        },
        {
          icon: Ruler,
          label: isMetres ? 'Work in millimetres' : 'Work in metres',
          onPress: () => setPreference('lengthUnit', isMetres ? 'mm' : 'm'),
        },
        pictureOn(face) && {
          icon: ImageOff,
          label: 'Remove the picture',
          subtitle: 'What was traced stays',
          onPress: () => moves.editAndDeselect(removePicture),
        },
        !face.floorEdge &&
          face.corners.length > 0 && {
            icon: Eraser,
            label: 'Start this drawing again',
            subtitle: 'Undo brings it back',
            onPress: () => moves.editAndDeselect(clearOutline),
          },
        hasOthers &&
          face.isTiled &&
          !isFirstRoom && {
            icon: Trash,
            label: face.floorEdge
              ? `Leave ${face.name} untiled`
              : `Remove ${face.name}`,
            subtitle: 'Undo brings it back',
            danger: true,
            onPress: () => moves.editAndDeselect(removeDrawing),
          },
        discard && {
          icon: Trash,
          label: 'Discard unsaved work',
          danger: true,
          onPress: discard,
        },
      ]}
    />
  );
};
