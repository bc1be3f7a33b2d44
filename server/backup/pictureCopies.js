// Copies pictures between data folders, while a server may be deleting them.
// A picture is named by its path inside the photo folder.
import {readdir, readFile, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {photosIn} from '../photos/pictureFiles.js';
import {ifMissing, isPartial, writeDurably} from '../storage/files.js';

const pathIn = (dataDir, name) => join(photosIn(dataDir), name);

export const listPictures = async (dataDir, businessIds) => {
  const lists = [];
  for (const id of businessIds) {
    const names = await readdir(pathIn(dataDir, id)).catch(ifMissing([]));
    lists.push(
      names.filter(name => !isPartial(name)).map(name => join(id, name)),
    );
  }
  return lists.flat();
};

/** Gives the names that were still there to copy. */
export const copyPictures = async (fromDir, toDir, names) => {
  const copied = [];
  for (const name of names) {
    const bytes = await readFile(pathIn(fromDir, name)).catch(ifMissing(null));
    if (bytes) {
      await writeDurably(pathIn(toDir, name), bytes);
      copied.push(name);
    }
  }
  return copied;
};

export const removePictures = (dataDir, names) =>
  Promise.all(names.map(name => rm(pathIn(dataDir, name))));
