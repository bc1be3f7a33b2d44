// A backup is made while phones go on adding and deleting photos.
import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {signedInAgain, withBackupFolder} from '../testing/backups.js';
import {filesUnder, interceptFiles} from '../testing/disk.js';
import {addJob, bodyOf, onPostgres, plainPicture} from '../testing/index.js';

const jpeg = await plainPicture().jpeg().toBuffer();

const withPhotos = async (t, ids) => {
  const site = await withBackupFolder(t);
  const {server, owner, loseDisk} = site;
  const jobId = await addJob(owner);
  const upload = id => bodyOf(owner.upload(jpeg, {id, jobId}));
  for (const id of ids) {
    await upload(id);
  }
  return {
    ...site,
    upload,
    remove: (...removed) =>
      owner.commit(
        removed.map(recordId => ({type: 'photo', recordId, remove: true})),
      ),
    /** The photos on a new machine, which must each have their two files and leave no others. */
    restoredPhotos: async () => {
      await loseDisk();
      const moved = await signedInAgain(server, owner);
      const photos = await moved.records('photo');
      for (const {id} of photos) {
        await bodyOf(moved.get(`/photos/${id}`));
      }
      const files = await filesUnder(server.dataDir);
      assert.equal(
        files.filter(name => /\.(photo|thumbnail)$/.test(name)).length,
        photos.length * 2,
      );
      return photos.map(({id}) => id).sort();
    },
  };
};

/** Runs `act` once, before the first read that `isDue` picks. */
const beforeRead = (t, isDue, act) => {
  const stop = interceptFiles(
    t,
    'readFile',
    async (readFile, path, options) => {
      if (isDue(String(path))) {
        stop();
        await act();
      }
      return readFile(path, options);
    },
  );
};

const nthPicture = count => {
  let seen = 0;
  return path => /\.(photo|thumbnail)$/.test(path) && ++seen === count;
};

if (!onPostgres) {
  test('photos deleted during a backup are left out, and one added is in it', async t => {
    const {backUp, upload, remove, restoredPhotos} = await withPhotos(t, [
      'a',
      'b',
      'c',
    ]);
    beforeRead(t, nthPicture(3), async () => {
      await remove('a', 'b', 'c');
      await upload('d');
    });
    await backUp();
    assert.deepEqual(await restoredPhotos(), ['d']);
  });

  test('a photo deleted after its record was copied keeps its file', async t => {
    const {folder, backUp, remove, restoredPhotos} = await withPhotos(t, [
      'a',
      'b',
    ]);
    beforeRead(
      t,
      () => existsSync(join(folder, 'unfinished.sqlite')),
      () => remove('a'),
    );
    await backUp();
    assert.deepEqual(await restoredPhotos(), ['a', 'b']);
  });

  test('a business deleted during a backup leaves no picture in it', async t => {
    const {owner, folder, backUp} = await withPhotos(t, ['a', 'b']);
    beforeRead(t, nthPicture(3), () =>
      bodyOf(owner.request('DELETE', '/account')),
    );
    assert.match(await backUp(), /Backed up 0 businesses/);
    assert.deepEqual(await filesUnder(join(folder, 'photos')), []);
  });
}
