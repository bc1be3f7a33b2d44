// The one rule for taking a change into the books. The device runs it to show
// an edit at once, and the server runs it again to decide.
import isEqual from 'fast-deep-equal';
import * as z from 'zod';

import {applyRemoval} from './applyRemoval.js';
import {isRecordType, recordIn, removedIn, updateOf} from './books.js';
import {checkFields} from './checkFields.js';
import {guardAgainstClash} from './clashes.js';
import {isSent} from './draftType.js';
import {firstProblem, idField} from './fields.js';
import {merged} from './merged.js';
import {mergeLines} from './mergeLines.js';
import {applied, refused} from './outcomes.js';
import {sizeProblem} from './recordSize.js';
import {linkProblem, recordOrTombstone, revivedAncestors} from './relations.js';
import {RECORD_TYPES} from './types/index.js';

export const MAX_CHANGES_PER_PUSH = 500;

const isPlain = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const changeSchema = z
  .object({
    id: idField,
    type: z.string().refine(isRecordType, 'There is no such type of record.'),
    recordId: idField,
    remove: z.boolean().nullish(),
    fields: z.unknown().optional(),
  })
  .refine(({remove, fields}) => remove || isPlain(fields), {
    path: ['fields'],
    error: 'Give the changed fields, or remove: true.',
  });

const mayWrite = (role, writers) =>
  role === 'server' || writers === 'team' || writers === role;

const conflictWith = (before, type, fields) => {
  const {isFact, isDraft} = RECORD_TYPES[type];
  if (isDraft && isSent(before)) {
    return `${before.number} has been sent, so it is locked.`;
  }
  const differs = name => !isEqual(fields[name], before[name]);
  return isFact && Object.keys(fields).some(differs)
    ? `A ${type} cannot be edited. Undo it instead.`
    : null;
};

const stampsFor = (record, {fields}, given, {now}) => ({
  ...(fields.createdAt && {createdAt: record.createdAt ?? now}),
  ...(fields.updatedAt && {updatedAt: given.updatedAt ?? now}),
});

const applyFields = (books, change, context) => {
  const {type, recordId} = change;
  const rules = RECORD_TYPES[type];
  if (rules.staysRemoved && removedIn(books, type, recordId)) {
    return applied();
  }
  // An edit that raced with a removal wins, from the tombstone's fields.
  const before = recordOrTombstone(books, type, recordId);
  if (type === 'business' && !before && context.role !== 'server') {
    return refused(403, 'That is not this business.');
  }
  const {fields, problem} = checkFields(type, change.fields, {isNew: !before});
  if (problem) {
    return refused(400, problem);
  }
  if (context.role !== 'server' && rules.isWitnessed?.(fields)) {
    return refused(
      403,
      'Not allowed: only the server can say what a customer did online.',
    );
  }
  const conflict = before && conflictWith(before, type, fields);
  if (conflict) {
    return refused(409, conflict);
  }
  if (Object.keys(fields).length === 0 && recordIn(books, type, recordId)) {
    return applied();
  }
  if (before && fields.jobId && fields.jobId !== before.jobId) {
    return refused(400, 'jobId: A record cannot move to another job.');
  }

  let record = before
    ? merged(before, fields)
    : merged(rules.defaults, {id: recordId, order: context.order}, fields);
  if (rules.isDraft && fields.lines) {
    const joined = mergeLines(before?.lines ?? [], fields.lines);
    if (joined.problem) {
      return refused(400, joined.problem);
    }
    record.lines = joined.lines;
  }
  Object.assign(record, stampsFor(record, rules, fields, context));
  record = rules.settle?.(record, before) ?? record;

  const refusal =
    linkProblem(books, type, record, fields) ??
    rules.problem?.(record, books) ??
    sizeProblem(type, record);
  if (refusal) {
    return refused(400, refusal);
  }
  const kept = guardAgainstClash(rules.guard, change, record, before, context);
  return applied([
    ...revivedAncestors(books, type, record),
    ...kept.map(each => updateOf(type, each)),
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
export const applyChange = (books, change, context) => {
  const envelope = changeSchema.safeParse(change);
  if (!envelope.success) {
    return refused(400, firstProblem(envelope.error));
  }
  const {writers} = RECORD_TYPES[change.type];
  if (!mayWrite(context.role, writers)) {
    return refused(403, `Not allowed: only the ${writers} can change that.`);
  }
  return change.remove
    ? applyRemoval(books, change)
    : applyFields(books, change, context);
};
