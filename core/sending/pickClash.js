// The edits that resolve a clash. Each function takes the clash as `{type, record, clash}`.
import {isSent} from '../records/draftType.js';
import {fieldsForPath, valueAtPath} from '../records/paths.js';
import {RECORD_TYPES} from '../records/types/index.js';
import {lateEditAsRevision} from './lateEdits.js';

export const mayPick = (role, {type}) =>
  ['team', role].includes(RECORD_TYPES[type].writers);

const writing = ({type, record, clash}, value) => ({
  type,
  recordId: record.id,
  fields: fieldsForPath(RECORD_TYPES[type], clash.path, value),
});

export const keepingEdits = ({type, record, clash}) => [
  {type, recordId: record.id, fields: {}, dismiss: [clash.id]},
];

/** A sent document is locked, so its draft revision takes the other value. */
export const takingEdits = (recordIndex, open, newId) => {
  const edit = writing(open, open.clash.value);
  return isSent(open.record)
    ? [...keepingEdits(open), ...lateEditAsRevision(recordIndex, edit, newId)]
    : [{...edit, dismiss: [open.clash.id]}];
};

/**
 * Undoes either pick. It writes both values again, the second with an empty base, which
 * recreates the clash.
 */
export const unpickingEdits = open => {
  const {type, record, clash} = open;
  const current = valueAtPath(RECORD_TYPES[type], record, clash.path);
  return [
    writing(open, clash.value),
    {...writing(open, current), base: {version: null, after: []}},
  ];
};
