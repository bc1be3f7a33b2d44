// The photo folder: one folder a business, and one file for each use of a picture
// ('logo', 'photo' or 'thumbnail'). A file never changes, so sent documents keep their logo.
import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {
  access,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import {dirname, join} from 'node:path';

const PNG_FIRST_BYTE = 0x89;

export const photosIn = dataDir => join(dataDir, 'photos');

const syncFolder = async path => {
  // Windows cannot sync a folder, and journals a rename by itself.
  if (process.platform !== 'win32') {
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
  }
};

const writeDurably = async (path, bytes) => {
  const partial = join(dirname(path), `${randomUUID()}.partial`);
  await mkdir(dirname(path), {recursive: true, mode: 0o700});
  await writeFile(partial, bytes, {flush: true});
  await rename(partial, path);
  await syncFolder(dirname(path));
};

export const picturesOf = (dataDir, businessId) => {
  const folder = join(photosIn(dataDir), businessId);
  // Keys come from phones, so they are hashed and never used as a path.
  const pathOf = (key, use) =>
    join(folder, `${createHash('sha256').update(key).digest('hex')}.${use}`);
  const has = (key, use) =>
    access(pathOf(key, use)).then(
      () => true,
      () => false,
    );

  return {
    pathOf,
    has,

    /** `{bytes, mimeType}`, or null. */
    read: async (key, use) => {
      if (!(await has(key, use))) {
        return null;
      }
      const bytes = await readFile(pathOf(key, use));
      return {
        bytes,
        mimeType: bytes[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg',
      };
    },

    /** Takes `{use: bytes}`. Call it with the business locked. */
    keep: async (key, files) => {
      for (const [use, bytes] of Object.entries(files)) {
        if (!(await has(key, use))) {
          await writeDurably(pathOf(key, use), bytes);
        }
      }
    },

    /** Takes what a writer took. Call it after the commit, since a file cannot be rolled back. */
    dropRemovedPhotos: records =>
      Promise.all(
        records
          .filter(({type, removed}) => type === 'photo' && removed)
          .flatMap(({id}) => [pathOf(id, 'photo'), pathOf(id, 'thumbnail')])
          .map(path => rm(path, {force: true})),
      ),

    removeAll: () => rm(folder, {recursive: true, force: true}),
  };
};

/** Copies these businesses' pictures from one data folder to another. */
export const copyPictures = async (fromDir, toDir, businessIds) => {
  for (const id of businessIds) {
    const [from, to] = [fromDir, toDir].map(dir => join(photosIn(dir), id));
    const names = existsSync(from) ? await readdir(from) : [];
    for (const name of names.filter(each => !each.endsWith('.partial'))) {
      await writeDurably(join(to, name), await readFile(join(from, name)));
    }
  }
};
