// The server goes back to an older backup, and the phones make it whole again.
import assert from 'node:assert/strict';
import {join} from 'node:path';
import {test} from 'node:test';

import {backup, restore} from '../../server/backup/commands.js';
import {
  signedInByLink,
  withBackupFolder,
} from '../../server/testing/backups.js';
import {startServer} from '../../server/testing/index.js';
import {openDevice, openTwoDevices, remoteFor} from './testing/device.js';

const LINE = {id: 'tiles', description: 'Tiles', qty: 11, unitPrice: 25};

test('phones give back what a restore lost, and its removals, before any new send', async t => {
  const server = await startServer({DATABASE_URL: ''});
  t.after(() => server.stop());
  const {account} = await server.signUp();
  const remote = remoteFor(server.url, account);
  const phone = await openDevice(remote);
  const sendQuote = async () => {
    const jobId = await phone.addJob();
    const id = await phone.add('quote', {jobId, lines: [LINE]});
    await phone.send('quote', id);
    return id;
  };
  await phone.sync();
  await sendQuote();
  const droppedId = await phone.addJob();
  await phone.sync();
  const folder = join(server.dataDir, 'backup');
  await backup(server.app.settings, folder);

  const lostId = await sendQuote();
  await phone.replica.commit([
    {type: 'job', recordId: droppedId, remove: true},
  ]);
  await phone.sync();
  await phone.restart();
  const {jobId, link} = phone.get('quote', lostId);
  await restore(server.app.settings, folder);
  assert.equal((await fetch(link)).status, 404);
  await phone.add('decision', {jobId, quoteId: lostId, outcome: 'accepted'});
  await sendQuote();
  await phone.sync();

  const newcomer = await openDevice(remote);
  await newcomer.sync();
  assert.deepEqual(
    newcomer.all('quote').map(({number}) => number),
    ['Q-0001', 'Q-0002', 'Q-0003'],
  );
  assert.equal(newcomer.get('quote', lostId).link, link);
  assert.equal(newcomer.get('job', droppedId), null);
  assert.equal(newcomer.all('decision').length, 1);
  assert.deepEqual(phone.state().refusals, []);
  assert.deepEqual(phone.all('quote'), newcomer.all('quote'));
});

test('a phone gives back an account made after the backup, and then its queue', async t => {
  const {server, backUp, loseDisk} = await withBackupFolder(t);
  await backUp();
  const tiler = await server.signUp();
  const phone = await openDevice(remoteFor(server.url, tiler.account));
  const jobId = await phone.addJob();
  await phone.sync();
  await phone.change('job', jobId, {notes: 'Typed with no signal.'});

  await loseDisk();
  await assert.rejects(phone.sync(), {status: 401});
  const back = await signedInByLink(server, tiler);
  const remote = remoteFor(server.url, back.account);
  await (await openDevice(remote, {storage: phone.storage})).sync();
  assert.deepEqual(
    (await back.records('job')).map(({id, notes}) => [id, notes]),
    [[jobId, 'Typed with no signal.']],
  );
});

test('an edit made since a restore does not bury the edits that the restore lost', async t => {
  const server = await startServer({DATABASE_URL: ''});
  t.after(() => server.stop());
  const {a, b} = await openTwoDevices(server);
  const jobId = await a.addJob();
  await a.sync();
  await b.sync();
  const folder = join(server.dataDir, 'backup');
  await backup(server.app.settings, folder);
  await a.change('job', jobId, {town: 'Leeds', siteAddress: 'Gate 1966'});
  await a.sync();

  await restore(server.app.settings, folder);
  await b.change('job', jobId, {title: 'Hall', siteAddress: 'Flat 2'});
  for (const phone of [b, a, b]) {
    await phone.sync();
  }
  const {title, town, siteAddress, clashes} = b.get('job', jobId);
  assert.deepEqual(
    [title, town, siteAddress, clashes.map(({value}) => value)],
    ['Hall', 'Leeds', 'Flat 2', ['Gate 1966']],
  );
});
