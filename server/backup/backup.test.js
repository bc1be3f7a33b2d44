import assert from 'node:assert/strict';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {inRecoveryOrder} from '../../core/index.js';
import {findLink} from '../records/links.js';
import {readSettings} from '../settings.js';
import {
  addDraft,
  addJob,
  addMember,
  assertRefused,
  bodyOf,
  clientOf,
  documentIn,
  onPostgres,
  PASSWORD,
  plainPicture,
  recordOf,
  runBin,
  serverFor,
  TILES,
} from '../testing/index.js';
import {backup, restore} from './commands.js';

const jpeg = await plainPicture().jpeg().toBuffer();

const setUp = async t => {
  const server = await serverFor(t);
  const folder = await mkdtemp(join(tmpdir(), 'tiling-backup-'));
  t.after(() => rm(folder, {recursive: true}));
  const owner = await server.signUp();
  await owner.change('business', owner.businessId, {
    name: 'Fern Tiling',
    bankDetails: 'First bank',
  });
  return {
    server,
    folder,
    owner,
    backUp: () => backup(readSettings(server.env), folder),
    putBack: (target = server) => restore(readSettings(target.env), folder),
  };
};

/** Offers what a phone held when it made this pull. */
const offer = (client, {records, cursor}) =>
  bodyOf(
    client.post('/sync/recover', {
      cursor,
      records: inRecoveryOrder(records.filter(({removed}) => !removed)),
    }),
  );

const byKey = ({records}) =>
  Object.fromEntries(
    records.map(({type, id, fields}) => [`${type} ${id}`, fields]),
  );
const logIn = (server, {email}, password = PASSWORD) =>
  server.stranger.post('/auth/login', {email, password});

test("a database that was put back by hand is noticed from the owner's cursor", async t => {
  const {server, owner} = await setUp(t);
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

describe(
  'backup and restore',
  {skip: onPostgres && 'they are for SQLite'},
  () => {
    test('the commands work beside a running server, and its phones are told', async t => {
      const {server, folder, owner} = await setUp(t);
      const jobId = await addJob(owner);
      assert.match(
        (await runBin(['backup', folder], server.env)).stdout,
        /Backed up 1 business/,
      );
      const saved = await owner.pull();
      const quoteId = await addDraft(owner, 'quote', jobId);
      const {cursor} = await owner.pull();
      assert.match(
        (await runBin(['restore', folder], server.env)).stdout,
        /Restored 1 business/,
      );

      assert.deepEqual((await owner.pull()).records, saved.records);
      const {body} = await assertRefused(
        owner.get(`/sync/pull?since=${cursor}`),
        412,
      );
      assert.equal(body.restored, true);
      await assertRefused(
        owner.post(`/sync/push?since=${cursor}`, {changes: []}),
        412,
      );
      await assertRefused(
        owner.post(`/quotes/${quoteId}/send?since=${cursor}`),
        412,
      );
      await assert.rejects(
        backup(readSettings(server.env), folder),
        /not empty/,
      );
      await assert.rejects(
        restore(readSettings(server.env), join(folder, 'none')),
        /not a finished backup/,
      );
    });

    test('a phone gives back all that was lost, with its numbers, links and order', async t => {
      const {server, owner, backUp, putBack} = await setUp(t);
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
      const {owner, backUp, putBack} = await setUp(t);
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
      const {server, owner, backUp, putBack} = await setUp(t);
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
        JSON.parse(
          JSON.stringify(held).replaceAll('Current bank', 'My own bank'),
        ),
      );
      assert.equal(results.find(({type}) => type === 'business').status, 403);
      const invoice = await recordOf(owner, 'invoice', id);
      assert.deepEqual(
        [invoice.number, documentIn(invoice).business.bankDetails],
        ['INV-0001', 'First bank'],
      );
      await offer(owner, held);
      assert.equal(
        (await owner.records('business'))[0].bankDetails,
        'Current bank',
      );
    });

    test('no deleted account, removed member or old password comes back, and newcomers stay', async t => {
      const {server, owner, backUp, putBack} = await setUp(t);
      const [removed, leaver] = [
        await addMember(server, owner),
        await server.signUp(),
      ];
      await bodyOf(leaver.upload(jpeg));
      await backUp();
      await bodyOf(owner.request('DELETE', `/members/${removed.memberId}`));
      await bodyOf(leaver.request('DELETE', '/account'));
      await bodyOf(
        owner.post('/auth/password', {
          currentPassword: PASSWORD,
          password: 'a-new-password',
        }),
      );
      const [joiner, newcomer] = [
        await addMember(server, owner),
        await server.signUp(),
      ];
      await addJob(newcomer);
      const theirs = await newcomer.pull();

      await putBack();
      await assertRefused(removed.get('/sync/pull'), 410);
      await assertRefused(leaver.get('/sync/pull'), 410);
      await assertRefused(logIn(server, leaver), 401);
      await assertRefused(logIn(server, owner), 401);
      assert.notEqual(
        (await bodyOf(logIn(server, removed))).businessId,
        owner.businessId,
      );
      assert.deepEqual(
        (await joiner.records('member')).map(({userId}) => userId).sort(),
        [owner.userId, joiner.userId].sort(),
      );
      assert.deepEqual(await newcomer.pull(), theirs);
      assert.deepEqual(await readdir(join(server.dataDir, 'photos')), []);
    });

    test('a new machine gets the photos, and asks phones for those that it lacks', async t => {
      const {owner, backUp, putBack} = await setUp(t);
      const jobId = await addJob(owner);
      await bodyOf(owner.upload(jpeg, {id: 'early', jobId}));
      await backUp();
      await bodyOf(owner.upload(jpeg, {id: 'late', jobId}));
      await bodyOf(owner.upload(jpeg, {id: 'logo'}));
      await owner.change('business', owner.businessId, {logoKey: 'logo'});
      const held = await owner.pull();

      const machine = await serverFor(t);
      await putBack(machine);
      await assertRefused(
        clientOf(machine.url, owner.account).get('/sync/pull'),
        401,
      );
      const moved = clientOf(machine.url, await bodyOf(logIn(machine, owner)));
      await bodyOf(moved.get('/photos/early?size=thumbnail'));
      assert.deepEqual((await offer(moved, held)).missingPictures, [
        'logo',
        'late',
      ]);
    });
  },
);
