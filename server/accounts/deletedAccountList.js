// DEPARTURES_FILE: a copy of the deleted ids, one a line, kept outside the database so that a
// restore cannot lose it. Whoever it names is erased at the next start, so it is written only
// after the deletion has committed.
import {appendFile, readdir, readFile} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';
import {deletedAccountListIn} from '../settings.js';
import {deletedAccountsIn} from './deletedAccounts.js';

const idsIn = text => text.match(/^[\da-f-]{36}$/gm) ?? [];

/** Makes the file if it is not there, so that a bad path shows at start. */
export const readDeletedAccountList = async file =>
  idsIn(await readFile(file, {encoding: 'utf8', flag: 'a+'}));

/** Appends the deleted ids that the file lacks. */
export const writeDeletedAccountList = async (db, file) => {
  const listed = new Set(await readDeletedAccountList(file));
  const ids = (await deletedAccountsIn(db)).filter(id => !listed.has(id));
  if (ids.length > 0) {
    // The first line break closes a line that a crash cut short.
    await appendFile(file, `\n${ids.join('\n')}\n`, {flush: true});
  }
};

/**
 * Call it after a deletion or removal. If the write fails, the deletion still holds, and the
 * next call writes the missing ids.
 */
export const updateDeletedAccountList = ({db, settings, log}) =>
  writeDeletedAccountList(db, settings.deletedAccountsFile).catch(error =>
    log.error({err: error}, 'DEPARTURES_FILE could not be written'),
  );

/** The deleted ids listed in a backup and in every other backup in its parent folder. */
export const deletedAccountsInBackups = async folder => {
  const parent = dirname(resolve(folder));
  const lists = await Promise.all(
    (await readdir(parent)).map(name =>
      // The parent folder may hold things other than backups.
      readFile(deletedAccountListIn(join(parent, name)), 'utf8').catch(
        () => '',
      ),
    ),
  );
  return lists.flatMap(idsIn);
};
