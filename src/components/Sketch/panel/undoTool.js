// Undo for the keypad and the list, which hide the canvas's own.
import Undo from 'lucide-react-native/icons/undo-2';
import {pendingTypingOf} from '~core/geometry/editor';

export const undoTool = (state, moves) => ({
  icon: Undo,
  text: 'Undo',
  repeats: true,
  disabled: !state.history.past.length && !pendingTypingOf(state),
  onPress: () => moves.undo(),
});
