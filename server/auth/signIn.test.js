import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  assertRefused,
  bodyOf,
  clientOf,
  newEmail,
  PASSWORD,
  serverFor,
  startServer,
} from '../testing/index.js';

const server = await startServer();
after(server.stop);
const {stranger} = server;

const logIn = (email, password = PASSWORD) =>
  stranger.post('/auth/login', {email, password});
const refresh = ({refreshToken}) =>
  stranger.post('/auth/refresh', {refreshToken});
const pullAs = account => clientOf(server.url, account).get('/sync/pull');

test('sign-up makes an empty business whose record has its id', async () => {
  const tiler = await server.signUp();
  assert.equal(tiler.role, 'owner');
  const {records} = await tiler.pull();
  assert.deepEqual(
    records.map(({type, id, fields}) => [type, id, fields.name]),
    [['business', tiler.businessId, '']],
  );
});

test('an email is the same however it is typed', async () => {
  const tiler = await server.signUp(' Fern.Tiling@Example.com ');
  assert.equal(tiler.email, 'fern.tiling@example.com');
  assert.equal(
    (await bodyOf(logIn('FERN.tiling@example.com'))).userId,
    tiler.userId,
  );
  await assertRefused(
    stranger.post('/auth/signup', {email: tiler.email, password: PASSWORD}),
    409,
    /already/,
  );
});

test('a password with an accent matches however the keyboard encodes it', async () => {
  const email = newEmail();
  await bodyOf(
    stranger.post('/auth/signup', {email, password: 'carrelage-caf\u00e9'}),
  );
  await bodyOf(logIn(email, 'carrelage-cafe\u0301'));
});

test('of two sign-ups at once with one email, one is taken and leaves one business', async t => {
  const own = await serverFor(t);
  const body = {email: newEmail(), password: PASSWORD};
  const replies = await Promise.all(
    [1, 2].map(() => own.stranger.post('/auth/signup', body)),
  );
  assert.deepEqual(replies.map(({status}) => status).sort(), [200, 409]);
  assert.equal(
    (await own.app.db.selectFrom('businesses').select('id').execute()).length,
    1,
  );
});

test('bad input is named by its field', async () => {
  const cases = [
    [{password: PASSWORD}, 'email'],
    [{email: 'fern@', password: PASSWORD}, 'email'],
    [{email: 'fern<other@example.com>', password: PASSWORD}, 'email'],
    [{email: 'fern,other@example.com', password: PASSWORD}, 'email'],
    [{email: newEmail(), password: 'short'}, 'password'],
    [{email: newEmail(), password: 12345678}, 'password'],
  ];
  for (const [body, field] of cases) {
    const reply = await assertRefused(
      stranger.post('/auth/signup', body),
      400,
      new RegExp(`^${field}: `),
    );
    assert.equal(reply.body.field, field);
  }
});

test('a wrong password and an unknown email get the same answer', async () => {
  const {email} = await server.signUp();
  const wrong = await assertRefused(logIn(email, 'not-the-password'), 401);
  assert.deepEqual((await logIn(newEmail())).body, wrong.body);
});

test('neither a password nor a refresh token is stored', async () => {
  const {refreshToken} = await server.signUp();
  const tables = ['users', 'refreshTokens'].map(name =>
    server.app.db.selectFrom(name).selectAll().execute(),
  );
  const stored = JSON.stringify(await Promise.all(tables));
  assert.match(stored, /\$argon2id\$/);
  assert.ok(
    !stored.includes(PASSWORD) && !stored.includes(refreshToken.split('.')[1]),
  );
});

test('a refresh token is retired once its successor is used', async () => {
  const first = await server.signUp();
  const second = await bodyOf(refresh(first));
  await bodyOf(pullAs(await bodyOf(refresh(second))));
  await assertRefused(refresh(first), 401);
});

test('a lost reply, or two tabs refreshing at once, signs no one out', async () => {
  const start = await server.signUp();
  await refresh(start);
  const tabs = await Promise.all([
    bodyOf(refresh(start)),
    bodyOf(refresh(start)),
  ]);
  for (const tab of tabs) {
    await bodyOf(pullAs(await bodyOf(refresh(await bodyOf(refresh(tab))))));
  }
});

test('tokens expire', async t => {
  const tiler = await server.signUp();
  t.mock.timers.enable({apis: ['Date'], now: Date.now() + 2 * 3600_000});
  await assertRefused(pullAs(tiler.account), 401);
  const renewed = await bodyOf(refresh(tiler));
  await bodyOf(pullAs(renewed));
  t.mock.timers.tick(181 * 24 * 3600_000);
  await assertRefused(refresh(renewed), 401);
});

test("signing out revokes that device's tokens and no other's", async () => {
  const phone = await server.signUp();
  const laptop = await bodyOf(logIn(phone.email));
  await bodyOf(
    stranger.post('/auth/logout', {refreshToken: phone.refreshToken}),
  );
  await assertRefused(pullAs(phone.account), 401);
  await assertRefused(refresh(phone), 401);
  await bodyOf(pullAs(laptop));
});

test('changing a password needs the current one, and ends the other sign-ins', async () => {
  const phone = await server.signUp();
  const laptop = await bodyOf(logIn(phone.email));
  const change = currentPassword =>
    phone.post('/auth/password', {password: 'a-new-password', currentPassword});
  await assertRefused(change(), 403);
  await assertRefused(change('a-guess'), 403, /not your current password/);
  await bodyOf(change(PASSWORD));
  await assertRefused(pullAs(laptop), 401);
  await bodyOf(pullAs(phone.account));
  await assertRefused(logIn(phone.email), 401);
  await bodyOf(logIn(phone.email, 'a-new-password'));
});

test("a token from another server's key is refused, and tokens outlive a restart", async t => {
  const other = await serverFor(t);
  const tiler = await other.signUp();
  await assertRefused(pullAs(tiler.account), 401);
  await other.restart();
  await tiler.pull();
});

test('guessing is limited without locking out a crew at the same address', async t => {
  const [target, mate] = [await server.signUp(), await server.signUp()];
  for (let guess = 0; guess < 20; guess++) {
    await assertRefused(logIn(target.email, `guess-${guess}`), 401);
  }
  const {headers} = await assertRefused(
    logIn(target.email),
    429,
    /Wait 5 minutes/,
  );
  assert.ok(Number(headers.get('retry-after')) > 0);
  await bodyOf(logIn(mate.email));

  t.mock.timers.enable({apis: ['Date'], now: Date.now() + 5 * 60_000});
  await bodyOf(logIn(target.email));
});

test('closed sign-up lets in only those who are invited', async t => {
  const own = await serverFor(t);
  const owner = await own.signUp();
  await own.restart({SIGN_UP: 'closed'});
  const body = {email: newEmail(), password: PASSWORD};
  await assertRefused(
    own.stranger.post('/auth/signup', body),
    403,
    /not taking new accounts/,
  );
  await bodyOf(owner.post('/members/invite', {email: body.email}));
  await bodyOf(own.stranger.post('/auth/signup', body));
});
