import assert from 'node:assert/strict';
import {test} from 'node:test';
import {documentOf, sendWarnings} from '../sending/index.js';
import {remeasuredIn} from './remeasure.js';
import {linesForAnotherJob} from './editing.js';
import {hasOwnPrice, listedPriceOf} from './listPrices.js';
import {marginOf} from './margin.js';
import {calculatorLine, productLine, zoneLine} from './newLines.js';
import {linesByRoom, movedLine} from './rooms.js';
import {openPricedJob} from './testing/pricedJob.js';

const TILES = {
  areaM2: 12,
  tileWidthMm: 300,
  tileHeightMm: 300,
  jointMm: 0,
  wastePercent: 10,
  tilesPerBox: 8,
  boxPrice: 20,
};

const hallJob = () => {
  const job = openPricedJob();
  const hall = job.measure('Hall', 4, 3);
  job.add(zoneLine(job.product('Floor tiling'), job.zone(hall)));
  job.add(calculatorLine('tiles', TILES, {zone: job.zone(hall)}));
  job.price(hall, {adhesive: 'Adhesive'});
  job.add(productLine(job.product('Silicone'), 2));
  return {job, hall};
};
const quantitiesOf = job => job.lines().map(line => line.qty);
const totalOf = ({ledger, quote}) =>
  documentOf(
    ledger.recordIndex,
    'quote',
    ledger.get('quote', quote().id),
    ledger.today,
  ).subtotal;

test('lines follow a remeasure, and show the change until it has been seen', () => {
  const {job, hall} = hallJob();
  job.remeasure(hall, 5, 3);
  assert.deepEqual(quantitiesOf(job), [15, 23, 4, 2]);
  const moved = remeasuredIn(job.jobRecords(), job.quote());
  assert.deepEqual(
    moved.map(entry => entry.wasQty),
    [12, 19, 3],
  );
  job.acceptRemeasure();
  assert.deepEqual(remeasuredIn(job.jobRecords(), job.quote()), []);
});

test('a typed quantity stays through a remeasure; a typed price does not pin it', () => {
  const {job, hall} = hallJob();
  job.edit('Adhesive', {qty: 5});
  job.edit('Floor tiling', {qty: 12, unitPrice: 48});
  job.remeasure(hall, 8, 3);
  const [labour, , adhesive] = job.lines();
  assert.deepEqual(
    [labour.qty, labour.unitPrice, hasOwnPrice(labour)],
    [24, 48, true],
  );
  assert.deepEqual([adhesive.qty, adhesive.source.fixedQty], [5, true]);
  job.edit(job.entry('Adhesive'), {qty: 6});
  job.remeasure(hall, 4, 3);
  assert.equal(job.entry('Adhesive').line.qty, 3);
});

test('a sent quote never moves, and its revision follows', () => {
  const {job, hall} = hallJob();
  const {id} = job.quote();
  job.remeasure(hall, 5, 3);
  job.ledger.send('quote', id);
  const sent = job.ledger.get('quote', id);
  assert.deepEqual(remeasuredIn(job.jobRecords(), sent), []);
  job.remeasure(hall, 6, 3);
  assert.equal(job.ledger.get('quote', id).lines[0].qty, 15);
  assert.equal(remeasuredIn(job.jobRecords(), sent).length, 3);
  assert.equal(job.lines()[0].qty, 18);
});

test('a line whose area has gone keeps its quantity, and says so', () => {
  const {job, hall} = hallJob();
  job.ledger.commit([{type: 'area', recordId: hall, remove: true}]);
  assert.deepEqual(quantitiesOf(job), [12, 19, 3, 2]);
  assert.deepEqual(
    job.entries().map(entry => entry.isAdrift),
    [true, true, true, false],
  );
});

test('lines whose area has gone get a warning at sending, until removed or kept', () => {
  const {job, hall} = hallJob();
  const {ledger} = job;
  const warnings = () =>
    sendWarnings(ledger.recordIndex, 'quote', job.quote(), ledger.today);
  assert.deepEqual(warnings(), []);
  ledger.commit([{type: 'area', recordId: hall, remove: true}]);
  assert.match(warnings()[0].message, /Floor tiling, and 2 more\./);

  const adrift = job.lines().slice(0, 3);
  const undo = job.remove(...adrift.map(({id}) => id));
  assert.deepEqual([quantitiesOf(job), warnings()], [[2], []]);
  undo();
  job.keepAdrift();
  assert.deepEqual([quantitiesOf(job), warnings()], [[12, 19, 3, 2], []]);
});

test('a new price in Materials & Rates moves no line, and is offered', () => {
  const {job} = hallJob();
  const before = job.lines();
  job.ledger.change('material', job.product('Silicone').id, {
    unitPrice: 9,
    cost: 7,
  });
  job.ledger.change('material', job.product('Adhesive').id, {
    unitPrice: 12,
  });
  assert.deepEqual(job.lines(), before);
  assert.equal(listedPriceOf(before[2], job.product('Adhesive')).unitPrice, 12);
  const listed = listedPriceOf(before[3], job.product('Silicone'));
  job.edit({...job.entry('Silicone'), listed}, listed);
  const {line} = job.entry('Silicone');
  assert.deepEqual(
    [line.unitPrice, line.cost, hasOwnPrice(line)],
    [9, 7, false],
  );
});

test('a minimum charge is made up once over the areas, and can be waived', () => {
  const job = openPricedJob([
    ['labourRate', {name: 'Laying', price: 45, minimumCharge: 150}],
  ]);
  const porch = job.measure('Porch', 1, 1);
  job.price(porch, {labour: 'Laying'});
  job.add(
    zoneLine(job.product('Laying'), job.zone(job.measure('Step', 1.16, 1))),
  );
  assert.deepEqual(
    job.lines().map(line => line.unitPrice),
    [45, 45, 52.8],
  );
  assert.equal(totalOf(job), 150);

  job.ledger.send('quote', job.quote().id);
  job.apply();
  assert.equal(totalOf(job), 150);
  job.remeasure(porch, 3, 1);
  assert.equal(totalOf(job), 187.2);
  job.remeasure(porch, 1, 1);
  const undo = job.waive(job.lines()[2]);
  assert.equal(totalOf(job), 97.2);
  undo();
  assert.equal(totalOf(job), 150);
});

test('rooms have subtotals, and lines move, duplicate and come back within them', () => {
  const {job} = hallJob();
  const rooms = () =>
    linesByRoom(job.lines()).map(({room, lines, subtotal}) => [
      room,
      lines.map(line => line.qty),
      subtotal,
    ]);
  const [labour, , adhesive, silicone] = job.lines();
  assert.deepEqual(movedLine(job.lines(), adhesive, 1), {});
  job.move(movedLine(job.lines(), labour, 1));
  job.duplicate(job.lines()[0]);
  assert.deepEqual(rooms(), [
    ['Hall', [19, 19, 12, 3], 1426],
    ['', [2], 17],
  ]);

  job.edit(silicone.description, {optional: true, replaces: [labour.id]});
  const before = job.lines();
  const undo = job.remove(labour.id);
  assert.deepEqual(job.entry('Silicone').line.replaces, []);
  undo();
  assert.deepEqual(job.lines(), before);
});

test('lines at one position can still be reordered', () => {
  const job = openPricedJob();
  job.apply({
    lines: [
      {id: 'a', position: 1},
      {id: 'b', position: 1},
    ],
  });
  job.move(movedLine(job.lines(), job.lines()[1], -1));
  assert.deepEqual(
    job.lines().map(line => line.id),
    ['b', 'a'],
  );
});

test('a copy for another job keeps its figures and extras, but not its areas', () => {
  const {job, hall} = hallJob();
  const [labour, , , silicone] = job.lines();
  job.edit(silicone.description, {optional: true, replaces: [labour.id]});
  const lines = linesForAnotherJob(job.lines(), job.ledger.newId);
  const jobId = job.ledger.addJob();
  const copy = job.ledger.get('quote', job.ledger.add('quote', {jobId, lines}));
  job.remeasure(hall, 9, 9);
  assert.deepEqual(
    copy.lines.map(line => line.qty),
    [12, 19, 3, 2],
  );
  assert.deepEqual(remeasuredIn(job.jobRecords(), copy), []);
  assert.deepEqual(copy.lines[3].replaces, [copy.lines[0].id]);
});

test('margin is after the discount, and a material with no cost earns nothing', () => {
  const lines = [
    {category: 'labour', qty: 10, unitPrice: 50, cost: null},
    {category: 'material', qty: 10, unitPrice: 30, cost: 20},
    {category: 'material', qty: 2, unitPrice: 100, cost: null},
    {category: 'material', qty: 1, unitPrice: 999, cost: 1, optional: true},
  ];
  const {cost, margin, percent, uncosted} = marginOf(lines, {
    kind: 'percent',
    value: 20,
  });
  assert.deepEqual([cost, margin, percent, uncosted], [400, 400, 50, 1]);
  assert.equal(marginOf([], null).percent, null);
});

test('an invoice’s margin counts its agreed changes, undiscounted', () => {
  const lines = [{qty: 1, unitPrice: 1000, category: 'material', cost: 400}];
  const changes = [{amount: 120, materials: 30}];
  const {cost, margin} = marginOf(lines, {kind: 'percent', value: 10}, changes);
  assert.deepEqual([cost, margin], [430, 590]);
});

test('rooms come first, then the lines of no room, then agreed changes', () => {
  const lines = ['Agreed changes', '', 'Hall'].map(room => ({
    room,
    qty: 1,
    unitPrice: 1,
  }));
  assert.deepEqual(
    linesByRoom(lines).map(({room}) => room),
    ['Hall', '', 'Agreed changes'],
  );
});

test('a draft’s lines follow an area’s new name, unless their room was typed', () => {
  const job = openPricedJob();
  const areaId = job.measure('Room 1', 4, 3);
  job.price(areaId, {tile: 'Floor tile', labour: 'Floor tiling'});
  job.add(zoneLine(job.product('Wall tiling'), job.zone(areaId)));
  job.edit(job.entry('Floor tile'), {room: 'Materials'});
  job.ledger.change('area', areaId, {name: 'Hall'});
  job.edit(job.entry('Floor tiling'), {unitPrice: 55});
  assert.deepEqual(
    job.lines().map(({room}) => room),
    ['Hall', 'Materials', 'Hall'],
  );
});
