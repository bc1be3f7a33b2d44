import assert from 'node:assert/strict';
import {test} from 'node:test';

import {messageFor} from '../sending/index.js';
import {oneLine, openBilledJob} from './testing/billedJob.js';

/** A £1,200 job: £100 is left on its £300 deposit, and its £900 final invoice is a draft. */
const partPaidDeposit = () => {
  const job = openBilledJob({quote: {lines: oneLine(1000)}});
  const deposit = job.early(25);
  job.pay(deposit, 200);
  return {job, deposit, finalId: job.drafts.final()};
};

test('an invoice’s message and its receipt say what is still owed on the job’s others', () => {
  const {job, deposit, finalId} = partPaidDeposit();
  const {ledger} = job;
  const message = () =>
    messageFor(ledger.recordIndex, 'invoice', finalId, ledger.today).message;
  assert.match(
    message(),
    /As well as this, £100\.00 is still to pay on INV-0001\.\n\nThanks,/,
  );

  const payment = job.pay(job.send(finalId), 900);
  assert.match(
    job.printable(payment, 'payment').message,
    /nothing more to pay on INV-0002\. £100\.00 is still to pay on INV-0001\./,
  );
  job.pay(deposit, 100);
  assert.doesNotMatch(message(), /INV-0001/);
});

test('an invoice’s message takes off what has been paid ahead of it', () => {
  const {job, deposit, finalId} = partPaidDeposit();
  const {ledger} = job;
  const message = id =>
    messageFor(ledger.recordIndex, 'invoice', id, ledger.today).message;
  assert.doesNotMatch(message(finalId), /already paid/);
  job.pay(deposit, 150);
  assert.match(message(finalId), /£900\.00 .*already paid, £850\.00 is left/s);

  const final = job.send(finalId);
  assert.match(message(finalId), /already paid, £850\.00 is left/);
  job.pay(final, 400);
  job.credit(final, 100);
  assert.match(message(job.drafts.revision(final)), /paid, £330\.00 is left/);
  job.pay(final, 330);
  assert.match(message(finalId), /already paid, nothing is left/);
});

test('a final invoice does not say that an earlier one was paid', () => {
  const {job, finalId} = partPaidDeposit();
  const {totalRows, statements} = job.printable(job.send(finalId));
  assert.deepEqual(totalRows[1], {label: 'Billed on INV-0001', amount: -250});
  assert.match(statements[0], /unpaid on an earlier invoice is due as well/);
});

test('the receipt for a payment that covers two invoices shows where it went', () => {
  const {job, deposit, finalId} = partPaidDeposit();
  const final = job.send(finalId);
  const receiptFor = payment => job.printable(payment, 'payment');
  const rowsOf = payment =>
    receiptFor(payment).totalRows.map(({label, amount}) => [label, amount]);
  const both = job.pay(deposit, 250);
  const split = [
    ['Paid on INV-0001', 100],
    ['Paid on INV-0002', 150],
    ['Received', 250],
  ];
  assert.deepEqual(rowsOf(both), split);
  assert.deepEqual(receiptFor(both).facts.at(-1), {
    label: 'Invoices',
    value: 'INV-0001, INV-0002',
  });
  assert.match(
    receiptFor(both).message,
    /\(£100\.00 on INV-0001, £150\.00 on INV-0002\)\. .* £750\.00 is still to pay on INV-0002/,
  );

  assert.deepEqual(rowsOf(job.pay(final, 50)), [['Received', 50]]);
  assert.deepEqual(rowsOf(job.pay(final, 720)), [
    ['Paid on INV-0002', 700],
    ['Held as credit', 20],
    ['Received', 720],
  ]);
  assert.deepEqual(rowsOf(job.pay(final, 20, {isRefund: true})), [
    ['Refunded', 20],
  ]);
  assert.deepEqual(rowsOf(both), split);
  assert.match(
    receiptFor(both).message,
    /nothing more to pay on INV-0001 or INV-0002\./,
  );
  job.undo(both);
  assert.deepEqual(rowsOf(both), [['Received', 250]]);
});
