// Everyone can use it: a walk round the sample with large text, and at a desk.
import assert from 'node:assert/strict';
import {goToTab, openSample} from './steps/account.js';
import {faultsInFit, looksRight, setTextSize} from './steps/looks.js';
import {openSampleJob} from './steps/sample.js';
import {eventually, journey} from './support/index.js';

const SMALL_PHONE = {width: 320, height: 568};
const DESK = {width: 1280, height: 800};

const boxOf = locator => locator.first().boundingBox();

journey('nothing is cut off at 320 wide with text at 200 %', async ({open}) => {
  const phone = await open({viewport: SMALL_PHONE});
  await openSample(phone);
  const line = phone.text('Owed to you').first();
  const size = () =>
    line.evaluate(node => parseFloat(getComputedStyle(node).fontSize));
  const usual = await size();
  await setTextSize(phone, 2);
  assert.equal(await size(), 2 * usual);

  const fits = async (landmark, leave) => {
    await phone.see(landmark);
    assert.deepEqual(await faultsInFit(phone), [], String(landmark));
    if (leave) {
      await phone.tap(leave);
    }
  };
  const visit = async (way, landmark, leave) => {
    await phone.tap(way);
    await fits(landmark, leave);
  };

  await fits('Owed to you');
  await visit('Calculators', 'Tile width', 'Back');
  await visit('Materials', 'Metro tile', 'Back');
  await visit('New job', 'Job title', 'Back');
  await visit('Customers', 'Alex Example');
  await visit('New customer', 'Save customer', 'Back');
  await visit('Money', /^INV-0002/);
  await visit('Settings', 'On this device');
  await visit(/^Business details/, 'Your letterhead', 'Back');
  await visit(/^Branding/, 'Brand colour', 'Back');
  await visit('Jobs', 'Kitchen floor');

  await visit(/^Kitchen floor/, 'Shopping list');
  await visit('Shopping list', 'To buy', 'Back');
  await visit(/^Kitchen$/, 'Net area');
  await visit('Lengths', 'Wall AB', 'Done');
  await phone.tap('Back');
  await visit('Sketch an area', 'L-shape', 'Back');
  await visit(/^Priced/, 'Spare boxes');
  await visit('Set out', 'Start from', 'Done');
  await phone.tap('Back');
  await visit('Finish the quote', 'Scope of work');
  await visit(/^Floor tiling/, 'Description', 'Close');
  await visit('Send', /^Send to /, 'Close');

  await openSampleJob(phone, 'Family bathroom');
  await visit(/^Q-0003/, 'Timeline');
  await visit('Sign on this phone', 'Your full name');

  await goToTab(phone, 'Money');
  await visit(/INV-0001/, 'Timeline');
  await visit('Record payment', 'Date paid');
});

journey('the plainer screens pass axe in light and dark', async ({open}) => {
  const phone = await open();
  await openSample(phone);
  await goToTab(phone, 'Settings');
  await phone.tap(/^What the app collects/);
  await phone.see('Your location');
  await looksRight(phone);
  await openSampleJob(phone, 'Hall floor');
  // A field does not get the focus back from a sheet, which would bring its keyboard up.
  await phone.field('Job notes').focus();
  await phone.tap('Job options');
  await phone.tap('Close');
  await phone.page.getByRole('dialog').waitFor({state: 'detached'});
  assert.equal(await phone.page.locator('textarea:focus').count(), 0);
  await phone.tap(/^Request review/);
  await phone.see('Review link');
  await looksRight(phone);
});

journey(
  'at a desk, the sketch and the editors use the room',
  async ({open}) => {
    const phone = await open({viewport: DESK, isMobile: false});
    const seeInSecondHalf = async words =>
      assert.ok((await boxOf(phone.text(words))).x > DESK.width / 2, words);
    await openSample(phone);

    await openSampleJob(phone, 'Kitchen floor');
    await phone.tap(/^Kitchen$/);
    const canvas = await boxOf(phone.page.getByTestId('sketch-canvas'));
    assert.ok(canvas.width > 800 && canvas.height > 600);
    await phone.fill('Wall AB', '5.25');
    await phone.field('Wall AB').press('Enter');
    await phone.gone('18.80 m²');
    // A touch leaves the field in focus. Undo takes back its typing, and no more.
    await phone.fill('Wall AB', '5.3');
    await phone.tap('Undo');
    assert.equal(await phone.field('Wall AB').inputValue(), '5.25');
    await phone.tap('Undo');
    await phone.see('18.80 m²');

    await phone.tap('Back');
    await phone.tap('Finish the quote');
    await seeInSecondHalf('Scope of work');
    // With a keyboard, Space and Enter each work a control once.
    const notice = phone.control('14-day cancellation notice');
    const isOn = async () =>
      (await notice.getAttribute('aria-checked')) === 'true';
    for (const key of ['Space', 'Enter']) {
      const wasOn = await isOn();
      await notice.press(key);
      await eventually(async () => assert.equal(await isOn(), !wasOn));
    }

    await openSampleJob(phone, 'Herringbone splashback');
    await phone.tap(/^INV-0001/);
    await seeInSecondHalf('Day rate');
  },
);
