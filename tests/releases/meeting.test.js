// Phones update late, and so do servers.
import assert from 'node:assert/strict';
import {test} from 'node:test';

import {documentHtml} from '../../core/documents/index.js';
import {exampleAreas, zonesOf} from '../../core/geometry/index.js';
import {revisionEdit} from '../../core/quotes/index.js';
import {
  clashesIn,
  FORMAT,
  FORMAT_HEADER,
  withRecords,
} from '../../core/records/index.js';
import {quoteOrInvoicePrintable} from '../../core/sending/index.js';
import {startServer} from '../../server/testing/index.js';
import {createMemoryStorage} from '../../src/services/sync/memoryStorage.js';
import {createServerRemote} from '../../src/services/sync/serverRemote.js';
import {RELEASES} from '../stored/testing/releases.js';
import {
  apiFor,
  openDevice,
  openTwoDevices,
  remoteFor,
} from '../sync/testing/device.js';
import {importFirstRelease} from './testing/firstRelease.js';

const oldApp = await importFirstRelease('tests/sync/testing/device.js');
const oldServer = await importFirstRelease('server/testing/index.js');

const started = async (t, start = startServer, env = undefined) => {
  const server = await start(env);
  t.after(() => server.stop());
  return server;
};

const needsUpdate = side => error => {
  const {status, data} = error.response;
  assert.deepEqual([status, data.update], [503, side]);
  return true;
};

/** A 0.1.0 phone and one of today's, which both hold a job with a draft quote. */
const oldAndNew = async t => {
  const server = await started(t);
  const {a: today, client} = await openTwoDevices(server);
  const jobId = await today.addJob();
  const quoteId = await today.add('quote', {
    jobId,
    exclusions: 'Plumbing',
    lines: [
      {id: 'work', description: 'Tiling', unitPrice: 100, warranty: {years: 2}},
    ],
    startsOn: '2027-03-01',
  });
  await today.sync();
  const old = await oldApp.openDevice(
    oldApp.remoteFor(server.url, client.account),
  );
  await old.sync();
  const update = () =>
    openDevice(remoteFor(server.url, client.account), {storage: old.storage});
  return {today, old, update, jobId, quoteId};
};

test('a 0.1.0 app syncs on, and neither its edits nor its removals take unseen work', async t => {
  const {today, old, jobId} = await oldAndNew(t);
  await today.change('job', jobId, {
    siteAddress: 'Gate 1966',
    notes: '2 boxes left',
  });
  await today.sync();
  await old.change('job', jobId, {siteAddress: 'Flat 2'});
  await old.change('job', jobId, {notes: '12 box'});
  await old.change('job', jobId, {notes: '12 boxes left'});
  await old.replica.commit([{type: 'job', recordId: jobId, remove: true}]);
  await old.sync();
  await today.sync();
  const {siteAddress, notes, clashes} = today.get('job', jobId);
  assert.deepEqual(
    [siteAddress, notes, clashes.map(({value}) => value)],
    ['Flat 2', '2 boxes left\n12 boxes left', ['Gate 1966', '2 boxes left']],
  );
  assert.equal(old.get('job', jobId).notes, notes);
});

test('what a 0.1.0 app could get wrong waits, and goes through once it updates', async t => {
  const {today, old, update, quoteId} = await oldAndNew(t);
  await old.change('quote', quoteId, {scope: 'Tile the hal'});
  await old.change('quote', quoteId, {scope: 'Tile the hall'});
  await old.change('quote', quoteId, {exclusions: 'Painting'});
  await assert.rejects(old.sync(), needsUpdate('app'));
  assert.deepEqual([old.state().queue.length, old.state().refusals], [3, []]);

  await (await update()).sync();
  await today.sync();
  const {scope, exclusions} = today.get('quote', quoteId);
  assert.deepEqual([scope, exclusions], ['Tile the hall', 'Painting']);
  assert.deepEqual(clashesIn(today.state().recordIndex), []);
});

test('a 0.1.0 app’s send waits if its plan is of a room that it cannot measure', async t => {
  const {today, old, jobId, quoteId} = await oldAndNew(t);
  await today.add('area', {jobId, ...exampleAreas().bathroom});
  await today.sync();
  await old.sync();
  await old.send('quote', quoteId);
  await assert.rejects(old.sync(), needsUpdate('app'));
});

test('fields of a later release survive an edit, a send and a revision', async t => {
  const {today, quoteId} = await oldAndNew(t);
  await today.change('quote', quoteId, {lines: [{id: 'work', qty: 2}]});
  await today.send('quote', quoteId);
  await today.replica.commit([
    revisionEdit('quote', today.get('quote', quoteId), 'again'),
  ]);
  await today.sync();
  assert.deepEqual(
    today
      .all('quote')
      .map(({startsOn, lines}) => [startsOn, lines[0].warranty]),
    Array(2).fill(['2027-03-01', {years: 2}]),
  );
});

test('a 0.1.0 app’s send keeps the fields in a line that it does not know', async t => {
  const {today, old, quoteId} = await oldAndNew(t);
  await old.send('quote', quoteId);
  await old.sync();
  await today.sync();
  assert.deepEqual(
    today.all('quote').map(({number, lines}) => [number, lines[0].warranty]),
    [['Q-0001', {years: 2}]],
  );
});

test('a layout, a paper and a cut-out of a later release are drawn as ones that are known', async t => {
  const {today, quoteId} = await oldAndNew(t);
  const [{id, ...business}] = today.all('business');
  const fields = {...business, layout: 'gallery', paper: 'A5'};
  const recordIndex = withRecords(today.state().recordIndex, [
    {type: 'business', id, fields},
  ]);
  assert.match(
    documentHtml(
      quoteOrInvoicePrintable(recordIndex, 'quote', quoteId, '2027-01-11'),
      {},
    ),
    /Tiling/,
  );

  const {bathroom} = exampleAreas();
  const later = JSON.parse(
    JSON.stringify(bathroom).replace('"kind":"window"', '"kind":"porthole"'),
  );
  assert.notDeepEqual(later, bathroom);
  const areasOf = area => zonesOf(area).map(({areaM2}) => areaM2);
  assert.deepEqual(areasOf(later), areasOf(bathroom));
});

test('the queue waits for a 0.1.0 server, and goes through once that updates', async t => {
  const {env, remove} = await oldServer.freshSite();
  t.after(remove);
  const first = await oldServer.startServer(env);
  const {account} = await first.signUp();
  const old = await oldApp.openDevice(oldApp.remoteFor(first.url, account));
  await old.sync();
  const jobId = await old.addJob();
  await old.sync();

  const {storage} = old;
  const phone = await openDevice(remoteFor(first.url, account), {storage});
  await assert.rejects(phone.sync(), needsUpdate('server'));
  await phone.change('job', jobId, {
    title: 'Hall',
    reviewCustomerId: null,
    later: 1,
  });
  await assert.rejects(phone.sync(), needsUpdate('server'));
  await first.stop();

  const second = await started(t, startServer, env);
  const again = await openDevice(remoteFor(second.url, account), {storage});
  await again.sync();
  const {recordIndex, queue, refusals} = again.state();
  assert.deepEqual([queue, refusals, clashesIn(recordIndex)], [[], [], []]);
  assert.equal(again.get('job', jobId).title, 'Hall');
});

test('the queue of an app that names another format waits, and it is told which side to update', async t => {
  const server = await started(t);
  const {account} = await server.signUp();
  for (const [format, side] of [
    [FORMAT + 1, 'server'],
    [1, 'app'],
  ]) {
    const api = apiFor(server.url, account);
    api.defaults.headers.common[FORMAT_HEADER] = format;
    const phone = await openDevice(createServerRemote(api));
    await phone.add('customer', {name: 'Pat'});
    await assert.rejects(phone.sync(), needsUpdate(side));
    assert.equal(phone.state().queue.length, 1);
  }
});

test('a migration of the device’s store that is cut off at any write ends the same', async () => {
  const migrated = async failAt => {
    const storage = createMemoryStorage();
    await storage.setMany(RELEASES[0].stored);
    let writes = 0;
    const failing =
      name =>
      (...given) =>
        ++writes === failAt
          ? Promise.reject(new Error('Cut off'))
          : storage[name](...given);
    const names = ['setItem', 'setMany', 'removeMany'];
    const flaky = {
      ...storage,
      ...Object.fromEntries(names.map(name => [name, failing(name)])),
    };
    await openDevice(null, {storage: flaky}).catch(error =>
      assert.equal(error.message, 'Cut off'),
    );
    const wasCut = writes >= failAt;
    await openDevice(null, {storage});
    return {wasCut, pairs: await storage.getUnder([''])};
  };
  const whole = await migrated(Infinity);
  let failAt = 1;
  for (let run; (run = await migrated(failAt)).wasCut; failAt++) {
    assert.deepEqual(run.pairs, whole.pairs);
  }
  assert.ok(failAt > 4);
});
