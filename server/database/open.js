// Opens SQLite or PostgreSQL and brings it up to this program's format.
import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {Kysely, Migrator, PostgresDialect, sql, SqliteDialect} from 'kysely';
import {LRUCache} from 'lru-cache';
import pg from 'pg';
import {OperatorError} from '../errors.js';
import {migrations} from './migrations.js';

export const sqliteFileIn = folder => join(folder, 'records.sqlite');

const PRAGMAS = [
  'journal_mode = WAL',
  // By default WAL does not flush a commit to disk, and an acknowledged write must survive a
  // power cut.
  'synchronous = FULL',
  'secure_delete = ON',
  // Otherwise each large insert keeps its undo log in a temporary file.
  'temp_store = MEMORY',
  // A full push writes about 750 pages, so the default would cause a checkpoint on every other
  // push.
  'wal_autocheckpoint = 4000',
];

const CACHED_SQL_CHARACTERS = 100_000;

// Counters stay far below 2^53, and pg would give them as strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const postgresAt = connectionString => {
  const pool = new pg.Pool({connectionString, connectionTimeoutMillis: 10_000});
  // The pool replaces a broken connection, and its query fails. With no listener, the event
  // would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({pool});
};

// Kysely would compile each statement afresh, which can take as long as running it.
const withStatementCache = sqlite => {
  const statements = new LRUCache({
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (_, text) => text.length,
    memoMethod: text => sqlite.prepare(text),
  });
  // On a full disk SQLite rolls back by itself. A second rollback would fail, and hide the cause.
  const isNeedless = text => text === 'rollback' && !sqlite.inTransaction;
  return {
    prepare: text => statements.memo(isNeedless(text) ? 'select 1' : text),
    close: () => sqlite.close(),
  };
};

const sqliteIn = folder =>
  new SqliteDialect({
    database: async () => withStatementCache(new Sqlite(sqliteFileIn(folder))),
  });

const refuseNewer = async (db, schema) => {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  const hasFormat = tables.some(
    table => table.name === 'kysely_migration' && table.schema === schema,
  );
  const applied = hasFormat
    ? await db.selectFrom('kysely_migration').select('name').execute()
    : [];
  const unknown = applied.find(({name}) => !(name in migrations));
  if (unknown) {
    throw new OperatorError(
      `The database was written by a newer release (format ${unknown.name}), so it was left untouched. Upgrade this program.`,
    );
  }
};

const migrate = async (db, migrationTableSchema) => {
  const provider = {getMigrations: async () => migrations};
  const {error} = await new Migrator({
    db,
    provider,
    migrationTableSchema,
  }).migrateToLatest();
  if (error) {
    throw error;
  }
};

const preparePostgres = async db => {
  const {rows} = await sql`select current_schema() as name`.execute(db);
  await refuseNewer(db, rows[0].name);
  await migrate(db, rows[0].name);
};

const prepareSqlite = async db => {
  await refuseNewer(db);
  for (const pragma of PRAGMAS) {
    await sql.raw(`pragma ${pragma}`).execute(db);
  }
  // Kysely gives SQLite's migrations no transaction, and half of one could never be resumed.
  await sql`begin immediate`.execute(db);
  await migrate(db);
  await sql`commit`.execute(db);
};

export const openDatabase = async ({databaseUrl, dataDir}) => {
  await mkdir(dataDir, {recursive: true, mode: 0o700}).catch(error => {
    throw new OperatorError(`DATA_DIR cannot be used: ${error.message}`);
  });
  const db = new Kysely({
    dialect: databaseUrl ? postgresAt(databaseUrl) : sqliteIn(dataDir),
  });
  try {
    await (databaseUrl ? preparePostgres(db) : prepareSqlite(db));
    return db;
  } catch (error) {
    await db.destroy();
    throw error instanceof OperatorError
      ? error
      : new OperatorError(
          `The database cannot be opened: ${error.message || error.code}`,
        );
  }
};
