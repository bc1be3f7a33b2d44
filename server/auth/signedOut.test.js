// What the server tells a device that is no longer signed in.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {signedInAgain} from '../testing/backups.js';
import {addMember, bodyOf, PASSWORD, startServer} from '../testing/index.js';

const server = await startServer();
after(server.stop);
const {stranger} = server;

const reasonFor = async ({refreshToken}) => {
  const {status, body} = await stranger.post('/auth/refresh', {refreshToken});
  return [status, body.reason];
};

const membershipOf = async ({refreshToken, userId, businessId}) => {
  const [memberId] = refreshToken.split('.');
  const ids = {memberId, userId, businessId};
  const {status, body} = await stranger.post('/auth/membership', ids);
  return [status, body.canRejoin];
};

test('a device is told what ended its sign-in, unless it signed out itself', async () => {
  const [owner, van] = [await server.signUp(), await server.signUp()];
  const desk = await signedInAgain(server, van);
  const old = await signedInAgain(server, van);
  await bodyOf(stranger.post('/auth/logout', {refreshToken: old.refreshToken}));
  await bodyOf(
    desk.post('/auth/password', {
      password: PASSWORD,
      currentPassword: PASSWORD,
    }),
  );
  const {code} = await bodyOf(
    owner.post('/members/invite', {email: van.email}),
  );
  await bodyOf(desk.post('/members/accept', {code}));
  assert.deepEqual(await Promise.all([old, van, desk].map(reasonFor)), [
    [401, undefined],
    [401, 'passwordChanged'],
    [401, 'joinedTeam'],
  ]);
  // Its own business is deleted, but no one removed it, so its other devices keep their work.
  assert.deepEqual(await membershipOf(van), [200, undefined]);
});

test('a signed-out device learns of a removal, and whether its work could ever be sent', async () => {
  const owner = await server.signUp();
  const removed = await addMember(server, owner);
  const deleted = await addMember(server, owner);
  const staying = await addMember(server, owner);
  const answers = () =>
    Promise.all([owner, removed, deleted, staying].map(membershipOf));
  await bodyOf(owner.request('DELETE', `/members/${removed.memberId}`));
  await bodyOf(deleted.request('DELETE', '/account'));
  assert.deepEqual(await answers(), [
    [200, undefined],
    [410, true],
    [410, false],
    [200, undefined],
  ]);
  await bodyOf(owner.request('DELETE', '/account'));
  assert.deepEqual(await answers(), Array(4).fill([410, false]));
});
