import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';

import {finalInvoiceFields} from '../billing/index.js';
import {documentHtml, printableFor} from '../documents/index.js';
import {lineTotalOf, sumOf} from '../money/index.js';
import {linesByRoom} from './rooms.js';
import {sharedOut} from './sharedLines.js';
import {openPricedJob} from './testing/pricedJob.js';

const pricesIn = lines =>
  linesByRoom(sharedOut(lines)).map(({room, subtotal}) => [room, subtotal]);

// 12 m² and 4 m² at £50, and four bags of adhesive at £22 between them.
const twoRooms = () => {
  const job = openPricedJob();
  const choices = {labour: 'Floor tiling', adhesive: 'Adhesive'};
  job.price(job.measure('Hall', 4, 3), choices);
  const porch = job.measure('Porch', 2, 2);
  job.price(porch, choices);
  return {...job, porch};
};

test('by room, a quote and its invoice put pooled materials in the rooms that take them', () => {
  const {ledger, jobId, jobRecords, quote, remeasure, porch} = twoRooms();
  const wordsOf = (type, id) =>
    documentHtml(printableFor(ledger.recordIndex, type, id, ledger.today))
      .replace(/<[^>]*>/g, ' ')
      .replace(/\s+/g, ' ');
  const quoteId = quote().id;
  assert.match(wordsOf('quote', quoteId), /General £88.00 Adhesive 4 bags/);

  ledger.change('quote', quoteId, {detail: 'rooms'});
  ledger.send('quote', quoteId);
  ledger.add('decision', {jobId, quoteId, outcome: 'accepted'});
  remeasure(porch, 9, 9);
  assert.match(
    wordsOf('quote', quoteId),
    /Hall £666.00 Floor tiling Adhesive Porch £222.00 Floor tiling Adhesive Subtotal £888.00/,
  );
  assert.match(
    wordsOf('invoice', ledger.add('invoice', finalInvoiceFields(jobRecords()))),
    /Hall Floor tiling; Adhesive 1 £666.00 .* Porch Floor tiling; Adhesive 1 £222.00/,
  );
});

test('the shares follow a remeasure, and a room with no line of its own takes none', () => {
  const job = twoRooms();
  job.remeasure(job.porch, 4, 3);
  assert.deepEqual(pricesIn(job.lines()), [
    ['Hall', 666],
    ['Porch', 666],
  ]);
  assert.deepEqual(pricesIn(job.lines().filter(({room}) => room !== 'Porch')), [
    ['Hall', 666],
    ['', 66],
  ]);
});

test('any split adds up to its line, and each part is within a penny of its share', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -1e8, max: 1e8}),
      fc.array(fc.integer({min: 1, max: 1000}), {minLength: 2, maxLength: 8}),
      (pennies, sizes) => {
        const unitPrice = pennies / 100;
        const sharedBy = sizes.map((size, at) => ({
          room: `Room ${at}`,
          share: size / sumOf(sizes),
        }));
        const parts = sharedOut([
          ...sharedBy.map(({room}) => ({room})),
          {room: '', qty: 1, unitPrice, sharedBy},
        ]).slice(sizes.length);
        assert.equal(sumOf(parts.map(lineTotalOf)), unitPrice);
        parts.forEach((part, at) =>
          assert.ok(
            Math.abs(part.unitPrice - unitPrice * sharedBy[at].share) < 0.01,
          ),
        );
      },
    ),
    {seed: 1},
  );
});
