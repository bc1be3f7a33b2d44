import assert from 'node:assert/strict';
import {test} from 'node:test';

import {oneLine, openBilledJob} from '../billing/testing/billedJob.js';
import {formatCount} from '../money/index.js';
import {productLine} from '../pricing/index.js';
import {openPricedJob} from '../pricing/testing/pricedJob.js';
import {undoEdit} from '../records/index.js';
import {
  lessInHand,
  materialsToOmit,
  shoppingListOf,
  toggledTicks,
} from './shoppingList.js';

test('agreed changes add materials to the list and take them off, until they are taken back', () => {
  const job = openPricedJob();
  const {ledger, jobId} = job;
  job.price(job.measure('Hall', 4, 3), {
    tile: 'Wall tile',
    adhesive: 'Adhesive',
  });
  const quoteId = job.quote().id;
  ledger.send('quote', quoteId);
  ledger.add('decision', {jobId, quoteId, outcome: 'accepted'});
  const agree = (isOmission, quantities) =>
    ledger.add('variation', {
      ...{jobId, isOmission, price: 50, agreedOn: ledger.today},
      description: 'The cupboard floor',
      agreedBy: 'Example Customer',
      supplies: Object.entries(quantities).map(([name, qty]) => ({
        id: ledger.newId(),
        ...productLine(job.product(name), qty),
      })),
    });
  const listed = () =>
    shoppingListOf(job.jobRecords()).items.map(
      ({name, qty, unit}) => `${name}: ${formatCount(qty, unit)}`,
    );
  const asQuoted = ['Wall tile: 10 boxes', 'Adhesive: 3 bags'];
  assert.deepEqual(listed(), asQuoted);

  const extra = agree(false, {'Wall tile': 2, Adhesive: 0.5, Silicone: 1});
  assert.deepEqual(listed(), [
    'Wall tile: 12 boxes',
    'Adhesive: 4 bags',
    'Silicone: 1',
  ]);
  const omission = agree(true, {'Wall tile': 3, Silicone: 2});
  assert.deepEqual(listed(), ['Wall tile: 9 boxes', 'Adhesive: 4 bags']);

  ledger.commit(
    [extra, omission].map(id => undoEdit(ledger.get('variation', id))),
  );
  assert.deepEqual(listed(), asQuoted);
});

test('an omission takes off any material on the job, typed or saved, at the quote’s cost', () => {
  const typed = {description: 'Oak threshold', category: 'material', cost: 12};
  const job = openBilledJob({
    customer: {isContractor: true, cisRate: 20},
    quote: {
      lines: [
        ...oneLine(1000),
        {...typed, id: 'hall', qty: 2, unitPrice: 18},
        {...typed, id: 'porch', qty: 1, unitPrice: 18},
      ],
    },
  });
  const counts = items => items.map(({qty}) => qty);
  const offered = materialsToOmit(job.jobRecords(), undefined, []);
  assert.deepEqual(counts(offered), [3]);

  const supplies = [{...offered[0], qty: 2}];
  assert.deepEqual(
    counts(materialsToOmit(job.jobRecords(), undefined, supplies)),
    [1],
  );
  job.variation(-36, {supplies});
  assert.deepEqual(counts(shoppingListOf(job.jobRecords()).items), [1]);
  assert.equal(job.final().frozen.materials, 12);
});

test('when more is needed of something ticked, only the difference is to buy', () => {
  const tiles = qty => [{key: 'metro tile|box', qty}];
  const [unticked] = lessInHand(tiles(22), []);
  const ticks = toggledTicks([], unticked);
  const toBuy = (qty, given) => lessInHand(tiles(qty), given)[0].qty;
  assert.deepEqual(
    [20, 22, 24].map(qty => toBuy(qty, ticks)),
    [0, 0, 2],
  );

  const again = toggledTicks(ticks, lessInHand(tiles(24), ticks)[0]);
  assert.equal(toBuy(24, again), 0);
  assert.deepEqual(toggledTicks(again, lessInHand(tiles(24), again)[0]), []);
});

test('a change’s materials count at their cost for CIS, unless a cost is typed', () => {
  const job = openBilledJob({
    customer: {isContractor: true, cisRate: 20},
    quote: {lines: oneLine(1000)},
  });
  const supplies = [
    {id: 'tiles', category: 'material', qty: 2, unitPrice: 32.4, cost: 27},
    {id: 'silicone', category: 'material', qty: 1, unitPrice: 8.5},
  ];
  job.variation(185, {supplies});
  job.variation(100, {supplies, materialsCost: 40});
  const {materials, withheld} = job.final().frozen;
  assert.deepEqual([materials, withheld], [102.5, 236.5]);
});
