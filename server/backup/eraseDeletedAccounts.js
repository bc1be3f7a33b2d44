// Repeats, in a database that has gone back in time, the deletions and removals made since.
import {eraseBusiness} from '../accounts/businesses.js';
import {
  readDepartureList,
  writeDepartureList,
} from '../accounts/deletedAccountList.js';
import {
  DEPARTED,
  departuresIn,
  recordDepartures,
} from '../accounts/deletedAccounts.js';
import {endSignInsOf} from '../accounts/signIns.js';
import {ownBusiness, updateUser} from '../accounts/users.js';
import {scrubSqlite} from '../database/scrub.js';
import {OperatorError} from '../errors.js';
import {writeBooksIn} from '../records/writer.js';
import {strikeOff} from '../team/removal.js';

const departedFrom = (trx, table, column) =>
  trx.selectFrom(table).selectAll().where(column, 'in', DEPARTED);

const deleteUsers = async trx => {
  const users = await departedFrom(trx, 'users', 'id').execute();
  await recordDepartures(
    trx,
    users.flatMap(({role, memberId, businessId}) =>
      role === 'owner' ? [memberId, businessId] : [memberId],
    ),
  );
  await trx.deleteFrom('users').where('id', 'in', DEPARTED).execute();
};

// Whoever has lost their place keeps their account, with an empty business.
const releaseUsers = async trx => {
  for (const column of ['memberId', 'businessId']) {
    for (const {id} of await departedFrom(trx, 'users', column).execute()) {
      await endSignInsOf(trx, id);
      await updateUser(trx, id, await ownBusiness(trx));
    }
  }
};

const strikeOffMembers = async trx => {
  const members = await departedFrom(trx, 'records', 'id')
    .where('type', '=', 'member')
    .where('removed', '=', 0)
    .execute();
  for (const {businessId, id} of members) {
    await writeBooksIn(trx, businessId, writer => strikeOff(writer, id));
  }
  await trx.deleteFrom('invites').where('memberId', 'in', DEPARTED).execute();
};

/** Takes in these departures. Where any is news, whoever it names goes. */
export const applyDepartures = async (db, {dataDir, databaseUrl}, ids) => {
  const known = new Set(await departuresIn(db));
  const news = [...new Set(ids)].filter(id => !known.has(id)).sort();
  if (news.length === 0) {
    return;
  }
  await db.transaction().execute(async trx => {
    // A second process that is starting waits here, and then finds nothing left to do.
    await recordDepartures(trx, news);
    await deleteUsers(trx);
    await releaseUsers(trx);
    for (const {id} of await departedFrom(trx, 'businesses', 'id').execute()) {
      await eraseBusiness(trx, dataDir, id);
    }
    await strikeOffMembers(trx);
  });
  if (!databaseUrl) {
    await scrubSqlite(db);
  }
};

/** Makes the database and DEPARTURES_FILE agree, with any `others` that are known. */
export const settleDepartures = async (db, settings, others = []) => {
  const file = settings.departuresFile;
  const listed = await readDepartureList(file).catch(error => {
    throw new OperatorError(`DEPARTURES_FILE cannot be used: ${error.message}`);
  });
  await applyDepartures(db, settings, [...listed, ...others]);
  await writeDepartureList(db, file);
};
