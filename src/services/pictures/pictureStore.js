// Stores and uploads logos and job photos. A picture's key is made on the device, so
// records can refer to it with no signal. A job photo's key is also its record's id.
import {recordIn, recordsIn} from '~core/records';
import {newId} from '~utils/newId';
import {openPictureFiles} from './pictureFiles';
import {openUploadQueue} from './uploadQueue';

export const openPictureStore = ({
  store,
  savedUploads,
  folder,
  api,
  replica,
  isConnected,
  onChange,
}) => {
  const closing = new AbortController();
  const files = openPictureFiles({folder, api, signal: closing.signal});
  const photoIn = (which, key) =>
    recordIn(replica.state()[which], 'photo', key);

  const queue = openUploadQueue({
    store,
    saved: savedUploads,
    onChange,
    // A photo is uploaded only after its record, and therefore its job, has synced.
    mayGo: (key, {isPhoto}) =>
      isConnected() &&
      !closing.signal.aborted &&
      (!isPhoto ||
        Boolean(photoIn('confirmed', key) && photoIn('recordIndex', key))),
    post: (key, {mimeType}, onProgress) => {
      const {jobId, kind, takenAt} = photoIn('recordIndex', key) ?? {};
      const since = replica.state().cursor;
      return files.post(key, {
        mimeType,
        fields: {jobId, kind, takenAt},
        since,
        onProgress,
      });
    },
  });

  const forget = async key => {
    await queue.drop(key);
    await files.remove(key);
  };

  // The file and upload entry are stored before the record, so a record never lacks them.
  // This set stops `forgetDeleted` from removing them in between.
  const beingAdded = new Set();
  const add = async ({uri, mimeType}, saveRecord) => {
    const key = newId();
    beingAdded.add(key);
    try {
      await files.keep(key, uri);
      // The sample has no server to upload to.
      if (api) {
        await queue.add(key, {mimeType, isPhoto: Boolean(saveRecord)});
      }
      await saveRecord?.(key);
      return key;
    } catch (error) {
      await forget(key);
      throw error;
    } finally {
      beingAdded.delete(key);
    }
  };

  const confirmedPhotos = () => recordsIn(replica.state().confirmed, 'photo');
  let seen = confirmedPhotos();
  const forgetDeleted = async () => {
    const photos = confirmedPhotos();
    const candidates = [
      ...(photos === seen ? [] : seen.map(({id}) => id)),
      ...Object.keys(queue.all()).filter(key => queue.all()[key].isPhoto),
    ];
    seen = photos;
    for (const key of candidates) {
      if (!photoIn('recordIndex', key) && !beingAdded.has(key)) {
        await forget(key);
      }
    }
  };

  return {
    uploads: queue.all,
    retry: queue.retry,
    forget,
    uriOf: files.uriOf,
    dataUriOf: files.dataUriOf,
    addLogo: picked => add(picked),
    addPhoto: (picked, fields) =>
      add(picked, key =>
        replica.commit([
          {type: 'photo', recordId: key, fields: {...fields, storageKey: key}},
        ]),
      ),

    /** Removes the files of photos that have been deleted since it was last called. */
    forgetDeleted,

    /**
     * Starts all uploads, and resolves to whether the logo was uploaded. It does not wait
     * for job photos.
     */
    upload: () => {
      queue.photos.run();
      return queue.logos.run();
    },
    /** Gives each waiting job photo a try, and waits for them. */
    uploadPhotos: queue.photos.run,
    /** After a server restore, queues the pictures that it lost and this device still has. */
    uploadAgain: async keys => {
      for (const key of keys) {
        if (await files.has(key)) {
          // The server detects the type from the bytes, so the declared type does not matter.
          const isPhoto = Boolean(photoIn('confirmed', key));
          await queue.add(key, {mimeType: 'image/jpeg', isPhoto});
        }
      }
    },
    stop: () => {
      closing.abort();
      queue.logos.stop();
      queue.photos.stop();
    },
  };
};
