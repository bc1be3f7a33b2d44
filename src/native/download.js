// Fetches a file straight to the disk, since an export with its photos can outgrow a phone's memory.
import {File} from 'expo-file-system';
import {shareableNamed} from './shareable';

/** Gives a file for `share`. `onBytes` gets how many have come so far. */
export const downloadFile = async ({
  url,
  headers,
  name,
  mimeType,
  signal,
  onBytes,
}) => {
  const {uri} = await File.downloadFileAsync(url, shareableNamed(name), {
    headers,
    idempotent: true,
    signal,
    onProgress: ({bytesWritten}) => onBytes(bytesWritten),
  });
  return {uri, name, mimeType};
};
