import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  halfTiledBathroom,
  stairs,
  threeRooms,
} from '../geometry/testing/rooms.js';
import {productLine, spareTilesIn, unpricedLengthsOf} from './index.js';
import {lengthsForCuts} from '../tiling/cutPieces.js';
import {openPricedJob} from './testing/pricedJob.js';
import {WORKED_PRICES} from './testing/workedPrices.js';

const SLAB = {
  name: 'Slab',
  kind: 'tile',
  unit: 'each',
  unitPrice: 30,
  tileWidthMm: 1200,
  tileHeightMm: 600,
};

const jobWith = built => {
  const job = openPricedJob([
    ...WORKED_PRICES.bathroom,
    ['material', SLAB],
    ['material', {name: 'Bar', unit: 'each', unitPrice: 18}],
    ['labourRate', {name: 'Step', basis: 'fixed', price: 70}],
    ['labourRate', {name: 'Cutting in', basis: 'fixed', price: 8}],
  ]);
  const areaId = job.ledger.add('area', {
    jobId: job.jobId,
    ...built.named('Room'),
  });
  const following = (name, follows, coversM) => ({
    ...job.product(name),
    follows,
    coversM,
  });
  const qtyOf = name =>
    job.lines().find(line => line.description.startsWith(name)).qty;
  return {job, areaId, following, qtyOf};
};

test('a bathroom’s trim and silicone are pooled over its zones, and follow a count', () => {
  const {job, areaId, following, qtyOf} = jobWith(halfTiledBathroom());
  const preparation = [
    following('Silicone', 'siliconeM', 10),
    job.product('Niche'),
  ];
  job.price(areaId, {
    zoneId: 'walls',
    trim: 'Trim',
    preparation: preparation.slice(0, 1),
  });
  job.price(areaId, {zoneId: 'zone-2', trim: 'Trim', preparation});
  assert.deepEqual(['Trim', 'Silicone', 'Niche'].map(qtyOf), [7, 3, 1]);
  assert.ok(job.entries().every(entry => entry.wasQty === null));

  job.ledger.change('area', areaId, {
    sketch: halfTiledBathroom().count(6).named('').sketch,
  });
  assert.deepEqual(['Trim', 'Silicone', 'Niche'].map(qtyOf), [42, 13, 6]);
  assert.equal(job.entry('Trim').wasQty, 7);
});

test('a length that is measured and not priced is pointed out, until a line has it', () => {
  const {job, areaId} = jobWith(halfTiledBathroom());
  const missing = () =>
    unpricedLengthsOf(job.basis(), job.quote()).flatMap(each => each.lengths);
  job.price(areaId, {zoneId: 'walls', labour: 'Wall tiling'});
  assert.deepEqual(missing(), ['siliconeM', 'trimM']);
  job.price(areaId, {zoneId: 'walls', labour: 'Wall tiling', trim: 'Trim'});
  job.add(productLine(job.product('Silicone'), 2));
  assert.deepEqual(missing(), []);
});

test('skirting joins the floor’s order, and thresholds come in whole bars', () => {
  const order = built => {
    const {job, areaId, following, qtyOf} = jobWith(built);
    job.price(areaId, {
      tile: 'Slab',
      adhesive: {...job.product('Adhesive'), typedKgPerM2: 6.6},
      preparation: [
        following('Bar', 'thresholdM', 0.9),
        following('Cutting in', 'skirtingM'),
      ],
    });
    return {job, qtyOf};
  };
  const bare = order(threeRooms().lengths('skirting', false));
  const {job, qtyOf} = order(threeRooms());
  assert.equal(qtyOf('Slab') - bare.qtyOf('Slab'), 13);
  assert.deepEqual(
    [bare.qtyOf('Adhesive'), qtyOf('Adhesive'), qtyOf('Bar')],
    [13, 14, 4],
  );
  assert.ok(job.counts().includes('Cutting in: 30.9 m'), job.counts().join());
  assert.ok(!bare.job.counts().join().includes('Cutting in'));
});

test('stairs take a tile a step with a spare, nosing two to a length, and labour by the step', () => {
  const {job, areaId, following, qtyOf} = jobWith(stairs());
  const {rows} = job.price(areaId, {
    tile: 'Slab',
    trim: 'Trim',
    labour: following('Step', 'steps'),
  });
  assert.deepEqual(['Slab', 'Trim', 'Step'].map(qtyOf), [14, 7, 13]);
  assert.equal(spareTilesIn(rows).isShort, false);
});

test('cuts take at least their total, and no more than a length or two each', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 1, max: 4999}), {maxLength: 30}),
      cuts => {
        const lengths = lengthsForCuts(
          cuts.map(mm => mm / 1000),
          2.5,
        );
        const sum = each => cuts.reduce((all, mm) => all + each(mm), 0);
        assert.ok(lengths >= sum(mm => mm) / 2500);
        assert.ok(
          lengths >= sum(mm => Math.floor(mm / 2500) + (mm % 2500 > 1250)),
        );
        assert.ok(lengths <= sum(mm => Math.ceil(mm / 2500)));
      },
    ),
    {seed: 1, numRuns: 200},
  );
});
