// Entering and leaving an account. Leaving never touches its unsent work; only
// the server's word that the account is gone (410) clears the device.
import {removeFolder} from '~native/files';
import {gzipBody} from '~native/gzipBody';
import {
  eraseFromDevice,
  folderOf,
  recall,
  remember,
  storageOf,
  tokensOf,
} from '~services/deviceMemory';
import {openSampleServer, SAMPLE_ACCOUNT} from '~services/sample';
import {createApiClient, describeFailure} from '~services/sync/apiClient';
import {createMemoryStorage} from '~services/sync/memoryStorage';
import {createServerRemote} from '~services/sync/serverRemote';
import {openWorkspace} from '~services/workspace';
import {entered, left} from './reducers/accountSlice';
import {keptLoaded} from './reducers/keptSlice';
import {loadPreferences} from './reducers/preferencesSlice';
import {emptied, published} from './reducers/workspaceSlice';
import {announceRound} from './syncNews';

export const closeWorkspace = () => (dispatch, getState, open) => {
  open.workspace?.close();
  open.workspace = null;
};

const leave = (account, reason) => async dispatch => {
  dispatch(closeWorkspace());
  // The screens go first, so that none of them renders on empty books.
  dispatch(left(reason));
  await remember('account', null);
  await tokensOf(account).forget();
  dispatch(emptied());
};

const shutOut = (account, status) => async dispatch => {
  if (status === 410) {
    await dispatch(
      leave(
        account,
        'This account no longer has access to that business, so its records have been removed from this device.',
      ),
    );
    await eraseFromDevice(account);
  } else {
    await dispatch(
      leave(
        account,
        'Please sign in again. Anything not yet synced is safe on this device.',
      ),
    );
  }
};

const enter = (account, services) => async (dispatch, getState, open) => {
  dispatch(closeWorkspace());
  open.workspace = await openWorkspace({
    ...services,
    folder: folderOf(account),
    role: account.role,
    onState: state => dispatch(published(state)),
    onRound: announceRound,
    onShutOut: status => dispatch(shutOut(account, status)),
  });
  dispatch(keptLoaded(open.workspace.kept));
  dispatch(entered(account));
  open.workspace.sync();
};

const enterReal = account => {
  const {serverUrl} = account;
  const api = createApiClient({serverUrl, tokens: tokensOf(account)});
  const remote = createServerRemote(api, gzipBody);
  return enter(account, {storage: storageOf(account), api, remote});
};

export const startApp = () => async dispatch => {
  try {
    const [account] = await Promise.all([
      recall('account'),
      dispatch(loadPreferences()),
    ]);
    await dispatch(account ? enterReal(account) : left());
  } catch (error) {
    dispatch(left(error.message));
  }
};

/** Posts to a route that replies with tokens. Gives `{problem, field}` on a refusal. */
export const enterThrough = (path, body) => async (dispatch, getState) => {
  const {serverUrl} = getState().preferences;
  try {
    const {data} = await createApiClient({serverUrl}).post(path, body);
    if (!data?.token) {
      return {problem: 'That address is not a Tiling Quotes server.'};
    }
    const {userId, businessId, email, role} = data;
    const account = {userId, businessId, email, role, serverUrl};
    await tokensOf(account).save(data);
    await dispatch(enterReal(account));
    await remember('account', account);
    return {};
  } catch (error) {
    return {
      problem: describeFailure(error),
      field: error.response?.data?.field,
    };
  }
};

/** The sample lives in memory, so it never meets real records. */
export const enterSample = () => async dispatch => {
  await removeFolder(folderOf(SAMPLE_ACCOUNT));
  const remote = await openSampleServer();
  await dispatch(
    enter(SAMPLE_ACCOUNT, {storage: createMemoryStorage(), remote}),
  );
};

export const leaveAccount = () => async (dispatch, getState) => {
  const account = getState().account.current;
  const {refreshToken} = await tokensOf(account).read();
  await dispatch(leave(account));
  if (!account.isSample) {
    // With no signal the token is only forgotten, and expires by itself.
    createApiClient(account)
      .post('/auth/logout', {refreshToken})
      .catch(() => {});
  }
};
