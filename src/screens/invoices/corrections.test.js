// Slips and their corrections, and a customer's money, through the screens.
import {screen, waitFor} from '@testing-library/react-native';
import {EMPTY_RECORD_INDEX, recordIn, withRecords} from '~core/records';
import {freezeDraft} from '~core/sending';
import {FERN_TILING, linesFrom} from '../../../core/documents/testing/bathroom';
import {
  device,
  fill,
  renderApp,
  goOffline,
  goOnline,
  see,
  signUp,
  tap,
  tapToBeAsked,
} from '../../testing';

const oneLine = (price, qty = 1) => linesFrom([['Tiling', qty, 'each', price]]);
const total = text => screen.findByLabelText(text);

/** A customer with a job for each price. Each is quoted and accepted, and invoiced unless `isBilled` is false. */
const seed = async (prices, {customer, isBilled = true} = {}) => {
  const account = await signUp({...FERN_TILING, vatNumber: null, vatRate: 0});
  const customerId = await account.add('customer', {
    name: 'Oak Homes',
    phone: '07700900123',
    address: '1 Oak Road',
    ...customer,
  });
  const jobs = [];
  for (const [at, price] of prices.entries()) {
    const jobId = await account.add('job', {
      customerId,
      title: `Plot ${at + 1}`,
    });
    const quoteId = await account.add('quote', {jobId, lines: oneLine(price)});
    await account.send('quote', quoteId);
    await account.add('decision', {jobId, quoteId, outcome: 'accepted'});
    const invoiceId =
      isBilled &&
      (await account.add('invoice', {jobId, lines: oneLine(price)}));
    if (isBilled) {
      await account.send('invoice', invoiceId);
    }
    jobs.push({jobId, invoiceId});
  }
  return {account, jobs};
};

// As a phone does that froze it in the past, and has only now found signal.
const sendLongAgo = async (account, fields) => {
  const id = await account.add('invoice', fields);
  const {body} = await account.request('GET', '/sync/pull');
  const recordIndex = withRecords(EMPTY_RECORD_INDEX, body.records);
  const {document} = freezeDraft(
    recordIndex,
    'invoice',
    recordIn(recordIndex, 'invoice', id),
    '2026-01-02',
  );
  await account.request('POST', `/invoices/${id}/send`, {document});
  return id;
};

const openJob = async (account, title = /Plot 1/) => {
  await renderApp({account});
  await tap(/^Jobs/);
  await tap(title);
};
const send = async number => {
  const count = device.shares.length;
  await tap('Send');
  await tap(`Send ${number}`);
  await waitFor(() => expect(device.shares).toHaveLength(count + 1));
};

test('a mistyped invoice asks first, and cancelling it offers the agreed price again', async () => {
  const {account, jobs} = await seed([500], {isBilled: false});
  await account.add('invoice', {jobId: jobs[0].jobId, lines: oneLine(500, 10)});
  await openJob(account);
  await tap(/^Draft invoice/);
  await see('Not what was agreed');
  await tapToBeAsked('Send');
  await see('Bill more than was agreed?');
  await tap('Carry on');
  await tap('Send INV-0001');
  await see('Lower the price');
  await tap('Cancel invoice');
  await see('The job keeps its agreed price, and can be billed again.');
  await send('CN-0001');
  await tap('Go to the job');
  await see('£500.00 for the whole job');
});

test('a price that was lowered by mistake is put back by withdrawing the credit note', async () => {
  await openJob((await seed([600])).account);
  await tap(/^INV-0001/);
  await tap('Lower the price');
  await fill('Amount', 100);
  await tap('Create credit note');
  await send('CN-0001');
  await tap('Withdraw');
  await send('CN-0001-2');
  await tap('Go to the job');
  await total('Outstanding £600.00');
});

test('one omission is credited by name, and a revision takes in the other', async () => {
  const {account, jobs} = await seed([1000]);
  for (const [description, price] of [
    ['Skirting', 80],
    ['Sill', 50],
  ]) {
    await account.add('variation', {
      jobId: jobs[0].jobId,
      description,
      price,
      isOmission: true,
      agreedBy: 'Oak Homes',
      agreedOn: '2026-01-05',
    });
  }
  await openJob(account);
  await tap(/^Sill/);
  await tap(/^Credit it/);
  await see('Omitted: Sill');
  await send('CN-0001');
  await tap(/^INV-0001/);
  await tap('Revise');
  await send('INV-0001-2');
  await total('Outstanding £870.00');
});

test('a quote for more work, accepted by hand, adds to the job', async () => {
  const {account, jobs} = await seed([2520], {isBilled: false});
  await account.send(
    'quote',
    await account.add('quote', {jobId: jobs[0].jobId, lines: oneLine(150)}),
  );
  await openJob(account);
  await tap(/^Q-0002/);
  await tap('Mark accepted');
  await tap('Create invoice');
  await total('Total £2,670.00');
});

test('one transfer is spread over a customer’s invoices, oldest first, and can be spread by hand', async () => {
  const {account} = await seed([600, 900]);
  await renderApp({account});
  await tap('Customers');
  await tap(/^Oak Homes/);
  await tap('Record payment');
  await fill('Amount', 1000);
  expect(screen.getByLabelText('Towards INV-0002').props.value).toBe('400.00');
  await fill('Towards INV-0001', 100);
  await tap('Save payment');
  await see('These come to £500.00, and £1,000.00 was paid.');
  await fill('Towards INV-0002', 900);
  await tap('Save payment');
  await tap(/^INV-0001/);
  await total('Outstanding £500.00');
});

test('credit on one job is offered on the next', async () => {
  const {account, jobs} = await seed([600, 900]);
  await account.add('payment', {
    ...jobs[0],
    amount: 1500,
    paidOn: '2026-01-05',
  });
  await openJob(account, /Plot 2/);
  await tap(/^INV-0002/);
  await tap('Put £900.00 towards this');
  await see('Credit from another job');
  await total('Outstanding £0.00');
});

test('Mark paid leaves a contractor’s retention held, with its release dates to set', async () => {
  const {account} = await seed([2000], {
    customer: {isContractor: true, cisRate: 0, retentionPercent: 5},
  });
  await openJob(account);
  await tap(/^INV-0001/);
  await see('£1,900.00 to pay now, and the rest is retention');
  await tap('Mark paid');
  await see('Retention held');
  await see('No release date yet');
  expect(screen.queryByLabelText('Remind')).toBeNull();
});

test('a slow second tap on Save payment does not mark the rest paid', async () => {
  const {account} = await seed([330]);
  await openJob(account);
  await tap(/^INV-0001/);
  await tap('Record payment');
  await fill('Amount', 100);
  await tap('Save payment', {pageX: 300, pageY: 800, timestamp: 1000});
  await tap('Mark paid', {pageX: 302, pageY: 800, timestamp: 1900});
  await total('Outstanding £230.00');
  await tap('Mark paid', {pageX: 302, pageY: 800, timestamp: 3000});
  await total('Outstanding £0.00');
});

test('an open reminder follows a payment from another phone, and Home says who was chased', async () => {
  const {account, jobs} = await seed([600, 900], {isBilled: false});
  const {jobId} = jobs[0];
  const invoiceId = await sendLongAgo(account, {jobId, lines: oneLine(600)});
  await account.send(
    'invoice',
    await account.add('invoice', {jobId: jobs[1].jobId, lines: oneLine(900)}),
  );
  await renderApp({account});
  await see(/Not reminded yet/);
  await tap('Remind Oak Homes about INV-0001');
  await account.add('payment', {
    jobId,
    invoiceId,
    amount: 100,
    paidOn: '2026-01-05',
  });
  await goOffline();
  await goOnline();
  await screen.findByDisplayValue(/£500\.00 is still to pay/);
  await tap('Share reminder');
  await see(/Reminded today/);
  await tap(/^Overdue/);
  await see('£500.00 overdue');

  await tap(/INV-0001/);
  await tap('Revise');
  await send('INV-0001-2');
  await see(/days overdue/);
});
