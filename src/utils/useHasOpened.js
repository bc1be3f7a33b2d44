import {useDeferredValue} from 'react';

/** False for the first frame alone. */
export const useHasOpened = () => useDeferredValue(true, false);
