// The checks' phone, in Chromium.
import {goToTab} from '../steps/account.js';
import {showsPictures} from '../steps/pictures.js';
import {eventually} from '../support/index.js';

const PERMISSIONS = {
  camera: ['camera'],
  clipboard: ['clipboard-read', 'clipboard-write'],
  location: ['geolocation'],
};

const adapted = phone => ({
  ...phone,
  tapToBeAsked: phone.tap,
  offers: name => phone.control(name).first().waitFor(),
  lacks: name => phone.control(name).first().waitFor({state: 'detached'}),
  goToTab: name => goToTab(phone, name),
  valueOf: label => phone.field(label).inputValue(),
  isFocused: label =>
    phone.field(label).evaluate(input => input === document.activeElement),
  showsPictures: count => showsPictures(phone, count),
  restart: () => phone.page.reload(),
  // An emptied database keeps its name, so only what is in each is read.
  stored: async () => {
    const {origins} = await phone.context.storageState({indexedDB: true});
    return JSON.stringify(
      origins.map(({localStorage, indexedDB}) => [
        localStorage,
        indexedDB.map(({stores}) => stores),
      ]),
    );
  },
  sharedText: async action => {
    await phone.page.evaluate(() => {
      navigator.canShare = () => true;
      navigator.share = async ({text}) => (window.sharedText = text);
      window.sharedText = null;
    });
    await action();
    const text = await phone.page.waitForFunction(() => window.sharedText);
    return text.jsonValue();
  },
});

export const inChromium = ({signUp, open}) => ({
  signUp,
  eventually,
  open: async ({account, denies} = {}) => {
    const permissions = Object.entries(PERMISSIONS).flatMap(([name, asked]) =>
      name === denies ? [] : asked,
    );
    return adapted(await open({account, permissions}));
  },
});
