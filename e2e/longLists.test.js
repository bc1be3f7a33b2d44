import assert from 'node:assert/strict';
import sharp from 'sharp';

import {goToTab} from './steps/account.js';
import {journey} from './support/index.js';

journey(
  'a covered list draws no more rows, and keeps its place',
  async ({signUp, open}) => {
    const account = await signUp();
    await account.commit(
      Array.from({length: 400}, (_, at) => ({
        type: 'customer',
        recordId: `c${at}`,
        fields: {name: `Example ${1000 + at}`},
      })),
    );
    const phone = await open({account});
    const {page} = phone;
    const rowsDrawn = () => page.getByText(/^Example \d{4}$/).count();
    await goToTab(phone, 'Customers');
    await phone.text('Example 1003').hover();
    await page.mouse.wheel(0, 3000);
    await phone.gone('Example 1003');
    const row = phone.text(/^Example 10\d\d$/).nth(6);
    await row.scrollIntoViewIfNeeded();
    const [name, {y}] = [await row.textContent(), await row.boundingBox()];

    const scroller = await row.evaluateHandle(node => {
      while (node.scrollTop === 0) {
        node = node.parentElement;
      }
      return node;
    });

    await phone.text(name).tap();
    await phone.tap('New job');
    await phone.field('Job title').waitFor();
    // As when the tap came in mid-scroll, and the list hears of it once it is covered.
    await scroller.dispatchEvent('scroll');
    assert.ok((await rowsDrawn()) < 60, `${await rowsDrawn()} rows`);
    await goToTab(phone, 'Customers');
    assert.equal((await phone.text(name).boundingBox()).y, y);
    assert.ok((await rowsDrawn()) < 60, `${await rowsDrawn()} rows`);

    // The list shrinks while it is scrolled down, and the tap must leave the keyboard up.
    await phone.fill('Search customers', 'Example 1399');
    await phone.gone(name);
    await phone.see('Example 1399');
    await phone.tap('Clear search');
    await phone.see('Example 1000');
    assert.ok(
      await phone
        .field('Search customers')
        .evaluate(input => input === document.activeElement),
    );
  },
);

journey(
  'a tab that was left opens again with what has changed since',
  async ({signUp, open}) => {
    const account = await signUp();
    const customerId = await account.add('customer', {name: 'Ann Example'});
    await account.commit(
      Array.from({length: 12}, (_, at) => ({
        type: 'job',
        recordId: `j${at}`,
        fields: {customerId, title: `Floor ${at}`},
      })),
    );
    const phone = await open({account});
    await phone.tap('Jobs');
    await phone.see('12 jobs');
    await phone.tap('Settings');
    await phone.tap('Home');
    await phone.tap('New job');
    await phone.tap(/^Ann Example/);
    await phone.fill('Job title', 'Porch');
    await phone.tap('Create job');
    await phone.see('Sketch an area');
    await goToTab(phone, 'Jobs');
    await phone.see('13 jobs');
    // The tabs that come after it in the page must paint nothing over it.
    const words = await phone.text('13 jobs').screenshot();
    assert.ok((await sharp(words).stats()).entropy > 0, 'the tab is blank');
    await phone.see('Porch');
    await phone.text('Floor 11').hover();
    await phone.page.mouse.wheel(0, 3000);
    await phone.see('Floor 0');
  },
);
