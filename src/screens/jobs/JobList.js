// Every job, newest first. Home opens it at one `status`.
import Hammer from 'lucide-react-native/icons/hammer';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useEffect, useState} from 'react';
import {
  EmptyList,
  FilterChips,
  RecordList,
  ScreenFrame,
  SearchBox,
} from '~components/Common';
import {JobRow} from '~components/Jobs/JobRow';
import {statusLooks} from '~config/statuses';
import {JOB_STATUSES} from '~core/jobs';
import {recordIn} from '~core/records';
import {useJobList} from '~hooks/jobs/useJobList';
import {countOf} from '~utils/countOf';

const jobIdOf = ({job}) => job.id;

export const JobList = ({route: {params}, navigation}) => {
  const [status, setStatus] = useState(params?.status ?? 'all');
  const [query, setQuery] = useState('');
  const show = wanted => {
    setStatus(wanted);
    setQuery('');
  };
  useEffect(() => {
    if (params?.status) {
      show(params.status);
      navigation.setParams({status: undefined});
    }
  }, [params?.status, navigation]);

  const {recordIndex, recordsByJob, counts, total} = useJobList(status, query);
  const renderRow = useCallback(
    jobRecords => (
      <JobRow
        jobRecords={jobRecords}
        customerName={
          recordIn(recordIndex, 'customer', jobRecords.job.customerId)?.name
        }
      />
    ),
    [recordIndex],
  );
  const add = () => navigation.navigate('JobForm');
  const options = ['all', ...JOB_STATUSES]
    .filter(value => ['all', status].includes(value) || counts[value] > 0)
    .map(value => ({
      value,
      label: statusLooks[value]?.label ?? 'All',
      count: counts[value],
    }));
  return (
    <ScreenFrame
      title="Jobs"
      subtitle={countOf(total, 'job')}
      action={{icon: Plus, label: 'New job', onPress: add}}
      inHeader={
        <SearchBox
          label="Search jobs"
          placeholder="Job, customer or postcode"
          value={query}
          onChange={setQuery}
        />
      }
      scroll={false}>
      {total > 0 && (
        <FilterChips
          label="Job status"
          options={options}
          value={status}
          onChange={setStatus}
        />
      )}
      <RecordList
        items={recordsByJob}
        keyOf={jobIdOf}
        topWhen={`${status} ${query}`}
        underChips={total > 0}
        renderRow={renderRow}
        empty={
          total > 0 ? (
            <EmptyList
              icon={SearchX}
              title="No job matches"
              action={{
                label: 'Show all jobs',
                kind: 'second',
                onPress: () => show('all'),
              }}
            />
          ) : (
            <EmptyList
              icon={Hammer}
              title="No jobs yet"
              text="A job holds the measurements, the quote and the invoice."
              action={{label: 'Start a job', kind: 'second', onPress: add}}
            />
          )
        }
      />
    </ScreenFrame>
  );
};
