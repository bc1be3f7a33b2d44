// The job list as it is searched and filtered. `status` may also be 'all'.
import {useMemo} from 'react';
import {countByStatus, findJobs, jobStatus, statusCountsIn} from '~core/jobs';
import {recordsIn} from '~core/records';
import {useIndexWhileFocused} from '~hooks/records/useIndexWhileFocused';

export const useJobList = (status, query) => {
  const recordIndex = useIndexWhileFocused();
  const found = useMemo(
    () => findJobs(recordIndex, query),
    [recordIndex, query],
  );
  const total = recordsIn(recordIndex, 'job').length;
  const counts = useMemo(
    () => ({
      all: found.length,
      // With nothing filtered out, reuse the counts that are cached for Home.
      ...(found.length === total
        ? statusCountsIn(recordIndex)
        : countByStatus(found)),
    }),
    [recordIndex, found, total],
  );
  const recordsByJob = useMemo(
    () =>
      status === 'all'
        ? found
        : found.filter(jobRecords => jobStatus(jobRecords) === status),
    [found, status],
  );
  return {recordIndex, recordsByJob, counts, total};
};
