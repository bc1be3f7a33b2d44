// The user's text size: 1 by default, 2 at 200 %.
import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSystemTextScale} from '~native/textSize';

const LARGE = 1.3;
const LARGEST_PINNED = 2;
// The least height, in points at the usual text size, that holds a header, a footer and a body.
const ROOM_TO_PIN = 400;

const TextScaleContext = createContext(1);
const TextLimitContext = createContext(undefined);

export const TextScaleProvider = ({children}) => (
  <TextScaleContext value={useSystemTextScale()}>{children}</TextScaleContext>
);

/**
 * Limits text to 200 % in parts that never scroll, such as headers. A phone's
 * setting can exceed 300 %.
 */
export const PinnedText = ({children}) => (
  <TextLimitContext value={LARGEST_PINNED}>{children}</TextLimitContext>
);

export const useTextLimit = () => useContext(TextLimitContext);

export const useTextScale = () => useContext(TextScaleContext);

/** True when text is so large that items side by side should be stacked instead. */
export const useIsLargeText = () => useTextScale() > LARGE;

/** True where large text on a short screen leaves little room for anything pinned. */
export const useIsCramped = () => {
  const scale = useTextScale();
  const {height} = useWindowDimensions();
  return scale > LARGE && height / scale < ROOM_TO_PIN;
};
