// Moves a file to where the share sheet may read it: on Android, only the app's own cache.
import {File, Paths} from 'expo-file-system';

export const shareableNamed = name => {
  const file = new File(Paths.cache, 'shared', name);
  file.parentDirectory.create({intermediates: true, idempotent: true});
  return file;
};

export const shareableFrom = async (pathOrUri, name, mimeType) => {
  const uri = pathOrUri.startsWith('/')
    ? `file://${encodeURI(pathOrUri)}`
    : pathOrUri;
  const target = shareableNamed(name);
  await new File(uri).move(target, {overwrite: true});
  return {uri: target.uri, name, mimeType};
};
