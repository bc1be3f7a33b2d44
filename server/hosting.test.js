// What an operator relies on: TLS, a proxy, the log, and the browser build.
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdir, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {get} from 'node:https';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {json} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {readSettings} from './settings.js';
import {
  NO_CHROMIUM,
  perform,
  PRIVATE_WORD,
  requestsAbout,
  seedBusiness,
} from './testing/everyRoute.js';
import {
  assertRefused,
  bodyOf,
  newEmail,
  PASSWORD,
  serverFor,
} from './testing/index.js';

const folder = await mkdtemp(join(tmpdir(), 'tiling-hosting-'));
after(() => rm(folder, {recursive: true}));

const PROXIED = {
  TRUST_PROXY: '127.0.0.1',
  PUBLIC_URL: 'https://quotes.example.com',
};

test('it listens on loopback, and beyond only with TLS, a proxy or the trial flag', () => {
  assert.equal(readSettings({HOST: ''}).host, '127.0.0.1');
  assert.throws(() => readSettings({HOST: '0.0.0.0'}), /needs TLS/);
  for (const env of [
    {TLS_CERT: 'c', TLS_KEY: 'k'},
    PROXIED,
    {ALLOW_PLAIN_HTTP: 'true'},
  ]) {
    assert.equal(readSettings({HOST: '0.0.0.0', ...env}).host, '0.0.0.0');
  }
});

test('a bad setting is named', () => {
  const cases = [
    [{PORT: '70000'}, /PORT/],
    [{PUBLIC_URL: 'quotes.example.com'}, /PUBLIC_URL must start/],
    [
      {PUBLIC_URL: 'https://example.com/quotes'},
      /PUBLIC_URL must have no path/,
    ],
    [{DATABASE_URL: 'mysql://db'}, /DATABASE_URL/],
    [{TLS_CERT: 'cert.pem'}, /TLS_KEY/],
    [{TRUST_PROXY: 'true'}, /TRUST_PROXY must be IP addresses/],
    [{TRUST_PROXY: '10.0.0.0/8'}, /needs PUBLIC_URL/],
    [{SMTP_URL: 'smtps://mail.example.com'}, /MAIL_FROM/],
    [{SIGN_UP: 'no'}, /SIGN_UP must be open or closed/],
  ];
  cases.forEach(([env, words]) =>
    assert.throws(() => readSettings(env), words),
  );
});

const [TLS_CERT, TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
const certificate = spawnSync('openssl', [
  ...'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(
    ' ',
  ),
  ...['-out', TLS_CERT, '-keyout', TLS_KEY],
]);

test(
  'it serves HTTPS from its own certificate',
  {skip: certificate.error && 'it needs openssl'},
  async t => {
    const {url} = await serverFor(t, {TLS_CERT, TLS_KEY});
    const [reply] = await once(
      get(`${url}/health`, {ca: await readFile(TLS_CERT)}),
      'response',
    );
    assert.deepEqual(await json(reply), {status: 'ok'});
    await assert.rejects(
      serverFor(t, {TLS_CERT: TLS_KEY, TLS_KEY}),
      /TLS_CERT and TLS_KEY cannot be used/,
    );
  },
);

test("behind a proxy, plain HTTP is refused and limits count by the client's address", async t => {
  const {stranger} = await serverFor(t, PROXIED);
  const body = {email: newEmail(), password: PASSWORD};
  const logInFrom = address =>
    stranger.request('POST', '/auth/login', body, {
      'x-forwarded-proto': 'https',
      'x-forwarded-for': address,
    });
  await assertRefused(
    stranger.post('/auth/login', body),
    426,
    /https:\/\/quotes\.example\.com/,
  );
  await bodyOf(stranger.get('/health'));
  await Promise.all(Array.from({length: 20}, () => logInFrom('192.0.2.1')));
  await assertRefused(logInFrom('192.0.2.9, 192.0.2.1'), 429);
  await assertRefused(logInFrom('192.0.2.2'), 401);
});

test('the log holds no token, link or customer detail, even of a failure', async t => {
  const lines = [];
  const server = await serverFor(
    t,
    {...NO_CHROMIUM, LOG_LEVEL: 'info'},
    {log: {write: line => lines.push(line)}},
  );
  const business = await seedBusiness(server);
  const {owner, quote, jobId} = business;
  for (const [route, request] of Object.entries(requestsAbout(business)).slice(
    0,
    -1,
  )) {
    await perform(owner, route, request);
  }
  await owner.post(`/nowhere/${PRIVATE_WORD}`);
  // A stored record that has been damaged makes an error whose message quotes it.
  await server.app.db
    .updateTable('records')
    .set({fields: PRIVATE_WORD})
    .where('id', '=', jobId)
    .execute();
  await assertRefused(
    owner.post(`/quotes/${quote.id}/send`),
    500,
    /^Something went wrong on the server/,
  );

  const log = lines.join('');
  assert.match(log, /"route":"\/d\/:token"/);
  assert.match(log, /"type":"SyntaxError"/);
  for (const secret of [
    PRIVATE_WORD,
    PASSWORD,
    owner.token,
    owner.refreshToken,
    '@example',
    quote.link.split('/').at(-1),
    // Whole, since a few digits can turn up in a request's timing.
    '7700900123',
    'lat=',
  ]) {
    assert.ok(!log.includes(secret), secret);
  }
});

test('the browser build is served at /, and only its hashed files are cached', async t => {
  const WEB_DIR = join(folder, 'web');
  await mkdir(join(WEB_DIR, 'assets'), {recursive: true});
  await writeFile(join(WEB_DIR, 'index.html'), '<title>Quotes</title>');
  await writeFile(join(WEB_DIR, 'assets', 'app-1a2b.js'), '');
  const {stranger} = await serverFor(t, {WEB_DIR});
  const page = await stranger.get('/?signInToken=abc');
  assert.deepEqual(
    [page.body, page.headers.get('cache-control')],
    ['<title>Quotes</title>', 'no-cache'],
  );
  assert.match(
    (await stranger.get('/assets/app-1a2b.js')).headers.get('cache-control'),
    /immutable/,
  );
  await assertRefused(stranger.get('/assets/missing.js'), 404);
});
