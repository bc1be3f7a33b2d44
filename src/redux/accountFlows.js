// The ways into an account and out of it.
import {Platform} from 'react-native';
import {removeFolder} from '~native/files';
import {
  eraseEarlierBusinesses,
  folderOf,
  recall,
  remember,
  tokensOf,
} from '~services/deviceMemory';
import {openSampleServer, SAMPLE_ACCOUNT} from '~services/sample';
import {createApiClient, describeFailure} from '~services/sync/apiClient';
import {createMemoryStorage} from '~services/sync/memoryStorage';
import {closeAccount, openAccount} from './openAccount';
import {entered, left} from './reducers/accountSlice';
import {loadPreferences} from './reducers/preferencesSlice';

// A browser is held to HTTPS by the server that serves it.
const NEEDS_HTTPS = !__DEV__ && Platform.OS !== 'web';

export const startApp = () => async dispatch => {
  const [account] = await Promise.all([
    recall('account'),
    dispatch(loadPreferences()),
  ]);
  await dispatch(account ? openAccount(account, {isRemembered: true}) : left());
};

const serverUrlIn = ({account, preferences}) =>
  account.current?.serverUrl ?? preferences.serverUrl;

/** Calls the server, as the open account if any: `{data}` or `{problem, field}`. */
export const askServer =
  (method, url, data) => async (dispatch, getState, open) => {
    const serverUrl = serverUrlIn(getState());
    if (!serverUrl) {
      return {
        problem:
          'Set your server’s address first, at the foot of the sign-in screen.',
      };
    }
    if (NEEDS_HTTPS && !serverUrl.startsWith('https://')) {
      return {
        problem:
          'Use an https:// server, so that your records travel encrypted.',
      };
    }
    const api = open.workspace?.api ?? createApiClient({serverUrl});
    try {
      const reply = await api.request({method, url, data});
      return typeof reply.data === 'object'
        ? {data: reply.data}
        : {problem: 'That address is not a Tiling Quotes server.'};
    } catch (error) {
      return {
        problem: describeFailure(error),
        field: error.response?.data?.field,
      };
    }
  };

/** Posts to a route that replies with tokens, and opens their account. */
export const enterThrough = (path, body) => async (dispatch, getState) => {
  const serverUrl = serverUrlIn(getState());
  const {data, ...refusal} = await dispatch(askServer('post', path, body));
  if (data) {
    const {userId, businessId, email, role, needsPassword} = data;
    const account = {userId, businessId, email, role, needsPassword, serverUrl};
    await tokensOf(account).save(data);
    await dispatch(openAccount(account));
  }
  return refusal;
};

/** The sample lives in memory, so it never meets real records. */
export const enterSample = () => async dispatch => {
  await removeFolder(folderOf(SAMPLE_ACCOUNT));
  const remote = await openSampleServer();
  const storage = createMemoryStorage();
  await dispatch(openAccount(SAMPLE_ACCOUNT, {services: {storage, remote}}));
};

export const setPassword = passwords => async (dispatch, getState) => {
  const result = await dispatch(askServer('post', '/auth/password', passwords));
  if (result.data) {
    const account = {...getState().account.current, needsPassword: false};
    await remember('account', account);
    dispatch(entered(account));
  }
  return result;
};

export const leaveAccount = () => (dispatch, getState) => {
  const account = getState().account.current;
  // With no signal the token is only forgotten, and expires by itself.
  const revoke = ({refreshToken}) =>
    createApiClient(account)
      .post('/auth/logout', {refreshToken})
      .catch(() => {});
  return dispatch(
    closeAccount(account, {withTokens: account.isSample ? null : revoke}),
  );
};

/** Gives `{problem}` if the server did not confirm it, and then the device keeps everything. */
export const deleteAccount = () => async (dispatch, getState, open) => {
  const account = getState().account.current;
  // A member's unsent work belongs to the business, which stays.
  const {sync, pictures} = open.workspace;
  if (account.role !== 'owner' && (await sync())) {
    await pictures.uploadPhotos();
  }
  const {problem} = await dispatch(askServer('delete', '/account'));
  if (!problem) {
    const reason = 'Your account and its data have been deleted.';
    await dispatch(closeAccount(account, {reason, erase: true}));
    await eraseEarlierBusinesses(account);
  }
  return {problem};
};
