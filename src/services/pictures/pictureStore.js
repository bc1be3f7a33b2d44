// Logos and job photos, kept in step with the books. A picture's key is made here, so it can be
// named with no signal. A job photo's key is also the id of its record.
import {recordIn, recordsIn} from '~core';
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
    // A photo waits until the server has its record, and so its job.
    mayGo: (key, {isPhoto}) =>
      isConnected() &&
      !closing.signal.aborted &&
      (!isPhoto || Boolean(photoIn('confirmed', key) && photoIn('books', key))),
    post: (key, {mimeType}, onProgress) => {
      const {jobId, kind, takenAt} = photoIn('books', key) ?? {};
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

  // The file and its upload are stored before the record, which so never lacks them.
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
    const suspects = [
      ...(photos === seen ? [] : seen.map(({id}) => id)),
      ...Object.keys(queue.all()).filter(key => queue.all()[key].isPhoto),
    ];
    seen = photos;
    for (const key of suspects) {
      if (!photoIn('books', key) && !beingAdded.has(key)) {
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

    /** Removes the files of photos that have left the books since it was last called. */
    forgetDeleted,

    /** Says whether the logo went. Job photos carry on by themselves. */
    upload: () => {
      queue.photos.run();
      return queue.logos.run();
    },
    /** Gives each waiting job photo a try, and waits for them. */
    uploadPhotos: queue.photos.run,
    /** Queues those of the pictures that a restored server lost and this device has. */
    uploadAgain: async keys => {
      for (const key of keys) {
        if (await files.has(key)) {
          // The server goes by the bytes, whatever type is declared.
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
