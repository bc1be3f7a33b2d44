import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {printableFor} from '../documents/index.js';
import {sketchArea} from '../geometry/index.js';
import {formatMoney} from '../money/index.js';
import {remeasuredIn} from './remeasure.js';
import {linesForAnotherJob} from './editing.js';
import {unpricedZonesOf} from './gaps.js';
import {openPricedJob} from './testing/pricedJob.js';

const CHOICES = {
  tile: 'Floor tile',
  adhesive: 'Adhesive',
  labour: 'Floor tiling',
};

const twoRooms = () => {
  const job = openPricedJob();
  const rooms = [job.measure('Hall', 4, 3), job.measure('Kitchen', 5, 4)];
  rooms.forEach(room => job.price(room, CHOICES));
  return {job, rooms, kitchen: rooms[1]};
};

const accept = ({ledger, jobId, quote}) => {
  const {id} = quote();
  ledger.send('quote', id);
  ledger.add('decision', {jobId, quoteId: id, outcome: 'accepted'});
  return ledger.get('quote', id);
};

const remove = ({ledger}, type, recordId) =>
  ledger.commit([{type, recordId, remove: true}]);

test('whatever a revision is priced with, the accepted quote and the next revision are as they were', () => {
  const pricings = fc.array(
    fc.record({
      room: fc.nat(1),
      tile: fc.constantFrom('Floor tile', 'Wall tile', undefined),
      adhesive: fc.constantFrom('Adhesive', null),
      wastePercent: fc.nat(30),
    }),
    {minLength: 1, maxLength: 4},
  );
  const check = steps => {
    const {job, rooms} = twoRooms();
    const sent = accept(job);
    const [{items}, counts] = [job.shoppingList(), job.counts()];
    for (const {room, ...choices} of steps) {
      job.price(rooms[room], {...CHOICES, ...choices});
      assert.deepEqual(job.shoppingList().items, items);
      assert.deepEqual(remeasuredIn(job.jobRecords(), job.quote()), []);
    }
    remove(job, 'quote', job.quote().id);
    assert.deepEqual(remeasuredIn(job.jobRecords(), sent), []);
    assert.deepEqual(job.counts(), counts);
  };
  fc.assert(fc.property(pricings, check), {seed: 9, numRuns: 25});
});

test('a revision keeps a typed price, and draws the tile that it charges for', () => {
  const {job, kitchen} = twoRooms();
  const labour = job.entries().at(-1);
  job.edit(labour, {unitPrice: 61});
  accept(job);
  const tilesOn = ({frozen}) =>
    frozen.plans.map(({tilings}) => tilings.map(each => each.tileName));

  job.price(kitchen, {...CHOICES, tile: 'Wall tile'});
  remove(job, 'quote', job.quote().id);
  job.add({description: 'Skip'});
  assert.deepEqual(tilesOn(accept(job)), [['Floor tile'], ['Floor tile']]);

  job.price(kitchen, {...CHOICES, tile: 'Wall tile'});
  const kept = job.lines().find(({id}) => id === labour.line.id);
  assert.deepEqual([kept.qty, kept.unitPrice], [20, 61]);
  assert.deepEqual(tilesOn(accept(job)), [['Floor tile'], ['Wall tile']]);
});

test('a room is taken off a quote with its share of the pooled lines, and put back', () => {
  const {job, kitchen} = twoRooms();
  const before = job.lines();
  const undo = job.takeOff(kitchen);

  const alone = openPricedJob();
  alone.price(alone.measure('Hall', 4, 3), CHOICES);
  assert.deepEqual(job.counts(), alone.counts());
  assert.deepEqual(unpricedZonesOf(job.jobRecords(), job.quote()), [
    job.zone(kitchen),
  ]);
  undo();
  assert.deepEqual(job.lines(), before);
});

test('a zone that comes back after its lines were removed is unpriced', () => {
  const {job, kitchen} = twoRooms();
  const {jobId, name, points} = job.ledger.get('area', kitchen);
  remove(job, 'area', kitchen);
  const adrift = job
    .entries()
    .filter(entry => entry.isAdrift)
    .map(({line}) => line.id);
  job.remove(...adrift);
  const counts = job.counts();
  job.ledger.change('area', kitchen, {jobId, name, points});
  assert.deepEqual(job.counts(), counts);
  assert.deepEqual(unpricedZonesOf(job.jobRecords(), job.quote()), [
    job.zone(kitchen),
  ]);
});

test('a room deleted after acceptance calls for a revision', () => {
  const job = openPricedJob();
  const kitchen = job.measure('Kitchen', 5, 4);
  job.price(kitchen, {tile: 'Wall tile'});
  const sent = accept(job);
  remove(job, 'area', kitchen);
  assert.equal(remeasuredIn(job.jobRecords(), sent).length, 1);
});

test('trim that only a remeasure calls for is added, and shown as a change', () => {
  const job = openPricedJob();
  const {ledger, jobId} = job;
  const wall = () => sketchArea('wall').outline('rectangle', [3, 2.4]);
  const areaId = ledger.add('area', {jobId, ...wall().named('Shower')});
  const choices = {tile: 'Wall tile', trim: 'Trim'};
  job.price(areaId, choices);
  assert.equal(job.entry('Trim'), undefined);
  ledger.change('area', areaId, wall().add('niche').named('Shower'));
  const {line, wasQty} = job.entry('Trim');
  assert.deepEqual([line.qty, wasQty, job.warnings()], [1, 0, []]);
});

test('taking one room off leaves the price that was agreed for another', () => {
  const job = openPricedJob();
  const hall = job.measure('Hall', 4, 3);
  job.price(hall, CHOICES);
  const {id, unitPrice} = job.product('Floor tile');
  job.ledger.change('material', id, {unitPrice: unitPrice + 8});
  job.price(job.measure('Kitchen', 3, 3), CHOICES);
  accept(job);
  job.takeOff(hall);
  assert.equal(job.entry('Floor tile').line.unitPrice, unitPrice);
  assert.deepEqual(job.warnings(), ['Leave out an area?']);
});

test('an extra follows the tile that it replaces, and gets a warning if there is none', () => {
  const job = openPricedJob();
  const hall = job.measure('Hall', 4, 3);
  job.price(hall, CHOICES);
  const idOf = name => job.entry(name).line.id;
  job.add({
    description: 'Marble',
    optional: true,
    replaces: [idOf('Floor tile')],
  });
  job.price(hall, {...CHOICES, tile: 'Wall tile'});
  assert.deepEqual(job.entry('Marble').line.replaces, [idOf('Wall tile')]);
  job.takeOff(hall);
  assert.deepEqual(job.warnings(), ['Offer this extra on top?']);
  job.price(hall, {...CHOICES, tile: 'Wall tile'});
  assert.deepEqual(job.warnings(), []);
});

test('a copy’s extra still replaces the minimum charge', () => {
  const job = openPricedJob();
  job.add({id: 'work'});
  job.add({id: 'extra', replaces: ['work', 'work.min']});
  const [work, extra] = linesForAnotherJob(job.lines(), job.ledger.newId);
  assert.deepEqual(extra.replaces, [work.id, `${work.id}.min`]);
});

test('a discount that has outgrown the quote gets a warning', () => {
  const job = openPricedJob();
  job.add({unitPrice: 150});
  job.ledger.change('quote', job.quote().id, {
    discount: {kind: 'amount', value: 200},
  });
  assert.deepEqual(job.warnings(), ['Send a quote for nothing?']);
});

test('after a declined revision, the next starts from the accepted quote and names its price', () => {
  const {job, kitchen} = twoRooms();
  const {ledger, jobId} = job;
  const {total} = accept(job);
  const counts = job.counts();
  job.takeOff(kitchen);
  const quoteId = job.quote().id;
  ledger.send('quote', quoteId);
  ledger.add('decision', {jobId, quoteId, outcome: 'declined'});
  assert.deepEqual(job.counts(), counts);

  job.add({description: 'Skip'});
  const said = printableFor(
    ledger.recordIndex,
    'quote',
    job.quote().id,
    ledger.today,
  ).statements.join();
  assert.ok(said.includes('Added: Floor tiling (Kitchen)'));
  assert.ok(
    said.includes(
      `Q-0001, which was accepted, came to ${formatMoney(total, 'GBP')}`,
    ),
  );
});

test('an extra replaces the rooms that it was offered for, as they come and change', () => {
  const {job, rooms} = twoRooms();
  const {id, qty} = job.entry('Floor tile').line;
  job.add({description: 'Marble', optional: true, replaces: [id]});
  const replaced = () =>
    job
      .lines()
      .filter(line => job.entry('Marble').line.replaces.includes(line.id));
  job.price(job.measure('Porch', 2, 2), CHOICES);
  assert.deepEqual(
    replaced().map(line => line.qty),
    [qty],
  );
  job.price(rooms[0], {...CHOICES, tile: 'Wall tile'});
  assert.deepEqual(
    replaced().map(line => line.room),
    ['Kitchen', 'Hall'],
  );
});

test('a tile that is an optional extra stays one when another is chosen', () => {
  const job = openPricedJob();
  const hall = job.measure('Hall', 4, 3);
  job.price(hall, CHOICES);
  job.edit(job.entry('Floor tile'), {optional: true});
  job.price(hall, {...CHOICES, tile: 'Wall tile'});
  assert.equal(job.entry('Wall tile').line.optional, true);
});

test('a quantity that was rounded up gets a warning once another room needs more', () => {
  const {job} = twoRooms();
  const tile = job.entry('Floor tile');
  job.edit(tile, {qty: tile.line.qty + 1});
  assert.deepEqual(job.warnings(), []);
  job.price(job.measure('Porch', 3, 3), CHOICES);
  assert.deepEqual(job.warnings(), ['Keep the typed quantity?']);
});

test('deleting the room that a material was first chosen for leaves its price', () => {
  const job = openPricedJob();
  const hall = job.measure('Hall', 4, 3);
  job.price(hall, CHOICES);
  job.relist('Adhesive', {unitPrice: 30});
  job.price(job.measure('Kitchen', 3, 3), CHOICES);
  remove(job, 'area', hall);
  assert.equal(job.entry('Adhesive').line.unitPrice, 22);
  job.remove(job.entries().find(entry => entry.isAdrift).line.id);
  assert.equal(job.entry('Adhesive').line.unitPrice, 22);
});
