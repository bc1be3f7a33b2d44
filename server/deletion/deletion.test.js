import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {findLink} from '../records/links.js';
import {
  addDraft,
  addJob,
  addMember,
  askForLink,
  assertRefused,
  bodyOf,
  clientOf,
  PASSWORD,
  plainPicture,
  serverFor,
} from '../testing/index.js';

/** Every byte in the data folder, and every row that the database will give. */
const everythingKeptBy = async ({dataDir, app: {db}}) => {
  const entries = await readdir(dataDir, {
    recursive: true,
    withFileTypes: true,
  });
  const files = entries
    .filter(entry => entry.isFile())
    .map(({path, name}) => join(path, name));
  const tables = [
    'businesses',
    'users',
    'magicLinks',
    'invites',
    'records',
    'links',
  ];
  const rows = await Promise.all(
    tables.map(name => db.selectFrom(name).selectAll().execute()),
  );
  // Another process reads the files: closing one here would drop SQLite's locks on it.
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [
      '-e',
      'for (const file of process.argv.slice(1)) process.stdout.write(require("fs").readFileSync(file))',
      ...files,
    ],
    {encoding: 'latin1', maxBuffer: Infinity},
  );
  return {files, text: stdout + JSON.stringify(rows)};
};

test("an owner's deletion leaves nothing readable, and touches no other business", async t => {
  const server = await serverFor(t);
  const [owner, neighbour] = [
    await server.signUp('quillfeather@example.com'),
    await server.signUp(),
  ];
  const member = await addMember(server, owner);
  await owner.change('business', owner.businessId, {
    name: 'Quillfeather Tiling',
  });
  await bodyOf(owner.post('/members/invite', {email: 'invited@example.com'}));
  // Two businesses that grow in turn share pages, which split and are rewritten.
  for (let round = 0; round < 8; round++) {
    for (const [client, name] of [
      [owner, 'Quillfeather'],
      [neighbour, 'Neighbour'],
    ]) {
      await client.commit(
        Array.from({length: 40}, (_, at) => ({
          type: 'customer',
          recordId: `c${(at * 7 + round * 13) % 100}`,
          fields: {name, notes: `${name} `.repeat((at * round) % 300)},
        })),
      );
    }
  }
  const jobId = await addJob(owner, {title: 'Quillfeather hall'});
  const {link} = await owner.send(
    'quote',
    await addDraft(owner, 'quote', jobId),
  );
  await bodyOf(owner.upload(await plainPicture().jpeg().toBuffer(), {jobId}));
  await askForLink(server, owner.email);
  const theirs = await neighbour.pull();
  assert.match((await everythingKeptBy(server)).text, /quillfeather/i);

  await bodyOf(owner.request('DELETE', '/account'));

  const {files, text} = await everythingKeptBy(server);
  assert.equal(/quillfeather|invited@/i.exec(text)?.[0], undefined);
  assert.deepEqual(
    files.filter(file => file.includes('photos')),
    [],
  );
  assert.equal(await findLink(server.app.db, link.split('/').at(-1)), null);
  assert.deepEqual(await neighbour.pull(), theirs);
  for (const {get, refreshToken} of [owner, member]) {
    await assertRefused(get('/sync/pull'), 410);
    await assertRefused(
      server.stranger.post('/auth/refresh', {refreshToken}),
      410,
    );
  }
});

test('signing in again after deletion gives an empty business', async t => {
  const server = await serverFor(t);
  const owner = await server.signUp();
  await addJob(owner);
  await bodyOf(owner.request('DELETE', '/account'));
  await assertRefused(
    server.stranger.post('/auth/login', {
      email: owner.email,
      password: PASSWORD,
    }),
    401,
  );
  const token = await askForLink(server, owner.email);
  const again = clientOf(
    server.url,
    await bodyOf(server.stranger.post('/auth/magic-link/verify', {token})),
  );
  assert.deepEqual(
    (await again.pull()).records.map(({type}) => type),
    ['business'],
  );
  await assertRefused(owner.get('/sync/pull'), 410);
});

test("a member's deletion leaves the business's work whole, and their address nowhere", async t => {
  const server = await serverFor(t);
  const owner = await server.signUp();
  const member = await addMember(server, owner);
  const jobId = await addJob(member);
  await bodyOf(member.request('DELETE', '/account'));
  await assertRefused(member.get('/sync/pull'), 410);
  assert.deepEqual(
    (await owner.records('job')).map(({id}) => id),
    [jobId],
  );
  assert.deepEqual(
    (await owner.records('member')).map(({role}) => role),
    ['owner'],
  );
  assert.ok(!(await everythingKeptBy(server)).text.includes(member.email));
});
