// Ignores the second tap of a double tap, which would otherwise press whatever the first
// tap put under the finger.
import {doubleTap} from '~theme';

let last = {};
let ms = doubleTap.ms;

// A TalkBack or keyboard press has no position or time, so it is never ignored. VoiceOver's
// arrives as a touch, but already takes a double tap of its own.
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

/** Extends the double tap time, for a slow tap that then puts a risky button under the finger. */
export const lengthenDoubleTap = () => {
  ms = doubleTap.longMs;
};
