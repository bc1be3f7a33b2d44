// For Home: each document whose number was taken, until it is resent or dismissed.
import {useMemo} from 'react';
import {renumberedIn} from '~core/quotes';
import {useIndexWhileFocused} from '~hooks/records/useIndexWhileFocused';
import {useSharing} from '~hooks/sending/useSharing';
import {RenumberedNotice} from './SendNotices';

const OneNotice = ({type, record}) => (
  <RenumberedNotice
    flow={useSharing(type, record.id)}
    record={record}
    customerName={record.frozen.customer.name}
  />
);

export const RenumberedNotices = () => {
  const recordIndex = useIndexWhileFocused();
  return useMemo(() => renumberedIn(recordIndex), [recordIndex]).map(
    ({type, record}) => (
      <OneNotice key={record.id} type={type} record={record} />
    ),
  );
};
