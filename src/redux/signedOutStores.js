// A removed member's records are normally cleared when the server answers 410, but a
// signed-out device never syncs. So a member's records are cleared when they sign out. If
// that could lose work, they are kept until the server says that the member was removed.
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

// Checks with an empty push, which gets a 412 if the server was restored from a backup
// older than the cursor.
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
 * Clears the records of a member who has just signed out of `workspace`. They are kept if
 * the server cannot confirm that it has them, or if any changes or photos are unsent. If
 * the server were restored meanwhile, this device might have the only copy of the job that
 * those belong to.
 */
export const clearSyncedRecords =
  (account, workspace, tokens) => async dispatch => {
    try {
      // The workspace is closed, so this starts no sync. It only waits for one in progress.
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
      // Keep the records. `clearRemovedMembers` will clear them if the member is removed.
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
  // Skip it if they were invited back meanwhile, which gives the same store a new member id.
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

/**
 * Checks every store on this device except the open one. Failures are retried at the next call.
 */
export const clearRemovedMembers = () => async (dispatch, getState) => {
  const check = async listed => {
    const removal = !isOpen(listed, getState()) && (await removalOf(listed));
    if (removal) {
      await dispatch(whileClosed(listed, () => clearRemoved(listed, removal)));
    }
  };
  await Promise.allSettled((await listedStores().catch(() => [])).map(check));
};
