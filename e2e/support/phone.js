// A phone-sized browser with storage of its own, driven by touch. Controls are found by accessible name.
import {inProject} from '../../scripts/support/root.js';
import {deviceOf} from './device.js';
import {watchForFaults} from './faults.js';
import {locatorsOn} from './locators.js';

const ACTION_TIMEOUT_MS = 15_000;

export const DEFAULT_FONT_SIZE = 16;

const DEFAULT_CONTEXT = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  reducedMotion: 'reduce',
  permissions: ['clipboard-read', 'clipboard-write'],
};

const actionsOn = page => {
  const {control, field, text} = locatorsOn(page);
  return {
    control,
    field,
    text,
    // A sheet comes last in the page, and covers any control of the same name.
    tap: name => control(name).last().tap(),
    fill: (label, value) => field(label).fill(String(value)),
    see: words => text(words).first().waitFor(),
    gone: words => text(words).first().waitFor({state: 'detached'}),
  };
};

const newTab = async (context, faults) => {
  const page = await context.newPage();
  const phone = {
    page,
    context,
    faults,
    devTools: await context.newCDPSession(page),
    ...actionsOn(page),
    ...deviceOf(page),
    signIn: async ({email, password}) => {
      await phone.fill('Email', email);
      await phone.fill('Password', password);
      await phone.tap('Sign in');
      await phone.field('Password').waitFor({state: 'detached'});
      await phone.signedIn();
    },
    // After a sign-in the screen is blank, then says "Getting ready" during the first sync.
    signedIn: () =>
      page
        .locator('h1:visible', {hasNotText: 'Getting ready'})
        .first()
        .waitFor(),
    screenshot: async name => {
      const file = inProject(`tmp/${name}.png`);
      await page.screenshot({path: file, animations: 'disabled'});
      return file;
    },
    /** Another tab of the same browser, which shares this one's storage. */
    openTab: async (path = '/') => {
      const tab = await newTab(context, faults);
      await tab.page.goto(path);
      return tab;
    },
    close: () => context.close(),
  };
  return phone;
};

/**
 * Opens `path`, and signs `account` in through the screen if one is given.
 * Other options are Playwright's for a context, such as `viewport` and `colorScheme`.
 */
export const openPhone = async (
  browser,
  serverUrl,
  {account, path = '/', onOpen, ...options} = {},
) => {
  const context = await browser.newContext({
    baseURL: serverUrl,
    ...DEFAULT_CONTEXT,
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const faults = watchForFaults(context, serverUrl);
  const phone = await newTab(context, faults);
  onOpen?.(phone);
  await phone.page.goto(path);
  if (account) {
    await phone.signIn(account);
  }
  return phone;
};
