// A copy of the departures outside the database, one id a line, so that it outlives any
// restore. It is written only after the database has committed: whoever it names is erased.
import {appendFile, readdir, readFile} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';
import {departureListIn} from '../settings.js';
import {departuresIn} from './deletedAccounts.js';

const idsIn = text => text.match(/^[\da-f-]{36}$/gm) ?? [];

/** Makes the file if it is not there, so that a bad path shows at start. */
export const readDepartureList = async file =>
  idsIn(await readFile(file, {encoding: 'utf8', flag: 'a+'}));

/** Adds the departures that the file lacks. */
export const writeDepartureList = async (db, file) => {
  const listed = new Set(await readDepartureList(file));
  const ids = (await departuresIn(db)).filter(id => !listed.has(id));
  if (ids.length > 0) {
    // The first line break closes a line that a crash cut short.
    await appendFile(file, `\n${ids.join('\n')}\n`, {flush: true});
  }
};

/** Call it after a departure. One that fails here is done all the same, and listed with the next. */
export const listDepartures = ({db, settings, log}) =>
  writeDepartureList(db, settings.departuresFile).catch(error =>
    log.error({err: error}, 'DEPARTURES_FILE could not be written'),
  );

/** The departures listed in a backup and in every backup beside it. */
export const departuresAround = async folder => {
  const parent = dirname(resolve(folder));
  const lists = await Promise.all(
    (await readdir(parent)).map(name =>
      // Not everything beside a backup is one.
      readFile(departureListIn(join(parent, name)), 'utf8').catch(() => ''),
    ),
  );
  return lists.flatMap(idsIn);
};
