// A contractor with several jobs: more work, retention, and one transfer for everything.
import {oneLine} from '../core/billing/testing/billedJob.js';
import {FERN_TILING} from '../core/documents/testing/bathroom.js';
import {
  acceptedJob,
  assertSays,
  createInvoice,
  invoicePath,
  seeTotal,
} from './steps/invoices.js';
import {looksRight} from './steps/looks.js';
import {
  acceptOnline,
  openAsCustomer,
  quotePath,
  sendDraft,
} from './steps/quotes.js';
import {journey} from './support/index.js';

journey(
  'more work is accepted by link, and one transfer pays two jobs but for their retention',
  async ({signUp, open}) => {
    const account = await signUp(FERN_TILING);
    const {customerId, jobId, quoteId} = await acceptedJob(account, {
      customer: {
        name: 'Oakhampton & Westmoreland Developments Ltd',
        isContractor: true,
        cisRate: 0,
        retentionPercent: 5,
      },
      quote: {lines: oneLine(2100)},
    });
    const more = await account.send(
      'quote',
      await account.add('quote', {jobId, lines: oneLine(150)}),
    );
    const customer = await openAsCustomer(open, more.link);
    await customer.see('This is for more work, on top of Q-0001.');
    await acceptOnline(customer, {name: 'Site Manager'});
    await customer.see('for £180.00');

    const phone = await open({account, path: quotePath(quoteId)});
    await createInvoice(phone);
    await seeTotal(phone, 'Total', '£2,700.00');
    await phone.fill('First half released on', '2099-03-01');
    const pdf = await sendDraft(phone);
    assertSays(
      pdf.text,
      'Q-0001, Q-0002',
      'Retention 5 %',
      'To pay now £2,565.00',
      '2099',
      '2100',
    );
    assertSays(pdf.message, 'It comes to £2,565.00');
    await looksRight(phone);

    const plot = await account.add('job', {
      customerId,
      title: 'Plot 14, the show home’s kitchen and utility room',
    });
    const invoiceId = await account.add('invoice', {
      jobId: plot,
      lines: oneLine(500),
    });
    const {link} = await account.send('invoice', invoiceId);
    await phone.page.goto(`/?screen=CustomerDetail&customerId=${customerId}`);
    await phone.see('INV-0002');
    await phone.tap('Record payment');
    await phone.see('Towards INV-0002');
    await looksRight(phone);
    await phone.tap('Save payment');
    await phone.see('£3,135.00 received');
    await phone.page.goto(invoicePath(invoiceId));
    await phone.see('No release date yet');

    await customer.page.goto(link);
    await customer.see('£30.00 held as retention');
  },
);
