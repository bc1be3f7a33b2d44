import {isNetworkFailure, statusOf} from '../sync/apiClient';

// No library gives a code for this. The words are SQLite's, Android's, iOS's and Chromium's.
const NO_SPACE = /disk is full|no space left|(enough|out of) space|NO_SPACE/i;

const SERVER_CAUSES = {500: 'fault', 507: 'serverFull'};

/** Why work failed: 'offline', 'full' or 'serverFull' for no space, or 'fault' in the app or its server. */
export const causeOf = error => {
  if (isNetworkFailure(error)) {
    // Any other 5xx is a server that is not taking requests, or a proxy that cannot reach it.
    return SERVER_CAUSES[statusOf(error)] ?? 'offline';
  }
  return error?.name === 'QuotaExceededError' || NO_SPACE.test(error?.message)
    ? 'full'
    : 'fault';
};
