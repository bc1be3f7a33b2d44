import assert from 'node:assert/strict';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {looksRight} from './steps/looks.js';
import {seedJob} from './steps/photos.js';
import {openPicture, roomPhoto, showsPictures} from './steps/pictures.js';
import {eventually, journey} from './support/index.js';

const jobPath = jobId => `/?screen=JobDetail&jobId=${jobId}`;

const choose = (phone, files) =>
  phone.choose(files, () => phone.tap('Choose photos from library'));

const sharePost = async phone => {
  const {bytes, message} = await phone.shared(() => phone.tap('Share post'));
  return {...(await openPicture(bytes)), message};
};

const QUARTERS = [
  [0.25, 0],
  [0.75, 0],
  [0.25, 0.45],
  [0.75, 0.45],
];
const coloursIn = ({colourAt}, down) =>
  QUARTERS.map(([across, top]) => colourAt(across, top + down));

journey(
  'the 2×2 post holds its four photos, upright and sharp',
  async ({signUp, open}) => {
    const account = await signUp();
    const jobId = await seedJob(account, {
      title: 'Ann Example’s hall',
      siteAddress: '1 Example Road',
    });
    const phone = await open({account, path: jobPath(jobId)});
    await choose(phone, [
      await roomPhoto('red'),
      await roomPhoto('lime', {onItsSide: true}),
      await roomPhoto('blue'),
      await roomPhoto('yellow'),
    ]);
    await showsPictures(phone, 4);
    await looksRight(phone);

    await phone.goOffline();
    await phone.tap(/^Showcase post/);
    await phone.fill('Town (optional)', 'Exampleton');
    await phone.see('Our latest job in Exampleton');
    const post = await sharePost(phone);
    assert.deepEqual([post.width, post.height], [1080, 1080]);
    assert.deepEqual(coloursIn(post, 0.24), ['yellow', 'blue', 'lime', 'red']);
    assert.deepEqual(coloursIn(post, 0.06), Array(4).fill('white'));
    // The stripes are two pixels wide here, and a picture of the screen would blur them to grey.
    const floor = Array.from({length: 40}, (_, at) =>
      post.colourAt(0.2 + at / 1080, 0.42),
    );
    assert.ok(floor.includes('black') && floor.includes('white'), floor.join());
    assert.doesNotMatch(post.message, /Ann|Road/);

    await phone.tap('Top left: choose its photo');
    await phone.tap(/^Before photo 1/);
    await phone.fill('Caption', 'Four walls, one week');
    await phone.fill('Type of job (optional)', 'Hallway');
    const swapped = await sharePost(phone);
    assert.deepEqual(coloursIn(swapped, 0.24), [
      'red',
      'blue',
      'lime',
      'yellow',
    ]);
    assert.equal(swapped.message, 'Four walls, one week');
    await looksRight(phone);

    await phone.tap(/^Choose photos/);
    await phone.tap(/^Before photo 2/);
    await phone.tap('Done');
    await phone.see('This layout needs 1 more photo.');
    assert.ok(await phone.control('Share post').isDisabled());
  },
);

journey(
  'bad files are named, and a photo reaches another phone and is deleted from both',
  async ({signUp, open, t}) => {
    const folder = await mkdtemp(join(tmpdir(), 'tiling-photos-'));
    t.after(() => rm(folder, {recursive: true}));
    const account = await signUp();
    const jobId = await seedJob(account);
    const phone = await open({account, path: jobPath(jobId)});
    const vast = await sharp({
      create: {width: 9000, height: 9000, channels: 3, background: 'grey'},
    })
      .png({compressionLevel: 1})
      .toBuffer();
    for (const [name, buffer, refusal] of [
      ['notes.jpg', Buffer.from('Grout'), 'could not be read as a picture'],
      [
        'heavy.jpg',
        Buffer.alloc(26 * 1024 * 1024),
        'is too large. The limit is 25 MB',
      ],
      ['vast.png', vast, 'is 9000 × 9000 pixels. The limit is 64 megapixels'],
    ]) {
      // By path: handing the browser 26 MB of bytes takes many seconds.
      await writeFile(join(folder, name), buffer);
      await choose(phone, join(folder, name));
      await phone.see(`“${name}” ${refusal}`);
    }

    const upload = phone.page.waitForRequest(/\/photos\?since=./);
    await choose(phone, await roomPhoto('red', {onItsSide: true}));
    await upload;
    await phone.gone('vast.png');
    const {id} = await eventually(async () => {
      const [photo, ...others] = await account.records('photo');
      assert.deepEqual([photo.uploadState, others], ['uploaded', []]);
      return photo;
    });
    const {width, height, exif} = await sharp(
      (await account.get(`/photos/${id}`)).body,
    ).metadata();
    assert.deepEqual([width, height, exif], [1600, 1200, undefined]);

    const other = await open({path: jobPath(jobId)});
    const sizes = [];
    other.context.on('request', request => {
      const {pathname, searchParams} = new URL(request.url());
      if (pathname.startsWith('/photos/')) {
        sizes.push(searchParams.get('size'));
      }
    });
    await other.signIn(account);
    await showsPictures(other, 1);
    assert.deepEqual(sizes, ['thumbnail']);
    await other.tap('Before photo 1');
    await eventually(() => assert.deepEqual(sizes, ['thumbnail', 'full']));
    await other.tap('After');
    await other.see('After photo');
    await looksRight(other);
    await other.tap('Delete photo');
    await other.tap('Delete for good');

    await eventually(async () =>
      assert.equal((await account.get(`/photos/${id}`)).status, 404),
    );
    await phone.page.reload();
    for (const {context} of [phone, other]) {
      await eventually(async () =>
        assert.ok(
          !JSON.stringify(
            await context.storageState({indexedDB: true}),
          ).includes('.img'),
        ),
      );
    }
  },
);
