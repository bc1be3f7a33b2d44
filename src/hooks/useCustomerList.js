// The customer list as it is searched.
import {useDeferredValue, useMemo, useState} from 'react';
import {findCustomers, recordsIn} from '~core';
import {useBooksInView} from './useBooksInView';

export const useCustomerList = () => {
  const books = useBooksInView();
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState('current');
  // The letter shows at once, and the rows follow without holding up the next one.
  const sought = useDeferredValue(query);

  const all = recordsIn(books, 'customer');
  const archivedCount = useMemo(
    () => all.filter(({deleted}) => deleted).length,
    [all],
  );
  const found = useMemo(
    () => ({
      current: findCustomers(books, sought),
      archived: findCustomers(books, sought, {archived: true}),
    }),
    [books, sought],
  );
  return {
    query,
    setQuery,
    sought,
    shelf: archivedCount > 0 ? shelf : 'current',
    setShelf,
    found,
    currentCount: all.length - archivedCount,
    archivedCount,
  };
};
