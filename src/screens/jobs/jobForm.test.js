import {waitFor} from '@testing-library/react-native';
import {openJob, seedJob} from '../../../e2e/steps/photos';
import {signUp} from '../../testing';
import {underJest} from '../../testing/acceptance';

const HARROGATE = '4 Example Grove, Harrogate';
const IN_LEEDS = {siteLat: 53.8008, siteLng: -1.5491, town: 'Leeds'};
const NOWHERE = {siteLat: null, siteLng: null, town: ''};

const withJob = async (job, customer) => {
  const account = await signUp();
  await seedJob(account, job, customer);
  const phone = await underJest.open({account});
  const serverHas = (type, records) =>
    waitFor(async () =>
      expect(await account.records(type)).toMatchObject(records),
    );
  let saves = 0;
  return {
    phone,
    serverHas,
    /** The new title shows that the save has reached the server. */
    saveAndExpect: async fields => {
      const title = `Porch floor ${++saves}`;
      await phone.fill('Job title', title);
      await phone.tap('Save job');
      await serverHas('job', [{title, ...fields}]);
    },
  };
};

test('a position and town are stored only once accepted, and go with their address', async () => {
  const {phone, saveAndExpect} = await withJob({siteAddress: HARROGATE});
  await openJob(phone);
  await phone.tap('Use my location');
  await phone.see('You are near Leeds');
  await saveAndExpect({siteAddress: HARROGATE, ...NOWHERE});

  await phone.goOffline();
  await phone.tap('Use my location');
  await phone.see('No address could be looked up');
  await phone.goOnline();
  await saveAndExpect(NOWHERE);

  await phone.tap('Use my location');
  await phone.tap('Use this instead');
  await phone.fill('Site address', `Flat 2, ${HARROGATE}`);
  await saveAndExpect(NOWHERE);

  await phone.tap('Use my location');
  await phone.fill('Site address', '1 Example Road');
  await phone.tap('I’m at the site');
  await saveAndExpect({siteAddress: '1 Example Road', ...IN_LEEDS});

  await phone.tap(/^1 Example Road/);
  await phone.fill('Site address', HARROGATE);
  await saveAndExpect({siteLat: null, siteLng: null});
});

test('a retyped title takes the chip’s type with it', async () => {
  const {phone, serverHas} = await withJob();
  await phone.tap('New job');
  await phone.tap(/^Ann Example/);
  await phone.tap('Bathroom');
  await phone.fill('Job title', 'Kitchen floor');
  await phone.tap('Create job');
  await serverHas('job', [{}, {jobType: 'Kitchen floor'}]);

  await phone.tap(/^Add the site address/);
  await phone.fill('Job title', 'Utility room');
  expect(await phone.valueOf(/^Type of job/)).toBe('');
  await phone.fill(/^Type of job/, 'Wet room');
  await phone.fill('Job title', 'Bathroom');
  await phone.tap('Save job');
  await serverHas('job', [{}, {title: 'Bathroom', jobType: 'Wet room'}]);
});

test('New job knows an archived customer by their number, finds them, and restores them', async () => {
  const {phone, serverHas} = await withJob({}, {deleted: true});
  await phone.tap('New job');
  await phone.tap(/^New customer/);
  await phone.fill('Customer’s name', 'Mrs Example');
  await phone.fill('Phone', '+44 7700 900456');
  await phone.tap('Patio');
  await phone.tapToBeAsked('Create job');
  await phone.see('Is this Ann Example?');
  await phone.tap('Go back');

  await phone.tap('Change customer');
  await phone.fill('Find a customer', 'ann');
  await phone.see('Archived · 07700 900456');
  await phone.tap(/^Ann Example/);
  await phone.tap('Create job');
  await phone.see('Ann Example is no longer archived.');
  await serverHas('customer', [{name: 'Ann Example', deleted: false}]);
});
