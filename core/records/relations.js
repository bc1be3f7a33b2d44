// Relations between records: parents, children, and the records that a change depends on.
import {
  isRecordType,
  jobRecordsIn,
  recordIn,
  removedIn,
} from './recordIndex.js';
import {RECORD_TYPES} from './types/index.js';

/** `{type, id}` of the customer or job that a record belongs to, or null. */
export const parentOf = (type, fields) => {
  const {parent} = RECORD_TYPES[type];
  return parent ? {type: parent.type, id: fields[parent.field]} : null;
};

export const recordOrTombstone = (recordIndex, type, id) =>
  recordIn(recordIndex, type, id) ?? removedIn(recordIndex, type, id);

/**
 * The stored records that `applyChange` reads, for a caller that does not hold
 * the whole record index. Load `records` with their tombstones and all their
 * ancestors, and every record whose parent is `childrenOf` or a removed job.
 */
export const contextOf = ({type, recordId, fields, remove}) => {
  if (!isRecordType(type)) {
    return {records: [], childrenOf: null};
  }
  const {parent, refs} = RECORD_TYPES[type];
  const links = {...refs, ...(parent && {[parent.field]: parent.type})};
  const named = Object.entries(links)
    .map(([field, linked]) => ({type: linked, id: fields?.[field]}))
    .filter(({id}) => typeof id === 'string');
  return {
    records: [{type, id: recordId}, ...named],
    childrenOf: remove ? recordId : null,
  };
};

/**
 * An error if `fields` refer to a missing parent, or to a record of another job. Otherwise null.
 */
export const linkProblem = (recordIndex, type, record, fields) => {
  const {parent, refs} = RECORD_TYPES[type];
  if (
    parent &&
    !recordOrTombstone(recordIndex, parent.type, record[parent.field])
  ) {
    return `${parent.field}: There is no such ${parent.type}.`;
  }
  for (const [field, linked] of Object.entries(refs)) {
    const id = fields[field];
    if (
      id &&
      recordOrTombstone(recordIndex, linked, id)?.jobId !== record.jobId
    ) {
      return `${field}: There is no such ${linked} on this job.`;
    }
  }
  return recordOrTombstone(recordIndex, type, fields.revisionOf)?.revisionOf
    ? `revisionOf: Name the first ${type}, and not one of its revisions.`
    : null;
};

/** All of a job's records but the job itself, as `{type, record}`. */
export const contentsOfJob = (recordIndex, jobId) => {
  const jobRecords = jobRecordsIn(recordIndex, jobId);
  return Object.entries(RECORD_TYPES).flatMap(([type, {collection}]) =>
    collection ? jobRecords[collection].map(record => ({type, record})) : [],
  );
};
