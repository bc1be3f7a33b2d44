// What a member's phone keeps when they sign out, are removed, or delete their account.
import {waitFor} from '@testing-library/react-native';
import {openJob, seedJob, takePhotos} from '../../../e2e/steps/photos';
import {joinedTo} from '../../../e2e/steps/team';
import {seedBathroom} from '../../../server/printing/testing/seedBathroom';
import {device, signUp} from '../../testing';
import {underJest} from '../../testing/acceptance';

const join = (owner, guest) =>
  joinedTo(process.env.TEST_SERVER_URL, owner, guest);

const uploadedCount = async owner =>
  (await owner.records('photo')).filter(
    ({uploadState}) => uploadState === 'uploaded',
  ).length;

/** A member's phone on Job Detail, with one photo that has been uploaded. */
const onMembersPhone = async () => {
  const owner = await signUp();
  await seedJob(owner);
  const member = await join(owner, await signUp(null));
  const phone = await underJest.open({account: member});
  await openJob(phone);
  await takePhotos(phone, 1);
  await phone.offers('Before photo 1');
  await waitFor(async () => expect(await uploadedCount(owner)).toBe(1));
  const holds = expected =>
    waitFor(async () => {
      const stored = await phone.stored();
      expect({
        records: /Ann Example|Porch floor|Example Tiling/.test(stored),
        pictures: stored.match(/\.full\.img/g)?.length ?? 0,
        unsent: stored.includes('Queued Example'),
      }).toEqual({records: false, pictures: 0, unsent: false, ...expected});
    });
  return {owner, member, phone, holds};
};

const queueCustomer = async phone => {
  await phone.goToTab('Customers');
  await phone.tap('New customer');
  await phone.fill('Name', 'Queued Example');
  await phone.tap('Save customer');
};

const signOutAnyway = async phone => {
  await phone.goToTab('Settings');
  await phone.tapToBeAsked('Sign out');
  await phone.tap('Sign out anyway');
  await phone.see('Sign in to your business');
};

const askToDelete = async phone => {
  await phone.goToTab('Settings');
  await phone.tap('Delete my data');
  await phone.fill('Type DELETE to confirm', 'DELETE');
  await phone.tapToBeAsked('Delete for good');
};

const failPhoto = async phone => {
  let tries = 0;
  device.drops = path => path === '/photos' && ++tries;
  await takePhotos(phone, 1);
  await waitFor(() => expect(tries).toBeGreaterThan(0));
  // A new connection tries at once, which spares the test the waits.
  while (tries < 5) {
    const before = tries;
    await phone.goOnline();
    await waitFor(() => expect(tries).toBeGreaterThan(before));
  }
  await phone.see('1 photo failed to upload');
};

test('signing out clears a member’s records and pictures, and signing in brings them back', async () => {
  const {member, phone, holds} = await onMembersPhone();
  await holds({records: true, pictures: 1});
  await phone.goToTab('Settings');
  await phone.tap('Sign out');
  await holds({});
  await phone.signIn(member);
  await openJob(phone);
  await phone.offers('Before photo 1');
});

test('once removed, a signed-out member’s phone keeps only unsent work, which goes through if they rejoin', async () => {
  const {owner, member, phone, holds} = await onMembersPhone();
  await phone.goOffline();
  await takePhotos(phone, 1);
  await queueCustomer(phone);
  await signOutAnyway(phone);
  await member.remove();
  await phone.goOnline();
  await holds({pictures: 1, unsent: true});

  await phone.signIn(await join(owner, member));
  await waitFor(async () => expect(await uploadedCount(owner)).toBe(2));
  expect((await owner.records('customer')).map(({name}) => name)).toContain(
    'Queued Example',
  );
  await openJob(phone);
});

test('a queued edit and send still go through once the records that they were made on are cleared', async () => {
  const owner = await signUp();
  await seedBathroom(owner);
  const member = await join(owner, await signUp(null));
  const phone = await underJest.open({account: member});
  await phone.goToTab('Jobs');
  await phone.tap(/Family bathroom/);
  await phone.tap('Finish the quote');
  await phone.goOffline();
  await phone.fill('Scope of work', 'Walls only');
  await phone.tap('Send');
  await phone.tap('Send Q-0001');
  await phone.see('Shared. The message is copied too.');
  await signOutAnyway(phone);
  await member.remove();
  await phone.goOnline();
  await waitFor(async () =>
    expect((await phone.stored()).includes('"record/')).toBe(false),
  );

  await phone.signIn(await join(owner, member));
  await phone.see('All saved');
  expect(await owner.records('quote')).toMatchObject([
    {number: 'Q-0001', scope: 'Walls only'},
  ]);
});

test('a phone that was signed out from elsewhere is cleared after a removal, whoever is signed in', async () => {
  const {member, phone, holds} = await onMembersPhone();
  await member.post('/auth/password', {
    password: 'a-new-password',
    currentPassword: member.password,
  });
  await phone.goOnline();
  await phone.see('Your password was changed on another device.');
  await phone.signIn(await signUp({name: 'Other Floors'}));
  await holds({records: true, pictures: 1});
  await member.remove();
  await phone.restart();
  await holds({});
  await phone.see('Other Floors');
});

test('a signed-out phone keeps nothing of a business that was deleted', async () => {
  const {owner, phone, holds} = await onMembersPhone();
  await phone.goOffline();
  await queueCustomer(phone);
  await signOutAnyway(phone);
  await owner.request('DELETE', '/account');
  await phone.goOnline();
  await holds({});
});

test('deleting a member’s account first uploads a photo that had failed', async () => {
  const {owner, phone, holds} = await onMembersPhone();
  await failPhoto(phone);
  device.drops = () => false;
  await askToDelete(phone);
  await phone.see('Your account and its data have been deleted.');
  expect(await uploadedCount(owner)).toBe(2);
  await holds({});
});

test('deleting a member’s account asks before it loses what could not be sent', async () => {
  const {member, phone, holds} = await onMembersPhone();
  await failPhoto(phone);
  await phone.goToTab('Customers');
  await phone.tap('New customer');
  await phone.fill('Name', 'Half typed');
  await phone.restart();
  device.drops = path => ['/photos', '/sync/push'].includes(path);
  await openJob(phone);
  await takePhotos(phone, 1);

  await askToDelete(phone);
  await phone.see(
    /1 change not yet synced.*2 photos not uploaded.*1 form or sketch not saved/s,
  );
  await phone.tap('Keep my account for now');
  await member.pull();
  await holds({records: true, pictures: 3});
  await phone.tapToBeAsked('Delete for good');
  await phone.tap('Delete anyway');
  await phone.see('Your account and its data have been deleted.');
  await holds({});
});
