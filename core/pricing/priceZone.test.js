import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {shoppingText} from '../quotes/index.js';
import {choicesAfter, reapplied} from './choices.js';
import {isZonePriced, unpricedZonesOf} from './gaps.js';
import {calculatorLine, productLine} from './newLines.js';
import {spareTilesIn} from './spareTiles.js';
import {openPricedJob} from './testing/pricedJob.js';
import {WORKED_PRICES} from './testing/workedPrices.js';

test('a product is pooled over the areas before it is rounded up', () => {
  const job = openPricedJob();
  const choices = {
    tile: 'Wall tile',
    adhesive: 'Adhesive',
    labour: 'Floor tiling',
  };
  job.price(job.measure('Hall', 1, 1.5), choices);
  const {rows} = job.price(job.measure('Porch', 1, 1.5), choices);
  // Bought apart, these would be 4 boxes and 2 bags.
  assert.deepEqual(job.counts(), [
    'Floor tiling: 1.50 m²',
    'Wall tile: 3 boxes',
    'Adhesive: 1 bag',
    'Floor tiling: 1.50 m²',
  ]);
  assert.deepEqual(
    job.lines().map(line => line.room),
    ['Hall', '', '', 'Porch'],
  );
  assert.equal(rows[1].working, '14.85 kg with 10 % extra for 2 areas: 1 bag');
});

test('pooled bags agree with whole-number arithmetic, in any order', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 1, max: 400}), {minLength: 1, maxLength: 5}),
      tenths => {
        const job = openPricedJob();
        tenths.forEach(width =>
          job.price(job.measure('Room', width / 10, 1), {adhesive: 'Adhesive'}),
        );
        const grams = tenths.reduce((sum, width) => sum + width * 495, 0);
        assert.deepEqual(
          job.lines().map(line => line.qty),
          [Math.ceil(grams / 20000)],
        );
      },
    ),
    {seed: 1, numRuns: 30},
  );
});

test('another choice replaces its line, and leaves the pool to the other area', () => {
  const job = openPricedJob();
  const [hall, porch] = [job.measure('Hall', 4, 3), job.measure('Porch', 2, 2)];
  job.price(hall, {tile: 'Wall tile', adhesive: 'Adhesive'});
  job.price(porch, {adhesive: 'Adhesive'});
  job.price(hall, {tile: 'Floor tile'});
  assert.deepEqual(job.counts(), ['Adhesive: 1 bag', 'Floor tile: 14 boxes']);
  assert.equal(job.entry('Adhesive').line.room, 'Porch');
});

test("pricing again keeps the tiler's own wording, price and quantity", () => {
  const job = openPricedJob();
  const hall = job.measure('Hall', 4, 3);
  job.price(hall, {tile: 'Wall tile'});
  const own = {description: 'As chosen', qty: 20, unitPrice: 30};
  job.edit(job.entry('Wall tile'), own);
  job.ledger.change('material', job.product('Wall tile').id, {unitPrice: 40});
  job.price(hall, {tile: 'Wall tile', wastePercent: 20});
  const [{description, qty, unitPrice}] = job.lines();
  assert.deepEqual({description, qty, unitPrice}, own);
});

test("a new price reaches a line when its product is chosen again, and not through another area's", () => {
  const job = openPricedJob();
  const [hall, porch] = [job.measure('Hall', 4, 3), job.measure('Porch', 2, 2)];
  job.price(hall, {adhesive: 'Adhesive'});
  job.ledger.change('material', job.product('Adhesive').id, {unitPrice: 25});
  job.price(porch, {adhesive: 'Adhesive'});
  assert.equal(job.lines()[0].unitPrice, 22);
  job.price(hall, {adhesive: 'Adhesive'});
  assert.equal(job.lines()[0].unitPrice, 25);
});

test('nothing pools into an optional extra', () => {
  const job = openPricedJob();
  job.price(job.measure('Hall', 4, 3), {adhesive: 'Adhesive'});
  job.edit('Adhesive', {optional: true});
  job.price(job.measure('Porch', 2, 2), {adhesive: 'Adhesive'});
  assert.deepEqual(job.counts(), ['Adhesive: 3 bags', 'Adhesive: 1 bag']);
});

test('a tile priced by the m² or by the piece is still bought in whole boxes', () => {
  for (const [unit, count] of [
    ['m2', '3.92 m²'],
    ['each', '36'],
  ]) {
    const job = openPricedJob();
    job.ledger.change('material', job.product('Floor tile').id, {unit});
    job.price(job.measure('Hall', 3.37, 1), {
      tile: 'Floor tile',
      wastePercent: 15,
    });
    assert.deepEqual(job.counts(), [`Floor tile: ${count}`]);
    const [{qty, unit: pack}] = job.shoppingList().items;
    assert.deepEqual([qty, pack], [4, 'box']);
  }
});

test('a tile with no box is bought and billed singly', () => {
  const job = openPricedJob();
  job.ledger.change('material', job.product('Floor tile').id, {
    unit: 'each',
    unitPrice: 11.5,
    tilesPerBox: null,
  });
  const {rows, total} = job.price(job.measure('Hall', 3.37, 1), {
    tile: 'Floor tile',
    wastePercent: 15,
  });
  assert.deepEqual([rows[0].working, total], ['35 tiles', 402.5]);
  const product = job.product('Floor tile');
  job.add(
    calculatorLine(
      'tiles',
      {areaM2: 1, tileWidthMm: 330, tileHeightMm: 330, tilesPerBox: 1},
      {product},
    ),
  );
  assert.deepEqual(job.counts(), ['Floor tile: 35', 'Floor tile: 11']);
  assert.deepEqual(
    job.shoppingList().items.map(({qty, unit, detail}) => [qty, unit, detail]),
    [[46, 'tile', '330 × 330 mm']],
  );
});

test("the customer's own tiles have a quantity and no price", () => {
  const job = openPricedJob();
  const {total} = job.price(job.measure('Hall', 4, 3), {
    tile: 'Wall tile',
    customerSupplies: true,
  });
  assert.deepEqual(job.counts(), ['Wall tile (customer to supply): 10 boxes']);
  assert.equal(total, 0);
  assert.equal(job.shoppingList().items[0].customerSupplies, true);
});

test('an order with too few spare is raised by whole boxes', () => {
  const job = openPricedJob(WORKED_PRICES.kitchen);
  // Every cut is over half a tile, so none shares: 6 × 6 are used.
  const kitchen = job.measure('Kitchen', 3.4, 3.4);
  const short = spareTilesIn(job.price(kitchen, {tile: 'Porcelain'}).rows);
  assert.deepEqual(
    [short.isShort, short.spare, short.extraBoxes],
    [true, 0, 1],
  );
  const raised = job.price(kitchen, {tile: 'Porcelain', spareBoxes: 1});
  assert.equal(spareTilesIn(raised.rows).isShort, false);
  assert.deepEqual(job.counts(), ['Porcelain: 13 boxes']);
});

test('pricing after a send starts a revision, and the sent quote stays', () => {
  const job = openPricedJob();
  job.price(job.measure('Hall', 4, 3), {adhesive: 'Adhesive'});
  const {id} = job.quote();
  job.ledger.send('quote', id);
  const porch = job.measure('Porch', 2, 2);
  assert.deepEqual(
    unpricedZonesOf(job.jobRecords(), job.quote()).map(zone => zone.label),
    ['Porch'],
  );
  job.price(porch, {adhesive: 'Adhesive'});
  assert.equal(job.quote().revisionOf, id);
  assert.deepEqual(job.counts(), ['Adhesive: 4 bags']);
  assert.equal(job.ledger.get('quote', id).lines[0].qty, 3);
});

test("remembered choices come back at today's prices, without what was deleted", () => {
  const job = openPricedJob();
  job.price(job.measure('Hall', 4, 3), {
    tile: 'Wall tile',
    jointMm: 2,
    grout: 'Grey grout',
    trim: {...job.product('Trim'), edgeM: 4},
  });
  job.ledger.change('material', job.product('Wall tile').id, {unitPrice: 35});
  job.ledger.change('material', job.product('Grey grout').id, {archived: true});
  const {choices, gone} = reapplied(
    job.ledger.recordIndex,
    job.quote().choices[0],
  );
  assert.deepEqual(
    [
      choices.tile.unitPrice,
      choices.tiling.jointMm,
      choices.grout,
      choices.trim.edgeM,
    ],
    [35, 2, null, null],
  );
  assert.deepEqual(gone, ['Grey grout']);
});

test('the shopping list has each material once, in whole packs, and no prices', () => {
  const job = openPricedJob();
  job.price(job.measure('Hall', 4, 3), {
    tile: 'Wall tile',
    adhesive: 'Adhesive',
    labour: 'Floor tiling',
  });
  job.add(productLine(job.product('Adhesive'), 0.5));
  job.add(productLine(job.product('Silicone'), 2));
  job.add({...productLine(job.product('Trim')), optional: true});
  const {items} = job.shoppingList();
  assert.equal(
    shoppingText({heading: 'Order', reference: 'Hall', items}),
    [
      'Order',
      'Reference: Hall',
      '',
      '10 boxes × Wall tile, 600 × 300 mm, 8 a box',
      '4 bags × Adhesive, 20 kg',
      '2 × Silicone',
    ].join('\n'),
  );
});

test('the last choices bring no other room’s niche, and no other customer’s tiles', () => {
  const job = openPricedJob();
  job.price(job.measure('Hall', 4, 1), {
    tile: 'Floor tile',
    customerSupplies: true,
    preparation: [job.product('Niche'), job.product('Wall tiling')],
  });
  const last = {...job.quote().choices[0], jobId: job.jobId};
  const next = (jobId, from = last) =>
    choicesAfter(job.ledger.recordIndex, from, {jobId}).choices;
  assert.deepEqual(
    next(job.jobId).preparation.map(({name}) => name),
    ['Wall tiling'],
  );
  assert.equal(next(job.jobId).customerSupplies, true);
  assert.equal(next('another').customerSupplies, false);
  assert.equal(next('another').tile.name, 'Floor tile');

  const typedIn = {...last, tile: {...last.tile, id: 'typed'}};
  assert.equal(next(job.jobId, typedIn).tile.id, 'typed');
  assert.equal(next('another', typedIn).tile, null);
});

test('a tile that is left behind takes its pattern’s waste with it, but not the tiler’s own', () => {
  const job = openPricedJob();
  job.price(job.measure('Hall', 4, 1), {tile: 'Floor tile'});
  const last = {...job.quote().choices[0], jobId: job.jobId};
  const wasteFrom = (wastePercent, id) =>
    choicesAfter(
      job.ledger.recordIndex,
      {
        ...last,
        wastePercent,
        tile: {...last.tile, id},
        tiling: {...last.tiling, pattern: 'diagonal'},
      },
      {jobId: job.jobId},
    ).choices.wastePercent;
  assert.equal(wasteFrom(15, last.tile.id), 15);
  job.ledger.change('material', last.tile.id, {archived: true});
  assert.equal(wasteFrom(15, last.tile.id), 10);
  assert.equal(wasteFrom(18, last.tile.id), 18);
});

test('a zone is priced for as long as a quote has a line from it', () => {
  const job = openPricedJob();
  const areaId = job.measure('Hall', 4, 1);
  const isPriced = () =>
    isZonePriced(job.jobRecords(), {areaId, zoneId: 'main'});
  job.price(areaId, {labour: 'Floor tiling'});
  assert.equal(isPriced(), true);
  job.ledger.commit([{type: 'quote', recordId: job.quote().id, remove: true}]);
  assert.equal(isPriced(), false);
});
