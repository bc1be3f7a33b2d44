// The photo folder: one folder a business, and one file for each use of a picture
// ('logo', 'photo' or 'thumbnail'). A file never changes, so sent documents keep their logo.
import {createHash} from 'node:crypto';
import {access, readFile, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {ifMissing, writeDurably} from '../storage/files.js';
import {piecesOf} from './pieces.js';

const PNG_FIRST_BYTE = 0x89;

export const photosIn = dataDir => join(dataDir, 'photos');

export const picturesOf = (dataDir, businessId) => {
  const folder = join(photosIn(dataDir), businessId);
  const pieces = piecesOf(dataDir, businessId);
  // Keys come from phones, so they are hashed and never used as a path.
  const pathOf = (key, use) =>
    join(folder, `${createHash('sha256').update(key).digest('hex')}.${use}`);
  const has = (key, use) =>
    access(pathOf(key, use)).then(
      () => true,
      () => false,
    );

  return {
    has,
    pieces,

    /** `{bytes, mimeType}`, or null. */
    read: async (key, use) => {
      const bytes = await readFile(pathOf(key, use)).catch(ifMissing(null));
      if (!bytes) {
        return null;
      }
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

    /**
     * Takes a writer's staged records. Call it after the commit, since deleting a file cannot be
     * rolled back.
     */
    dropRemovedPhotos: async records => {
      const ids = records
        .filter(({type, removed}) => type === 'photo' && removed)
        .map(({id}) => id);
      await Promise.all(
        ids
          .flatMap(id => [pathOf(id, 'photo'), pathOf(id, 'thumbnail')])
          .map(path => rm(path, {force: true})),
      );
      await pieces.drop(ids);
    },

    removeAll: async () => {
      await rm(folder, {recursive: true, force: true});
      await pieces.removeAll();
    },
  };
};
