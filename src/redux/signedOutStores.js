// A signed-out device never gets the 410 that clears a removed member's records. So a member's
// records go when they sign out, or, where that could lose work, once the server says that
// the member has been removed.
import isEqual from 'fast-deep-equal';
import {oneTabAtATime} from '~native/oneTabAtATime';
import {
  eraseFromDevice,
  folderOf,
  listedStores,
  tokensOf,
} from '~services/deviceMemory';
import {createApiClient, statusOf} from '~services/sync/apiClient';
import {cursorIn, keepOnlyUnsentWork, unsentWorkIn} from '~services/unsentWork';

const isOpen = (account, {account: {current}}) =>
  Boolean(current) && folderOf(current) === folderOf(account);

/** Runs `clear` unless the account has been opened again, with no sync under way in any tab. */
const whileClosed = (account, clear) => (dispatch, getState, open) =>
  open.inTurn(
    () =>
      isOpen(account, getState()) || oneTabAtATime(folderOf(account), clear),
  );

// An empty push is answered 412 by a server that was restored since the cursor.
const serverHasAllUpTo = async (cursor, {serverUrl}, tokens) => {
  let latest = tokens;
  const inMemory = {read: () => latest, save: next => (latest = next)};
  const {data} = await createApiClient({serverUrl, tokens: inMemory}).post(
    '/sync/push',
    {changes: []},
    {params: {since: cursor}},
  );
  return Array.isArray(data.results);
};

/**
 * For a member who has just signed out of `workspace`. The records stay if the server cannot
 * confirm that it has them, or if changes or photos wait: should the server be restored
 * meanwhile, this device may hold the only copy of the job that they belong to.
 */
export const clearSyncedRecords =
  (account, workspace, tokens) => async dispatch => {
    try {
      // On a closed workspace this starts nothing, and waits for the round that is under way.
      await workspace.sync();
      const cursor = await cursorIn(account);
      if (await serverHasAllUpTo(cursor, account, tokens)) {
        await dispatch(
          whileClosed(account, async () => {
            const {queued, pictures} = await unsentWorkIn([account]);
            if (queued + pictures === 0) {
              await keepOnlyUnsentWork(account);
            }
          }),
        );
      }
    } catch {
      // `clearRemovedMembers` covers this store from now on.
    }
  };

/** `{canRejoin}` if the server says that the member has gone, and otherwise null. */
const removalOf = ({serverUrl, ...ids}) =>
  createApiClient({serverUrl})
    .post('/auth/membership', ids)
    .then(
      () => null,
      error => (statusOf(error) === 410 ? error.response.data : null),
    );

const clearRemoved = async (listed, {canRejoin}) => {
  // Someone who was invited again meanwhile has the same store, and a new member id.
  if (!(await listedStores()).some(each => isEqual(each, listed))) {
    return;
  }
  const counts = await unsentWorkIn([listed]);
  if (canRejoin && Object.values(counts).some(Boolean)) {
    await keepOnlyUnsentWork(listed);
    await tokensOf(listed).forget();
  } else {
    await eraseFromDevice(listed);
  }
};

/** Asks about every store but the open one. What fails is tried again at the next call. */
export const clearRemovedMembers = () => async (dispatch, getState) => {
  const check = async listed => {
    const removal = !isOpen(listed, getState()) && (await removalOf(listed));
    if (removal) {
      await dispatch(whileClosed(listed, () => clearRemoved(listed, removal)));
    }
  };
  await Promise.allSettled((await listedStores().catch(() => [])).map(check));
};
