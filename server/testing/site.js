import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {freshDatabase} from './database.js';

/** An empty place for a server's data, as the variables that point a server at it. */
export const freshSite = async (overrides = {}) => {
  const dataDir = await mkdtemp(join(tmpdir(), 'tiling-test-'));
  const database = await freshDatabase();
  return {
    env: {
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: database.url,
      ...overrides,
    },
    remove: async () => {
      await database.drop();
      await rm(dataDir, {recursive: true, force: true});
    },
  };
};
