// A job in a list: what it is, where, what it comes to and how far it has got.
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow, StatusTag} from '~components/Common';
import {formatMoney, jobAccountOf, jobStatus, leadingQuoteOf} from '~core';
import {oneLine} from '~utils/contact';

const priceOf = file => {
  const account = jobAccountOf(file);
  if (account) {
    return formatMoney(account.price.total, account.currency);
  }
  const quote = leadingQuoteOf(file);
  return quote && formatMoney(quote.total, quote.frozen.currency);
};

export const JobRow = memo(({file, customerName}) => {
  const navigation = useNavigation();
  const {id, title, siteAddress} = file.job;
  const about = [customerName, oneLine(siteAddress)].filter(Boolean);
  return (
    <ListRow
      title={title}
      subtitle={about.join(' · ')}
      value={priceOf(file)}
      trailing={<StatusTag status={jobStatus(file)} />}
      onPress={() => navigation.navigate('JobDetail', {jobId: id})}
    />
  );
});
