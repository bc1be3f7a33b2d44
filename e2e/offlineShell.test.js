// The browser build as an installed app: it starts with no network, and takes updates.
import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {buildWebApp} from '../scripts/support/webApp.js';
import {eventually} from './support/index.js';
import {LEAN_CHROMIUM} from './support/leanChromium.js';
import {startHarness} from './support/harness.js';

const revisionOf = text => createHash('md5').update(text).digest('hex');

// What a second build would do to a changed page: the service worker lists each file by its hash.
const releaseNextVersion = async webDir => {
  const [pageFile, workerFile] = ['index.html', 'sw.js'].map(name =>
    join(webDir, name),
  );
  const page = await readFile(pageFile, 'utf8');
  const worker = await readFile(workerFile, 'utf8');
  assert.ok(worker.includes(revisionOf(page)));
  const next = page.replace('</head>', '<meta name="next-version"></head>');
  await writeFile(pageFile, next);
  await writeFile(
    workerFile,
    worker.replace(revisionOf(page), revisionOf(next)),
  );
};

const cachedPaths = page =>
  page.evaluate(async () => {
    const stores = await Promise.all(
      (await caches.keys()).map(name => caches.open(name)),
    );
    const requests = await Promise.all(stores.map(store => store.keys()));
    return requests.flat().map(({url}) => new URL(url).pathname);
  });

test('the browser app', async t => {
  const webDir = await mkdtemp(join(tmpdir(), 'tiling-web-'));
  await (process.env.WEB_DIR
    ? cp(process.env.WEB_DIR, webDir, {recursive: true})
    : buildWebApp(webDir));
  const harness = await startHarness({webDir, flags: LEAN_CHROMIUM});
  t.after(async () => {
    await harness.close();
    await rm(webDir, {recursive: true});
  });
  const account = await harness.signUp();
  const phone = await harness.open({account});
  const {page, context} = phone;

  await t.test('can be added to a home screen', async () => {
    const devTools = await context.newCDPSession(page);
    const {installabilityErrors} = await devTools.send(
      'Page.getInstallabilityErrors',
    );
    // A test's window is a private one, and that is all that may stand in the way.
    assert.deepEqual(
      installabilityErrors.filter(({errorId}) => errorId !== 'in-incognito'),
      [],
    );
    const {icons} = JSON.parse(
      (await devTools.send('Page.getAppManifest')).data,
    );
    assert.equal(icons.length, 3);
    for (const {src} of icons) {
      assert.equal(
        (await fetch(`${harness.server.url}/${src}`)).headers.get(
          'content-type',
        ),
        'image/png',
      );
    }
  });

  await t.test(
    'is one classic script, whose compiled copy a browser keeps',
    async () => {
      const types = await page.evaluate(() =>
        [...document.scripts].map(({type}) => type),
      );
      assert.deepEqual(types, ['']);
    },
  );

  await t.test(
    'starts with no network, at any screen, in its own typeface',
    async () => {
      await phone.goOffline();
      await harness.server.halt();
      await page.goto('/?screen=CustomerForm');
      await phone.fill('Name', 'Pat Example');
      await phone.tap('Save customer');
      await phone.see('Pat Example');
      const faces = await page.evaluate(async () =>
        (await document.fonts.load('1em Poppins-Medium', 'Raj राज')).map(
          ({status}) => status,
        ),
      );
      assert.deepEqual(faces, ['loaded', 'loaded']);
    },
  );

  await t.test('takes an update without losing queued work', async () => {
    await releaseNextVersion(webDir);
    await context.route('**/sync/**', route => route.abort());
    await harness.server.resume();
    await phone.goOnline();
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    await phone.tap('Update');
    await page
      .locator('meta[name="next-version"]')
      .waitFor({state: 'attached'});
    await phone.see('Pat Example');
    assert.deepEqual(await account.records('customer'), []);

    await context.unrouteAll();
    await page.reload();
    await eventually(async () =>
      assert.equal((await account.records('customer'))[0]?.name, 'Pat Example'),
    );
    assert.deepEqual(phone.faults, []);
  });

  await t.test(
    "keeps only its own files, never the API's replies or a customer's page",
    async () => {
      const [{id: customerId}] = await account.records('customer');
      await account.change('customer', customerId, {email: 'pat@example.com'});
      const jobId = await account.add('job', {customerId, title: 'Hall floor'});
      const lines = [
        {id: 'tiles', description: 'Tiles', qty: 1, unitPrice: 25},
      ];
      const {link} = await account.send(
        'quote',
        await account.add('quote', {jobId, lines}),
      );
      assert.equal((await page.goto(link)).fromServiceWorker(), false);

      const paths = await cachedPaths(page);
      assert.ok(paths.includes('/index.html'));
      assert.deepEqual(
        paths.filter(
          path => !/^\/(assets\/|icon|index\.html|manifest)/.test(path),
        ),
        [],
      );
    },
  );
});
