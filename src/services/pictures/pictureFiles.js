// The pictures on this device. One that another phone took is fetched when it is first shown.
import {
  fileDataUri,
  fileUri,
  hasFile,
  keepFile,
  removeFile,
  saveBytes,
} from '~native/files';
import {createPictureDownload} from './pictureDownload';
import {createPictureUpload} from './pictureUpload';

/** `signal` ends every transfer, so that none writes to an account that has been erased. */
export const openPictureFiles = ({folder, api, signal}) => {
  const upload = createPictureUpload({api, signal});
  const fetchBytes = createPictureDownload({api, signal});
  const downloads = new Map();

  // iOS will not load a file with no extension. Any will do, since decoders go by the bytes.
  const nameOf = (key, size = 'full') => `${folder}/${key}.${size}.img`;

  const download = async (key, size) =>
    saveBytes(nameOf(key, size), await fetchBytes(key, size));

  // If the full picture is on the device, use it as the thumbnail too.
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
    post: (key, details) => upload(key, nameOf(key), details),
    uriOf: async (key, size = 'full') => fileUri(await fetched(key, size)),
    dataUriOf: async key =>
      fileDataUri(await fetched(key, 'full'), 'image/png'),
  };
};
