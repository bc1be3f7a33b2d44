// For what is not seen at first, mostly below the foot of a phone's screen. It is drawn just after the
// first frame, so the screen opens as soon as the part in view is ready.
import {useDeferredValue} from 'react';

/** False for the first frame alone. */
export const useHasOpened = () => useDeferredValue(true, false);

export const AfterFirstFrame = ({children}) =>
  useHasOpened() ? children : null;
