// A job in a list: what it is, where, what it comes to and how far it has got.
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow, StatusTag} from '~components/Common';
import {jobAccountOf} from '~core/billing';
import {jobStatus, leadingQuoteOf} from '~core/jobs';
import {formatMoney} from '~core/money';
import {oneLine} from '~utils/contact';

const priceOf = jobRecords => {
  const account = jobAccountOf(jobRecords);
  if (account) {
    return formatMoney(account.price.total, account.currency);
  }
  const quote = leadingQuoteOf(jobRecords);
  return quote && formatMoney(quote.total, quote.frozen.currency);
};

export const JobRow = memo(({jobRecords, customerName}) => {
  const navigation = useNavigation();
  const {id, title, siteAddress} = jobRecords.job;
  const about = [customerName, oneLine(siteAddress)].filter(Boolean);
  return (
    <ListRow
      title={title}
      subtitle={about.join(' · ')}
      value={priceOf(jobRecords)}
      trailing={<StatusTag status={jobStatus(jobRecords)} />}
      onPress={() => navigation.navigate('JobDetail', {jobId: id})}
    />
  );
});
