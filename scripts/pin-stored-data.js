// Writes this release's device store and server database to tests/stored/<version>,
// which every later release must open whole.
import {existsSync} from 'node:fs';
import {cp, mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {mock} from 'node:test';
import Sqlite from 'better-sqlite3';
import {sqliteFileIn} from '../server/database/open.js';
import {photosIn} from '../server/photos/pictureFiles.js';
import {
  addMember,
  bodyOf,
  clientOf,
  PASSWORD,
  startServer,
} from '../server/testing/index.js';
import {VERSION} from '../server/version.js';
import {figuresOf} from '../tests/stored/testing/figures.js';
import {tellStory} from '../tests/stored/testing/story.js';
import {openDevice, remoteFor} from '../tests/sync/testing/device.js';
import {inProject} from './support/root.js';

const FORGET_SECRETS = `
  delete from serverSecrets;
  delete from refreshTokens;
  delete from signIns;
  update users set passwordHash = null`;

const dumpOf = db =>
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
const server = await startServer({PUBLIC_URL: 'https://quotes.example.com'});
try {
  const owner = await server.signUp('owner@example.com');
  await addMember(server, owner);
  let count = 0;
  const newId = () => `id-${++count}`;
  const device = await openDevice(remoteFor(server.url, owner.account), {
    newId,
  });
  await tellStory({
    businessId: owner.businessId,
    device,
    newId,
    setDay: day => mock.timers.setTime(Date.parse(`${day}T09:00:00Z`)),
    // A token does not outlast a move of the clock.
    upload: async (...parts) => {
      const login = {email: owner.email, password: PASSWORD};
      const account = await bodyOf(server.stranger.post('/auth/login', login));
      await bodyOf(clientOf(server.url, account).upload(...parts));
    },
  });

  const db = new Sqlite(sqliteFileIn(server.dataDir));
  db.exec(FORGET_SECRETS);
  const tokens = db.prepare('select token from links').pluck().all();
  const {books, confirmed} = device.state();
  const figures = {device: figuresOf(books), server: figuresOf(confirmed)};
  const files = {
    'server.sql': dumpOf(db),
    'device.json': await storeOf(device.storage),
    'figures.json': JSON.stringify(figures, null, 2),
  };
  db.close();
  await mkdir(folder);
  for (const [name, text] of Object.entries(files)) {
    await writeFile(join(folder, name), withExampleLinks(text, tokens));
  }
  await cp(photosIn(server.dataDir), photosIn(folder), {recursive: true});
  console.log(`Pinned in tests/stored/${VERSION}`);
} finally {
  await server.stop();
}
