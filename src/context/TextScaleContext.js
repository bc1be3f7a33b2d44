// How large the user has made text: 1 as it comes, 2 at 200 %.
import {createContext, useContext} from 'react';
import {useSystemTextScale} from '~native/textSize';

const LARGE = 1.3;

const TextScaleContext = createContext(1);

export const TextScaleProvider = ({children}) => (
  <TextScaleContext value={useSystemTextScale()}>{children}</TextScaleContext>
);

export const useTextScale = () => useContext(TextScaleContext);

/** True once things that sit side by side need a line each. */
export const useIsLargeText = () => useTextScale() > LARGE;
