// A phone that has just pushed can work out most of each record that it changed,
// by laying its changes' fields over what it held. The server sends only the
// `rest`: its defaults, its stamps, and whatever its rules made of a field.
// No rule runs here, so a phone and a server of different releases still agree.
import isEqual from 'fast-deep-equal';

import {recordIn, updateOf} from './books.js';
import {merged} from './merged.js';

/** Gives `(type, id) => fields`, which is undefined for a record that no change gave fields. */
const expectedAfter = (held, changes) => {
  const expected = new Map();
  for (const {type, recordId, fields, remove} of changes) {
    const key = `${type} ${recordId}`;
    if (!remove) {
      const record = recordIn(held, type, recordId);
      const before =
        expected.get(key) ?? (record && updateOf(type, record).fields);
      expected.set(key, merged(before, fields));
    }
  }
  return (type, id) => expected.get(`${type} ${id}`);
};

const restOf = (fields, expected) => {
  const rest = {};
  for (const name of Object.keys(fields)) {
    if (!isEqual(fields[name], expected[name])) {
      rest[name] = fields[name];
    }
  }
  return rest;
};

/**
 * `records` as a pull would give them, but with `rest` in place of `fields` where
 * that will do. `held` is the books from before `changes`, which were all taken.
 */
export const abridgeRecords = (records, held, changes) => {
  const expectedOf = expectedAfter(held, changes);
  return records.map(({type, id, fields, removed}) => {
    if (removed) {
      return {type, id, removed: true};
    }
    const expected = expectedOf(type, id);
    // The rest can add a field or replace one, but cannot take one away.
    return expected &&
      Object.keys(expected).every(name => fields[name] !== undefined)
      ? {type, id, rest: restOf(fields, expected)}
      : {type, id, fields};
  });
};

/** Undoes `abridgeRecords`, given the same `held` and `changes`. */
export const completeRecords = (records, held, changes) => {
  const expectedOf = expectedAfter(held, changes);
  return records.map(record => {
    const {type, id, rest} = record;
    return rest
      ? {type, id, fields: merged(expectedOf(type, id), rest)}
      : record;
  });
};
