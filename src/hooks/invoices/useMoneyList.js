// One of the Money tab's lists, as it is searched and filtered.
import {useMemo} from 'react';
import {takingsIn} from '~core/billing';
import {countByGroup, findMoneyRows, moneyRowsIn} from '~core/lists';
import {useIndexWhileFocused} from '~hooks/records/useIndexWhileFocused';
import {useToday} from '~hooks/records/useToday';

export const useMoneyList = (list, group, query) => {
  const recordIndex = useIndexWhileFocused();
  const today = useToday();
  const all = useMemo(
    () => moneyRowsIn(recordIndex, list, today),
    [recordIndex, list, today],
  );
  const found = useMemo(
    () => findMoneyRows(recordIndex, all, query),
    [recordIndex, all, query],
  );
  return {
    total: all.length,
    counts: useMemo(() => countByGroup(found), [found]),
    rows: useMemo(
      () => found.filter(({groups}) => groups.includes(group)),
      [found, group],
    ),
    takings: useMemo(() => takingsIn(recordIndex, today), [recordIndex, today]),
  };
};
