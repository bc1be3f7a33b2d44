// The books: an immutable index of a business's records, by type and by job.
// Whatever a write does not touch keeps its identity, so screens and derived
// figures recompute only for the job that changed.
import {merged} from './merged.js';
import {EMPTY_MAP, openForWriting, valueAt, valuesOf} from './shardedMap.js';
import {RECORD_TYPES} from './types/index.js';

const EMPTY_FILE = {
  job: null,
  ...Object.fromEntries(
    Object.values(RECORD_TYPES)
      .filter(({shelf}) => shelf)
      .map(({shelf}) => [shelf, []]),
  ),
};

/** `files` is by job id; `removed` keeps tombstones, by type and id. */
export const EMPTY_BOOKS = Object.freeze({
  ...Object.fromEntries(Object.keys(RECORD_TYPES).map(t => [t, EMPTY_MAP])),
  files: EMPTY_MAP,
  removed: EMPTY_MAP,
});

export const isRecordType = type => Object.hasOwn(RECORD_TYPES, type);

/** Remembers `derive`'s result for as long as its (object) argument lives. */
export const perFile = derive => {
  const results = new WeakMap();
  return file => {
    if (!results.has(file)) {
      results.set(file, derive(file));
    }
    return results.get(file);
  };
};

const byOrder = (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1);
const listOf = perFile(map => valuesOf(map).sort(byOrder));
const filesOf = perFile(map => valuesOf(map).filter(file => file.job));

export const recordIn = (books, type, id) =>
  (id && valueAt(books[type], id)) || null;

/** Oldest first. */
export const recordsIn = (books, type) => listOf(books[type]);

export const businessIn = books => recordsIn(books, 'business')[0] ?? null;

export const removedIn = (books, type, id) =>
  valueAt(books.removed, `${type} ${id}`)?.record ?? null;

/** A job with everything that belongs to it, each shelf oldest first. */
export const jobFileIn = (books, jobId) => {
  const file = jobId && valueAt(books.files, jobId);
  return file?.job ? file : null;
};

/** In no particular order. */
export const jobFilesIn = books => filesOf(books.files);

const jobsByCustomer = perFile(jobs => {
  const groups = new Map();
  for (const job of listOf(jobs)) {
    const group = groups.get(job.customerId) ?? [];
    groups.set(job.customerId, group);
    group.push(job);
  }
  return groups;
});

export const jobsOfCustomer = (books, customerId) =>
  jobsByCustomer(books.job).get(customerId) ?? EMPTY_FILE.areas;

/** Oldest first. */
export const jobFilesOfCustomer = (books, customerId) =>
  jobsOfCustomer(books, customerId).map(({id}) => jobFileIn(books, id));

const refile = (file, type, id, record) => {
  if (type === 'job') {
    return {...file, job: record};
  }
  const {shelf} = RECORD_TYPES[type];
  const others = file[shelf].filter(other => other.id !== id);
  return {
    ...file,
    [shelf]: record ? [...others, record].sort(byOrder) : others,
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
 * The books after `updates`, each `{type, id, fields}` or `{type, id, removed:
 * true}`. A removal that brings its `fields` leaves a tombstone. A type from a
 * later release is passed over.
 */
export const withRecords = (books, updates) => {
  const next = {...books};
  const writers = new Map();
  const writerFor = name => {
    if (!writers.has(name)) {
      writers.set(name, openForWriting(books[name]));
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
        : RECORD_TYPES[type].shelf && (record ?? before)?.jobId;
    if (jobId) {
      const file = valueAt(next.files, jobId) ?? EMPTY_FILE;
      writerFor('files').set(
        jobId,
        refile(file, type, id, removed ? null : record),
      );
    }
  }
  return Object.freeze(next);
};

/** The update that stores `record`. */
export const updateOf = (type, {id, ...fields}) => ({type, id, fields});
