import assert from 'node:assert/strict';
import {test} from 'node:test';

import {linesFrom} from '../documents/testing/bathroom.js';
import {revisionEdit} from '../quotes/index.js';
import {addAmounts} from './amounts.js';
import {paidAheadInWords} from './balances.js';
import {billsIn} from './bills.js';
import {creditEffectInWords} from './creditNotes.js';
import {jobAccountOf} from './jobAccount.js';
import {oneLine, openBilledJob} from './testing/billedJob.js';
import {takingBackInWords, variationsOn} from './variations.js';

const ORDER = {customerReference: 'PO 4471'};

const contractorJob = () =>
  openBilledJob({
    customer: {isContractor: true, cisRate: 20, reverseCharge: true},
    quote: {
      lines: linesFrom([
        ['Laying', 1, 'each', 2000],
        ['Tiles', 1, 'each', 1500, {category: 'material', cost: 1200}],
      ]),
    },
  });
const omit = job => job.variation(-338, {materialsCost: 253.5});

/** What is owed, the CIS withheld, and what is left to bill. */
const figuresOf = job => [
  job.takings().owed.sums[0].amount,
  addAmounts(billsIn(job.jobRecords().invoices).active.map(({left}) => left))
    .withheld,
  jobAccountOf(job.jobRecords()).unbilled.subtotal,
];

for (const [how, typed] of [
  ['worked out', {}],
  ['typed', {materialsCost: 1200}],
]) {
  test(`a revision keeps out an omission that was credited, with materials ${how}`, () => {
    const job = contractorJob();
    const final = job.final(typed);
    omit(job);
    assert.equal(job.excess().frozen.toPay, 321.1);
    const revision = job.revision(final, ORDER);
    assert.equal(revision.frozen.toPay, 3040);
    assert.deepEqual(figuresOf(job), [2718.9, 443.1, 0]);

    job.variation(100);
    assert.equal(job.revision(final).frozen.toPay, 3120);
    assert.deepEqual(figuresOf(job), [2798.9, 463.1, 0]);
  });
}

test('a revision names the credit notes that had been sent against it', () => {
  const job = contractorJob();
  const final = job.final();
  omit(job);
  job.excess();
  const revision = job.revision(final, ORDER);
  assert.equal(
    paidAheadInWords(job.jobRecords(), revision, revision.frozen),
    'After what has been credited, £2,718.90 is left to pay on it.',
  );
  job.credit(revision, 10);
  assert.equal(
    job.printable(revision).statements.at(-1),
    'Credit note CN-0001 still takes £321.10 off this invoice.',
  );
  assert.doesNotMatch(job.printable(final).statements.join(), /CN-/);
});

test('a revision keeps out an extra that a further invoice billed', () => {
  const job = contractorJob();
  const final = job.final();
  job.variation(200);
  job.final();
  const id = job.drafts.revision(final, ORDER);
  assert.equal(job.refusalOf(id), null);
  assert.equal(job.send(id).frozen.toPay, 3040);
  assert.deepEqual(figuresOf(job), [3200, 500, 0]);
});

test('a revision does not take off again a deposit whose cancellation was withdrawn', () => {
  const job = openBilledJob({quote: {lines: oneLine(1000)}});
  const deposit = job.early(10);
  job.final();
  const note = job.cancellation(deposit);
  job.variation(200);
  const further = job.final();
  job.revision(note, {portion: {basis: 'net', value: 0}});
  job.credit(further, 100, {lowersPrice: false});
  job.revision(further, ORDER);
  assert.deepEqual(figuresOf(job), [1440, 0, 0]);
});

test('a revision still takes in changes that swap labour for materials', () => {
  const job = contractorJob();
  const final = job.final();
  job.variation(-100);
  job.variation(100, {materialsCost: 100});
  job.revision(final);
  assert.deepEqual(figuresOf(job), [3060, 440, 0]);
});

test('an omission too large for the last invoice is left to a credit note', () => {
  const job = contractorJob();
  job.final();
  job.variation(100);
  const further = job.final();
  omit(job);
  assert.equal(job.revision(further, ORDER).subtotal, 100);
});

test('a stage keeps its amount when the job has grown, until its portion is changed', () => {
  const job = openBilledJob({quote: {lines: oneLine(1000)}});
  job.early(10);
  const stage = job.early(50);
  job.variation(200);
  assert.equal(job.revision(stage, ORDER).subtotal, 500);
  const portion = {basis: 'percent', value: 40};
  assert.equal(job.revision(stage, {portion}).subtotal, 480);
});

test('a revised quote names a reduction that was credited', () => {
  const job = openBilledJob({quote: {lines: oneLine(3500)}});
  job.credit(job.early(25), 120, {basis: 'gross'});
  const edit = revisionEdit(
    'quote',
    job.jobRecords().quotes[0],
    job.ledger.newId(),
  );
  job.ledger.commit([edit]);
  job.ledger.send('quote', edit.recordId);
  assert.match(
    job.printable({id: edit.recordId}, 'quote').statements.at(-1),
    /A reduction of £120\.00 has been credited already, and still comes off this total/,
  );
  assert.equal(jobAccountOf(job.jobRecords()).price.total, 4080);
});

test('an omission’s credit note and its taking back say which way the price goes', () => {
  const job = contractorJob();
  const final = job.final();
  const effectOf = id =>
    creditEffectInWords(job.jobRecords(), job.printable({id}).document);
  assert.match(
    effectOf(job.drafts.cancellation(final)),
    /keeps its agreed price/,
  );
  omit(job);
  assert.match(
    effectOf(job.drafts.excess()),
    /already lower.*billed over it\.$/,
  );
  job.variation(50);
  const [omission, extra] = variationsOn(job.jobRecords()).map(
    takingBackInWords,
  );
  assert.match(omission, /goes back on the job’s price/);
  assert.match(extra, /comes off the job’s price/);
});
