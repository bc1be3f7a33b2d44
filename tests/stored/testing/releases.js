// Each release's pinned data, and ways to open it.
import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {cp} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import Sqlite from 'better-sqlite3';
import pg from 'pg';

import {choicesAt, reusableChoicesOf} from '../../../core/pricing/index.js';
import {jobRecordsIn, recordIn} from '../../../core/records/index.js';
import {sqliteFileIn} from '../../../server/database/open.js';
import {signedInByLink} from '../../../server/testing/backups.js';
import {freshSite, startServer} from '../../../server/testing/index.js';

const STORED = new URL('..', import.meta.url);

// 0.1.0 kept a zone's choices in a record of their own. They are now on its job's quotes.
const assertHoldsChoices = (recordIndex, takeOff) => {
  const jobRecords = jobRecordsIn(recordIndex, takeOff.jobId);
  const held = choicesAt(jobRecords, jobRecords.quotes.at(-1), takeOff);
  assert.deepEqual(reusableChoicesOf(held), reusableChoicesOf(takeOff));
};

// A later release may add fields, and must lose none. A version is opaque, so it may change.
export const assertHolds = (recordIndex, {type, id, fields}) => {
  const {version, ...stored} = JSON.parse(fields);
  if (type === 'takeOff') {
    return assertHoldsChoices(recordIndex, stored);
  }
  const record = recordIn(recordIndex, type, id);
  if (stored.frozen) {
    stored.frozen = {...record.frozen, ...stored.frozen};
  }
  assert.deepEqual({...record, ...stored}, record, `${type} ${id}`);
};

const STANDING = 'select * from public.records where removed = 0';

// These two give the records as they were pinned, before any migration.
const loadSqlite = ({DATA_DIR}, textOf) => {
  const db = new Sqlite(sqliteFileIn(DATA_DIR));
  db.exec(textOf('sqlite.sql'));
  const rows = db.prepare(STANDING.replace('public.', '')).all();
  db.close();
  return rows;
};

const loadPostgres = async ({DATABASE_URL}, textOf) => {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  // The site's database may come with today's tables in it.
  await client.query('drop schema public cascade; create schema public');
  await client.query(textOf('postgres.sql'));
  const {rows} = await client.query(STANDING);
  await client.end();
  return rows;
};

const releaseNamed = name => {
  const pathOf = path => fileURLToPath(new URL(`${name}/${path}`, STORED));
  const textOf = path => readFileSync(pathOf(path), 'utf8');
  return {
    name,
    pathOf,
    figures: JSON.parse(textOf('figures.json')),
    stored: JSON.parse(textOf('device.json')),

    /** Today's server on that release's data, with its owner signed in. */
    openServer: async t => {
      const {env, remove} = await freshSite();
      const load = env.DATABASE_URL ? loadPostgres : loadSqlite;
      const rows = await load(env, textOf);
      await cp(pathOf('data'), env.DATA_DIR, {recursive: true});
      const server = await startServer(env);
      t.after(() => server.stop().then(remove));
      const owner = await signedInByLink(server, {email: 'owner@example.com'});
      return {rows, server, owner};
    },
  };
};

export const RELEASES = readdirSync(STORED)
  .filter(name => /^\d/.test(name))
  .map(releaseNamed);
