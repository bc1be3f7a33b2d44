// Chasing, correcting and settling: Home's figures, the Money tab and two phones at once.
import assert from 'node:assert/strict';
import {oneLine} from '../core/billing/testing/billedJob.js';
import {FERN_TILING} from '../core/documents/testing/bathroom.js';
import {goToTab} from './steps/account.js';
import {
  acceptedJob,
  addChange,
  assertSays,
  createInvoice,
  invoicePath,
  recordPayment,
  seeTotal,
  startCreditNote,
} from './steps/invoices.js';
import {looksRight} from './steps/looks.js';
import {
  openAsCustomer,
  quotePath,
  sendDraft,
  sendDraftOffline,
} from './steps/quotes.js';
import {journey} from './support/index.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const quote = {lines: oneLine(275)};

const seeFigure = (phone, label, amount) =>
  phone.page.getByRole('button', {name: `${label}, ${amount}`}).waitFor();

journey(
  'an overdue invoice is chased, revised, credited, overpaid and refunded',
  async ({signUp, open}) => {
    const account = await signUp(FERN_TILING);
    const {jobId, customerId} = await acceptedJob(account, {quote});
    const invoiceId = await account.add('invoice', {jobId, ...quote});
    const {link} = await account.send('invoice', invoiceId);
    await account.add('payment', {
      jobId,
      invoiceId,
      amount: 100,
      paidOn: '2020-01-01',
    });
    await account.change('business', account.businessId, {currency: 'EUR'});
    const abroad = await acceptedJob(account, {
      quote,
      customer: {name: 'Sam Sample'},
    });
    await account.send(
      'invoice',
      await account.add('invoice', {
        jobId: abroad.jobId,
        dueOn: '2099-01-01',
        ...quote,
      }),
    );
    await account.change('business', account.businessId, {currency: 'GBP'});

    const phone = await open({account});
    await phone.see('Owed to you');
    await phone.page.clock.setSystemTime(Date.now() + 20 * DAY_MS);
    await phone.page.reload();
    await seeFigure(phone, 'Owed to you', '£230.00, and €330.00');
    await phone.tap('Remind Zoë Example about INV-0001');
    await phone.tap('Share reminder');
    await phone.gone('Share reminder');
    assertSays(
      await phone.clipboard(),
      '£230.00 is still to pay',
      'Reference: INV-0001',
    );

    await phone.tap(/^Owed to you/);
    await phone.see('Sam Sample');
    await looksRight(phone);
    await phone.fill('Search invoices', 'zoe');
    await phone.gone('Sam Sample');
    await goToTab(phone, 'Home');
    await phone.tap(/^Overdue, £230\.00/);
    await phone.tap(/^Zoë Example/);
    await phone.see('Reminder shared');

    await phone.tap('Revise');
    await phone.fill('Due date', '2020-01-01');
    await phone.see('The due date cannot be before the invoice date');
    await phone.fill('Due date', '2099-01-01');
    await phone.fill('VAT rate', '5x');
    await phone.tap('Send');
    await phone.see(/^VAT rate: /);
    await phone.fill('VAT rate', 5);
    await seeTotal(phone, 'Total', '£288.75');
    assertSays(
      (await sendDraft(phone)).text,
      'INV-0001-2',
      'This replaces INV-0001.',
      'Total £288.75',
    );
    await seeTotal(phone, 'Outstanding', '£188.75');

    await phone.tap('Lower the price');
    await phone.fill('Amount', 300);
    await phone.tap('Create credit note');
    await phone.see('That is more than the £288.75 that there is to credit.');
    await looksRight(phone);
    await phone.tap('Close');
    await phone.tap('Discard');
    await startCreditNote(phone, 21);
    const note = await sendDraft(phone);
    assertSays(
      note.text,
      'Credit note',
      'CN-0001',
      'INV-0001-2',
      'Total credit £21.00',
    );
    await phone.tap(/^INV-0001-2/);

    const customer = await openAsCustomer(open, link);
    await customer.tap('See INV-0001-2');
    await customer.see('£167.75 to pay');
    await customer.see('£21.00 credited by CN-0001.');

    await recordPayment(phone, 200, {isQueried: true, note: 'Rounded up'});
    await phone.see('£32.25 is held as credit');
    await phone.tap('Refund');
    await phone.tap('Save refund');
    await seeTotal(phone, 'Outstanding', '£0.00');
    await phone.tap(/^Bank transfer.*1 Jan 2020/);
    await phone.tap(/^Reverse it/);
    await phone.tap('Reverse');
    await phone.see('Reversed');
    await seeTotal(phone, 'Outstanding', '£100.00');
    await goToTab(phone, 'Home');
    await phone.tap(/^In this month, £167\.75/);
    await phone.see('Refund: bank transfer');
    await phone.page.goto(`/?screen=CustomerDetail&customerId=${customerId}`);
    await phone.see('Owes');
    await phone.see('of £288.75');
  },
);

journey(
  'two phones bill and take one job offline, and nothing counts twice',
  async ({signUp, open}) => {
    const account = await signUp(FERN_TILING);
    const {jobId, quoteId} = await acceptedJob(account, {quote});
    const phone = await open({account, path: quotePath(quoteId)});
    await createInvoice(phone);
    await phone.goOffline();
    assertSays(await sendDraftOffline(phone), '£330.00');
    await recordPayment(phone, 200);

    const invoiceId = await account.add('invoice', {jobId, ...quote});
    await account.send('invoice', invoiceId);
    await account.add('payment', {
      jobId,
      invoiceId,
      amount: 200,
      paidOn: '2020-01-01',
    });
    await phone.goOnline();
    await phone.see('Billed twice');
    await looksRight(phone);
    await goToTab(phone, 'Home');
    await phone.see('£70.00 held as credit');
    await phone.tap('Check now');
    await phone.tap(/INV-0002/);
    await phone.tap('Reverse the second');
    await phone.tap('Reverse');
    await phone.tap('Keep INV-0001');
    assertSays(
      (await sendDraft(phone)).text,
      'CN-0001',
      'INV-0002',
      'Total credit £330.00',
    );

    await phone.tap('Go to the job');
    await seeTotal(phone, 'Outstanding', '£130.00');
    await addChange(phone, 'Sealing', 25, {isOmission: true});
    await phone.see('Billed £30.00 too much');
    await phone.tap('Credit the difference');
    await sendDraft(phone);
    await phone.page.goto(invoicePath(invoiceId));
    await seeTotal(phone, 'Outstanding', '£100.00');
    assert.equal((await account.records('payment')).length, 2);
  },
);

// Runs in the page. A row is measured on a timer, which this holds until the result is called.
const holdMeasuring = () => {
  const {setTimeout: wait} = window;
  const held = [];
  window.setTimeout = (work, ms, ...rest) =>
    ms === 0 ? held.push(work) && 0 : wait(work, ms, ...rest);
  return () => {
    window.setTimeout = wait;
    held.forEach(work => work());
  };
};

const growAndPaint = element => {
  element.style.paddingBottom = '40px';
  return new Promise(done =>
    requestAnimationFrame(() => requestAnimationFrame(done)),
  );
};

journey(
  'a search that shortens a list while its rows are being measured raises no error',
  async ({signUp, open}) => {
    const account = await signUp(FERN_TILING);
    for (const name of ['Pat Example', 'Sam Sample']) {
      const {jobId} = await acceptedJob(account, {quote, customer: {name}});
      const invoiceId = await account.add('invoice', {jobId, ...quote});
      await account.send('invoice', invoiceId);
    }
    const phone = await open({account, path: '/?screen=Money'});
    await phone.see('Pat Example');
    const resume = await phone.page.evaluateHandle(holdMeasuring);
    await phone.text('Pat Example').evaluate(growAndPaint);
    await phone.fill('Search invoices', 'Pat');
    await phone.gone('Sam Sample');
    await resume.evaluate(run => run());
    await phone.see('Pat Example');
  },
);
