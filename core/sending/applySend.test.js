import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';

import {jobStatus} from '../jobs/index.js';
import {revisionEdit} from '../quotes/index.js';
import {undoEdit} from '../records/index.js';
import {openLedger} from '../testing/ledger.js';
import {freezeDraft, quoteOrInvoicePrintable} from './freezing.js';

const TILES = {id: 'tiles', description: 'Tiles', qty: 11, unitPrice: 25};

const draftQuote = (ledger, jobId = ledger.addJob()) =>
  ledger.add('quote', {jobId, lines: [TILES]});

const frozen = (ledger, id) =>
  freezeDraft(
    ledger.recordIndex,
    'quote',
    ledger.get('quote', id),
    ledger.today,
  ).document;

const claim = (ledger, recordId, number, document = frozen(ledger, recordId)) =>
  ledger.trySend({type: 'quote', recordId, number, document}).reply;

test('sending numbers, prices and locks a quote, and the job is quoted', () => {
  const ledger = openLedger();
  const id = draftQuote(ledger);
  assert.equal(ledger.send('quote', id).number, 'Q-0001');
  const {jobId, subtotal, vat, total, validUntil} = ledger.get('quote', id);
  assert.deepEqual([subtotal, vat, total], [275, 55, 330]);
  assert.equal(validUntil, '2026-10-31');
  assert.equal(jobStatus(ledger.jobRecords(jobId)), 'quoted');
  const edit = {type: 'quote', recordId: id, fields: {lines: []}};
  assert.equal(ledger.tryChange(edit).status, 409);
});

test('sending needs a line and a way to reach the customer', () => {
  const ledger = openLedger();
  const refusal = recordId => ledger.trySend({type: 'quote', recordId}).message;
  const unreachable = draftQuote(ledger, ledger.addJob({}, {phone: null}));
  assert.match(refusal(unreachable), /phone number or an email/);
  assert.match(
    refusal(ledger.add('quote', {jobId: ledger.addJob()})),
    /a line/,
  );
});

test('a repeated send takes no second number', () => {
  const ledger = openLedger();
  const id = draftQuote(ledger);
  const document = JSON.parse(JSON.stringify(frozen(ledger, id)));
  const first = claim(ledger, id, 'Q-0001', document);
  assert.deepEqual(claim(ledger, id, 'Q-0001', document), first);
  assert.equal(ledger.send('quote', id).number, 'Q-0001');
  assert.equal(ledger.send('quote', draftQuote(ledger)).number, 'Q-0002');
});

test('a number that was taken gives the next free one, and says so', () => {
  const ledger = openLedger();
  claim(ledger, draftQuote(ledger), 'Q-0001');
  const id = draftQuote(ledger);
  const {number, renumbered} = claim(ledger, id, 'Q-0001');
  assert.deepEqual([number, renumbered], ['Q-0002', true]);
  assert.equal(ledger.get('quote', id).formerNumber, 'Q-0001');
});

test('phones that each count on offline leave no double and no gap', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2), {maxLength: 12}), arrivals => {
      const ledger = openLedger();
      const counts = [0, 0, 0];
      const numbers = arrivals.map(
        phone =>
          claim(
            ledger,
            draftQuote(ledger),
            `Q-${String(++counts[phone]).padStart(4, '0')}`,
          ).number,
      );
      assert.deepEqual(
        numbers.map(number => Number(number.slice(2))),
        arrivals.map((_, at) => at + 1),
      );
    }),
    {seed: 2, numRuns: 30},
  );
});

test('the first number can be set, but never back over one that went out', () => {
  const ledger = openLedger({nextQuoteNo: 120});
  assert.equal(ledger.send('quote', draftQuote(ledger)).number, 'Q-0120');
  ledger.change('business', 'business', {nextQuoteNo: 5});
  assert.equal(ledger.send('quote', draftQuote(ledger)).number, 'Q-0121');
});

test('a revision takes a suffix and nothing from the counter', () => {
  const ledger = openLedger();
  const id = draftQuote(ledger);
  ledger.send('quote', id);
  ledger.commit([revisionEdit('quote', ledger.get('quote', id), 'second')]);
  assert.equal(ledger.send('quote', 'second').number, 'Q-0001-2');
  ledger.commit([
    revisionEdit('quote', ledger.get('quote', 'second'), 'third'),
  ]);
  assert.equal(ledger.send('quote', 'third').number, 'Q-0001-3');
  assert.equal(ledger.send('quote', draftQuote(ledger)).number, 'Q-0002');
});

test("another phone's different document becomes the next revision", () => {
  const ledger = openLedger();
  const id = draftQuote(ledger);
  const theirs = {...frozen(ledger, id), lines: [{...TILES, qty: 12}]};
  claim(ledger, id, 'Q-0001');
  const reply = claim(ledger, id, 'Q-0001', theirs);
  assert.equal(reply.number, 'Q-0001-2');
  assert.deepEqual(claim(ledger, id, 'Q-0001', theirs), reply);
  assert.equal(ledger.get('quote', id).total, 330);
  // Its totals said 330 as well: the lines are priced afresh.
  assert.equal(ledger.get('quote', reply.recordId).total, 360);
});

test('a sent quote outlives the removal of its job on another phone', () => {
  const ledger = openLedger();
  const id = draftQuote(ledger);
  const document = frozen(ledger, id);
  const {jobId} = ledger.get('quote', id);
  ledger.commit([{type: 'job', recordId: jobId, remove: true}]);
  assert.equal(claim(ledger, id, 'Q-0001', document).number, 'Q-0001');
  assert.equal(jobStatus(ledger.jobRecords(jobId)), 'quoted');
});

test('new details rewrite no sent document, and notes are never in one', () => {
  const ledger = openLedger();
  const jobId = ledger.addJob({notes: 'Secret'}, {notes: 'Secret'});
  const id = draftQuote(ledger, jobId);
  ledger.send('quote', id);
  const print = () =>
    quoteOrInvoicePrintable(ledger.recordIndex, 'quote', id, ledger.today);
  const before = JSON.stringify(print());
  ledger.change('business', 'business', {
    address: 'Moved',
    logoKey: 'new',
    vatRate: 5,
    currency: 'EUR',
  });
  ledger.change('customer', ledger.get('job', jobId).customerId, {name: 'New'});
  assert.equal(JSON.stringify(print()), before);
  assert.doesNotMatch(before, /Secret/);
});

test('the furthest active event gives the status, and each can be undone', () => {
  const ledger = openLedger();
  const jobId = ledger.addJob();
  const status = () => jobStatus(ledger.jobRecords(jobId));
  const quoteId = draftQuote(ledger, jobId);
  assert.equal(status(), 'enquiry');
  ledger.send('quote', quoteId);
  ledger.add('decision', {jobId, quoteId, outcome: 'declined'});
  assert.equal(status(), 'lost');
  ledger.add('decision', {jobId, quoteId, outcome: 'accepted'});
  assert.equal(status(), 'accepted');
  const started = ledger.add('move', {jobId, to: 'in_progress'});
  ledger.commit([
    revisionEdit('quote', ledger.get('quote', quoteId), 'second'),
  ]);
  ledger.send('quote', 'second');
  assert.equal(status(), 'in_progress');
  ledger.commit([undoEdit(ledger.get('move', started))]);
  assert.equal(status(), 'accepted');
  ledger.add('move', {jobId, to: 'lost'});
  assert.equal(status(), 'lost');
  ledger.send('quote', draftQuote(ledger, jobId));
  assert.equal(status(), 'quoted');
});

test('1,000 real lines are sent, but nothing too large for a phone to read back', () => {
  const ledger = openLedger();
  const lines = description =>
    Array.from({length: 1000}, (_, at) => ({
      ...TILES,
      id: `l${at}`,
      description,
    }));
  const recordId = draftQuote(ledger);
  const huge = lines('é'.repeat(1000)).slice(1);
  const edit = {type: 'quote', recordId, fields: {lines: huge}};
  assert.match(ledger.tryChange(edit).message, /more than 900 kB/);
  const document = {...frozen(ledger, recordId), lines: huge};
  assert.match(
    ledger.trySend({type: 'quote', recordId, document}).message,
    /more than 900 kB/,
  );
  const real = ledger.add('quote', {
    jobId: ledger.addJob(),
    lines: lines('Tile the wall. '.repeat(10)),
  });
  assert.equal(ledger.send('quote', real).number, 'Q-0001');
});
