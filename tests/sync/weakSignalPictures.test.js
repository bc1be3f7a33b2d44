// A picture on one bar of signal goes in pieces, which the server keeps.
import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {mkdtemp, readdir, rm, utimes, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import sharp from 'sharp';

import {bodyOf, serverFor} from '../../server/testing/index.js';
import {importFromApp, openPhone} from './testing/phone.js';
import {weakSignalTo} from './testing/weakSignal.js';

const noise = (width, height) =>
  sharp(createHash('shake256', {outputLength: width * height * 3}).digest(), {
    raw: {width, height, channels: 3},
  })
    .png()
    .toBuffer();

const withJob = async t => {
  const server = await serverFor(t);
  const owner = await server.signUp();
  const customerId = await owner.add('customer', {name: 'Ann Example'});
  const jobId = await owner.add('job', {title: 'Hall', customerId});
  const uploads = join(server.dataDir, 'uploads', owner.businessId);
  const unfinished = () => readdir(uploads).catch(() => []);
  return {server, owner, jobId, uploads, unfinished};
};

const withPhoto = async (t, bytes, kbitPerSecond) => {
  const site = await withJob(t);
  const {server, owner, jobId} = site;
  const folder = await mkdtemp(join(tmpdir(), 'tiling-pictures-'));
  t.after(() => rm(folder, {recursive: true}));
  const link = weakSignalTo(server, t, kbitPerSecond);
  const open = async storage => {
    const phone = await openPhone(server.url, owner.account, {
      folder,
      storage,
      adapter: link.adapter,
    });
    t.after(phone.close);
    return phone;
  };
  const uri = join(folder, 'camera.png');
  await writeFile(uri, bytes);
  const phone = await open();
  await phone.sync();
  const key = await phone.pictures.addPhoto(
    {uri, mimeType: 'image/png'},
    {jobId},
  );
  const isOnServer = async () =>
    (await owner.get(`/photos/${key}`)).status === 200;
  return {...site, link, phone, key, open, isOnServer};
};

const isPiece = ({method}) => method === 'patch';

test('a 1 MB photo goes at 20 kbit/s, and a restart costs it one piece', async t => {
  const bytes = await noise(600, 560);
  const {link, phone, key, open, isOnServer, unfinished} = await withPhoto(
    t,
    bytes,
  );
  link.fault = config =>
    isPiece(config) && config.params.offset > 500_000 ? 'hang' : null;
  await phone.syncWithPhotos();
  assert.equal(phone.state().uploads[key].share.toFixed(1), '0.5');
  phone.close();

  link.fault = () => null;
  await (await open(phone.storage)).syncWithPhotos();
  assert.ok(await isOnServer());
  const sent = link.requests
    .filter(request => isPiece(request) && request.isAnswered)
    .reduce((sum, request) => sum + request.bytes, 0);
  assert.ok(bytes.length > 1e6 && sent <= bytes.length + 16_000);
  assert.deepEqual(await unfinished(), []);
});

test("time-outs use up none of a photo's tries", async t => {
  const {link, phone, key, isOnServer} = await withPhoto(
    t,
    await noise(20, 20),
  );
  link.fault = ({url}) => (url === '/photos' ? 'hang' : null);
  for (let round = 0; round < 8; round++) {
    await phone.syncWithPhotos();
  }
  const {state, attempts} = phone.state().uploads[key];
  assert.deepEqual([state, attempts], ['pending', 0]);
  link.fault = () => null;
  await phone.syncWithPhotos();
  assert.ok(await isOnServer());
});

test('a photo that gets further each time outlasts any number of broken connections', async t => {
  const {link, phone, isOnServer} = await withPhoto(t, await noise(250, 200));
  let pieces = 0;
  link.fault = config =>
    isPiece(config) && ++pieces % 2 === 0 ? 'drop' : null;
  for (let round = 0; round < 50 && !(await isOnServer()); round++) {
    await phone.syncWithPhotos();
  }
  assert.ok(pieces > 12 && (await isOnServer()));
});

test('a lost reply to the last request does not start the photo again', async t => {
  const {link, phone} = await withPhoto(t, await noise(250, 200));
  link.failAfter(0, 'loseReply', ({url}) => url === '/photos');
  await phone.syncWithPhotos();
  await phone.syncWithPhotos();
  assert.deepEqual(phone.state().uploads, {});
  const afterLoss = link.requests.slice(
    link.requests.findIndex(({url}) => url === '/photos'),
  );
  assert.equal(afterLoss.filter(isPiece).length, 1);
});

test('thumbnails come one at a time until the connection proves quick, and again after a time-out', async () => {
  const {createPictureDownload} = await importFromApp(
    'services/pictures/pictureDownload.js',
  );
  const asked = [];
  const api = {
    get: path =>
      new Promise((resolve, reject) => asked.push({path, resolve, reject})),
  };
  const download = createPictureDownload({api});
  const pathsAfter = async step => {
    const before = asked.length;
    step();
    await new Promise(setImmediate);
    return asked
      .slice(before)
      .map(({path}) => path.at(-1))
      .join('');
  };
  const picture = {
    data: new ArrayBuffer(30_000),
    headers: {'content-type': 'image/jpeg'},
  };
  assert.equal(
    await pathsAfter(() =>
      [...'abcdef'].forEach(key => download(key, 'thumbnail')),
    ),
    'a',
  );
  assert.equal(await pathsAfter(() => asked[0].resolve(picture)), 'bcde');
  assert.equal(
    await pathsAfter(() =>
      asked.slice(1).forEach(({reject}) => reject({code: 'ETIMEDOUT'})),
    ),
    'f',
  );
  assert.equal(await pathsAfter(() => asked[5].resolve(picture)), 'bcde');
});

const piece = (client, id, bytes, offset, size) =>
  client.request(
    'PATCH',
    `/photos/${id}?offset=${offset}&size=${size}`,
    bytes,
    {
      'content-type': 'application/octet-stream',
    },
  );

const finish = (client, fields) => {
  const form = new FormData();
  Object.entries(fields).forEach(entry => form.append(...entry));
  return client.post('/photos', form);
};

test('pieces may repeat, overlap or come early, and give the same picture as one request', async t => {
  const {owner, jobId} = await withJob(t);
  const bytes = await noise(40, 40);
  const size = bytes.length;
  const received = async (from, to) =>
    (await bodyOf(piece(owner, 'p', bytes.subarray(from, to), from, size)))
      .received;
  assert.equal(await received(100, 200), 0);
  assert.equal(await received(0, 200), 200);
  assert.equal(await received(0, 100), 200);
  assert.equal((await finish(owner, {id: 'p', jobId, size})).status, 409);
  assert.equal(await received(150, size), size);
  await bodyOf(finish(owner, {id: 'p', jobId, size}));
  await bodyOf(owner.upload(bytes, {id: 'whole', jobId}));
  assert.deepEqual(
    (await owner.get('/photos/p')).body,
    (await owner.get('/photos/whole')).body,
  );

  assert.equal((await piece(owner, 'q', bytes, 1, size)).status, 400);
  assert.equal((await piece(owner, 'q', bytes, 0, 1e9)).status, 413);
});

test('pieces go with their photo, after a week, and with the account', async t => {
  const {owner, jobId, uploads, unfinished} = await withJob(t);
  const begin = id => bodyOf(piece(owner, id, Buffer.from('abc'), 0, 9));
  await owner.add('photo', {jobId, storageKey: 'p'}, 'p');
  await begin('p');
  await owner.commit([{type: 'photo', recordId: 'p', remove: true}]);
  assert.deepEqual(await begin('p'), {received: 9});
  assert.deepEqual(await unfinished(), []);

  await begin('old');
  const [old] = await unfinished();
  await utimes(join(uploads, old), 0, 0);
  await begin('new');
  assert.equal((await unfinished()).length, 1);
  assert.notEqual((await unfinished())[0], old);

  await bodyOf(owner.request('DELETE', '/account'));
  assert.deepEqual(await unfinished(), []);
});
