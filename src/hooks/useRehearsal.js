// Once the books are all here, gets the heavier screens ready between other work.
import {useEffect} from 'react';
import {rehearsalOf} from '~core';
import {useLatestBooks} from './useBooks';
import {useIsOpening} from './useSyncState';
import {todayIn} from './useToday';

export const useRehearsal = () => {
  const latestBooks = useLatestBooks();
  const isOpening = useIsOpening();
  useEffect(() => {
    let timer;
    const take = ([step, ...rest]) => {
      step();
      timer = rest.length > 0 && setTimeout(take, 0, rest);
    };
    if (!isOpening) {
      timer = setTimeout(() => {
        const books = latestBooks();
        take(rehearsalOf(books, todayIn(books)));
      });
    }
    return () => clearTimeout(timer);
  }, [isOpening, latestBooks]);
};
