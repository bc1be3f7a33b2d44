import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {amountText, parseAmount} from './parseAmount.js';

test('reads amounts as people type them', () => {
  const cases = [
    ['87,50', 87.5],
    ['123,00', 123],
    ['2,4', 2.4],
    ['£1,250.50', 1250.5],
    ['1.250,50', 1250.5],
    ['1 250,50 €', 1250.5],
    ['1\u202f250.50', 1250.5],
    ['1\u00a0250', 1250],
    ["CHF 1'250.50", 1250.5],
    ['1,250,000', 1250000],
    ['1.250.000', 1250000],
    ['₹1,25,000', 125000],
    ['£1,250', 1250],
    ['45£', 45],
    [' £ 45 ', 45],
    ['45 GBP', 45],
    ['NZ$45', 45],
    ['45.', 45],
    ['45,', 45],
    ['1,250.', 1250],
    ['12.50.', 12.5],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['1234.567', 1234.567],
    ['007', 7],
    ['-£10', -10],
    ['£-10', -10],
    ['−10,5', -10.5],
    ['+10', 10],
    ['-0', 0],
  ];
  for (const [text, value] of cases) {
    assert.deepEqual(parseAmount(text), {value}, text);
  }
});

test('asks about an amount with two readings', () => {
  for (const text of ['1,250', '1.250', '€1.250', '£1.250']) {
    const {value, problem, offers} = parseAmount(text);
    assert.equal(value, undefined, text);
    assert.equal(problem, 'Do you mean 1250 or 1.25?');
    assert.deepEqual(
      offers.map(offer => offer.value),
      [1250, 1.25],
    );
  }
  for (const offer of parseAmount('1.125').offers) {
    assert.deepEqual(parseAmount(offer.text), {value: offer.value});
  }
});

test('a comma groups thousands in pounds and dollars, and wherever there are only two decimals', () => {
  for (const field of [{sign: '£'}, {sign: 'A$'}, {inPennies: true}]) {
    const read = text => parseAmount(text, field).value;
    assert.deepEqual(['1,000', '12,500', '0,125', '1,25', '1.250'].map(read), [
      1000,
      12500,
      0.125,
      1.25,
      undefined,
    ]);
  }
  // A tile can cost €1,125, and a quantity can have three decimals too.
  assert.ok(parseAmount('1,125', {sign: '€'}).offers);
  assert.ok(parseAmount('1,125', {unit: 'm²'}).offers);
});

test('refuses what is not one number', () => {
  const cases = [
    ...['', ' ', '12abc', 'abc', '£', '.', '-', '1e3', '0x10', 'NaN'],
    ...['Infinity', '1.2.3', '1,2,3', '12 50', '1,25.50', '--1', '£1€'],
    ...['1..', '1,250 000', '10%', '2+2', null, undefined, {}],
  ];
  for (const text of cases) {
    assert.deepEqual(
      parseAmount(text),
      {problem: 'Type a number, such as 12.50.'},
      String(text),
    );
  }
});

test('names the limit that a number passes', () => {
  assert.match(parseAmount('1000000000').problem, /999,999,999/);
  assert.match(parseAmount('0.1234567').problem, /6 decimal places/);
  assert.match(parseAmount('9'.repeat(100000)).problem, /too long/);
});

test("takes the field's own unit after the number", () => {
  assert.deepEqual(parseAmount('12,5 %', {unit: '%'}), {value: 12.5});
  assert.deepEqual(parseAmount('600MM', {unit: 'mm'}), {value: 600});
  assert.deepEqual(parseAmount('11m2', {unit: 'm²'}), {value: 11});
  assert.ok(parseAmount('£10', {unit: '%'}).problem);
  assert.ok(parseAmount('60cm', {unit: 'mm'}).problem);
});

test('any price reads the same in British, German and French notation', () => {
  const formats = ['en-GB', 'de-DE', 'fr-FR'].map(
    locale =>
      new Intl.NumberFormat(locale, {style: 'currency', currency: 'EUR'}),
  );
  fc.assert(
    fc.property(fc.integer({min: -2e9, max: 2e9}), pennies => {
      for (const format of formats) {
        const value = pennies / 100;
        assert.deepEqual(parseAmount(format.format(value)), {value});
      }
    }),
    {seed: 1},
  );
});

test('a saved amount goes back into its field and reads the same', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -999999, max: 999999}),
      fc.constantFrom(1, 100, 1000, 1e6),
      (digits, divisor) => {
        const value = digits / divisor;
        assert.deepEqual(parseAmount(amountText(value)), {value});
        assert.deepEqual(parseAmount(amountText(value, 2)), {value});
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
