// What a draft does when Materials & Rates, a choice or the drawing changes under it.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {documentHtml, printableFor} from '../documents/index.js';
import {sketchArea} from '../geometry/index.js';
import {avoidSlivers, countTiles} from '../tiling/index.js';
import {choicesAfter, reusableChoicesOf, tilingOf} from './choices.js';
import {outdatedEdgesOf, remeasuredIn} from './remeasure.js';
import {isZonePriced} from './gaps.js';
import {jobZonesOf} from './jobZones.js';
import {listingOf} from './listPrices.js';
import {calculatorLine, productLine, zoneLine} from './newLines.js';
import {priceZone, typedLinesDropped} from './priceZone.js';
import {spareTilesIn} from './spareTiles.js';
import {openPricedJob} from './testing/pricedJob.js';
import {WORKED_PRICES} from './testing/workedPrices.js';

const hallWith = (choices, prices) => {
  const job = openPricedJob(prices);
  const hall = job.measure('Hall', 5, 4);
  job.price(hall, choices);
  return {job, hall};
};

const startAfter = (job, place) =>
  choicesAfter(
    job.ledger.recordIndex,
    {...reusableChoicesOf(job.quote().choices[0]), jobId: job.jobId},
    place,
  );

const figuresOf = ({line, wasQty}) => [line.qty, wasQty];

test('a new coverage reaches the draft and the next job, unless one was typed', () => {
  const {job, hall} = hallWith({labour: 'Floor tiling'});
  job.relist('Adhesive', {kgPerM2: 4});
  job.price(hall, {adhesive: 'Adhesive'});
  job.relist('Adhesive', {kgPerM2: 6.5});
  assert.deepEqual(figuresOf(job.entry('Adhesive')), [8, 5]);

  job.price(hall, {adhesive: {...job.product('Adhesive'), typedKgPerM2: 2.7}});
  job.relist('Adhesive', {kgPerM2: 6.4});
  assert.deepEqual(figuresOf(job.entry('Adhesive')), [3, null]);
  job.price(hall, startAfter(job, {jobId: 'another'}).choices);
  assert.deepEqual(job.counts(), ['Adhesive: 8 bags']);
});

test('Send asks about a typed coverage with its point in the wrong place', () => {
  const {job, hall} = hallWith({labour: 'Floor tiling'});
  const warningsAt = typedKgPerM2 => {
    job.price(hall, {adhesive: {...job.product('Adhesive'), typedKgPerM2}});
    return job.warnings();
  };
  const asked = ['Keep the typed quantity?'];
  assert.deepEqual([66, 6.6, 0.66].map(warningsAt), [asked, [], asked]);
});

test('a corrected box or size moves the count, which shows what it was until that is seen', () => {
  const {job} = hallWith({tile: 'Porcelain'}, WORKED_PRICES.kitchen);
  const after = fields => {
    job.acceptRemeasure();
    job.relist('Porcelain', fields);
    return figuresOf(job.entry('Porcelain'));
  };
  assert.deepEqual(after({tilesPerBox: 4}), [16, 21]);
  assert.deepEqual(after({tilesPerBox: 3}), [21, 16]);
  assert.deepEqual(after({tileHeightMm: 300}), [41, 21]);
  assert.deepEqual(after({unitPrice: 99}), [41, null]);
  assert.equal(job.entry('Porcelain').line.unitPrice, 32.4);
});

test('a corrected box leaves a sent quote alone, and reaches its shopping list', () => {
  const {job} = hallWith({tile: 'Porcelain'}, WORKED_PRICES.kitchen);
  const {id} = job.quote();
  job.ledger.send('quote', id);
  job.relist('Porcelain', {tilesPerBox: 4});
  assert.deepEqual(
    remeasuredIn(job.jobRecords(), job.ledger.get('quote', id)),
    [],
  );
  assert.equal(job.shoppingList().items[0].qty, 16);
});

test('a raised minimum charge is the one that is billed', () => {
  const job = openPricedJob([
    ['labourRate', {name: 'Laying', price: 50, minimumCharge: 200}],
    ['labourRate', {name: 'Sealing', price: 10}],
  ]);
  const porch = job.measure('Porch', 1, 1);
  job.price(porch, {labour: 'Laying'});
  job.add(zoneLine(job.product('Sealing'), job.zone(porch)));
  job.relist('Laying', {minimumCharge: 300});
  job.relist('Sealing', {minimumCharge: 40});
  assert.deepEqual(
    job.lines().map(line => line.unitPrice),
    [50, 250, 10, 30],
  );
});

test('a typed quantity, price and wording outlive Customer supplies, and another tile', () => {
  const {job, hall} = hallWith({tile: 'Wall tile'});
  job.edit('Wall tile', {qty: 14, unitPrice: 33, description: 'Ivory'});
  const read = () => job.lines().map(x => [x.description, x.qty, x.unitPrice]);
  job.price(hall, {tile: 'Wall tile', customerSupplies: true});
  assert.deepEqual(read(), [['Ivory (customer to supply)', 14, 0]]);
  job.price(hall, {tile: 'Wall tile'});
  assert.deepEqual(read(), [['Ivory', 14, 33]]);

  const [basis, quote] = [job.basis(), job.quote()];
  const priced = job.price(hall, {tile: 'Floor tile'});
  assert.deepEqual(
    typedLinesDropped(basis, quote, priced).map(line => line.description),
    ['Ivory'],
  );
  job.price(hall, {tile: 'Wall tile'});
  assert.deepEqual(read(), [['Ivory', 14, 33]]);
});

test('a quantity that was typed for one room is not given to another', () => {
  const {job, hall} = hallWith({tile: 'Wall tile'});
  job.edit('Wall tile', {qty: 14});
  job.takeOff(hall);
  job.price(job.measure('Porch', 1, 1), {tile: 'Wall tile'});
  assert.deepEqual(job.counts(), ['Wall tile: 1 box']);
});

test('one saved grout under two names is two things to buy', () => {
  const job = openPricedJob();
  const grout = job.product('Grey grout');
  job.add({...productLine(grout, 2), description: 'White'});
  job.add({...productLine(grout, 3), description: 'Charcoal'});
  job.add({...productLine(grout, 1), description: 'charcoal'});
  assert.deepEqual(
    job.shoppingList().items.map(({name, qty}) => [name, qty]),
    [
      ['White', 2],
      ['Charcoal', 4],
    ],
  );
});

test('the shopping list buys a typed quantity, or more where a remeasure calls for it, and says which', () => {
  const {job, hall} = hallWith({tile: 'Wall tile'});
  const bought = () => job.shoppingList().items.flatMap(x => [x.qty, x.note]);
  job.edit('Wall tile', {qty: 15});
  assert.deepEqual(bought(), [15, 'Your quantity; measures 16 boxes']);
  job.remeasure(hall, 5.5, 4);
  assert.deepEqual(bought(), [17, 'Now measures 17 boxes; you typed 15 boxes']);
});

test('another job, or a first feature zone, starts with the usual products and nothing else', () => {
  const job = openPricedJob([
    ...WORKED_PRICES.kitchen,
    ['labourRate', {name: 'Day rate', basis: 'per_day', price: 240}],
  ]);
  job.price(job.measure('Kitchen', 5, 4), {
    tile: 'Porcelain',
    pattern: 'herringbone',
    wastePercent: 20,
    adhesive: 'Adhesive',
    leveller: 'Leveller',
    labour: {...job.product('Day rate'), qty: 3},
    preparation: [job.product('Levelling')],
  });
  const carried = place => {
    const {tile, tiling, wastePercent, labour, leveller, preparation} =
      startAfter(job, place).choices;
    return [
      tile.name,
      tiling.pattern,
      wastePercent,
      labour.qty,
      leveller?.name,
      preparation.length,
    ];
  };
  const usual = ['Porcelain', 'straight', 10, 1, undefined, 0];
  assert.deepEqual(carried({jobId: 'patio'}), usual);
  assert.deepEqual(carried({jobId: job.jobId, isFirstFeature: true}), usual);
  assert.deepEqual(carried({jobId: job.jobId}), [
    'Porcelain',
    'herringbone',
    20,
    1,
    'Leveller',
    1,
  ]);

  job.relist('Adhesive', {archived: true});
  assert.deepEqual(startAfter(job, {jobId: 'patio'}).gone, ['Adhesive']);
  assert.ok(job.counts().includes('Adhesive: 5 bags'));
});

test('a calculator’s line does not price its area', () => {
  const job = openPricedJob();
  const areaId = job.measure('Hall', 5, 4);
  const figures = {areaM2: 20, kgPerM2: 4, bagKg: 20};
  job.add(calculatorLine('adhesive', figures, {zone: job.zone(areaId)}));
  assert.equal(isZonePriced(job.jobRecords(), {areaId, zoneId: 'main'}), false);
});

test('Send asks about a zone that has been cut out of a priced floor', () => {
  const job = openPricedJob();
  const floor = () => sketchArea().outline('rectangle', [4, 3]);
  const areaId = job.ledger.add('area', {
    jobId: job.jobId,
    ...floor().named('Hall'),
  });
  job.price(areaId, {labour: 'Floor tiling'});
  job.ledger.change('area', areaId, floor().add('panel').named('Hall'));
  assert.deepEqual(job.warnings(), ['Send it with a zone unpriced?']);
  const {id: zoneId} = jobZonesOf(job.jobRecords())[1];
  job.price(areaId, {zoneId, labour: 'Floor tiling'});
  assert.deepEqual(job.warnings(), []);
});

test('Send asks about a rate that is charged twice for one area', () => {
  const {job, hall} = hallWith({labour: 'Floor tiling'});
  job.add(zoneLine(job.product('Wall tiling'), job.zone(hall)));
  assert.deepEqual(job.warnings(), []);
  job.add(zoneLine(job.product('Floor tiling'), job.zone(hall)));
  assert.deepEqual(job.warnings(), ['Charge for this twice?']);
});

test('a material whose kind changes keeps its price and unit on a draft', () => {
  const {job, hall} = hallWith({labour: 'Floor tiling'}, [
    ...WORKED_PRICES.bathroom,
    ['material', {name: 'Mat', unit: 'm2', unitPrice: 25}],
  ]);
  job.price(hall, {preparation: [job.product('Mat')]});
  job.relist('Mat', {kind: 'adhesive', unit: 'bag'});
  assert.deepEqual(job.counts(), ['Mat: 20.00 m²']);
});

test('a line in a unit that the list lacks is saved whole', () => {
  const saved = unit =>
    listingOf(
      {
        description: 'Stripping',
        category: 'labour',
        qty: 3,
        unit,
        unitPrice: 30,
        cost: null,
      },
      'rate',
    ).edit.fields;
  assert.deepEqual(saved('hours'), {
    name: 'Stripping, 3 hours',
    basis: 'fixed',
    price: 90,
  });
  assert.deepEqual(saved('day'), {
    name: 'Stripping',
    basis: 'per_day',
    price: 30,
  });
});

test('a typed length of trim is marked after a remeasure, until its area is saved again', () => {
  const {job, hall} = hallWith({labour: 'Floor tiling'});
  const price = () =>
    job.price(hall, {trim: {...job.product('Trim'), edgeM: 18}});
  const marks = () => [
    outdatedEdgesOf(job.entry('Trim')).length,
    job.warnings(),
  ];
  price();
  assert.deepEqual(marks(), [0, []]);
  job.remeasure(hall, 7, 4);
  job.acceptRemeasure();
  assert.deepEqual(marks(), [1, ['Keep the typed quantity?']]);
  price();
  assert.deepEqual(marks(), [0, []]);
});

test('a pattern from a later release is kept and priced by the formula, with no set-out', () => {
  const tiling = {
    pattern: 'versailles',
    jointMm: 3,
    wallGapMm: 5,
    setOut: {start: 'centre', angle: 30},
  };
  const {job, hall} = hallWith({tile: 'Wall tile', tiling});
  const [stored] = job.quote().choices;
  const priced = priceZone(job.basis(), job.quote(), {
    ...stored,
    spareBoxes: 1,
  });
  job.apply(priced.changes);
  assert.deepEqual(job.counts(), ['Wall tile: 17 boxes']);
  assert.equal(spareTilesIn(priced.rows), null);

  const laid = tilingOf(stored);
  const {faces} = job.zone(hall);
  assert.equal(countTiles(faces, laid).estimated, true);
  assert.equal(avoidSlivers(faces, laid), laid);

  const {ledger} = job;
  const {id} = job.quote();
  ledger.send('quote', id);
  const printable = printableFor(ledger.recordIndex, 'quote', id, ledger.today);
  assert.match(documentHtml(printable), /600 × 300 mm, versailles/);
  const [{tiling: frozen}] = printable.document.plans[0].tilings;
  for (const kept of [frozen, job.quote().choices[0].tiling]) {
    assert.deepEqual(
      [kept.pattern, kept.wallGapMm, kept.setOut.angle],
      ['versailles', 5, 30],
    );
  }
});
