// After a restore, repeats the deletions and removals that were made since the backup.
import {eraseBusiness} from '../accounts/businesses.js';
import {
  readDeletedAccountList,
  writeDeletedAccountList,
} from '../accounts/deletedAccountList.js';
import {
  DELETED_ACCOUNT_IDS,
  deletedAccountsIn,
  recordDeletedAccounts,
} from '../accounts/deletedAccounts.js';
import {endSignInsOf} from '../accounts/signIns.js';
import {createOwnedBusiness, updateUser} from '../accounts/users.js';
import {scrubSqlite} from '../database/scrub.js';
import {OperatorError} from '../errors.js';
import {writeRecordsIn} from '../records/writer.js';
import {removeMemberRecord} from '../team/removal.js';

const deletedFrom = (trx, table, column) =>
  trx.selectFrom(table).selectAll().where(column, 'in', DELETED_ACCOUNT_IDS);

const deleteUsers = async trx => {
  const users = await deletedFrom(trx, 'users', 'id').execute();
  await recordDeletedAccounts(
    trx,
    users.flatMap(({role, memberId, businessId}) =>
      role === 'owner' ? [memberId, businessId] : [memberId],
    ),
  );
  await trx
    .deleteFrom('users')
    .where('id', 'in', DELETED_ACCOUNT_IDS)
    .execute();
};

// A removed member, or a member of a deleted business, keeps their account with a new, empty
// business.
const moveRemovedUsers = async trx => {
  for (const column of ['memberId', 'businessId']) {
    for (const {id} of await deletedFrom(trx, 'users', column).execute()) {
      await endSignInsOf(trx, id);
      await updateUser(trx, id, await createOwnedBusiness(trx));
    }
  }
};

const removeMemberRecords = async trx => {
  const members = await deletedFrom(trx, 'records', 'id')
    .where('type', '=', 'member')
    .where('removed', '=', 0)
    .execute();
  for (const {businessId, id} of members) {
    await writeRecordsIn(trx, businessId, writer =>
      removeMemberRecord(writer, id),
    );
  }
  await trx
    .deleteFrom('invites')
    .where('memberId', 'in', DELETED_ACCOUNT_IDS)
    .execute();
};

/**
 * Records these ids as deleted. If any is new to this database, it erases the users, businesses
 * and members that they name.
 */
export const eraseDeletedAccounts = async (db, {dataDir, databaseUrl}, ids) => {
  const known = new Set(await deletedAccountsIn(db));
  const newIds = [...new Set(ids)].filter(id => !known.has(id)).sort();
  if (newIds.length === 0) {
    return;
  }
  await db.transaction().execute(async trx => {
    // A second process that is starting waits here, and then finds nothing left to do.
    await recordDeletedAccounts(trx, newIds);
    await deleteUsers(trx);
    await moveRemovedUsers(trx);
    for (const {id} of await deletedFrom(trx, 'businesses', 'id').execute()) {
      await eraseBusiness(trx, dataDir, id);
    }
    await removeMemberRecords(trx);
  });
  if (!databaseUrl) {
    await scrubSqlite(db);
  }
};

/**
 * Brings the database and DEPARTURES_FILE up to date with each other, and with the `others` ids.
 */
export const reconcileDeletedAccounts = async (db, settings, others = []) => {
  const file = settings.deletedAccountsFile;
  const listed = await readDeletedAccountList(file).catch(error => {
    throw new OperatorError(`DEPARTURES_FILE cannot be used: ${error.message}`);
  });
  await eraseDeletedAccounts(db, settings, [...listed, ...others]);
  await writeDeletedAccountList(db, file);
};
