// Figures over every job. Each shard of the books remembers its part, so after a
// change only the few jobs that share its shard are read again.
import {perFile} from './books.js';
import {valuesOf} from './shardedMap.js';

/** From `derive(files)`, a function of the books that gives each shard's result. */
export const perShard = derive => {
  const resultOf = perFile(shard =>
    derive(valuesOf([shard]).filter(file => file.job)),
  );
  return books => books.files.map(shard => resultOf(shard));
};

/** From `listOf(file)`, a function of the books that joins every job's list, in no particular order. */
export const gatherFromJobs = listOf => {
  const listsIn = perShard(files => files.flatMap(file => listOf(file)));
  return books => listsIn(books).flat();
};
