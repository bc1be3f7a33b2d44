// The less common actions: naming, units, and starting again.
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
} from '~core/geometry/editor';
import {usePreferences} from '~hooks/usePreferences';

export const MoreMenu = ({face, state, moves, discard, otherView}) => {
  const {lengthUnit, setPreference} = usePreferences();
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
        {
          icon: Ruler,
          label: isMetres ? 'Work in millimetres' : 'Work in metres',
          onPress: () => setPreference('lengthUnit', isMetres ? 'mm' : 'm'),
        },
        pictureOn(face) && {
          icon: ImageOff,
          label: 'Remove the picture',
          subtitle: 'What was traced stays',
          onPress: () => moves.rework(removePicture),
        },
        !face.floorEdge &&
          face.corners.length > 0 && {
            icon: Eraser,
            label: 'Start this drawing again',
            subtitle: 'Undo brings it back',
            onPress: () => moves.rework(clearOutline),
          },
        (face.floorEdge || draftOf(state).sketch.faces.length > 1) && {
          icon: Trash,
          label: `Remove ${face.name}`,
          subtitle: 'Undo brings it back',
          danger: true,
          onPress: () => moves.rework(removeDrawing),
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
