import assert from 'node:assert/strict';
import {test} from 'node:test';

import {billingOffersOn, jobAccountOf, usualCreditFields} from '../index.js';
import {oneLine, openBilledJob} from './invoices/testing/billedJob.js';

const open = () =>
  openBilledJob({quote: {lines: oneLine(1679), depositPercent: 30}});

test('crediting a lost job’s deposit leaves its price, which is not offered for billing', () => {
  const job = open();
  const deposit = job.early();
  job.pay(deposit, 604.44);
  assert.equal(usualCreditFields(job.file(), deposit).lowersPrice, true);

  const lost = job.ledger.add('move', {jobId: job.jobId, to: 'lost'});
  job.send(
    job.draft({
      ...usualCreditFields(job.file(), deposit),
      portion: {basis: 'percent', value: 100},
    }),
  );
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

test('a credit on a job that is billed over its price does not lower the price again', () => {
  const job = open();
  const final = job.final();
  job.change(-100);
  assert.equal(usualCreditFields(job.file(), final).lowersPrice, false);
});
