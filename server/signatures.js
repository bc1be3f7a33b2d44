// A signature shows that this server wrote something, even after a restore has lost the thing
// itself. Keys are made on first start and kept in the database, so every process shares them
// and every backup holds them.
import {createHmac} from 'node:crypto';
import {digestOf, newSecret} from './secrets.js';

export const signingKeyOf = async db => {
  const {value} = await db
    .insertInto('serverSecrets')
    .values({name: 'tokens', value: newSecret() + newSecret()})
    .onConflict(clash => clash.column('name').doUpdateSet({name: 'tokens'}))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
};

export const signatureOf = (key, text) =>
  createHmac('sha256', key).update(text).digest('base64url');

/** Whether it was made with this server's key, or with one that a restore brought. */
export const isValidSignature = async (db, signature, text) =>
  (await db.selectFrom('serverSecrets').select('value').execute()).some(
    // Digests are compared, so that the time taken reveals nothing about the right signature.
    ({value}) =>
      digestOf(signatureOf(value, text)) === digestOf(String(signature)),
  );
