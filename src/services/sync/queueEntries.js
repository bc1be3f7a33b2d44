// Makes queue entries from edits and sends, and replays them on the records.

/**
 * @typedef {object} Edit
 * What a screen passes to `commit`. It becomes a Change.
 * @property {string} type
 * @property {string} recordId
 * @property {object} [fields] The fields to set.
 * @property {boolean} [remove]
 * @property {object} [base] The versions that the user saw. By default, the current ones.
 * @example {type: 'job', recordId, fields: {title: 'Hall floor'}}
 */

/**
 * @typedef {object} QueueEntry
 * A change or a send that the server has not yet confirmed.
 * @property {'change' | 'send'} kind
 * @property {number} position Its order in the queue.
 * @property {string} at When it was made, as ISO text.
 * @property {object} body What is sent to the server. `body.id` identifies the entry.
 * @example {kind: 'change', position: 3, at: '2026-11-03T09:00:00.000Z', body: {id, type:
 *   'job', recordId, fields: {title: 'Hall floor'}, base}}
 */

import {
  alteredFields,
  applyChange,
  baseForEdit,
  PENDING_ORDER,
  RECORD_TYPES,
  recordIn,
  withRecords,
} from '../../../core/records/index.js';
import {
  applySend,
  freezeDraft,
  sendProblem,
} from '../../../core/sending/index.js';
import {draftFieldsOf} from '../../../core/quotes/index.js';

/** An edit broke one of core's rules. The message is for the user. */
export class EditRefused extends Error {}

export const byPosition = (a, b) =>
  a.position - b.position || (a.body.id < b.body.id ? -1 : 1);

const applyEntry = (recordIndex, {kind, position, at, body}, role) =>
  (kind === 'send' ? applySend : applyChange)(recordIndex, body, {
    role,
    order: PENDING_ORDER + position,
    now: at,
    newId: () => `local-${body.id}`,
  });

/**
 * Applies queued entries to the records. One that no longer applies is skipped, but stays
 * queued for the server to decide.
 */
export const replay = (recordIndex, entries, role) =>
  entries.reduce(
    (sofar, entry) =>
      withRecords(sofar, applyEntry(sofar, entry, role).updates),
    recordIndex,
  );

const applyOrRefuse = (recordIndex, entry, role) => {
  const {status, message, updates, reply} = applyEntry(
    recordIndex,
    entry,
    role,
  );
  if (status !== 200) {
    throw new EditRefused(message);
  }
  return {recordIndex: withRecords(recordIndex, updates), reply};
};

/** An edit as a change: with its id, its base and the time that it was made. */
const changeFor = (recordIndex, edit, id, {at, seenUpTo}) => {
  const {type, recordId, remove, dismiss} = edit;
  const base = baseForEdit(recordIndex, edit, seenUpTo);
  if (remove) {
    return {id, type, recordId, remove: true, base};
  }
  const rules = RECORD_TYPES[type];
  const before = recordIn(recordIndex, type, recordId);
  const fields = {
    ...(!before && rules.fields.createdAt && {createdAt: at}),
    ...(before && !edit.base
      ? alteredFields(type, before, edit.fields)
      : edit.fields),
    ...(rules.fields.updatedAt && !dismiss && {updatedAt: at}),
  };
  // Round-trip through JSON, so that the device applies exactly what the server will receive.
  return JSON.parse(
    JSON.stringify({id, type, recordId, fields, base, dismiss}),
  );
};

/**
 * Returns new entries, numbered from `position`, and the record index with them applied.
 * Throws `EditRefused`.
 */
export const entriesForEdits = (recordIndex, edits, context) => {
  const {role, position, at, newId} = context;
  let next = recordIndex;
  const entries = edits.map((edit, offset) => {
    const body = changeFor(next, edit, edit.changeId ?? newId(), context);
    const entry = {kind: 'change', position: position + offset, at, body};
    next = applyOrRefuse(next, entry, role).recordIndex;
    return entry;
  });
  return {entries, recordIndex: next};
};

/** The same for a send, which claims the next document number that this device knows of. */
export const entriesForSend = (recordIndex, {type, draft, today}, context) => {
  const {role, position, at, newId} = context;
  const problem = sendProblem(recordIndex, type, draft, today);
  if (problem) {
    throw new EditRefused(problem);
  }
  const body = {
    id: newId(),
    type,
    recordId: draft.id,
    sentAt: at,
    document: freezeDraft(recordIndex, type, draft, today).document,
    draft: draftFieldsOf(type, draft),
  };
  const entry = {kind: 'send', position, at, body};
  const {recordIndex: next, reply} = applyOrRefuse(recordIndex, entry, role);
  return {
    entries: [{...entry, body: {...body, number: reply.number}}],
    recordIndex: next,
  };
};
