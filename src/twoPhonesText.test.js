// What is typed here while another phone writes the same text.
import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {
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
} from './testing';

const JOINED = 'both texts are kept';

const syncNow = async () => {
  await goOffline();
  await goOnline();
};

const shows = (label, text) =>
  waitFor(async () => expect((await field(label)).props.value).toBe(text));

const serverHas = (account, type, fields) =>
  waitFor(async () =>
    expect(await account.records(type)).toMatchObject([fields]),
  );

/** Unlike `fill`, it leaves the cursor in the field. */
const typeOn = async (label, text) => {
  const input = await field(label);
  await act(async () => fireEvent.changeText(input, text));
};

const openBranding = async () => {
  await tap(/^Settings/);
  await tap(/^Branding/);
};

test('Branding that is back after a restart keeps the other phone’s terms, and replaces what it shows', async () => {
  const account = await signUp({terms: 'No cash', intro: 'Hello'});
  await renderApp({account});
  await openBranding();
  await fill('Terms', 'No cash\nClear the room');
  await account.change('business', account.businessId, {
    terms: 'No cash\nPay in 7 days',
    intro: 'Thanks for asking',
    name: 'Renamed Tiling',
  });

  await restartApp();
  await see('Renamed Tiling');
  await openBranding();
  await shows('Introduction', 'Thanks for asking');
  await fill('Introduction', 'Thank you');
  await tap('Save');
  await see('Check: Terms.');
  await serverHas(account, 'business', {
    terms: 'No cash\nPay in 7 days\nClear the room',
    intro: 'Thank you',
  });
  await tap(/^Branding/);
  await see('Two phones wrote here at once');
});

test('a customer’s form that was left open keeps the other phone’s notes', async () => {
  const account = await signUp();
  const id = await account.add('customer', {name: 'Pat', notes: 'Has a dog'});
  await renderApp({account});
  await tap('Customers');
  await tap(/^Pat/);
  await tap('Edit customer');
  await fill('Notes', 'Has a dog\nRing first');
  await account.change('customer', id, {
    name: 'Pat Example',
    notes: 'Has a dog\nAway in May',
  });
  await syncNow();
  await see('Pat Example');
  await tap('Save customer');
  await see('Now, with both phones’ lines');
  await serverHas(account, 'customer', {
    notes: 'Has a dog\nAway in May\nRing first',
  });
});

test.each([
  ['Scope of work', 'quote', 'scope'],
  ['Job notes', 'job', 'notes'],
])(
  'with the cursor in %s, words that show are edited and a join is shown',
  async (label, type, name) => {
    const account = await signUp();
    const customerId = await account.add('customer', {name: 'Pat'});
    const job = await account.add('job', {customerId, title: 'Hallway'});
    const quote = await account.add('quote', {
      jobId: job,
      lines: [{id: 'work', description: 'Tiling', unitPrice: 100}],
    });
    const theyWrite = text =>
      account.change(type, {job, quote}[type], {[name]: text});
    await renderApp({account});
    await tap(/^Jobs/);
    await tap(/Hallway/);
    if (type === 'quote') {
      await tap('Finish the quote');
    }
    fireEvent(await field(label), 'focus');

    await theyWrite('Tile in slate.');
    await syncNow();
    await shows(label, 'Tile in slate.');
    await typeOn(label, 'Tile in marble.');
    await serverHas(account, type, {[name]: 'Tile in marble.'});

    await goOffline();
    await typeOn(label, 'Tile in marble.\nSeal it.');
    await theyWrite('Tile in marble.\nLift the carpet.');
    await goOnline();
    await see(JOINED);
    await shows(label, 'Tile in marble.\nLift the carpet.\nSeal it.');

    await typeOn(label, 'Tile and seal.');
    await gone(JOINED);
    await serverHas(account, type, {[name]: 'Tile and seal.'});
  },
);
