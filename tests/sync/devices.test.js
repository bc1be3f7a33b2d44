// Two phones and the real server, one clash at a time.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';

import {jobStatus} from '../../core/jobs/index.js';
import {jobRecordsIn} from '../../core/records/index.js';
import {startServer} from '../../server/testing/index.js';
import {openDevice, remoteFor} from './testing/device.js';

const line = (id, unitPrice = 25) => ({
  id,
  description: id,
  qty: 11,
  unitPrice,
});
const lineIds = record => record.lines.map(({id}) => id);

let server;
before(async () => {
  server = await startServer();
});
after(() => server.stop());

/** Both phones hold one job with a draft quote, and have no signal from here. */
const twoPhones = async () => {
  const {account} = await server.signUp();
  const remote = remoteFor(server.url, account);
  const [a, b] = await Promise.all([openDevice(remote), openDevice(remote)]);
  await a.sync();
  await a.change('business', account.businessId, {
    vatRate: 20,
    vatNumber: 'GB0',
  });
  const jobId = await a.addJob();
  const quoteId = await a.add('quote', {jobId, lines: [line('tiles')]});
  await a.sync();
  await b.sync();
  return {a, b, jobId, quoteId, remote};
};

test('a sale made offline survives a restart and syncs with its tax', async () => {
  const {a, b, jobId} = await twoPhones();
  const invoiceId = await a.add('invoice', {jobId, lines: [line('tiles')]});
  await a.send('invoice', invoiceId);
  await a.add('payment', {jobId, invoiceId, amount: 330, paidOn: '2026-10-01'});
  await a.restart();
  assert.equal(a.get('invoice', invoiceId).number, 'INV-0001');
  await a.sync();
  await b.sync();
  assert.equal(b.get('invoice', invoiceId).total, 330);
  assert.equal(jobStatus(jobRecordsIn(b.state().recordIndex, jobId)), 'paid');
  assert.deepEqual(a.state().queue, []);
});

test('the later of two claims to one number gets the next, and is told', async () => {
  const {a, b, jobId, quoteId} = await twoPhones();
  const other = await b.add('quote', {jobId, lines: [line('grout')]});
  await a.send('quote', quoteId);
  const sendId = await b.send('quote', other);
  assert.equal(b.get('quote', other).number, 'Q-0001');
  await a.sync();
  assert.equal((await b.sync()).answers.get(sendId).renumbered, true);
  const {number, formerNumber} = b.get('quote', other);
  assert.deepEqual([number, formerNumber], ['Q-0002', 'Q-0001']);
});

for (const first of ['the send', 'the edits']) {
  test(`edits that race a send become one draft revision: ${first} first`, async () => {
    const {a, b, quoteId} = await twoPhones();
    await a.send('quote', quoteId);
    await b.change('quote', quoteId, {lines: [line('grout')]});
    await b.change('quote', quoteId, {lines: [line('trim')]});
    for (const phone of first === 'the send' ? [a, b, b, a] : [b, a, b]) {
      await phone.sync();
    }
    const [sent, revision, ...others] = a.all('quote');
    assert.deepEqual(lineIds(sent), ['tiles']);
    assert.deepEqual(lineIds(revision), ['tiles', 'grout', 'trim']);
    assert.deepEqual(
      [revision.revisionOf, revision.number],
      [quoteId, undefined],
    );
    assert.deepEqual([others, b.state().refusals], [[], []]);
  });
}

test('an acceptance follows the version that its phone sent', async () => {
  const {a, b, jobId, quoteId} = await twoPhones();
  await a.send('quote', quoteId);
  await b.change('quote', quoteId, {lines: [line('tiles', 30)]});
  await b.send('quote', quoteId);
  await b.add('decision', {jobId, quoteId, outcome: 'accepted'});
  await a.sync();
  await b.sync();
  const {number, total} = b.get('quote', b.all('decision')[0].quoteId);
  assert.deepEqual([number, total], ['Q-0001-2', 396]);
  assert.equal(b.all('quote').length, 2);
});

test('a refused change is put back, can still be read, and holds up no other', async () => {
  const {a, b, jobId, quoteId} = await twoPhones();
  await b.replica.commit([{type: 'job', recordId: jobId, remove: true}]);
  const kept = await b.add('customer', {name: 'Kept'});
  await a.send('quote', quoteId);
  await a.sync();
  await b.sync();
  await b.restart();
  assert.equal(b.get('job', jobId).title, 'Bathroom');
  assert.equal(b.get('customer', kept).name, 'Kept');
  assert.match(b.state().refusals[0].message, /Q-0001 has been sent/);
});

test('a full device says so, and shows nothing that it did not save', async () => {
  const {a, jobId} = await twoPhones();
  a.storage.setMany = () => Promise.reject(new Error('Disk full'));
  await assert.rejects(a.change('job', jobId, {title: 'Lost'}), /Disk full/);
  assert.equal(a.get('job', jobId).title, 'Bathroom');
});

test('a store from a newer release is refused untouched', async () => {
  const {a} = await twoPhones();
  await a.storage.setItem('format', '999');
  const everything = async () =>
    a.storage.getMany(await a.storage.getKeysUnder(''));
  const stored = await everything();
  await assert.rejects(a.restart(), /newer version/);
  assert.deepEqual(await everything(), stored);
});

test('500 jobs made offline are all there after a restart, and sync', async () => {
  const {a, b} = await twoPhones();
  for (let count = 1; count < 500; count++) {
    await a.addJob();
  }
  await a.restart();
  assert.equal(a.all('job').length, 500);
  await a.sync();
  await b.sync();
  assert.equal(b.all('job').length, 500);
});

test("two tabs on one store keep each other's work, and their numbers", async () => {
  const {a, jobId, quoteId, remote} = await twoPhones();
  const tab = await openDevice(remote, {storage: a.storage});
  await a.send('quote', quoteId);
  const other = await tab.add('quote', {jobId, lines: [line('grout')]});
  await tab.send('quote', other);
  assert.equal(tab.get('quote', other).number, 'Q-0002');
  await a.sync();
  await tab.sync();
  const numbers = device => device.all('quote').map(({number}) => number);
  assert.deepEqual([a, tab].map(numbers), Array(2).fill(['Q-0001', 'Q-0002']));
  assert.deepEqual(tab.state().queue, []);
});

test('a phone opens on its live jobs, takes edits, and then reads the past ones', async () => {
  const {a, jobId, remote} = await twoPhones();
  const lostId = await a.addJob();
  await a.add('move', {jobId: lostId, to: 'lost'});
  await a.sync();
  const nextYear = () => new Date(Date.now() + 365 * 86400000).toISOString();
  const later = await openDevice(remote, {storage: a.storage, now: nextYear});
  await later.sync();

  await later.restart();
  assert.deepEqual(
    later.all('job').map(({id}) => id),
    [jobId],
  );
  await later.change('job', jobId, {title: 'Typed meanwhile'});
  await later.replica.catchUp();
  assert.deepEqual(
    later.all('job').map(({title}) => title),
    ['Typed meanwhile', 'Bathroom'],
  );

  await later.add('quote', {jobId: lostId});
  await later.sync();
  await later.restart();
  assert.equal(later.all('job').length, 2);
});

test("a later release's fields and types are kept, and its removals honoured", async () => {
  const {a, jobId} = await twoPhones();
  const {cursor} = a.state();
  const stored = async () =>
    (await a.storage.getKeysUnder('record/')).filter(key =>
      key.includes('snag'),
    );
  const fields = {...a.get('job', jobId), colour: 'teal'};
  await a.replica.receive({
    cursor,
    more: false,
    records: [
      {type: 'job', id: jobId, fields},
      {type: 'snag', id: 's', fields: {jobId}},
    ],
  });
  await a.restart();
  await a.change('job', jobId, {title: 'Edited'});
  assert.equal(a.get('job', jobId).colour, 'teal');
  assert.deepEqual(Object.keys(a.state().queue[0].body.fields), [
    'title',
    'updatedAt',
  ]);
  assert.equal((await stored()).length, 1);
  await a.replica.receive({
    cursor,
    more: false,
    records: [{type: 'snag', id: 's', removed: true}],
  });
  assert.deepEqual(await stored(), []);
});
