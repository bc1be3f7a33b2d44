import {act, screen, waitFor} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {
  device,
  examplePicture,
  expectNone,
  field,
  fill,
  goOffline,
  goOnline,
  gone,
  renderApp,
  restartApp,
  see,
  signUp,
  tap,
  tapToBeAsked,
} from '../../testing';

// Two real parts, which throw from the moment that a test breaks them.
const mockBroken = {part: null, listeners: new Set()};
const mockUseBreakable = part => {
  const subscribe = listener => {
    mockBroken.listeners.add(listener);
    return () => mockBroken.listeners.delete(listener);
  };
  if (
    require('react').useSyncExternalStore(subscribe, () => mockBroken.part) ===
    part
  ) {
    throw new TypeError('Cannot draw Pat Example,\n  of 4 Mill Lane');
  }
};
jest.mock('../../components/Common/PinnedFooter', () => {
  const real = jest.requireActual('../../components/Common/PinnedFooter');
  return {
    ...real,
    PinnedFooter: props => {
      mockUseBreakable('footer');
      return <real.PinnedFooter {...props} />;
    },
  };
});
jest.mock('../../routes/Routes', () => {
  const real = jest.requireActual('../../routes/Routes');
  return {
    Routes: () => {
      mockUseBreakable('routes');
      return <real.Routes />;
    },
  };
});

const breakPart = part =>
  act(async () => {
    mockBroken.part = part;
    [...mockBroken.listeners].forEach(listener => listener());
  });

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => {
  mockBroken.part = null;
  delete global.HermesInternal;
  jest.restoreAllMocks();
});

const isAccountStore = name => name !== 'device';

const sharedLog = async () => {
  await tap('Share the fault log');
  return device.shares.at(-1).message;
};

const startCustomer = async name => {
  await tap('Customers');
  await tap('New customer');
  await fill('Name', name);
};

const addCustomer = async name => {
  await startCustomer(name);
  await tap('Save customer');
  await see('Ongoing jobs');
  await tap('Back');
};

const serverHas = (account, name) =>
  waitFor(async () =>
    expect(await account.records('customer')).toMatchObject([{name}]),
  );

test('a screen that crashes keeps its typing, and its log holds none of it', async () => {
  const account = await signUp();
  await renderApp({account});
  await startCustomer('Pat Example');
  await breakPart('footer');
  await see('This screen hit a fault');
  await tap('Try again');
  await see('This screen hit a fault');

  await breakPart(null);
  await tap('Try again');
  expect((await field('Name')).props.value).toBe('Pat Example');

  await fill('Name', 'Pat Example-Lee');
  await breakPart('footer');
  await tap('Go back');
  await breakPart(null);
  await tap('New customer');
  expect((await field('Name')).props.value).toBe('Pat Example-Lee');
  await tap('Save customer');
  await serverHas(account, 'Pat Example-Lee');

  await restartApp();
  await tap(/^Settings/);
  await tap(/^Fault log/);
  const log = await sharedLog();
  expect(log).toMatch(
    /CustomerForm screen: TypeError\n {2}at \S+ faults\.test\.js:\d+:\d+/,
  );
  expect(log).not.toMatch(/Pat|Mill Lane/);
  await screen.findByText(log);
});

test('typing that crashes its form can be dropped, after a question', async () => {
  await renderApp({account: await signUp()});
  await startCustomer('Pat Example');
  await breakPart('footer');
  await see('what you typed here is kept');
  await breakPart(null);
  await tapToBeAsked('Open without my typing');
  await tap('Discard');
  expect((await field('Name')).props.value).toBe('');

  await restartApp();
  await tap('Add your first customer');
  expect((await field('Name')).props.value).toBe('');
});

test('a crash above the screens keeps the account and its queue', async () => {
  const account = await signUp();
  await renderApp({account});
  await goOffline();
  await addCustomer('Ann Example');
  await breakPart('routes');
  await see('The app hit a fault');
  expect(await sharedLog()).toContain('App: TypeError');

  await breakPart(null);
  await tap('Try again');
  await see('Offline · 1 to sync');
  await goOnline();
  await serverHas(account, 'Ann Example');
});

test('an uncaught error or rejection is told and logged, and is not fatal', async () => {
  let tracker;
  global.HermesInternal = {
    enablePromiseRejectionTracker: given => (tracker = given),
  };
  const {ErrorUtils} = global;
  const standard = jest.fn();
  ErrorUtils.setGlobalHandler(standard);
  await renderApp({account: await signUp()});
  await tap(/^Settings/);
  await tap(/^Fault log/);
  await see('No faults');
  await tap('Back');

  const error = new RangeError('Pat Example');
  await act(async () => ErrorUtils.reportFatalError(error));
  await see('Something went wrong');
  expect(standard.mock.calls).toEqual([[error, false]]);
  await act(async () => tracker.onUnhandled(1, 'Pat Example'));
  await tap(/^Fault log/);
  const log = await sharedLog();
  expect(log).toMatch(/Uncaught: Unknown[^]*Uncaught: RangeError/);
  expect(log).not.toContain('Pat');
});

test.each([
  ['who is signed in', () => true],
  ['the records', isAccountStore],
])('a failed first read of %s loses nothing', async (_, isDamaged) => {
  const account = await signUp();
  await renderApp({account});
  await goOffline();
  await addCustomer('Ann Example');

  const hide = jest.spyOn(NativeModules.RNBootSplash, 'hide');
  device.isDamaged = isDamaged;
  await restartApp();
  await see('Your records could not be opened');
  await waitFor(() => expect(hide).toHaveBeenCalled());
  await tap('Try again');
  await see('Your records could not be opened');
  expect(await sharedLog()).toMatch(/(Starting|Opening): AsyncStorageError/);

  device.isDamaged = () => false;
  await tap('Try again');
  await see('Offline · 1 to sync');
  await goOnline();
  await serverHas(account, 'Ann Example');
});

test('sync and saving tell a fault from a full device, and both from no signal', async () => {
  const account = await signUp();
  await renderApp({account});
  await see('All saved');
  device.drops = () => true;
  await goOnline();
  await see('Offline');
  await tap(/^Settings/);
  await tap(/^Fault log/);
  await see('No faults');
  await tap('Back');
  await tap('Home');

  await account.add('customer', {name: 'Ann Example'});
  device.isStorageFull = true;
  device.drops = () => false;
  await goOffline();
  await goOnline();
  await see('This device is too full to sync');
  await see('Device full');

  device.isStorageFull = false;
  device.isDamaged = isAccountStore;
  await tap('Try again');
  await see('A fault has stopped sync');
  expect(await sharedLog()).toMatch(
    /Sync: AsyncStorageError\n[^]*\(device full\)/,
  );
  await startCustomer('Pat Example');
  await tap('Save customer');
  await see('Not saved, because of a fault');
  expectNone(screen.queryAllByText(/may be full/));

  device.isDamaged = () => false;
  await tap('Save customer');
  await see('Ongoing jobs');
  await tap('Back');
  await see('Ann Example');
  await tap('Home');
  await gone('A fault has stopped sync');
});

test('discarding a logo that never uploaded brings back the one before', async () => {
  const account = await signUp();
  const logoOnServer = async () =>
    (await account.records('business'))[0].logoKey ?? null;
  const chooseLogo = async () => {
    const before = await logoOnServer();
    device.library = [examplePicture];
    await tap(/^Branding/);
    await tap('Choose logo from library');
    await see('My logo is white');
    await tap('Save');
    await waitFor(async () => expect(await logoOnServer()).not.toBe(before));
    return logoOnServer();
  };
  const discardDownTo = async logoKey => {
    await tap(/^Sync/);
    await tapToBeAsked('Discard unsynced work');
    await tap('Discard for good');
    await see('All saved');
    await waitFor(async () => expect(await logoOnServer()).toBe(logoKey));
    await tap('Back');
  };
  const dropsPictures = path => path === '/photos';
  await renderApp({account});
  await tap(/^Settings/);

  device.drops = dropsPictures;
  await chooseLogo();
  await discardDownTo(null);

  device.drops = () => false;
  const uploaded = await chooseLogo();
  await see('All saved');
  device.drops = dropsPictures;
  await chooseLogo();
  await chooseLogo();
  await discardDownTo(uploaded);
});
