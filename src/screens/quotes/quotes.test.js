import {act, screen, waitFor} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {seedBathroom} from '../../../server/printing/testing/seedBathroom';
import {
  device,
  fill,
  goOffline,
  gone,
  renderApp,
  see,
  signUp,
  tap,
  tapToBeAsked,
  tapToShare,
} from '../../testing';

const openDraft = async () => {
  const account = await signUp();
  await seedBathroom(account);
  await renderApp({account});
  await tap(/^Jobs/);
  await tap(/Family bathroom/);
  await tap('Finish the quote');
  await see('Tile the walls');
  return account;
};

test('with no signal a quote goes to the share sheet with its message, and is signed', async () => {
  await openDraft();
  await goOffline();
  await fill('Scope of work', 'Walls & floor <b>only</b>');
  await tap('Send');
  await tap('Send Q-0001');
  await see('Shared. The message is copied too.');

  const [{fileName, html, text, message, subject}] = device.shares;
  expect(fileName).toBe('Quote Q-0001 Fern Tiling.pdf');
  expect(subject).toBe('Quote Q-0001 from Fern Tiling');
  expect(html).toContain('Walls &amp; floor &lt;b&gt;only');
  expect(text).toContain('£2,286.62');
  expect(device.clipboard).toBe(message);
  expect(screen.queryByLabelText('Scope of work')).toBeNull();

  await tap('More');
  await tap(/^Share the file alone/);
  await waitFor(() => expect(device.shares).toHaveLength(2));
  expect(device.shares[1]).toMatchObject({fileName, message: undefined});

  await tap('Sign on this phone');
  await see('Accept Q-0001');
  const stroke = [20, 40, 60, 80, 100, 120, 140].map(x => ({x, y: x % 40}));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature'), stroke),
  );
  await tap('Accept quote');
  await see('Accepted and signed by Zoë Example');
});

test('a failed PDF and a cancelled share take no second number', async () => {
  const account = await openDraft();
  device.failsToPrint = true;
  await tap('Send');
  await fill('Message', 'As promised.');
  await tap('Send Q-0001');
  await see('The PDF was not made');

  Object.assign(device, {failsToPrint: false, cancelsShares: true});
  await tapToShare('Try again', 'Not yet');
  await see('Not shared yet');

  Object.assign(device, {cancelsShares: false, chosenAppAnswers: false});
  await tapToShare('Share again', 'I sent it');
  await gone('Not shared yet');
  expect(device.shares).toMatchObject([
    {fileName: 'Quote Q-0001 Fern Tiling.pdf', message: 'As promised.'},
  ]);
  expect((await account.records('business'))[0].nextQuoteNo).toBe(2);

  await tap('Mark accepted');
  await tap('Undo');
  await see('Accepted (taken back)');
});

test('starting within the 14 days is asked about, until the customer’s request is on record', async () => {
  await openDraft();
  await tap('Send');
  await tap('Send Q-0001');
  await tap('Mark accepted');
  await tap('Back');
  await tap('Job options');
  await tapToBeAsked(/^Mark started/);
  await see('Have they asked you to start?');
  await tap('Cancel');

  await tap(/^Q-0001/);
  await tap('More');
  await tap(/^Correct the answer/);
  await tap(/^They asked for an early start/);
  await tap('Save answer');
  await see('Asked you to start within the 14 days');
  await tap('Back');
  await tap('Job options');
  await tap(/^Mark started/);
  await see('Job marked started.');
});
