// What was removed after the backup stays removed, and takes no newer work with it.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {byKey, offer, withBackupFolder} from '../testing/backups.js';
import {
  addDraft,
  addJob,
  addMember,
  assertRefused,
  bodyOf,
  plainPicture,
  recordOf,
} from '../testing/index.js';

const jpeg = await plainPicture().jpeg().toBuffer();

const remove = (client, type, recordId) =>
  client.commit([{type, recordId, remove: true}]);

const addFullJob = async client => {
  const jobId = await addJob(client);
  await addDraft(client, 'quote', jobId);
  await client.add('move', {jobId, to: 'lost'});
  const {id: photoId} = await bodyOf(client.upload(jpeg, {jobId}));
  return {...(await recordOf(client, 'job', jobId)), photoId};
};

test('a removal holds whichever phone comes first, for records older and newer than the backup', async t => {
  const {owner, backUp, putBack} = await withBackupFolder(t);
  await addJob(owner);
  const older = await addFullJob(owner);
  await backUp();
  const newer = await addFullJob(owner);
  const behind = await owner.pull();
  for (const {id, customerId} of [older, newer]) {
    await remove(owner, 'job', id);
    await remove(owner, 'customer', customerId);
  }
  const ahead = await owner.pull();

  for (const phones of [
    [ahead, behind],
    [behind, ahead],
  ]) {
    await putBack();
    for (const held of [...phones, ...phones]) {
      await offer(owner, held);
    }
    assert.deepEqual(byKey(await owner.pull()), byKey(ahead));
    await assertRefused(owner.get(`/photos/${older.photoId}`), 404);
  }
  // An edit still queued on the phone that was behind wins, as it always does.
  await owner.change('job', newer.id, {notes: 'Rang back'});
  assert.equal((await recordOf(owner, 'job', newer.id)).title, 'Bathroom');
});

test("a job's removal takes its photos' files, though the phone names no photo", async t => {
  const {owner, backUp, putBack} = await withBackupFolder(t);
  const {id, photoId} = await addFullJob(owner);
  await backUp();
  await remove(owner, 'job', id);
  const {cursor} = await owner.pull();
  await putBack();
  await bodyOf(owner.get(`/photos/${photoId}`));
  await offer(owner, {cursor, records: [{type: 'job', id, removed: true}]});
  await assertRefused(owner.get(`/photos/${photoId}`), 404);
});

test('a removal from before the restore does not delete work done since', async t => {
  const {owner, backUp, putBack} = await withBackupFolder(t);
  const jobId = await addJob(owner);
  await backUp();
  await remove(owner, 'job', jobId);
  const held = await owner.pull();
  await putBack();
  const quoteId = await addDraft(owner, 'quote', jobId);
  await offer(owner, held);
  assert.ok(await recordOf(owner, 'job', jobId));
  assert.ok(await recordOf(owner, 'quote', quoteId));
});

test("a member's reported removals cannot delete a price, a sent document or a payment", async t => {
  const {server, owner, backUp, putBack} = await withBackupFolder(t);
  const member = await addMember(server, owner);
  const trade = async () => {
    await owner.add('material', {name: 'Grout'});
    const jobId = await addJob(owner);
    const invoiceId = await addDraft(owner, 'invoice', jobId);
    await owner.send('invoice', invoiceId);
    const payment = {jobId, invoiceId, amount: 100, paidOn: '2026-10-02'};
    await owner.add('payment', payment);
  };
  await trade();
  await backUp();
  await trade();
  const held = await owner.pull();
  await putBack();

  await offer(member, {
    cursor: held.cursor.replace(/\d+$/, '9'.repeat(15)),
    records: held.records.map(({type, id}) => ({type, id, removed: true})),
  });
  await offer(owner, held);
  assert.deepEqual(
    Object.keys(byKey(await owner.pull())).sort(),
    Object.keys(byKey(held)).sort(),
  );
});
