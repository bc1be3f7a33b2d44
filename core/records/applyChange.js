// Validates a change and works out its effect on the records. The device runs it to show an
// edit at once, and the server runs it again to decide.

/**
 * @typedef {object} Change
 * One write to one record, as it is queued and pushed.
 * @property {string} id Unique, so that a repeated push is applied only once.
 * @property {string} type A key of RECORD_TYPES.
 * @property {string} recordId
 * @property {object} [fields] Only the fields that changed.
 * @property {boolean} [remove]
 * @property {Base} [base] The writes that its phone had seen.
 * @property {string[]} [dismiss] The ids of the clashes that it resolves.
 * @example {id: 'c7', type: 'job', recordId: 'j1', fields: {title: 'Hall'}, base: 'v118'}
 */

import isEqual from 'fast-deep-equal';
import * as z from 'zod';

import {applyRemoval} from './applyRemoval.js';
import {checkFields} from './checkFields.js';
import {asCreated, asEdited} from './clashes.js';
import {isSent} from './draftType.js';
import {firstProblem, idField} from './fields.js';
import {mergeFields} from './keyedLists.js';
import {merged} from './merged.js';
import {applied, refused} from './outcomes.js';
import {isRecordType, recordIn, removedIn, updateOf} from './recordIndex.js';
import {depthProblem, sizeProblem} from './recordSize.js';
import {linkProblem, parentOf} from './relations.js';
import {revivals, revivedAncestors} from './revival.js';
import {RECORD_TYPES} from './types/index.js';
import {seenFrom} from './versions.js';

export const MAX_CHANGES_PER_PUSH = 500;

const isPlain = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const baseSchema = z.union(
  [
    z.string(),
    z.object({version: z.string().nullable(), after: z.array(z.string())}),
  ],
  {error: "Give the record's version."},
);

const changeSchema = z
  .object({
    id: idField,
    type: z.string().refine(isRecordType, 'There is no such type of record.'),
    recordId: idField,
    remove: z.boolean().nullish(),
    fields: z.unknown().optional(),
    base: baseSchema.nullish(),
    dismiss: z.array(z.string()).nullish(),
  })
  .refine(({remove, fields}) => remove || isPlain(fields), {
    path: ['fields'],
    error: 'Give the changed fields, or remove: true.',
  });

const mayWrite = (role, writers) =>
  role === 'server' || writers === 'team' || writers === role;

const conflictWith = (before, type, fields) => {
  const {isEvent, isDraft} = RECORD_TYPES[type];
  if (isDraft && isSent(before)) {
    return `${before.number} has been sent, so it is locked.`;
  }
  const differs = name => !isEqual(fields[name], before[name]);
  return isEvent && Object.keys(fields).some(differs)
    ? `A ${type} cannot be edited. Undo it instead.`
    : null;
};

const timesFor = (record, {fields}, given, {now}) => ({
  ...(fields.createdAt && {createdAt: record.createdAt ?? now}),
  ...(fields.updatedAt && {updatedAt: given.updatedAt ?? now}),
});

const applyFields = (recordIndex, change, write, context) => {
  const {type, recordId} = change;
  const dismiss = change.dismiss ?? [];
  const rules = RECORD_TYPES[type];
  const live = recordIn(recordIndex, type, recordId);
  const gone = !live && removedIn(recordIndex, type, recordId);
  const onlyDismisses =
    dismiss.length > 0 && Object.keys(change.fields).length === 0;
  if ((gone && rules.staysRemoved) || (!live && onlyDismisses)) {
    return applied();
  }
  if (type === 'business' && !live && context.role !== 'server') {
    return refused(403, 'That is not this business.');
  }
  // If another phone removed the record while this one edited it, it comes back.
  const revived = gone ? revivals(recordIndex, type, gone, write) : [];
  const stored = gone ? {id: recordId, ...revived.at(-1).fields} : live;

  const {fields, problem} = checkFields(type, change.fields, {isNew: !stored});
  if (problem) {
    return refused(400, problem);
  }
  if (context.role !== 'server' && rules.isServerSigned?.(fields)) {
    return refused(
      403,
      'Not allowed: only the server can say what a customer did online.',
    );
  }
  const conflict =
    stored && !onlyDismisses && conflictWith(stored, type, fields);
  if (conflict) {
    return refused(409, conflict);
  }
  if (stored && fields.jobId && fields.jobId !== stored.jobId) {
    return refused(400, 'jobId: A record cannot move to another job.');
  }

  const merging = mergeFields(
    rules,
    stored ?? merged(rules.defaults, {id: recordId, order: context.order}),
    fields,
    write,
  );
  if (merging.problem) {
    return refused(400, merging.problem);
  }
  const {before} = merging;
  let {record} = merging;
  Object.assign(record, timesFor(record, rules, fields, context));
  record = rules.normalise?.(record, stored) ?? record;
  record = stored
    ? asEdited(rules, {before, record, fields, dismiss}, write)
    : asCreated(record, write);

  const refusal =
    linkProblem(recordIndex, type, record, fields) ??
    rules.problem?.(record, recordIndex) ??
    sizeProblem(type, record);
  if (refusal) {
    return refused(400, refusal);
  }
  const mayNeedAncestors =
    !gone || parentOf(type, record)?.id !== parentOf(type, gone)?.id;
  return applied([
    ...revived.slice(0, -1),
    ...(mayNeedAncestors
      ? revivedAncestors(recordIndex, type, record, write)
      : []),
    updateOf(type, record),
  ]);
};

/**
 * Gives `{status, message, updates}`; `withRecords` stores the updates.
 *
 * context.role   'owner', 'member', or 'server' for the server's own writes
 * context.order  a number above that of every earlier change and send
 * context.now    ISO time, only ever shown
 * context.newId  makes an id
 */
export const applyChange = (recordIndex, change, context) => {
  const envelope = changeSchema.safeParse(change);
  if (!envelope.success) {
    return refused(400, firstProblem(envelope.error));
  }
  const {writers} = RECORD_TYPES[change.type];
  if (!mayWrite(context.role, writers)) {
    return refused(403, `Not allowed: only the ${writers} can change that.`);
  }
  const tooDeep = depthProblem(change.fields);
  if (tooDeep) {
    return refused(400, `fields: ${tooDeep}`);
  }
  const write = {
    stamp: {order: context.order, changeId: change.id},
    hasSeen: seenFrom(envelope.data.base),
  };
  return change.remove
    ? applyRemoval(recordIndex, change, write)
    : applyFields(recordIndex, change, write, context);
};
