// Figures over every job. Each shard of the record index remembers its part, so after a
// change only the few jobs that share its shard are read again.
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {valuesOf} from './shardedMap.js';

/** From `derive(recordsByJob)`, a function of the record index that gives each shard's result. */
export const perShard = derive => {
  const resultOf = memoizeByRef(shard =>
    derive(valuesOf([shard]).filter(jobRecords => jobRecords.job)),
  );
  return recordIndex => recordIndex.recordsByJob.map(shard => resultOf(shard));
};

/** From `listOf(jobRecords)`, a function of the record index that joins every job's list, in no particular order. */
export const gatherFromJobs = listOf => {
  const listsIn = perShard(recordsByJob =>
    recordsByJob.flatMap(jobRecords => listOf(jobRecords)),
  );
  return recordIndex => listsIn(recordIndex).flat();
};
