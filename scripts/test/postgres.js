// A throw-away PostgreSQL. It listens only on a socket in its own private folder.
import {execFileSync} from 'node:child_process';
import {appendFileSync, chownSync, mkdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {postgresProgram} from '../support/programs.js';

// Its data is deleted after the run, so it needs neither crash safety nor vacuuming.
const settingsFor = folder => `
listen_addresses = ''
port = 5432
unix_socket_directories = '${folder}'
fsync = off
full_page_writes = off
autovacuum = off
jit = off
wal_level = minimal
max_wal_senders = 0
`;

const idOfPostgres = flag => Number(execFileSync('id', [flag, 'postgres']));

// PostgreSQL refuses to run as root.
const unprivilegedUser = () =>
  process.getuid() === 0
    ? {uid: idOfPostgres('-u'), gid: idOfPostgres('-g')}
    : null;

/** Creates a cluster in `folder` and starts it. Gives `{url, stop}`. */
export const startPostgres = folder => {
  const user = unprivilegedUser();
  mkdirSync(folder, {mode: 0o700});
  if (user) {
    chownSync(folder, user.uid, user.gid);
  }
  const run = (program, ...args) =>
    execFileSync(postgresProgram(program), ['-D', folder, ...args], {
      ...user,
      cwd: folder,
      env: {...process.env, LC_ALL: 'C'},
      stdio: 'pipe',
    });

  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  appendFileSync(join(folder, 'postgresql.conf'), settingsFor(folder));
  const log = join(folder, 'server.log');
  try {
    run('pg_ctl', 'start', '--wait', '--log', log);
  } catch {
    throw new Error(`PostgreSQL did not start:\n${readFileSync(log, 'utf8')}`);
  }
  return {
    url: `postgres://postgres@localhost:5432/postgres?host=${encodeURIComponent(folder)}`,
    stop: () => run('pg_ctl', 'stop', '--mode', 'immediate'),
  };
};
