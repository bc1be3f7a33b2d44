import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sentDocumentOf} from '../../core/records/index.js';
import {findLink} from '../records/links.js';
import {byKey, offer, withBackupFolder} from '../testing/backups.js';
import {
  addDraft,
  addJob,
  addMember,
  assertRefused,
  bodyOf,
  plainPicture,
  recordOf,
  TILES,
} from '../testing/index.js';

const jpeg = await plainPicture().jpeg().toBuffer();

test("a database that was put back by hand is noticed from the owner's cursor", async t => {
  const {server, owner} = await withBackupFolder(t);
  const member = await addMember(server, owner);
  const {cursor: earlier} = await owner.pull();
  await addJob(owner);
  const held = await owner.pull();
  const counter = Number(earlier.split('.')[1]);
  await server.app.db
    .deleteFrom('records')
    .where('version', '>', counter)
    .execute();
  await server.app.db.updateTable('businesses').set({counter}).execute();

  const pullAs = client => client.get(`/sync/pull?since=${held.cursor}`);
  await assertRefused(pullAs(member), 503, /owner's phone/);
  await assertRefused(pullAs(owner), 412);
  await assertRefused(pullAs(member), 412);
  await offer(member, held);
  assert.deepEqual(byKey(await owner.pull()), byKey(held));
});

test('a phone gives back all that was lost, with its numbers, links and order', async t => {
  const {server, owner, backUp, putBack} = await withBackupFolder(t);
  const jobId = await addJob(owner);
  const quoteId = await addDraft(owner, 'quote', jobId);
  await backUp();

  await owner.change('business', owner.businessId, {
    bankDetails: 'Passing bank',
  });
  await owner.change('job', jobId, {
    notes: 'Dog in the kitchen',
    customerId: await owner.add('customer', {
      name: 'Bea Example',
      phone: '07700900456',
    }),
  });
  await owner.change('quote', quoteId, {
    lines: [
      {id: TILES.id, remove: true},
      {...TILES, id: 'slate'},
    ],
  });
  const {link} = await owner.send('quote', quoteId, {id: 'first'});
  await owner.change('business', owner.businessId, {
    bankDetails: 'Current bank',
  });
  const revisionId = await owner.add('quote', {
    jobId,
    revisionOf: quoteId,
    lines: [TILES],
  });
  await owner.send('quote', revisionId);
  await owner.add('decision', {
    jobId,
    quoteId: revisionId,
    outcome: 'accepted',
  });
  const invoiceId = await addDraft(owner, 'invoice');
  await owner.send('invoice', invoiceId);
  await owner.add('payment', {
    jobId: (await recordOf(owner, 'invoice', invoiceId)).jobId,
    invoiceId,
    amount: 100,
    paidOn: '2026-10-02',
  });
  await bodyOf(owner.upload(jpeg, {jobId}));
  const held = await owner.pull();

  await putBack();
  for (let attempt = 0; attempt < 2; attempt++) {
    const {results, missingPictures} = await offer(owner, held);
    assert.deepEqual(
      [results.filter(({status}) => status !== 200), missingPictures],
      [[], []],
    );
    assert.deepEqual(byKey(await owner.pull()), byKey(held));
  }
  assert.equal(
    (await findLink(server.app.db, link.split('/').at(-1))).recordId,
    quoteId,
  );
  assert.equal(
    (await owner.send('quote', await addDraft(owner, 'quote'))).number,
    'Q-0002',
  );
});

test('the newer copy wins, whichever phone comes first, and a retaken number gives way', async t => {
  const {owner, backUp, putBack} = await withBackupFolder(t);
  const [jobId, otherId] = [await addJob(owner), await addJob(owner)];
  await backUp();
  await owner.change('job', jobId, {title: 'Older'});
  const behind = await owner.pull();
  await owner.change('job', jobId, {title: 'Newer'});
  await owner.change('job', otherId, {title: 'Before the restore'});
  const quoteIds = [
    await addDraft(owner, 'quote', jobId),
    await addDraft(owner, 'quote', otherId),
  ];
  for (const id of quoteIds) {
    await owner.send('quote', id);
  }
  const ahead = await owner.pull();

  await putBack();
  await offer(owner, behind);
  await owner.change('job', otherId, {title: 'Since the restore'});
  assert.equal(
    (await owner.send('quote', await addDraft(owner, 'quote'))).number,
    'Q-0001',
  );
  await offer(owner, ahead);
  await offer(owner, behind);

  const read = (type, ids) =>
    Promise.all(ids.map(id => recordOf(owner, type, id)));
  assert.deepEqual(
    (await read('job', [jobId, otherId])).map(({title}) => title),
    ['Newer', 'Since the restore'],
  );
  assert.deepEqual(
    (await read('quote', quoteIds)).map(({number, formerNumber}) => [
      number,
      formerNumber,
    ]),
    [
      ['Q-0003', 'Q-0001'],
      ['Q-0002', null],
    ],
  );
});

test("recovery gives a member no say over the owner's records", async t => {
  const {server, owner, backUp, putBack} = await withBackupFolder(t);
  const member = await addMember(server, owner);
  await backUp();
  await owner.change('business', owner.businessId, {
    bankDetails: 'Current bank',
  });
  const id = await addDraft(member, 'invoice');
  await member.send('invoice', id);
  const held = await member.pull();
  await assertRefused(
    member.post('/sync/recover', {cursor: held.cursor, records: []}),
    409,
  );

  await putBack();
  const {results} = await offer(
    member,
    JSON.parse(JSON.stringify(held).replaceAll('Current bank', 'My own bank')),
  );
  assert.equal(results.find(({type}) => type === 'business').status, 403);
  const invoice = await recordOf(owner, 'invoice', id);
  assert.deepEqual(
    [invoice.number, sentDocumentOf(invoice).business.bankDetails],
    ['INV-0001', 'First bank'],
  );
  await offer(owner, held);
  assert.equal(
    (await owner.records('business'))[0].bankDetails,
    'Current bank',
  );
});
