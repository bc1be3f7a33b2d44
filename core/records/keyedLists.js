// A list whose items have ids, such as a draft's lines. A change gives only the fields that it
// changed of each item, or `{id, remove: true}`, so two phones can work on one list.
import * as z from 'zod';

import {checkGiven} from './checkGiven.js';
import {removalClash} from './clashes.js';
import {idField, withDefault} from './fields.js';
import {isVersioned} from './paths.js';
import {isWithin, stampsIn} from './versions.js';

const MAX_ITEMS = 1000;
const TOO_MANY = `A document holds up to ${MAX_ITEMS} lines.`;

// A removed item is kept in case another phone is editing it. Only the latest are kept.
const MAX_REMOVED_ITEMS = 300;

export const patchesField = withDefault(
  z
    .array(z.looseObject({id: idField}), {error: 'Give a list.'})
    .max(2 * MAX_ITEMS, TOO_MANY),
  [],
);

const byPosition = (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1);

/** Items that have a `position` are kept in its order, and a new one goes last. */
const inOrder = (list, items) =>
  list.fields.position ? items.sort(byPosition) : items;

const mergeItems = (items, patches, list) => {
  const byId = new Map(items.map(item => [item.id, item]));
  let last = items.at(-1)?.position ?? 0;
  for (const [at, {remove, ...patch}] of patches.entries()) {
    if (remove === true) {
      byId.delete(patch.id);
      continue;
    }
    const before = byId.get(patch.id);
    const {fields, problem} = checkGiven(list, patch, {
      isNew: !before,
      prefix: [list.name, at],
    });
    if (problem) {
      return {problem};
    }
    const place = list.fields.position && {position: last + 1};
    const item = {...(before ?? {...list.defaults, ...place}), ...fields};
    byId.set(item.id, item);
    last = Math.max(last, item.position ?? 0);
  }
  return byId.size > MAX_ITEMS
    ? {problem: `${list.name}: ${TOO_MANY}`}
    : {items: inOrder(list, [...byId.values()])};
};

const isRemoval = patch => patch.remove === true;

const isEdit = patch =>
  !isRemoval(patch) && Object.keys(patch).some(isVersioned);

/**
 * Where one phone removed an item that another edited, the item stays, whichever came first.
 * Gives the record with such items in place, and the patches that still apply.
 */
const keepEditedItems = (list, record, patches, {hasSeen, stamp}) => {
  let {[list.name]: items, clashes = [], removedItems = {}} = record;
  const applies = patch => {
    const path = `${list.name}/${patch.id}`;
    const gone = removedItems[path];
    if (isRemoval(patch)) {
      const stamps = stampsIn(record, each => isWithin(each, path));
      if (gone || stamps.every(hasSeen)) {
        return true;
      }
      if (!patches.some(other => other.id === patch.id && isEdit(other))) {
        clashes = [...clashes, removalClash(path, stamp, stamp)];
      }
      return false;
    }
    if (!gone) {
      return true;
    }
    if (isEdit(patch) && !hasSeen(gone.removed)) {
      const {[path]: back, ...stillRemoved} = removedItems;
      removedItems = stillRemoved;
      items = inOrder(list, [...items, back.item]);
      clashes = [...clashes, removalClash(path, back.removed, stamp)];
    }
    return isEdit(patch);
  };
  const applying = patches.filter(applies);
  return {
    record: {...record, [list.name]: items, clashes, removedItems},
    patches: applying,
  };
};

const removedItemsAfter = ({name}, before, items, {stamp}) => {
  const paths = new Set(items.map(({id}) => `${name}/${id}`));
  const earlier = Object.entries(before.removedItems);
  const latest = before[name].map(item => [
    `${name}/${item.id}`,
    {item, removed: stamp},
  ]);
  return Object.fromEntries(
    [...earlier, ...latest]
      .filter(([path]) => !paths.has(path))
      .slice(-MAX_REMOVED_ITEMS),
  );
};

/**
 * Applies `fields` to `stored`, merging its lists by id. Returns `{problem}` or `{record,
 * before}`. `before` is `stored` plus any removed items that this edit restored, for
 * finding clashes against.
 */
export const mergeFields = (rules, stored, fields, write) => {
  let before = stored;
  const lists = {};
  for (const list of Object.values(rules.lists)) {
    if (fields[list.name]) {
      const kept = keepEditedItems(list, before, fields[list.name], write);
      const {items, problem} = mergeItems(
        kept.record[list.name],
        kept.patches,
        list,
      );
      if (problem) {
        return {problem};
      }
      lists[list.name] = items;
      before = {
        ...kept.record,
        removedItems: removedItemsAfter(list, kept.record, items, write),
      };
    }
  }
  return {before, record: Object.assign({}, before, fields, lists)};
};
