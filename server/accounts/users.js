// An account belongs to one business at a time. `memberId` identifies that membership, and
// changes when the account joins or leaves a team.
import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import {instantNow} from '../database/instants.js';
import {Refusal} from '../errors.js';
import {newSecret} from '../secrets.js';
import {createBusiness} from './businesses.js';

// Keyboards differ in how they encode an accent.
export const hashPassword = password => hash(password.normalize('NFKC'));

let dummyHash;

/** Takes as long for an unknown address as for a wrong password. */
export const isPasswordOf = async (user, password) => {
  dummyHash ??= hashPassword(newSecret());
  return verify(
    user?.passwordHash ?? (await dummyHash),
    password.normalize('NFKC'),
  );
};

export const userByEmail = (db, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

export const updateUser = (db, id, columns) =>
  db.updateTable('users').set(columns).where('id', '=', id).execute();

/**
 * Locks the user and sets the hash, unless the password changed after `user` was read. Checking
 * a password is slow, and one that was changed meanwhile must not sign anyone in.
 */
export const swapPasswordHash = (trx, user, passwordHash) =>
  trx
    .updateTable('users')
    .set({passwordHash})
    .where('id', '=', user.id)
    .where('passwordHash', user.passwordHash ? '=' : 'is', user.passwordHash)
    .returning('id')
    .executeTakeFirst();

/** The columns that make a user the owner of a new, empty business. */
export const createOwnedBusiness = async trx => ({
  businessId: await createBusiness(trx),
  memberId: randomUUID(),
  role: 'owner',
});

const isInvited = (db, email) =>
  db
    .selectFrom('invites')
    .select('memberId')
    .where('email', '=', email)
    .where('expiresAt', '>', instantNow())
    .executeTakeFirst();

export const createUser = async (trx, settings, columns) => {
  if (!settings.signUpIsOpen && !(await isInvited(trx, columns.email))) {
    throw new Refusal(
      403,
      'This server is not taking new accounts. Ask the owner of your business for an invite.',
    );
  }
  const user = await trx
    .insertInto('users')
    .values({id: randomUUID(), ...columns, ...(await createOwnedBusiness(trx))})
    .onConflict(clash => clash.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) {
    throw new Refusal(
      409,
      'That email already has an account. Sign in instead, with its password or an emailed link.',
      {field: 'email'},
    );
  }
  return user;
};
