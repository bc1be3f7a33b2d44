// What a send refuses and what it lets pass, whoever froze the document.
import assert from 'node:assert/strict';
import {test} from 'node:test';

import {oneLine, openBilledJob} from '../billing/testing/billedJob.js';
import {draftFieldsOf} from '../quotes/index.js';
import {freezeDraft} from './freezing.js';

const draftQuote = lines => {
  const {ledger, jobId} = openBilledJob();
  return {ledger, jobId, recordId: ledger.add('quote', {jobId, lines})};
};

test('a posted document needs a line and a contact, as a draft does', () => {
  const {ledger, recordId} = draftQuote(oneLine(275));
  const draft = ledger.get('quote', recordId);
  const {document} = freezeDraft(
    ledger.recordIndex,
    'quote',
    draft,
    ledger.today,
  );
  const post = changed =>
    ledger.trySend({
      type: 'quote',
      recordId,
      document: {...document, ...changed},
    });
  assert.match(post({lines: []}).message, /Add a line/);
  assert.match(post({customer: {name: 'Ann'}}).message, /phone number/);
  assert.equal(post({}).reply.number, 'Q-0001');
});

test('a send queued before a field was added is not taken for a clash', () => {
  const {ledger, jobId, recordId} = draftQuote(oneLine(275));
  const stored = ledger.get('quote', recordId);
  const {document} = freezeDraft(
    ledger.recordIndex,
    'quote',
    stored,
    ledger.today,
  );
  const lines = stored.lines.map(({customerSupplies, ...older}) => older);
  const draft = {...draftFieldsOf('quote', stored), lines};
  ledger.trySend({type: 'quote', recordId, document, draft});
  assert.deepEqual(
    ledger.jobRecords(jobId).quotes.map(({number}) => number),
    ['Q-0001'],
  );
});

test('a total too large to keep its pennies is refused', () => {
  const {ledger, recordId} = draftQuote([
    {id: 'slip', qty: 9999999.99, unitPrice: 9999999},
  ]);
  const {status, message} = ledger.trySend({type: 'quote', recordId});
  assert.equal(status, 400);
  assert.match(message, /more than 999,999,999/);
});

test('a wild percentage still shows as a draft, and is refused', () => {
  const job = openBilledJob({quote: {lines: oneLine(20000)}});
  const id = job.drafts.early(9999999);
  assert.equal(job.printable({id}).title, 'Deposit invoice');
  assert.match(job.refusalOf(id), /to 10,000,000/);
});

test('a revision names the first of its family, so that it keeps the number', () => {
  const {ledger, jobId, recordId} = draftQuote(oneLine(275));
  ledger.send('quote', recordId);
  const revisionOf = ledger.add('quote', {jobId, revisionOf: recordId});
  const {status, message} = ledger.tryChange({
    type: 'quote',
    recordId: 'third',
    fields: {jobId, revisionOf},
  });
  assert.deepEqual([status, message.split(':')[0]], [400, 'revisionOf']);
});
