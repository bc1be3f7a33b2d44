// Accounts that were made after the backup, on a server that has lost its disk.
import assert from 'node:assert/strict';
import {join} from 'node:path';
import {test} from 'node:test';
import {
  byKey,
  logIn,
  offer,
  signedInAgain,
  signedInByLink,
  tempFolderFor,
  withBackupFolder,
} from '../testing/backups.js';
import {
  addDraft,
  addJob,
  addMember,
  assertRefused,
  bodyOf,
  clientOf,
  PASSWORD,
} from '../testing/index.js';

const refreshFails = (server, {refreshToken}, status = 401) =>
  assertRefused(server.stranger.post('/auth/refresh', {refreshToken}), status);

const idsOf = ({userId, businessId, role}) => ({userId, businessId, role});

test('its phone brings an account back, only its mailbox opens it, and its team is invited again', async t => {
  const {server, backUp, loseDisk} = await withBackupFolder(t);
  await backUp();
  const tiler = await server.signUp();
  await tiler.change('business', tiler.businessId, {name: 'New Tiling'});
  const mate = await addMember(server, tiler);
  const {link} = await tiler.send('quote', await addDraft(tiler, 'quote'));
  const held = await tiler.pull();
  await loseDisk();

  for (const phone of [mate, tiler, tiler]) {
    await refreshFails(server, phone);
  }
  await assertRefused(tiler.get('/sync/pull'), 401);
  await assertRefused(logIn(server, tiler), 401);
  await assertRefused(
    server.stranger.post('/auth/signup', {
      email: tiler.email,
      password: PASSWORD,
    }),
    409,
    /emailed link/,
  );
  const back = await signedInByLink(server, tiler);
  assert.deepEqual(idsOf(back), idsOf(tiler));
  await assertRefused(back.get(`/sync/pull?since=${held.cursor}`), 412);
  await offer(back, held);
  const work = ({records}) =>
    byKey({records: records.filter(({type}) => type !== 'member')});
  assert.deepEqual(work(await back.pull()), work(held));
  assert.equal((await fetch(link)).status, 200);

  const outside = await signedInByLink(server, mate);
  assert.notEqual(outside.businessId, tiler.businessId);
  assert.deepEqual(
    (await back.records('member')).map(({userId}) => userId),
    [tiler.userId],
  );
  const {code} = await bodyOf(
    back.post('/members/invite', {email: mate.email}),
  );
  // The same ids open the same store on their phone, with its queue.
  const inside = await bodyOf(outside.post('/members/accept', {code}));
  assert.deepEqual(idsOf(inside), idsOf(mate));
  await offer(clientOf(server.url, inside), held);
});

test('a token brings back no deleted account, and an altered one brings back nothing', async t => {
  const DEPARTURES_FILE = join(await tempFolderFor(t), 'departed');
  const {server, owner, backUp, loseDisk} = await withBackupFolder(t, {
    DEPARTURES_FILE,
  });
  const leaver = await addMember(server, owner);
  await backUp();
  const [deleted, lost] = [await server.signUp(), await server.signUp()];
  await bodyOf(deleted.request('DELETE', '/account'));
  await bodyOf(owner.request('DELETE', `/members/${leaver.memberId}`));
  const alone = await signedInAgain(server, leaver);
  await addJob(alone);
  const held = await alone.pull();
  await loseDisk();

  await refreshFails(server, deleted, 410);
  const parts = lost.refreshToken.split('.');
  const claim = {...idsOf(lost), email: 'other@example.com'};
  parts[2] = Buffer.from(JSON.stringify(claim)).toString('base64url');
  await refreshFails(server, {refreshToken: parts.join('.')});
  for (const email of [deleted.email, claim.email]) {
    await server.signUp(email);
  }

  // The backup has this account, but not the business that it started after leaving a team.
  await refreshFails(server, alone);
  const back = await signedInAgain(server, leaver);
  await offer(back, held);
  assert.deepEqual(byKey(await back.pull()), byKey(held));
});
