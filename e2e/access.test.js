// Mailed links, teams, tabs and lost sign-ins, in real browsers against the real server.
import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';

import {outboxFilesTo} from '../server/mail/mailer.js';
import {bodyOf} from '../server/testing/client.js';
import {goToTab, setUpBusiness, signUpOnScreen} from './steps/account.js';
import {addCustomer} from './steps/jobs.js';
import {looksRight} from './steps/looks.js';
import {seedJob} from './steps/photos.js';
import {eventually, journey} from './support/index.js';

const lastLinkTo = async (server, email) => {
  const files = await outboxFilesTo(server.dataDir, email);
  return /http\S+/.exec(await readFile(files.at(-1), 'utf8'))[0];
};

// Playwright can miss a page's requests once a service worker has claimed it.
const INTERCEPTABLE = {serviceWorkers: 'block'};

const customersOf = async account =>
  (await account.records('customer')).map(({name}) => name).sort();

const addOffline = async (phone, name) => {
  await goToTab(phone, 'Customers');
  await addCustomer(phone, {name});
};

journey(
  'a mailed link replaces a forgotten password, and the other phone keeps its queue',
  async ({server, signUp, open}) => {
    const account = await signUp();
    const van = await open({account});
    await van.see('Add your first customer');
    await van.goOffline();
    await addOffline(van, 'Queued Example');

    const desk = await open();
    await desk.fill('Email', account.email);
    await desk.tap('Email me a sign-in link');
    await desk.tap('Send the link');
    await desk.see('Check your email');
    await looksRight(desk);
    const link = await lastLinkTo(server, account.email);
    // A mail scanner gets there first.
    assert.equal((await fetch(link)).status, 200);
    await desk.page.goto(link);
    await desk.tap('Carry on in this browser');
    await desk.see('Your old password no longer works');
    await looksRight(desk);
    await desk.fill('New password', 'a-new-password');
    assert.doesNotMatch(desk.page.url(), /signInToken/);
    await desk.tap('Save password');
    await desk.see('Add your first customer');

    await van.goOnline();
    await van.see(/emailed link was used for the first time.*sign in again/);
    await van.tap('Email me a sign-in link');
    await van.fill('Email', account.email);
    await van.tap('Send the link');
    await van.fill('Link from the email', link);
    await van.tap('Use this link');
    await van.see(/has been used or has expired/);
    await van.page.reload();
    await van.signIn({email: account.email, password: 'a-new-password'});
    await goToTab(van, 'Home');
    await van.see('All saved');
    await desk.page.reload();
    await goToTab(desk, 'Customers');
    await desk.see('Queued Example');
  },
);

journey(
  'an invited member shares the jobs, and is cleared out once removed',
  async ({signUp, open}) => {
    const account = await signUp();
    const customerId = await account.add('customer', {name: 'Ann Example'});
    await account.add('job', {customerId, title: 'Porch floor'});
    const owner = await open({account, path: '/?screen=Team'});
    const member = await open();
    const {email} = await signUpOnScreen(member);

    await owner.tap('Invite someone');
    await owner.fill('Their email', email.toUpperCase());
    await owner.tap('Send invite');
    const code = await owner.text(/^\w{5}-\w{5}$/).textContent();
    await member.tap('I have an invite');
    await member.fill('Invite code', 'AAAAA-AAAAA');
    await member.tap('Join');
    await member.see(/That code was not made for/);
    await member.fill('Invite code', code.toLowerCase());
    await member.tap('Join');
    await goToTab(member, 'Jobs');
    await member.see('Porch floor');

    await owner.page.reload();
    await owner.see('Active');
    await looksRight(owner);
    await owner.tap(`Remove ${email}`);
    await owner.tap('Remove');
    await owner.see('Just you so far');
    await member.page.reload();
    await member.see(/its records have been removed from this device/);
    await eventually(async () =>
      assert.doesNotMatch(
        JSON.stringify(await member.context.storageState({indexedDB: true})),
        /Porch floor/,
      ),
    );
  },
);

journey(
  'someone invited who first saves a business name joins from Settings, and is told what goes',
  async ({signUp, open}) => {
    const owner = await signUp();
    await seedJob(owner);
    const phone = await open();
    const {email} = await signUpOnScreen(phone);
    await setUpBusiness(phone, {'Business name': 'Hasty Tiling'});
    const {code} = await bodyOf(owner.post('/members/invite', {email}));
    const join = async () => {
      await phone.tap('I have an invite');
      await phone.see(/Joining deletes your own business, Hasty Tiling/);
      await phone.fill('Invite code', code);
      await phone.tap('Join');
    };

    // A customer that is still in the queue counts as much as one on the server.
    await phone.goOffline();
    await addOffline(phone, 'Own Example');
    await goToTab(phone, 'Settings');
    assert.equal(await phone.control('I have an invite').count(), 0);
    await phone.tap(/^Team/);
    await join();
    await phone.see(/Joining needs the server/);
    await phone.goOnline();
    await phone.tap('Join');
    await phone.see(/has records of its own/);
    await looksRight(phone);
    await phone.tap('Close');

    await goToTab(phone, 'Customers');
    await phone.tap(/^Own Example/);
    await phone.tap(/^Edit/);
    await phone.tap(/^Delete/);
    await phone.gone('Edit customer');
    await goToTab(phone, 'Settings');
    await join();
    await goToTab(phone, 'Jobs');
    await phone.see('Porch floor');
    await eventually(async () =>
      assert.doesNotMatch(
        JSON.stringify(await phone.context.storageState({indexedDB: true})),
        /Hasty Tiling/,
      ),
    );
  },
);

journey('two tabs lose none of each other’s work', async ({signUp, open}) => {
  const account = await signUp();
  const first = await open({account});
  await first.see('Add your first customer');
  const second = await first.openTab();
  await second.see('Add your first customer');
  await first.goOffline();
  await addOffline(first, 'First Example');
  await addOffline(second, 'Second Example');
  await second.page.close();
  await first.goOnline();
  await eventually(async () =>
    assert.deepEqual(await customersOf(account), [
      'First Example',
      'Second Example',
    ]),
  );
});

journey(
  'unsent work waits for its own account, until it is discarded',
  async ({signUp, open}) => {
    const [account, other] = [await signUp(), await signUp()];
    const phone = await open({account, ...INTERCEPTABLE});
    await phone.see('Add your first customer');
    const failPushes = () =>
      phone.context.route('**/sync/push*', route =>
        route.fulfill({status: 503}),
      );
    const signOutAnyway = async () => {
      await goToTab(phone, 'Settings');
      await phone.tap('Sign out');
      await phone.tap('Sign out anyway');
      // Until then the account is still trying, and a push that got through would be its own.
      await phone.see('Sign in to your business');
    };
    await failPushes();
    await addOffline(phone, 'Waiting Example');
    await signOutAnyway();
    await phone.context.unrouteAll();

    await phone.signIn(other);
    await phone.see('Add your first customer');
    await goToTab(phone, 'Settings');
    const [told] = await Promise.all([
      phone.page.waitForResponse('**/auth/logout'),
      phone.tap('Sign out'),
    ]);
    const spent = told.request().postDataJSON();
    assert.notEqual(spent.refreshToken, '-');
    assert.equal((await other.post('/auth/refresh', spent)).status, 401);
    assert.deepEqual(await customersOf(account), []);
    await phone.signIn(account);
    await eventually(async () =>
      assert.deepEqual(await customersOf(account), ['Waiting Example']),
    );
    assert.deepEqual(await customersOf(other), []);

    await failPushes();
    await addOffline(phone, 'Discarded Example');
    await goToTab(phone, 'Settings');
    await phone.tap(/^Sync/);
    await phone.tap('Discard unsynced work');
    await phone.tap('Discard for good');
    await goToTab(phone, 'Customers');
    await phone.see('Waiting Example');
    await phone.gone('Discarded Example');
  },
);

journey(
  'a change that is not allowed is put back, and can still be read',
  async ({signUp, open}) => {
    const account = await signUp();
    const phone = await open({account, ...INTERCEPTABLE});
    await phone.see('Add your first customer');
    // The screens offer nothing that the server forbids, so the refusal is supplied.
    await phone.context.route('**/sync/push*', route => {
      const refuse = ({id}) => ({id, status: 403, message: 'Not allowed.'});
      const results = route.request().postDataJSON().changes.map(refuse);
      return route.fulfill({json: {results}});
    });
    await goToTab(phone, 'Customers');
    await phone.tap(/^(New customer|Add your first customer)$/);
    await phone.fill('Name', 'Refused Example');
    await phone.tap('Save customer');
    await phone.see('Not allowed. Your change has been put back.');
    await goToTab(phone, 'Home');
    await phone.see('Add your first customer');
    await phone.tap('See what happened');
    await phone.see('Name: Refused Example');
    await looksRight(phone);
  },
);
