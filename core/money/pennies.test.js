import assert from 'node:assert/strict';
import {test} from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import {lineTotalOf, sumOf, toPenny} from './pennies.js';

// From tiny to huge and from whole to six decimals, so both ways of working are reached.
const decimal = fc
  .tuple(
    fc.oneof(
      fc.integer({min: -9999, max: 9999}),
      fc.integer({min: -1e12, max: 1e12}),
    ),
    fc.nat(6),
  )
  .map(([digits, places]) => Number(`${digits}e-${places}`));

test('line totals and sums agree with decimal arithmetic at any size', () => {
  fc.assert(
    fc.property(
      decimal,
      decimal,
      fc.array(decimal),
      (qty, unitPrice, amounts) => {
        assert.equal(
          lineTotalOf({qty, unitPrice}),
          toPenny(Big(qty).times(unitPrice)),
        );
        assert.equal(
          sumOf(amounts),
          amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toNumber() +
            0,
        );
      },
    ),
    {seed: 1, numRuns: 5000},
  );
});
