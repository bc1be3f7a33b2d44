// Once the books are all here, gets the heavier screens ready between other work.
import {startTransition, useEffect, useState} from 'react';
import {recordsIn, rehearsalOf} from '~core';
import {useLatestBooks} from './useBooks';
import {useIsOpening} from './useSyncState';
import {todayIn} from './useToday';

// Shorter lists open at once anyway.
const SCREENFUL = 6;

/** Turns true, at the end, if the other tabs are worth drawing ahead. */
export const useRehearsal = () => {
  const latestBooks = useLatestBooks();
  const isOpening = useIsOpening();
  const [drawsTabs, setDrawsTabs] = useState(false);
  useEffect(() => {
    let timer;
    const take = ([step, ...rest]) => {
      step();
      timer = rest.length > 0 && setTimeout(take, 0, rest);
    };
    if (!isOpening) {
      timer = setTimeout(() => {
        const books = latestBooks();
        const isFull = recordsIn(books, 'job').length > SCREENFUL;
        take([
          ...rehearsalOf(books, todayIn(books)),
          () => isFull && startTransition(() => setDrawsTabs(true)),
        ]);
      });
    }
    return () => clearTimeout(timer);
  }, [isOpening, latestBooks]);
  return drawsTabs;
};
