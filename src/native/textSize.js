// The size that the user has chosen for text. A phone scales all text by itself.
import {useWindowDimensions} from 'react-native';

export const useSystemTextScale = () => useWindowDimensions().fontScale;

/** What to add to a text style so that it follows that size, up to `most` times. */
export const followingTextSize = () => null;
