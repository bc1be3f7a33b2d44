// Crashes, and a browser that closes, clears, fills or may evict its storage.
import assert from 'node:assert/strict';
import {addCustomer} from './steps/jobs.js';
import {looksRight} from './steps/looks.js';
import {eventually, journey} from './support/index.js';

// A new phone, so that a script or a quota is not left on a shared one.
const OWN_PHONE = {locale: 'en-GB'};

const serverHas = (account, names) =>
  eventually(async () =>
    assert.deepEqual(
      (await account.records('customer')).map(({name}) => name).sort(),
      names,
    ),
  );

const originOf = ({page}) => new URL(page.url()).origin;

const clearStorage = phone =>
  phone.devTools.send('Storage.clearDataForOrigin', {
    origin: originOf(phone),
    storageTypes: 'indexeddb',
  });

const expectFaults = ({faults}, pattern) => {
  assert.ok(faults.length > 0);
  faults.splice(0).forEach(fault => assert.match(fault, pattern));
};

journey(
  'a crash stays on its screen, and is logged with no name',
  async ({signUp, open}) => {
    const account = await signUp();
    await account.add('customer', {name: 'Zoë Example'});
    const phone = await open({account});
    await phone.tap('Customers');
    await phone.see('Zoë Example');
    await phone.page.evaluate(() => {
      const {normalize} = String.prototype;
      const set = value => Object.assign(String.prototype, {normalize: value});
      set(() => {
        throw new TypeError('Zoë Example');
      });
      window.mend = () => {
        set(normalize);
      };
    });
    await phone.fill('Search customers', 'Zoë');
    await phone.see('This screen hit a fault');
    await phone.page.evaluate(() => window.mend());
    await looksRight(phone);

    await phone.tap('Try again');
    await phone.see('Zoë Example');

    await phone.page.evaluate(() => {
      setTimeout(() => {
        throw new RangeError('Zoë Example');
      });
      Promise.reject(new URIError('Zoë Example'));
    });
    await phone.see('Something went wrong. Your saved');
    await phone.tap('Settings');
    await phone.tap(/^Fault log/);
    await phone.see('Uncaught: RangeError');
    await phone.page.reload();
    await phone.tap('Share the fault log');
    await phone.see('Copied');
    const log = await phone.clipboard();
    assert.match(
      log,
      /Customers screen: TypeError\n {2}at \S+ \S+\.js:\d+:\d+/,
    );
    assert.match(log, /Uncaught: URIError/);
    assert.doesNotMatch(log, /Zoë|Example|http/);
    await looksRight(phone);
    expectFaults(phone, /Zoë Example/);
  },
);

journey(
  'storage that will not open, or is closed, is opened again',
  async ({signUp, open}) => {
    const account = await signUp();
    const phone = await open({account, ...OWN_PHONE});
    await phone.page.addInitScript(() => {
      const {open: openDatabase} = IDBFactory.prototype;
      window.isBroken = true;
      window.connections = [];
      IDBFactory.prototype.open = function (...given) {
        if (window.isBroken) {
          throw new DOMException('Internal error.', 'UnknownError');
        }
        const request = openDatabase.apply(this, given);
        request.addEventListener('success', () =>
          window.connections.push(request.result),
        );
        return request;
      };
    });
    await phone.page.reload();
    await phone.see('Your records could not be opened');
    await phone.page.locator('#splash').waitFor({state: 'detached'});
    await looksRight(phone);
    await phone.page.evaluate(() => (window.isBroken = false));
    await phone.tap('Try again');
    await phone.see('All saved');

    await phone.page.evaluate(() =>
      window.connections.forEach(db => db.close()),
    );
    await addCustomer(phone, {name: 'Ann Example'});
    await serverHas(account, ['Ann Example']);
  },
);

journey(
  'unsynced work is warned of, and outlives a clearing of storage',
  async ({signUp, open}) => {
    const account = await signUp();
    await account.add('customer', {name: 'Synced Example'});
    const phone = await open({account});
    await phone.goOffline();
    await phone.tap('Customers');
    await addCustomer(phone, {name: 'Ann Example'});
    await phone.page.goto('/');
    await phone.see('1 change only in this browser');
    await looksRight(phone);

    await clearStorage(phone);
    await phone.goOnline();
    await phone.see('This browser has cleared the app’s storage');
    await phone.page.reload();
    await phone.signIn(account);
    await serverHas(account, ['Ann Example', 'Synced Example']);
    await phone.tap('Customers');
    await phone.see('Synced Example');
  },
);

// Runs in the page.
const fillStorage = async () => {
  const opening = indexedDB.open('junk');
  opening.onupgradeneeded = () =>
    opening.result.createObjectStore('junk', {autoIncrement: true});
  await new Promise(resolve => (opening.onsuccess = resolve));
  const fits = size =>
    new Promise(resolve => {
      const transaction = opening.result.transaction('junk', 'readwrite');
      transaction
        .objectStore('junk')
        .put(crypto.getRandomValues(new Uint8Array(size)));
      transaction.oncomplete = () => resolve(true);
      transaction.onabort = () => resolve(false);
    });
  for (let size = 65536; size >= 16;) {
    size = (await fits(size)) ? size : size / 4;
  }
};

journey(
  'a full browser is called full, and a kept one gets no warning',
  async ({signUp, open}) => {
    const phone = await open({path: '/health', ...OWN_PHONE});
    const setQuota = quotaSize =>
      phone.devTools.send('Storage.overrideQuotaForOrigin', {
        origin: originOf(phone),
        quotaSize,
      });
    await phone.page.addInitScript(() => {
      navigator.storage.persist = async () => true;
    });
    // Chromium remembers how much room it had, so the limit comes before any use.
    await setQuota(20e6);
    await phone.page.goto('/');
    await phone.signIn(await signUp());
    await phone.goOffline();
    await phone.tap('Add your first customer');
    await phone.fill('Name', 'Ann Example');
    await phone.page.evaluate(fillStorage);
    await setQuota(1);
    await phone.tap('Save customer');
    await phone.see('This device may be full');
    await setQuota();
    await eventually(async () => {
      await phone.tap('Save customer');
      await phone.text('Ongoing jobs').waitFor({timeout: 2000});
    });
    await phone.tap('Back');
    await phone.see('Offline · 1 to sync');
    assert.equal(await phone.text('only in this browser').count(), 0);
  },
);

journey(
  'a save just after storage is cleared is not lost',
  async ({signUp, open}) => {
    const account = await signUp();
    const phone = await open({account});
    await phone.tap('Add your first customer');
    await phone.fill('Name', 'Ann Example');
    await clearStorage(phone);
    await phone.tap('Save customer');
    await phone.see('This browser has cleared the app’s storage');
    await phone.signIn(account);
    await serverHas(account, ['Ann Example']);
  },
);
