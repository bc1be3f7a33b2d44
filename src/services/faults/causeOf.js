import {isNetworkFailure, statusOf} from '../sync/apiClient';

// No library gives an error code for a full disk, so match the messages of SQLite, Android,
// iOS and Chromium.
const NO_SPACE = /disk is full|no space left|(enough|out of) space|NO_SPACE/i;

const SERVER_CAUSES = {500: 'fault', 507: 'serverFull'};
const UPDATE_CAUSES = {app: 'oldApp', server: 'oldServer'};

/** Every cause that `causeOf` gives. */
export const STOP_CAUSES = [
  'offline',
  'full',
  ...Object.values(SERVER_CAUSES),
  ...Object.values(UPDATE_CAUSES),
];

/** Why work failed: 'offline', 'full' or 'serverFull' for no space, 'oldApp' or 'oldServer', or 'fault' in the app or its server. */
export const causeOf = error => {
  if (isNetworkFailure(error)) {
    // Any other 5xx is a server that is not taking requests, or a proxy that cannot reach it.
    return (
      UPDATE_CAUSES[error.response?.data?.update] ??
      SERVER_CAUSES[statusOf(error)] ??
      'offline'
    );
  }
  return error?.name === 'QuotaExceededError' || NO_SPACE.test(error?.message)
    ? 'full'
    : 'fault';
};
