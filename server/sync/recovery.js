// After a restore, phones offer the records that they had from the server. Each is played
// through core's rules again, in the role of whoever offers it, keeping its place in the
// order and, if it was sent, its number and link.
import {randomUUID} from 'node:crypto';
import isEqual from 'fast-deep-equal';
import {
  applyChange,
  COUNTERS,
  holdsLostWrites,
  RECORD_TYPES,
  recordIn,
  sentDocumentOf,
  withWritesSince,
} from '../../core/records/index.js';
import {saveLetterheads} from '../records/letterheads.js';
import {findLink, newLink} from '../records/links.js';
import {keyOf} from '../records/reader.js';
import {isSignedByServer} from '../records/signedRecords.js';
import {
  removalsAmong,
  replayRemoval,
  wasRemovedLater,
} from './recoveredRemovals.js';
import {stampsOf} from './recoveredStamps.js';
import {recoverMember} from './recoveredTeam.js';
import {sendDocument} from './send.js';

const TAKEN = {status: 200};

/** Lists merge, so the items that the offer no longer has are named for removal. */
const withListsReplaced = (type, fields, stored) => {
  const lists = Object.keys(RECORD_TYPES[type].lists)
    .filter(name => Array.isArray(fields[name]) && stored?.fields[name])
    .map(name => [
      name,
      [
        ...stored.fields[name].map(({id}) => ({id, remove: true})),
        ...fields[name],
      ],
    ]);
  return {...fields, ...Object.fromEntries(lists)};
};

const withHistory = (fields, history) => {
  const {version, versions, clashes, removedItems, ...rest} = fields;
  return history ? {...rest, ...history} : fields;
};

const outcomeOf = (writer, {type, id, fields, stamps}, role) => {
  const context = writer.contextFor(role);
  return applyChange(
    writer.recordIndex,
    {
      id: randomUUID(),
      type,
      recordId: id,
      fields: withListsReplaced(type, fields, writer.stored(type, id)),
    },
    {...context, order: stamps.order ?? context.order},
  );
};

const replayFields = async (writer, offer, phone) => {
  const seal = (await isSignedByServer(writer, offer))
    ? offer.fields.seal
    : undefined;
  const outcome = outcomeOf(writer, offer, seal ? 'server' : phone.role);
  const isOwn = update => keyOf(update) === keyOf(offer);
  const asItWas = update =>
    isOwn(update)
      ? {
          ...update,
          fields: {...withHistory(update.fields, offer.stamps.history), seal},
          asOf: phone.wholeAt,
        }
      : update;
  // Its tombstone keeps the fields, since an edit still queued on this phone brings it back.
  const asRemoved = update => ({
    ...update,
    removed: true,
    asOf: offer.removedAt,
  });
  const updates = outcome.updates.map(asItWas);
  writer.stage(
    wasRemovedLater(writer, offer, phone)
      ? updates.filter(isOwn).map(asRemoved)
      : updates,
  );
  return outcome;
};

// For a record that was edited after the restore, by a phone that lacked some of the changes in
// this copy: keeps both.
const mergeWithLater = (writer, offer, {role, restoredAt}) => {
  const {type, id, stamps} = offer;
  const stored = recordIn(writer.recordIndex, type, id);
  if (
    !stored ||
    stored.frozen ||
    !stamps.history ||
    !holdsLostWrites(stamps.history, stored, restoredAt)
  ) {
    return TAKEN;
  }
  const outcome = outcomeOf(writer, offer, role);
  if (outcome.status === 200) {
    const offered = withHistory(outcome.updates.at(-1).fields, stamps.history);
    const fields = withWritesSince(type, offered, stored, restoredAt);
    writer.stage([...outcome.updates.slice(0, -1), {type, id, fields}]);
  }
  return outcome;
};

const replaySend = async (app, writer, {type, id, fields, stamps}, {role}) => {
  const document = sentDocumentOf(fields);
  if (role === 'owner') {
    await saveLetterheads(writer.db, writer.businessId, [
      {...document, ...document.business},
    ]);
  }
  const token = (await findLink(writer.db, stamps.link))
    ? undefined
    : stamps.link;
  return sendDocument(
    writer,
    {id: stamps.sendId, type, recordId: id, number: stamps.number, document},
    {
      role,
      order: stamps.sentOrder ?? writer.counter + 1,
      now: stamps.sentAt ?? writer.now,
      ...newLink(app, token),
    },
  );
};

// Counters are raised on any phone's report, even a member's, so that no number is given twice.
const raiseCounters = (writer, offered) => {
  const {fields, asOf} = writer.stored('business', writer.businessId);
  const raised = Object.values(COUNTERS)
    .filter(
      name => Number.isInteger(offered[name]) && offered[name] > fields[name],
    )
    .map(name => [name, offered[name]]);
  if (raised.length > 0) {
    const change = {
      id: randomUUID(),
      type: 'business',
      recordId: writer.businessId,
      fields: Object.fromEntries(raised),
    };
    const {updates} = applyChange(
      writer.recordIndex,
      change,
      writer.contextFor('server'),
    );
    writer.stage(updates.map(update => ({...update, asOf})));
  }
};

const recoverOne = async (app, writer, record, phone) => {
  const {type, id, fields} = record;
  if (type === 'member' && phone.role === 'owner') {
    return recoverMember(writer, app.settings.dataDir, record, phone);
  }
  if (record.removed) {
    return replayRemoval(writer, record, phone);
  }
  const stored = writer.stored(type, id);
  if (stored && !stored.removed && isEqual(stored.fields, fields)) {
    return TAKEN;
  }
  const offer = {...record, stamps: stampsOf(fields, phone)};
  if (stored && type === 'business') {
    raiseCounters(writer, fields);
  }
  const isNewer =
    !stored || (stored.asOf < phone.wholeAt && !stored.fields.frozen);
  const outcome = isNewer
    ? await replayFields(writer, offer, phone)
    : mergeWithLater(writer, offer, phone);
  // The customer already has a sent document, so it is recovered however old the phone's copy
  // is.
  const wasSent = RECORD_TYPES[type].isDraft && offer.stamps.frozen;
  return wasSent && outcome.status === 200
    ? replaySend(app, writer, offer, phone)
    : outcome;
};

/** `phone` is the caller, with its `wholeAt`. Gives a result for each record, in order. */
export const recoverRecords = async (app, writer, records, phone) => {
  await writer.load([{type: 'business', id: writer.businessId}]);
  await writer.loadFor(
    records.map(({type, id, fields, removed}) => ({
      type,
      recordId: id,
      fields,
      remove: removed,
    })),
  );
  const removals = await removalsAmong(writer, records);
  const results = [];
  for (const record of records) {
    const offer = {...record, removedAt: removals.get(keyOf(record))};
    const {status, message} = await recoverOne(app, writer, offer, phone);
    results.push({type: record.type, id: record.id, status, message});
  }
  return results;
};
