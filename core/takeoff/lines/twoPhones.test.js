// Two phones work on one draft with no signal, and then sync.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {editedLine, movedLine} from '../../index.js';
import {openPricedJob} from '../testing/pricedJob.js';

const CHOICES = {
  tile: 'Floor tile',
  adhesive: 'Adhesive',
  grout: 'Grey grout',
  labour: 'Floor tiling',
};

/** Each phone does its work on the books as they are now, and their edits then arrive in turn. */
const offline = ({ledger}, ...phones) => {
  const {books, tryChange} = ledger;
  const queued = [];
  ledger.tryChange = edit => {
    queued.push(JSON.parse(JSON.stringify(edit)));
    return tryChange(edit);
  };
  for (const work of phones) {
    work();
    ledger.books = books;
  }
  ledger.tryChange = tryChange;
  assert.ok(queued.length >= phones.length);
  ledger.commit(queued);
};

const threeRooms = () => {
  const job = openPricedJob();
  const rooms = [
    job.measure('Kitchen', 4, 3),
    job.measure('Hall', 5, 1),
    job.measure('Porch', 2, 1.5),
  ];
  job.add({description: 'Skip'});
  const price = some => () => some.forEach(at => job.price(rooms[at], CHOICES));
  return {job, rooms, price};
};

test('whichever rooms each prices, on a draft or a revision, the quote is as one phone would make it', () => {
  const some = minLength => fc.shuffledSubarray([0, 1, 2], {minLength});
  const check = (before, isRevision, mine, theirs) => {
    const {job, price} = threeRooms();
    price(before)();
    if (isRevision) {
      job.ledger.send('quote', job.quote().id);
      job.patch();
    }
    offline(job, price(mine), price(theirs));
    const alone = threeRooms();
    alone.price([...before, ...mine, ...theirs])();
    assert.deepEqual(job.counts().sort(), alone.job.counts().sort());
    assert.deepEqual(job.queries(), []);
  };
  fc.assert(fc.property(some(0), fc.boolean(), some(1), some(1), check), {
    seed: 9,
    numRuns: 60,
  });
});

test('a price typed on one phone keeps the room that the other added', () => {
  const {job, price} = threeRooms();
  price([0])();
  const type = () =>
    job.patch(editedLine(job.entry('Floor tile'), {unitPrice: 40}));
  offline(job, price([1]), type);
  const {unitPrice, source} = job.entry('Floor tile').line;
  assert.deepEqual([unitPrice, source.takeOffIds.length], [40, 2]);
});

test('of two tiles for one room the later stands, and the other’s line is queried', () => {
  const {job, rooms, price} = threeRooms();
  offline(job, price([0]), () =>
    job.price(rooms[0], {...CHOICES, tile: 'Wall tile'}),
  );
  assert.deepEqual(
    job
      .entries()
      .filter(({isAdrift}) => isAdrift)
      .map(({line}) => line.description),
    ['Floor tile'],
  );
  assert.equal(job.lines().length, 6);
  assert.equal(job.queries().length, 1);
});

test('a removed line comes back whole if the other phone edited it, and not if it only moved it', () => {
  const {job, price} = threeRooms();
  price([0])();
  const [tile, grout] = ['Floor tile', 'Grey grout'].map(job.entry);
  offline(
    job,
    () =>
      job.patch(
        ...[tile, grout].map(({line}) => ({id: line.id, remove: true})),
      ),
    () =>
      job.patch(
        editedLine(tile, {unitPrice: 40}),
        ...movedLine(job.lines(), grout.line, -1),
      ),
  );
  assert.deepEqual(job.entry('Floor tile').line, {...tile.line, unitPrice: 40});
  assert.equal(job.lines().length, 4);
});

test('where each starts a draft, sending one asks about the other’s room', () => {
  const job = openPricedJob();
  const rooms = [job.measure('Kitchen', 4, 3), job.measure('Hall', 5, 1)];
  offline(job, ...rooms.map(room => () => job.price(room, CHOICES)));
  assert.deepEqual(job.queries(), ['Leave out an area?']);
});
