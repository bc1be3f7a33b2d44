// Chooses one of the ongoing jobs, newest first.
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {ChoiceSheet} from '~components/Common';
import {isOngoing} from '~core/jobs';
import {jobRecordsIn, recordIn, recordsIn} from '~core/records';
import {useRecordIndex} from '~hooks/records/useRecordIndex';

export const JobSheet = sheet => {
  const navigation = useNavigation();
  const recordIndex = useRecordIndex();
  const options = recordsIn(recordIndex, 'job')
    .filter(job => isOngoing(jobRecordsIn(recordIndex, job.id)))
    .reverse()
    .map(job => ({
      value: job.id,
      label: job.title,
      subtitle: recordIn(recordIndex, 'customer', job.customerId)?.name,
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
