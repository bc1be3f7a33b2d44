// `npm run pictures`: makes everything in docs/images again, from the real app's sample business.
import {goToTab, openSample} from '../../e2e/steps/account.js';
import {openSampleJob} from '../../e2e/steps/sample.js';
import {startHarness} from '../../e2e/support/harness.js';
import {saveStrip} from './strip.js';

const SCREEN = {width: 480, corner: 32};
const BRANDS = {Banner: '#1F5E5A', Classic: '#8C2F39', Studio: '#B4532A'};

const shoot = async ({page}) => {
  await page.evaluate(() => document.fonts.ready);
  // Sheets rise and presses fade, with no event to say that they have finished.
  await page.waitForTimeout(600);
  return page.screenshot({animations: 'disabled'});
};

/** The pages of the document whose editor is open, at their printed size. */
const pagesOf = async (phone, count) => {
  await phone.tap('Preview PDF');
  await phone.tap('PDF pages');
  await phone.page.frameLocator('iframe').locator('.page').first().waitFor();
  const printPage = await phone.context.newPage();
  await printPage.setViewportSize({width: 800, height: 1200});
  await printPage.setContent(
    await phone.page.locator('iframe').getAttribute('srcdoc'),
  );
  await printPage.evaluate(() => document.fonts.ready);
  const pages = [];
  for (let at = 0; at < count; at++) {
    pages.push(await printPage.locator('.page').nth(at).screenshot());
  }
  await printPage.close();
  return pages;
};

const shootScreens = async phone => {
  const shots = {};
  const take = async name => {
    shots[name] = await shoot(phone);
  };
  await take('home');

  await openSampleJob(phone, 'Kitchen floor');
  await take('job');
  await phone.tap(/^Kitchen$/);
  await take('sketch');
  await phone.tap('Lengths');
  await take('keypad');

  await openSampleJob(phone, 'Kitchen floor');
  await phone.tap(/^Priced/);
  await phone.tap(/^Add \d+ box/);
  await phone.page
    .getByRole('img', {name: /^Drawing of the tiles/})
    .evaluate(drawing => {
      drawing.style.scrollMarginTop = '28px';
      drawing.scrollIntoView();
    });
  await take('price');
  await phone.tap('Set out');
  await take('setOut');
  await phone.tap('Done');
  await phone.tap('Update quote');

  await openSampleJob(phone, 'Kitchen floor');
  await phone.tap('Finish the quote');
  await take('draft');
  await phone.tap('Send');
  await take('send');
  await phone.tap('Close');

  await openSampleJob(phone, 'Family bathroom');
  await phone.tap(/^Q-0003/);
  await take('sent');
  await phone.tap('Preview PDF');
  await phone.tap('Phone size');
  await take('customers');

  await openSampleJob(phone, 'Herringbone splashback');
  await phone.tap(/^INV-0001/);
  await take('invoice');
  await phone.tap('Record payment');
  await take('payment');
  await phone.tap('Close');
  await goToTab(phone, 'Money');
  await take('money');
  return shots;
};

const shootLayouts = async phone => {
  const pages = [];
  for (const [layout, colour] of Object.entries(BRANDS)) {
    await goToTab(phone, 'Settings');
    await phone.tap(/^Branding/);
    await phone.tap(layout);
    await phone.fill('Colour code', colour);
    await phone.tap('Save');
    await phone.control('Leave the sample').waitFor();
    await openSampleJob(phone, 'Kitchen floor');
    await phone.tap('Finish the quote');
    pages.push(...(await pagesOf(phone, 1)));
  }
  return pages;
};

const STRIPS = {
  app: ['home', 'sketch', 'price', 'customers'],
  measure: ['job', 'keypad', 'sketch'],
  price: ['price', 'setOut', 'draft'],
  send: ['send', 'customers', 'sent'],
  paid: ['invoice', 'payment', 'money'],
};

const harness = await startHarness();
try {
  const phone = await harness.open({deviceScaleFactor: 2});
  await openSample(phone);
  const shots = await shootScreens(phone);
  for (const [name, screens] of Object.entries(STRIPS)) {
    const strip = screens.map(screen => shots[screen]);
    await saveStrip(name, strip, SCREEN);
  }
  await openSampleJob(phone, 'Family bathroom');
  await phone.tap(/^Q-0003/);
  await saveStrip('quote', await pagesOf(phone, 2), {width: 794});
  await saveStrip('layouts', await shootLayouts(phone), {width: 530});
} finally {
  await harness.close();
}
