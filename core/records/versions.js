// Each field has a version: the change that last wrote it. Each change has a base: the writes
// that its phone had seen. A change clashes if its base does not include the field's version.

/**
 * @typedef {{order: number, changeId?: string}} Stamp
 * Identifies one write. A record's `versions` holds a Stamp for each path.
 * @example {order: 118, changeId: 'c7'}
 */

/**
 * @typedef {string | {version: ?string, after: string[]}} Base
 * A record's `version` covers every write up to that order. `after` adds the phone's own
 * unsynced changes, so that its edits never clash with each other.
 * @example 'v118'
 * @example {version: 'v118', after: ['c8']}
 */

/**
 * Unsynced changes get orders from here up, so that they sort after everything from the server.
 */
export const PENDING_ORDER = 2 ** 44;

/**
 * Special keys in `versions`. CREATED is the stamp of every field not edited since the
 * record was made.
 */
export const CREATED = '*';
export const USED = '*used';
export const REMOVED = '*removed';

/** The fields that exist only to find and show clashes. A change cannot set them. */
export const HISTORY_FIELDS = [
  'version',
  'versions',
  'clashes',
  'removedItems',
];

export const versionAt = order => `v${order}`;

export const orderOfVersion = version =>
  Number(/^v(\d+)$/.exec(version)?.[1] ?? 0);

/** A string that is not a version is taken as the id of the caller's last change. */
export const readBase = base =>
  typeof base === 'string'
    ? {version: base, after: orderOfVersion(base) ? [] : [base]}
    : {version: null, after: [], ...base};

export const baseWith = (base, changeIds) => {
  const {version, after} = readBase(base);
  return {version, after: [...after, ...changeIds]};
};

/** Gives `stamp => boolean`. A change with no base is taken to have seen everything. */
export const seenFrom = base => {
  if (base === undefined) {
    return () => true;
  }
  const {version, after} = readBase(base);
  const order = orderOfVersion(version);
  const ids = new Set(after);
  return stamp => !stamp || stamp.order <= order || ids.has(stamp.changeId);
};

export const isWithin = (path, outer) =>
  path === outer || path.startsWith(`${outer}/`);

export const stampAt = ({versions = {}}, path) => {
  const item = path.split('/', 2).join('/');
  const own = [path, item].find(name => Object.hasOwn(versions, name));
  return versions[own ?? CREATED];
};

/**
 * All the stamps in a record's versions, removed items and clashes, or only those for paths
 * that `isWanted`.
 */
export const stampsIn = (record, isWanted = () => true) => [
  ...Object.entries(record.versions ?? {})
    .filter(([path]) => isWanted(path))
    .map(([, stamp]) => stamp),
  ...Object.entries(record.removedItems ?? {})
    .filter(([path]) => isWanted(path))
    .map(([, {removed}]) => removed),
  ...(record.clashes ?? [])
    .filter(({path}) => isWanted(path))
    .flatMap(({written, displaced}) => [written, displaced]),
];

export const changeIdsOf = stamps => [
  ...new Set(stamps.map(({changeId}) => changeId).filter(Boolean)),
];

export const pendingIdsIn = record =>
  changeIdsOf(stampsIn(record).filter(({order}) => order >= PENDING_ORDER));

/** The base of an edit that is made while looking at `record`. */
export const baseOf = record => ({
  version: record.version ?? null,
  after: pendingIdsIn(record),
});

/**
 * The record's `version` after a write. It advances only for a write that the server has ordered.
 */
export const versionAfter = (record, {order}) =>
  order < PENDING_ORDER ? versionAt(order) : (record?.version ?? null);
