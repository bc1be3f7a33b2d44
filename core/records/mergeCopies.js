// Merges two copies of a record after a server restore. One phone may edit the restored
// copy before another phone, which has the edits that the restore lost, has synced.
import {asEdited} from './clashes.js';
import {mergeFields} from './keyedLists.js';
import {fieldsForPath, valueAtPath} from './paths.js';
import {RECORD_TYPES} from './types/index.js';
import {seenFrom, stampsIn, versionAt} from './versions.js';

const latestUpTo = (limit, record) =>
  stampsIn(record).reduce(
    (latest, {order}) => (order <= limit ? Math.max(latest, order) : latest),
    0,
  );

const writesSince = (restoredAt, {versions = {}, removedItems = {}}) =>
  [
    ...Object.entries(versions),
    ...Object.entries(removedItems).map(([path, {removed}]) => [path, removed]),
  ].filter(([path, {order}]) => order > restoredAt && !path.startsWith('*'));

/** Whether `offered` has writes from before the restore that `stored` never had. */
export const holdsLostWrites = (offered, stored, restoredAt) =>
  latestUpTo(restoredAt, offered) > latestUpTo(restoredAt, stored);

/**
 * Replays on `offered` each write made to `stored` since the restore, with the usual clash rule.
 */
export const withWritesSince = (type, offered, stored, restoredAt) => {
  const rules = RECORD_TYPES[type];
  const hasSeen = seenFrom(versionAt(latestUpTo(restoredAt, stored)));
  const rewrite = (sofar, [path, stamp]) => {
    const write = {
      stamp,
      hasSeen: other => hasSeen(other) || other.order > restoredAt,
    };
    const fields = fieldsForPath(rules, path, valueAtPath(rules, stored, path));
    const {before, record} = mergeFields(rules, sofar, fields, write);
    return record
      ? asEdited(rules, {before, record, fields, dismiss: []}, write)
      : sofar;
  };
  const later = (stored.clashes ?? []).filter(
    ({displaced}) => displaced.order > restoredAt,
  );
  const merged = writesSince(restoredAt, stored).reduce(rewrite, offered);
  const clashes = [...(merged.clashes ?? []), ...later];
  return {
    ...merged,
    ...(clashes.length > 0 && {clashes}),
    version: stored.version,
  };
};
