// An account made after the backup is not in a restored database, but its phones still hold
// its records. Their refresh token brings back its ids, so that they can sync again.
// The token may have been revoked since, so it signs no one in and joins no team: the
// account has no password, and opens only to a link mailed to its address.
import {createBusiness, eraseBusiness} from '../accounts/businesses.js';
import {hasDeparted} from '../accounts/deletedAccounts.js';
import {accountNamedIn} from '../accounts/refreshTokens.js';
import {endSignInsOf} from '../accounts/signIns.js';
import {ownBusiness, updateUser, userByEmail} from '../accounts/users.js';
import {epochAfter} from '../records/epochs.js';
import {writeBooksIn} from '../records/writer.js';
import {hasOwnRecords} from '../team/invites.js';

const isIn = async (trx, table, id) =>
  Boolean(
    await trx
      .selectFrom(table)
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst(),
  );

// Its blank record comes before the new epoch, so any phone's copy is newer.
const reopenBusiness = async (trx, {businessId, memberId}) => {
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
  writeBooksIn(
    trx,
    user.businessId,
    async writer => !(await hasOwnRecords(writer, user.memberId)),
  );

const bringBack = async (trx, dataDir, account) => {
  const {userId, businessId, memberId, role, email} = account;
  if (await hasDeparted(trx, userId, businessId, memberId)) {
    return;
  }
  const hasLostBusiness =
    role === 'owner' && !(await isIn(trx, 'businesses', businessId));
  const user = await userByEmail(trx, email);
  if (!user) {
    const place = hasLostBusiness
      ? await reopenBusiness(trx, account)
      : await ownBusiness(trx);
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
    await updateUser(trx, userId, await reopenBusiness(trx, account));
    await endSignInsOf(trx, userId);
    await eraseBusiness(trx, dataDir, user.businessId);
  }
};

/** For a refresh token that the database does not hold. It mostly does nothing. */
export const bringBackLostAccount = async ({db, settings}, refreshToken) => {
  const account = await accountNamedIn(db, refreshToken);
  if (account) {
    await db
      .transaction()
      .execute(trx => bringBack(trx, settings.dataDir, account));
  }
};
