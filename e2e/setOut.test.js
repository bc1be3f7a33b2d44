import assert from 'node:assert/strict';
import {kitchen} from '../core/tiling/setout/testing/faces.js';
import {chooseTakeOff, priceArea} from './steps/pricing.js';
import {dragTiles} from './steps/setOut.js';
import {eventually, journey, seriousFindings} from './support/index.js';

journey(
  'a kitchen is set out, warned of too few spares, and keeps its set-out',
  async ({signUp, open}) => {
    const account = await signUp();
    const customerId = await account.add('customer', {name: 'Ann Example'});
    const jobId = await account.add('job', {customerId, title: 'Kitchen'});
    const {points, cutouts} = kitchen;
    const areaId = await account.add('area', {
      jobId,
      name: 'Kitchen',
      points,
      cutouts,
    });
    await account.add('material', {
      name: 'Porcelain',
      kind: 'tile',
      unit: 'box',
      unitPrice: 32.4,
      tileWidthMm: 600,
      tileHeightMm: 600,
      tilesPerBox: 3,
    });
    const path = `/?screen=PriceArea&jobId=${jobId}&areaId=${areaId}`;
    const phone = await open({account, path});

    await chooseTakeOff(phone, {
      choose: {Tile: 'Porcelain'},
      figures: {Joint: 3, Waste: 10},
    });
    await phone.see('35 whole');
    await phone.see('61 to lay');
    await phone.see('takes 58 tiles, 1 more than the 57 ordered');
    await phone.tap('Add 2 boxes');
    await phone.gone('Too few spare tiles');
    await phone.see('£680.40');

    await phone.tap('Set out');
    await phone.see('First joint 600 mm from the left, 600 mm from the top');
    assert.deepEqual(await seriousFindings(phone.page), []);
    await dragTiles(phone, {x: 15, y: 0});
    await phone.see(/First joint 2\d\d mm from the left, 600 mm from the top/);
    await phone.tap('Top left');
    await phone.tap('Move up');
    await phone.see('First joint 600 mm from the left, 590 mm from the top');
    await phone.tap('Avoid slivers');
    await phone.see('Set out with no slivers');
    const toast = await phone.page.getByRole('alert').boundingBox();
    const counts = await phone
      .text(/^\d+ whole$/)
      .last()
      .boundingBox();
    assert.ok(toast.y + toast.height < counts.y, 'it is above the controls');
    const firstJoints = await phone.text('First joint').innerText();
    // The toast follows to the screen beneath, sliding in from below the page.
    const page = await phone.page.evaluateHandle(() => {
      const seen = {spill: 0};
      const tryToScroll = () => {
        const root = document.scrollingElement;
        root.scrollTop = innerHeight;
        seen.spill = Math.max(seen.spill, root.scrollTop);
        root.scrollTop = 0;
      };
      new MutationObserver(tryToScroll).observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      return seen;
    });
    await phone.tap('Done');
    await phone.gone('First joint');
    await phone.see('Set out with no slivers');
    assert.deepEqual(await page.jsonValue(), {spill: 0});

    await priceArea(phone, {});
    await eventually(async () =>
      assert.equal((await account.records('quote'))[0]?.choices.length, 1),
    );
    await phone.page.goto(path);
    await phone.see(/^No slivers$/);
    await phone.tap('Set out');
    await phone.see(firstJoints);
  },
);
