// Chooses one of the jobs in hand, newest first.
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {ChoiceSheet} from '~components/Common';
import {isOngoing, jobFileIn, recordIn, recordsIn} from '~core';
import {useBooks} from '~hooks/useBooks';

export const JobSheet = sheet => {
  const navigation = useNavigation();
  const books = useBooks();
  const options = recordsIn(books, 'job')
    .filter(job => isOngoing(jobFileIn(books, job.id)))
    .reverse()
    .map(job => ({
      value: job.id,
      label: job.title,
      subtitle: recordIn(books, 'customer', job.customerId)?.name,
    }));
  return (
    <ChoiceSheet
      title="Which job?"
      options={options}
      action={{
        label: 'New job',
        icon: Plus,
        onPress: () => navigation.navigate('JobForm'),
      }}
      {...sheet}
    />
  );
};
