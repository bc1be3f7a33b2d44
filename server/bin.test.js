// The real command, as its own process.
import assert from 'node:assert/strict';
import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {setTimeout as delay} from 'node:timers/promises';
import {startServerProcess} from '../e2e/support/serverProcess.js';
import {openDatabase} from './database/open.js';
import {readSettings} from './settings.js';
import {
  addDraft,
  bodyOf,
  clientOf,
  freshSite,
  onPostgres,
  plainPicture,
  runBin,
  serverFor,
  signUpAt,
  startPost,
} from './testing/index.js';
import {VERSION} from './version.js';

const siteFor = async t => {
  const site = await freshSite();
  t.after(site.remove);
  return site;
};

const assertOneLine = ({code, stderr}, words) => {
  assert.equal(code, 1);
  assert.match(stderr, words);
  assert.equal(stderr.trim().split('\n').length, 1);
};

// No database is named here, so once is enough.
if (!onPostgres) {
  test('it has --help and --version, and names a command that it does not know', async () => {
    assert.match(
      (await runBin(['--help'], {})).stdout,
      /^Usage: .*PORT.*DATA_DIR/s,
    );
    assert.equal((await runBin(['--version'], {})).stdout.trim(), VERSION);
    assertOneLine(await runBin(['begin'], {}), /"begin" is not a command/);
    assertOneLine(await runBin(['backup'], {}), /Name one folder/);
    assertOneLine(
      await runBin([], {PORT: 'eighty'}),
      /^PORT must be a whole number/,
    );
  });
}

test('a busy port gets a plain message', async t => {
  const {url, env} = await serverFor(t);
  const {port} = new URL(url);
  assertOneLine(
    await runBin([], {...env, PORT: port}),
    new RegExp(`^Port ${port} is already in use`),
  );
});

test('a database from a newer release is refused untouched', async t => {
  const {env} = await siteFor(t);
  const db = await openDatabase(readSettings(env));
  await db
    .insertInto('kysely_migration')
    .values({name: '9999-later', timestamp: new Date().toISOString()})
    .execute();
  await db.destroy();
  const files = async () =>
    Promise.all(
      (await readdir(env.DATA_DIR)).map(name =>
        readFile(join(env.DATA_DIR, name)),
      ),
    );
  const before = await files();
  assertOneLine(await runBin([], env), /newer release.*untouched/);
  assert.deepEqual(await files(), before);
});

test('kill -9 in mid-push loses nothing acknowledged, and keeps no half of a push', async t => {
  const BATCH = 200;
  const server = await startServerProcess();
  t.after(server.stop);
  const tiler = await signUpAt(server.url);
  const batch = name =>
    Array.from({length: BATCH}, (_, at) => ({
      id: `${name}-${at}`,
      type: 'customer',
      recordId: `${name}-${at}`,
      fields: {name},
    }));
  const [tried, acknowledged] = [[], []];
  const pushUntilKilled = async () => {
    for (;;) {
      const name = `batch${tried.length}`;
      tried.push(name);
      await tiler.commit(batch(name));
      acknowledged.push(name);
    }
  };
  const keptOf = async () => {
    const kept = (await tiler.records('customer')).map(({name}) => name);
    return tried.map(name => [name, kept.filter(each => each === name).length]);
  };

  for (const lateBy of [3, 17]) {
    const enough = acknowledged.length + 3;
    const phones = Promise.allSettled([1, 2, 3].map(pushUntilKilled));
    while (acknowledged.length < enough) {
      await delay(1);
    }
    await delay(lateBy);
    await server.halt('SIGKILL');
    await phones;
    await server.resume();
    for (const [name, count] of await keptOf()) {
      assert.ok(
        count === BATCH || (count === 0 && !acknowledged.includes(name)),
        `${name} has ${count}`,
      );
    }
  }
  assert.ok(tried.length > acknowledged.length);
  for (const name of tried) {
    await tiler.commit(batch(name));
  }
  assert.deepEqual(
    await keptOf(),
    tried.map(name => [name, BATCH]),
  );
});

test('a stop lets the request under way finish, and closes the database', async () => {
  const server = await startServerProcess();
  const tiler = await signUpAt(server.url);
  const finish = await startPost(`${server.url}/sync/push`, tiler.token);
  const halted = server.halt('SIGINT');
  await delay(100);
  const late = {
    id: 'late',
    type: 'customer',
    recordId: 'ann',
    fields: {name: 'Ann'},
  };
  assert.deepEqual(await bodyOf(finish({changes: [late]})), {
    results: [{id: 'late', status: 200}],
  });
  await halted;
  assert.deepEqual(await readdir(server.dataDir), [
    'departures.txt',
    ...(onPostgres ? [] : ['records.sqlite']),
  ]);
  await server.stop();
});

if (onPostgres) {
  test('two processes on one PostgreSQL share tokens, numbers, photos and limits', async t => {
    const site = await freshSite();
    const servers = await Promise.all(
      [1, 2].map(() =>
        startServerProcess({...site.env, UNLIMITED_ADDRESSES: ''}),
      ),
    );
    t.after(async () => {
      await Promise.all(servers.map(({stop}) => stop()));
      await site.remove();
    });
    const {account} = await signUpAt(servers[0].url);
    const phones = servers.map(({url}) => clientOf(url, account));

    const numbers = await Promise.all(
      Array.from({length: 20}, async (_, at) => {
        const id = await addDraft(phones[at % 2], 'quote');
        const [one, other] = await Promise.all(
          phones.map(phone => phone.send('quote', id)),
        );
        assert.deepEqual(one, other);
        return Number(one.number.slice(2));
      }),
    );
    assert.deepEqual(
      numbers.sort((a, b) => a - b),
      Array.from({length: 20}, (_, at) => at + 1),
    );
    assert.deepEqual(await phones[0].pull(), await phones[1].pull());
    const {id} = await bodyOf(
      phones[0].upload(await plainPicture().png().toBuffer()),
    );
    await bodyOf(phones[1].get(`/photos/${id}`));

    const asked = await Promise.all(
      Array.from({length: 10}, (_, at) =>
        phones[at % 2].post('/auth/magic-link', {email: account.email}),
      ),
    );
    assert.deepEqual(asked.map(({status}) => status).sort(), [
      ...Array(5).fill(200),
      ...Array(5).fill(429),
    ]);
    await phones[0].post('/auth/login');
    const {headers} = await phones[1].post('/auth/login');
    assert.equal(headers.get('x-ratelimit-remaining'), '298');
  });
}
