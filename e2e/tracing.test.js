import assert from 'node:assert/strict';
import sharp from 'sharp';

import {areaM2Of} from '../core/geometry/index.js';
import {looksRight} from './steps/looks.js';
import {seedJob} from './steps/photos.js';
import {fingersOn, saveArea, walkLengths} from './steps/sketch.js';
import {eventually, journey} from './support/index.js';

// An L of 4 × 3 m less 1 × 1 m, at 200 pixels to the metre.
const SIZE = {width: 1200, height: 900};
const CORNERS = [
  [200, 150],
  [1000, 150],
  [1000, 550],
  [800, 550],
  [800, 750],
  [200, 750],
];

const planFile = async () => ({
  name: 'plan.png',
  mimeType: 'image/png',
  buffer: await sharp(
    Buffer.from(
      `<svg width="${SIZE.width}" height="${SIZE.height}"><rect width="100%" height="100%" fill="white"/><polygon points="${CORNERS.join(' ')}" fill="none" stroke="black" stroke-width="6"/></svg>`,
    ),
  )
    .png()
    .toBuffer(),
});

journey(
  'a plan is traced offline, and reaches another phone but not the job’s photos',
  async ({signUp, open}) => {
    const account = await signUp();
    const jobId = await seedJob(account);
    const path = `/?screen=JobDetail&jobId=${jobId}`;
    const phone = await open({account, path});
    await phone.tap('Sketch an area');
    await phone.goOffline();
    await phone.tap('Trace a plan');
    await phone.choose([await planFile()], () =>
      phone.tap('Choose a plan from library'),
    );
    await phone.see('Tap one end');
    const fingers = await fingersOn(phone);
    const cornerAt = async index => {
      await fingersOn(phone);
      const box = await phone.page.getByTestId('sketch-picture').boundingBox();
      const [x, y] = CORNERS[index].map(
        pixels => (pixels * box.width) / SIZE.width,
      );
      return {x: box.x + x, y: box.y + y};
    };
    await fingers.tap(await cornerAt(0));
    await fingers.tap(await cornerAt(1));
    await walkLengths(phone, [4]);

    const first = await cornerAt(0);
    await fingers.hold({x: first.x + 30, y: first.y + 30}, first);
    await phone.page
      .getByTestId('loupe')
      .getByTestId('sketch-picture')
      .waitFor();
    await fingers.lift();
    for (const index of [1, 2, 3, 4, 5, 0]) {
      await fingers.tap(await cornerAt(index));
    }
    await phone.see('Net area, as traced');
    await phone.see(/^(10\.9\d|11\.0\d) m²$/);
    await looksRight(phone);
    await saveArea(phone);
    await phone.see('Keep before, progress and after photos');

    await phone.goOnline();
    await eventually(async () => {
      const [area] = await account.records('area');
      const [photo] = await account.records('photo');
      assert.ok(Math.abs(areaM2Of(area) - 11) < 0.1);
      assert.deepEqual([photo.kind, photo.uploadState], ['plan', 'uploaded']);
    });
    const other = await open({account, path});
    await other.tap('Room 1');
    await other.page.getByTestId('sketch-picture').waitFor();
    await other.tap('More');
    await other.tap(/^Remove the picture/);
    await saveArea(other);
    await eventually(async () =>
      assert.deepEqual(await account.records('photo'), []),
    );
  },
);
