// Large text in the parts that are pinned or seldom seen, long names, and an upright tablet.
import assert from 'node:assert/strict';
import {goToTab, openSample} from './steps/account.js';
import {acceptedJob, invoicePath} from './steps/invoices.js';
import {faultsInFit, looksRight, setTextSize} from './steps/looks.js';
import {roomPhoto} from './steps/pictures.js';
import {openSampleJob} from './steps/sample.js';
import {eventually, journey} from './support/index.js';

const SMALL_PHONE = {width: 320, height: 568};
const TABLET = {width: 768, height: 1024};
const NAME = 'Mr and Mrs Alexandra Example of Exampleton Lettings';
const TITLE = 'Ground floor kitchen, utility room and downstairs cloakroom';
const lines = [{id: 'tiles', description: 'Tiles', qty: 110, unitPrice: 125}];

const fits = async phone => assert.deepEqual(await faultsInFit(phone), []);

const passes = async phone => {
  await fits(phone);
  await looksRight(phone);
};

const sizeOf = locator =>
  locator.last().evaluate(node => parseFloat(getComputedStyle(node).fontSize));

const assertDoubles = async (phone, texts) => {
  const sizesAt = async scale => {
    await setTextSize(phone, scale);
    return Promise.all(texts.map(words => sizeOf(phone.text(words))));
  };
  const doubled = (await sizesAt(1)).map(size => 2 * size);
  assert.deepEqual(await sizesAt(2), doubled);
};

const walkOnTablet = async phone => {
  const seeInSecondHalf = async words => {
    const {x} = await phone.text(words).first().boundingBox();
    assert.ok(x > TABLET.width / 2, String(words));
  };
  await openSample(phone);
  await openSampleJob(phone, 'Kitchen floor');
  await seeInSecondHalf('Shopping list');
  await phone.tap(/^Priced/);
  await seeInSecondHalf('Labour and preparation');
  await phone.tap('Back');
  await phone.tap('Finish the quote');
  await seeInSecondHalf('Scope of work');
  await phone.tap('Back');

  await phone.tap(/^Kitchen$/);
  await seeInSecondHalf(/^Add$/);
  await phone.field('Wall AB').waitFor();
  const canvas = await phone.page.getByTestId('sketch-canvas').boundingBox();
  assert.ok(canvas.width === TABLET.width && canvas.height > 500);
  await assertDoubles(phone, [/^Add$/, 'Net area']);
  await phone.tap('Lengths');
  await assertDoubles(phone, [/^7$/, /^mm$/, /^Next$/]);
};

const walkFirstRun = async (phone, account) => {
  await phone.tap('Email me a sign-in link');
  await phone.see('No password needed');
  await fits(phone);
  await phone.tap('Close');

  await phone.signIn(account);
  await phone.see('Set up your business');
  await fits(phone);
  await phone.tap(/with camera$/);
  await phone.see('Take photo');
  await passes(phone);
  const viewfinder = await phone.page.locator('video').boundingBox();
  assert.ok(viewfinder.height > SMALL_PHONE.height / 2);
  await phone.tap('Close');
  await phone.fill('Business name', 'Example Tiling Contractors');
  await phone.tap('Save');

  await goToTab(phone, 'Settings');
  for (const [way, landmark] of [
    [/^Sync/, 'Nothing was turned down'],
    [/^Change password/, 'New password'],
    [/^Export my data/, 'What is in it'],
    [/^Delete my data/, 'Delete for good'],
  ]) {
    await phone.tap(way);
    await phone.see(landmark);
    await fits(phone);
    await phone.tap('Back');
  }
  await phone.tap(/^Team/);
  await phone.tap('Invite someone');
  await phone.fill('Their email', 'sam@example.com');
  await phone.tap('Send invite');
  await phone.see('Their code');
  await passes(phone);

  // In a sheet as tall as this, a toast stands clear of the title and Close.
  await phone.tap('Share the code');
  await phone.control('Close').scrollIntoViewIfNeeded();
  await eventually(async () => {
    const toast = await phone.page.getByRole('alert').last().boundingBox();
    const close = await phone.control('Close').boundingBox();
    assert.ok(toast.y >= close.y + close.height);
  });
};

const walkInvoice = async (phone, account) => {
  const {jobId} = await acceptedJob(account, {
    customer: {name: NAME},
    job: {title: TITLE},
    quote: {lines},
  });
  const invoiceId = await account.add('invoice', {jobId, lines});
  const {link} = await account.send('invoice', invoiceId);

  await phone.page.goto(invoicePath(invoiceId));
  await phone.see(`${NAME} · ${TITLE}`);
  await assertDoubles(phone, [/^INV-0001$/, TITLE, 'Mark paid']);
  const isWhole = ({scrollWidth, clientWidth, scrollHeight, clientHeight}) =>
    scrollWidth <= clientWidth && scrollHeight <= clientHeight;
  assert.ok(await phone.text(TITLE).evaluate(isWhole));
  await fits(phone);
  await phone.tap('Mark paid');
  await assertDoubles(phone, [/received: /, /^Undo$/]);
  await phone.tap('Undo');
  await phone.see('Record payment');

  const {buffer} = await roomPhoto('teal');
  await account.upload(buffer, {jobId, kind: 'progress'});
  await phone.page.goto(`/?screen=JobPhotos&jobId=${jobId}`);
  await phone.control(/^Progress photo/).waitFor();
  await fits(phone);

  await phone.page.goto(new URL(link).pathname);
  await phone.see('Example Tiling Contractors');
  await passes(phone);
};

// One browser does all three, since starting the app is the slow part.
journey(
  'a tablet uses its width, and a small phone fits text at 200 %',
  async ({signUp, open}) => {
    const account = await signUp(null);
    const phone = await open({viewport: TABLET, permissions: ['camera']});
    await walkOnTablet(phone);
    await goToTab(phone, 'Home');
    await phone.tap('Leave the sample');

    await phone.page.setViewportSize(SMALL_PHONE);
    await setTextSize(phone, 2);
    await walkFirstRun(phone, account);
    await walkInvoice(phone, account);
  },
);
