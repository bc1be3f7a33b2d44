/* global twins */
// The browser twins of src/native/, each doing its real job in Chromium.
import assert from 'node:assert/strict';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {inProject} from '../scripts/support/root.js';
import {buildWebApp} from '../scripts/support/webApp.js';
import viteConfig from '../vite.config.js';
import {LEAN_CHROMIUM} from './support/leanChromium.js';
import {startHarness} from './support/harness.js';

const webDir = await mkdtemp(join(tmpdir(), 'tiling-twins-'));
const appConfig = viteConfig({mode: 'production'});
await buildWebApp(webDir, {
  ...appConfig,
  configFile: false,
  root: inProject('e2e/support/twins'),
  // This page has no use for a service worker, which takes longer to build than the rest.
  plugins: [],
  build: {...appConfig.build, outDir: webDir},
});
const harness = await startHarness({webDir, flags: LEAN_CHROMIUM});
after(async () => {
  await harness.close();
  await rm(webDir, {recursive: true});
});

// A window is slow to open, so tests that need no options share one.
const usual = await harness.open();
const reloaded = () => usual.page.reload().then(() => usual);

const withPhone = (name, steps, options) =>
  test(name, async () => {
    const phone = await (options ? harness.open(options) : reloaded());
    await steps(phone, phone.page);
    assert.deepEqual(phone.faults.splice(0), []);
  });

const plain = (width, height, background) =>
  sharp({create: {width, height, channels: 4, background}});

const pick = async (phone, files, options) => {
  await phone.page.evaluate(settings => {
    document.getElementById('go').onclick = () => {
      window.picked = twins
        .pickPictures(settings)
        .catch(({message}) => message);
    };
  }, options);
  await phone.choose(files, () => phone.tap('Go'));
  return phone.page.evaluate(() => window.picked);
};

const imageAt = async (page, uri) =>
  sharp(
    Buffer.from(
      await page.evaluate(async from => twins.bytesOf(await fetch(from)), uri),
    ),
  );

withPhone(
  'a photo taken sideways comes out upright, scaled down and without its EXIF',
  async (phone, page) => {
    const buffer = await plain(400, 200, 'red')
      .withMetadata({orientation: 6})
      .jpeg()
      .toBuffer();
    const [photo] = await pick(
      phone,
      {name: 'wall.jpg', mimeType: 'image/jpeg', buffer},
      {maxSide: 100},
    );
    const {width, height, format, exif} = await (
      await imageAt(page, photo.uri)
    ).metadata();
    assert.deepEqual(
      [width, height, format, exif],
      [50, 100, 'jpeg', undefined],
    );
    assert.deepEqual(
      [photo.width, photo.height, photo.name],
      [50, 100, 'wall.jpg'],
    );
  },
);

withPhone(
  'a transparent logo stays transparent, and is kept through a reload',
  async (phone, page) => {
    const buffer = await plain(40, 20, '#0000').webp().toBuffer();
    const [logo] = await pick(phone, {
      name: 'logo.webp',
      mimeType: 'image/webp',
      buffer,
    });
    await page.evaluate(uri => twins.keepFile('one/logo', uri), logo.uri);
    await page.reload();
    const kept = await imageAt(
      page,
      await page.evaluate(() => twins.fileUri('one/logo')),
    );
    assert.deepEqual(
      [logo.mimeType, logo.width, (await kept.stats()).isOpaque],
      ['image/png', 40, false],
    );
    assert.match(
      await page.evaluate(() => twins.fileDataUri('one/logo', 'image/png')),
      /^data:image\/png;base64,iVBOR/,
    );
  },
);

withPhone('a file that is no picture is named', async phone => {
  const file = {
    name: 'prices.png',
    mimeType: 'image/png',
    buffer: Buffer.from('Tiles, 25'),
  };
  assert.match(await pick(phone, file), /prices\.png/);
});

withPhone('removing a folder leaves its neighbour', async (phone, page) => {
  const left = await page.evaluate(async () => {
    const names = ['one/logo', 'one-more/logo'];
    await Promise.all(
      names.map(name => twins.saveBytes(name, new ArrayBuffer(4))),
    );
    await twins.removeFolder('one');
    return Promise.all(names.map(twins.hasFile));
  });
  assert.deepEqual(left, [false, true]);
});

withPhone(
  'the camera takes a picture, and is let go afterwards',
  async (phone, page) => {
    const shot = await page.evaluate(async () => {
      const isAllowed = await twins.askForCamera();
      const {mimeType, width} = await twins
        .mount(twins.CameraView, {maxSide: 320})
        .current.capture();
      [window.track] = document.querySelector('video').srcObject.getTracks();
      twins.mount(null);
      return {isAllowed, mimeType, width};
    });
    assert.deepEqual(shot, {
      isAllowed: true,
      mimeType: 'image/jpeg',
      width: 320,
    });
    await page.waitForFunction(() => window.track.readyState === 'ended');
  },
  {permissions: ['camera']},
);

withPhone(
  'a refused camera or location says so, and an allowed location gives a fix',
  async ({context}, page) => {
    assert.equal(await page.evaluate(() => twins.askForCamera()), false);
    assert.equal(
      await page.evaluate(() =>
        twins.currentPosition().catch(({denied}) => denied),
      ),
      true,
    );
    await context.grantPermissions(['geolocation']);
    assert.deepEqual(await page.evaluate(() => twins.currentPosition()), {
      lat: 53.8,
      lng: -1.55,
    });
  },
  {geolocation: {latitude: 53.8, longitude: -1.55}},
);

withPhone(
  'a view is shared as a picture of the size asked for, with its message copied',
  async (phone, page) => {
    const shareView = () =>
      page.evaluate(async () => {
        const view = twins.mount('div', {
          style: {width: 100, height: 100, background: 'blue'},
        });
        const file = await twins.captureView(view, {
          fileName: 'Hall/floor',
          width: 400,
          height: 400,
        });
        return twins.share({file, message: 'Finished today'});
      });
    const {fileName, bytes, message} = await phone.shared(shareView);
    assert.deepEqual([fileName, message], ['Hall floor.jpg', 'Finished today']);
    assert.equal((await sharp(bytes).metadata()).width, 400);
    assert.ok((await sharp(bytes).stats()).channels[2].min > 200);

    await phone.cancelShares();
    assert.deepEqual(await shareView(), {shared: false});
  },
);

withPhone(
  'with no PDF from the server, the print dialog gets the document with scripts off',
  async (phone, page) => {
    const html = '<p>Quote Q-0001</p><script>parent.hasRun = true</script>';
    const file = await page.evaluate(
      source =>
        twins.makePdf({
          html: source,
          fileName: 'Quote',
          serverPdf: () => Promise.reject(new Error('Offline')),
        }),
      html,
    );
    assert.equal(file, null);
    assert.match(await phone.printed(), /Q-0001/);
    assert.equal(await page.evaluate(() => window.hasRun), undefined);
    // Chromium reports the script that it blocked.
    assert.match(phone.faults.splice(0).join(), /Blocked script execution/);
  },
);

withPhone(
  'a day can be typed over another, key by key',
  async (phone, page) => {
    await page.evaluate(() => {
      const show = value => {
        window.day = value;
        twins.mount(twins.DayPicker, {
          value,
          onChange: show,
          accessibilityLabel: 'Paid on',
        });
      };
      show('2026-06-15');
    });
    // The day and the month are alike, since the system's language sets their order.
    await phone.field('Paid on').pressSequentially('07072027');
    assert.equal(await page.evaluate(() => window.day), '2027-07-07');
  },
);
