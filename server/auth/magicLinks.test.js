import assert from 'node:assert/strict';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {
  addJob,
  addMember,
  askForLink,
  assertRefused,
  bodyOf,
  clientOf,
  lastMailTo,
  newEmail,
  PASSWORD,
  serverFor,
  startServer,
} from '../testing/index.js';

const server = await startServer();
after(server.stop);
const {stranger} = server;

const verify = (token, device = stranger) =>
  device.post('/auth/magic-link/verify', {token});
const logIn = (email, password) =>
  stranger.post('/auth/login', {email, password});

test('the reply is the same for any address, and never holds the link', async () => {
  const {email} = await server.signUp();
  const [known, unknown] = await Promise.all(
    [email, newEmail()].map(each =>
      bodyOf(stranger.post('/auth/magic-link', {email: each})),
    ),
  );
  assert.deepEqual(known, unknown);
  assert.deepEqual(Object.keys(known), ['message']);
});

test("a link survives a scanner's visit, works once, and makes an account where there is none", async () => {
  const token = await askForLink(server, newEmail());
  const page = await bodyOf(stranger.get(`/auth/open/${token}`));
  assert.ok(page.includes(`://sign-in?signInToken=${token}`));
  const replies = await Promise.all([verify(token), verify(token)]);
  assert.deepEqual(replies.map(({status}) => status).sort(), [200, 400]);
  const account = replies.find(({status}) => status === 200).body;
  assert.deepEqual(
    [account.needsPassword, account.passwordErased],
    [true, false],
  );
  assert.equal(
    (await clientOf(server.url, account).records('business'))[0].name,
    '',
  );
});

test('the page takes no markup from its address', () =>
  assertRefused(
    stranger.get(`/auth/open/${encodeURIComponent('"><b>')}`),
    400,
    /^token/,
  ));

test('a link expires', async t => {
  const token = await askForLink(server, newEmail());
  t.mock.timers.enable({apis: ['Date'], now: Date.now() + 16 * 60_000});
  await assertRefused(verify(token), 400, /expired/);
});

test('a first link on a signed-out device erases the password and ends the other sign-ins', async () => {
  const earlier = await server.signUp();
  const account = await bodyOf(verify(await askForLink(server, earlier.email)));
  assert.deepEqual(
    [account.businessId, account.needsPassword, account.passwordErased],
    [earlier.businessId, true, true],
  );
  await assertRefused(earlier.get('/sync/pull'), 401);
  await assertRefused(logIn(earlier.email, PASSWORD), 401);
  await bodyOf(
    clientOf(server.url, account).post('/auth/password', {
      password: 'my-own-password',
    }),
  );
  await bodyOf(logIn(earlier.email, 'my-own-password'));
  await assertRefused(
    stranger.post('/auth/refresh', {refreshToken: earlier.refreshToken}),
    401,
    /link was used for the first time/,
  );
});

test('a business that looks new at its first link keeps no team that a stranger gave it', async () => {
  const squatter = await server.signUp();
  const planted = await addMember(server, squatter);
  const late = await server.signUp();
  const {code} = await bodyOf(
    squatter.post('/members/invite', {email: late.email}),
  );
  await bodyOf(verify(await askForLink(server, squatter.email)));
  await assertRefused(planted.get('/sync/pull'), 410);
  await assertRefused(late.post('/members/accept', {code}), 400);
});

test('a business in use keeps its team at its first link', async () => {
  for (const use of [
    addJob,
    owner => owner.change('business', owner.businessId, {name: 'Fern Tiling'}),
  ]) {
    const owner = await server.signUp();
    const member = await addMember(server, owner);
    await use(owner);
    await bodyOf(verify(await askForLink(server, owner.email)));
    await bodyOf(member.get('/sync/pull'));
  }
});

test('a first link on a signed-in device, and any later link, signs no one out', async () => {
  const phone = await server.signUp();
  for (const device of [phone, stranger]) {
    const {needsPassword} = await bodyOf(
      verify(await askForLink(server, phone.email), device),
    );
    assert.equal(needsPassword, false);
  }
  await phone.pull();
  await bodyOf(logIn(phone.email, PASSWORD));
});

test('a link lets a forgotten password be replaced for half an hour', async t => {
  const phone = await server.signUp();
  const byLink = clientOf(
    server.url,
    await bodyOf(verify(await askForLink(server, phone.email), phone)),
  );
  await bodyOf(byLink.post('/auth/password', {password: 'remembered-now'}));
  t.mock.timers.enable({apis: ['Date'], now: Date.now() + 31 * 60_000});
  await assertRefused(
    byLink.post('/auth/password', {password: 'too-late-for-this'}),
    403,
  );
});

test('one mailbox cannot be flooded, and others are not held up', async () => {
  const email = newEmail();
  for (let ask = 0; ask < 5; ask++) {
    await askForLink(server, email);
  }
  await assertRefused(stranger.post('/auth/magic-link', {email}), 429);
  await askForLink(server, newEmail());
});

test('a link uses PUBLIC_URL, whatever Host says, and makes no account when sign-up is closed', async t => {
  const own = await serverFor(t, {
    PUBLIC_URL: 'https://quotes.example.com',
    SIGN_UP: 'closed',
  });
  const email = newEmail();
  await own.app.inject({
    method: 'POST',
    url: '/auth/magic-link',
    body: {email},
    headers: {host: 'other.example.net'},
  });
  const [, token] = /https:\/\/quotes\.example\.com\/auth\/open\/(\S+)/.exec(
    await lastMailTo(own, email),
  );
  await assertRefused(verify(token, own.stranger), 403);
});

test('with SMTP_URL the link goes by mail, and a failure is said', async t => {
  const received = [];
  const mailServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, session, done) =>
      done(address.startsWith('full') ? new Error('Mailbox full') : null),
    onData: async (stream, {envelope}, done) => {
      received.push({
        to: envelope.rcptTo.map(({address}) => address),
        raw: await text(stream),
      });
      done();
    },
  });
  await once(mailServer.listen(0, '127.0.0.1'), 'listening');
  t.after(() => mailServer.close());
  const own = await serverFor(t, {
    SMTP_URL: `smtp://127.0.0.1:${mailServer.server.address().port}`,
    MAIL_FROM: 'quotes@example.com',
    LOG_LEVEL: 'silent',
  });

  const email = newEmail();
  await bodyOf(own.stranger.post('/auth/magic-link', {email}));
  assert.deepEqual(received[0].to, [email]);
  const [, token] = /\/auth\/open\/(\S+)/.exec(
    received[0].raw.replaceAll('=\r\n', ''),
  );
  const owner = clientOf(own.url, await bodyOf(verify(token, own.stranger)));

  await assertRefused(
    own.stranger.post('/auth/magic-link', {email: 'full@example.com'}),
    503,
    /could not be sent/,
  );
  const invite = to => bodyOf(owner.post('/members/invite', {email: to}));
  assert.deepEqual(
    [
      (await invite(newEmail())).mailed,
      (await invite('full@example.com')).mailed,
    ],
    [true, false],
  );
});
