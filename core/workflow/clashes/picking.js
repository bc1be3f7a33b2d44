// What a tap on a clash does.
import {isSent} from '../../records/draftType.js';
import {dismissalEdit, otherValueFields} from '../../records/openClashes.js';
import {RECORD_TYPES} from '../../records/types/index.js';
import {lateEditAsRevision} from '../lateEdits.js';

export const mayPick = (role, {type}) =>
  ['team', role].includes(RECORD_TYPES[type].writers);

/** The edits that take the other value. A sent document is locked, so its draft revision takes it. */
export const takingEdits = (books, open, newId) => {
  const dismissal = dismissalEdit(open);
  const fields = otherValueFields(open);
  return isSent(open.record)
    ? [dismissal, ...lateEditAsRevision(books, {...dismissal, fields}, newId)]
    : [{...dismissal, fields}];
};
