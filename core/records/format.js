// Phones and servers are updated at different times, so each tells the other its data format.

/** Raise it with any new field, type or choice: an older server could not check them. */
export const FORMAT = 2;

/**
 * Raise it only if an older app would get something wrong. Older apps already keep unknown fields.
 */
const OLDEST_SAFE_APP = 2;

export const FORMAT_HEADER = 'data-format';

export const UPDATE_MESSAGES = {
  app: 'Update the app to sync. Your work is safe on this device until then.',
  server:
    'The server needs an update before this app can sync. Your work is safe on this device until then.',
};

/** Which side must update before an app of `appFormat` can sync with this server, or null. */
export const outdatedSide = appFormat =>
  appFormat < OLDEST_SAFE_APP ? 'app' : appFormat > FORMAT ? 'server' : null;
