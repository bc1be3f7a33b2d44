// The second half of a double tap would press whatever the first brought under the finger.
import {doubleTap} from '~theme';

let last = {};
let ms = doubleTap.ms;

// TalkBack's press, or a keyboard's, has no place or time, so it is never near another.
// VoiceOver's comes as a touch, and takes two taps of its own.
const followsLast = ({pageX, pageY, timestamp}) =>
  timestamp - last.timestamp < ms &&
  Math.hypot(pageX - last.pageX, pageY - last.pageY) < doubleTap.reach;

export const oncePerDoubleTap = onPress => event => {
  if (followsLast(event.nativeEvent)) {
    return null;
  }
  last = event.nativeEvent;
  ms = doubleTap.ms;
  return onPress?.(event);
};

/** For a tap that is slow to show its result, and then brings something costly under the finger. */
export const lengthenDoubleTap = () => {
  ms = doubleTap.longMs;
};
