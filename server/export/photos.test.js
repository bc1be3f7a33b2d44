import assert from 'node:assert/strict';
import {buffer} from 'node:stream/consumers';
import {test} from 'node:test';
import {unzipSync} from 'fflate';
import sharp from 'sharp';
import {addJob, bodyOf, plainPicture, serverFor} from '../testing/index.js';
import {exportOf} from './archive.js';

const photosIn = zip =>
  Object.entries(unzipSync(zip)).filter(([name]) => name.startsWith('photos/'));

/** The folders in an export of these `[title, customer's name]`, each with one photo. */
const foldersFor = async (t, jobs) => {
  const owner = await (await serverFor(t)).signUp();
  const jpeg = await plainPicture().jpeg().toBuffer();
  for (const [title, name] of jobs) {
    await bodyOf(
      owner.upload(jpeg, {jobId: await addJob(owner, {title}, {name})}),
    );
  }
  return photosIn(await bodyOf(owner.get('/account/export'))).map(
    ([name]) => name.split('/')[1],
  );
};

test('each job has a folder of its own', async t => {
  assert.deepEqual(
    await foldersFor(t, [
      ['Bathroom', 'Ann Example'],
      ['Bathroom', 'Bob Example'],
      ['bathroom!', 'Ann Example'],
      ['Bathroom', 'Ann Example (2)'],
      ['❤️', '?'],
    ]),
    [
      'Bathroom - Ann Example',
      'Bathroom - Bob Example',
      'bathroom - Ann Example (2)',
      'Bathroom - Ann Example 2',
      'Job - Customer',
    ],
  );
});

test('names keep their marks, and are cut between letters to fit a file system', async t => {
  assert.deepEqual(
    await foldersFor(t, [
      ['ห้องน้ำ', 'शर्मा'],
      ['Cafe\u0301', 'Ọ̀ṣun'],
      ['कि'.repeat(100), '𠮷'.repeat(100)],
    ]),
    ['ห้องน้ำ - शर्मा', 'Café - Ọ̀ṣun', `${'कि'.repeat(16)} - ${'𠮷'.repeat(25)}`],
  );
});

test('a photo deleted during the download is left out of a whole zip', async t => {
  const server = await serverFor(t);
  const owner = await server.signUp();
  const jobId = await addJob(owner);
  // Noise makes each too large to wait in a stream's buffer.
  const noise = {type: 'gaussian', mean: 128, sigma: 60};
  const jpeg = await sharp({
    create: {width: 600, height: 600, channels: 3, noise},
  })
    .jpeg()
    .toBuffer();
  const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
  for (const id of ids) {
    await bodyOf(owner.upload(jpeg, {id, jobId}));
  }

  const {stream} = await exportOf(server.app, owner.businessId);
  await owner.commit([{type: 'photo', recordId: 'e', remove: true}]);
  const stored = await bodyOf(owner.get('/photos/a'));
  assert.deepEqual(
    photosIn(await buffer(stream)).map(([name, bytes]) => [
      name.at(-5),
      stored.equals(bytes),
    ]),
    ['a', 'b', 'c', 'd', 'f'].map(id => [id, true]),
  );
});
