import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {
  areaM2Of,
  exampleAreas,
  rectanglePoints,
  sketchArea,
} from '../../geometry/index.js';
import {ring} from '../../geometry/testing/shapes.js';
import {openLedger} from '../../testing/ledger.js';

const BOW_TIE = ring(0, 0, 4, 3, 4, 0, 0, 3);

const openJob = () => {
  const ledger = openLedger();
  const customerId = ledger.add('customer', {name: 'Ann Example'});
  const jobId = ledger.add('job', {customerId, title: 'Bathroom'});
  const offer = fields =>
    ledger.tryChange({
      type: 'area',
      recordId: 'area',
      fields: {jobId, ...fields},
    });
  return {offer, stored: () => ledger.get('area', 'area')};
};

describe('an area record', () => {
  const {bathroom} = exampleAreas();

  it('takes its points from its sketch', () => {
    const {offer, stored} = openJob();
    offer({sketch: bathroom.sketch, points: rectanglePoints(9, 9)});
    assert.deepEqual(
      [stored().points, stored().cutouts],
      [bathroom.points, bathroom.cutouts],
    );
  });

  it('drops its sketch when only its points are redrawn', () => {
    const {offer, stored} = openJob();
    offer(bathroom);
    offer({name: 'En suite'});
    assert.equal(areaM2Of(stored()), 3.37);
    offer({points: rectanglePoints(4, 3), cutouts: []});
    assert.deepEqual([stored().sketch, areaM2Of(stored())], [null, 12]);
  });

  it('refuses what cannot be measured, and names the field', () => {
    const {offer} = openJob();
    const {sketch} = bathroom;
    for (const [fields, message] of [
      [{points: BOW_TIE}, /^points: The outline crosses itself/],
      [{points: ring(0, 0, 1, 1)}, /^points: .* at least 3 corners/],
      [
        sketchArea().outline(BOW_TIE).named(''),
        /^sketch: The outline crosses itself/,
      ],
      [{sketch: {...sketch, faces: []}}, /^sketch.faces/],
      [
        {sketch: {...sketch, walls: [{edgeId: 9, heightM: 2, features: []}]}},
        /^sketch: Each wall must stand/,
      ],
    ]) {
      const result = offer(fields);
      assert.equal(result.status, 400);
      assert.match(result.message, message);
    }
  });
});
