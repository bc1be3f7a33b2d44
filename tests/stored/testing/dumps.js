// A server's database as SQL text, for either engine.
import {execFileSync} from 'node:child_process';
import {insertNew} from '../../../server/database/batches.js';
import {openDatabase} from '../../../server/database/open.js';
import {postgresProgram} from '../../../scripts/support/programs.js';

export const sqliteDumpOf = db =>
  db
    .prepare('select type, name, sql from sqlite_master where sql is not null')
    .all()
    .flatMap(({type, name, sql}) => {
      const cells = db
        .pragma(`table_info("${name}")`)
        .map(column => `quote("${column.name}")`);
      const rows =
        type === 'table'
          ? db.prepare(`select ${cells} from "${name}"`).raw().all()
          : [];
      return [sql, ...rows.map(row => `INSERT INTO "${name}" VALUES (${row})`)];
    })
    .map(statement => `${statement};\n`)
    .join('');

/** Puts the same rows in this release's tables on an empty PostgreSQL, and gives `pg_dump`'s text. */
export const postgresDumpOf = async (sqlite, settings) => {
  const db = await openDatabase(settings);
  const tables = sqlite
    .prepare("select name from sqlite_master where type = 'table'")
    .pluck()
    .all();
  for (const name of tables) {
    await insertNew(db, name, sqlite.prepare(`select * from "${name}"`).all());
  }
  await db.destroy();
  const text = execFileSync(
    postgresProgram('pg_dump'),
    ['--inserts', '--no-owner', '--no-privileges', settings.databaseUrl],
    {encoding: 'utf8'},
  );
  // Its comments, settings and psql commands belong to one version of PostgreSQL.
  return text.replace(/^(--.*|SET .*|\\.*|)\n/gm, '');
};
