// The customer list as it is searched.
import {useMemo, useState} from 'react';
import {findCustomers} from '~core/jobs';
import {recordsIn} from '~core/records';
import {useIndexWhileFocused} from '~hooks/records/useIndexWhileFocused';

export const useCustomerList = () => {
  const recordIndex = useIndexWhileFocused();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState('current');

  const all = recordsIn(recordIndex, 'customer');
  const archivedCount = useMemo(
    () => all.filter(({deleted}) => deleted).length,
    [all],
  );
  const found = useMemo(
    () => ({
      current: findCustomers(recordIndex, query),
      archived: findCustomers(recordIndex, query, {archived: true}),
    }),
    [recordIndex, query],
  );
  return {
    query,
    setQuery,
    group: archivedCount > 0 ? group : 'current',
    setGroup,
    found,
    currentCount: all.length - archivedCount,
    archivedCount,
  };
};
