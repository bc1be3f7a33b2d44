// Ways to change one edge.
import In from 'lucide-react-native/icons/arrow-down-to-line';
import Out from 'lucide-react-native/icons/arrow-up-from-line';
import Plus from 'lucide-react-native/icons/circle-plus';
import Spline from 'lucide-react-native/icons/spline';
import Trash from 'lucide-react-native/icons/trash';
import {MenuSheet} from '~components/Common';
import {addCorner, pushNotch, removeCorner} from '~core/geometry/editor';

export const ReshapeMenu = ({subject: edgeId, face, state, moves}) => {
  const edge = face.edges.find(each => each.id === edgeId);
  const curve = (way, subtitle) => ({
    icon: Spline,
    label: `Curve ${way}`,
    subtitle,
    onPress: () => moves.openKeypad(`rise:${edgeId}:${way}`),
  });
  return (
    <MenuSheet
      title={`Reshape ${edge.name}`}
      onClose={moves.closeSheet}
      items={[
        {
          icon: In,
          label: 'Push in a notch',
          subtitle: 'A chimney breast or boxed pipes',
          onPress: () =>
            moves.editAndDeselect(pushNotch, edge, {isAlcove: false}),
        },
        {
          icon: Out,
          label: 'Push out an alcove',
          subtitle: 'A recess or a doorway',
          onPress: () =>
            moves.editAndDeselect(pushNotch, edge, {isAlcove: true}),
        },
        curve('out', 'A bow window or an arch'),
        curve('in', 'A wall that bulges into the room'),
        {
          icon: Plus,
          label: 'Add a corner',
          onPress: () => moves.editAndDeselect(addCorner, edge),
        },
        {
          icon: Trash,
          label: `Remove corner ${edge.from.letter}`,
          danger: true,
          onPress: () =>
            moves.editAndDeselect(removeCorner, edge.index, state.lengthUnit),
        },
      ]}
    />
  );
};
