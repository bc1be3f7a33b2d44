// The job list as it is searched and filtered. `status` may also be 'all'.
import {useMemo} from 'react';
import {countByStatus, findJobs, jobFilesIn, jobStatus} from '~core';
import {useBooksInView} from './useBooksInView';

export const useJobList = (status, query) => {
  const books = useBooksInView();
  const found = useMemo(() => findJobs(books, query), [books, query]);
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
  return {books, files, counts, total: jobFilesIn(books).length};
};
