// Each field has a version: the change that last wrote it. Each change has a base: what
// its phone had seen. Comparing the two is how every clash is found.

/**
 * @typedef {{order: number, changeId?: string}} Stamp
 * One write, such as `{order: 118, changeId: 'c7'}`. A record's `versions` holds them by path.
 *
 * @typedef {string | {version: ?string, after: string[]}} Base
 * A record's `version`, such as 'v118', which covers every write up to that order. `after` adds
 * the phone's own changes that had no order yet, so that its edits never clash with each other.
 */

/** Changes that wait on a phone are ordered from here, after all that the server has ordered. */
export const PENDING_ORDER = 2 ** 44;

/** Stamps that are not a field's. CREATED stands for every field that has not been edited since. */
export const CREATED = '*';
export const USED = '*used';
export const REMOVED = '*removed';

/** What a record holds only to find and show clashes. No change may set these. */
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

/** Every write that a record still holds something of, or only those to the paths that `isWanted`. */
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

/** The record's `version` once `stamp` is on it. It moves only when the server takes a change. */
export const versionAfter = (record, {order}) =>
  order < PENDING_ORDER ? versionAt(order) : (record?.version ?? null);
