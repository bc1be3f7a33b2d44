// If one phone removed a record while another worked on it, or on something in it, it comes back.
import {removalClash, withClashes} from './clashes.js';
import {recordIn, removedIn, updateOf} from './recordIndex.js';
import {parentOf} from './relations.js';
import {valuesOf} from './shardedMap.js';
import {RECORD_TYPES} from './types/index.js';
import {REMOVED, versionAfter} from './versions.js';

const removalOf = tombstone => tombstone.versions?.[REMOVED];

const restored = (tombstone, {stamp}) => {
  const {[REMOVED]: removal, ...versions} = tombstone.versions ?? {};
  return {...tombstone, versions, version: versionAfter(tombstone, stamp)};
};

/** What the same removal took with a job, as `{type, record}`. A photo's file has gone for good. */
const removedWith = (recordIndex, job) =>
  valuesOf(recordIndex.removed).filter(
    ({type, record}) =>
      record.jobId === job.id &&
      !RECORD_TYPES[type].staysRemoved &&
      !recordIn(recordIndex, type, record.id) &&
      removalOf(job) &&
      removalOf(record)?.changeId === removalOf(job).changeId,
  );

/** The updates that bring back a removed record, whose own is the last. */
export const revivals = (recordIndex, type, tombstone, write) => {
  const ancestors = revivedAncestors(recordIndex, type, tombstone, write);
  const contents = type === 'job' ? removedWith(recordIndex, tombstone) : [];
  const removal = removalOf(tombstone);
  // The phone that removed it is told once, on the outermost record.
  const isNews = ancestors.length === 0 && !write.hasSeen(removal);
  const clashes = [
    ...(tombstone.clashes ?? []),
    ...(isNews ? [removalClash('', removal, write.stamp)] : []),
  ];
  return [
    ...ancestors,
    ...contents.map(each => updateOf(each.type, restored(each.record, write))),
    updateOf(type, withClashes(restored(tombstone, write), clashes)),
  ];
};

/** The same for a record's job or customer, if that was removed. A customer comes back archived. */
export const revivedAncestors = (recordIndex, type, record, write) => {
  const parent = parentOf(type, record);
  if (!parent || recordIn(recordIndex, parent.type, parent.id)) {
    return [];
  }
  const gone = removedIn(recordIndex, parent.type, parent.id);
  const back = parent.type === 'customer' ? {...gone, deleted: true} : gone;
  return revivals(recordIndex, parent.type, back, write);
};
