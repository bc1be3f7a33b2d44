// Works out each change's base: which writes its phone had seen to the fields that it changes.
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

/**
 * Drops the fields that an edit leaves unchanged, so that it cannot overwrite another
 * phone's edit to them.
 */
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

// Keeps only the pending changes that wrote the same paths. Listing every pending change to
// a long draft would make the queue grow quadratically.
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
 * `edit.base` is the base from when a form opened. Without one, the edit is taken to be made on
 * `recordIndex` as it is now. `seenUpTo` is the server order up to which that index is complete.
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
 * Supplies a base for an API caller that gives none. The caller is taken to have seen
 * everything up to the push's cursor, plus `earlierIds()`, the push's changes so far. A
 * text with no base is simply replaced.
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
