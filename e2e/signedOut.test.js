// A member's browser after signing out, on a server of its own, since one journey restores it.
import assert from 'node:assert/strict';
import {join} from 'node:path';
import {backup, restore} from '../server/backup/commands.js';
import {readSettings} from '../server/settings.js';
import {tempFolderFor} from '../server/testing/backups.js';
import {goToTab, signOut} from './steps/account.js';
import {looksRight} from './steps/looks.js';
import {openJob, seedJob, takePhotos} from './steps/photos.js';
import {joinedTo} from './steps/team.js';
import {eventually, journeysWith} from './support/index.js';

const journey = journeysWith({DATABASE_URL: ''});

const storedIn = async phone =>
  JSON.stringify(await phone.context.storageState({indexedDB: true}));

const onJob = async (open, options) => {
  const phone = await open(options);
  await openJob({...phone, goToTab: name => goToTab(phone, name)});
  return phone;
};

const uploadStates = async owner =>
  (await owner.records('photo')).map(({uploadState}) => uploadState);

const signOutAnyway = async phone => {
  await goToTab(phone, 'Settings');
  await phone.tap('Sign out');
  await phone.tap('Sign out anyway');
  await phone.see('Sign in to your business');
};

journey(
  'a signed-out member’s work goes through on a server that was restored meanwhile',
  async ({server, signUp, open, t}) => {
    const owner = await signUp();
    const member = await joinedTo(server.url, owner, await signUp(null));
    const settings = readSettings({DATA_DIR: server.dataDir});
    const folder = join(await tempFolderFor(t), 'monday');
    await backup(settings, folder);
    await seedJob(owner);
    const phone = await onJob(open, {account: member, serviceWorkers: 'block'});
    await phone.context.route('**/sync/push*', route =>
      route.request().postDataJSON().changes.length > 0
        ? route.fulfill({status: 503})
        : route.continue(),
    );
    await takePhotos(phone, 1);
    await Promise.all([
      phone.page.waitForResponse('**/auth/logout'),
      signOutAnyway(phone),
    ]);
    await phone.context.unrouteAll();

    await restore(settings, folder);
    assert.deepEqual(await owner.records('job'), []);
    await phone.signIn(member);
    await eventually(async () =>
      assert.deepEqual(await uploadStates(owner), ['uploaded']),
    );
    assert.equal((await owner.records('job'))[0].title, 'Porch floor');

    await signOut(phone);
    await eventually(async () =>
      assert.doesNotMatch(await storedIn(phone), /Porch floor|\.img/),
    );
  },
);

journey(
  'a removed member’s unsent photo is kept until they are asked about it',
  async ({server, signUp, open}) => {
    const owner = await signUp();
    await seedJob(owner);
    const member = await joinedTo(server.url, owner, await signUp(null));
    const phone = await onJob(open, {account: member});
    await phone.goOffline();
    await takePhotos(phone, 1);
    await signOutAnyway(phone);
    await member.remove();
    await phone.goOnline();
    await eventually(async () =>
      assert.doesNotMatch(await storedIn(phone), /Porch floor|Ann Example/),
    );
    assert.match(await storedIn(phone), /\.img/);

    await phone.signIn(member);
    await phone.fill('Business name', 'Solo Floors');
    await phone.fill('VAT rate', 0);
    await phone.tap('Save');
    await goToTab(phone, 'Settings');
    await phone.tap('Delete my data');
    await phone.fill('Type DELETE to confirm', 'DELETE');
    await phone.tap('Delete for good');
    await phone.see(/1 photo not uploaded/);
    await looksRight(phone);
    await phone.tap('Delete anyway');
    await phone.see('Sign in to your business');
    await eventually(async () =>
      assert.doesNotMatch(await storedIn(phone), /\.img|stores\//),
    );
  },
);
