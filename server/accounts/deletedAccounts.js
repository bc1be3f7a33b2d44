// The ids of what was deleted on purpose. They let a phone be told 410, and keep a
// restore from bringing anyone back.
import {sql} from 'kysely';
import {insertNew} from '../database/batches.js';

/** Every departure, to use in a query. */
export const DEPARTED = sql`(select id from departures)`;

export const departuresIn = async db =>
  (await db.selectFrom('departures').select('id').execute()).map(({id}) => id);

export const recordDepartures = (db, ids) =>
  insertNew(
    db,
    'departures',
    ids.map(id => ({id})),
  );

/** Whether any of the ids has. */
export const hasDeparted = async (db, ...ids) =>
  Boolean(
    await db
      .selectFrom('departures')
      .select('id')
      .where('id', 'in', ids)
      .executeTakeFirst(),
  );
