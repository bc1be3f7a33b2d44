import assert from 'node:assert/strict';
import {openJob, seedJob, takePhotos} from '../../steps/photos.js';

export const dataDeletion = {
  number: 12,
  name: 'Data deletion: nothing is left, and signing in again shows an empty Business Setup',
  run: async ({signUp, open, eventually}) => {
    const account = await signUp();
    await seedJob(account);
    const phone = await open({account});
    await openJob(phone);
    await takePhotos(phone, 1);
    const traces = async () => {
      const stored = await phone.stored();
      return ['Ann Example', account.email, account.businessId, '.img'].filter(
        trace => stored.includes(trace),
      );
    };
    assert.equal((await traces()).length, 4);

    await phone.goToTab('Settings');
    await phone.tap('Delete my data');
    await phone.offers('Export everything');
    await phone.tap('Delete for good');
    await phone.see('Type the word DELETE here first.');
    await phone.fill('Type DELETE to confirm', 'DELETE');
    await phone.tap('Delete for good');
    await phone.see('Sign in to your business');
    await eventually(async () => assert.equal((await traces()).join(), ''));
    assert.equal((await account.get('/sync/pull')).status, 410);

    // The account went too, so the same email and password make a new one.
    await phone.fill('Email', account.email);
    await phone.fill('Password', account.password);
    await phone.tap('Sign in');
    await phone.tapToBeAsked('Create an account');
    await phone.see(account.email);
    await phone.tap('Create account');
    await phone.see('Set up your business');
    assert.equal(await phone.valueOf('Business name'), '');
  },
};
