// How large the user has made text: 1 as it comes, 2 at 200 %.
import {createContext, useContext} from 'react';
import {useSystemTextScale} from '~native/textSize';

const LARGE = 1.3;
const LARGEST_PINNED = 1.4;

const TextScaleContext = createContext(1);
const TextLimitContext = createContext(undefined);

export const TextScaleProvider = ({children}) => (
  <TextScaleContext value={useSystemTextScale()}>{children}</TextScaleContext>
);

/** For parts that never scroll away: their text grows only so far, to leave room for the rest. */
export const PinnedText = ({children}) => (
  <TextLimitContext value={LARGEST_PINNED}>{children}</TextLimitContext>
);

export const useTextLimit = () => useContext(TextLimitContext);

export const useTextScale = () => useContext(TextScaleContext);

/** True once things that sit side by side need a line each. */
export const useIsLargeText = () => useTextScale() > LARGE;
