// The second half of a double tap would press whatever the first brought under the finger.
import {doubleTap} from '~theme';

let last = {};

// TalkBack's press, or a keyboard's, has no place or time, so it is never near another.
// VoiceOver's comes as a touch, and takes two taps of its own.
const followsLast = ({pageX, pageY, timestamp}) =>
  timestamp - last.timestamp < doubleTap.ms &&
  Math.hypot(pageX - last.pageX, pageY - last.pageY) < doubleTap.reach;

export const oncePerDoubleTap = onPress => event => {
  if (followsLast(event.nativeEvent)) {
    return null;
  }
  last = event.nativeEvent;
  return onPress?.(event);
};
