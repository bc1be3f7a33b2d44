import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';

import {earlyInvoiceFields} from '../billing/index.js';
import {openLedger} from '../testing/ledger.js';
import {countByStatus, overdueInvoicesIn} from './jobList.js';
import {jobStatus} from './jobStatus.js';
import {mayDeleteJob, movesOpenTo, takeBackEdits} from './moves.js';
import {nextStepOf} from './nextStep.js';

const lines = [{id: 'a', description: 'Tiling', qty: 11, unitPrice: 25}];
const points = [
  {x: 0, y: 0},
  {x: 2, y: 0},
  {x: 2, y: 2},
];

const openJob = () => {
  const ledger = openLedger();
  const jobId = ledger.addJob({}, {address: '1 Example Road'});
  const add = (type, fields) => ledger.add(type, {jobId, ...fields});
  const jobRecords = () => ledger.jobRecords(jobId);
  return {
    ledger,
    add,
    jobRecords,
    status: () => jobStatus(jobRecords()),
    next: (today = ledger.today) => nextStepOf(jobRecords(), today),
    takeBack: () => ledger.commit(takeBackEdits(jobRecords())),
    send: type => {
      const id = add(type, {lines});
      ledger.send(type, id);
      return id;
    },
  };
};

test('each step leads to the next, from the tape to the payment', () => {
  const {ledger, add, next, send, takeBack} = openJob();
  const expectNext = (...expected) => {
    const {stage, action, id} = next();
    assert.deepEqual([stage, action, id].slice(0, expected.length), expected);
  };
  expectNext(0, 'measure');
  const areaId = add('area', {name: 'Floor', points});
  expectNext(1, 'price', areaId);
  const quoteId = add('quote', {lines});
  expectNext(1, 'openQuote', quoteId);
  ledger.send('quote', quoteId);
  assert.equal(next().hint, 'Q-0001 is valid until 31 Oct 2026.');
  assert.equal(next('2026-11-01').label, 'Open the expired quote');
  add('decision', {quoteId, outcome: 'accepted'});
  expectNext(2, 'start');
  add('move', {to: 'in_progress'});
  expectNext(2, 'complete');
  add('move', {to: 'complete'});
  expectNext(3, 'createInvoice');
  const invoiceId = send('invoice');
  expectNext(4, 'openInvoice', invoiceId);
  assert.equal(next('2026-10-16').hint, 'INV-0001 was due on 15 Oct 2026.');
  add('payment', {invoiceId, amount: 330, paidOn: ledger.today});
  expectNext(5, null);
  takeBack();
  expectNext(4, 'openInvoice', invoiceId);
});

test('moves are taken back one by one, even when two phones made the same one', () => {
  const {add, send, status, takeBack, jobRecords} = openJob();
  const quoteId = send('quote');
  for (const phone of ['first', 'second']) {
    add('decision', {quoteId, outcome: 'accepted', by: phone});
    add('move', {to: 'in_progress'});
    add('move', {to: 'complete'});
  }
  for (const before of ['in_progress', 'accepted', 'quoted']) {
    takeBack();
    assert.equal(status(), before);
  }
  assert.deepEqual(takeBackEdits(jobRecords()), []);
  assert.equal(mayDeleteJob(jobRecords()), false);
});

test('a lost job is quoted again, and only its latest loss is taken back', () => {
  const {add, send, status, next, takeBack, jobRecords} = openJob();
  const first = send('quote');
  add('move', {to: 'lost'});
  assert.deepEqual([next().action, next().id], ['quoteAgain', first]);
  const quoteId = send('quote');
  assert.equal(status(), 'quoted');
  add('decision', {quoteId, outcome: 'declined'});
  assert.equal(status(), 'lost');
  takeBack();
  assert.equal(status(), 'quoted');
  assert.equal(jobRecords().undos.length, 1);
});

test('Home counts an overdue invoice, part paid or not', () => {
  const {ledger, add, send, jobRecords} = openJob();
  const chased = today =>
    overdueInvoicesIn(ledger.recordIndex, today).map(({number}) => number);
  const invoiceId = send('invoice');
  add('payment', {invoiceId, amount: 100, paidOn: ledger.today});
  assert.deepEqual(chased('2026-10-15'), []);
  assert.deepEqual(chased('2026-10-16'), ['INV-0001']);
  assert.equal(countByStatus([jobRecords()]).invoiced, 1);
});

test('after any history, a move takes effect, can be taken back, and leaves a next step', () => {
  const acts = ['quote', 'accepted', 'declined', 'back', 0, 1, 2];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...acts), {maxLength: 14}), run => {
      const {add, send, status, next, takeBack, jobRecords} = openJob();
      let quoteId = null;
      for (const act of run) {
        const to = movesOpenTo(jobRecords())[act];
        if (to) {
          const before = status();
          add('move', {to});
          assert.equal(status(), to);
          takeBack();
          assert.equal(status(), before);
          add('move', {to});
        } else if (act === 'quote') {
          quoteId = send('quote');
        } else if (act === 'back') {
          takeBack();
        } else if (quoteId && typeof act === 'string') {
          add('decision', {quoteId, outcome: act});
        }
        assert.ok(next().label);
        const isHeld = ['enquiry', 'quoted'].includes(status());
        assert.equal(takeBackEdits(jobRecords()).length === 0, isHeld);
      }
    }),
    {seed: 6, numRuns: 200},
  );
});

test('a deposit that the quote asks for is billed before the work starts', () => {
  const {ledger, add, next, jobRecords} = openJob();
  const quoteId = add('quote', {lines, depositPercent: 25});
  ledger.send('quote', quoteId);
  add('decision', {quoteId, outcome: 'accepted'});
  assert.equal(next().action, 'billDeposit');
  const invoiceId = add('invoice', earlyInvoiceFields(jobRecords()));
  assert.deepEqual([next().action, next().id], ['openInvoice', invoiceId]);
  ledger.send('invoice', invoiceId);
  assert.equal(next().hint, 'The deposit on INV-0001 is still owed.');
  add('payment', {invoiceId, amount: 82.5, paidOn: ledger.today});
  assert.deepEqual(
    [next().action, next().hint],
    ['start', 'The customer has said yes.'],
  );
});

test('a remeasure or a withdrawal leads back to the quote', () => {
  const {ledger, add, next} = openJob();
  const areaId = add('area', {name: 'Floor', points});
  const source = {kind: 'area', areaId, zoneId: 'main'};
  const quoteId = add('quote', {lines: [{...lines[0], source}]});
  ledger.send('quote', quoteId);
  assert.equal(next().label, 'Record the answer');
  ledger.change('area', areaId, {points: [...points, {x: 0, y: 2}]});
  assert.equal(next().hint, 'Remeasured since Q-0001 was sent.');
  add('decision', {quoteId, outcome: 'withdrawn'});
  assert.equal(next().action, 'quoteAgain');
});
