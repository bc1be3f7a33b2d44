// A thumb that bounces, and the browser's own Back and Forward.
import assert from 'node:assert/strict';
import {oneLine} from '../core/billing/testing/billedJob.js';
import {FERN_TILING} from '../core/documents/testing/bathroom.js';
import {acceptedJob, invoicePath, seeTotal} from './steps/invoices.js';
import {journey} from './support/index.js';

const quote = {lines: oneLine(500)};

// Runs in the page. A busy machine may leave any time between two taps, so a wait that the first
// begins, or any long one, cannot end until the second is over. It can still be cancelled.
const holdNextWaits = () => {
  const {setTimeout: wait} = window;
  let due = [];
  window.setTimeout = (work, ms, ...rest) =>
    (window.event?.type === 'click' && ms > 0) || ms >= 1000
      ? wait(() => (due ? due.push(work) : work()), ms)
      : wait(work, ms, ...rest);
  return () => {
    window.setTimeout = wait;
    due.forEach(work => work());
    due = null;
  };
};

/** The second tap lands on whatever `outcome` has brought to the right half of the control. */
const doubleTap = async ({page, control}, name, outcome) => {
  const target = control(name).last();
  await target.tap({trial: true});
  const {x, y, width, height} = await target.boundingBox();
  const tap = () => page.touchscreen.tap(x + width * 0.75, y + height / 2);
  const release = await page.evaluateHandle(holdNextWaits);
  await tap();
  await outcome();
  await tap();
  await release.evaluate(resume => resume());
};

journey(
  'a double tap does not press what its first half brings',
  async ({signUp, open}) => {
    const account = await signUp(FERN_TILING);
    const {jobId} = await acceptedJob(account, {quote});
    const invoiceId = await account.add('invoice', {jobId, ...quote});
    await account.send('invoice', invoiceId);
    const phone = await open({account, path: invoicePath(invoiceId)});
    const save = phone.control('Save payment');

    await doubleTap(phone, 'Record payment', () => save.waitFor());
    await phone.fill('Amount', 100);
    await doubleTap(phone, 'Save payment', () =>
      save.waitFor({state: 'detached'}),
    );
    await doubleTap(phone, 'More', () => phone.see('Open the job'));
    await phone.tap('Close');
    await seeTotal(phone, 'Outstanding', '£500.00');
  },
);

journey(
  'the browser’s Back closes the top sheet, and asks before typing is lost',
  async ({signUp, open}) => {
    const account = await signUp(FERN_TILING);
    const {jobId} = await acceptedJob(account, {quote});
    const phone = await open({account});
    const go = step => phone.page.evaluate(by => history.go(by), step);
    const isAt = screen => phone.page.waitForURL(new RegExp(`=${screen}\\b`));
    await phone.tap('Settings');
    await phone.tap(/^Business details/);
    await phone.fill('Business name', 'Fern & Son');
    await phone.tap(/^Currency:/);
    await go(-1);
    await phone.control('Close').waitFor({state: 'detached'});
    await isAt('BusinessSetup');
    await phone.tap('Back');
    await phone.tap('Discard');

    await phone.tap('Jobs');
    await phone.tap(/Family bathroom/);
    await phone.tap(/^Create invoice/);
    await phone.tap('Free text');
    await phone.fill('Description', 'Skip hire');

    const asking = phone.page.waitForEvent('dialog');
    await phone.page.evaluate(() => setTimeout(() => location.reload()));
    await (await asking).dismiss();
    await go(-1);
    await phone.tap('Keep editing');
    assert.equal(await phone.field('Description').inputValue(), 'Skip hire');
    await isAt('InvoiceEditor');
    await go(-1);
    await phone.tap('Discard');
    await phone.gone('Description');
    await isAt('InvoiceEditor');
    await go(-1);
    await phone.tap('Job options');
    await phone.see('Edit job');

    await go(1);
    await phone.gone('Edit job');
    await phone.see('Free text');

    // A reload makes the app forget its history, which the browser still has.
    await phone.page.reload();
    await phone.tap('Free text');
    await go(-1);
    await phone.gone('Description');
    await isAt('InvoiceEditor');
    // With work unsent, signing out asks first: a sheet over a tab.
    await phone.goOffline();
    await phone.tap('Free text');
    await phone.fill('Description', 'Skip hire');
    await phone.fill('Unit price', 90);
    await phone.tap('Add line');
    await phone.control('Close').waitFor({state: 'detached'});
    await go(-1);
    await isAt('JobDetail');
    await go(-1);
    await isAt('Jobs');
    await phone.tap('Settings');
    await phone.tap('Sign out');
    await phone.see('not synced yet');
    await go(-1);
    await phone.gone('not synced yet');
    await isAt('Settings');
    await phone.see('Business details');
    await phone.goOnline();

    // Opened by its address, a screen has nothing of the app's behind it.
    await phone.page.goto(`/?screen=JobDetail&jobId=${jobId}`);
    await phone.tap('Job options');
    await phone.see('Edit job');
    await go(-1);
    await phone.gone('Edit job');
    await isAt('JobDetail');
    await go(-1);
    await isAt('Settings');
  },
);
