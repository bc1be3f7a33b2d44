// Accounts made over HTTP, so that a test starts where its subject does.
import {PASSWORD, newEmail, signUpAt} from '../../server/testing/client.js';

const BUSINESS = {
  name: 'Example Tiling',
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
