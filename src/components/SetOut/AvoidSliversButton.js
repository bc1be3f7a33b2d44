// Looks for a set-out with fewer slivers, and says what it found.
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {ActionButton} from '~components/Common';
import {avoidSlivers, countTiles} from '~core/tiling';
import {notify} from '~utils/notify';
import {countOf} from '~utils/countOf';

// The search blocks the JavaScript thread, so let the button's spinner render first.
const afterPaint = () =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));

export const AvoidSliversButton = ({
  faces,
  tiling,
  onChange,
  onUndo,
  ...rest
}) => {
  const avoid = async () => {
    await afterPaint();
    const better = avoidSlivers(faces, tiling);
    if (better === tiling) {
      notify(
        'No set-out with fewer slivers was found. Try turning the tiles, or another pattern.',
      );
      return;
    }
    onChange(better);
    const {slivers} = countTiles(faces, better);
    notify(
      slivers === 0
        ? 'Set out with no slivers.'
        : `Down to ${countOf(slivers, 'sliver')}, the fewest found.`,
      {
        tone: 'success',
        about: 'setOut',
        action: {label: 'Undo', onPress: () => onUndo(tiling.setOut)},
      },
    );
  };
  return (
    <ActionButton
      kind="second"
      grow
      icon={WandSparkles}
      label="Avoid slivers"
      onPress={avoid}
      {...rest}
    />
  );
};
