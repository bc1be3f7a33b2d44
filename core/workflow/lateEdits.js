// Offline work that reaches the server after another phone sent the same draft.
import {jobFileIn, recordIn} from '../records/books.js';
import {isSent} from '../records/draftType.js';
import {RECORD_TYPES} from '../records/types/index.js';
import {draftRevisionOf, revisionEdit} from './revisions.js';

export const isLateEdit = (books, {type, recordId, remove}) => {
  const record = RECORD_TYPES[type]?.isDraft && recordIn(books, type, recordId);
  return Boolean(record) && !remove && isSent(record);
};

/** The edits that keep a late edit, in the sent document's draft revision. */
export const lateEditAsRevision = (books, {type, recordId, fields}, newId) => {
  const sent = recordIn(books, type, recordId);
  const documents = jobFileIn(books, sent.jobId)[RECORD_TYPES[type].shelf];
  const draft = draftRevisionOf(documents, sent);
  const opening = draft ? [] : [revisionEdit(type, sent, newId())];
  const {revisionOf, ...edited} = fields;
  return [
    ...opening,
    {type, recordId: draft?.id ?? opening[0].recordId, fields: edited},
  ];
};

const DOCUMENT_REFS = ['quoteId', 'invoiceId', 'documentId'];

/**
 * A send can come out as a new revision. What its phone recorded next, such as
 * an acceptance, is about that version. `movedTo` maps the old ids to the new.
 */
export const followMovedSends = (change, movedTo) => {
  const moved = DOCUMENT_REFS.filter(name =>
    movedTo.has(change.fields?.[name]),
  );
  if (moved.length === 0) {
    return change;
  }
  const refs = moved.map(name => [name, movedTo.get(change.fields[name])]);
  return {...change, fields: {...change.fields, ...Object.fromEntries(refs)}};
};
