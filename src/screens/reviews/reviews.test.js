import {waitFor} from '@testing-library/react-native';
import {openJob, seedJob} from '../../../e2e/steps/photos';
import {signUp} from '../../testing';
import {underJest} from '../../testing/acceptance';

const reviewLink = 'https://example.com/review';

const onFinishedJob = async job => {
  const account = await signUp({name: 'Fern Tiling', reviewLink});
  const jobId = await seedJob(account, job);
  await account.add('move', {jobId, to: 'complete'});
  await account.add('customer', {name: 'Bob Example', phone: '07700900789'});
  const phone = await underJest.open({account});
  await openJob(phone);
  return {account, phone};
};

const moveJobTo = async (phone, name) => {
  await phone.tap(/^Add the site address/);
  await phone.tap('Change customer');
  await phone.tap(new RegExp(`^${name}`));
  await phone.tap('Save job');
};

test('the message follows a corrected name, and keeps what was typed', async () => {
  const {phone} = await onFinishedJob();
  const rename = async name => {
    await phone.tap(/^Ann.* Example/);
    await phone.fill('Name', name);
    await phone.tap('Save customer');
  };
  const messageIs = expected =>
    waitFor(async () =>
      expect(await phone.valueOf('Message')).toMatch(expected),
    );
  await phone.tap(/^Request review/);
  await rename('Anne Example');
  await messageIs(/^Hello Anne Example,\n/);

  await phone.fill('Message', 'Hi Anne Example, how did we do?');
  await rename('Annie Example');
  await messageIs(/^Hi Annie Example, how did we do\?$/);
});

test('a request records who was asked, and does not follow the job to a new customer', async () => {
  const {account, phone} = await onFinishedJob();
  const [{customerId}] = await account.records('job');
  await phone.tap(/^Request review/);
  await phone.sharedText(() => phone.tap('Send request'));
  await waitFor(async () =>
    expect(await account.records('job')).toMatchObject([
      {reviewCustomerId: customerId},
    ]),
  );
  await phone.tap('Back');
  await moveJobTo(phone, 'Bob Example');
  await phone.see('Not asked yet');

  await phone.tap(/^Request review/);
  expect(await phone.sharedText(() => phone.tap('Send request'))).toMatch(
    /^Hello Bob Example,/,
  );
  await phone.see('Asked on');
});

test('a job with only a date reads as asked, of the customer that it had then', async () => {
  const {phone} = await onFinishedJob({
    reviewRequestedAt: '2026-07-01T09:00:00Z',
  });
  await phone.see('Asked on 1 Jul');
  await moveJobTo(phone, 'Bob Example');
  await phone.see('Not asked yet');
  await moveJobTo(phone, 'Ann Example');
  await phone.see('Asked on 1 Jul');
});
