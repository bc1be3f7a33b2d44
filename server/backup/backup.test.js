import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {readSettings} from '../settings.js';
import {
  logIn,
  offer,
  signedInAgain,
  withBackupFolder,
} from '../testing/backups.js';
import {
  addDraft,
  addJob,
  addMember,
  assertRefused,
  bodyOf,
  onPostgres,
  PASSWORD,
  plainPicture,
  runBin,
} from '../testing/index.js';
import {backup, restore} from './commands.js';

const jpeg = await plainPicture().jpeg().toBuffer();

if (onPostgres) {
  test('the commands send the operator of PostgreSQL to the manual', async () => {
    const env = {DATABASE_URL: process.env.TEST_DATABASE_URL};
    await assert.rejects(
      backup(readSettings(env), 'none'),
      /see docs\/hosting/,
    );
  });
} else {
  test('the commands work beside a running server, and its phones are told', async t => {
    const {server, folder, owner} = await withBackupFolder(t);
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
    await assert.rejects(backup(readSettings(server.env), folder), /not empty/);
    await assert.rejects(
      restore(readSettings(server.env), join(folder, 'none')),
      /not a finished backup/,
    );
  });

  test('no deleted account, removed member or old password comes back, and newcomers stay', async t => {
    const {server, owner, backUp, putBack} = await withBackupFolder(t);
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
}

test('a new machine gets the photos, and asks phones for those that it lacks', async t => {
  const {server, owner, backUp, loseDisk} = await withBackupFolder(t);
  const jobId = await addJob(owner);
  await bodyOf(owner.upload(jpeg, {id: 'early', jobId}));
  await backUp();
  await bodyOf(owner.upload(jpeg, {id: 'late', jobId}));
  await bodyOf(owner.upload(jpeg, {id: 'logo'}));
  await owner.change('business', owner.businessId, {logoKey: 'logo'});
  const held = await owner.pull();

  await loseDisk();
  const moved = await signedInAgain(server, owner);
  await bodyOf(moved.get('/photos/early?size=thumbnail'));
  assert.deepEqual((await offer(moved, held)).missingPictures, [
    'logo',
    'late',
  ]);
});
