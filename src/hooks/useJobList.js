// The job list as it is searched and filtered. `status` may also be 'all'.
import {useMemo} from 'react';
import {
  countByStatus,
  findJobs,
  jobStatus,
  recordsIn,
  statusCountsIn,
} from '~core';
import {useBooksInView} from './useBooksInView';

export const useJobList = (status, query) => {
  const books = useBooksInView();
  const found = useMemo(() => findJobs(books, query), [books, query]);
  const total = recordsIn(books, 'job').length;
  const counts = useMemo(
    () => ({
      all: found.length,
      // With nothing filtered out, reuse the counts that are cached for Home.
      ...(found.length === total
        ? statusCountsIn(books)
        : countByStatus(found)),
    }),
    [books, found, total],
  );
  const files = useMemo(
    () =>
      status === 'all'
        ? found
        : found.filter(file => jobStatus(file) === status),
    [found, status],
  );
  return {books, files, counts, total};
};
