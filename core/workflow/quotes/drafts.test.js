import assert from 'node:assert/strict';
import {test} from 'node:test';

import {newQuoteFields, quoteCopyEdit} from '../../index.js';
import {openLedger} from '../../testing/ledger.js';
import {oneLine} from '../invoices/testing/billedJob.js';

test('the cancellation notice carries on to homeowners, and never to a contractor', () => {
  const ledger = openLedger();
  const jobFor = isContractor => ledger.addJob({}, {isContractor});
  const send = fields => {
    const id = ledger.add('quote', {lines: oneLine(100), ...fields});
    ledger.send('quote', id);
    return ledger.get('quote', id);
  };
  const startedFor = isContractor => {
    const jobId = jobFor(isContractor);
    return send(newQuoteFields(ledger.books, jobId));
  };
  const copiedFor = (isContractor, quote) => {
    const jobId = jobFor(isContractor);
    return quoteCopyEdit(ledger.books, quote, jobId, ledger.newId).fields;
  };
  const home = send({jobId: jobFor(false), cancellationNotice: true});
  const trade = startedFor(true);
  assert.deepEqual(
    [
      trade,
      startedFor(false),
      copiedFor(true, home),
      copiedFor(false, trade),
    ].map(quote => quote.cancellationNotice),
    [false, true, false, true],
  );
});
