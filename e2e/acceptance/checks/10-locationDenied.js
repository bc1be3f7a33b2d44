import assert from 'node:assert/strict';
import {openJob, seedJob} from '../../steps/photos.js';

export const locationDenied = {
  number: 10,
  name: 'Location denied: it is explained, and the address field is focused',
  run: async ({signUp, open, eventually}) => {
    const account = await signUp();
    await seedJob(account, {siteAddress: '1 Example Road'});
    const phone = await open({account, denies: 'location'});
    await openJob(phone);
    await phone.tap('Use my location');
    await phone.see('Location is turned off for this app');
    await eventually(async () =>
      assert.ok(await phone.isFocused('Site address')),
    );
    assert.equal(await phone.valueOf('Site address'), '1 Example Road');
  },
};
