import assert from 'node:assert/strict';
import {test} from 'node:test';

import {BATHROOM_QUOTE} from '../documents/testing/bathroom.js';
import {balanceOn} from './balances.js';
import {jobAccountOf} from './jobAccount.js';
import {invoicesToCheckOn} from './takings.js';
import {oneLine, openBilledJob, totalsOf} from './testing/billedJob.js';

const open = () => openBilledJob({quote: {lines: oneLine(275)}});
const owedOn = job => job.takings().owed.sums[0]?.amount ?? 0;
const toCheckOn = job =>
  invoicesToCheckOn(job.jobRecords()).map(({number}) => number);

test('a sent invoice is locked, and its revision replaces it and keeps its payments', () => {
  const job = open();
  const first = job.final();
  job.pay(first, 100);
  const edit = {type: 'invoice', recordId: first.id};
  assert.equal(
    job.ledger.tryChange({...edit, fields: {vatRate: 5}}).status,
    409,
  );
  assert.equal(job.ledger.tryChange({...edit, remove: true}).status, 409);
  const second = job.revision(first, {lines: oneLine(250)});
  assert.equal(second.number, 'INV-0001-2');
  assert.deepEqual(
    [job.status(first), job.status(second)],
    ['replaced', 'part_paid'],
  );
  assert.equal(owedOn(job), 200);
  assert.deepEqual(job.printable(second).statements, [
    'This replaces INV-0001.',
  ]);
});

test('a credit note that lowers the price leaves nothing to bill again', () => {
  const job = open();
  const invoice = job.final();
  const note = job.credit(invoice, 30, {basis: 'gross'});
  assert.deepEqual([note.number, ...totalsOf(note)], ['CN-0001', 25, 5, 30]);
  assert.ok(job.printable(note).facts.some(({value}) => value === 'INV-0001'));
  const {price, unbilled} = jobAccountOf(job.jobRecords());
  assert.deepEqual([price.total, unbilled.total], [300, 0]);
  job.pay(invoice, 300);
  assert.equal(job.jobStatus(), 'paid');
});

test('a reduction on the deposit is not billed back by the final invoice', () => {
  const job = open();
  job.credit(job.early(100, 'net'), 25);
  assert.equal(job.final().subtotal, 175);
  assert.equal(owedOn(job), 300);
});

test('cancelled billing is billed again with nothing retyped, and its payments follow', () => {
  const job = openBilledJob({quote: BATHROOM_QUOTE});
  job.pay(job.early(), 571.66);
  job.variation(120);
  const wrong = job.final();
  job.pay(wrong, 1000);
  assert.deepEqual(
    totalsOf(job.cancellation(wrong)),
    [1549.14, 309.82, 1858.96],
  );
  assert.deepEqual(
    [job.status(wrong), job.jobStatus()],
    ['credited', 'accepted'],
  );
  assert.equal(balanceOn(job.jobRecords(), wrong).credit, 1000);
  const right = job.final();
  assert.deepEqual([right.total, job.outstanding(right)], [1858.96, 858.96]);
  assert.equal(job.takings().credit.count, 0);
});

test('a credit note sent by mistake is withdrawn by revising it to nothing', () => {
  const job = open();
  const note = job.credit(job.final(), 75);
  const withdrawal = job.revision(note, {portion: {basis: 'net', value: 0}});
  assert.equal(withdrawal.number, 'CN-0001-2');
  assert.deepEqual(job.printable(withdrawal).statements, [
    'This withdraws CN-0001.',
  ]);
  assert.equal(owedOn(job), 330);
});

for (const kept of ['first', 'second']) {
  test(`of two phones’ final invoices one counts, and the ${kept} can be kept`, () => {
    const job = open();
    const sync = job.sendOffline(job.drafts.final({lines: oneLine(300)}));
    const first = job.final();
    const second = sync();
    job.pay(second, 100);
    assert.deepEqual(
      [job.status(second), toCheckOn(job)],
      ['double', ['INV-0002']],
    );
    assert.equal(owedOn(job), 230);

    job.cancellation(kept === 'first' ? second : first);
    assert.deepEqual(toCheckOn(job), []);
    assert.equal(owedOn(job), kept === 'first' ? 230 : 260);
    assert.equal(jobAccountOf(job.jobRecords()).unbilled.total, 0);
  });
}

test('a deposit that the final invoice never saw is left out until a revision takes it off', () => {
  const job = open();
  const sync = job.sendOffline(job.drafts.final());
  const deposit = job.early(20);
  const final = sync();
  assert.deepEqual([job.status(deposit), owedOn(job)], ['double', 330]);
  assert.equal(job.revision(final).total, 264);
  assert.deepEqual([job.status(deposit), owedOn(job)], ['sent', 330]);
});

test('the same deposit or credit note from two phones counts once', () => {
  const job = open();
  const syncDeposit = job.sendOffline(job.drafts.early(20));
  const deposit = job.early(20);
  assert.equal(job.status(syncDeposit()), 'double');
  assert.equal(owedOn(job), 66);

  const syncNote = job.sendOffline(job.drafts.credit(deposit, 40));
  job.credit(deposit, 40);
  assert.equal(job.status(syncNote()), 'double');
  assert.equal(owedOn(job), 18);
});

test('a send that is repeated takes no second number', () => {
  const job = openBilledJob({quote: BATHROOM_QUOTE});
  job.early();
  job.variation(120);
  const sync = job.sendOffline(job.drafts.final());
  assert.deepEqual([sync().number, sync().number], ['INV-0002', 'INV-0002']);
  assert.equal(job.ledger.get('business', 'business').nextInvoiceNo, 3);
});
