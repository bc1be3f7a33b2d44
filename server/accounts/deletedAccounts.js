// The ids of deleted users, deleted businesses and removed members, in the `departures` table.
// They are kept so that their phones get a 410, and so that a restore does not bring them back.
import {sql} from 'kysely';
import {insertNew} from '../database/batches.js';

/** A subquery that selects every deleted id. */
export const DELETED_ACCOUNT_IDS = sql`(select id from departures)`;

export const deletedAccountsIn = async db =>
  (await db.selectFrom('departures').select('id').execute()).map(({id}) => id);

export const recordDeletedAccounts = (db, ids) =>
  insertNew(
    db,
    'departures',
    ids.map(id => ({id})),
  );

/** Whether any of these ids is recorded as deleted. */
export const isAnyDeleted = async (db, ...ids) =>
  Boolean(
    await db
      .selectFrom('departures')
      .select('id')
      .where('id', 'in', ids)
      .executeTakeFirst(),
  );
