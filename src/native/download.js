// Fetches a file straight to the disk, since an export with its photos can outgrow a phone's memory.
import {File} from 'expo-file-system';
import {shareableNamed} from './shareable';

/** Gives a file for `share`. */
export const downloadFile = async ({url, headers, name, mimeType}) => {
  const {uri} = await File.downloadFileAsync(url, shareableNamed(name), {
    headers,
    idempotent: true,
  });
  return {uri, name, mimeType};
};
