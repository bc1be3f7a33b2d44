// The `backup` and `restore` commands. A backup is a folder laid out as DATA_DIR is.
import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {copyFile, mkdir, readdir, rename, rm} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {sql} from 'kysely';
import {departuresIn} from '../accounts/departures.js';
import {openDatabase, sqliteFileIn} from '../database/open.js';
import {OperatorError} from '../errors.js';
import {copyPictures} from '../photos/pictureFiles.js';
import {departureListIn} from '../settings.js';
import {applyDepartures, settleDepartures} from './applyDepartures.js';
import {departuresAround, writeDepartureList} from './departureList.js';
import {restoreFrom} from './restoreRecords.js';

const requireSqlite = ({databaseUrl}) => {
  if (databaseUrl) {
    throw new OperatorError(
      'backup and restore are for SQLite. For PostgreSQL, see docs/hosting.md.',
    );
  }
};

const withDatabase = async (dataDir, work) => {
  const db = await openDatabase({dataDir});
  return work(db).finally(() => db.destroy());
};

const businessIdsIn = async db =>
  (await db.selectFrom('businesses').select('id').execute()).map(({id}) => id);

const counted = ids =>
  `${ids.length} ${ids.length === 1 ? 'business' : 'businesses'}`;

export const backup = async (settings, folder) => {
  requireSqlite(settings);
  if (!existsSync(sqliteFileIn(settings.dataDir))) {
    throw new OperatorError(
      `There is no database in ${settings.dataDir}. Check DATA_DIR.`,
    );
  }
  await mkdir(folder, {recursive: true, mode: 0o700}).catch(error => {
    throw new OperatorError(
      `The backup's folder cannot be made: ${error.message}`,
    );
  });
  if ((await readdir(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  }
  // The database takes its name last, so a backup that was cut short cannot pass for whole.
  const partial = resolve(folder, 'unfinished.sqlite');
  const ids = await withDatabase(settings.dataDir, async db => {
    await sql`vacuum into ${partial}`.execute(db);
    await writeDepartureList(db, departureListIn(folder));
    return businessIdsIn(db);
  });
  // A file is stored before its record, so copying files second misses none.
  await copyPictures(settings.dataDir, folder, ids);
  await rename(partial, sqliteFileIn(folder));
  return `Backed up ${counted(ids)} to ${resolve(folder)}`;
};

export const restore = async (settings, folder) => {
  requireSqlite(settings);
  if (!existsSync(sqliteFileIn(folder))) {
    throw new OperatorError(`${folder} is not a finished backup.`);
  }
  // A copy is brought up to this release's format, and the backup stays as it was.
  const scratch = join(settings.dataDir, `restoring-${randomUUID()}`);
  await mkdir(scratch, {recursive: true, mode: 0o700});
  try {
    await copyFile(sqliteFileIn(folder), sqliteFileIn(scratch));
    const ids = await withDatabase(settings.dataDir, async db => {
      // Whoever has departed leaves the copy first, and so is never in the live database.
      await withDatabase(scratch, async copy => {
        await settleDepartures(db, settings, [
          ...(await departuresIn(copy)),
          ...(await departuresAround(folder)),
        ]);
        await applyDepartures(copy, {dataDir: scratch}, await departuresIn(db));
      });
      return restoreFrom(db, sqliteFileIn(scratch), restored =>
        copyPictures(folder, settings.dataDir, restored),
      );
    });
    return `Restored ${counted(ids)}. Phones will send what is newer when they next connect.`;
  } finally {
    await rm(scratch, {recursive: true, force: true});
  }
};
