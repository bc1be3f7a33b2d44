import {sql} from 'kysely';

// secure_delete zeroes freed pages, but deleted rows can remain in the write-ahead log and in
// the unused parts of split pages. Rewriting the file and emptying the log removes both.
export const scrubSqlite = db =>
  db.connection().execute(async connection => {
    const run = statement => statement.execute(connection);
    // The rewrite goes through a copy of the whole database, which must not be in memory.
    await run(sql`pragma temp_store = FILE`);
    await run(sql`vacuum`).finally(() => run(sql`pragma temp_store = MEMORY`));
    await run(sql`pragma wal_checkpoint(truncate)`);
  });
