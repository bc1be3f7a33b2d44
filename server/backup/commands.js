// The `backup` and `restore` commands. A backup is a folder laid out as DATA_DIR is.
import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {copyFile, mkdir, readdir, rename, rm} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {sql} from 'kysely';
import {
  deletedAccountsInBackups,
  writeDeletedAccountList,
} from '../accounts/deletedAccountList.js';
import {deletedAccountsIn} from '../accounts/deletedAccounts.js';
import {openDatabase, sqliteFileIn} from '../database/open.js';
import {OperatorError} from '../errors.js';
import {photosIn} from '../photos/pictureFiles.js';
import {deletedAccountListIn} from '../settings.js';
import {isDiskFull} from '../storage/files.js';
import {
  eraseDeletedAccounts,
  reconcileDeletedAccounts,
} from './eraseDeletedAccounts.js';
import {copyPictures, listPictures, removePictures} from './pictureCopies.js';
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

const without = (names, others) => {
  const excluded = new Set(others);
  return names.filter(name => !excluded.has(name));
};

const unfinishedIn = folder => resolve(folder, 'unfinished.sqlite');

const copyDatabase = async (db, folder) => {
  await sql`vacuum into ${unfinishedIn(folder)}`.execute(db);
  await writeDeletedAccountList(db, deletedAccountListIn(folder));
};

// The server goes on adding and deleting photos, so they are copied both before and after the
// database. A photo that is deleted just after the database is copied then still has its file.
const copyEverything = async (db, dataDir, folder) => {
  const listLive = async () => listPictures(dataDir, await businessIdsIn(db));
  const copied = await copyPictures(dataDir, folder, await listLive());
  await removePictures(folder, without(copied, await listLive()));
  await copyDatabase(db, folder);
  const ids = await businessIdsIn(db);
  const added = without(await listLive(), await listPictures(folder, ids));
  await copyPictures(dataDir, folder, added);
  // The database gets its real name last, so an interrupted backup is never taken for a finished
  // one.
  await rename(unfinishedIn(folder), sqliteFileIn(folder));
  return ids;
};

const removeUnfinished = folder =>
  Promise.all(
    [unfinishedIn(folder), deletedAccountListIn(folder), photosIn(folder)].map(
      path => rm(path, {recursive: true, force: true}),
    ),
  );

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
  const ids = await withDatabase(settings.dataDir, db =>
    copyEverything(db, settings.dataDir, folder),
  ).catch(async error => {
    await removeUnfinished(folder);
    throw isDiskFull(error)
      ? new OperatorError(
          `The disk that holds ${folder} is full, so no backup was made. Make room, or name a folder on another disk.`,
        )
      : error;
  });
  return `Backed up ${counted(ids)} to ${resolve(folder)}`;
};

export const restore = async (settings, folder) => {
  requireSqlite(settings);
  if (!existsSync(sqliteFileIn(folder))) {
    throw new OperatorError(`${folder} is not a finished backup.`);
  }
  // A copy is brought up to this release's format, and the backup stays as it was.
  const scratch = join(settings.dataDir, `restoring-${randomUUID()}`);
  try {
    await mkdir(scratch, {recursive: true, mode: 0o700});
    await copyFile(sqliteFileIn(folder), sqliteFileIn(scratch));
    const ids = await withDatabase(settings.dataDir, async db => {
      // Deleted accounts are erased from the copy first, so they never reach the live database.
      await withDatabase(scratch, async copy => {
        await reconcileDeletedAccounts(db, settings, [
          ...(await deletedAccountsIn(copy)),
          ...(await deletedAccountsInBackups(folder)),
        ]);
        await eraseDeletedAccounts(
          copy,
          {dataDir: scratch},
          await deletedAccountsIn(db),
        );
      });
      return restoreFrom(db, sqliteFileIn(scratch), async restored =>
        copyPictures(
          folder,
          settings.dataDir,
          await listPictures(folder, restored),
        ),
      );
    });
    return `Restored ${counted(ids)}. Phones will send what is newer when they next connect.`;
  } catch (error) {
    throw isDiskFull(error)
      ? new OperatorError(
          `The disk that holds ${settings.dataDir} is full, so no records were restored. Make room, and restore again.`,
        )
      : error;
  } finally {
    await rm(scratch, {recursive: true, force: true});
  }
};
