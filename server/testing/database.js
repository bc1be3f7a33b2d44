import {randomUUID} from 'node:crypto';
import pg from 'pg';

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

const run = async statement => {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/**
 * A database of its own on TEST_DATABASE_URL's server, or nothing where that is not set.
 * A schema would not do: Kysely inspects them all, and fails as another test drops its own.
 */
export const freshDatabase = async () => {
  if (!onPostgres) {
    return {url: undefined, drop: async () => {}};
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name} template template0`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = `/${name}`;
  return {url: url.href, drop: () => run(`drop database ${name} with (force)`)};
};
