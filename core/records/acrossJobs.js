// Totals and lists over every job. Results are cached for each shard of the record index,
// so after a change only the few jobs in that shard are read again.
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {valuesOf} from './shardedMap.js';

/**
 * Returns a function of the record index that runs `derive(recordsByJob)` on each shard,
 * and lists the results.
 */
export const perShard = derive => {
  const resultOf = memoizeByRef(shard =>
    derive(valuesOf([shard]).filter(jobRecords => jobRecords.job)),
  );
  return recordIndex => recordIndex.recordsByJob.map(shard => resultOf(shard));
};

/**
 * Returns a function of the record index that concatenates `listOf(jobRecords)` over every
 * job, in no particular order.
 */
export const gatherFromJobs = listOf => {
  const listsIn = perShard(recordsByJob =>
    recordsByJob.flatMap(jobRecords => listOf(jobRecords)),
  );
  return recordIndex => listsIn(recordIndex).flat();
};
