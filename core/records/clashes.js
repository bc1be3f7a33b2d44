// For most fields the later arrival simply wins. A guard keeps the loser too.
//
// A guarded record's `version` is the id of the last change to its guarded
// fields. A phone knows that id before the server has answered, so a run of
// its own offline edits never clashes with itself.
import isEqual from 'fast-deep-equal';

import {merged} from './merged.js';

export const bothNotesKept = {
  fields: ['notes'],
  resolve: (record, before, {newId}) => {
    const theirs = before.notes
      .split('\n')
      .filter(line => !record.notes.includes(line.trim()));
    if (theirs.length === 0) {
      return [record];
    }
    // The sender has not seen the joined text, so its next edit must clash too.
    const notes = [...theirs, record.notes].join('\n');
    return [{...record, notes, version: newId()}];
  },
};

export const loserKeptAsCopy = fields => ({
  fields,
  resolve: (record, before, {newId, order}) => [
    record,
    {
      ...before,
      id: newId(),
      order,
      name: `${before.name.slice(0, 150)} (other version)`,
    },
  ],
});

/** The records to store for a change that made `record` out of `before`. */
export const guardAgainstClash = (guard, change, record, before, context) => {
  if (!guard?.fields.some(name => name in change.fields)) {
    return [record];
  }
  const stamped = merged(record, {version: change.id});
  const clashes =
    before &&
    change.base !== undefined &&
    change.base !== (before.version ?? null) &&
    guard.fields.some(name => !isEqual(record[name], before[name]));
  return clashes ? guard.resolve(stamped, before, context) : [stamped];
};
