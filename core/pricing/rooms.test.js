import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';

import {printableFor} from '../documents/index.js';
import {linesByRoom, movableRoomsOf, movedRoom} from './rooms.js';
import {openPricedJob} from './testing/pricedJob.js';

const idsByRoom = lines =>
  linesByRoom(lines).map(each => [each.room, each.lines.map(({id}) => id)]);

test('a room changes places with its neighbour, and nothing else moves', () => {
  const anyLines = fc.array(
    fc.record({
      room: fc.constantFrom('Hall', 'Porch', 'Kitchen', 'Landing', ''),
      position: fc.nat(6),
    }),
    {maxLength: 14},
  );
  fc.assert(
    fc.property(
      anyLines,
      fc.nat(3),
      fc.constantFrom(-1, 1),
      (given, from, step) => {
        const job = openPricedJob([]);
        job.apply({
          lines: given.map((line, at) => ({id: `line-${at}`, ...line})),
        });
        const lines = job.lines();
        const named = movableRoomsOf(linesByRoom(lines));
        const expected = idsByRoom(lines);
        const to = from + step;
        if (named[from] && named[to]) {
          [expected[from], expected[to]] = [expected[to], expected[from]];
        }
        job.move(movedRoom(lines, named[from]?.room ?? '', step));
        assert.deepEqual(idsByRoom(job.lines()), expected);
      },
    ),
    {seed: 5},
  );
});

test('a moved room keeps its place through a remeasure, and its plan goes with it', () => {
  const job = openPricedJob();
  const hall = job.measure('Hall', 4, 3);
  job.price(hall, {labour: 'Floor tiling'});
  job.price(job.measure('Porch', 2, 2), {labour: 'Floor tiling'});
  job.move(movedRoom(job.lines(), 'Porch', -1));
  job.remeasure(hall, 5, 3);
  job.price(hall, {labour: 'Floor tiling', adhesive: 'Adhesive'});

  const {recordIndex, today} = job.ledger;
  const {document} = printableFor(recordIndex, 'quote', job.quote().id, today);
  assert.deepEqual(
    [
      linesByRoom(document.lines).map(({room}) => room),
      document.plans.map(({area}) => area.name),
    ],
    [
      ['Porch', 'Hall'],
      ['Porch', 'Hall'],
    ],
  );
});
