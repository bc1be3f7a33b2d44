// Phones that are wiped and lent again. A new one spends seconds compiling the app and
// installing its service worker, and a wiped one keeps only those two things.
import {signedInEntries} from './accounts.js';
import {USUAL_PHONE, USUAL_TEXT} from './phone.js';

// At the app's own address, and with none of the app running.
const BLANK_PAGE = '/health';

const USERS_DATA = 'cookies,file_systems,indexeddb,local_storage';

// Runs in the page. A set clock cannot be taken back.
const keepsTime = now => Math.abs(Date.now() - now) < 60_000;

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
const wipe = async ({page, context, devTools}) => {
  if (page.isClosed() || context.pages().length > 1) {
    return false;
  }
  await context.unrouteAll();
  await context.setOffline(false);
  await page.goto(BLANK_PAGE);
  await page.emulateMedia({colorScheme: 'light'});
  await devTools.send('Page.setFontSizes', {fontSizes: {standard: USUAL_TEXT}});
  await devTools.send('Storage.clearDataForOrigin', {
    origin: new URL(page.url()).origin,
    storageTypes: USERS_DATA,
  });
  await devTools.send('Page.resetNavigationHistory');
  return page.evaluate(keepsTime, Date.now());
};

export const sparesOn = stage => {
  const spares = [];
  const lent = new Set();

  const lend = async ({account, path = '/', permissions, viewport, onOpen}) => {
    const phone = spares.pop() ?? (await stage.open({path: BLANK_PAGE}));
    lent.add(phone);
    onOpen(phone);
    await phone.page.setViewportSize(viewport ?? USUAL_PHONE.viewport);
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
    /** As the stage's `open`. Any of Playwright's options but `permissions` and `viewport` takes a new phone. */
    open: options => {
      const {account, path, permissions, viewport, onOpen, ...special} =
        options;
      return Object.keys(special).length > 0
        ? stage.open(options)
        : lend({account, path, permissions, viewport, onOpen});
    },
    /** For a phone whose journey went well. */
    giveBack: async phone =>
      lent.delete(phone) && (await wipe(phone))
        ? spares.push(phone)
        : phone.close(),
  };
};
