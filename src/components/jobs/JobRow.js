// A job in a list: what it is, where, what it was quoted at and how far it has got.
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow, StatusTag} from '~components/Common';
import {statusLooks} from '~config/statuses';
import {formatMoney, jobStatus, leadingQuoteOf} from '~core';
import {oneLine} from '~utils/contact';

export const JobRow = memo(({file, customerName}) => {
  const navigation = useNavigation();
  const {id, title, siteAddress} = file.job;
  const status = jobStatus(file);
  const quote = leadingQuoteOf(file);
  const value = quote && formatMoney(quote.total, quote.frozen.currency);
  const about = [customerName, oneLine(siteAddress)].filter(Boolean);
  return (
    <ListRow
      label={[title, customerName, statusLooks[status].label, value]
        .filter(Boolean)
        .join(', ')}
      title={title}
      subtitle={about.join(' · ')}
      value={value}
      trailing={<StatusTag status={status} />}
      onPress={() => navigation.navigate('JobDetail', {jobId: id})}
    />
  );
});
