// Phones that are wiped and lent again. A new one spends seconds compiling the app and
// installing its service worker, and a wiped one keeps only those two things.
import {signedInEntries} from './accounts.js';
import {USUAL_PHONE} from './phone.js';

// At the app's own address, and with none of the app running.
const BLANK_PAGE = '/health';

const USERS_DATA = 'cookies,file_systems,indexeddb,local_storage';

// Runs in the page. A set clock or text size cannot be taken back.
const isAsMade = now =>
  Math.abs(Date.now() - now) < 60_000 &&
  getComputedStyle(document.documentElement).fontSize === '16px';

// Runs in the page.
const storeOnDevice = entries =>
  new Promise((resolve, reject) => {
    const opening = indexedDB.open('device', 1);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => resolve(opening.result.close());
    opening.onupgradeneeded = () => {
      const store = opening.result.createObjectStore('entries');
      entries.forEach(([key, text]) => store.put(text, key));
    };
  });

/** Says whether the phone is now as good as new. */
const wipe = async ({page, context}) => {
  if (page.isClosed() || context.pages().length > 1) {
    return false;
  }
  await context.unrouteAll();
  await context.setOffline(false);
  await page.goto(BLANK_PAGE);
  await page.setViewportSize(USUAL_PHONE.viewport);
  await page.emulateMedia({colorScheme: 'light'});
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: new URL(page.url()).origin,
    storageTypes: USERS_DATA,
  });
  await devTools.send('Page.resetNavigationHistory');
  await devTools.detach();
  return page.evaluate(isAsMade, Date.now());
};

export const sparesOn = stage => {
  const spares = [];
  const lent = new Set();

  const lend = async ({account, path = '/', permissions, onOpen}) => {
    const phone = spares.pop() ?? (await stage.open({path: BLANK_PAGE}));
    lent.add(phone);
    onOpen(phone);
    await phone.context.clearPermissions();
    await phone.context.grantPermissions(
      permissions ?? USUAL_PHONE.permissions,
    );
    if (account) {
      const entries = await signedInEntries(stage.server.url, account);
      await phone.page.evaluate(storeOnDevice, entries);
    }
    await phone.page.goto(path);
    if (account) {
      await phone.signedIn();
    }
    return phone;
  };

  return {
    /** As the stage's `open`. Any of Playwright's options but `permissions` takes a new phone. */
    open: options => {
      const {account, path, permissions, onOpen, ...special} = options;
      return Object.keys(special).length > 0
        ? stage.open(options)
        : lend({account, path, permissions, onOpen});
    },
    /** For a phone whose journey went well. */
    giveBack: async phone =>
      lent.delete(phone) && (await wipe(phone))
        ? spares.push(phone)
        : phone.close(),
  };
};
