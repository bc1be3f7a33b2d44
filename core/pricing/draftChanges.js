// What is saved when the tiler works on a draft's lines.
import isEqual from 'fast-deep-equal';
import {zoneChoicesSchema} from '../records/choiceFields.js';
import {overrideSchema} from '../records/line.js';
import {byId, NO_SETTINGS} from './parts.js';

/**
 * The items that changed in each of a draft's lists, each with only its changed fields.
 *
 * @typedef {object} DraftChanges
 * @example {overrides: [{id: 'grey', room: 'Hall'}], lines: [{id: 'skip', remove: true}]}
 */
export const combined = (...all) => {
  const lists = {};
  for (const [name, items] of all.flatMap(some => Object.entries(some || {}))) {
    for (const item of items.filter(each => Object.keys(each).length > 1)) {
      lists[name] ??= new Map();
      lists[name].set(item.id, {...lists[name].get(item.id), ...item});
    }
  }
  return Object.fromEntries(
    Object.entries(lists).map(([name, items]) => [name, [...items.values()]]),
  );
};

/** The id of `after`, and the fields in which it differs from `before`. */
export const differenceOf = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => name === 'id' || !isEqual(before[name], value),
    ),
  );

/** A draft's list as it will be once these items are saved. `blank` is a new item's defaults. */
export const withItems = (items, changed = [], blank = {}) => [
  ...items.map(item =>
    byId(changed).has(item.id)
      ? {...item, ...byId(changed).get(item.id)}
      : item,
  ),
  ...changed
    .filter(({id}) => !byId(items).has(id))
    .map(item => ({...blank, ...item})),
];

// An edit with no fields changes nothing, but restores the area if another phone has deleted it.
const areaKept = recordId => ({type: 'area', recordId, fields: {}});

/**
 * The edits that save `changes` to a draft, and stop the areas that they price from being
 * deleted. A form passes the `base` from when it opened.
 */
export const draftEdits = (type, recordId, changes, base) => {
  const {lines = [], choices = []} = changes;
  const places = [...lines.map(({source}) => source), ...choices];
  return [
    ...[...new Set(places.map(place => place?.areaId))]
      .filter(Boolean)
      .map(areaKept),
    {type, recordId, fields: changes, ...(base && {base})},
  ];
};

export const BLANKS = {
  parts: NO_SETTINGS,
  overrides: overrideSchema.parse({id: 'blank'}),
  choices: zoneChoicesSchema.parse({id: 'blank', areaId: 'blank'}),
};

export const withChanges = (quote, changes) => ({
  ...quote,
  ...Object.fromEntries(
    Object.entries(changes).map(([list, items]) => [
      list,
      withItems(quote[list], items, BLANKS[list]),
    ]),
  ),
});

export const idsOf = items => items.map(({id}) => id);
