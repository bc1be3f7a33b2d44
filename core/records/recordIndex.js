// An immutable index of a business's records, by type and by job. Anything that a write
// does not touch stays the same object, so screens and cached figures update only for the
// job that changed.

/**
 * @typedef {object} StoredRecord
 * A type's fields (see ./types), plus those that every record has.
 * @property {string} id
 * @property {number} order The server's sequence number for the change that created it.
 * @property {?string} version Null until the server has confirmed it.
 * @property {Object<string, Stamp>} versions The last write to each field.
 * @property {Clash[]} [clashes]
 * @example {id: 'j1', order: 12, version: 'v118', versions, customerId: 'c1', title: 'Hall', ...}
 */

/**
 * @typedef {object} JobRecords
 * A job, with a list for each type that belongs to a job. Most rules take one of these.
 * @example {job, areas: [hall], quotes: [draft], invoices: [], payments: [], photos: [], ...}
 */

/**
 * @typedef {object} RecordIndex
 * Read it through this file's functions, and write it with `withRecords`.
 * @example recordIn(recordIndex, 'customer', id); jobRecordsIn(recordIndex, jobId)
 */

import {memoizeByRef} from '../utils/memoizeByRef.js';
import {merged} from './merged.js';
import {EMPTY_MAP, openForWriting, valueAt, valuesOf} from './shardedMap.js';
import {RECORD_TYPES} from './types/index.js';

const EMPTY_JOB_RECORDS = {
  job: null,
  ...Object.fromEntries(
    Object.values(RECORD_TYPES)
      .filter(({collection}) => collection)
      .map(({collection}) => [collection, []]),
  ),
};

/** `recordsByJob` is by job id; `removed` keeps tombstones, by type and id. */
export const EMPTY_RECORD_INDEX = Object.freeze({
  ...Object.fromEntries(Object.keys(RECORD_TYPES).map(t => [t, EMPTY_MAP])),
  recordsByJob: EMPTY_MAP,
  removed: EMPTY_MAP,
});

export const isRecordType = type => Object.hasOwn(RECORD_TYPES, type);

const byOrder = (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1);
const listOf = memoizeByRef(map => valuesOf(map).sort(byOrder));
const listByJob = memoizeByRef(map =>
  valuesOf(map).filter(jobRecords => jobRecords.job),
);

export const recordIn = (recordIndex, type, id) =>
  (id && valueAt(recordIndex[type], id)) || null;

/** Oldest first. */
export const recordsIn = (recordIndex, type) => listOf(recordIndex[type]);

export const businessIn = recordIndex =>
  recordsIn(recordIndex, 'business')[0] ?? null;

export const removedIn = (recordIndex, type, id) =>
  valueAt(recordIndex.removed, `${type} ${id}`)?.record ?? null;

/** A job with everything that belongs to it, each collection oldest first. */
export const jobRecordsIn = (recordIndex, jobId) => {
  const jobRecords = jobId && valueAt(recordIndex.recordsByJob, jobId);
  return jobRecords?.job ? jobRecords : null;
};

/** In no particular order. */
export const recordsByJobIn = recordIndex =>
  listByJob(recordIndex.recordsByJob);

const jobsByCustomer = memoizeByRef(jobs => {
  const groups = new Map();
  for (const job of listOf(jobs)) {
    const group = groups.get(job.customerId) ?? [];
    groups.set(job.customerId, group);
    group.push(job);
  }
  return groups;
});

export const jobsOfCustomer = (recordIndex, customerId) =>
  jobsByCustomer(recordIndex.job).get(customerId) ?? EMPTY_JOB_RECORDS.areas;

/** Oldest first. */
export const customerJobRecordsIn = (recordIndex, customerId) =>
  jobsOfCustomer(recordIndex, customerId).map(({id}) =>
    jobRecordsIn(recordIndex, id),
  );

const withJobRecord = (jobRecords, type, id, record) => {
  if (type === 'job') {
    return {...jobRecords, job: record};
  }
  const {collection} = RECORD_TYPES[type];
  const others = jobRecords[collection].filter(other => other.id !== id);
  return {
    ...jobRecords,
    [collection]: record ? [...others, record].sort(byOrder) : others,
  };
};

const itemWithDefaults = (item, {defaults}) =>
  Object.keys(defaults).every(name => name in item)
    ? item
    : merged(defaults, item);

// Every record is read through here, so one that an earlier release stored gains today's fields.
const withDefaults = (type, id, fields) => {
  const {defaults, lists} = RECORD_TYPES[type];
  const record = merged(defaults, fields, {id});
  for (const name in lists) {
    const items = record[name].map(item => itemWithDefaults(item, lists[name]));
    if (items.some((item, at) => item !== record[name][at])) {
      record[name] = items;
    }
  }
  return record;
};

/**
 * The record index after `updates`, each `{type, id, fields}` or `{type, id, removed:
 * true}`. A removal that brings its `fields` leaves a tombstone. A type from a
 * later release is passed over.
 */
export const withRecords = (recordIndex, updates) => {
  const next = {...recordIndex};
  const writers = new Map();
  const writerFor = name => {
    if (!writers.has(name)) {
      writers.set(name, openForWriting(recordIndex[name]));
      next[name] = writers.get(name).map;
    }
    return writers.get(name);
  };

  for (const {type, id, fields, removed} of updates) {
    if (!isRecordType(type)) {
      continue;
    }
    const record = fields && withDefaults(type, id, fields);
    const before = valueAt(next[type], id);
    if (removed) {
      writerFor(type).delete(id);
      if (record) {
        writerFor('removed').set(`${type} ${id}`, {type, record});
      }
    } else {
      writerFor(type).set(id, record);
    }
    const jobId =
      type === 'job'
        ? id
        : RECORD_TYPES[type].collection && (record ?? before)?.jobId;
    if (jobId) {
      const jobRecords = valueAt(next.recordsByJob, jobId) ?? EMPTY_JOB_RECORDS;
      writerFor('recordsByJob').set(
        jobId,
        withJobRecord(jobRecords, type, id, removed ? null : record),
      );
    }
  }
  return Object.freeze(next);
};

/** The update that stores `record`. */
export const updateOf = (type, {id, ...fields}) => ({type, id, fields});
