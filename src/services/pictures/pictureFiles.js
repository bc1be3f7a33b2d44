// The pictures on this device. One that another phone took is fetched when it is first shown.
import {
  fileDataUri,
  fileUri,
  hasFile,
  keepFile,
  removeFile,
  saveBytes,
  uploadPart,
} from '~native/files';
import {requireOurs} from '../sync/apiClient';

// Android times a whole request, and a photo is slow on one bar of signal.
const TRANSFER_TIMEOUT_MS = 120000;

/** `signal` ends every transfer, so that none writes to an account that has been erased. */
export const openPictureFiles = ({folder, api, signal}) => {
  const transfer = {timeout: TRANSFER_TIMEOUT_MS, signal};
  const downloads = new Map();

  // iOS needs some extension to load a file; every decoder reads the bytes.
  const nameOf = (key, size = 'full') => `${folder}/${key}.${size}.img`;

  const download = async (key, size) => {
    const {data, headers} = await api.get(`/photos/${key}`, {
      ...transfer,
      params: {size},
      responseType: 'arraybuffer',
    });
    requireOurs(headers['content-type']?.startsWith('image/'));
    await saveBytes(nameOf(key, size), data);
  };

  // The full picture serves for a thumbnail too.
  const fetched = async (key, size) => {
    const name = nameOf(key, size);
    for (const held of new Set([name, nameOf(key)])) {
      if (await hasFile(held)) {
        return held;
      }
    }
    if (!downloads.has(name)) {
      downloads.set(
        name,
        download(key, size).finally(() => downloads.delete(name)),
      );
    }
    await downloads.get(name);
    return name;
  };

  return {
    keep: (key, uri) => keepFile(nameOf(key), uri),
    has: key => hasFile(nameOf(key)),
    remove: async key => {
      await removeFile(nameOf(key));
      await removeFile(nameOf(key, 'thumbnail'));
    },
    post: async (key, {mimeType, fields, since}) => {
      const form = new FormData();
      Object.entries({id: key, ...fields}).forEach(
        ([name, value]) => value && form.append(name, value),
      );
      form.append('file', await uploadPart(nameOf(key), mimeType));
      const {data} = await api.post('/photos', form, {
        ...transfer,
        params: {since},
      });
      requireOurs(data?.storageKey === key);
    },
    uriOf: async (key, size = 'full') => fileUri(await fetched(key, size)),
    dataUriOf: async key =>
      fileDataUri(await fetched(key, 'full'), 'image/png'),
  };
};
