// The customer list as it is searched.
import {useMemo, useState} from 'react';
import {findCustomers, recordsIn} from '~core';
import {useBooksInView} from './useBooksInView';

export const useCustomerList = () => {
  const books = useBooksInView();
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState('current');

  const all = recordsIn(books, 'customer');
  const archivedCount = useMemo(
    () => all.filter(({deleted}) => deleted).length,
    [all],
  );
  const found = useMemo(
    () => ({
      current: findCustomers(books, query),
      archived: findCustomers(books, query, {archived: true}),
    }),
    [books, query],
  );
  return {
    query,
    setQuery,
    shelf: archivedCount > 0 ? shelf : 'current',
    setShelf,
    found,
    currentCount: all.length - archivedCount,
    archivedCount,
  };
};
