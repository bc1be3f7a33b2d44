// A queue entry is `{kind: 'change' | 'send', position, at, body}`, where
// `body` is what goes to the server.
import {
  alteredFields,
  applyChange,
  applySend,
  baseForEdit,
  draftFieldsOf,
  freezeDraft,
  PENDING_ORDER,
  RECORD_TYPES,
  recordIn,
  sendProblem,
  withRecords,
} from '../../../core/index.js';

/** The rules turned the edit down, in words for the user. */
export class EditRefused extends Error {}

export const byPosition = (a, b) =>
  a.position - b.position || (a.body.id < b.body.id ? -1 : 1);

const applyEntry = (books, {kind, position, at, body}, role) =>
  (kind === 'send' ? applySend : applyChange)(books, body, {
    role,
    order: PENDING_ORDER + position,
    now: at,
    newId: () => `local-${body.id}`,
  });

/** An entry that no longer applies stays queued, for the server to judge. */
export const replay = (books, entries, role) =>
  entries.reduce(
    (sofar, entry) =>
      withRecords(sofar, applyEntry(sofar, entry, role).updates),
    books,
  );

const taken = (books, entry, role) => {
  const {status, message, updates, reply} = applyEntry(books, entry, role);
  if (status !== 200) {
    throw new EditRefused(message);
  }
  return {books: withRecords(books, updates), reply};
};

/** An edit as a change: with its id, its base and the time that it was made. */
const changeFor = (books, edit, id, {at, seenUpTo}) => {
  const {type, recordId, remove, dismiss} = edit;
  const base = baseForEdit(books, edit, seenUpTo);
  if (remove) {
    return {id, type, recordId, remove: true, base};
  }
  const rules = RECORD_TYPES[type];
  const before = recordIn(books, type, recordId);
  const fields = {
    ...(!before && rules.fields.createdAt && {createdAt: at}),
    ...(before && !edit.base
      ? alteredFields(type, before, edit.fields)
      : edit.fields),
    ...(rules.fields.updatedAt && !dismiss && {updatedAt: at}),
  };
  // The wire is JSON, so the device must apply exactly what JSON carries.
  return JSON.parse(
    JSON.stringify({id, type, recordId, fields, base, dismiss}),
  );
};

/** New entries from `position` on, and the books with them; or throws `EditRefused`. */
export const entriesForEdits = (books, edits, context) => {
  const {role, position, at, newId} = context;
  let next = books;
  const entries = edits.map((edit, offset) => {
    const body = changeFor(next, edit, edit.changeId ?? newId(), context);
    const entry = {kind: 'change', position: position + offset, at, body};
    next = taken(next, entry, role).books;
    return entry;
  });
  return {entries, books: next};
};

/** The same for a send, which claims the next number that these books know. */
export const entriesForSend = (books, {type, draft, today}, context) => {
  const {role, position, at, newId} = context;
  const problem = sendProblem(books, type, draft, today);
  if (problem) {
    throw new EditRefused(problem);
  }
  const body = {
    id: newId(),
    type,
    recordId: draft.id,
    sentAt: at,
    document: freezeDraft(books, type, draft, today).document,
    draft: draftFieldsOf(type, draft),
  };
  const entry = {kind: 'send', position, at, body};
  const {books: next, reply} = taken(books, entry, role);
  return {
    entries: [{...entry, body: {...body, number: reply.number}}],
    books: next,
  };
};
