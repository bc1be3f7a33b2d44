import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';

import {documentHtml, printableFor} from '../documents/index.js';
import {draftBathroom} from '../documents/testing/bathroom.js';
import {priceLines} from '../money/index.js';
import {
  draftFieldsOf,
  revisionEdit,
  totalsWithExtras,
} from '../quotes/index.js';
import {sentQuote} from '../quotes/testing/sentQuote.js';
import {openLedger} from '../testing/ledger.js';
import {withNamesIsolated} from '../utils/index.js';
import {discountForTotal} from './allInTotal.js';
import {documentOf, freezeDraft} from './freezing.js';
import {messageFor} from './messages.js';

const messageOn = ({ledger}, id) =>
  messageFor(ledger.recordIndex, 'quote', id, ledger.today).message;

const wordsOn = (ledger, type, id) =>
  documentHtml(printableFor(ledger.recordIndex, type, id, ledger.today), {
    medium: 'screen',
  })
    .replace(/<style>.*?<\/style>/gs, '')
    .replace(/(<[^>]+>)+/g, ' ');

const drafted = (lines, business) => {
  const ledger = openLedger(business);
  const jobId = ledger.addJob();
  const id = ledger.add('quote', {jobId, lines});
  const document = () =>
    documentOf(
      ledger.recordIndex,
      'quote',
      ledger.get('quote', id),
      ledger.today,
    );
  return {ledger, jobId, id, document};
};

test('£2,000 all in gives the discount, and a total that no net reaches says so', () => {
  const document = drafted([{id: 'work', unitPrice: 1800}]).document();
  assert.deepEqual(discountForTotal(document, 2000), {
    discount: {kind: 'amount', value: 133.33},
  });
  assert.deepEqual(discountForTotal(document, 2160), {discount: null});
  assert.deepEqual(
    discountForTotal(document, 2000.01).nearest,
    [2000, 2000.02],
  );
  assert.match(
    discountForTotal(document, 2200).problem,
    /£2,160\.00 with no discount/,
  );
});

test('an all-in total is met exactly whenever some net comes to it', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(0, 5, 13.5, 20),
      fc.integer({min: 0, max: 180000}),
      (vatRate, pennies) => {
        const document = drafted([{id: 'work', unitPrice: 1800}], {
          vatRate,
        }).document();
        const {discount, problem} = discountForTotal(document, pennies / 100);
        const guess = Math.round(pennies / (1 + vatRate / 100));
        const isReachable = [guess - 1, guess, guess + 1].some(
          net => net + Math.round((net * vatRate) / 100) === pennies,
        );
        assert.equal(!problem, isReachable);
        if (isReachable) {
          assert.equal(
            priceLines({...document, discount}).total,
            pennies / 100,
          );
        }
      },
    ),
    {seed: 19, numRuns: 60},
  );
});

test('a revision’s message gives its total with the agreed extras, so a rise reads as one', () => {
  const job = sentQuote();
  job.decide('accepted', {extraIds: ['heating']});
  assert.match(messageOn(job, job.quoteId), /It comes to £2,670\.62\./);
  const id = job.revise({lines: [{id: 'line-3', unitPrice: 200}]});
  assert.match(
    messageOn(job, id),
    /£2,730\.62 with the extras you chose \(£2,346\.62 without\)/,
  );
});

test('the message with a replaced quote says so, and asks for nothing', () => {
  const job = sentQuote();
  job.revise();
  assert.match(
    messageOn(job, job.quoteId),
    /for your records\. This quote has been replaced\. Q-0001-2 takes/,
  );
});

test('sending a revision asks first if the customer accepted after it was begun', () => {
  const {ledger, quote, decide} = sentQuote();
  ledger.commit([revisionEdit('quote', quote(), 'before')]);
  decide('accepted', {via: 'link', by: 'Zoë'});
  ledger.commit([revisionEdit('quote', quote(), 'after')]);
  assert.deepEqual(ledger.queriesOn('quote', quote('before')), [
    'Q-0001 has just been accepted',
  ]);
  assert.deepEqual(ledger.queriesOn('quote', quote('after')), []);
});

const SPLASHBACK = {
  id: 'labour',
  description: 'Wall tiling',
  qty: 1.92,
  unit: 'm2',
  unitPrice: 45,
  sourceId: 'rate',
  source: {kind: 'list', minimumCharge: 150},
};

test('a minimum charge is printed within its labour, on the quote, its revision and the invoice', () => {
  const {ledger, jobId, id} = drafted([SPLASHBACK]);
  ledger.send('quote', id);
  ledger.commit([revisionEdit('quote', ledger.get('quote', id), 'second')]);
  ledger.change('quote', 'second', {lines: [{id: 'labour', qty: 2.5}]});
  const invoiceId = ledger.add('invoice', {jobId, lines: [SPLASHBACK]});
  for (const [type, each] of [
    ['quote', id],
    ['quote', 'second'],
    ['invoice', invoiceId],
  ]) {
    const words = wordsOn(ledger, type, each);
    assert.match(words, /Wall tiling \([\d.]+ m²\) 1 × £150\.00/);
    assert.doesNotMatch(words, /minimum|£63\.60|£86\.40/);
  }
});

test('an extra in place of that labour takes its minimum charge out too', () => {
  const mosaic = {
    id: 'mosaic',
    unitPrice: 200,
    optional: true,
    replaces: ['labour'],
  };
  const document = drafted([SPLASHBACK, mosaic]).document();
  assert.equal(totalsWithExtras(document, ['mosaic']).subtotal, 200);
});

test('a quote that was sent with its minimum charge as a line keeps it', () => {
  const {ledger, id} = drafted([SPLASHBACK]);
  const {foldsPrices, ...document} = freezeDraft(
    ledger.recordIndex,
    'quote',
    ledger.get('quote', id),
    ledger.today,
  ).document;
  ledger.trySend({type: 'quote', recordId: id, document});
  assert.match(
    wordsOn(ledger, 'quote', id),
    /£86\.40 To minimum charge.*£63\.60/,
  );
});

test('a phone that read the unset cancellation switch as off leaves no stray revision', () => {
  const {ledger, jobId, id} = drafted([{id: 'work', unitPrice: 100}]);
  const seen = {...ledger.get('quote', id), cancellationNotice: false};
  const {document} = freezeDraft(
    ledger.recordIndex,
    'quote',
    seen,
    ledger.today,
  );
  ledger.trySend({
    type: 'quote',
    recordId: id,
    document,
    draft: draftFieldsOf('quote', seen),
  });
  assert.deepEqual(
    ledger.jobRecords(jobId).quotes.map(({number}) => number),
    ['Q-0001'],
  );
});

test('a Hebrew or Arabic name keeps its direction to itself', () => {
  const job = draftBathroom({job: {title: 'חדר רחצה'}});
  assert.match(
    messageOn(job, job.quoteId),
    /for \u2068חדר רחצה\u2069\. It comes/,
  );
  assert.equal(
    withNamesIsolated('ليلى حسن · £1,200.00 · 3 Nov'),
    '\u200e\u2068ليلى حسن\u2069 · £1,200.00 · 3 Nov',
  );
  assert.equal(withNamesIsolated('רחוב הדוגמה 12'), 'רחוב הדוגמה 12');
});
