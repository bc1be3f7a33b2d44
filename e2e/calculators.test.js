import assert from 'node:assert/strict';

import {sketchArea} from '../core/geometry/index.js';
import {eventually, journey} from './support/index.js';

const addJob = async account => {
  const customerId = await account.add('customer', {name: 'Ann Example'});
  return account.add('job', {customerId, title: 'Refit'});
};

journey(
  'the calculators keep their figures, and save an area once',
  async ({signUp, open}) => {
    const account = await signUp();
    await addJob(account);
    const phone = await open({account, path: '/?screen=Calculators'});
    const valueOf = label => phone.field(label).inputValue();
    await phone.tap(/^Job/);
    await phone.tap(/^Refit/);
    await phone.tap('Area');
    await phone.fill('Length', 2.5);
    await phone.fill('Width', 1.5);
    await phone.tap('Save area');
    await phone.see('Floor saved to Refit');
    await phone.tap('Save area');
    await phone.see('Floor is already saved.');

    await phone.tap('Adhesive');
    assert.equal(await valueOf('Area'), '3.75');
    await phone.fill('Bag price', 18);
    await phone.tap('Grout');
    assert.equal(await valueOf('Bag price'), '');
    await phone.tap('Adhesive');
    assert.equal(await valueOf('Bag price'), '18');
    await phone.tap('Add to quote');
    await phone.see('£18.00');
    await eventually(async () =>
      assert.equal((await account.records('quote')).length, 1),
    );

    await phone.page.goto('/?screen=Calculators');
    assert.deepEqual(
      [await valueOf('Area'), await valueOf('Bag price')],
      ['3.75', '18'],
    );
    assert.equal((await account.records('area')).length, 1);
  },
);

journey(
  'Trim takes the top of a room’s walls, and a copy keeps its room',
  async ({signUp, open}) => {
    const account = await signUp();
    const jobId = await addJob(account);
    const room = sketchArea()
      .outline('rectangle', [2.62, 1.87])
      .walls([1, 2, 3, 4], 2.4);
    await account.add('area', {jobId, ...room.named('Bathroom')});
    const phone = await open({
      account,
      path: `/?screen=Calculators&jobId=${jobId}`,
    });
    await phone.tap('Trim');
    await phone.tap(/^Measured area/);
    await phone.tap(/Walls/);
    await phone.see('for 8.98 m');

    await phone.page.goto(`/?screen=JobDetail&jobId=${jobId}`);
    await phone.tap('Options for Bathroom');
    await phone.tap('Duplicate');
    await eventually(async () =>
      assert.deepEqual(
        (await account.records('area')).map(area => (area.fields ?? area).room),
        ['Bathroom', 'Bathroom'],
      ),
    );
  },
);
