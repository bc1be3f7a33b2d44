// Applies a send: numbers a draft and locks it. The device runs it to claim a number at
// once, and the server runs it again to decide.
import isEqual from 'fast-deep-equal';

import {basisIn} from '../pricing/priceList.js';
import {listsAsSent, pricingOf} from '../pricing/sentLists.js';
import {draftFieldsOf, familyIdOf, sentFamilyOf} from '../quotes/revisions.js';
import {checkFields} from '../records/checkFields.js';
import {withClashes} from '../records/clashes.js';
import {isSent} from '../records/draftType.js';
import {mergeFields} from '../records/keyedLists.js';
import {applied, refused} from '../records/outcomes.js';
import {
  jobRecordsIn,
  recordIn,
  removedIn,
  updateOf,
  withRecords,
} from '../records/recordIndex.js';
import {depthProblem} from '../records/recordSize.js';
import {revivals} from '../records/revival.js';
import {RECORD_TYPES} from '../records/types/index.js';
import {seenFrom} from '../records/versions.js';
import {DOCUMENT_TYPES} from './documentTypes.js';
import {documentOf, freeze, freezeDraft} from './freezing.js';
import {takeNumber} from './numbering.js';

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
export const sendProblem = (recordIndex, type, draft, today) => {
  const {document, problem} = freezeDraft(recordIndex, type, draft, today);
  const jobRecords = jobRecordsIn(recordIndex, draft.jobId);
  return (
    problem ??
    incompleteProblem(document) ??
    DOCUMENT_TYPES[type].problem({document, jobRecords, draft})
  );
};

const replyFor = (record, claimed) => ({
  recordId: record.id,
  number: record.number,
  renumbered: Boolean(claimed) && claimed !== record.number,
  link: record.link,
});

// Every list reads these, so they are copied from the frozen document onto the record.
const SUMMARY_FIELDS = [
  'issuedAt',
  'validUntil',
  'dueAt',
  'subtotal',
  'vat',
  'total',
];

/**
 * The draft with its frozen document. Its own fields are set from the document, so that a
 * revision starts from them.
 */
const locked = (type, draft, {lines: sentLines, ...frozen}) => {
  const {jobId, revisionOf, ...choices} = draftFieldsOf(type, draft);
  const shared = [...Object.keys(choices), ...SUMMARY_FIELDS]
    .filter(name => name in frozen)
    .map(name => [name, frozen[name]]);
  // An older app drops unknown line fields from its document, so keep them from the stored lines.
  const stored = new Map(draft.lines.map(line => [line.id, line]));
  const lines = sentLines.map(line => ({...stored.get(line.id), ...line}));
  // A merged text has now been sent with both phones' lines, so its clash is resolved.
  const clashes = (draft.clashes ?? []).filter(({isJoined}) => !isJoined);
  return withClashes(
    {...draft, ...Object.fromEntries(shared), lines, frozen},
    clashes,
  );
};

const earlierSend = (recordIndex, {id, type}, record, document) => {
  const documents = jobRecordsIn(recordIndex, record.jobId)[
    RECORD_TYPES[type].collection
  ];
  const family = sentFamilyOf(documents, record);
  return (
    family.find(({sendId}) => id && sendId === id) ??
    [record, ...family].find(
      sent =>
        !document || isEqual(documentOf(recordIndex, type, sent), document),
    )
  );
};

/**
 * The draft as the sender saw it. Today's defaults are added, since the sender may
 * be an older release.
 */
const asSeen = ({type, draft}, record) => {
  const rules = RECORD_TYPES[type];
  const {fields = {}} = checkFields(type, draft ?? {}, {isNew: false});
  const merging = mergeFields(rules, rules.defaults, fields, {
    hasSeen: seenFrom(),
  });
  const given = Object.keys(merging.record ? fields : {}).map(name => [
    name,
    merging.record[name],
  ]);
  return {...record, ...Object.fromEntries(given)};
};

const issue = (recordIndex, send, draft, document, context) => {
  const {number, business} = takeNumber(recordIndex, {
    type: send.type,
    draft,
    series: DOCUMENT_TYPES[send.type].series(document),
    claimed: send.number,
  });
  const sent = {
    ...locked(send.type, draft, document),
    ...listsAsSent(basisIn(recordIndex, draft.jobId), asSeen(send, draft)),
    number,
    formerNumber: send.number && send.number !== number ? send.number : null,
    sendId: send.id ?? null,
    sentOrder: context.order,
    // A send made offline keeps the phone's time, unless that is in the future.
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

/**
 * Whether the stored draft has another phone's edits that the sender had not seen, and that
 * sending would overwrite.
 */
const hasUnseenEdits = (recordIndex, send, record) => {
  const {type} = send;
  const stored = {type, draft: draftFieldsOf(type, record)};
  const [seen, held] = [send, stored].map(each => {
    const draft = asSeen(each, record);
    return {
      ...draftFieldsOf(type, draft),
      ...pricingOf(basisIn(recordIndex, record.jobId), draft),
    };
  });
  // A null switch is not a difference, though the sender may have read it as false.
  const isUnset = name => seen[name] === false && held[name] === null;
  return Object.keys(stored.draft).some(
    name => !isEqual(seen[name], held[name]) && !isUnset(name),
  );
};

const asRevision = (record, {newId, order}) => ({
  ...record,
  id: newId(),
  order,
  revisionOf: familyIdOf(record),
});

const sendRecord = (recordIndex, send, record, context) => {
  const {type} = send;
  const posted = send.document ? freeze(type, send.document) : {};
  // The customer may already have this document, so refuse it only if it is invalid in itself.
  const fault = posted.document
    ? incompleteProblem(posted.document)
    : posted.problem;
  if (fault) {
    return refused(400, fault);
  }
  if (isSent(record)) {
    const earlier = earlierSend(recordIndex, send, record, posted.document);
    if (earlier) {
      return {...applied(), reply: replyFor(earlier, send.number)};
    }
    // The draft was already sent with other content. The customer has this version too, so
    // keep it as the next revision.
    const revision = asRevision(withClashes(record, []), context);
    return issue(recordIndex, send, revision, posted.document, context);
  }
  if (posted.document && hasUnseenEdits(recordIndex, send, record)) {
    const sent = withClashes(record, []);
    const outcome = issue(recordIndex, send, sent, posted.document, context);
    const revision = updateOf(type, asRevision(record, context));
    return {...outcome, updates: [...outcome.updates, revision]};
  }
  if (posted.document) {
    return issue(recordIndex, send, record, posted.document, context);
  }
  const problem = sendProblem(recordIndex, type, record, context.today);
  if (problem) {
    return refused(400, problem);
  }
  const {document} = freezeDraft(recordIndex, type, record, context.today);
  return issue(recordIndex, send, record, document, context);
};

/**
 * Sends `{id?, type, recordId, number?, sentAt?, document?, draft?}`, where `draft` is the
 * record's draft fields as the sender saw them. Gives what `applyChange` gives,
 * and a `reply`; a repeat has the same reply and no updates.
 *
 * `recordIndex` needs the business, the record's job with its records and customer
 * (tombstones too), materials and rates, and any record that has the claimed
 * number. `context` adds `today`, `link` and `linkIsPublic` to `applyChange`'s.
 */
export const applySend = (recordIndex, send, context) => {
  const {type, recordId} = send;
  const tooDeep = depthProblem([send.document, send.draft]);
  if (tooDeep) {
    return refused(400, `document: ${tooDeep}`);
  }
  // If another phone deleted the draft, restore it, because the customer has the document.
  const gone =
    send.document &&
    !recordIn(recordIndex, type, recordId) &&
    removedIn(recordIndex, type, recordId);
  const write = {stamp: {order: context.order}, hasSeen: stamp => !stamp};
  const revived = gone ? revivals(recordIndex, type, gone, write) : [];
  const whole = withRecords(recordIndex, revived);
  const record = recordIn(whole, type, recordId);
  if (!record) {
    return refused(404, `There is no such ${type}.`);
  }
  const outcome = sendRecord(whole, send, record, context);
  return outcome.updates.length > 0
    ? {...outcome, updates: [...revived, ...outcome.updates]}
    : outcome;
};
