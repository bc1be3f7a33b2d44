import {randomUUID} from 'node:crypto';
import pg from 'pg';

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

const run = async statement => {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** A schema of its own in TEST_DATABASE_URL, or nothing where that is not set. */
export const freshDatabase = async () => {
  if (!onPostgres) {
    return {url: undefined, drop: async () => {}};
  }
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create schema ${schema}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return {url: url.href, drop: () => run(`drop schema ${schema} cascade`)};
};
