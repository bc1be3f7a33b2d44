import assert from 'node:assert/strict';
import {test} from 'node:test';

import {jobAccountOf} from '../billing/index.js';
import {oneLine, openBilledJob} from '../billing/testing/billedJob.js';
import {billingOffersOn} from './billingOffers.js';

const open = () =>
  openBilledJob({quote: {lines: oneLine(1679), depositPercent: 30}});

test('cancelling a lost job’s deposit leaves its price, which is not offered for billing', () => {
  const job = open();
  const deposit = job.early();
  job.pay(deposit, 604.44);

  const lost = job.ledger.add('move', {jobId: job.jobId, to: 'lost'});
  job.cancellation(deposit);
  assert.equal(jobAccountOf(job.jobRecords()).price.total, 2014.8);
  assert.deepEqual(billingOffersOn(job.jobRecords()), {
    deposit: null,
    final: false,
    part: true,
  });

  job.undo(job.ledger.get('move', lost));
  const offers = billingOffersOn(job.jobRecords());
  assert.deepEqual(
    [offers.deposit.total, offers.final, offers.part],
    [604.44, true, false],
  );
});
