import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';

import {
  oneLine,
  openBilledJob,
  totalsOf,
} from '../billing/testing/billedJob.js';
import {percentOf, sumOf} from '../money/index.js';
import {depositAskedOn} from './deposit.js';

const quoted = (net, more) =>
  openBilledJob({quote: {lines: oneLine(net), depositPercent: 25}, ...more});

test('a percentage is of the total that the customer sees', () => {
  // The total is £1,200.06. A quarter of the net, with its VAT, would be £300.01.
  const job = quoted(1000.05);
  assert.deepEqual(totalsOf(job.early()), [250.02, 50, 300.02]);
  assert.deepEqual(totalsOf(job.early(25)), [250.02, 50, 300.02]);
});

test('25 % of £297.00 is £74.25 on the quote and its invoice, with the VAT worked back', () => {
  const job = quoted(247.5);
  const [statement] = job.printable(
    job.jobRecords().quotes[0],
    'quote',
  ).statements;
  assert.match(statement, /25 % \(£74\.25\)/);
  assert.deepEqual(totalsOf(job.early()), [61.88, 12.37, 74.25]);
  assert.deepEqual(totalsOf(job.early(75)), [185.62, 37.13, 222.75]);
});

test('under the reverse charge a percentage is of the net, which is all that is paid', () => {
  const job = quoted(1000.05, {
    customer: {isContractor: true, cisRate: 0, reverseCharge: true},
  });
  assert.deepEqual(totalsOf(job.early()), [250.01, 0, 250.01]);
});

test('a deposit is exactly its share of the total, and the final makes up the rest', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 100, max: 5e6}),
      fc.constantFrom(0, 5, 13.5, 20),
      fc.constantFrom(10, 25, 33.3, 50, 100),
      (pennies, vatRate, depositPercent) => {
        const job = openBilledJob({
          business: {vatRate},
          quote: {lines: oneLine(pennies / 100), depositPercent},
        });
        const [quote] = job.jobRecords().quotes;
        const deposit = job.early();
        const asked = depositAskedOn({...quote, vatRate, depositPercent});
        assert.deepEqual(totalsOf(deposit), totalsOf(asked));
        assert.equal(deposit.total, percentOf(quote.total, depositPercent));
        assert.equal(sumOf([deposit.total, job.final().total]), quote.total);
      },
    ),
    {seed: 1},
  );
});
