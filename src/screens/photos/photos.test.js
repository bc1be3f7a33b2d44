import {waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {openJob, seedJob, takePhotos} from '../../../e2e/steps/photos';
import {device, examplePicture, signUp, tapToShare} from '../../testing';
import {underJest} from '../../testing/acceptance';

const onJob = async (job, business) => {
  const account = await signUp(business);
  const jobId = await seedJob(account, job);
  const phone = await underJest.open({account});
  await openJob(phone);
  return {account, jobId, phone};
};

const uploadStates = async account =>
  (await account.records('photo'))
    .map(({uploadState}) => uploadState ?? 'waiting')
    .sort();

test('a photo that will not go holds up nothing, fails after five tries, and is retried', async () => {
  const {account, phone} = await onJob();
  let unlucky;
  let tries = 0;
  device.drops = (path, {body}) => {
    const id = path === '/photos' && body.get('id');
    unlucky ||= id;
    return id && id === unlucky && ++tries;
  };
  await takePhotos(phone, 2);
  await phone.offers('Before photo 2');
  expect(await uploadStates(account)).toEqual(['uploaded', 'waiting']);

  // A new connection tries at once, which spares the test the waits.
  while (tries < 5) {
    const before = tries;
    await phone.goOnline();
    await waitFor(() => expect(tries).toBeGreaterThan(before));
  }
  await phone.see('1 photo failed to upload');
  expect(tries).toBe(5);
  await phone.restart();
  await phone.see('1 not uploaded');
  await openJob(phone);
  await phone.offers('Before photo 1, upload failed');
  device.drops = () => false;
  await phone.tap('Retry upload');
  await phone.offers('Before photo 1');
  expect(await uploadStates(account)).toEqual(['uploaded', 'uploaded']);
});

test('photos wait for a job made offline, and one deleted meanwhile is never sent', async () => {
  const account = await signUp();
  const phone = await underJest.open({account});
  await phone.goOffline();
  await phone.tap('New job');
  await phone.fill('Customer’s name', 'Ann Example');
  await phone.tap('Bathroom');
  await phone.tap('Create job');

  device.allowed.camera = false;
  await phone.tap('Take photos with camera');
  await phone.tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  device.library = [{...examplePicture, fileSize: 30e6}];
  await phone.tap('Choose photos from library');
  await phone.see('is too large');
  device.library = [examplePicture, examplePicture];
  device.isStorageFull = true;
  await phone.tap('Choose photos from library');
  await phone.see('This device may be full');
  expect(await phone.stored()).not.toContain('.img');
  device.isStorageFull = false;
  await phone.tap('Choose photos from library');

  await phone.tap(/^Before photo 2/);
  await phone.tap('After');
  await phone.tap('Close');
  await phone.tap(/^Before photo 1/);
  await phone.tapToBeAsked('Delete photo');
  await phone.tap('Delete for good');
  const paths = [];
  device.drops = path => !paths.push(path);
  await phone.goOnline();
  await phone.offers('After photo 1');
  expect(paths.filter(path => path !== '/sync/pull')).toEqual([
    '/sync/push',
    '/photos',
  ]);
  expect(await account.records('photo')).toMatchObject([
    {kind: 'after', uploadState: 'uploaded'},
  ]);
  expect(await account.records('job')).toMatchObject([{jobType: 'Bathroom'}]);
});

test('a review needs a link, logs no cancelled share, and asks before a second request', async () => {
  const {account, phone} = await onJob();
  const link = 'https://example.com/review';
  await phone.tap('Job options');
  await phone.tap('Mark complete');
  await phone.tap(/^Add your review link/);
  await phone.fill(/^Review link/, link);
  await phone.tap('Save');
  await phone.tap(/^Request review/);
  await phone.tap('Copy review link');
  expect(device.clipboard).toBe(link);

  device.cancelsShares = true;
  await tapToShare('Send request', 'Not yet');
  await phone.fill('Message', 'How did we do?');
  device.cancelsShares = false;
  // There is no question here, so the cancelled share logged nothing.
  expect(await phone.sharedText(() => phone.tap('Send request'))).toBe(
    `How did we do?\n\n${link}`,
  );
  await phone.see('Asked on');

  await phone.tapToBeAsked('Send request');
  await phone.see('within the last 30 days');
  expect(device.shares).toHaveLength(1);
  await phone.sharedText(() => phone.tap('Ask again'));
  await waitFor(async () =>
    expect(await account.records('job')).toMatchObject([
      {reviewRequestedAt: expect.any(String)},
    ]),
  );
});

test('location fills an empty address, and never takes a typed one', async () => {
  const {account, phone} = await onJob();
  const address = () => phone.valueOf('Site address');
  await phone.tap('Use my location');
  await phone.see('That is the nearest town');
  expect(await address()).toMatch(/Leeds/);
  await phone.fill('Site address', '1 Example Road, Leeds');
  await phone.tap('Save job');
  await waitFor(async () =>
    expect(await account.records('job')).toMatchObject([
      {siteLat: 53.8008, siteLng: -1.5491, town: 'Leeds'},
    ]),
  );

  await phone.tap(/^1 Example Road/);
  await phone.fill('Site address', 'Flat 2');
  await phone.goOffline();
  await phone.tap('Use my location');
  await phone.see('No address could be looked up');
  await phone.goOnline();
  const {position} = device;
  device.position = null;
  await phone.tap('Use my location');
  await phone.see('Your location could not be found');
  device.position = position;
  await phone.tap('Use my location');
  await phone.see('You are at 1 Example Road, Leeds');
  expect(await address()).toBe('Flat 2');
  await phone.tap('Use this instead');
  expect(await address()).toBe('1 Example Road, Leeds');
});

test('export and deletion say that they need signal, and deletion takes the export too', async () => {
  const {account, phone} = await onJob();
  await phone.goToTab('Settings');
  await phone.tap('Delete my data');
  await phone.goOffline();
  await phone.tap('Export everything');
  await phone.see('The export is made on the server');
  await phone.fill('Type DELETE to confirm', 'delete ');
  await phone.tap('Delete for good');
  await phone.see('Not deleted');
  expect(await account.records('job')).toHaveLength(1);

  await phone.goOnline();
  const {fileName, type, bytes} = await phone.shared(() =>
    phone.tap('Export everything'),
  );
  expect(type).toBe('application/zip');
  expect(bytes.includes('invoices.csv')).toBe(true);
  expect(await phone.stored()).toContain(fileName);
  await phone.tap('Delete for good');
  await phone.see('Your account and its data have been deleted.');
  await waitFor(async () =>
    expect(await phone.stored()).not.toContain(fileName),
  );
});

test('a member who deletes leaves their last work with the business', async () => {
  const [owner, account] = await Promise.all([signUp(), signUp(null)]);
  await seedJob(owner);
  const {body} = await owner.post('/members/invite', {email: account.email});
  const phone = await underJest.open({account});
  await phone.tap('I have an invite');
  await phone.fill('Invite code', body.code);
  await phone.tap('Join');
  await openJob(phone);
  device.drops = () => true;
  await phone.fill('Job notes', 'Key under the pot');
  await takePhotos(phone, 1);
  await phone.goToTab('Settings');
  await phone.tap('Delete my data');
  await phone.lacks('Export everything');
  await phone.fill('Type DELETE to confirm', 'DELETE');
  device.drops = () => false;
  await phone.tap('Delete for good');
  await phone.see('Your account and its data have been deleted.');
  await waitFor(async () =>
    expect(await phone.stored()).not.toContain(account.userId),
  );
  expect(await owner.records('job')).toMatchObject([
    {notes: 'Key under the pot'},
  ]);
  expect(await uploadStates(owner)).toEqual(['uploaded']);
});
