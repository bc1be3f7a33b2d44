// From an accepted quote to money in the bank, with the figures read back from the PDFs.
import assert from 'node:assert/strict';
import {splashbackLines} from '../core/billing/testing/splashback.js';
import {
  BATHROOM_QUOTE,
  FERN_TILING,
} from '../core/documents/testing/bathroom.js';
import {
  acceptedJob,
  assertSays,
  billDeposit,
  createInvoice,
  markPaid,
  seeTotal,
} from './steps/invoices.js';
import {looksRight} from './steps/looks.js';
import {quotePath, sendDraft} from './steps/quotes.js';
import {journey} from './support/index.js';

journey(
  'a bathroom goes from deposit to final payment',
  async ({signUp, open}) => {
    const account = await signUp(FERN_TILING);
    const {quoteId} = await acceptedJob(account, {quote: BATHROOM_QUOTE});
    const phone = await open({account, path: quotePath(quoteId)});

    await billDeposit(phone);
    const deposit = await sendDraft(phone);
    assertSays(
      deposit.text,
      'Deposit invoice',
      'INV-0001',
      'Subtotal £476.38',
      'VAT 20 % £95.28',
      'Total £571.66',
    );
    await markPaid(phone);
    await phone.tap('Go to the job');
    await phone.see('The customer has said yes.');

    await phone.tap(/^Add a change/);
    await phone.fill('Price', '12abc');
    await phone.tap('Save change');
    await phone.see('Say what the change is.');
    await phone.see('Type a number');
    await looksRight(phone);
    await phone.fill('What has changed', 'Box in the pipes');
    await phone.fill('Price', '£120');
    await phone.tap('Save change');
    const change = await phone.shared(() => phone.tap('Share'));
    assertSays(
      change.text,
      'Agreed change',
      'Box in the pipes',
      'Agreed by Zoë Example',
      'Total £144.00',
    );
    assertSays(change.message, 'The job goes from £2,286.62 to £2,430.62.');
    await seeTotal(phone, 'Job total', '£2,430.62');
    await looksRight(phone);

    await phone.tap('Mark started');
    await phone.see('Have they asked you to start?');
    await phone.tap('Mark started');
    await phone.tap('Mark complete');
    await createInvoice(phone);
    await seeTotal(phone, 'Total', '£1,858.96');
    await looksRight(phone);
    const final = await sendDraft(phone);
    assertSays(
      final.text,
      'Final invoice',
      'Box in the pipes',
      '£2,025.52',
      'Billed on INV-0001 -£476.38',
      'Subtotal £1,549.14',
      'VAT 20 % £309.82',
      'Total £1,858.96',
      'Sort code 00-00-00',
      'VAT no. GB000000000',
      '12 Sample Street',
    );

    await phone.tap('Record payment');
    await phone.fill('Amount', 0);
    await phone.tap('Save payment');
    await phone.see('Enter an amount above zero.');
    await looksRight(phone);
    await phone.fill('Amount', '1,000.00');
    await phone.tap('Cash');
    await phone.tap('Save payment');
    await phone.see('Part paid');
    await seeTotal(phone, 'Outstanding', '£858.96');
    await looksRight(phone);
    await markPaid(phone);
    const receipt = await phone.shared(() => phone.tap('Share receipt'));
    assertSays(receipt.text, 'Receipt', 'Received £858.96', 'INV-0002');
    assert.match(
      receipt.fileName,
      /^Receipt INV-0002 [\d-]+ Fern Tiling\.pdf$/,
    );
    assertSays(receipt.message, 'There is nothing more to pay on INV-0002.');
    await phone.tap('Go to the job');
    await phone.see('Paid in full.');
  },
);

// What is done to the draft, what the PDF then says, and what it must not.
const SPLASHBACKS = [
  {
    says: [
      'Reverse charge: Customer to pay the VAT to HMRC',
      '£97.00',
      'CIS withheld 20 % -£77.00',
      'To pay £408.00',
    ],
  },
  {
    tap: '30 %',
    says: ['Reverse charge', 'CIS withheld 30 % -£115.50', 'To pay £369.50'],
  },
  {
    tap: 'Reverse charge',
    says: ['VAT 20 % £97.00', 'Total £582.00', '-£77.00', 'To pay £505.00'],
    never: /reverse/i,
  },
  {
    hasNoVat: true,
    says: ['Total £485.00', '-£73.00', 'To pay £412.00'],
    never: /VAT/,
  },
];

journey(
  'a contractor’s splashback is billed under CIS and the reverse charge',
  async ({signUp, open}) => {
    const account = await signUp(FERN_TILING);
    const customerId = await account.add('customer', {
      name: 'Example Builders',
      email: 'accounts@example.com',
    });
    const phone = await open({
      account,
      path: `/?screen=CustomerForm&customerId=${customerId}`,
    });
    await phone.tap(/^A contractor/);
    await phone.tap(/^Reverse charge/);
    await looksRight(phone);
    await phone.tap('Save customer');
    await phone.see('All saved');

    for (const {tap, hasNoVat, says, never} of SPLASHBACKS) {
      if (hasNoVat) {
        await account.change('business', account.businessId, {
          vatNumber: null,
          vatRate: 0,
        });
      }
      const {quoteId} = await acceptedJob(account, {
        job: {customerId, title: 'Splashback'},
        quote: {lines: splashbackLines()},
      });
      await phone.page.goto(quotePath(quoteId));
      await createInvoice(phone);
      if (tap) {
        await phone.tap(new RegExp(`^${tap}`));
      }
      if (hasNoVat) {
        await phone.fill('What the materials cost you', 120);
      }
      await seeTotal(phone, 'To pay', says.at(-1).replace('To pay ', ''));
      const {text} = await sendDraft(phone);
      assertSays(text, ...says);
      assert.ok(!never?.test(text), text);
      await markPaid(phone);
      await seeTotal(phone, 'Outstanding', '£0.00');
    }
  },
);
