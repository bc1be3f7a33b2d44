import assert from 'node:assert/strict';
import {areaM2Of} from '../../../core/geometry/index.js';
import {saveArea, walkLengths} from '../../steps/sketch.js';
import {addHallJob, openHallJob} from '../hallJob.js';

export const sketchArea = {
  number: 1,
  name: 'Sketch area: a 4 × 3 m L with a 1 × 1 m notch shows 11.00 m²',
  run: async ({signUp, open, eventually}) => {
    const account = await signUp();
    await addHallJob(account);
    const phone = await open({account});
    await openHallJob(phone);
    await phone.tap('Sketch an area');
    await phone.tap('L-shape');
    await walkLengths(phone, [4, 2, 1, 1]);
    await phone.see('11.00');
    await saveArea(phone);
    await phone.see('11.00 m²');
    await eventually(async () =>
      assert.deepEqual((await account.records('area')).map(areaM2Of), [11]),
    );
  },
};
