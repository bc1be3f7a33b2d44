import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';

import {draftBathroom} from '../documents/testing/bathroom.js';
import {sentDocumentOf} from '../records/index.js';
import {quoteOrInvoicePrintable} from '../sending/index.js';
import {acceptanceOf, extrasAgreedFor} from './acceptance.js';
import {depositAskedOn} from './deposit.js';
import {
  extrasOfferedIn,
  extrasProblem,
  pricedWithExtras,
  withExtraToggled,
} from './extras.js';
import {HEATING} from './testing/extras.js';
import {sentQuote} from './testing/sentQuote.js';

test('extras stay outside the total, and the deposit is what its invoice will bill', () => {
  const {ledger, quote, quoteId} = sentQuote();
  const {subtotal, vat, total} = quote();
  assert.deepEqual([subtotal, vat, total], [1905.52, 381.1, 2286.62]);
  assert.deepEqual(depositAskedOn(sentDocumentOf(quote())), {
    subtotal: 476.38,
    vat: 95.28,
    total: 571.66,
  });
  assert.deepEqual(
    quoteOrInvoicePrintable(ledger.recordIndex, 'quote', quoteId, ledger.today)
      .statements,
    ['A deposit of 25 % (£571.66) is invoiced when you accept.'],
  );
});

test('an extra is offered at what it does to the total', () => {
  const prices = changes =>
    extrasOfferedIn(sentDocumentOf(sentQuote(changes).quote())).map(
      ({price}) => price,
    );
  assert.deepEqual(prices(), ['+£384.00', '+£84.00', '−£21.60']);
  assert.deepEqual(prices({quote: {discount: {kind: 'percent', value: 50}}}), [
    '+£192.00',
    '+£42.00',
    '−£10.80',
  ]);
});

test('what was accepted has the chosen extras, and not the lines that they replace', () => {
  const {decide, jobRecords} = sentQuote();
  assert.equal(acceptanceOf(jobRecords()), null);
  decide('accepted', {extraIds: ['heating', 'marble', 'no-such-line']});
  const {subtotal, vat, total, deposit, lines} = acceptanceOf(jobRecords());
  assert.deepEqual([subtotal, vat, total], [2295.52, 459.1, 2754.62]);
  assert.equal(deposit.total, 688.66);
  const ids = lines.map(({id}) => id);
  assert.deepEqual(ids.slice(-2), ['heating', 'marble']);
  assert.ok(!ids.includes('line-5'));
  assert.ok(lines.every(line => !line.optional));
});

test('two tiles for one floor are alternatives', () => {
  const {lines} = sentQuote().quote();
  assert.equal(
    extrasProblem(lines, ['slate', 'marble']),
    'Choose “Marble floor tiles” or “Slate floor tiles”, not both.',
  );
  assert.deepEqual(withExtraToggled(lines, ['heating', 'marble'], 'slate'), [
    'heating',
    'slate',
  ]);
});

test('a revision starts with the extras that were already agreed', () => {
  const {decide, revise, jobRecords, quote} = sentQuote();
  decide('accepted', {extraIds: ['heating', 'marble']});
  const id = revise({lines: [{id: 'marble', remove: true}]});
  assert.deepEqual(extrasAgreedFor(jobRecords(), quote(id)), ['heating']);
});

test('a quote of extras alone, of too many, or of less than nothing is not sent', () => {
  const refusal = lines => {
    const {ledger, quoteId} = draftBathroom({quote: {lines}});
    return ledger.trySend({type: 'quote', recordId: quoteId}).message;
  };
  const many = Array.from({length: 51}, (_, at) => ({...HEATING, id: `${at}`}));
  assert.match(refusal([HEATING]), /Every line is an optional extra/);
  assert.match(refusal(many), /up to 50 optional extras/);
  assert.match(refusal([{id: 'a', unitPrice: -5}]), /less than nothing/);
});

test('whatever is ticked, no line is billed beside its replacement, or replaced twice', () => {
  const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
  const anyLine = fc.record({
    pence: fc.integer({min: 0, max: 500000}),
    optional: fc.boolean(),
    replaces: fc.subarray(ids, {maxLength: 2}),
  });
  fc.assert(
    fc.property(
      fc.array(anyLine, {minLength: ids.length, maxLength: ids.length}),
      fc.subarray(ids),
      (drawn, ticked) => {
        const lines = drawn.map((line, at) => ({
          ...line,
          id: ids[at],
          qty: 1,
          unitPrice: line.pence / 100,
          replaces: line.replaces.filter(id => line.optional && id !== ids[at]),
        }));
        const priced = pricedWithExtras({lines, vatRate: 0}, ticked);
        const billed = lines.filter(({id}) =>
          priced.lines.some(line => line.id === id),
        );
        const replaced = billed.flatMap(line => line.replaces);
        assert.equal(new Set(replaced).size, replaced.length);
        for (const line of lines) {
          if (!line.optional) {
            assert.equal(billed.includes(line), !replaced.includes(line.id));
          } else if (billed.includes(line)) {
            assert.ok(ticked.includes(line.id) && !replaced.includes(line.id));
          }
        }
        const pence = billed.reduce((sum, line) => sum + line.pence, 0);
        assert.equal(priced.total, pence / 100);
      },
    ),
    {seed: 5, numRuns: 500},
  );
});
