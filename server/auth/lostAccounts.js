// An account made after the backup is missing from a restored database, but its phones still
// hold its records. Their refresh token names the account, so it is recreated with the same ids
// and they can sync again. The token may have been revoked since, so it signs no one in and
// joins no team: the new account has no password, and needs an emailed link.
import {createBusiness, eraseBusiness} from '../accounts/businesses.js';
import {isAnyDeleted} from '../accounts/deletedAccounts.js';
import {accountNamedIn} from '../accounts/refreshTokens.js';
import {endSignInsOf} from '../accounts/signIns.js';
import {
  createOwnedBusiness,
  updateUser,
  userByEmail,
} from '../accounts/users.js';
import {epochAfter} from '../records/epochs.js';
import {writeRecordsIn} from '../records/writer.js';
import {hasOwnRecords} from '../team/invites.js';

const isIn = async (trx, table, id) =>
  Boolean(
    await trx
      .selectFrom(table)
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst(),
  );

// The blank business record is written before the new epoch, so that any phone's copy counts as
// newer.
const recreateBusiness = async (trx, {businessId, memberId}) => {
  await createBusiness(trx, businessId);
  await trx
    .updateTable('businesses')
    .set(epochAfter(0))
    .where('id', '=', businessId)
    .execute();
  return {businessId, memberId, role: 'owner'};
};

const isUnused = (trx, user) =>
  user.role === 'owner' &&
  writeRecordsIn(
    trx,
    user.businessId,
    async writer => !(await hasOwnRecords(writer, user.memberId)),
  );

const recoverAccount = async (trx, dataDir, account) => {
  const {userId, businessId, memberId, role, email} = account;
  if (await isAnyDeleted(trx, userId, businessId, memberId)) {
    return;
  }
  const hasLostBusiness =
    role === 'owner' && !(await isIn(trx, 'businesses', businessId));
  const user = await userByEmail(trx, email);
  if (!user) {
    const place = hasLostBusiness
      ? await recreateBusiness(trx, account)
      : await createOwnedBusiness(trx);
    await trx
      .insertInto('users')
      .values({id: userId, email, ...place})
      .execute();
  } else if (
    // They left a team after the backup, and started a business of their own.
    hasLostBusiness &&
    user.id === userId &&
    (await isUnused(trx, user))
  ) {
    await updateUser(trx, userId, await recreateBusiness(trx, account));
    await endSignInsOf(trx, userId);
    await eraseBusiness(trx, dataDir, user.businessId);
  }
};

/**
 * Call it for a refresh token that the database does not hold. It does nothing unless a restore
 * lost the token's account.
 */
export const recoverLostAccount = async ({db, settings}, refreshToken) => {
  const account = await accountNamedIn(db, refreshToken);
  if (account) {
    await db
      .transaction()
      .execute(trx => recoverAccount(trx, settings.dataDir, account));
  }
};
