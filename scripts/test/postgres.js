// A throw-away PostgreSQL. It listens only on a socket in its own private folder.
import {execFileSync} from 'node:child_process';
import {chownSync, mkdirSync} from 'node:fs';
import {setTimeout as pause} from 'node:timers/promises';
import {postgresProgram} from '../support/programs.js';
import {start} from './children.js';

// It never has to outlive a crash of its own, and no database lives long enough to need tending.
const SETTINGS = [
  'fsync=off',
  'full_page_writes=off',
  'autovacuum=off',
  'jit=off',
  'wal_level=minimal',
  'max_wal_senders=0',
];

const idOfPostgres = flag => Number(execFileSync('id', [flag, 'postgres']));

// PostgreSQL refuses to run as root.
const owner = () =>
  process.getuid() === 0
    ? {uid: idOfPostgres('-u'), gid: idOfPostgres('-g')}
    : null;

/** Gives its URL. It runs until `stopAll`. */
export const startPostgres = async folder => {
  const user = owner();
  mkdirSync(folder, {mode: 0o700});
  if (user) {
    chownSync(folder, user.uid, user.gid);
  }
  const options = {...user, cwd: folder, env: {...process.env, LC_ALL: 'C'}};
  const made = await start(
    postgresProgram('initdb'),
    ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'],
    options,
  ).ended;
  if (made.code !== 0) {
    throw new Error(`PostgreSQL could not be set up:\n${made.output}`);
  }
  const server = start(
    postgresProgram('postgres'),
    [
      '-D',
      folder,
      '-k',
      folder,
      '-h',
      '',
      '-p',
      '5432',
      ...SETTINGS.map(each => `--${each}`),
    ],
    options,
  );
  while (!server.output().includes('ready to accept connections')) {
    if (await Promise.race([server.ended, pause(50)])) {
      throw new Error(`PostgreSQL did not start:\n${server.output()}`);
    }
  }
  return `postgres://postgres@localhost:5432/postgres?host=${encodeURIComponent(folder)}`;
};
