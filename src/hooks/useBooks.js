// Hooks that read the record index. A screen never waits for the network.
import {useCallback} from 'react';
import {useSelector, useStore} from 'react-redux';
import {businessIn, jobFileIn, recordIn, recordsIn} from '~core';

/**
 * `select` must return the same value until the index changes (`perFile` helps), or else
 * pass `isSame`. With no `select`, it returns the whole index.
 */
export const useBooks = (select = books => books, isSame = undefined) =>
  useSelector(state => select(state.workspace.books), isSame);

/** Returns a getter for the latest index, for async actions that outlive a render. */
export const useLatestBooks = () => {
  const store = useStore();
  return useCallback(() => store.getState().workspace.books, [store]);
};

export const useBusiness = () => useBooks(businessIn);

export const useRecord = (type, id) =>
  useBooks(books => recordIn(books, type, id));

export const useRecords = type => useBooks(books => recordsIn(books, type));

export const useJobFile = jobId => useBooks(books => jobFileIn(books, jobId));
