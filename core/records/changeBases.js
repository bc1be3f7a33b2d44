// Gives each change its base: what its phone had seen of the things that it touches.
import isEqual from 'fast-deep-equal';

import {recordsRemovedWith} from './applyRemoval.js';
import {isItemPath, pathsIn} from './paths.js';
import {recordIn, removedIn} from './recordIndex.js';
import {RECORD_TYPES} from './types/index.js';
import {
  baseOf,
  changeIdsOf,
  pendingIdsIn,
  readBase,
  stampsIn,
  versionAt,
} from './versions.js';

/** Leaves out what an edit would not alter, so that it cannot undo another phone's edit. */
export const alteredFields = (type, record, fields) => {
  const {lists, together} = RECORD_TYPES[type];
  const isKeptWhole = name =>
    name in lists || Object.values(together).flat().includes(name);
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => isKeptWhole(name) || !isEqual(value, record[name]),
    ),
  );
};

// A part, such as 'hall.main:tile', can clash with its zone's choices, 'hall.main'.
const itemIdOf = path => path.split('/')[1]?.split(':')[0];

// Naming every pending change to a long draft would make the queue grow with its square.
const narrowed = (base, {type, fields}, record) => {
  const {version, after} = readBase(base);
  const paths = new Set(pathsIn(RECORD_TYPES[type], fields));
  const items = new Set([...paths].filter(isItemPath).map(itemIdOf));
  const isTouched = path =>
    path.startsWith('*') || paths.has(path) || items.has(itemIdOf(path));
  const named = new Set(after);
  const ids = changeIdsOf(stampsIn(record, isTouched)).filter(id =>
    named.has(id),
  );
  return ids.length > 0 || !version ? {version, after: ids} : version;
};

/**
 * `edit.base` is from when a form opened; with none, the edit was made on `recordIndex` as it is.
 * `seenUpTo` is the order up to which that index has everything.
 */
export const baseForEdit = (recordIndex, edit, seenUpTo) => {
  const {type, recordId, remove} = edit;
  const record = recordIn(recordIndex, type, recordId);
  const version = versionAt(seenUpTo);
  if (remove) {
    const affected = record
      ? recordsRemovedWith(recordIndex, type, record)
      : [];
    const ids = affected.flatMap(each => pendingIdsIn(each.record));
    return {version, after: [...new Set(ids)]};
  }
  const held = record ?? removedIn(recordIndex, type, recordId);
  return held
    ? narrowed(edit.base ?? baseOf(held), edit, held)
    : (edit.base ?? version);
};

/**
 * For a caller that gives no base of its own: the push's cursor says what it had seen, and so do
 * `earlierIds()`, the push's changes that have been applied. A text with no base is simply replaced.
 */
export const withImpliedBase = (change, seenUpTo, earlierIds) => {
  const {type, base, fields, remove} = change;
  const hasOwnBase = remove ? Array.isArray(base?.after) : base !== undefined;
  if (hasOwnBase) {
    return change;
  }
  const hasText = RECORD_TYPES[type]?.texts?.some(
    name => fields?.[name] !== undefined,
  );
  return {
    ...change,
    base:
      seenUpTo === undefined || hasText
        ? undefined
        : {version: versionAt(seenUpTo), after: earlierIds()},
  };
};
