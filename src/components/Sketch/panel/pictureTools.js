// The hint and tools for a picture that has not been traced yet.
import ImageOff from 'lucide-react-native/icons/image-off';
import Rotate from 'lucide-react-native/icons/rotate-ccw';
import Ruler from 'lucide-react-native/icons/ruler';
import {clearScale, removePicture, SCALE_KEY} from '~core/geometry/editor';

const SCALING_HINTS = [
  'Tap one end of a length that you know. Pinch to zoom, or slide a finger to magnify.',
  'Now tap its other end.',
  'Type the length between the two marks.',
];

export const pictureTools = ({ends, knownM}, moves) => ({
  hint: knownM
    ? 'Tap each corner of the room in turn. Slide a finger to magnify.'
    : SCALING_HINTS[ends.length],
  tools: [
    !knownM &&
      ends.length === 2 && {
        icon: Ruler,
        text: 'Type its length',
        onPress: () => moves.openKeypad(SCALE_KEY),
      },
    knownM && {
      icon: Rotate,
      text: 'Scale again',
      onPress: () => moves.editAndDeselect(clearScale),
    },
    {
      icon: ImageOff,
      text: 'Remove picture',
      onPress: () => moves.editAndDeselect(removePicture),
    },
  ],
});
