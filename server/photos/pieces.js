// A picture that comes in pieces waits outside the photo folder until it is whole.
// Each sender and size has its own file, so two phones with different copies never mix them.
import {createHash} from 'node:crypto';
import {appendFile, mkdir, readdir, readFile, rm, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {ifMissing} from '../storage/files.js';

const KEPT_FOR_MS = 7 * 24 * 60 * 60 * 1000;

/** An `upload` is `{id, userId, size}`. Call `add` with the business locked. */
export const piecesOf = (dataDir, businessId) => {
  const folder = join(dataDir, 'uploads', businessId);
  // Ids come from phones, so they are hashed and never used as a path.
  const prefixOf = id => createHash('sha256').update(id).digest('hex');
  const pathOf = ({id, userId, size}) =>
    join(folder, `${prefixOf(id)}.${userId}.${size}`);
  const statOf = path => stat(path).catch(ifMissing({size: 0}));

  const dropWhere = async isUnwanted => {
    for (const name of await readdir(folder).catch(ifMissing([]))) {
      if (await isUnwanted(name)) {
        await rm(join(folder, name), {force: true});
      }
    }
  };
  const isAbandoned = async name =>
    (await statOf(join(folder, name))).mtimeMs < Date.now() - KEPT_FOR_MS;

  return {
    /**
     * Appends the part of `bytes` that is not stored yet, and gives how many bytes are now
     * stored.
     */
    add: async (upload, offset, bytes) => {
      const path = pathOf(upload);
      const {size: held} = await statOf(path);
      if (offset > held || offset + bytes.length <= held) {
        return held;
      }
      if (held === 0) {
        await dropWhere(isAbandoned);
        await mkdir(folder, {recursive: true, mode: 0o700});
      }
      await appendFile(path, bytes.subarray(held - offset), {flush: true});
      return offset + bytes.length;
    },

    /** The whole picture, or null while some of it is missing. */
    read: async upload => {
      const bytes = await readFile(pathOf(upload)).catch(ifMissing(null));
      return bytes?.length === upload.size ? bytes : null;
    },

    drop: async ids => {
      const prefixes = new Set(ids.map(prefixOf));
      if (prefixes.size > 0) {
        await dropWhere(name => prefixes.has(name.split('.')[0]));
      }
    },

    removeAll: () => rm(folder, {recursive: true, force: true}),
  };
};
