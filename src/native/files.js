// Files kept on the phone. Names are relative, because iOS can move the app's folder on an update.
import {Directory, File, Paths} from 'expo-file-system';

const fileNamed = name => new File(Paths.document, name);

const withFolder = file => {
  file.parentDirectory.create({intermediates: true, idempotent: true});
  return file;
};

const removeIfThere = entry => {
  if (entry.exists) {
    entry.delete();
  }
};

/** Copies a camera or library picture, which the system may clear at any time. */
export const keepFile = async (name, uri) =>
  new File(uri).copy(withFolder(fileNamed(name)), {overwrite: true});

export const saveBytes = async (name, arrayBuffer) =>
  withFolder(fileNamed(name)).write(new Uint8Array(arrayBuffer));

export const fileBytes = name => fileNamed(name).arrayBuffer();

export const hasFile = async name => fileNamed(name).exists;

export const fileUri = async name => fileNamed(name).uri;

export const fileDataUri = async (name, mimeType) =>
  `data:${mimeType};base64,${await fileNamed(name).base64()}`;

/** A value for `FormData.append`. Android refuses one with no type. */
export const uploadPart = async (name, mimeType) => {
  const file = fileNamed(name);
  return {uri: file.uri, name: file.name, type: mimeType};
};

export const removeFile = async name => removeIfThere(fileNamed(name));

/** The names of a folder's files, as `removeFile` takes them. */
export const filesIn = async name => {
  const folder = new Directory(Paths.document, name);
  return folder.exists ? folder.list().map(file => `${name}/${file.name}`) : [];
};

export const removeFolder = async name =>
  removeIfThere(new Directory(Paths.document, name));

/** Removes what was shared, and the copies that the camera and the picker left. */
export const emptyCache = async () =>
  Paths.cache.list().forEach(entry => {
    try {
      entry.delete();
    } catch {
      // iOS keeps folders of its own there, which are not ours to remove.
    }
  });
