// The app's axios client. It adds the token to each request, and on a 401 refreshes
// it and retries once.
import axios from 'axios';
import {checkFormats} from './formatCheck.js';
import {watchingForSilence} from './silence.js';

// A 401 signs the user out and a 410 erases the device, so they are trusted only if the
// body has our server's flag.
const OUR_FLAGS = {401: 'signedOut', 410: 'departed'};

/**
 * The response's status. Undefined if there was none, or for a 401 or 410 from a
 * proxy or Wi-Fi portal.
 */
export const statusOf = ({response}) => {
  const flag = OUR_FLAGS[response?.status];
  return flag && !response.data?.[flag] ? undefined : response?.status;
};

class ForeignReplyError extends Error {}

/** Whether a request failed, and not the app or the device. */
export const isNetworkFailure = error =>
  axios.isAxiosError(error) || error instanceof ForeignReplyError;

/** Throws for a reply that is not from our server, such as a hotel's Wi-Fi sign-in page. */
export const requireOurs = isOurs => {
  if (!isOurs) {
    throw new ForeignReplyError('That reply did not come from the server.');
  }
};

/** A failed request, in words for the user. */
export const describeFailure = error => {
  if (!error.isAxiosError) {
    return error.message;
  }
  return (
    error.response?.data?.message ??
    'The server cannot be reached. Check your signal and try again.'
  );
};

/**
 * `tokens` is `{read, save}`, and is left out before sign-in. Tokens are read
 * from storage for each request, because another tab may have refreshed them.
 */
export const createApiClient = ({serverUrl, tokens, adapter}) => {
  const settings = {
    baseURL: serverUrl,
    adapter: watchingForSilence(adapter),
  };
  const api = axios.create(settings);
  if (!tokens) {
    return api;
  }

  checkFormats(api);

  let refreshing = null;
  const refresh = async () => {
    const {refreshToken} = await tokens.read();
    const {data} = await axios.post('/auth/refresh', {refreshToken}, settings);
    requireOurs(data?.refreshToken);
    await tokens.save(data);
  };

  api.interceptors.request.use(async config => {
    config.headers.Authorization = `Bearer ${(await tokens.read()).token}`;
    return config;
  });

  api.interceptors.response.use(null, async error => {
    // Refresh on any 401, even without our flag, which cannot be read from a binary download.
    if (error.response?.status !== 401 || error.config.isRepeat) {
      throw error;
    }
    refreshing ??= refresh().finally(() => {
      refreshing = null;
    });
    await refreshing;
    return api.request({...error.config, isRepeat: true});
  });

  return api;
};
