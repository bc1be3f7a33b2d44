import assert from 'node:assert/strict';
import {rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {sql} from 'kysely';
import {MEGABYTE} from '../limits.js';
import {withBackupFolder} from '../testing/backups.js';
import {filesUnder, fillDisk, interceptFiles} from '../testing/disk.js';
import {
  addJob,
  assertRefused,
  bodyOf,
  onPostgres,
  plainPicture,
  serverFor,
} from '../testing/index.js';

const jpeg = await plainPicture().jpeg().toBuffer();

test('a full disk refuses a photo, leaves no file, and fails /health until there is room', async t => {
  const server = await serverFor(t, {LOG_LEVEL: 'silent'});
  const owner = await server.signUp();
  const jobId = await addJob(owner);
  const before = await filesUnder(server.dataDir);

  const makeRoom = fillDisk(t, server.dataDir);
  await assertRefused(
    owner.upload(jpeg, {id: 'wall', jobId}),
    507,
    /disk is full/,
  );
  await assertRefused(server.stranger.get('/health'), 503, /disk is full/);
  await assertRefused(
    server.stranger.post('/auth/magic-link', {email: owner.email}),
    503,
  );
  assert.deepEqual(await owner.records('photo'), []);

  makeRoom();
  await bodyOf(server.stranger.get('/health'));
  assert.deepEqual(await filesUnder(server.dataDir), before);
  await bodyOf(owner.upload(jpeg, {id: 'wall', jobId}));
});

test('/health fails where a small file fits and a photo would not', async t => {
  const {stranger} = await serverFor(t);
  interceptFiles(t, 'statfs', async () => ({bavail: 1, bsize: MEGABYTE}));
  await assertRefused(stranger.get('/health'), 503, /disk is full/);
});

test('/health fails while the photo folder cannot be written', async t => {
  const {stranger, dataDir} = await serverFor(t, {LOG_LEVEL: 'silent'});
  await writeFile(join(dataDir, 'photos'), 'not a folder');
  await assertRefused(stranger.get('/health'), 503, /photo folder/);
  await rm(join(dataDir, 'photos'));
  await bodyOf(stranger.get('/health'));
});

if (!onPostgres) {
  test('/health fails while the database can only be read', async t => {
    const {stranger, app} = await serverFor(t, {LOG_LEVEL: 'silent'});
    await sql`pragma query_only = on`.execute(app.db);
    await assertRefused(stranger.get('/health'), 503, /database/);
  });

  test('a push that does not fit is refused whole, and goes through later', async t => {
    const server = await serverFor(t, {LOG_LEVEL: 'silent'});
    const owner = await server.signUp();
    const fields = {name: 'Ann Example', notes: 'Gate code. '.repeat(1000)};
    const changes = [{id: 'first', type: 'customer', recordId: 'ann', fields}];

    // SQLite takes this as "no more pages than there are now".
    await sql`pragma max_page_count = 1`.execute(server.app.db);
    await assertRefused(
      owner.post('/sync/push', {changes}),
      507,
      /disk is full/,
    );
    assert.deepEqual(await owner.records('customer'), []);

    await sql`pragma max_page_count = 100000`.execute(server.app.db);
    await owner.commit(changes);
    assert.equal((await owner.records('customer')).length, 1);
  });

  test('a backup that does not fit says so, and can be tried again in the same folder', async t => {
    const {owner, folder, backUp} = await withBackupFolder(t);
    await bodyOf(owner.upload(jpeg, {jobId: await addJob(owner)}));
    const makeRoom = fillDisk(t, folder);
    await assert.rejects(backUp(), /monday is full, so no backup was made/);
    assert.deepEqual(await filesUnder(folder), []);
    makeRoom();
    assert.match(await backUp(), /Backed up 1 business/);
  });

  test('a restore that does not fit says so, and leaves the records as they were', async t => {
    const {server, owner, backUp, putBack} = await withBackupFolder(t);
    await bodyOf(owner.upload(jpeg, {jobId: await addJob(owner)}));
    await backUp();
    await addJob(owner);
    const [records, files] = [
      await owner.pull(),
      await filesUnder(server.dataDir),
    ];
    fillDisk(t, server.dataDir);
    await assert.rejects(putBack(), /is full, so no records were restored/);
    assert.deepEqual(await owner.pull(), records);
    assert.deepEqual(await filesUnder(server.dataDir), files);
  });
}
