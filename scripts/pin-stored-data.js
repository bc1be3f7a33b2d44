// Writes this release's device store and server databases to tests/stored/<version>,
// which every later release must open with nothing lost.
import {existsSync} from 'node:fs';
import {chmod, cp, mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {mock} from 'node:test';
import Sqlite from 'better-sqlite3';
import {sqliteFileIn} from '../server/database/open.js';
import {photosIn} from '../server/photos/pictureFiles.js';
import {deletedAccountListIn} from '../server/settings.js';
import {signedInAgain} from '../server/testing/backups.js';
import {addMember, bodyOf, startServer} from '../server/testing/index.js';
import {VERSION} from '../server/version.js';
import {postgresDumpOf, sqliteDumpOf} from '../tests/stored/testing/dumps.js';
import {figuresOf} from '../tests/stored/testing/figures.js';
import {addStoredJobs} from '../tests/stored/testing/story.js';
import {openDevice, remoteFor} from '../tests/sync/testing/device.js';
import {openPhone} from '../tests/sync/testing/phone.js';
import {inProject} from './support/root.js';
import {startPostgres} from './test/postgres.js';

const FORGET_SECRETS = `
  delete from serverSecrets;
  delete from refreshTokens;
  delete from signIns;
  update users set passwordHash = null`;

const storeOf = async storage => {
  const texts = await storage.getMany(await storage.getKeysUnder(''));
  return JSON.stringify(texts, null, 2);
};

const withExampleLinks = (text, tokens) =>
  tokens.reduce(
    (sofar, token, at) =>
      sofar.replaceAll(token, `example-link-${at + 1}`.padEnd(32, '-')),
    text,
  );

const folder = inProject(`tests/stored/${VERSION}`);
if (existsSync(folder)) {
  console.error(
    `${VERSION} is pinned. If it is unreleased, remove its folder first.`,
  );
  process.exit(1);
}

mock.timers.enable({apis: ['Date'], now: new Date('2026-06-01T09:00:00Z')});
const server = await startServer({
  PUBLIC_URL: 'https://quotes.example.com',
  DATABASE_URL: undefined,
});
const scratch = await mkdtemp(join(tmpdir(), 'tiling-pin-'));
// PostgreSQL may run as another user, who must reach its folder.
await chmod(scratch, 0o711);
let postgres;
try {
  const owner = await server.signUp('owner@example.com');
  await addMember(server, owner);
  const {memberId} = await addMember(server, owner);
  await bodyOf(owner.request('DELETE', `/members/${memberId}`));
  let count = 0;
  const newId = () => `id-${++count}`;
  const device = await openDevice(remoteFor(server.url, owner.account), {
    newId,
  });
  const pictures = join(scratch, 'pictures');
  await mkdir(pictures);
  // Moving the clock forward expires the token, so sign in again.
  const signIn = () => signedInAgain(server, owner);
  await addStoredJobs({
    businessId: owner.businessId,
    device,
    newId,
    scratch,
    signIn,
    setDay: day => mock.timers.setTime(Date.parse(`${day}T09:00:00Z`)),
    onPhone: async work => {
      const phone = await openPhone(server.url, (await signIn()).account, {
        folder: pictures,
        storage: device.storage,
      });
      await work(phone).finally(phone.close);
      await device.replica.catchUp();
    },
  });

  const db = new Sqlite(sqliteFileIn(server.dataDir));
  db.exec(FORGET_SECRETS);
  const tokens = db.prepare('select token from links').pluck().all();
  const {recordIndex, confirmed} = device.state();
  const figures = {
    device: figuresOf(recordIndex),
    server: figuresOf(confirmed),
  };
  postgres = startPostgres(join(scratch, 'postgres'));
  const databaseUrl = postgres.url;
  const files = {
    'sqlite.sql': sqliteDumpOf(db),
    'postgres.sql': await postgresDumpOf(db, {databaseUrl, dataDir: scratch}),
    'device.json': await storeOf(device.storage),
    'figures.json': JSON.stringify(figures, null, 2),
  };
  db.close();
  await mkdir(folder);
  for (const [name, text] of Object.entries(files)) {
    await writeFile(join(folder, name), withExampleLinks(text, tokens));
  }
  await cp(pictures, join(folder, 'pictures'), {recursive: true});
  for (const pathIn of [photosIn, deletedAccountListIn]) {
    await cp(pathIn(server.dataDir), pathIn(join(folder, 'data')), {
      recursive: true,
    });
  }
  console.log(`Pinned in tests/stored/${VERSION}`);
} finally {
  postgres?.stop();
  await server.stop();
  await rm(scratch, {recursive: true});
}
