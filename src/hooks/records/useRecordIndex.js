// Hooks that read the record index. A screen never waits for the network.
import {useCallback} from 'react';
import {useSelector, useStore} from 'react-redux';
import {businessIn, jobRecordsIn, recordIn, recordsIn} from '~core/records';

/**
 * `select` must return the same value until the index changes (`memoizeByRef` helps), or else
 * pass `isSame`. With no `select`, it returns the whole index.
 */
export const useRecordIndex = (
  select = recordIndex => recordIndex,
  isSame = undefined,
) => useSelector(state => select(state.workspace.recordIndex), isSame);

/** Returns a getter for the latest index, for async actions that outlive a render. */
export const useLatestIndex = () => {
  const store = useStore();
  return useCallback(() => store.getState().workspace.recordIndex, [store]);
};

export const useBusiness = () => useRecordIndex(businessIn);

export const useRecord = (type, id) =>
  useRecordIndex(recordIndex => recordIn(recordIndex, type, id));

export const useRecords = type =>
  useRecordIndex(recordIndex => recordsIn(recordIndex, type));

export const useJobRecords = jobId =>
  useRecordIndex(recordIndex => jobRecordsIn(recordIndex, jobId));
