// On one bar of signal, records make slow progress, and none of it is lost when the signal goes.
import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {test} from 'node:test';

import {withBackupFolder} from '../../server/testing/backups.js';
import {bodyOf} from '../../server/testing/index.js';
import {isTimeOut} from '../../src/services/sync/silence.js';
import {syncRound} from '../../src/services/sync/syncRound.js';
import {apiFor, openDevice, remoteFor} from './testing/device.js';
import {weakSignalTo} from './testing/weakSignal.js';

// Text that gzip cannot do much with.
const noise = (seed, length) =>
  createHash('shake256', {outputLength: length / 2})
    .update(String(seed))
    .digest('hex');

const customers = (count, name = 'Ann') =>
  Array.from({length: count}, (_, at) => ({
    type: 'customer',
    recordId: `${name}${at}`,
    fields: {name: `${name} ${at}`, notes: noise(name + at, 600)},
  }));

const setUp = async (t, kbitPerSecond) => {
  const site = await withBackupFolder(t);
  const {server, owner} = site;
  const link = weakSignalTo(server, t, kbitPerSecond);
  const connect = () => remoteFor(server.url, owner.account, link.adapter);
  let remote = connect();
  const phone = await openDevice(remote);
  const shown = [];
  return {
    ...site,
    link,
    phone,
    shown,
    sync: () =>
      syncRound(phone.replica, remote, {onProgress: step => shown.push(step)}),
    restart: async () => {
      remote = connect();
      await phone.restart();
    },
  };
};

const to = (link, path) => link.requests.filter(({url}) => url === path);

const assertRising = shown =>
  shown.slice(1).forEach(({done}, at) => assert.ok(done >= shown[at].done));

test('a request ends after 15 s of silence, and not while its reply is coming', async t => {
  const {server, owner, link} = await setUp(t);
  await owner.commit(customers(300));
  const api = apiFor(server.url, owner.account, link.adapter);
  assert.equal((await api.get('/sync/pull')).data.records.length, 301);
  link.failAfter(0, 'hang');
  await assert.rejects(api.get('/sync/pull'), isTimeOut);
  const [slow, silent] = link.requests;
  assert.ok(slow.ms > 30_000);
  assert.equal(silent.ms, 15_000);
});

test('a first sync shows its progress, and carries on after a restart', async t => {
  const {owner, link, phone, shown, sync, restart} = await setUp(t);
  await owner.commit(customers(500));
  link.failAfter(3, 'hang');
  await assert.rejects(sync(), isTimeOut);
  const held = shown.at(-1).done;
  await restart();
  assert.equal(phone.all('customer').length + 1, held);
  await sync();
  assert.equal(phone.all('customer').length, 500);
  assert.ok(
    shown.at(-1).done > held && shown.every(({total}) => total === 501),
  );
  assertRising(shown);
});

test('a queue of 700 leaves with no time-out', async t => {
  const {owner, link, phone, shown, sync} = await setUp(t);
  await sync();
  await phone.replica.commit(customers(700));
  await sync();
  assert.equal((await owner.records('customer')).length, 700);
  assert.deepEqual(phone.state().queue, []);
  assert.ok(link.requests.every(({isAnswered}) => isAnswered));
  assert.ok(shown.length > 10 && shown.every(({total}) => total === 700));
  assertRising(shown);
});

test('what was answered is not sent again after a restart, and a refusal among it is kept', async t => {
  const {owner, link, phone, shown, sync, restart} = await setUp(t);
  await sync();
  const jobId = await phone.addJob();
  const quoteId = await phone.add('quote', {
    jobId,
    lines: [{id: 'l', description: 'Tiling', qty: 1, unitPrice: 10}],
  });
  await sync();
  // Another phone sends the draft, so it can no longer be removed.
  await owner.send('quote', quoteId);
  await phone.replica.commit([
    {type: 'quote', recordId: quoteId, remove: true},
    ...customers(200),
  ]);
  link.failAfter(3, 'loseReply');
  await assert.rejects(sync(), /Network Error/);
  const {done} = shown.at(-1);

  await restart();
  shown.length = 0;
  link.failAfter(0, 'drop', ({url}) => url === '/sync/pull');
  await assert.rejects(sync(), /Network Error/);
  assert.deepEqual(shown[0], {step: 'sending', done, total: 201});

  await restart();
  link.requests.length = 0;
  const {answers, refused} = await sync();
  assert.deepEqual(
    refused.map(({body}) => body.recordId),
    [quoteId],
  );
  assert.deepEqual(to(link, '/sync/push'), []);
  assert.equal(answers.size, 201);
  assert.equal(phone.all('customer').length, 201);
  assert.deepEqual(phone.state().queue, []);
  assert.deepEqual(await phone.replica.checkpoints.readAnswers(), []);
});

test('batches grow on a quick connection, and shrink when it turns slow', async t => {
  const {owner, link, phone, sync} = await setUp(t, 20_000);
  await sync();
  await phone.replica.commit(customers(500));
  await sync();
  assert.equal(to(link, '/sync/push').length, 2);

  link.kbitPerSecond = 20;
  await phone.replica.commit(customers(300, 'Bob'));
  await assert.rejects(sync(), isTimeOut);
  assert.equal(link.requests.at(-1).ms, 15_000);
  await sync();
  assert.equal((await owner.records('customer')).length, 800);
});

test('a send, which cannot be divided, is given time to leave', async t => {
  const {owner, link, phone, sync} = await setUp(t);
  await sync();
  const lines = Array.from({length: 250}, (_, at) => ({
    id: `line${at}`,
    description: noise(at, 400),
    qty: 1,
    unitPrice: 10,
  }));
  const id = await phone.add('quote', {jobId: await phone.addJob(), lines});
  await phone.send('quote', id);
  await sync();
  assert.ok(to(link, `/quotes/${id}/send`)[0].ms > 15_000);
  assert.equal((await owner.records('quote'))[0].total, 2500);
});

test('a restore undoes what was answered, so it is sent again', async t => {
  const {owner, link, phone, sync, backUp, putBack} = await setUp(t);
  await sync();
  await backUp();
  await owner.add('customer', {name: 'Theirs'});
  await phone.replica.commit(customers(100));
  link.failAfter(2, 'drop');
  await assert.rejects(sync(), /Network Error/);
  await putBack();
  await sync();
  assert.equal((await owner.records('customer')).length, 100);
});

test('offering records to a restored server carries on, unless it is restored again', async t => {
  const {owner, link, phone, shown, sync, restart, backUp, putBack} =
    await setUp(t);
  await sync();
  await backUp();
  await phone.replica.commit(customers(200));
  await sync();
  const breakOff = async () => {
    await restart();
    shown.length = 0;
    link.failAfter(2, 'drop', ({url}) => url === '/sync/recover');
    await assert.rejects(sync(), /Network Error/);
    return [shown[0].done, shown.at(-1).done];
  };

  await putBack();
  const [, reached] = await breakOff();
  assert.ok(reached > 0);
  assert.equal((await breakOff())[0], reached);
  await putBack();
  assert.equal((await breakOff())[0], 0);
  await sync();
  assert.equal((await owner.records('customer')).length, 200);
});

test('a page holds about the bytes asked for, and always one record', async t => {
  const {owner} = await withBackupFolder(t);
  await owner.commit(customers(20));
  const first = await bodyOf(owner.get('/sync/pull?bytes=1'));
  assert.deepEqual(
    [first.records.length, first.progress],
    [1, {done: 1, total: 21}],
  );
  const next = await bodyOf(
    owner.get(`/sync/pull?bytes=1000&since=${first.cursor}`),
  );
  assert.deepEqual(next.progress, {done: 3, total: 21});
  assert.equal((await owner.get('/sync/pull?bytes=0')).status, 400);
});
