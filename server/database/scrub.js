import {sql} from 'kysely';

// secure_delete zeroes freed pages, but old rows linger in the log and in the slack of
// pages that were split. Rewriting the file and emptying the log leaves neither.
export const scrubSqlite = db =>
  db.connection().execute(async connection => {
    const run = statement => statement.execute(connection);
    // The rewrite goes through a copy of the whole database, which must not be in memory.
    await run(sql`pragma temp_store = FILE`);
    await run(sql`vacuum`).finally(() => run(sql`pragma temp_store = MEMORY`));
    await run(sql`pragma wal_checkpoint(truncate)`);
  });
