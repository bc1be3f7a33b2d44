// A queue entry is `{kind: 'change' | 'send', position, at, body}`, where
// `body` is what goes to the server.
import {
  applyChange,
  applySend,
  RECORD_TYPES,
  recordIn,
  withRecords,
} from '../../../core/index.js';

// What waits on this device comes after all that the server has ordered.
const PENDING_ORDER = 2 ** 44;

// Two tabs can take the same position, so the id is part of the key.
export const keyOfEntry = ({position, body}) => `queue/${position}/${body.id}`;

export const byPosition = (a, b) =>
  a.position - b.position || (a.body.id < b.body.id ? -1 : 1);

export const applyEntry = (books, {kind, position, at, body}, role) =>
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

/** An edit as a change: with its id, its base and the time that it was made. */
export const changeFor = (books, edit, id, at) => {
  const {type, recordId, fields} = edit;
  if (edit.remove) {
    return {id, type, recordId, remove: true};
  }
  const rules = RECORD_TYPES[type];
  const before = recordIn(books, type, recordId);
  const change = {
    id,
    type,
    recordId,
    // The wire is JSON, so the device must apply exactly what JSON carries.
    fields: JSON.parse(
      JSON.stringify({
        ...(!before && rules.fields.createdAt && {createdAt: at}),
        ...fields,
        ...(rules.fields.updatedAt && {updatedAt: at}),
      }),
    ),
  };
  const isGuarded = before && rules.guard?.fields.some(name => name in fields);
  return isGuarded
    ? {...change, base: 'base' in edit ? edit.base : (before.version ?? null)}
    : change;
};
