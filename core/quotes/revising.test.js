import assert from 'node:assert/strict';
import {test} from 'node:test';

import {earlyInvoiceFields} from '../billing/index.js';
import {nextStepOf} from '../jobs/index.js';
import {documentOf, quoteOrInvoicePrintable} from '../sending/index.js';
import {newQuoteFields, quoteCopyEdit, unansweredQuoteOf} from './drafts.js';
import {sentQuote} from './testing/sentQuote.js';

const CHANGES = {
  exclusions: 'Plumbing.',
  lines: [
    {id: 'line-0', qty: 18},
    {id: 'line-2', remove: true},
    {id: 'line-3', unitPrice: 140},
    {id: 'skip', description: 'Skip hire', unitPrice: 200},
  ],
};

const saidBy = ({ledger}, id) =>
  quoteOrInvoicePrintable(
    ledger.recordIndex,
    'quote',
    id,
    ledger.today,
  ).statements[1].split('\n');

test('a revision takes a suffix and says what changed', () => {
  const job = sentQuote();
  const id = job.revise(CHANGES);
  assert.equal(job.quote(id).number, 'Q-0001-2');
  assert.deepEqual(saidBy(job, id), [
    'This replaces Q-0001.',
    'Tile the walls: 17.20 m² to 18.00 m²',
    'Tank the shower walls: price £150.00 to £140.00',
    'Added: Skip hire',
    'Removed: Form and tile the niche',
    'Exclusions reworded',
    'Total £2,286.62 to £2,485.82',
  ]);
});

test('a revision that shows one total gives away no line price', () => {
  const job = sentQuote({quote: {detail: 'total'}});
  assert.deepEqual(saidBy(job, job.revise(CHANGES)), [
    'This replaces Q-0001.',
    'Exclusions reworded',
    'Total £2,286.62 to £2,485.82',
  ]);
});

test('a revision never mentions VAT to the customer of a trader who no longer charges it', () => {
  const job = sentQuote();
  job.ledger.change('business', 'business', {vatNumber: null, vatRate: 0});
  assert.doesNotMatch(saidBy(job, job.revise()).join(), /VAT/);
});

test('a sent quote keeps its figures after it is answered and revised', () => {
  const {ledger, quoteId, decide, revise} = sentQuote();
  const printed = () =>
    quoteOrInvoicePrintable(ledger.recordIndex, 'quote', quoteId, '2027-01-01');
  const before = printed();
  decide('accepted', {extraIds: ['heating']});
  revise(CHANGES);
  assert.deepEqual(printed().document, before.document);
  assert.deepEqual(
    printed()
      .totalRows.slice(0, 3)
      .map(({amount}) => amount),
    before.totalRows.map(({amount}) => amount),
  );
});

test('a copy on another job is a fresh draft whose extras replace its own lines', () => {
  const {ledger, quote, revise} = sentQuote();
  const edit = quoteCopyEdit(
    ledger.recordIndex,
    quote(revise()),
    ledger.addJob(),
    ledger.newId,
  );
  ledger.commit([edit]);
  const copy = quote(edit.recordId);
  const named = words =>
    copy.lines.find(line => line.description.startsWith(words));
  assert.equal(
    documentOf(ledger.recordIndex, 'quote', copy, ledger.today).total,
    2286.62,
  );
  assert.deepEqual(named('Marble').replaces, [named('Floor tiles').id]);
  assert.equal(ledger.send('quote', copy.id).number, 'Q-0002');
});

test('a new quote starts with the choices of the last, and none of its words', () => {
  const {ledger} = sentQuote({quote: {detail: 'rooms'}});
  assert.deepEqual(newQuoteFields(ledger.recordIndex, 'job', 'mm'), {
    lengthUnit: 'mm',
    jobId: 'job',
    detail: 'rooms',
    depositPercent: 25,
  });
});

test('a quote is there to be billed from until it is answered, expired or not', () => {
  const {jobRecords, quoteId, decide} = sentQuote();
  assert.equal(unansweredQuoteOf(jobRecords(), '2030-01-01').id, quoteId);
  decide('declined');
  assert.equal(unansweredQuoteOf(jobRecords(), '2030-01-01'), null);
});

test('a revision after the deposit asks for no second one, and waits for its answer', () => {
  const {ledger, jobRecords, quote, decide, revise} = sentQuote();
  decide('accepted');
  ledger.send(
    'invoice',
    ledger.add('invoice', earlyInvoiceFields(jobRecords())),
  );
  const id = revise({scope: 'The hall too.'});
  assert.equal(quote(id).frozen.depositPercent, 0);
  assert.equal(newQuoteFields(ledger.recordIndex, 'job').depositPercent, 25);
  assert.equal(unansweredQuoteOf(jobRecords(), ledger.today).id, id);
  assert.equal(nextStepOf(jobRecords(), ledger.today).id, id);
});

test('a revision gives its total with the agreed extras, and does not seem to waive the deposit', () => {
  const {ledger, jobRecords, decide, revise} = sentQuote();
  decide('accepted', {extraIds: ['heating']});
  const early = revise({lines: [{id: 'line-3', unitPrice: 140}]});
  ledger.send(
    'invoice',
    ledger.add('invoice', earlyInvoiceFields(jobRecords())),
  );
  const late = revise();
  const noteOn = id =>
    quoteOrInvoicePrintable(
      ledger.recordIndex,
      'quote',
      id,
      ledger.today,
    ).statements.at(-1);
  assert.match(noteOn(early), /already chosen, it comes to £2,658\.62$/);
  assert.match(noteOn(late), /£2,670\.62\nWhat has been invoiced counts/);
  assert.doesNotMatch(noteOn(late), /Deposit/);
});
