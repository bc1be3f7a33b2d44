// Once they have lists that fill the screen, the other tabs are drawn ahead, between touches.
import {useDeferredValue, useState} from 'react';
import {recordsIn} from '~core';
import {useLatestBooks} from './useBooks';
import {useIsOpening} from './useSyncState';

const SCREENFUL = 6;

export const useTabsAhead = () => {
  const latestBooks = useLatestBooks();
  const hasPastJobs = useIsOpening();
  // Counted once: following the books would sort every job at each save.
  const [isFull] = useState(
    () => hasPastJobs || recordsIn(latestBooks(), 'job').length > SCREENFUL,
  );
  return useDeferredValue(isFull, false);
};
