import {screen, waitFor} from '@testing-library/react-native';
import {
  FERN_TILING,
  BATHROOM_QUOTE,
  linesFrom,
} from '../../../core/documents/testing/bathroom';
import {acceptedJob} from '../../../e2e/steps/invoices';
import {
  device,
  fill,
  goOffline,
  renderApp,
  see,
  signUp,
  tap,
  tapToBeAsked,
} from '../../testing';

const lastShare = async count => {
  await waitFor(() => expect(device.shares).toHaveLength(count));
  return device.shares.at(-1);
};

test('with no signal, a stage and the rest are billed, paid and receipted', async () => {
  const account = await signUp(FERN_TILING);
  await acceptedJob(account, {quote: {...BATHROOM_QUOTE, depositPercent: 0}});
  await renderApp({account});
  await tap(/^Jobs/);
  await tap(/Family bathroom/);
  await goOffline();

  await tap(/^Bill part now/);
  await tap('Stage payment');
  await tap('With VAT');
  await fill('Amount', '£3,000');
  await tap('Create invoice');
  await see('That is more than the £2,286.62 that there is to bill.');
  await fill('Amount', '500,00');
  await fill('What it is for (optional)', 'Tiles & <b>trim</b>');
  await tap('Create invoice');
  await tap('Send');
  await tap('Send INV-0001');
  const stage = await lastShare(1);
  expect(stage.fileName).toBe('Stage invoice INV-0001 Fern Tiling.pdf');
  expect(stage.html).toContain('Tiles &amp; &lt;b&gt;trim');
  expect(stage.message).toContain('It comes to £500.00');

  await tap('Mark paid');
  await tap('Share receipt');
  expect((await lastShare(2)).message).toContain('your payment of £500.00');
  await tap('Go to the job');
  await tap(/^Create invoice/);
  await tap('Send');
  await tap('Send INV-0002');
  expect((await lastShare(3)).text).toContain('£1,786.62');
  await screen.findByLabelText('Total £1,786.62');
});

test('an omission takes some of a material off the shopping list', async () => {
  const account = await signUp(FERN_TILING);
  const lines = linesFrom([
    ['Wall tiles', 14, 'box', 30, {category: 'material'}],
  ]);
  await acceptedJob(account, {quote: {lines}});
  await renderApp({account});
  await tap(/^Jobs/);
  await tap(/Family bathroom/);

  await tap(/^Add a change/);
  await tap('Omission');
  await fill('What has changed', 'Half height only');
  await fill('Price', 120);
  await tap('Add a material');
  await tap(/^Material: /);
  await tap('14 boxes on the job');
  await fill('Quantity', 15);
  await tap('Add to the change');
  await see('That is more than the 14 boxes on the job.');
  await fill('Quantity', 4);
  await tap('Add to the change');
  await tap('Save change');
  await tap(/^Shopping list/);
  await see('10 boxes');
});

const draftTheDeposit = async business => {
  const account = await signUp(business);
  const lines = linesFrom([['Tiling', 1, 'each', 2000]]);
  await acceptedJob(account, {quote: {lines, depositPercent: 25}});
  await renderApp({account});
  await tap(/^Jobs/);
  await tap(/Family bathroom/);
  await tap(/^Bill the deposit/);
};

test('a double tap on Send stops at the message, and a later or further tap counts', async () => {
  await draftTheDeposit(FERN_TILING);
  await tap('Send', {pageX: 300, pageY: 800, timestamp: 1000});
  await tap('Send INV-0001', {pageX: 310, pageY: 790, timestamp: 1250});
  await see('Draft deposit invoice');
  expect(device.shares).toEqual([]);
  await tap('Send INV-0001', {pageX: 310, pageY: 790, timestamp: 1500});
  await lastShare(1);
  await tap('Back', {pageX: 30, pageY: 60, timestamp: 1600});

  await tap(/^Zoë Example/);
  await tap('Edit customer');
  await see('They still owe £600.00');
});

test('a new VAT number and bank account after the deposit are each pointed out', async () => {
  await draftTheDeposit({...FERN_TILING, vatNumber: null, vatRate: 0});
  await tap('Send');
  await tap('Send INV-0001');
  await tap('Back');
  await tap('Back');
  await tap('Settings');
  await tap(/^Business details/);
  await fill(/^VAT number/, 'GB123456789');
  await fill('VAT rate', 20);
  await fill(/^Bank details/, 'New Bank');
  await tap(/^Save/);

  await tap('Jobs');
  await tap(/Family bathroom/);
  await tap(/^Create invoice/);
  await see('You are now VAT-registered');
  await tapToBeAsked('Send');
  await see('Charge no VAT?');
  await tap('Cancel');
  await tap('Add 20 % VAT');
  await screen.findByLabelText('Total £1,800.00');

  await tap('Back');
  await tap('Job options');
  await tapToBeAsked(/^Mark lost/);
  await see('INV-0001 stands, with nothing paid.');
  await tap('Cancel');
  await tap(/INV-0001/);
  await see('Your bank details have changed');
});
