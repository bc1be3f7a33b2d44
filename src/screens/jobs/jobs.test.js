import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {setUpBusiness, signUpOnScreen} from '../../../e2e/steps/account';
import {
  control,
  device,
  examplePicture,
  field,
  fill,
  goOffline,
  gone,
  goOnline,
  renderApp,
  restartApp,
  see,
  signUp,
  tap,
} from '../../testing';

const phone = {tap, fill, see};

test('a newcomer sets up with a logo, and a denied camera leads to the settings', async () => {
  await renderApp();
  const {host} = new URL(process.env.TEST_SERVER_URL);
  await tap(/^Change server/);
  await fill('Server address', `${host}/nowhere`);
  await tap('Use this server');
  await see(`${host}/nowhere`);
  await tap(/^Change server/);
  await fill('Server address', host);
  await tap('Use this server');
  await gone('nowhere');
  await signUpOnScreen(phone);
  device.allowed.camera = false;
  await tap('Take logo with camera');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  device.library = [examplePicture];
  await tap('Choose logo from library');
  await control('Remove logo');
  expect((await field('VAT rate')).props.inputMode).toBe('decimal');
  await setUpBusiness(phone);
  await see('All saved');
});

test('a job is started offline, moved, and found again after a restart', async () => {
  const account = await signUp();
  await renderApp({account});
  await see('Add your first customer');
  await goOffline();
  await tap('New job');
  await fill('Phone', '+44 7700 900123');
  await tap('Create job');
  await see("Enter the customer's name.");
  await tap('Back');
  await tap('Keep editing');
  await fill('Customer’s name', 'Zoë Example');
  await tap('Bathroom');
  await tap('Create job');

  Linking.openURL.mockResolvedValue();
  await tap('Call Zoë Example');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+447700900123');
  await tap('Job options');
  await tap('Mark started');
  await control('Mark complete');

  device.isStorageFull = true;
  await fill('Job notes', 'Key under the pot');
  await see('This device may be full');
  await see('Not saved yet');
  device.isStorageFull = false;
  await fill('Job notes', 'Key under the blue pot');
  await gone('Not saved yet');

  await restartApp();
  await see(/Offline · \d+ to sync/);
  await tap(/In progress/);
  await fill('Search jobs', 'kitchen');
  await see('No job matches');
  await fill('Search jobs', 'zoe');
  await tap(/^Bathroom/);
  await screen.findByDisplayValue('Key under the blue pot');

  await goOnline();
  await waitFor(async () =>
    expect(await account.records('job')).toMatchObject([
      {title: 'Bathroom', notes: 'Key under the blue pot'},
    ]),
  );
});
