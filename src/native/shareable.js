// Moves a file to where the share sheet may read it: on Android, only the app's own cache.
import {File, Paths} from 'expo-file-system';

export const shareableFrom = async (pathOrUri, name, mimeType) => {
  const uri = pathOrUri.startsWith('/')
    ? `file://${encodeURI(pathOrUri)}`
    : pathOrUri;
  const target = new File(Paths.cache, 'shared', name);
  target.parentDirectory.create({intermediates: true, idempotent: true});
  await new File(uri).move(target, {overwrite: true});
  return {uri: target.uri, name, mimeType};
};
