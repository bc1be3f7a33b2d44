import assert from 'node:assert/strict';
import {openJob, seedJob, takePhotos} from '../../steps/photos.js';

export const showcaseExport = {
  number: 9,
  name: 'Showcase export: one 2×2 image, and a caption with the business name',
  run: async ({signUp, open}) => {
    const account = await signUp();
    await seedJob(account, {jobType: 'Bathroom', town: 'Exampleton'});
    const phone = await open({account});
    await openJob(phone);
    await takePhotos(phone, 4);

    await phone.tap(/^Showcase post/);
    await phone.tap('2×2');
    await phone.showsPictures(4);
    const {fileName, bytes, message} = await phone.shared(() =>
      phone.tap('Share post'),
    );
    assert.equal(fileName, 'Example Tiling post.jpg');
    assert.equal(bytes.toString('hex', 0, 2), 'ffd8');
    assert.match(message, /^Bathroom in Exampleton, tiled by Example Tiling/);
  },
};
