// The services of one signed-in account while the app is open: its records, pictures,
// device state and sync.
import {businessIn, recordIn} from '~core/records';
import {oneTabAtATime} from '~native/oneTabAtATime';
import {newId} from '~utils/newId';
import {withinTime} from '~utils/withinTime';
import {discardUnsent, noteUploadedLogo} from './discardUnsent';
import {causeOf} from './faults/causeOf';
import {openPictureStore} from './pictures/pictureStore';
import {statusOf} from './sync/apiClient';
import {openDeviceStore} from './sync/deviceStore';
import {openReplica} from './sync/replica';
import {createRetryLoop} from './sync/retryLoop';
import {syncRound} from './sync/syncRound';
import {watchSyncTriggers} from './syncTriggers';

// Wait this long before syncing, so that a burst of typing goes in one push.
const AFTER_EDIT_MS = 400;
// The longest that a send waits for the server to confirm its number, so that a weak signal
// does not hold the tiler up.
const NUMBER_WAIT_MS = 5000;

/**
 * `onState` gets the state that the screens read, and `onRound` the outcome of each round
 * of sync. `onFault` gets errors other than lack of signal. `onShutOut` gets the status and
 * body of a 410, or of a 401 that refreshing the token did not fix.
 */
export const openWorkspace = async ({
  storage,
  folder,
  role,
  remote,
  api,
  onState,
  onRound,
  onFault,
  onShutOut,
}) => {
  const store = await openDeviceStore(storage);
  const awaitedSends = new Map();
  let connection = {activity: 'idle', progress: null};
  let isConnected = true;
  let isOpen = true;

  const publish = () => {
    if (isOpen) {
      const {recordIndex, queue, refusals, isWhole, isOpening} =
        replica.state();
      const uploads = pictures.uploads();
      const waiting = queue.length;
      onState({
        recordIndex,
        waiting,
        refusals,
        isWhole,
        isOpening,
        uploads,
        ...connection,
      });
    }
  };
  // An interrupted round keeps its progress on screen, since the next one resumes from there.
  const report = (activity, progress = connection.progress) => {
    connection = {activity, progress};
    publish();
  };

  const now = () => new Date().toISOString();
  const [replica, {kept, upload}] = await Promise.all([
    openReplica({store, role, newId, now, onChange: publish}),
    store.read('kept', 'upload'),
  ]);
  const pictures = openPictureStore({
    store,
    savedUploads: upload,
    folder,
    api,
    replica,
    isConnected: () => isConnected,
    onChange: publish,
  });

  // Documents must print with the logo where there is no signal.
  const fetchLogo = () => {
    const {logoKey} = businessIn(replica.state().recordIndex);
    return logoKey && pictures.uriOf(logoKey).catch(() => {});
  };

  const syncOnce = async () => {
    if (!isConnected) {
      await replica.catchUp();
      report('offline');
      return;
    }
    // Show "Syncing" only if there is something to send, so that routine polling does not flicker.
    if (replica.state().queue.length > 0) {
      report('syncing');
    }
    const round = await oneTabAtATime(folder, () =>
      syncRound(replica, remote, {
        onProgress: progress => report('syncing', progress),
        onPicturesLost: pictures.uploadAgain,
      }),
    );
    const unawaited = new Map(round.answers);
    for (const id of awaitedSends.keys()) {
      awaitedSends.set(id, round.answers.get(id) ?? awaitedSends.get(id));
      unawaited.delete(id);
    }
    report('idle', null);
    onRound({...round, answers: unawaited});
    pictures.upload();
    fetchLogo();
    await pictures.forgetDeleted();
  };

  const reportFailure = error => {
    const cause = causeOf(error);
    report(cause);
    if (cause !== 'offline') {
      onFault(error);
    } else if ([401, 410].includes(statusOf(error))) {
      onShutOut(statusOf(error), error.response.data);
    }
  };

  const loop = createRetryLoop(() =>
    syncOnce().catch(error => {
      if (isOpen) {
        reportFailure(error);
      }
      throw error;
    }),
  );

  const stopWatching = watchSyncTriggers({
    onTrigger: loop.run,
    onConnection: connected => {
      // The sample business has no server, so it is never offline.
      isConnected = connected || !api;
      loop.run();
    },
  });
  publish();

  const syncSoon = result => {
    loop.soon(AFTER_EDIT_MS);
    return result;
  };

  return {
    api,
    deviceState: Object.fromEntries(kept),
    pictures: {
      ...pictures,
      addLogo: async picked => {
        await noteUploadedLogo({store, replica, pictures});
        return syncSoon(await pictures.addLogo(picked));
      },
      addPhoto: (...given) => pictures.addPhoto(...given).then(syncSoon),
      retry: key => pictures.retry(key).then(syncSoon),
    },
    commit: edits => replica.commit(edits).then(syncSoon),
    dismissRefusal: replica.dismissRefusal,
    discardUnsent: () =>
      discardUnsent({store, replica, pictures})
        .then(() => report(connection.activity, null))
        .then(syncSoon),
    keep: (key, value) =>
      value === undefined
        ? store.remove([`kept/${key}`])
        : store.write([[`kept/${key}`, value]]),

    /** Says whether the server now has every record and the logo. */
    sync: async () =>
      (await loop.run()) && isConnected && (await pictures.upload()),

    /**
     * Queues the send first, so nothing is lost whatever happens next, then
     * gives the server a moment to confirm the number.
     */
    send: async (type, recordId, today) => {
      const sendId = await replica.send(type, recordId, today);
      awaitedSends.set(sendId, null);
      // If the server does not answer in time, use the number that this phone claimed.
      await withinTime(loop.run(), NUMBER_WAIT_MS).catch(() => {});
      const answer = awaitedSends.get(sendId);
      awaitedSends.delete(sendId);
      if (answer && answer.status !== 200) {
        return {problem: answer.message};
      }
      const id = answer?.recordId ?? recordId;
      const {number, link} = recordIn(replica.state().recordIndex, type, id);
      return {id, number, link};
    },

    /** After this nothing more is stored, not even the reply to a request that is under way. */
    seal: store.seal,

    close: () => {
      isOpen = false;
      stopWatching();
      loop.stop();
      pictures.stop();
    },
  };
};
