// Slips, and news from another phone or from the customer, on the way to sending or answering.
import {screen, waitFor} from '@testing-library/react-native';
import {seedBathroom} from '../../../server/printing/testing/seedBathroom';
import {
  device,
  field,
  fill,
  goOffline,
  goOnline,
  renderApp,
  see,
  signUp,
  tap,
  tapToBeAsked,
} from '../../testing';

const openJob = async prepare => {
  const account = await signUp();
  const job = await seedBathroom(account);
  const prepared = await prepare?.(account, job);
  await renderApp({account});
  await tap(/^Jobs/);
  await tap(/Family bathroom/);
  return {account, ...job, ...prepared};
};

const openDraft = async prepare => {
  const job = await openJob(prepare);
  await tap('Finish the quote');
  await see('Tile the walls');
  return job;
};

const openSent = async () => {
  const job = await openJob((account, {quoteId}) =>
    account.send('quote', quoteId),
  );
  await tap(/^Q-0001/);
  return job;
};

const acceptOnline = link =>
  fetch(process.env.TEST_SERVER_URL + link.slice(link.indexOf('/d/')), {
    method: 'POST',
    headers: {'content-type': 'application/x-www-form-urlencoded'},
    body: 'choice=accept&name=Zoe',
  });

const hearNews = async () => {
  await goOffline();
  await goOnline();
};

test('“£2,000 all in” sets the discount, and a total that cannot be had offers its neighbours', async () => {
  await openDraft();
  await tap('Add a discount');
  await tap('All-in total');
  await fill('Total to pay', '2000.01');
  await tap('Save discount');
  await see('No price comes to exactly £2,000.01');
  await tap('£2,000.00');
  await tap('Save discount');
  await see('−£238.85');
  await tap('Send');
  expect((await field('Message')).props.value).toContain('£2,000.00');
});

test('the preview will not send a mistyped deposit', async () => {
  await openDraft();
  await fill('Deposit', '250');
  await tap('Preview PDF');
  await see('PDF pages');
  await tap('Send');
  await see('Deposit: Enter a number from 0 to 100 %.');
  expect(screen.queryByText('Send Q-0001')).toBeNull();
});

test('Send asks for the address that the cancellation form needs, and its message follows another phone’s line', async () => {
  const {account, quoteId} = await openDraft(me =>
    me.change('business', me.businessId, {address: ''}),
  );
  await tap('Send');
  await tap('Send Q-0001');
  await see('Enter your business address.');
  await fill('Business address', '9 Example Lane');
  await fill('Message', 'It is £2,286.62, as we said.');
  await account.change('quote', quoteId, {
    lines: [{id: 'skip', description: 'Skip', unitPrice: 100}],
  });
  await hearNews();
  await see('The total is now £2,406.62, and not £2,286.62.');
  await tap('Send Q-0001');
  await waitFor(() => expect(device.shares).toHaveLength(1));
  const [{message, text}] = device.shares;
  expect(message).toBe('It is £2,406.62, as we said.');
  expect(text).toMatch(/£2,406\.62.*Cancellation form.*9 Example Lane/s);
});

test('declining asks first when the customer has just accepted', async () => {
  const {account, link} = await openSent();
  await tap('Mark declined');
  await acceptOnline(link);
  await hearNews();
  await waitFor(() =>
    screen.getAllByText('Accepted online by Zoe', {
      includeHiddenElements: true,
    }),
  );
  await tapToBeAsked('Save answer');
  await see('Q-0001 has just been accepted');
  await tap('Keep theirs');
  await see('Accepted online by Zoe');
  expect(await account.records('decision')).toHaveLength(1);
});

test('a decline made with no signal is told that the customer had accepted', async () => {
  const {link} = await openSent();
  await goOffline();
  await acceptOnline(link);
  await tap('Mark declined');
  await tap('Save answer');
  await goOnline();
  await see('The customer answered first');
});

test('a revision shows that the customer has just accepted, and Send asks', async () => {
  const {link} = await openSent();
  await tap('Revise');
  await see('Revision of Q-0001');
  await acceptOnline(link);
  await hearNews();
  await see('Q-0001 is accepted');
  await tapToBeAsked('Send');
  await see('Q-0001 has just been accepted');
});

test('noting an early start keeps the signature', async () => {
  await openJob(async (account, {jobId, quoteId}) => {
    await account.send('quote', quoteId);
    const signed = {via: 'signature', by: 'Zoë', signature: 'M1 1L9 9'};
    await account.add('decision', {
      jobId,
      quoteId,
      outcome: 'accepted',
      ...signed,
    });
  });
  await tap(/^Q-0001/);
  await tap('More');
  await tap(/^Correct the answer/);
  await tap(/^They asked for an early start/);
  await tap('Save answer');
  await see('Asked you to start within the 14 days');
  expect(screen.getByLabelText('Signature of Zoë')).toBeTruthy();
  expect(screen.queryByText(/corrected/)).toBeNull();
});

test('a VAT number brings the standard rate, and a company’s number its part of the UK', async () => {
  const account = await signUp(null);
  await renderApp({account});
  await fill('Business name', 'Example Tiling Ltd');
  await fill('VAT number', 'GB000000000');
  await fill('Company number', 'SC000000');
  await tap('Save');
  await waitFor(async () =>
    expect((await account.records('business'))[0]).toMatchObject({
      vatRate: 20,
      companyNumber: 'SC000000',
      registeredIn: 'Scotland',
    }),
  );
});
