// Offline work that reaches the server after another phone sent the same draft.
import {jobFileIn, recordIn} from '../records/books.js';
import {isSent} from '../records/draftType.js';
import {RECORD_TYPES} from '../records/types/index.js';
import {draftRevisionOf, revisionEdit} from './revisions.js';

export const isLateEdit = (books, {type, recordId, remove}) => {
  const record = RECORD_TYPES[type]?.isDraft && recordIn(books, type, recordId);
  return Boolean(record) && !remove && isSent(record);
};

// The server remembers the refused id. One made from it keeps a run of typing
// a run, so that each key replaces the last and is not joined to it.
const idAgain = id => `late-${id}`;

/** The base on which a late edit's texts meet those of `draft`, unless they simply replace them. */
const baseOn = (draft, sent, {type, fields, base}) => {
  const {guard} = RECORD_TYPES[type];
  const isUnseen = name =>
    name in fields &&
    (draft[name] !== sent[name] || guard.isBehind(base, sent, name));
  if (!guard?.fields.some(isUnseen)) {
    return {};
  }
  const marks = base?.split('.') ?? [];
  return {base: [...marks, ...marks.map(idAgain)].join('.')};
};

/** The edits that keep a late edit, in the sent document's draft revision. */
export const lateEditAsRevision = (books, change, newId) => {
  const {id, type, recordId, fields} = change;
  const sent = recordIn(books, type, recordId);
  const documents = jobFileIn(books, sent.jobId)[RECORD_TYPES[type].shelf];
  const draft = draftRevisionOf(documents, sent);
  const opening = draft ? [] : [revisionEdit(type, sent, newId())];
  const {revisionOf, ...edited} = fields;
  return [
    ...opening,
    {
      changeId: idAgain(id),
      type,
      recordId: draft?.id ?? opening[0].recordId,
      fields: edited,
      ...baseOn(draft ?? sent, sent, change),
    },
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
