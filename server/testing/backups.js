import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {inRecoveryOrder} from '../../core/index.js';
import {backup, restore} from '../backup/commands.js';
import {readSettings} from '../settings.js';
import {bodyOf, onPostgres, serverFor} from './index.js';

export const ON_SQLITE = {
  skip: onPostgres && 'backup and restore are for SQLite',
};

export const withBackupFolder = async t => {
  const server = await serverFor(t);
  const folder = await mkdtemp(join(tmpdir(), 'tiling-backup-'));
  t.after(() => rm(folder, {recursive: true}));
  const owner = await server.signUp();
  await owner.change('business', owner.businessId, {
    name: 'Fern Tiling',
    bankDetails: 'First bank',
  });
  return {
    server,
    folder,
    owner,
    backUp: () => backup(readSettings(server.env), folder),
    putBack: (target = server) => restore(readSettings(target.env), folder),
  };
};

/** Offers what a phone held when it made this pull. */
export const offer = (client, {records, cursor}) =>
  bodyOf(
    client.post('/sync/recover', {
      cursor,
      records: inRecoveryOrder(records.filter(({removed}) => !removed)),
    }),
  );
