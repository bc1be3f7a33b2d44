// One of the Money tab's lists, as it is searched and filtered.
import {useMemo} from 'react';
import {countByGroup, findMoneyRows, moneyRowsIn, takingsIn} from '~core';
import {useBooksInView} from './useBooksInView';
import {useToday} from './useToday';

export const useMoneyList = (list, group, query) => {
  const books = useBooksInView();
  const today = useToday();
  const all = useMemo(
    () => moneyRowsIn(books, list, today),
    [books, list, today],
  );
  const found = useMemo(
    () => findMoneyRows(books, all, query),
    [books, all, query],
  );
  return {
    total: all.length,
    counts: useMemo(() => countByGroup(found), [found]),
    rows: useMemo(
      () => found.filter(({groups}) => groups.includes(group)),
      [found, group],
    ),
    takings: useMemo(() => takingsIn(books, today), [books, today]),
  };
};
