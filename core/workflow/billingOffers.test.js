import assert from 'node:assert/strict';
import {test} from 'node:test';

import {billingOffersOn, jobAccountOf} from '../index.js';
import {oneLine, openBilledJob} from './invoices/testing/billedJob.js';

const open = () =>
  openBilledJob({quote: {lines: oneLine(1679), depositPercent: 30}});

test('cancelling a lost job’s deposit leaves its price, which is not offered for billing', () => {
  const job = open();
  const deposit = job.early();
  job.pay(deposit, 604.44);

  const lost = job.ledger.add('move', {jobId: job.jobId, to: 'lost'});
  job.cancellation(deposit);
  assert.equal(jobAccountOf(job.file()).price.total, 2014.8);
  assert.deepEqual(billingOffersOn(job.file()), {
    deposit: null,
    final: false,
    part: true,
  });

  job.undo(job.ledger.get('move', lost));
  const offers = billingOffersOn(job.file());
  assert.deepEqual(
    [offers.deposit.total, offers.final, offers.part],
    [604.44, true, false],
  );
});
