// The one axios client: it adds the token, and answers a 401 with one refresh.
import axios from 'axios';
import {checkFormats} from './formatCheck.js';
import {watchingForSilence} from './silence.js';

// A 401 signs the user out and a 410 clears the device, so the server marks its own.
const OUR_MARKS = {401: 'signedOut', 410: 'departed'};

/** Undefined for either of those from a proxy or a Wi-Fi portal, as with no reply at all. */
export const statusOf = ({response}) => {
  const mark = OUR_MARKS[response?.status];
  return mark && !response.data?.[mark] ? undefined : response?.status;
};

class StrangersReply extends Error {}

/** Whether a request failed, and not the app or the device. */
export const isNetworkFailure = error =>
  axios.isAxiosError(error) || error instanceof StrangersReply;

/** A hotel's sign-in page answers too, and must not be taken for the server. */
export const requireOurs = isOurs => {
  if (!isOurs) {
    throw new StrangersReply('That reply did not come from the server.');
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
    // Any 401 is worth a refresh: a download's body is bytes, so its mark is not read.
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
