// Offline work that reaches the server after another phone sent the same draft.
import isEqual from 'fast-deep-equal';

import {draftRevisionOf, revisionEdit} from '../quotes/revisions.js';
import {isSent} from '../records/draftType.js';
import {pathsIn, valueAtPath} from '../records/paths.js';
import {jobRecordsIn, recordIn} from '../records/recordIndex.js';
import {RECORD_TYPES} from '../records/types/index.js';
import {
  baseWith,
  changeIdsOf,
  CREATED,
  readBase,
  seenFrom,
  stampAt,
} from '../records/versions.js';

export const isLateEdit = (recordIndex, {type, recordId, remove}) => {
  const record =
    RECORD_TYPES[type]?.isDraft && recordIn(recordIndex, type, recordId);
  return Boolean(record) && !remove && isSent(record);
};

// The server remembers a refused change's id, so the retry needs a new id, derived
// from the old one.
const idAgain = id => `late-${id}`;

/**
 * The base for redoing a late edit on `draft`. Values that `draft` merely copied from
 * `sent`, and that the phone had seen there, count as seen, so they cause no clash.
 */
const baseOn = (draft, sent, {type, fields, base}) => {
  const rules = RECORD_TYPES[type];
  const hasSeen = seenFrom(base);
  const isSeenCopy = path =>
    hasSeen(stampAt(sent, path)) &&
    isEqual(valueAtPath(rules, draft, path), valueAtPath(rules, sent, path));
  const paths = pathsIn(rules, fields).filter(
    path => valueAtPath(rules, draft, path) !== undefined,
  );
  // Keep only the innermost paths: 'lines/l1/qty' and not also 'lines/l1'.
  const written = paths.filter(
    path => !paths.some(other => other.startsWith(`${path}/`)),
  );
  const idsAt = some => changeIdsOf(some.map(path => stampAt(draft, path)));
  const unseen = idsAt(written.filter(path => !isSeenCopy(path)));
  return baseWith(base, [
    ...readBase(base).after.map(idAgain),
    ...idsAt(written.filter(isSeenCopy)).filter(id => !unseen.includes(id)),
  ]);
};

const itemIn = (type, record, path) =>
  valueAtPath(RECORD_TYPES[type], record, path) ??
  record.removedItems?.[path]?.item;

/** An edit to a line that the revision has never had brings the whole line from the sent document. */
const withMissingItems = (type, sent, draft, fields) => {
  const whole = name =>
    fields[name].map(patch => {
      const path = `${name}/${patch.id}`;
      const isMissing = !patch.remove && !itemIn(type, draft, path);
      return {...(isMissing && itemIn(type, sent, path)), ...patch};
    });
  const lists = Object.keys(RECORD_TYPES[type].lists).filter(
    name => fields[name],
  );
  return {
    ...fields,
    ...Object.fromEntries(lists.map(name => [name, whole(name)])),
  };
};

/**
 * The edits that apply a change to a draft revision, because its own document has
 * been sent and is locked.
 */
export const lateEditAsRevision = (recordIndex, change, newId) => {
  const {id, type, recordId, base} = change;
  const sent = recordIn(recordIndex, type, recordId);
  const documents = jobRecordsIn(recordIndex, sent.jobId)[
    RECORD_TYPES[type].collection
  ];
  const opened = draftRevisionOf(documents, sent);
  const opening = !opened && {
    ...revisionEdit(type, sent, newId()),
    changeId: newId(),
  };
  const draft = opened ?? {
    ...sent,
    id: opening.recordId,
    removedItems: {},
    versions: {[CREATED]: {changeId: opening.changeId}},
  };
  const {revisionOf, ...fields} = change.fields;
  const edit = {
    changeId: id && idAgain(id),
    type,
    recordId: draft.id,
    fields: withMissingItems(type, sent, draft, fields),
    base: base === undefined ? base : baseOn(draft, sent, change),
  };
  return opening ? [opening, edit] : [edit];
};

const DOCUMENT_REFS = ['quoteId', 'invoiceId', 'documentId'];

/**
 * The server may store a send as a new revision, with a new id. Later changes from the same
 * phone, such as an acceptance, must then refer to that id. `movedTo` maps old ids to new.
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
