// The job list as it is searched and filtered. `status` may also be 'all'.
import {useDeferredValue, useMemo} from 'react';
import {countByStatus, findJobs, jobFilesIn, jobStatus, recordIn} from '~core';
import {useBooksInView} from './useBooksInView';

export const useJobList = (status, query) => {
  const books = useBooksInView();
  const sought = useDeferredValue(query);
  const found = useMemo(() => findJobs(books, sought), [books, sought]);
  const counts = useMemo(
    () => ({all: found.length, ...countByStatus(found)}),
    [found],
  );
  const files = useMemo(
    () =>
      status === 'all'
        ? found
        : found.filter(file => jobStatus(file) === status),
    [found, status],
  );
  return {
    sought,
    files,
    counts,
    total: jobFilesIn(books).length,
    customerNameOf: ({job}) =>
      recordIn(books, 'customer', job.customerId)?.name,
  };
};
