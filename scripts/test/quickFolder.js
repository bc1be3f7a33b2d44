import {existsSync, statfsSync} from 'node:fs';
import {tmpdir} from 'node:os';

const IN_MEMORY = '/dev/shm';
// A container is often given only 64 MB there.
const ROOM_NEEDED = 2e9;

const roomIn = folder => {
  const {bavail, bsize} = statfsSync(folder);
  return bavail * bsize;
};

/** For temporary files: in memory where there is room, so that no commit waits for a disk. */
export const quickFolder = () =>
  existsSync(IN_MEMORY) && roomIn(IN_MEMORY) > ROOM_NEEDED
    ? IN_MEMORY
    : tmpdir();
