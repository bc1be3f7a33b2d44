// Reading the books. A screen never waits for the network.
import {useCallback} from 'react';
import {useSelector, useStore} from 'react-redux';
import {businessIn, jobFileIn, recordIn, recordsIn} from '~core';

/**
 * `select` must give the same value until the books change (`perFile` helps),
 * or be passed an `isSame`. With no `select` it gives the whole books.
 */
export const useBooks = (select = books => books, isSame = undefined) =>
  useSelector(state => select(state.workspace.books), isSame);

/** Gives a function that reads the books when it is called, for an action that outlasts a render. */
export const useLatestBooks = () => {
  const store = useStore();
  return useCallback(() => store.getState().workspace.books, [store]);
};

export const useBusiness = () => useBooks(businessIn);

export const useRecord = (type, id) =>
  useBooks(books => recordIn(books, type, id));

export const useRecords = type => useBooks(books => recordsIn(books, type));

export const useJobFile = jobId => useBooks(books => jobFileIn(books, jobId));
