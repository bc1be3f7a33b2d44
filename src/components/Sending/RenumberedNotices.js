// For Home: each document whose number was taken, until it is resent or dismissed.
import {useMemo} from 'react';
import {renumberedIn} from '~core';
import {useBooksInView} from '~hooks/useBooksInView';
import {useSharing} from '~hooks/useSharing';
import {RenumberedNotice} from './SendNotices';

const OneNotice = ({type, record}) => (
  <RenumberedNotice
    flow={useSharing(type, record.id)}
    record={record}
    customerName={record.frozen.customer.name}
  />
);

export const RenumberedNotices = () => {
  const books = useBooksInView();
  return useMemo(() => renumberedIn(books), [books]).map(({type, record}) => (
    <OneNotice key={record.id} type={type} record={record} />
  ));
};
