// Backs up and restores as docs/hosting.md says, on whichever database the tests are on.
import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {cp, mkdir, mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {promisify} from 'node:util';
import {inRecoveryOrder, withRemovals} from '../../core/records/index.js';
import {postgresProgram} from '../../scripts/support/programs.js';
import {backup, restore} from '../backup/commands.js';
import {photosIn} from '../photos/pictureFiles.js';
import {readSettings} from '../settings.js';
import {askForLink, bodyOf, clientOf, PASSWORD, serverFor} from './index.js';

const MANUAL = new URL('../../docs/hosting.md', import.meta.url);

const runPostgres = (program, url, ...args) =>
  promisify(execFile)(postgresProgram(program), ['--dbname', url, ...args]);

const runSqlFile = (url, file, ...args) =>
  runPostgres('psql', url, '-X1', '--set=ON_ERROR_STOP=1', '-f', file, ...args);

const copyPhotos = (from, to) =>
  existsSync(photosIn(from)) &&
  cp(photosIn(from), photosIn(to), {recursive: true});

const dump = async ({databaseUrl, dataDir}, folder) => {
  await mkdir(folder);
  const file = join(folder, 'dump.sql');
  await runPostgres('pg_dump', databaseUrl, '--clean', '--file', file);
  await copyPhotos(dataDir, folder);
};

const loadDump = async ({databaseUrl, dataDir}, folder) => {
  const [, newEpochs] = /```sql([^`]+)/.exec(await readFile(MANUAL, 'utf8'));
  const afterwards = ['-c', 'reset search_path', '-c', newEpochs];
  await runSqlFile(databaseUrl, join(folder, 'dump.sql'), ...afterwards);
  await copyPhotos(folder, dataDir);
};

export const tempFolderFor = async t => {
  const folder = await mkdtemp(join(tmpdir(), 'tiling-backups-'));
  t.after(() => rm(folder, {recursive: true, force: true}));
  return folder;
};

export const withBackupFolder = async (t, env) => {
  const server = await serverFor(t, env);
  const folder = join(await tempFolderFor(t), 'monday');
  const owner = await server.signUp();
  await owner.change('business', owner.businessId, {
    name: 'Fern Tiling',
    bankDetails: 'First bank',
  });
  const restoreInto = async DATA_DIR => {
    const settings = readSettings({...server.env, DATA_DIR});
    await (settings.databaseUrl ? loadDump : restore)(settings, folder);
    if (settings.databaseUrl || DATA_DIR !== server.dataDir) {
      await server.restart({DATA_DIR});
      server.dataDir = DATA_DIR;
    }
  };
  return {
    server,
    folder,
    owner,
    /** With a name, it makes another backup beside the one that is put back. */
    backUp: (name = 'monday') => {
      const {settings} = server.app;
      const to = join(dirname(folder), name);
      return (settings.databaseUrl ? dump : backup)(settings, to);
    },
    putBack: () => restoreInto(server.dataDir),
    /** The server carries on at the same address, with nothing but the backup. */
    loseDisk: async () => restoreInto(await tempFolderFor(t)),
  };
};

export const logIn = (server, {email}, password = PASSWORD) =>
  server.stranger.post('/auth/login', {email, password});

export const signedInAgain = async (server, client) =>
  clientOf(server.url, await bodyOf(logIn(server, client)));

export const signedInByLink = async (server, {email}) => {
  const token = await askForLink(server, email);
  const reply = server.stranger.post('/auth/magic-link/verify', {token});
  return clientOf(server.url, await bodyOf(reply));
};

/** Offers what a phone held when it made this pull, and what it had seen removed. */
export const offer = (client, {records, cursor}) =>
  bodyOf(
    client.post('/sync/recover', {
      cursor,
      records: withRemovals(
        inRecoveryOrder(records.filter(({removed}) => !removed)),
        records.filter(({removed}) => removed),
      ),
    }),
  );

/** A pull's records that are not removed, to compare with another's. */
export const byKey = ({records}) =>
  Object.fromEntries(
    records
      .filter(({removed}) => !removed)
      .map(({type, id, fields}) => [`${type} ${id}`, fields]),
  );
