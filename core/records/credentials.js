// Validation for sign-in fields, shared by the form and the server.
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
const LOCAL_HOST =
  /^(localhost|\[::1\]|.+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

/**
 * Parses a typed server address. Plain http is allowed only for this machine or the local network.
 */
export const parseServerAddress = text => {
  const [, typedScheme, typedHost, port = '', path = ''] =
    ADDRESS.exec(text.trim()) ?? [];
  if (!typedHost) {
    return {problem: 'Enter an address, such as quotes.example.com.'};
  }
  const host = typedHost.toLowerCase();
  const isLocal = LOCAL_HOST.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (isLocal ? 'http' : 'https');
  return scheme === 'http' && !isLocal
    ? {problem: 'Use https://, so that your records travel encrypted.'}
    : {value: `${scheme}://${host}${port}${path.replace(/\/+$/, '')}`};
};
