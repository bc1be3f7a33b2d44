// The server loses its disk, and the app's own picture store fills its photo folder again.
import assert from 'node:assert/strict';
import {readdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';

import {recordsIn} from '../../core/records/index.js';
import {
  signedInAgain,
  tempFolderFor,
  withBackupFolder,
} from '../../server/testing/backups.js';
import {
  addJob,
  addMember,
  bodyOf,
  plainPicture,
} from '../../server/testing/index.js';
import {openPhone} from './testing/phone.js';

const png = await plainPicture().png().toBuffer();

const withPhones = async t => {
  const site = await withBackupFolder(t);
  const {server, owner} = site;
  const jobId = await addJob(owner);
  const uri = join(await tempFolderFor(t), 'picked');
  await writeFile(uri, png);
  const picked = {uri, mimeType: 'image/png'};

  const open = async (client, {folder, storage} = {}) => {
    const kept = {folder: folder ?? (await tempFolderFor(t)), storage};
    const phone = await openPhone(server.url, client.account, kept);
    t.after(phone.close);
    await phone.syncWithPhotos();
    return {
      ...phone,
      reopen: async () =>
        open(await signedInAgain(server, client), {...kept, ...phone}),
      takePhoto: async () => {
        const key = await phone.pictures.addPhoto(picked, {jobId});
        await phone.syncWithPhotos();
        return key;
      },
    };
  };
  return {...site, open};
};

test('each lost picture is uploaded again by a phone that has it and may', async t => {
  const {server, owner, backUp, loseDisk, open} = await withPhones(t);
  const office = await open(owner);
  const van = await open(await addMember(server, owner));
  const early = await office.takePhoto();
  const logoKey = 'logo';
  await owner.change('business', owner.businessId, {logoKey});
  await backUp();
  await bodyOf(owner.upload(png, {id: logoKey}));
  const [late, viewed] = [await van.takePhoto(), await office.takePhoto()];
  await office.pictures.uriOf(logoKey);
  await van.sync();
  await van.pictures.uriOf(logoKey);
  await van.pictures.uriOf(viewed);
  await office.pictures.forget(viewed);
  [office, van].forEach(phone => phone.close());

  await loseDisk();
  for (const phone of [await van.reopen(), await office.reopen()]) {
    await phone.sync();
    const {uploads, refusals, recordIndex} = phone.state();
    assert.deepEqual([uploads, refusals], [{}, []]);
    assert.deepEqual(
      recordsIn(recordIndex, 'photo').map(({id, uploadState}) => [
        id,
        uploadState,
      ]),
      [early, late, viewed].map(id => [id, 'uploaded']),
    );
  }
  const {get} = await signedInAgain(server, owner);
  for (const key of [early, late, viewed, logoKey]) {
    await bodyOf(get(`/photos/${key}`));
  }
});

test('a lost photo that was deleted with no signal is not uploaded again', async t => {
  const {server, owner, backUp, loseDisk, open} = await withPhones(t);
  await backUp();
  const phone = await open(owner);
  const key = await phone.takePhoto();
  phone.close();
  await phone.commit([{type: 'photo', recordId: key, remove: true}]);

  await loseDisk();
  assert.deepEqual((await phone.reopen()).state().uploads, {});
  const files = await readdir(server.dataDir, {recursive: true});
  assert.deepEqual(
    files.filter(name => /^photos./.test(name)),
    [],
  );
});
