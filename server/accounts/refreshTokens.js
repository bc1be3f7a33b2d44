// A refresh token is `<member id>.<secret>.<account>.<seal>`. The member id lets a phone
// that was away for long be told 410. The sealed account lets a restored server learn of one
// that was made after its backup.
import {newSecret} from '../secrets.js';
import {isSealOf, sealOf} from '../signatures.js';

const sealedPart = (memberId, account) => `account ${memberId}.${account}`;

export const newRefreshToken = (
  key,
  {memberId, userId, businessId, role, email},
) => {
  const account = Buffer.from(
    JSON.stringify({userId, businessId, role, email}),
  ).toString('base64url');
  const seal = sealOf(key, sealedPart(memberId, account));
  return [memberId, newSecret(), account, seal].join('.');
};

export const memberIdIn = refreshToken => refreshToken.split('.')[0];

/** The account that this server once gave the token to, or null. It is no proof of who holds it. */
export const accountNamedIn = async (db, refreshToken) => {
  const [memberId, , account, seal] = refreshToken.split('.');
  return (await isSealOf(db, seal, sealedPart(memberId, account)))
    ? {...JSON.parse(Buffer.from(account, 'base64url')), memberId}
    : null;
};
