// The ids of what was deleted on purpose. They let a phone be told 410, and keep a
// restore from bringing anyone back.
import {insertNew} from '../database/batches.js';

export const recordDepartures = (db, ids) =>
  insertNew(
    db,
    'departures',
    ids.map(id => ({id})),
  );

export const hasDeparted = async (db, id) =>
  Boolean(
    await db
      .selectFrom('departures')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst(),
  );
