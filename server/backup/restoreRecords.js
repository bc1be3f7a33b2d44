// Puts each business in a backup back to that backup's records, in one transaction, so a running
// server sees all of it or none. Newer accounts, passwords, teams and deletions in the live
// database are kept.
import {sql} from 'kysely';
import {epochAfter} from '../records/epochs.js';

const deletedIds = sql`(select id from main.departures)`;
// If the owner has since joined another business, this one was empty and is not restored.
const restored = sql`(
  select id from backup.businesses where id not in ${deletedIds} and id not in (
    select saved.businessId from backup.users saved join main.users live using (id)
    where saved.role = 'owner' and saved.businessId != live.businessId))`;

const copy = (table, condition = sql`true`) =>
  sql`insert or ignore into main.${sql.id(table)}
      select * from backup.${sql.id(table)} where businessId in ${restored} and ${condition}`;

const clear = (table, condition = sql`true`) =>
  sql`delete from main.${sql.id(table)} where businessId in ${restored} and ${condition}`;

const STEPS = [
  // The backup's keys are only used to check signatures on old tokens and records.
  sql`insert or ignore into main.serverSecrets select value, value from backup.serverSecrets`,
  sql`insert or ignore into main.businesses select * from backup.businesses where id in ${restored}`,
  copy('users', sql`id not in ${deletedIds} and memberId not in ${deletedIds}`),
  clear(
    'records',
    sql`(type != 'member' or (removed and id not in ${deletedIds}))`,
  ),
  // The member records that are kept get negative versions for now, so that none collides with
  // the backup's.
  sql`update main.records set version = -version where businessId in ${restored}`,
  copy(
    'records',
    sql`(type != 'member' or removed or id not in ${deletedIds})`,
  ),
  // A phone may send again a change that the backup lacks, and it must then be applied.
  clear('appliedChanges'),
  copy('appliedChanges'),
  clear('links'),
  copy('links'),
  copy('letterheads'),
  copy('removals'),
];

const startEpoch = async (trx, {id, counter}) => {
  const next = epochAfter(counter);
  const kept = await trx
    .selectFrom('records')
    .select('version')
    .where('businessId', '=', id)
    .where('version', '<', 0)
    .execute();
  for (const [at, {version}] of kept.entries()) {
    await trx
      .updateTable('records')
      .set({version: next.counter + at + 1})
      .where('businessId', '=', id)
      .where('version', '=', version)
      .execute();
  }
  await trx
    .updateTable('businesses')
    .set({...next, counter: next.counter + kept.length})
    .where('id', '=', id)
    .execute();
};

/** Gives the ids of the businesses restored. `bringFiles(ids)` runs before any record is back. */
export const restoreFrom = async (db, backupFile, bringFiles) => {
  await sql`attach ${backupFile} as backup`.execute(db);
  const ids = (await sql`select id from ${restored}`.execute(db)).rows.map(
    ({id}) => id,
  );
  await bringFiles(ids);
  await db.transaction().execute(async trx => {
    for (const step of STEPS) {
      await step.execute(trx);
    }
    const {rows} = await sql`
      select id, max(live.counter, saved.counter) as counter
      from main.businesses live join backup.businesses saved using (id)`.execute(
      trx,
    );
    for (const business of rows) {
      await startEpoch(trx, business);
    }
  });
  return ids;
};
