import assert from 'node:assert/strict';

import {halfTiledBathroom} from '../core/geometry/testing/rooms.js';
import {looksRight} from './steps/looks.js';
import {seedJob} from './steps/photos.js';
import {journey} from './support/index.js';

journey(
  'the room turns, and a touch on a wall opens only that wall',
  async ({signUp, open}) => {
    const account = await signUp();
    const jobId = await seedJob(account);
    const areaId = await account.add('area', {
      jobId,
      ...halfTiledBathroom().named('Bathroom'),
    });
    const phone = await open({
      account,
      path: `/?screen=AreaSketch&jobId=${jobId}&areaId=${areaId}`,
    });
    await phone.tap('See the room');
    await phone.page.getByTestId('label-wall-1').waitFor();
    await looksRight(phone);
    await phone.tap('Turn anticlockwise');
    const name = phone.page.getByTestId('label-wall-3');
    const {x, y, width} = await name.boundingBox();
    const wall = await name.textContent();
    await phone.page.touchscreen.tap(x + width / 2, y + 60);
    await phone.gone('Tap a wall or a fitting');
    await phone.page.getByRole('img', {name: `Sketch of ${wall}.`}).waitFor();
    assert.equal(await phone.page.getByRole('dialog').count(), 0);
  },
);
