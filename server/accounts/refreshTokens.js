// A refresh token is `<member id>.<secret>.<account>.<signature>`. With the member id, a removed
// member gets a 410 even after the token's row has gone. With the signed account, a restored
// server can recreate an account that was made after its backup.
import {newSecret} from '../secrets.js';
import {isValidSignature, signatureOf} from '../signatures.js';

const signedText = (memberId, account) => `account ${memberId}.${account}`;

export const newRefreshToken = (
  key,
  {memberId, userId, businessId, role, email},
) => {
  const account = Buffer.from(
    JSON.stringify({userId, businessId, role, email}),
  ).toString('base64url');
  const signature = signatureOf(key, signedText(memberId, account));
  return [memberId, newSecret(), account, signature].join('.');
};

export const memberIdIn = refreshToken => refreshToken.split('.')[0];

/**
 * The account that this server issued the token to, or null. The token may since have been
 * revoked, so this must not sign anyone in.
 */
export const accountNamedIn = async (db, refreshToken) => {
  const [memberId, , account, signature] = refreshToken.split('.');
  return (await isValidSignature(db, signature, signedText(memberId, account)))
    ? {...JSON.parse(Buffer.from(account, 'base64url')), memberId}
    : null;
};
