// The one rule for sending. The device runs it to claim a number and lock the
// draft at once, and the server runs it again to decide.
import isEqual from 'fast-deep-equal';

import {jobFileIn, recordIn, updateOf, withRecords} from '../records/books.js';
import {isSent} from '../records/draftType.js';
import {mergeLines} from '../records/mergeLines.js';
import {applied, refused} from '../records/outcomes.js';
import {recordOrTombstone, revivedAncestors} from '../records/relations.js';
import {RECORD_TYPES} from '../records/types/index.js';
import {DOCUMENT_TYPES} from './documentTypes.js';
import {documentOf, freeze, freezeDraft} from './freezing.js';
import {takeNumber} from './numbering.js';
import {draftFieldsOf, familyIdOf, sentFamilyOf} from './revisions.js';

export const hasContact = ({phone, email}) => Boolean(phone || email);

const incompleteProblem = ({type, lines, customer}) => {
  if (lines.length === 0) {
    return `Add a line before you send this ${type}.`;
  }
  return hasContact(customer)
    ? null
    : `Add a phone number or an email for ${customer.name} first.`;
};

/** Why a draft cannot be sent as it stands, or null. */
export const sendProblem = (books, type, draft, today) => {
  const {document, problem} = freezeDraft(books, type, draft, today);
  const file = jobFileIn(books, draft.jobId);
  return (
    problem ??
    incompleteProblem(document) ??
    DOCUMENT_TYPES[type].problem({document, file, draft})
  );
};

const replyFor = (record, claimed) => ({
  recordId: record.id,
  number: record.number,
  renumbered: Boolean(claimed) && claimed !== record.number,
  link: record.link,
});

// Read by every list, so they sit on the record beside the frozen copy.
const HEADLINES = [
  'issuedAt',
  'validUntil',
  'dueAt',
  'subtotal',
  'vat',
  'total',
];

/** The draft takes the document's values, so that a revision starts from them. */
const locked = (type, draft, {lines, ...frozen}) => {
  const {jobId, revisionOf, ...choices} = draftFieldsOf(type, draft);
  const shared = [...Object.keys(choices), ...HEADLINES]
    .filter(name => name in frozen)
    .map(name => [name, frozen[name]]);
  return {...draft, ...Object.fromEntries(shared), lines, frozen};
};

const earlierSend = (books, {id, type}, record, document) => {
  const documents = jobFileIn(books, record.jobId)[RECORD_TYPES[type].shelf];
  const family = sentFamilyOf(documents, record);
  return (
    family.find(({sendId}) => id && sendId === id) ??
    [record, ...family].find(
      sent => !document || isEqual(documentOf(books, type, sent), document),
    )
  );
};

const issue = (books, send, draft, document, context) => {
  const {number, business} = takeNumber(books, {
    type: send.type,
    draft,
    series: DOCUMENT_TYPES[send.type].series(document),
    claimed: send.number,
  });
  const sent = {
    ...locked(send.type, draft, document),
    number,
    formerNumber: send.number && send.number !== number ? send.number : null,
    sendId: send.id ?? null,
    sentOrder: context.order,
    // One that waited for signal went when the phone says, unless that is still to come.
    sentAt:
      Date.parse(send.sentAt) < Date.parse(context.now)
        ? send.sentAt
        : context.now,
    link: context.link ?? null,
    linkIsPublic: context.linkIsPublic ?? false,
  };
  return {
    ...applied([
      updateOf(send.type, sent),
      ...(business ? [updateOf('business', business)] : []),
    ]),
    reply: replyFor(sent, send.number),
  };
};

// A send can be queued by an earlier release, before some field had been added.
const withDefaults = (type, name, value) => {
  const {data} = RECORD_TYPES[type].fields[name].safeParse(value);
  return name === 'lines' && data ? mergeLines([], data).lines : data;
};

/** Another phone's edits that got here first would go under the document. */
const unseenEditsAsRevision = ({type, draft}, record, {newId, order}) => {
  const stored = draftFieldsOf(type, record);
  const differs = name =>
    name in draft &&
    !isEqual(
      withDefaults(type, name, draft[name]),
      withDefaults(type, name, stored[name]),
    );
  if (!draft || !Object.keys(stored).some(differs)) {
    return [];
  }
  const revisionOf = familyIdOf(record);
  return [updateOf(type, {...record, id: newId(), order, revisionOf})];
};

const sendRecord = (books, send, record, context) => {
  const {type} = send;
  const posted = send.document ? freeze(type, send.document) : {};
  // Its customer may hold it already, so only what is wrong in itself is refused.
  const fault = posted.document
    ? incompleteProblem(posted.document)
    : posted.problem;
  if (fault) {
    return refused(400, fault);
  }
  if (isSent(record)) {
    const earlier = earlierSend(books, send, record, posted.document);
    if (earlier) {
      return {...applied(), reply: replyFor(earlier, send.number)};
    }
    // A customer holds this other version, so it is kept, as the next revision.
    const revision = {
      ...record,
      id: context.newId(),
      order: context.order,
      revisionOf: familyIdOf(record),
    };
    return issue(books, send, revision, posted.document, context);
  }
  if (posted.document) {
    const outcome = issue(books, send, record, posted.document, context);
    const unseen = unseenEditsAsRevision(send, record, context);
    return {...outcome, updates: [...outcome.updates, ...unseen]};
  }
  const problem = sendProblem(books, type, record, context.today);
  if (problem) {
    return refused(400, problem);
  }
  const {document} = freezeDraft(books, type, record, context.today);
  return issue(books, send, record, document, context);
};

/**
 * Sends `{id?, type, recordId, number?, sentAt?, document?, draft?}`, where `draft` is the
 * record's draft fields as the sender saw them. Gives what `applyChange` gives,
 * and a `reply`; a repeat has the same reply and no updates.
 *
 * `books` needs the business, the record's job with its file and customer
 * (tombstones too), materials and rates, and any record that has the claimed
 * number. `context` adds `today`, `link` and `linkIsPublic` to `applyChange`'s.
 */
export const applySend = (books, send, context) => {
  const {type, recordId} = send;
  const record = send.document
    ? recordOrTombstone(books, type, recordId)
    : recordIn(books, type, recordId);
  if (!record) {
    return refused(404, `There is no such ${type}.`);
  }
  const revived = revivedAncestors(books, type, record);
  const outcome = sendRecord(
    withRecords(books, revived),
    send,
    record,
    context,
  );
  return outcome.updates.length > 0
    ? {...outcome, updates: [...revived, ...outcome.updates]}
    : outcome;
};
