// Each history is made with today's rules, then stripped of what 0.1.0 did not record.
import assert from 'node:assert/strict';
import {test} from 'node:test';

import {jobAccountOf} from '../../billing/index.js';
import {oneLine, openBilledJob} from '../../billing/testing/billedJob.js';
import {
  EMPTY_RECORD_INDEX,
  RECORD_TYPES,
  recordsIn,
  sentDocumentOf,
  withRecords,
} from '../../records/index.js';
import {queueWithWhatIsBilled, withWhatIsBilled} from './billing.js';
import {asOld} from './testing/oldDocuments.js';

const storedBy = job =>
  Object.keys(RECORD_TYPES).flatMap(type =>
    recordsIn(job.ledger.recordIndex, type).map(({id, ...fields}) => ({
      type,
      id,
      fields: {...fields, ...(fields.frozen && {frozen: asOld(fields.frozen)})},
    })),
  );

const upgrade = job => {
  const records = withWhatIsBilled(storedBy(job));
  assert.deepEqual(withWhatIsBilled(records), records);
  job.ledger.recordIndex = withRecords(EMPTY_RECORD_INDEX, records);
  return records;
};
const priceOf = job => jobAccountOf(job.jobRecords()).price.total;
const open = () =>
  openBilledJob({business: {vatRate: 0}, quote: {lines: oneLine(1000)}});

test('an invoice above its quote keeps the job at its price, and a credited omission is not taken off again', () => {
  const job = open();
  const final = job.final({lines: oneLine(1100)});
  job.variation(-80);
  job.credit(final, 80, {lowersPrice: false});
  upgrade(job);
  assert.deepEqual([priceOf(job), job.outstanding(final)], [1020, 1020]);
  assert.equal(job.outstanding(job.revision(final)), 1020);
});

test('a phone that is behind the server records the same on what it has', () => {
  const job = open();
  job.final({lines: oneLine(1100)});
  const behind = withWhatIsBilled(storedBy(job)).filter(
    ({fields}) => fields.frozen,
  );
  job.acceptRevision({lines: oneLine(1200)});
  job.final();
  const ahead = upgrade(job);
  assert.deepEqual(
    behind,
    behind.map(({id}) => ahead.find(each => each.id === id)),
  );
});

test('a quote that was replaced stays replaced, and a deposit stays as it was printed', () => {
  const job = openBilledJob({quote: {lines: oneLine(2100)}});
  const second = job.accept({lines: oneLine(247.5), depositPercent: 25});
  upgrade(job);
  assert.equal(priceOf(job), 297);
  assert.deepEqual(job.printable(second, 'quote').statements, [
    'The agreed deposit is 25 % (£74.26).',
  ]);
  assert.equal(job.early().total, 74.26);
});

test('a queued send records what it bills, after the work queued before it', () => {
  const job = open();
  const records = storedBy(job);
  const entries = [];
  const queueChange = (type, {id, order, ...fields}) =>
    entries.push({kind: 'change', body: {type, recordId: id, fields}});
  const queueSend = (type, sent) => {
    queueChange(type, {id: sent.id, jobId: job.jobId});
    entries.push({
      kind: 'send',
      body: {
        type,
        recordId: sent.id,
        number: sent.number,
        document: asOld(sentDocumentOf(sent)),
      },
    });
    return sentDocumentOf(sent);
  };
  const final = queueSend('invoice', job.final({lines: oneLine(1100)}));
  queueChange('variation', job.variation(-80));
  const note = queueSend(
    'invoice',
    job.credit(job.jobRecords().invoices[0], 80, {lowersPrice: false}),
  );
  const quote = queueSend('quote', job.sendQuote({lines: oneLine(150)}));

  const queue = queueWithWhatIsBilled(
    records,
    entries.map((entry, position) => ({...entry, position})),
  );
  assert.deepEqual(
    queue.flatMap(({body}) => body.document ?? []),
    [final, {...note, share: null}, quote],
  );
});
