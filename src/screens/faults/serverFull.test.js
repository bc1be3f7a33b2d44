import {waitFor} from '@testing-library/react-native';
import {device, fill, gone, renderApp, see, signUp, tap} from '../../testing';

test('a full server is named, and the work goes once it has room', async () => {
  const account = await signUp();
  await renderApp({account});
  await see('All saved');
  device.isServerFull = true;
  await tap('New job');
  await fill('Customer’s name', 'Ann Example');
  await tap('Bathroom');
  await tap('Create job');
  await see('Sketch an area');
  await tap('Back');
  await see('The server’s disk is full');
  await see('Server full · 2 to sync');

  device.isServerFull = false;
  await tap('Try again');
  await gone('The server’s disk is full');
  await waitFor(async () =>
    expect(await account.records('job')).toHaveLength(1),
  );
});
