// After a restore, phones also say which records they saw removed. The server may not have
// such a record yet, so the word is kept, for when a phone that is further behind offers it.
import {randomUUID} from 'node:crypto';
import {applyChange, RECORD_TYPES, recordIn} from '../../core/index.js';
import {keyOf} from '../records/reader.js';

/** By `keyOf`, the latest position by which some phone saw each of these records removed. */
export const removalsAmong = async ({db, businessId}, records) => {
  const rows = await db
    .selectFrom('removals')
    .select(['type', 'id', 'asOf'])
    .where('businessId', '=', businessId)
    .where('id', 'in', ['', ...records.map(({id}) => id)])
    .execute();
  return new Map(rows.map(row => [keyOf(row), row.asOf]));
};

export const noteRemoval = ({db, businessId}, {type, id}, asOf) =>
  db
    .insertInto('removals')
    .values({businessId, type, id, asOf})
    .onConflict(clash =>
      clash.columns(['businessId', 'id', 'type']).doUpdateSet({asOf}),
    )
    .execute();

const predates = (type, asOf, removedAt) =>
  RECORD_TYPES[type].staysRemoved || asOf < removedAt;

/** Removes a record by the rules of a push, unless it or anything in it is newer than the phone. */
export const replayRemoval = async (writer, offer, {role, wholeAt}) => {
  const outcome = applyChange(
    writer.books,
    {id: randomUUID(), type: offer.type, recordId: offer.id, remove: true},
    writer.contextFor(role),
  );
  if (outcome.status === 403) {
    return outcome;
  }
  if (wholeAt > (offer.removedAt ?? 0)) {
    await noteRemoval(writer, offer, wholeAt);
  }
  const wasSeen = ({type, id}) =>
    predates(type, writer.stored(type, id).asOf, wholeAt);
  if (outcome.updates.every(wasSeen)) {
    writer.take(outcome.updates.map(update => ({...update, asOf: wholeAt})));
  }
  // A fact cannot be removed by itself, and goes with its job.
  return RECORD_TYPES[offer.type].isFact ? {status: 200} : outcome;
};

/** Whether another phone saw this offer removed. What could not have been removed never was. */
export const wasRemovedLater = ({books}, offer, {wholeAt}) => {
  const {type, id, fields, stamps, removedAt} = offer;
  return (
    removedAt !== undefined &&
    predates(type, wholeAt, removedAt) &&
    !recordIn(books, type, id) &&
    !stamps.frozen &&
    !(RECORD_TYPES[type].isFact && recordIn(books, 'job', fields.jobId))
  );
};
