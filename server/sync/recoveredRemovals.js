// After a restore, phones also report which records they saw removed. The server may not have
// such a record yet, so the report is stored, in case a phone that is further behind offers it
// later.
import {randomUUID} from 'node:crypto';
import {applyChange, RECORD_TYPES, recordIn} from '../../core/records/index.js';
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

export const recordRemoval = ({db, businessId}, {type, id}, asOf) =>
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
    writer.recordIndex,
    {id: randomUUID(), type: offer.type, recordId: offer.id, remove: true},
    writer.contextFor(role),
  );
  if (outcome.status === 403) {
    return outcome;
  }
  if (wholeAt > (offer.removedAt ?? 0)) {
    await recordRemoval(writer, offer, wholeAt);
  }
  const wasSeen = ({type, id}) =>
    predates(type, writer.stored(type, id).asOf, wholeAt);
  if (outcome.updates.every(wasSeen)) {
    writer.stage(outcome.updates.map(update => ({...update, asOf: wholeAt})));
  }
  // An event cannot be removed by itself, and goes with its job.
  return RECORD_TYPES[offer.type].isEvent ? {status: 200} : outcome;
};

/**
 * Whether another phone saw this record removed after this copy was made. Reports about records
 * that cannot be removed, such as sent documents, are ignored.
 */
export const wasRemovedLater = ({recordIndex}, offer, {wholeAt}) => {
  const {type, id, fields, stamps, removedAt} = offer;
  return (
    removedAt !== undefined &&
    predates(type, wholeAt, removedAt) &&
    !recordIn(recordIndex, type, id) &&
    !stamps.frozen &&
    !(RECORD_TYPES[type].isEvent && recordIn(recordIndex, 'job', fields.jobId))
  );
};
