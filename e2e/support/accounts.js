// Accounts made over HTTP, so that a test need not go through the sign-up screens.
import {
  bodyOf,
  clientOf,
  PASSWORD,
  newEmail,
  signUpAt,
} from '../../server/testing/client.js';

const BUSINESS = {
  name: 'Example Tiling',
  address: '1 Example Yard, Exampleton EX1 2AB',
  contactLines: ['07700 900123', 'office@example.com'],
  vatRate: 20,
};

/**
 * Gives the client of server/testing/client.js, with `email` and `password`.
 * `business` adds to the example's fields; null leaves Business Setup still to do.
 */
export const newAccount = async (url, business = {}) => {
  const email = newEmail();
  const client = await signUpAt(url, email);
  if (business) {
    await client.change('business', client.businessId, {
      ...BUSINESS,
      ...business,
    });
  }
  return {...client, email, password: PASSWORD};
};

/** Signs in over HTTP, and gives the `[key, text]` pairs that src/services/deviceMemory.js would then hold. */
export const signedInEntries = async (serverUrl, {email, password}) => {
  const {token, refreshToken, userId, businessId, role} = await bodyOf(
    clientOf(serverUrl).post('/auth/login', {email, password}),
  );
  return [
    ['account', {userId, businessId, email, role, serverUrl}],
    [`tokens/${userId}-${businessId}`, {token, refreshToken}],
  ].map(([key, value]) => [key, JSON.stringify(value)]);
};
