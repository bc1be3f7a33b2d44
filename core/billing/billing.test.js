import assert from 'node:assert/strict';
import {test} from 'node:test';

import {documentHtml} from '../documents/index.js';
import {BATHROOM_QUOTE, linesFrom} from '../documents/testing/bathroom.js';
import {nextStepOf} from '../jobs/index.js';
import {counterProblemOn} from '../sending/index.js';
import {agreedLinesFields} from './drafts.js';
import {variationProblems} from './invoiceChecks.js';
import {jobAccountOf} from './jobAccount.js';
import {oneLine, openBilledJob, totalsOf} from './testing/billedJob.js';

const rowsOf = ({totalRows}) =>
  totalRows.map(({label, amount}) => [label, amount]);

test('an invoice matches the accepted quote, with its discount and chosen extras', () => {
  const job = openBilledJob();
  const {ledger, jobId} = job;
  const lines = linesFrom([
    ['Ceramic', 1, 'each', 110],
    ['Porcelain', 1, 'each', 150, {optional: true, replaces: ['line-0']}],
    ['Sealing', 1, 'each', 40, {optional: true}],
  ]);
  const quoteId = ledger.add('quote', {
    jobId,
    lines,
    discount: {kind: 'amount', value: 10},
  });
  ledger.send('quote', quoteId);
  ledger.add('decision', {
    jobId,
    quoteId,
    outcome: 'accepted',
    extraIds: ['line-1'],
  });
  const invoice = job.final();
  assert.deepEqual(
    invoice.lines.map(line => line.description),
    ['Porcelain'],
  );
  assert.deepEqual(totalsOf(invoice), [140, 28, 168]);
  assert.equal(job.jobStatus(), 'invoiced');
});

test('a deposit and the final invoice add up to the bathroom, VAT included', () => {
  const job = openBilledJob({quote: BATHROOM_QUOTE});
  const deposit = job.early();
  assert.deepEqual(totalsOf(deposit), [476.38, 95.28, 571.66]);
  job.pay(deposit, 571.66);
  assert.equal(job.jobStatus(), 'accepted');
  job.variation(120);
  assert.deepEqual(
    totalsOf(jobAccountOf(job.jobRecords()).price),
    [2025.52, 405.1, 2430.62],
  );
  const final = job.final();
  assert.deepEqual(totalsOf(final), [1549.14, 309.82, 1858.96]);
  job.pay(final, 1858.96);
  assert.equal(job.jobStatus(), 'paid');
});

test('a percentage discount does not come off a change agreed later', () => {
  const job = openBilledJob({
    quote: {lines: oneLine(1000), discount: {kind: 'percent', value: 10}},
  });
  job.variation(120);
  job.variation(-20);
  job.undo(job.variation(999));
  assert.deepEqual(rowsOf(job.printable(job.final())), [
    ['Before discount', 1100],
    ['Discount', -100],
    ['Subtotal', 1000],
    ['VAT 20 %', 200],
    ['Total', 1200],
  ]);
});

test('an amount with VAT is billed to the penny, and the last stage takes the rest of the VAT', () => {
  const job = openBilledJob({quote: {lines: oneLine(100.06)}});
  // No net amount comes to £50.01 with its own 20 %.
  assert.deepEqual(totalsOf(job.early(50.01, 'gross')), [41.68, 8.33, 50.01]);
  assert.deepEqual(totalsOf(job.early(29.19, 'net')), [29.19, 5.84, 35.03]);
  job.early(29.19, 'net');
  assert.deepEqual(totalsOf(job.final()), [0, 0, 0]);
});

test('a change after the final invoice is billed by another, or credited', () => {
  const job = openBilledJob({quote: {lines: oneLine(275)}});
  job.pay(job.final(), 330);
  job.variation(50);
  assert.equal(job.jobStatus(), 'invoiced');
  assert.equal(
    nextStepOf(job.jobRecords(), job.ledger.today).action,
    'createInvoice',
  );
  const further = job.final();
  assert.deepEqual([further.total, job.status(further)], [60, 'sent']);
  job.variation(-30);
  assert.equal(jobAccountOf(job.jobRecords()).unbilled.total, -36);
  job.credit(further, 30, {lowersPrice: false});
  assert.equal(job.outstanding(further), 24);
  assert.equal(jobAccountOf(job.jobRecords()).unbilled.total, 0);
});

test('an invoice takes the accepted quote’s rate and currency until the tiler changes the rate', () => {
  const job = openBilledJob({job: {vatRate: 5}, quote: {lines: oneLine(100)}});
  job.ledger.change('business', 'business', {currency: 'EUR', vatRate: 23});
  job.ledger.change('job', job.jobId, {vatRate: null});
  const deposit = job.early(50);
  assert.deepEqual([deposit.vat, deposit.frozen.currency], [2.5, 'GBP']);
  assert.deepEqual(totalsOf(job.final({vatRate: 20})), [50, 10, 60]);
});

test('a rate chosen on the deposit holds for the rest of the job', () => {
  const job = openBilledJob({quote: {lines: oneLine(100)}});
  const id = job.drafts.early(50);
  job.ledger.change('invoice', id, {vatRate: 5});
  job.send(id);
  assert.equal(jobAccountOf(job.jobRecords()).unbilled.total, 52.5);
  assert.equal(job.final().total, 52.5);
});

test('a draft catches up with a quote that was accepted after it', () => {
  const job = openBilledJob({quote: {lines: oneLine(100)}});
  const id = job.drafts.final();
  job.acceptRevision({lines: oneLine(150)});
  assert.equal(job.queryOn('invoice', id), 'Bill less than was agreed?');
  job.ledger.change(
    'invoice',
    id,
    agreedLinesFields(job.jobRecords(), job.get(id)),
  );
  assert.equal(job.send(id).total, 180);
});

test('what cannot be billed is refused in words, and the draft is kept', () => {
  const job = openBilledJob({quote: {lines: oneLine(100)}});
  const refuses = (id, words) => {
    const {status, message} = job.ledger.trySend({
      type: 'invoice',
      recordId: id,
    });
    assert.equal(status, 400);
    assert.match(message, words);
    assert.equal(job.get(id).number, undefined);
  };
  refuses(job.draft({}), /Add a line/);
  refuses(job.draft({lines: oneLine(-5)}), /less than nothing/);
  refuses(job.drafts.final({dueOn: '2026-09-30'}), /due date cannot be before/);
  refuses(job.drafts.final({suppliedOn: '0026-10-01'}), /Check the year/);
  refuses(job.drafts.early(0), /above zero/);
  refuses(job.drafts.early(101), /more than the £120.00 that there is to bill/);
  refuses(
    job.draft({kind: 'credit', lines: oneLine(5)}),
    /must name a sent invoice/,
  );
  const deposit = job.early(60);
  refuses(
    job.drafts.final({lines: oneLine(50)}),
    /£60.00 before VAT has been billed already/,
  );
  refuses(
    job.drafts.credit(deposit, 60.01),
    /more than the £60.00 before VAT that there is to credit/,
  );
  const final = job.final();
  refuses(job.drafts.early(1), /nothing more can be billed early/);
  refuses(
    job.drafts.revision(deposit, {portion: {basis: 'net', value: 10}}),
    /INV-0002 already takes INV-0001 off/,
  );
  job.credit(final, 30);
  refuses(
    job.drafts.revision(final, {lines: oneLine(70)}),
    /£30.00 before VAT has been credited/,
  );
  assert.match(
    variationProblems(
      job.jobRecords(),
      {isOmission: true, price: 71, agreedOn: '2026-10-01'},
      '2026-10-01',
    ).price,
    /more than the whole job/,
  );
});

test('billing more than was agreed, twice over or for nothing gets a warning first', () => {
  const job = openBilledJob({quote: {lines: oneLine(100)}});
  const titleFor = id => job.queryOn('invoice', id);
  const waiting = job.drafts.final();
  assert.equal(titleFor(waiting), undefined);
  assert.match(
    titleFor(job.drafts.final({lines: oneLine(101)})),
    /more than was agreed/,
  );
  const unquoted = openBilledJob();
  assert.match(
    unquoted.queryOn('invoice', unquoted.draft({lines: oneLine(0)})),
    /for nothing/,
  );
  job.final();
  assert.match(titleFor(waiting), /second final/);
});

test('numbers start where they are set, each series apart, and never go back', () => {
  const job = openBilledJob({business: {nextInvoiceNo: 412, nextCreditNo: 7}});
  const invoice = job.send(job.draft({lines: oneLine(275)}));
  assert.deepEqual(
    [invoice.number, job.credit(invoice, 5).number],
    ['INV-0412', 'CN-0007'],
  );
  const business = job.ledger.get('business', 'business');
  assert.equal(counterProblemOn(business, {nextInvoiceNo: 413}), null);
  assert.match(
    counterProblemOn(business, {nextInvoiceNo: 412}).message,
    /INV-0412 has been sent/,
  );
});

test('new details never rewrite a sent invoice', () => {
  const job = openBilledJob({quote: BATHROOM_QUOTE});
  job.early();
  const final = job.final();
  const before = documentHtml(job.printable(final));
  job.ledger.change('business', 'business', {
    address: 'Elsewhere',
    logoKey: 'new',
    vatRate: 5,
    currency: 'EUR',
  });
  job.ledger.change('customer', job.jobRecords().job.customerId, {
    isContractor: true,
  });
  job.variation(120);
  job.pay(final, 100);
  assert.equal(documentHtml(job.printable(final)), before);
});

test('an invoice’s lines are rounded one by one, and VAT follows the discount', () => {
  const job = openBilledJob();
  const lines = linesFrom(Array(3).fill(['Tiling', 1.15, 'm2', 42.5]));
  const invoice = job.send(job.draft({lines}));
  assert.deepEqual(
    [invoice.lines[0].lineTotal, invoice.subtotal],
    [48.88, 146.64],
  );
  const other = openBilledJob();
  const discount = {kind: 'amount', value: 10};
  assert.deepEqual(
    totalsOf(other.send(other.draft({lines: oneLine(110), discount}))),
    [100, 20, 120],
  );
});
