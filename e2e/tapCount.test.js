import assert from 'node:assert/strict';
import {rectanglePoints} from '../core/geometry/index.js';
import {chooseTakeOff} from './steps/pricing.js';
import {sendDraft} from './steps/quotes.js';
import {saveArea, walkLengths} from './steps/sketch.js';
import {journey} from './support/index.js';

const MOST_TAPS = 14;

// Counted by the page itself, so that a tap inside any step counts too.
const countTaps = page =>
  page.evaluateHandle(() => {
    const taps = [];
    const note = ({target}) => {
      const control = target.closest('[role], button, input') ?? target;
      taps.push(control.ariaLabel ?? control.textContent);
    };
    addEventListener('touchend', note, {capture: true});
    return taps;
  });

journey(
  "a returning customer's floor goes from Home to the share sheet in 14 taps",
  async ({signUp, open}) => {
    const account = await signUp();
    const customerId = await account.add('customer', {
      name: 'Example Customer',
      phone: '07700900123',
    });
    const jobId = await account.add('job', {customerId, title: 'Porch'});
    const areaId = await account.add('area', {
      jobId,
      name: 'Porch',
      points: rectanglePoints(2, 2),
    });

    const phone = await open({
      account,
      path: `/?screen=PriceArea&jobId=${jobId}&areaId=${areaId}`,
    });
    await phone.tap('Add the starter list');
    await chooseTakeOff(phone, {
      choose: {
        Tile: 'Porcelain',
        Labour: 'Floor tiling',
        Adhesive: 'Flexible',
        Grout: 'Flexible',
      },
    });
    await phone.tap('Save as a combination');
    await phone.fill('Name', 'Porcelain floor');
    await phone.tap('Save combination');
    await phone.see('Porcelain floor saved');

    await phone.page.goto('/');
    await phone.control('New job').waitFor();
    const taps = await countTaps(phone.page);
    await phone.tap('New job');
    await phone.tap(/^Example Customer/);
    await phone.tap('Kitchen floor');
    await phone.tap('Create job');
    await phone.tap('Sketch an area');
    await phone.tap('Rectangle');
    await walkLengths(phone, [4, 3]);
    await saveArea(phone);
    await phone.tap(/^Price /);
    await phone.tap('Porcelain floor');
    await phone.tap('Add to quote');
    const {text} = await sendDraft(phone);

    // 12 m² at £50, 13 boxes at £32.40, 3 bags at £22 and one at £14, with VAT.
    assert.match(text, /£1,321\.44/);
    const counted = (await taps.jsonValue()).filter(name => !/^\d$/.test(name));
    assert.equal(counted[0], 'New job');
    assert.ok(counted.length <= MOST_TAPS, counted.join(', '));
  },
);
