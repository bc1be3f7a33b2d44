// Checks that the server can store data, by writing a small file and a row.
import {randomUUID} from 'node:crypto';
import {rm, statfs} from 'node:fs/promises';
import {join} from 'node:path';
import {MEGABYTE} from '../limits.js';
import {photosIn} from '../photos/pictureFiles.js';
import {isDiskFull, writeDurably} from '../storage/files.js';

// The largest photo is about this size once it has been redrawn.
const LEAST_FREE_BYTES = 5 * MEGABYTE;

const DISK_FULL = "The server's disk is full.";

const checkPhotoFolder = async ({settings}) => {
  const folder = photosIn(settings.dataDir);
  const probe = join(folder, `${randomUUID()}.health`);
  await writeDurably(probe, 'ok');
  await rm(probe);
  const {bavail, bsize} = await statfs(folder);
  return bavail * bsize < LEAST_FREE_BYTES ? DISK_FULL : null;
};

// SQLite skips a write that changes nothing, so this one stores the time.
const checkDatabase = async ({db}) => {
  const endsAt = Date.now();
  await db
    .insertInto('rateCounts')
    .values({digest: 'health', count: 0, endsAt})
    .onConflict(clash => clash.column('digest').doUpdateSet({endsAt}))
    .execute();
  return null;
};

const CHECKS = [
  [checkPhotoFolder, 'The server cannot write to its photo folder.'],
  [checkDatabase, 'The server cannot write to its database.'],
];

const findProblem = async app => {
  for (const [check, failure] of CHECKS) {
    const problem = await check(app).catch(error => {
      app.log.error({err: error}, failure);
      return isDiskFull(error) ? DISK_FULL : failure;
    });
    if (problem) {
      return problem;
    }
  }
  return null;
};

/** Gives a function that says why the server cannot store, or gives null. */
export const storageCheckFor = app => {
  // Anyone may ask, so requests that arrive together share one set of writes.
  let running = null;
  return () =>
    (running ??= findProblem(app).finally(() => {
      running = null;
    }));
};
