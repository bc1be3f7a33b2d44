// Pictures on this device, and the queue of those that the server lacks.
// A picture's key is made here, so a logo can be named with no signal.
import {
  fileDataUri,
  fileUri,
  hasFile,
  keepFile,
  removeFile,
  saveBytes,
  uploadPart,
} from '~native/files';
import {newId} from '~utils/newId';
import {describeFailure, statusOf} from './sync/apiClient';
import {createRetryLoop} from './sync/retryLoop';

// Android times a whole request, and a photo is slow on one bar of signal.
const TRANSFER_TIMEOUT_MS = 120000;
const MAX_ATTEMPTS = 5;
const REFUSALS = [400, 403, 404, 413, 415];

export const openPictureStore = async ({store, folder, api, onChange}) => {
  let uploads = Object.fromEntries((await store.read('upload')).upload);
  const downloads = new Map();

  // iOS needs some extension to load a file; every decoder reads the bytes.
  const nameOf = key => `${folder}/${key}.img`;

  const note = async (key, upload) => {
    const {[key]: _, ...others} = uploads;
    await (upload
      ? store.write([[`upload/${key}`, upload]])
      : store.remove([`upload/${key}`]));
    uploads = upload ? {...others, [key]: upload} : others;
    onChange();
  };

  const queue = (key, mimeType, fields) =>
    note(key, {mimeType, fields, attempts: 0, state: 'pending'});

  const post = async (key, {mimeType, fields}) => {
    const form = new FormData();
    Object.entries({id: key, ...fields}).forEach(pair => form.append(...pair));
    form.append('file', await uploadPart(nameOf(key), mimeType));
    await api.post('/photos', form, {timeout: TRANSFER_TIMEOUT_MS});
  };

  const upload = async key => {
    const waiting = uploads[key];
    try {
      await post(key, waiting);
      await note(key, null);
    } catch (error) {
      const attempts = waiting.attempts + 1;
      const hasFailed =
        attempts >= MAX_ATTEMPTS || REFUSALS.includes(statusOf(error));
      const problem = describeFailure(error);
      const state = hasFailed ? 'failed' : 'pending';
      await note(key, {...waiting, attempts, state, problem});
      throw error;
    }
  };

  const loop = createRetryLoop(async () => {
    for (const key of Object.keys(uploads)) {
      if (api && uploads[key]?.state === 'pending') {
        await upload(key);
      }
    }
  });

  const download = async key => {
    const {data} = await api.get(`/photos/${key}`, {
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    await saveBytes(nameOf(key), data);
  };

  const fetched = async key => {
    if (!(await hasFile(nameOf(key))) && !downloads.has(key)) {
      downloads.set(
        key,
        download(key).finally(() => downloads.delete(key)),
      );
    }
    await downloads.get(key);
    return nameOf(key);
  };

  return {
    uploads: () => uploads,
    upload: loop.run,
    stop: loop.stop,

    /** Keeps a picked picture, queues it with `fields`, and gives its key. */
    add: async ({uri, mimeType}, fields = {}) => {
      const key = newId();
      await keepFile(nameOf(key), uri);
      await queue(key, mimeType, fields);
      return key;
    },
    /** Queues those of the pictures that a restored server lost and this device has. */
    uploadAgain: async (keys, fieldsOf) => {
      for (const key of keys) {
        if (await hasFile(nameOf(key))) {
          // The server goes by the bytes, whatever type is declared.
          await queue(key, 'image/jpeg', fieldsOf(key));
        }
      }
    },
    retry: key => note(key, {...uploads[key], attempts: 0, state: 'pending'}),
    forget: async key => {
      await note(key, null);
      await removeFile(nameOf(key));
    },

    /** These two fetch a picture that is not on the device yet. */
    uriOf: async key => fileUri(await fetched(key)),
    dataUriOf: async key => fileDataUri(await fetched(key), 'image/png'),
  };
};
