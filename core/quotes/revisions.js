// A document and its revisions are a family. Each revision's `revisionOf` is
// the id of the first, and the one sent last is the one that stands.
import {handLinesOf} from '../pricing/handLines.js';
import {isSent} from '../records/draftType.js';
import {RECORD_TYPES} from '../records/types/index.js';

export const familyIdOf = record => record.revisionOf ?? record.id;

const familyOf = (documents, record) =>
  documents.filter(other => familyIdOf(other) === familyIdOf(record));

/** The sent members of a record's family, in the order that they were sent. */
export const sentFamilyOf = (documents, record) =>
  familyOf(documents, record)
    .filter(isSent)
    .sort((a, b) => a.sentOrder - b.sentOrder);

export const isReplaced = (documents, record) =>
  isSent(record) && sentFamilyOf(documents, record).at(-1).id !== record.id;

/** Its number, or what a draft is called until it has one. */
export const nameAmong = (documents, record, firstDraftName) => {
  const revised = sentFamilyOf(documents, record).at(-1);
  return (
    record.number ??
    (revised ? `Revision of ${revised.number}` : firstDraftName)
  );
};

export const draftRevisionOf = (documents, record) =>
  familyOf(documents, record).find(other => !isSent(other)) ?? null;

/** What a draft of this type holds, taken from any quote or invoice, with any fields of a later release. */
export const draftFieldsOf = (type, {createdAt, ...record}) =>
  Object.fromEntries(
    Object.entries(record).filter(
      ([name]) => !RECORD_TYPES[type].ignored.has(name),
    ),
  );

/** A new draft that starts as `sent` does. Its lines keep their ids. */
export const revisionEdit = (type, sent, recordId) => ({
  type,
  recordId,
  fields: {
    ...draftFieldsOf(type, sent),
    lines: handLinesOf(sent),
    revisionOf: familyIdOf(sent),
  },
});
