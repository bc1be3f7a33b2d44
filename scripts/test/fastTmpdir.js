import {existsSync, statfsSync} from 'node:fs';
import {tmpdir} from 'node:os';

const IN_MEMORY = '/dev/shm';
// A container is often given only 64 MB there.
const BYTES_NEEDED = 2e9;

const freeBytesIn = folder => {
  const {bavail, bsize} = statfsSync(folder);
  return bavail * bsize;
};

/** For temporary files: in memory where there is room, so that SQLite never waits for a disk. */
export const fastTmpdir = () =>
  existsSync(IN_MEMORY) && freeBytesIn(IN_MEMORY) > BYTES_NEEDED
    ? IN_MEMORY
    : tmpdir();
