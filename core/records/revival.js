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

/**
 * The records that were deleted along with a job, as `{type, record}`. Photos are left out,
 * since their files are gone.
 */
const removedWith = (recordIndex, job) =>
  valuesOf(recordIndex.removed).filter(
    ({type, record}) =>
      record.jobId === job.id &&
      !RECORD_TYPES[type].staysRemoved &&
      !recordIn(recordIndex, type, record.id) &&
      removalOf(job) &&
      removalOf(record)?.changeId === removalOf(job).changeId,
  );

/**
 * The updates that restore a removed record, with its ancestors and contents. Its own
 * update is last.
 */
export const revivals = (recordIndex, type, tombstone, write) => {
  const ancestors = revivedAncestors(recordIndex, type, tombstone, write);
  const contents = type === 'job' ? removedWith(recordIndex, tombstone) : [];
  const removal = removalOf(tombstone);
  // Add a clash to tell the phone that removed it, but only on the outermost restored record.
  const isUnseenRemoval = ancestors.length === 0 && !write.hasSeen(removal);
  const clashes = [
    ...(tombstone.clashes ?? []),
    ...(isUnseenRemoval ? [removalClash('', removal, write.stamp)] : []),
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
