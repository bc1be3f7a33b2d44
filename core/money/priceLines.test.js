import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {priceLines} from './priceLines.js';

const totalsOf = quote => {
  const {subtotal, vat, total} = priceLines(quote);
  return [subtotal, vat, total];
};

test('11 m² at 25.00 with VAT at 20 % comes to 330.00', () => {
  assert.deepEqual(
    totalsOf({lines: [{qty: 11, unitPrice: 25}], vatRate: 20}),
    [275, 55, 330],
  );
});

test('no penny is lost, and the subtotal is the sum of the printed lines', () => {
  const line = {qty: 1.15, unitPrice: 42.5};
  const {lines, subtotal} = priceLines({lines: [line, line, line]});
  assert.equal(lines[0].lineTotal, 48.88);
  assert.equal(subtotal, 146.64);
});

test('a negative line rounds away from zero, and never to -0', () => {
  const {lines} = priceLines({
    lines: [
      {qty: -1.15, unitPrice: 42.5},
      {qty: -0.001, unitPrice: 1},
    ],
  });
  assert.deepEqual(
    lines.map(line => line.lineTotal),
    [-48.88, 0],
  );
});

test('a discount comes off before VAT, and never exceeds the lines', () => {
  const quote = {lines: [{qty: 1, unitPrice: 110}], vatRate: 20};
  const discounted = (kind, value) =>
    totalsOf({...quote, discount: {kind, value}});
  assert.deepEqual(discounted('amount', 10), [100, 20, 120]);
  assert.deepEqual(discounted('percent', 12.5), [96.25, 19.25, 115.5]);
  assert.deepEqual(discounted('amount', 500), [0, 0, 0]);
});

test('bad input is named', () => {
  const lines = [{qty: 1, unitPrice: 1}];
  const problemOf = quote => priceLines(quote).problem;
  assert.match(problemOf({lines: [...lines, {qty: NaN}]}), /Line 2/);
  assert.match(problemOf({lines: [null]}), /Line 1/);
  assert.match(problemOf({lines: [{qty: 1e200, unitPrice: 1e200}]}), /Line 1/);
  assert.match(problemOf({lines, vatRate: 101}), /VAT rate/);
  assert.match(problemOf({lines, discount: {value: -1}}), /discount/);
  assert.match(problemOf(), /list of lines/);
});

test('totals agree with whole-number arithmetic', () => {
  const rounded = (top, bottom) =>
    (2n * top + (top < 0n ? -bottom : bottom)) / (2n * bottom);
  const wholeLine = fc.record({
    thousandths: fc.integer({min: -99999, max: 999999}),
    pennies: fc.integer({min: 0, max: 9999999}),
  });
  fc.assert(
    fc.property(fc.array(wholeLine), fc.nat(1000), (lines, vatTenths) => {
      const net = lines.reduce(
        (sum, line) =>
          sum + rounded(BigInt(line.thousandths) * BigInt(line.pennies), 1000n),
        0n,
      );
      const vat = rounded(net * BigInt(vatTenths), 1000n);
      assert.deepEqual(
        totalsOf({
          lines: lines.map(line => ({
            qty: line.thousandths / 1000,
            unitPrice: line.pennies / 100,
          })),
          vatRate: vatTenths / 10,
        }),
        [net, vat, net + vat].map(amount => Number(amount) / 100),
      );
    }),
    {seed: 1, numRuns: 300},
  );
});
