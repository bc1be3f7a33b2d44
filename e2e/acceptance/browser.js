// The checks' phone, in Chromium.
import {goToTab} from '../steps/account.js';
import {eventually} from '../support/index.js';

const PERMISSIONS = {
  camera: ['camera'],
  clipboard: ['clipboard-read', 'clipboard-write'],
  location: ['geolocation'],
};

const adapted = phone => ({
  ...phone,
  offers: name => phone.control(name).first().waitFor(),
  lacks: name => phone.control(name).first().waitFor({state: 'detached'}),
  goToTab: name => goToTab(phone, name),
  valueOf: label => phone.field(label).inputValue(),
  isFocused: label =>
    phone.field(label).evaluate(input => input === document.activeElement),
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
