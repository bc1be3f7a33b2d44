// A slip and its correction leave the job at the price that was agreed.
import assert from 'node:assert/strict';
import {test} from 'node:test';

import {linesFrom} from '../documents/testing/bathroom.js';
import {billingOffersOn, nextStepOf} from '../jobs/index.js';
import {quoteStatus, shoppingListOf} from '../quotes/index.js';
import {documentOf, messageFor, reminderFor} from '../sending/index.js';
import {creditEffectInWords} from './creditNotes.js';
import {
  jobAccountOf,
  priceVariationsOn,
  unbilledVariationsOn,
} from './jobAccount.js';
import {oneLine, openBilledJob} from './testing/billedJob.js';

const NO_VAT = {vatNumber: null, vatRate: 0};
const tiles = qty => linesFrom([['Tiles', qty, 'box', 50]]);
const priceOf = job => jobAccountOf(job.jobRecords()).price.total;
const nextOn = job => nextStepOf(job.jobRecords(), job.ledger.today);

test('an invoice mistyped as 100 asks, and its difference goes when it is cancelled', () => {
  const job = openBilledJob({quote: {lines: tiles(10)}});
  const id = job.drafts.final({lines: tiles(100)});
  assert.equal(job.queryOn('invoice', id), 'Bill more than was agreed?');
  const wrong = job.send(id);
  assert.deepEqual(
    priceVariationsOn(job.jobRecords()).map(({amount}) => amount),
    [4500],
  );
  job.cancellation(wrong);
  assert.deepEqual(
    [priceOf(job), priceVariationsOn(job.jobRecords())],
    [600, []],
  );
  assert.equal(job.final().total, 600);
});

test('a line removed by mistake asks, and revising to the agreed amount does not', () => {
  const lines = linesFrom([
    ['Tiles', 10, 'box', 50],
    ['Laying', 1, 'each', 300],
  ]);
  const job = openBilledJob({quote: {lines}});
  const id = job.drafts.final({lines: [lines[0]]});
  assert.equal(job.queryOn('invoice', id), 'Bill less than was agreed?');
  const revision = job.drafts.revision(job.send(id), {lines});
  assert.equal(job.queryOn('invoice', revision), undefined);
  assert.deepEqual([job.send(revision).total, priceOf(job)], [960, 960]);
});

test('a difference that was meant stays in the price, until a revised quote restates it', () => {
  const job = openBilledJob({business: NO_VAT, quote: {lines: tiles(10)}});
  job.final({lines: tiles(12)});
  job.variation(40);
  assert.deepEqual([job.final().total, priceOf(job)], [40, 640]);
  job.acceptRevision({lines: tiles(11)});
  assert.equal(priceOf(job), 590);
  assert.equal(job.excess().total, 50);
});

test('cancelling leaves the price to bill again, and letting them off the whole invoice asks', () => {
  const job = openBilledJob({quote: {lines: tiles(10)}});
  job.cancellation(job.early(25));
  const final = job.final();
  assert.equal(
    job.queryOn('invoice', job.drafts.credit(final, 500)),
    'Let them off the whole invoice?',
  );
  job.cancellation(final);
  assert.deepEqual(
    [priceOf(job), job.jobStatus(), billingOffersOn(job.jobRecords()).final],
    [600, 'accepted', true],
  );
  job.credit(job.final(), 500);
  assert.equal(nextOn(job).hint, 'There is nothing to pay.');
});

test('a lower price outlives the cancelling of its invoice', () => {
  const job = openBilledJob({business: NO_VAT, quote: {lines: tiles(10)}});
  const wrong = job.final({lines: tiles(100)});
  job.credit(wrong, 20);
  job.cancellation(wrong);
  assert.deepEqual(
    [priceOf(job), job.jobStatus(), job.final().total],
    [480, 'accepted', 480],
  );
});

test('a new quote on an accepted job adds to it, and each is replaced only by its own revision', () => {
  const job = openBilledJob({
    quote: {lines: oneLine(2100), depositPercent: 10},
  });
  const more = job.accept({
    lines: oneLine(150),
    discount: {kind: 'percent', value: 0},
  });
  const statuses = () =>
    job
      .jobRecords()
      .quotes.map(quote =>
        quoteStatus(job.jobRecords(), quote, job.ledger.today),
      );
  assert.deepEqual(
    [priceOf(job), statuses()],
    [2700, ['accepted', 'accepted']],
  );
  assert.deepEqual(job.printable(more, 'quote').statements, [
    'This is for more work, on top of Q-0001.',
  ]);
  assert.equal(job.printable({id: job.drafts.early()}).document.total, 252);

  job.acceptRevision({lines: oneLine(2000)});
  job.accept({lines: oneLine(100), revisionOf: more.id});
  assert.deepEqual(statuses(), [
    'replaced',
    'replaced',
    'accepted',
    'accepted',
  ]);
  const final = job.final();
  assert.deepEqual(
    [final.lines.length, final.total, priceOf(job)],
    [2, 2520, 2520],
  );
});

test('quotes that were open together are alternatives, and a lost job starts afresh', () => {
  const job = openBilledJob({business: NO_VAT});
  const [first, second] = [100, 200].map(price =>
    job.sendQuote({lines: oneLine(price)}),
  );
  job.acceptSent(first);
  assert.equal(
    quoteStatus(job.jobRecords(), second, job.ledger.today),
    'replaced',
  );
  job.acceptSent(second);
  assert.equal(priceOf(job), 200);
  job.ledger.add('move', {jobId: job.jobId, to: 'lost'});
  job.accept({lines: oneLine(150)});
  assert.equal(priceOf(job), 150);
});

test('more work joins the shopping list', () => {
  const boxes = qty =>
    linesFrom([['Tiles', qty, 'box', 50, {category: 'material'}]]);
  const job = openBilledJob({quote: {lines: boxes(10)}});
  job.accept({lines: boxes(2)});
  const {items} = shoppingListOf(job.jobRecords(), new Map());
  assert.deepEqual(
    items.map(({qty}) => qty),
    [12],
  );
});

test('a quote for more work is in the job’s currency', () => {
  const job = openBilledJob({quote: {lines: oneLine(100)}});
  job.ledger.change('business', 'business', {currency: 'EUR'});
  assert.equal(job.accept({lines: oneLine(50)}).frozen.currency, 'GBP');
});

for (const [how, credit] of [
  ['by name', (job, final, omission) => job.excess(omission)],
  ['by amount', (job, final) => job.credit(final, 50, {lowersPrice: false})],
]) {
  test(`with £80 and £50 omitted and the £50 credited ${how}, a revision leaves £870 to pay`, () => {
    const job = openBilledJob({
      business: NO_VAT,
      quote: {lines: oneLine(1000)},
    });
    const final = job.final();
    job.variation(-80);
    assert.equal(credit(job, final, job.variation(-50)).total, 50);
    const revision = job.revision(final);
    assert.deepEqual([job.outstanding(revision), priceOf(job)], [870, 870]);
    assert.deepEqual(unbilledVariationsOn(job.jobRecords()), []);
  });
}

test('a draft credit for the difference follows the job', () => {
  const job = openBilledJob({business: NO_VAT, quote: {lines: oneLine(1000)}});
  const final = job.final();
  job.variation(-80, {description: 'Skirting'});
  const id = job.drafts.excess();
  job.variation(-50, {description: 'Sill'});
  const {total, lines} = job.printable({id}).document;
  assert.deepEqual(
    [total, lines[0].description],
    [130, 'Omitted: Skirting; Omitted: Sill'],
  );
  job.revision(final);
  assert.match(job.refusalOf(id), /not needed/);
});

test('revising an overdue invoice keeps its due date', () => {
  const job = openBilledJob({quote: {lines: oneLine(500)}});
  const final = job.final();
  job.ledger.today = '2026-11-11';
  const revision = job.revision(final);
  assert.deepEqual(
    [revision.dueAt, job.status(revision)],
    ['2026-10-15', 'overdue'],
  );
  assert.equal(job.revision(final, {dueOn: '2026-10-20'}).dueAt, '2026-10-20');
});

test('a job that was billed and paid up front is paid once it is complete', () => {
  const job = openBilledJob({
    quote: {lines: oneLine(500), depositPercent: 100},
  });
  job.pay(job.early(), 600);
  assert.deepEqual(
    [nextOn(job).action, billingOffersOn(job.jobRecords()).final],
    ['start', false],
  );
  job.ledger.add('move', {jobId: job.jobId, to: 'complete'});
  assert.deepEqual(
    [job.jobStatus(), nextOn(job).hint],
    ['paid', 'Paid in full.'],
  );
});

test('materials that cost more than the invoice get a warning', () => {
  const job = openBilledJob({
    customer: {isContractor: true},
    quote: {lines: oneLine(500)},
  });
  assert.match(
    job.queryOn('invoice', job.drafts.final({materialsCost: 5000})),
    /materials cost more/,
  );
});

test('a UK VAT invoice in euros gives its VAT in pounds, and so does its credit note', () => {
  const job = openBilledJob({
    business: {currency: 'EUR'},
    quote: {lines: oneLine(500)},
  });
  assert.match(job.queryOn('invoice', job.drafts.final()), /no VAT in pounds/);
  const final = job.final({exchangeRate: 0.8634});
  assert.deepEqual(job.printable(final).statements, [
    'The VAT in sterling is £86.34, at £0.8634 to 1 EUR.',
  ]);
  assert.match(job.printable(job.credit(final, 50)).statements[0], /£8\.63,/);
  const irish = openBilledJob({
    business: {currency: 'EUR', vatNumber: 'IE1234567T'},
    quote: {lines: oneLine(500)},
  });
  assert.equal(irish.queryOn('invoice', irish.drafts.final()), undefined);
});

const messageOf = ({ledger}, {id}) =>
  messageFor(ledger.recordIndex, 'invoice', id, ledger.today).message;

test('a correction’s message says what it replaces or cancels, and that a past due date has passed', () => {
  const job = openBilledJob({quote: {lines: tiles(10)}});
  const first = job.final();
  assert.match(messageOf(job, first), /£600\.00 and is due by/);
  job.ledger.today = '2027-01-01';
  const revision = job.revision(first);
  assert.match(
    messageOf(job, revision),
    /£600\.00 and was due on .* 2026\.\n\nThis replaces INV-0001\.\n/,
  );
  assert.match(
    messageOf(job, job.cancellation(revision)),
    /for £600\.00\.\n\nIt cancels INV-0001-2\.\n/,
  );
});

test('a withdrawn credit note says so, and is not named among an invoice’s credits', () => {
  const job = openBilledJob({business: NO_VAT, quote: {lines: tiles(10)}});
  const invoice = job.final();
  job.credit(invoice, 20);
  const id = job.drafts.revision(job.credit(invoice, 30), {
    portion: {basis: 'net', value: 0},
  });
  const draft = documentOf(
    job.ledger.recordIndex,
    'invoice',
    job.get(id),
    job.ledger.today,
  );
  assert.match(creditEffectInWords(job.jobRecords(), draft), /^This withdraws/);
  const withdrawal = job.send(id);
  assert.match(messageOf(job, withdrawal), /This withdraws CN-0002\./);
  const {recordIndex, today} = job.ledger;
  assert.match(
    reminderFor(recordIndex, 'invoice', invoice.id, today).message,
    /£20\.00 has been credited \(CN-0001\)\. £480\.00 is still to pay/,
  );
});
