import assert from 'node:assert/strict';
import {openJob, seedJob, takePhotos} from '../../steps/photos.js';

export const offlinePhotos = {
  number: 7,
  name: 'Offline photos: saved with no signal, and on a second device once it returns',
  run: async ({signUp, open, eventually}) => {
    const account = await signUp();
    await seedJob(account);
    const phone = await open({account});
    await openJob(phone);
    await phone.goOffline();

    await takePhotos(phone, 2);
    await phone.goToTab('Customers');
    await phone.tap('New customer');
    await phone.fill('Name', 'Pat Offline');
    await phone.tap('Save customer');
    await phone.see('Ongoing jobs');

    await phone.restart();
    await phone.goToTab('Customers');
    await phone.see('Pat Offline');
    await openJob(phone);
    await phone.offers('Before photo 1, waiting to upload');
    await phone.offers('Before photo 2, waiting to upload');
    await phone.showsPictures(2);
    assert.equal((await account.records('photo')).length, 0);

    await phone.goOnline();
    await phone.offers('Before photo 1');
    await phone.offers('Before photo 2');
    await eventually(async () =>
      assert.equal(
        (await account.records('photo')).map(photo => photo.uploadState).join(),
        'uploaded,uploaded',
      ),
    );

    const second = await open({account});
    await second.goToTab('Customers');
    await second.see('Pat Offline');
    await openJob(second);
    await second.showsPictures(2);
  },
};
