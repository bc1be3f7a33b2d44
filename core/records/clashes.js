// What happens when two phones change the same field: the later value wins, and the other is kept
// in the record's `clashes` until someone picks one. A long text is also merged, line by line.
import isEqual from 'fast-deep-equal';

import {joinedText} from './joinedText.js';
import {defaultAtPath, isItemPath, pathsIn, valueAtPath} from './paths.js';
import {
  CREATED,
  isWithin,
  stampAt,
  stampsIn,
  USED,
  versionAfter,
} from './versions.js';

/**
 * @typedef {object} Clash
 * @property {string} path The field, as in paths.js.
 * @property {*} value The value that lost.
 * @property {Stamp} written The write that lost.
 * @property {Stamp} displaced The write that won.
 * @property {true} [isJoined] The lost text's lines were merged into the current text.
 * @property {true} [isRemoval] What lost was a removal: of the item at `path`, or of the
 *   whole record if `path` is empty.
 * @example {id: 'siteAddress c4', path: 'siteAddress', value: '3 Mill Row', written, displaced}
 */

/**
 * @typedef {{stamp: Stamp, hasSeen: (stamp: Stamp) => boolean}} Write
 * The change that is being applied.
 */

export const clashOf = (path, written, displaced, more) => ({
  id: `${path} ${written.changeId ?? ''}`,
  path,
  written,
  displaced,
  ...more,
});

export const removalClash = (path, written, displaced) =>
  clashOf(path, written, displaced, {isRemoval: true});

/**
 * `record` with these `clashes`. Empty `clashes` and `removedItems` are omitted, since most
 * records never have any.
 */
export const withClashes = (record, clashes) => {
  const next = Object.assign({}, record, {clashes});
  for (const name of ['clashes', 'removedItems']) {
    if (Object.keys(next[name] ?? {}).length === 0) {
      delete next[name];
    }
  }
  return next;
};

/** The existing clashes at a path that remain unresolved after this write. */
const stillOffered = (before, clashes, path, {hasSeen}) => {
  const seen = stampsIn(before, each => each === path).filter(hasSeen);
  // A write resolves a clash only if its phone saw that value in the field itself. Seeing
  // it listed as the alternative does not count.
  const wasInField = ({written, isJoined}) =>
    hasSeen(written) &&
    (isJoined || seen.every(({order}) => order <= written.order));
  return clashes.filter(clash => clash.path === path && !wasInField(clash));
};

const writeField = (rules, before, next, path, write) => {
  const [old, given] = [before, next].map(record =>
    valueAtPath(rules, record, path),
  );
  if (isEqual(old, given)) {
    return;
  }
  const written = stampAt(before, path);
  const isText = rules.texts.includes(path);
  const wasTyped =
    Object.hasOwn(before.versions ?? {}, path) ||
    !isEqual(old, defaultAtPath(rules, path));
  const losing = stillOffered(before, next.clashes, path, write);
  if (wasTyped && !write.hasSeen(written)) {
    const more = {value: old ?? null, ...(isText && {isJoined: true})};
    losing.push(clashOf(path, written, write.stamp, more));
  }
  if (isText) {
    next[path] = losing.reduceRight(
      (text, {value}) => joinedText(value, text),
      given,
    );
  }
  next.versions[path] = write.stamp;
  next.clashes = [
    ...next.clashes.filter(clash => clash.path !== path),
    ...losing.filter(({value}) => !isEqual(value, given)),
  ];
};

const forgetWithin = (next, path) => {
  Object.keys(next.versions)
    .filter(each => isWithin(each, path))
    .forEach(each => delete next.versions[each]);
};

const writePath = (rules, before, next, path, write) => {
  const itemPath = path.split('/', 2).join('/');
  const [was, is] = [before, next].map(
    record => !isItemPath(itemPath) || valueAtPath(rules, record, itemPath),
  );
  if (!isItemPath(path)) {
    if (was && is && rules.marks.includes(path.split('/')[2])) {
      restamp(next, path, stampAt(before, path), write);
    } else if (was && is) {
      writeField(rules, before, next, path, write);
    }
  } else if (!was && is) {
    forgetWithin(next, path);
    next.versions[path] = write.stamp;
  } else if (was && !is) {
    next.clashes = next.clashes.filter(clash => !isWithin(clash.path, path));
  }
};

// Stamps a write that changes no value. If its phone had not seen the previous write, the change
// id is left out. Otherwise that phone's next edit would seem to have seen the current value.
const restamp = (next, path, previous, {stamp, hasSeen}) => {
  next.versions[path] = hasSeen(previous) ? stamp : {order: stamp.order};
};

/** A new record's first version. */
export const asCreated = (record, {stamp}) =>
  Object.assign(withClashes(record, []), {
    version: versionAfter(null, stamp),
    versions: {[CREATED]: stamp},
  });

/** Adds versions and clashes to `record`, which is `before` with `fields` applied. */
export const asEdited = (rules, {before, record, fields, dismiss}, write) => {
  const next = Object.assign({}, record, {
    version: versionAfter(before, write.stamp),
    versions: {...before.versions},
    clashes: before.clashes ?? [],
  });
  const picked = next.clashes.filter(({id}) => dismiss.includes(id));
  next.clashes = next.clashes.filter(clash => !picked.includes(clash));
  // Restamp a merged text when its clash is dismissed, so that a phone which has not seen
  // the merge cannot overwrite it.
  picked
    .filter(({isJoined}) => isJoined)
    .forEach(({path}) => restamp(next, path, stampAt(before, path), write));

  const paths = pathsIn(rules, fields);
  paths.forEach(path => writePath(rules, before, next, path, write));
  if (Object.keys(fields).length + dismiss.length === 0) {
    restamp(next, USED, next.versions[USED], write);
  }
  const resolved = rules.moreClashes?.(before, next, paths, write) ?? next;
  return withClashes(resolved, resolved.clashes);
};
