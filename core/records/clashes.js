// For most fields the later arrival simply wins. A guard keeps the loser too.
//
// A guarded record's `version` is made from the ids of the last changes to its
// guarded fields. A phone knows those before the server has answered, so a run of
// its own offline edits never clashes with itself.
import isEqual from 'fast-deep-equal';

import {joinedText} from './joinedText.js';
import {merged} from './merged.js';

const MAX_ID_LENGTH = 100;

/**
 * For texts that people write. Each has its own mark in `version`, so work on one never
 * clashes with work on another. `joined` names those that hold two phones' words, until
 * someone who has seen both edits them.
 */
export const bothTextsKept = (...fields) => {
  const width = Math.floor(MAX_ID_LENGTH / fields.length) - 1;
  const markOf = id => id.replace(/\./g, '_').slice(-width);

  // A base is a version, or the id of the phone's own last change.
  const marksIn = base =>
    typeof base === 'string' ? [base, ...base.split('.')].map(markOf) : [];

  /** Whether `record` has had this text written since `base`. */
  const isBehind = (base, record, name) => {
    const mark = record?.version?.split('.')[fields.indexOf(name)];
    return base !== undefined && Boolean(mark) && !marksIn(base).includes(mark);
  };

  const keep = (change, record, before) => {
    const {id, base} = change;
    const marks = before?.version?.split('.') ?? [];
    const {joined: wasJoined, ...kept} = record;
    const joined = {...wasJoined};
    fields.forEach((name, at) => {
      if (!(name in change.fields)) {
        return;
      }
      // A phone that types on replaces its own earlier words, and not the other's.
      const theirs = marksIn(base).includes(joined[name]?.after)
        ? joined[name].theirs
        : before?.[name];
      const text = isBehind(base, before, name)
        ? joinedText(theirs, record[name])
        : record[name];
      delete joined[name];
      marks[at] = markOf(id);
      if (text !== record[name]) {
        kept[name] = text;
        joined[name] = {theirs, after: markOf(id)};
        // The sender has not seen the joined text, so its next edit must clash too.
        marks[at] = markOf(`${id}-`);
      }
    });
    const version = fields.map((name, at) => marks[at] ?? '').join('.');
    return [merged(kept, {version}, Object.keys(joined).length && {joined})];
  };
  return {fields, isBehind, keep};
};

/** For fields that make one sketch. */
export const loserKeptAsCopy = fields => ({
  fields,
  keep: ({id, base}, record, before, {newId, order}) => {
    const clashes =
      before &&
      base !== undefined &&
      base !== (before.version ?? null) &&
      fields.some(name => !isEqual(record[name], before[name]));
    const copy = clashes && {
      ...before,
      id: newId(),
      order,
      name: `${before.name.slice(0, 150)} (other version)`,
    };
    return [merged(record, {version: id}), copy].filter(Boolean);
  },
});

/** The records to store for a change that made `record` out of `before`. */
export const guardAgainstClash = (guard, change, record, before, context) =>
  guard?.fields.some(name => name in change.fields)
    ? guard.keep(change, record, before, context)
    : [record];
