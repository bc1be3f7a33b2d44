// Reading and writing files that another request may be deleting, on a disk that may be full.
import {randomUUID} from 'node:crypto';
import {mkdir, open, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

const PARTIAL = '.partial';

export const isPartial = name => name.endsWith(PARTIAL);

/** For `.catch`: a file or folder that is not there gives `fallback`. */
export const ifMissing = fallback => error => {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return fallback;
};

const syncFolder = async path => {
  // Windows cannot sync a folder, and journals a rename by itself.
  if (process.platform !== 'win32') {
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
  }
};

/** Writes the whole file, or leaves nothing. */
export const writeDurably = async (path, bytes) => {
  const partial = join(dirname(path), randomUUID() + PARTIAL);
  await mkdir(dirname(path), {recursive: true, mode: 0o700});
  try {
    await writeFile(partial, bytes, {flush: true});
    await rename(partial, path);
  } catch (error) {
    await rm(partial, {force: true});
    throw error;
  }
  await syncFolder(dirname(path));
};

// The system's two, SQLite's for the database and for its shared memory, and PostgreSQL's.
const DISK_FULL_CODES = [
  'ENOSPC',
  'EDQUOT',
  'SQLITE_FULL',
  'SQLITE_IOERR_SHMSIZE',
  '53100',
];

export const isDiskFull = ({code}) => DISK_FULL_CODES.includes(code);
