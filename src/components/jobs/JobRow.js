// A job in a list: what it is, where, what it was quoted at and how far it has got.
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow, StatusTag} from '~components/Common';
import {formatMoney, jobStatus, leadingQuoteOf, worthOf} from '~core';
import {oneLine} from '~utils/contact';

export const JobRow = memo(({file, customerName}) => {
  const navigation = useNavigation();
  const {id, title, siteAddress} = file.job;
  const quote = leadingQuoteOf(file);
  const value =
    quote &&
    formatMoney(worthOf(file, quote, quote.frozen), quote.frozen.currency);
  const about = [customerName, oneLine(siteAddress)].filter(Boolean);
  return (
    <ListRow
      title={title}
      subtitle={about.join(' · ')}
      value={value}
      trailing={<StatusTag status={jobStatus(file)} />}
      onPress={() => navigation.navigate('JobDetail', {jobId: id})}
    />
  );
});
