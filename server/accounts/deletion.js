// "Delete my data". An owner takes the business with them, and a member leaves it whole.
import {sql} from 'kysely';
import {listDepartures} from '../backup/departureList.js';
import {forgetMailTo} from '../mail/mailer.js';
import {eraseBusiness} from '../records/businesses.js';
import {writeBooks} from '../records/writer.js';
import {releaseUser, strikeOff} from '../team/removal.js';
import {recordDepartures} from './departures.js';

/** Gives the addresses that the business has invited. */
const closeBusiness = async ({db, businessId}, dataDir) => {
  const inBusiness = table =>
    db
      .selectFrom(table)
      .selectAll()
      .where('businessId', '=', businessId)
      .execute();
  const members = (await inBusiness('users')).filter(
    ({role}) => role === 'member',
  );
  const invites = await inBusiness('invites');
  for (const member of members) {
    await releaseUser(db, member);
  }
  await eraseBusiness(db, dataDir, businessId);
  return [...members, ...invites].map(({email}) => email);
};

// secure_delete zeroes freed pages, but old rows linger in the log and in the slack of
// pages that were split. Rewriting the file and emptying the log leaves neither.
export const scrubSqlite = db =>
  db.connection().execute(async connection => {
    const run = statement => statement.execute(connection);
    // The rewrite goes through a copy of the whole database, which must not be in memory.
    await run(sql`pragma temp_store = FILE`);
    await run(sql`vacuum`).finally(() => run(sql`pragma temp_store = MEMORY`));
    await run(sql`pragma wal_checkpoint(truncate)`);
  });

export const deleteAccount = async (
  app,
  {userId, memberId, businessId, role, email},
) => {
  const {db, settings} = app;
  await writeBooks(db, businessId, async writer => {
    const addresses = [email];
    if (role === 'owner') {
      addresses.push(...(await closeBusiness(writer, settings.dataDir)));
    } else {
      strikeOff(writer, memberId);
    }
    await recordDepartures(writer.db, [userId, memberId]);
    await writer.db.deleteFrom('users').where('id', '=', userId).execute();
    await writer.db
      .deleteFrom('magicLinks')
      .where('email', '=', email)
      .execute();
    await Promise.all(
      addresses.map(address => forgetMailTo(settings.dataDir, address)),
    );
  });
  await listDepartures(app);
  if (!settings.databaseUrl) {
    await scrubSqlite(db);
  }
};
