// Why a device was signed out by something done on another, so that it can tell its user.
import {insertNew} from '../database/batches.js';
import {instantNow} from '../database/instants.js';

const MESSAGES = {
  firstLink:
    'An emailed link was used for the first time, on another device. In case someone else had signed up with your address, it erased the old password and signed other devices out.',
  passwordChanged: 'Your password was changed on another device.',
  joinedTeam:
    'This account joined a team on another device, and its own business was deleted.',
};

/** Call it before the user's sign-ins, other than `except`, are deleted. */
export const recordRevocation = async (db, userId, {except, reason}) => {
  await db
    .deleteFrom('revokedTokens')
    .where('userId', '=', userId)
    .where('expiresAt', '<', instantNow())
    .execute();
  const tokens = await db
    .selectFrom('refreshTokens')
    .innerJoin('signIns', 'signIns.id', 'refreshTokens.signInId')
    .select(['digest', 'userId', 'expiresAt'])
    .where('userId', '=', userId)
    .where('signInId', '!=', except)
    .execute();
  await insertNew(
    db,
    'revokedTokens',
    tokens.map(token => ({...token, reason})),
  );
};

/** `{reason, message}` for a refresh token's digest, if a reason was recorded. */
export const revocationOf = async (db, digest) => {
  const revoked = await db
    .selectFrom('revokedTokens')
    .select('reason')
    .where('digest', '=', digest)
    .executeTakeFirst();
  return revoked && {...revoked, message: MESSAGES[revoked.reason]};
};
