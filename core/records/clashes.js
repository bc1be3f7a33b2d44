// The one rule for two phones that change the same field: the later value stands, and the other
// is kept in the record's `clashes` until someone picks. A text also shows both phones' lines.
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
 * `{id: 'siteAddress c4', path: 'siteAddress', value: '3 Mill Row, gate 1966', written, displaced}`
 * @property {Stamp} written     the write that lost
 * @property {Stamp} displaced   the write that it lost to
 * @property {true} [isJoined]   its lines are also in the text that stands
 * @property {true} [isRemoval]  what lost was a removal of the item, or with no path of the record
 *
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

/** `record` with `clashes`. Empty history is left out, since most records never have any. */
export const withClashes = (record, clashes) => {
  const next = Object.assign({}, record, {clashes});
  for (const name of ['clashes', 'removedItems']) {
    if (Object.keys(next[name] ?? {}).length === 0) {
      delete next[name];
    }
  }
  return next;
};

/** The values that were already offered at a path, less any that this write replaces. */
const stillOffered = (before, clashes, path, {hasSeen}) => {
  const seen = stampsIn(before, each => each === path).filter(hasSeen);
  // A phone replaces the value that it saw in the field, and not one that it saw offered beside it.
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
  const rivals = stillOffered(before, next.clashes, path, write);
  if (wasTyped && !write.hasSeen(written)) {
    const more = {value: old ?? null, ...(isText && {isJoined: true})};
    rivals.push(clashOf(path, written, write.stamp, more));
  }
  if (isText) {
    next[path] = rivals.reduceRight(
      (text, {value}) => joinedText(value, text),
      given,
    );
  }
  next.versions[path] = write.stamp;
  next.clashes = [
    ...next.clashes.filter(clash => clash.path !== path),
    ...rivals.filter(({value}) => !isEqual(value, given)),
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

// For a write that changes no value. If its phone had not seen the last one, it must not
// count as having seen that later on, so the stamp names no change.
const restamp = (next, path, previous, {stamp, hasSeen}) => {
  next.versions[path] = hasSeen(previous) ? stamp : {order: stamp.order};
};

/** A new record's first version. */
export const asCreated = (record, {stamp}) =>
  Object.assign(withClashes(record, []), {
    version: versionAfter(null, stamp),
    versions: {[CREATED]: stamp},
  });

/** `record`, which `fields` made out of `before`, with its versions and clashes. */
export const asEdited = (rules, {before, record, fields, dismiss}, write) => {
  const next = Object.assign({}, record, {
    version: versionAfter(before, write.stamp),
    versions: {...before.versions},
    clashes: before.clashes ?? [],
  });
  const picked = next.clashes.filter(({id}) => dismiss.includes(id));
  next.clashes = next.clashes.filter(clash => !picked.includes(clash));
  // A phone that is still typing has not seen the joined text, and must not replace it.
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
