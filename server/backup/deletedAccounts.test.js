// A restore brings back no deleted account or removed member, so long as some list still names
// them.
import assert from 'node:assert/strict';
import {appendFile, readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {
  logIn,
  offer,
  signedInAgain,
  tempFolderFor,
  withBackupFolder,
} from '../testing/backups.js';
import {
  addDraft,
  addMember,
  assertRefused,
  bodyOf,
  onPostgres,
  plainPicture,
  serverFor,
} from '../testing/index.js';
import {restore} from './commands.js';

const refresh = (server, {refreshToken}) =>
  server.stranger.post('/auth/refresh', {refreshToken});

const teamOf = async owner =>
  (await owner.records('member')).map(({userId}) => userId);

/** After the backup, a member is removed, another deletes their account, and so does an owner. */
const withDeletedAccounts = async (t, env) => {
  const site = await withBackupFolder(t, env);
  const {server, owner} = site;
  const removed = await addMember(server, owner);
  const quitter = await addMember(server, owner);
  const leaver = await server.signUp();
  const leftBehind = await addMember(server, leaver);
  const {link} = await leaver.send('quote', await addDraft(leaver, 'quote'));
  await bodyOf(leaver.upload(await plainPicture().png().toBuffer()));
  await site.backUp();
  await bodyOf(owner.request('DELETE', `/members/${removed.memberId}`));
  await bodyOf(quitter.request('DELETE', '/account'));
  await bodyOf(leaver.request('DELETE', '/account'));

  const assertAllStayGone = async () => {
    for (const client of [removed, quitter, leaver, leftBehind]) {
      await assertRefused(refresh(server, client), 410);
    }
    for (const client of [quitter, leaver]) {
      await assertRefused(logIn(server, client), 401);
    }
    for (const client of [removed, leftBehind]) {
      const {businessId, role} = await signedInAgain(server, client);
      assert.ok(role === 'owner' && businessId !== client.businessId);
    }
    assert.deepEqual(await teamOf(await signedInAgain(server, owner)), [
      owner.userId,
    ]);
    assert.equal((await fetch(link)).status, 404);
    const files = await readdir(server.dataDir, {recursive: true});
    assert.ok(!files.some(name => name.includes(leaver.businessId)));
  };
  return {...site, assertAllStayGone};
};

test('the list in DATA_DIR outlives the database', async t => {
  const {putBack, assertAllStayGone} = await withDeletedAccounts(t);
  await putBack();
  await assertAllStayGone();
});

test('a list on another disk outlives DATA_DIR, and holds nothing but ids', async t => {
  const DEPARTURES_FILE = join(await tempFolderFor(t), 'departed');
  await appendFile(DEPARTURES_FILE, 'f94aea41-a line cut short by a crash');
  const {loseDisk, assertAllStayGone} = await withDeletedAccounts(t, {
    DEPARTURES_FILE,
  });
  await loseDisk();
  await assertAllStayGone();
  assert.match(await readFile(DEPARTURES_FILE, 'utf8'), /crash[\n\da-f-]+$/);
  await assert.rejects(
    serverFor(t, {DEPARTURES_FILE: join(DEPARTURES_FILE, 'not', 'mounted')}),
    /DEPARTURES_FILE cannot be used/,
  );
});

if (!onPostgres) {
  test('a restore heeds the newer backups beside the chosen one', async t => {
    const {backUp, loseDisk, assertAllStayGone} = await withDeletedAccounts(t);
    await backUp('tuesday');
    await loseDisk();
    await assertAllStayGone();
  });

  test('restoring too old a backup first costs no member their place', async t => {
    const {server, owner, folder, backUp, loseDisk} = await withBackupFolder(t);
    await backUp();
    const member = await addMember(server, owner);
    await backUp('tuesday');
    const held = await owner.pull();
    await loseDisk();
    const boss = await signedInAgain(server, owner);
    await offer(boss, held);
    const without = await boss.pull();

    await restore(server.app.settings, join(folder, '../tuesday'));
    await offer(boss, without);
    assert.ok((await teamOf(boss)).includes(member.userId));
    assert.equal((await signedInAgain(server, member)).role, 'member');
  });
}

test("with no list left, the owner's phone says who was removed, and no other's can", async t => {
  const {server, owner, backUp, loseDisk} = await withBackupFolder(t);
  const removed = await addMember(server, owner);
  const mate = await addMember(server, owner);
  const neighbour = await server.signUp();
  await backUp();
  const stale = await owner.pull();
  await bodyOf(owner.request('DELETE', `/members/${removed.memberId}`));
  const held = await owner.pull();
  await loseDisk();

  const back = await signedInAgain(server, removed);
  await offer(await signedInAgain(server, mate), held);
  await offer(await signedInAgain(server, neighbour), held);
  await bodyOf(back.get('/sync/pull'));

  const boss = await signedInAgain(server, owner);
  await offer(boss, held);
  await offer(boss, stale);
  await assertRefused(back.get('/sync/pull'), 410);
  assert.deepEqual(await teamOf(boss), [owner.userId, mate.userId]);
  assert.match(
    await readFile(server.app.settings.deletedAccountsFile, 'utf8'),
    new RegExp(removed.memberId),
  );
});
