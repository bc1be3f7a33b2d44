import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {LIMITS} from '../limits.js';
import {
  addDraft,
  addJob,
  assertRefused,
  bodyOf,
  recordOf,
  startServer,
} from '../testing/index.js';

const server = await startServer();
after(server.stop);

const customers = (count, prefix = 'c', fields = {}) =>
  Array.from({length: count}, (_, at) => ({
    type: 'customer',
    recordId: `${prefix}${at}`,
    fields: {name: 'Ann Example', ...fields},
  }));

const postZipped = (client, bytes) =>
  client.request('POST', '/sync/push', bytes, {
    'content-type': 'application/json',
    'content-encoding': 'gzip',
  });

test('one refusal holds up no other, and a change sees those before it', async () => {
  const tiler = await server.signUp();
  const results = await tiler.push([
    {
      type: 'customer',
      recordId: 'bea',
      fields: {name: 'Bea Example', email: 'bea@'},
    },
    {type: 'customer', recordId: 'ann', fields: {name: 'Ann Example'}},
    {type: 'ladder', recordId: 'l', fields: {}},
    {type: 'job', recordId: 'hall', fields: {title: 'Hall', customerId: 'ann'}},
    {
      type: 'job',
      recordId: 'porch',
      fields: {title: 'Porch', customerId: 'bea'},
    },
  ]);
  assert.deepEqual(
    results.map(({status, message}) => [status, message?.split(':')[0]]),
    [
      [400, 'email'],
      [200, undefined],
      [400, 'type'],
      [200, undefined],
      [400, 'customerId'],
    ],
  );
});

test('a repeated change does nothing, in a later push or the same one', async () => {
  const tiler = await server.signUp();
  const naming = (id, name) => ({
    id,
    type: 'customer',
    recordId: 'ann',
    fields: {name},
  });
  await tiler.commit([
    naming('first', 'Ann'),
    naming('second', 'Anne'),
    naming('first', 'Ann'),
  ]);
  const {cursor} = await tiler.pull();
  await tiler.commit([naming('first', 'Ann')]);
  assert.deepEqual(await tiler.pull(cursor), {
    records: [],
    cursor,
    more: false,
  });
  assert.equal((await recordOf(tiler, 'customer', 'ann')).name, 'Anne');
});

test('two businesses can use the same ids', async () => {
  const pair = [await server.signUp(), await server.signUp()];
  for (const {commit, email} of pair) {
    await commit([
      {id: 'same', type: 'customer', recordId: 'ann', fields: {name: email}},
    ]);
  }
  for (const tiler of pair) {
    assert.deepEqual(
      (await tiler.records('customer')).map(({name}) => name),
      [tiler.email],
    );
  }
});

test('pull hides what a removed record held, and work that raced with the removal brings it back', async () => {
  const tiler = await server.signUp();
  const jobId = await addJob(tiler, {notes: 'Key under the mat'});
  const quoteId = await addDraft(tiler, 'quote', jobId);
  const {cursor} = await tiler.pull();
  await tiler.commit([{type: 'job', recordId: jobId, remove: true}]);
  assert.deepEqual((await tiler.pull(cursor)).records, [
    {type: 'quote', id: quoteId, removed: true},
    {type: 'job', id: jobId, removed: true},
  ]);
  await addDraft(tiler, 'invoice', jobId);
  assert.equal(
    (await recordOf(tiler, 'job', jobId)).notes,
    'Key under the mat',
  );
});

test('text comes back exactly as it went', async () => {
  const tiler = await server.signUp();
  const notes =
    'Zoë \'); drop table records; -- "\\ \u0000 \u2028 \ud83d 🧱 </script>';
  await tiler.add('customer', {name: 'Ann Example', notes}, 'ann');
  assert.equal((await recordOf(tiler, 'customer', 'ann')).notes, notes);
});

test('pages are bounded by count and by size, compressed, and miss nothing', async () => {
  const tiler = await server.signUp();
  for (const prefix of 'abcde') {
    await tiler.commit(customers(500, prefix));
  }
  const first = await tiler.get('/sync/pull');
  assert.deepEqual([first.body.records.length, first.body.more], [2000, true]);
  assert.match(first.headers.get('content-encoding'), /gzip|br/);
  await tiler.change('customer', 'a0', {name: 'Changed between pages'});
  const rest = await tiler.pull(first.body.cursor);
  assert.equal(rest.records.length, 502);

  await tiler.commit(customers(300, 'long', {notes: 'n'.repeat(20_000)}));
  const {records, more} = await bodyOf(
    tiler.get(`/sync/pull?since=${rest.cursor}`),
  );
  assert.ok(more && JSON.stringify(records).length < LIMITS.pageBytes * 1.05);
  assert.equal((await tiler.pull(rest.cursor)).records.length, 300);
});

test('a push that makes more than a page leaves its records to pull', async () => {
  const tiler = await server.signUp();
  const jobIds = [];
  for (let count = 0; count < LIMITS.pageRecords / 100; count++) {
    const jobId = await addJob(tiler);
    await tiler.commit(
      Array.from({length: 101}, (_, at) => ({
        type: 'move',
        recordId: `m${count}-${at}`,
        fields: {jobId, to: 'lost'},
      })),
    );
    jobIds.push(jobId);
  }
  const pageAfterRemoving = async ids => {
    const {cursor} = await tiler.pull();
    const changes = ids.map(id => ({
      id,
      type: 'job',
      recordId: id,
      remove: true,
    }));
    const {results, page} = await bodyOf(
      tiler.post(`/sync/push?since=${cursor}`, {changes}),
    );
    assert.ok(results.every(({status}) => status === 200));
    return page;
  };
  assert.equal(
    (await pageAfterRemoving([await addJob(tiler)])).records.length,
    1,
  );
  assert.equal(await pageAfterRemoving(jobIds), undefined);
});

test('the page in a push’s reply is what a pull would give', async () => {
  const tiler = await server.signUp();
  const [kept, removed] = [await addJob(tiler), await addJob(tiler)];
  const {cursor} = await tiler.pull();
  const changes = [
    {id: 'a', type: 'job', recordId: kept, fields: {title: ' Porch '}},
    {id: 'b', type: 'job', recordId: removed, remove: true},
    {id: 'c', type: 'customer', recordId: 'new', fields: {name: 'Ann Example'}},
  ];
  const {page} = await bodyOf(
    tiler.post(`/sync/push?since=${cursor}`, {changes}),
  );
  const pulled = await tiler.pull(cursor);
  assert.equal(page.records.length, 3);
  assert.deepEqual(new Set(page.records), new Set(pulled.records));
  assert.equal(page.cursor, pulled.cursor);
});

test('a phone that follows the cursor misses nothing while others write', async () => {
  const tiler = await server.signUp();
  const writing = Promise.all(
    [...'abcdefgh'].map(async prefix => {
      for (const change of customers(15, prefix)) {
        await tiler.commit([change]);
      }
    }),
  );
  let isWriting = true;
  writing.finally(() => (isWriting = false));
  const seen = new Set();
  for (let cursor, isLast = false; !isLast;) {
    isLast = !isWriting;
    const page = await tiler.pull(cursor);
    page.records.forEach(({id}) => seen.add(id));
    cursor = page.cursor;
  }
  assert.equal(seen.size, 8 * 15 + 1);
});

test('push takes gzip, and refuses what is past a limit, zipped or not', async () => {
  const tiler = await server.signUp();
  const changes = count =>
    customers(count).map((change, at) => ({id: `x${at}`, ...change}));
  const {results} = await bodyOf(
    postZipped(tiler, gzipSync(JSON.stringify({changes: changes(500)}))),
  );
  assert.equal(results.filter(({status}) => status === 200).length, 500);

  await assertRefused(
    tiler.post('/sync/push', {changes: changes(501)}),
    400,
    /^changes: .*500/,
  );
  await assertRefused(
    postZipped(tiler, gzipSync(' '.repeat(LIMITS.recordsBodyBytes * 3))),
    413,
    /10 MB/,
  );
  await assertRefused(postZipped(tiler, Buffer.from('not gzip')), 400);
  await assertRefused(
    tiler.post('/auth/login', {email: 'a'.repeat(20_000)}),
    413,
    /16 kB/,
  );
  await assertRefused(tiler.get('/sync/pull?since=yesterday'), 400, /^since/);
});
