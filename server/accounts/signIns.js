// A sign-in is one device's session. It has a short-lived token and a refresh token, and ending
// it revokes both at once.
import {randomUUID} from 'node:crypto';
import {instantIn, instantNow} from '../database/instants.js';
import {Refusal} from '../errors.js';
import {digestOf} from '../secrets.js';
import {isAnyDeleted} from './deletedAccounts.js';
import {memberIdIn, newRefreshToken} from './refreshTokens.js';
import {recordRevocation, revocationOf} from './revokedTokens.js';

const TOKEN_LIFE = '1h';
const REFRESH_DAYS = 180;

const gone = extra =>
  new Refusal(410, 'This account was deleted, or removed from the business.', {
    departed: true,
    ...extra,
  });

// A 410 makes the app erase its data, so it is given only where the removal is recorded.
const signedOut = async (db, memberId = '', revocation = {}) => {
  const {message = 'Sign in to carry on.', reason} = revocation;
  return (await isAnyDeleted(db, memberId))
    ? gone()
    : new Refusal(401, message, {signedOut: true, reason});
};

/** For a device with no token. `canRejoin` is false once the account or the business is deleted. */
export const refuseIfGone = async (db, {memberId, userId, businessId}) => {
  if (await isAnyDeleted(db, memberId)) {
    throw gone({canRejoin: !(await isAnyDeleted(db, userId, businessId))});
  }
};

const signInsWithUsers = db =>
  db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .innerJoin('businesses', 'businesses.id', 'users.businessId')
    .select(['signIns.id as signInId', 'provenAt', 'userId', 'email'])
    .select([
      'memberId',
      'businessId',
      'role',
      'epoch',
      'counter',
      'restoredAt',
    ]);

/** Who a request is from. It is looked up each time, so a removal takes effect at once. */
export const callerOf = async request => {
  const {db} = request.server;
  const claims = await request.jwtVerify().catch(() => ({}));
  const caller =
    claims.signInId &&
    (await signInsWithUsers(db)
      .where('signIns.id', '=', claims.signInId)
      .executeTakeFirst());
  if (!caller) {
    throw await signedOut(db, claims.memberId);
  }
  return caller;
};

const issueTokens = async (app, trx, signInId, parentDigest = null) => {
  const account = await signInsWithUsers(trx)
    .where('signIns.id', '=', signInId)
    .executeTakeFirstOrThrow();
  const {userId, email, memberId, businessId, role} = account;
  const refreshToken = newRefreshToken(app.signingKey, account);
  await trx
    .insertInto('refreshTokens')
    .values({
      digest: digestOf(refreshToken),
      signInId,
      parentDigest,
      expiresAt: instantIn(REFRESH_DAYS, 'day'),
    })
    .execute();
  const token = app.jwt.sign({signInId, memberId}, {expiresIn: TOKEN_LIFE});
  return {token, refreshToken, businessId, role, userId, email};
};

/** `provenAt` is when this sign-in verified the email address, if it came by a link. */
export const startSignIn = async (app, trx, userId, provenAt = null) => {
  const id = randomUUID();
  await trx.insertInto('signIns').values({id, userId, provenAt}).execute();
  return issueTokens(app, trx, id);
};

// An old refresh token keeps working until its replacement is used, which shows that the phone
// received it. So a lost reply, or two tabs refreshing at once, signs no one out.
export const refreshSignIn = (app, refreshToken) =>
  app.db.transaction().execute(async trx => {
    const digest = digestOf(refreshToken);
    const held = await trx
      .selectFrom('refreshTokens')
      .select(['signInId', 'parentDigest'])
      .where('digest', '=', digest)
      .where('expiresAt', '>', instantNow())
      .executeTakeFirst();
    if (!held) {
      const revocation = await revocationOf(trx, digest);
      throw await signedOut(trx, memberIdIn(refreshToken), revocation);
    }
    await trx
      .deleteFrom('refreshTokens')
      .where('signInId', '=', held.signInId)
      .where(where =>
        where('digest', '=', held.parentDigest ?? '').or(
          'expiresAt',
          '<',
          instantNow(),
        ),
      )
      .execute();
    return issueTokens(app, trx, held.signInId, digest);
  });

export const endSignIn = (db, refreshToken) =>
  db
    .deleteFrom('signIns')
    .where(
      'id',
      'in',
      db
        .selectFrom('refreshTokens')
        .select('signInId')
        .where('digest', '=', digestOf(refreshToken)),
    )
    .execute();

/** With a `reason` from revokedTokens.js, each device is told it at its next refresh. */
export const endSignInsOf = async (db, userId, {except = '', reason} = {}) => {
  if (reason) {
    await recordRevocation(db, userId, {except, reason});
  }
  await db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where('id', '!=', except)
    .execute();
};
