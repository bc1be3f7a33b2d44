import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {LIMITS} from '../limits.js';
import {
  addJob,
  addMember,
  assertRefused,
  bodyOf,
  plainPicture,
  recordOf,
  startServer,
} from '../testing/index.js';

const server = await startServer();
after(server.stop);
const tiler = await server.signUp();
const jobId = await addJob(tiler);
const jpeg = await plainPicture().jpeg().toBuffer();

const fetched = async path => sharp(await bodyOf(tiler.get(`/photos/${path}`)));

test('a photo on its side arrives upright, with a thumbnail and no tags', async () => {
  // Stored 3000 × 2000 with a red left half, and tagged to be turned a quarter clockwise.
  const red = await plainPicture(1500, 2000, 'red').png().toBuffer();
  const taken = await plainPicture(3000, 2000, 'blue')
    .composite([{input: red, left: 0, top: 0}])
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
    .jpeg()
    .toBuffer();
  const takenAt = '2026-10-01T09:00:00.000Z';
  const {id, storageKey} = await bodyOf(
    tiler.upload(taken, {jobId, kind: 'before', takenAt}),
  );

  for (const [path, size] of [
    [id, [1707, 2560]],
    [`${id}?size=thumbnail`, [320, 480]],
  ]) {
    const picture = await fetched(path);
    const {width, height, exif, orientation} = await picture.metadata();
    assert.deepEqual(
      [width, height, exif, orientation],
      [...size, undefined, undefined],
    );
    const [r, , b] = await picture
      .extract({left: width - 5, top: 5, width: 1, height: 1})
      .raw()
      .toBuffer();
    assert.ok(r > 200 && b < 50, 'the red half is on top');
  }
  const record = await recordOf(tiler, 'photo', id);
  assert.deepEqual(
    [
      record.jobId,
      record.storageKey,
      record.kind,
      record.takenAt,
      record.uploadState,
    ],
    [jobId, storageKey, 'before', takenAt, 'uploaded'],
  );
});

test('a logo keeps its transparency and its name, and is never replaced', async () => {
  const clear = await plainPicture(2400, 300, '#0000').png().toBuffer();
  assert.deepEqual(await bodyOf(tiler.upload(clear, {id: '..logo'})), {
    id: '..logo',
    storageKey: '..logo',
  });
  await bodyOf(tiler.upload(jpeg, {id: '..logo'}));
  const logo = await fetched('..logo');
  const {format, width, height} = await logo.metadata();
  assert.deepEqual(
    [format, width, height, (await logo.stats()).isOpaque],
    ['png', 1200, 150, false],
  );
});

test("a repeated upload makes no duplicate, and keeps the phone's later edits", async () => {
  const upload = id => bodyOf(tiler.upload(jpeg, {id, jobId, kind: 'before'}));
  const before = (await tiler.records('photo')).length;
  await Promise.all([upload('twice'), upload('twice')]);
  await tiler.change('photo', 'twice', {kind: 'after'});
  await upload('twice');
  assert.equal((await tiler.records('photo')).length, before + 1);
  assert.equal((await recordOf(tiler, 'photo', 'twice')).kind, 'after');
});

test('a photo that was removed before its upload ended stays removed', async () => {
  await tiler.add('photo', {jobId, storageKey: 'blurred'}, 'blurred');
  await tiler.commit([{type: 'photo', recordId: 'blurred', remove: true}]);
  await bodyOf(tiler.upload(jpeg, {id: 'blurred', jobId}));
  assert.equal(await recordOf(tiler, 'photo', 'blurred'), undefined);
  await assertRefused(tiler.get('/photos/blurred'), 404);
});

test('removing a photo, or its job, takes its files, and a late edit revives nothing', async () => {
  const ownJobId = await addJob(tiler);
  for (const [id, removal] of [
    ['first', {type: 'photo', recordId: 'first'}],
    ['second', {type: 'job', recordId: ownJobId}],
  ]) {
    await bodyOf(tiler.upload(jpeg, {id, jobId: ownJobId}));
    await tiler.commit([{...removal, remove: true}]);
    await tiler.change('photo', id, {kind: 'after'});
    assert.equal(await recordOf(tiler, 'photo', id), undefined);
    await assertRefused(tiler.get(`/photos/${id}`), 404);
    await assertRefused(tiler.get(`/photos/${id}?size=thumbnail`), 404);
  }
});

test('a member adds photos, but no logo', async () => {
  const member = await addMember(server, tiler);
  await bodyOf(member.upload(jpeg, {jobId}));
  await assertRefused(member.upload(jpeg), 403, /logo/);
});

test('what is not a usable picture is refused by name and cause', async () => {
  const cutShort = (
    await plainPicture(600, 600).png({compressionLevel: 0}).toBuffer()
  ).subarray(0, 5000);
  // A JPEG's frame header gives its height and width, here as 30,000 each.
  const vast = Buffer.from(jpeg);
  vast.writeUInt32BE(
    30_000 * 65_537,
    vast.indexOf(Buffer.from([0xff, 0xc0])) + 5,
  );
  const cases = [
    ['notes.txt', 'Measure the hall', 400, /^notes\.txt is not a JPEG/],
    ['blob', 'Measure the hall', 400, /^The file is not a JPEG/],
    ['refused.full.img', cutShort, 400, /^The file is damaged/],
    ['empty.png', '', 400, /^empty\.png is not/],
    [
      'logo.svg',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      400,
      /^logo\.svg is not/,
    ],
    ['half.png', cutShort, 400, /^half\.png is damaged/],
    ['vast.jpg', vast, 413, /30000 × 30000 pixels.*64 megapixels/],
    [
      'long.jpg',
      Buffer.alloc(LIMITS.pictureBytes + 1),
      413,
      /^long\.jpg is too large.*25 MB/,
    ],
  ];
  for (const [name, bytes, status, words] of cases) {
    await assertRefused(
      tiler.upload(bytes, {id: 'refused', jobId}, name),
      status,
      words,
    );
  }
  await assertRefused(
    tiler.upload(jpeg, {id: 'refused', jobId: 'missing'}),
    400,
    /^jobId/,
  );
  await assertRefused(
    tiler.upload(jpeg, {id: 'refused', jobId, kind: 'during'}),
    400,
    /^kind/,
  );
  await assertRefused(tiler.upload(jpeg, {id: '../out'}), 400, /^id/);
  await assertRefused(tiler.post('/photos', {jobId}), 400, /multipart/);
  await assertRefused(tiler.get('/photos/refused'), 404);
});
