// Thunks for signing in and out, joining a team, and deleting an account.
import {Platform} from 'react-native';
import {removeFolder} from '~native/files';
import {
  eraseFromDevice,
  folderOf,
  readFromDevice,
  saveOnDevice,
  storesOfUser,
  tokensOf,
} from '~services/deviceMemory';
import {openSampleServer, SAMPLE_ACCOUNT} from '~services/sample';
import {createApiClient, describeFailure} from '~services/sync/apiClient';
import {createMemoryStorage} from '~services/sync/memoryStorage';
import {unsentWorkIn} from '~services/unsentWork';
import {closeAccount, openAccount} from './openAccount';
import {entered, left} from './reducers/accountSlice';
import {loadPreferences} from './reducers/preferencesSlice';
import {clearSyncedRecords} from './signedOutStores';

// In a browser, HTTPS is enforced by the server that serves the page.
const NEEDS_HTTPS = !__DEV__ && Platform.OS !== 'web';

export const startApp = () => async dispatch => {
  const [account] = await Promise.all([
    readFromDevice('account'),
    dispatch(loadPreferences()),
  ]);
  await dispatch(account ? openAccount(account, {isRemembered: true}) : left());
};

const serverUrlIn = ({account, preferences}) =>
  account.current?.serverUrl ?? preferences.serverUrl;

/** Calls the server, as the open account if any: `{data}` or `{problem, field, status}`. */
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
      const {status, data: refusal} = error.response ?? {};
      return {
        problem: describeFailure(error),
        field: refusal?.field,
        // With no message, the reply came from a proxy or a Wi-Fi portal.
        status: refusal?.message ? status : undefined,
      };
    }
  };

/** Posts to a route that replies with tokens, and opens their account. */
export const signInWith = (path, body) => async (dispatch, getState) => {
  const serverUrl = serverUrlIn(getState());
  const {data, ...refusal} = await dispatch(askServer('post', path, body));
  if (data) {
    const {userId, businessId, email, role, needsPassword, passwordErased} =
      data;
    const account = {
      userId,
      businessId,
      email,
      role,
      needsPassword,
      passwordErased,
      serverUrl,
    };
    await tokensOf(account).save(data);
    await dispatch(openAccount(account));
  }
  return refusal;
};

/** The sample business is stored in memory only, so it never mixes with real records. */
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
    await saveOnDevice('account', account);
    dispatch(entered(account));
  }
  return result;
};

/**
 * Joining deletes the account's own business, and the server refuses if that has records.
 * So sync first, to let it see them all.
 */
export const joinTeam = code => async (dispatch, getState, open) => {
  const own = getState().account.current;
  if (!(await open.workspace.sync())) {
    return {
      problem: 'Joining needs the server. Check your signal and try again.',
    };
  }
  const refusal = await dispatch(signInWith('/members/accept', {code}));
  if (!refusal.problem) {
    await dispatch(closeAccount(own, {erase: true}));
  }
  return refusal;
};

export const leaveAccount = () => (dispatch, getState, open) => {
  const account = getState().account.current;
  const {workspace} = open;
  const finish = async tokens => {
    if (account.role !== 'owner') {
      await dispatch(clearSyncedRecords(account, workspace, tokens));
    }
    // With no signal, the token is only deleted from this device, and expires later.
    await createApiClient(account)
      .post('/auth/logout', {refreshToken: tokens.refreshToken})
      .catch(() => {});
  };
  return dispatch(
    closeAccount(account, {withTokens: account.isSample ? null : finish}),
  );
};

/**
 * Tries to sync a member's work, which belongs to the business. Returns the counts of what
 * deleting the account would still lose, as `unsentWorkIn` does.
 */
export const sendBeforeDeletion = () => async (dispatch, getState, open) => {
  const account = getState().account.current;
  const isOwner = account.role === 'owner';
  const {sync, pictures} = open.workspace;
  if (!isOwner && (await sync())) {
    await Promise.all(Object.keys(pictures.uploads()).map(pictures.retry));
    await pictures.uploadPhotos();
  }
  // An owner is deleting their own business on purpose, synced or not.
  const earlier = (await storesOfUser(account)).filter(
    ({businessId}) => businessId !== account.businessId,
  );
  return unsentWorkIn(isOwner ? earlier : [account, ...earlier]);
};

/**
 * Returns `{problem}` if the server did not confirm the deletion, in which case
 * nothing is erased here.
 */
export const deleteAccount = () => async (dispatch, getState) => {
  const account = getState().account.current;
  const {problem} = await dispatch(askServer('delete', '/account'));
  if (!problem) {
    const reason = 'Your account and its data have been deleted.';
    await dispatch(closeAccount(account, {reason, erase: true}));
    for (const earlier of await storesOfUser(account)) {
      await eraseFromDevice(earlier);
    }
  }
  return {problem};
};
