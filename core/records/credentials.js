// What signing in takes, checked alike by the form and the server.
import * as z from 'zod';

export const passwordField = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(200, 'Use at most 200 characters.');

export const newPasswordField = passwordField.min(
  8,
  'Use at least 8 characters.',
);

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?(?:[?#]\S*)?$/i;
const NEARBY =
  /^(localhost|\[::1\]|.+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

/** A server's address as typed. A password may go in the clear only to this machine or its own network. */
export const parseServerAddress = text => {
  const [, typedScheme, typedHost, port = '', path = ''] =
    ADDRESS.exec(text.trim()) ?? [];
  if (!typedHost) {
    return {problem: 'Enter an address, such as quotes.example.com.'};
  }
  const host = typedHost.toLowerCase();
  const isNearby = NEARBY.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (isNearby ? 'http' : 'https');
  return scheme === 'http' && !isNearby
    ? {problem: 'Use https://, so that your records travel encrypted.'}
    : {value: `${scheme}://${host}${port}${path.replace(/\/+$/, '')}`};
};
