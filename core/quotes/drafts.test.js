import assert from 'node:assert/strict';
import {test} from 'node:test';

import {oneLine} from '../billing/testing/billedJob.js';
import {openLedger} from '../testing/ledger.js';
import {newQuoteFields, quoteCopyEdit} from './drafts.js';

test('a homeowner’s quote in pounds has the cancellation notice, unless it is switched off on that quote', () => {
  const ledger = openLedger();
  const jobFor = isContractor => ledger.addJob({}, {isContractor});
  const send = fields => {
    const id = ledger.add('quote', {lines: oneLine(100), ...fields});
    ledger.send('quote', id);
    return ledger.get('quote', id);
  };
  const startedFor = isContractor => {
    const jobId = jobFor(isContractor);
    return send(newQuoteFields(ledger.recordIndex, jobId));
  };
  const copiedFor = (isContractor, quote) => {
    const jobId = jobFor(isContractor);
    return send(
      quoteCopyEdit(ledger.recordIndex, quote, jobId, ledger.newId).fields,
    );
  };
  const hasNotice = quote => quote.frozen.cancellationNotice;
  const home = send({jobId: jobFor(false)});
  const without = send({jobId: jobFor(false), cancellationNotice: false});
  assert.deepEqual([home, without, startedFor(false)].map(hasNotice), [
    true,
    false,
    true,
  ]);
  const trade = startedFor(true);
  assert.deepEqual(
    [trade, copiedFor(true, home), copiedFor(false, trade)].map(hasNotice),
    [false, false, true],
  );
  ledger.change('business', 'business', {currency: 'EUR'});
  assert.equal(hasNotice(startedFor(false)), false);
});
