// Each folder here holds what one release wrote, and is never edited. Every
// later release must open all of it, and show the same figures.
import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {cp, readFile} from 'node:fs/promises';
import {test} from 'node:test';
import Sqlite from 'better-sqlite3';

import {documentHtml, printableOf, recordIn} from '../../core/index.js';
import {sqliteFileIn} from '../../server/database/open.js';
import {photosIn} from '../../server/photos/pictureFiles.js';
import {
  askForLink,
  bodyOf,
  clientOf,
  freshSite,
  serverFor,
} from '../../server/testing/index.js';
import {createMemoryStorage} from '../../src/services/sync/memoryStorage.js';
import {openDevice, remoteFor} from '../sync/testing/device.js';
import {figuresOf, TODAY} from './testing/figures.js';

const RELEASES = readdirSync(new URL('.', import.meta.url)).filter(name =>
  /^\d/.test(name),
);

// A later release may add fields, and must lose none.
const assertHolds = (books, {type, id, fields}) => {
  const record = recordIn(books, type, id);
  assert.deepEqual({...record, ...JSON.parse(fields)}, record, `${type} ${id}`);
};

for (const release of RELEASES) {
  const pathOf = name => new URL(`${release}/${name}`, import.meta.url);
  const textOf = name => readFile(pathOf(name), 'utf8');
  const figures = JSON.parse(await textOf('figures.json'));
  const stored = JSON.parse(await textOf('device.json'));

  const openStore = async remote => {
    const storage = createMemoryStorage();
    await storage.setMany(stored);
    return openDevice(remote, {storage});
  };

  const openServer = async t => {
    const {env, remove} = await freshSite({DATABASE_URL: undefined});
    const db = new Sqlite(sqliteFileIn(env.DATA_DIR));
    db.exec(await textOf('server.sql'));
    const rows = db.prepare('select * from records where removed = 0').all();
    db.close();
    await cp(pathOf('photos'), photosIn(env.DATA_DIR), {recursive: true});
    const server = await serverFor(t, env);
    t.after(remove);
    const token = await askForLink(server, 'owner@example.com');
    const account = await bodyOf(
      server.stranger.post('/auth/magic-link/verify', {token}),
    );
    const remote = remoteFor(server.url, account);
    return {rows, remote, owner: clientOf(server.url, account)};
  };

  test(`a device store of ${release} opens whole, with its queue and its past job`, async () => {
    const device = await openStore();
    const titles = () => device.all('job').map(({title}) => title);
    assert.deepEqual(titles(), ['Family bathroom', 'Kitchen floor']);
    await device.replica.catchUp();
    assert.equal(titles()[0], 'Hall floor');

    const {books, confirmed, queue} = device.state();
    const under = section =>
      Object.entries(stored).filter(([key]) => key.startsWith(`${section}/`));
    for (const [key, fields] of under('record')) {
      const [type, id] = key.split('/').slice(-2);
      assertHolds(confirmed, {type, id, fields});
    }
    assert.equal(queue.length, under('queue').length);
    assert.equal(queue.filter(({kind}) => kind === 'send').length, 1);
    assert.deepEqual(figuresOf(books), figures.device);
    for (const type of ['quote', 'invoice']) {
      for (const {id, number} of device.all(type)) {
        const html = documentHtml(printableOf(books, type, id, TODAY), {});
        assert.ok(html.includes(number), `${number} prints`);
      }
    }
  });

  test(`a database of ${release} opens whole, with its links and pictures`, async t => {
    const {rows, remote, owner} = await openServer(t);
    const device = await openDevice(remote);
    await device.sync();
    const {books} = device.state();
    rows.forEach(row => assertHolds(books, row));
    assert.deepEqual(figuresOf(books), figures.server);
    for (const sent of [...device.all('quote'), ...device.all('invoice')]) {
      const page = await bodyOf(owner.get(new URL(sent.link).pathname));
      assert.ok(page.includes(sent.number), `${sent.number} has its page`);
    }
    for (const path of ['logo', 'photo', 'photo?size=thumbnail']) {
      await bodyOf(owner.get(`/photos/${path}`));
    }
  });

  test(`work that ${release} queued reaches the server as it was frozen`, async t => {
    const {remote, owner} = await openServer(t);
    // The queued quote must keep the details that stood when it was frozen.
    await owner.change('business', owner.businessId, {
      bankDetails: 'A later bank',
      terms: 'Later terms.',
    });
    const device = await openStore(remote);
    const {id, frozen} = device.all('quote').at(-1);
    await device.sync();
    const {queue, refusals, confirmed} = device.state();
    assert.deepEqual([queue, refusals], [[], []]);
    assert.deepEqual(figuresOf(confirmed), figures.device);
    assert.deepEqual(recordIn(confirmed, 'quote', id).frozen, frozen);
  });
}
