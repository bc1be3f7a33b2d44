// How large the user has made text: 1 as it comes, 2 at 200 %.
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

/** For parts that never scroll away: their text stops at 200 %, though a phone's may go past 300 %. */
export const PinnedText = ({children}) => (
  <TextLimitContext value={LARGEST_PINNED}>{children}</TextLimitContext>
);

export const useTextLimit = () => useContext(TextLimitContext);

export const useTextScale = () => useContext(TextScaleContext);

/** True once things that sit side by side need a line each. */
export const useIsLargeText = () => useTextScale() > LARGE;

/** True where large text on a short screen leaves little room for anything pinned. */
export const useIsCramped = () => {
  const scale = useTextScale();
  const {height} = useWindowDimensions();
  return scale > LARGE && height / scale < ROOM_TO_PIN;
};
