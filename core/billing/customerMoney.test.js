// Money across a customer's jobs, retention, and slips in recording either.
import assert from 'node:assert/strict';
import {test} from 'node:test';

import {nextStepOf, overdueInvoicesIn} from '../jobs/index.js';
import {findMoneyRows, moneyRowsIn} from '../lists/index.js';
import {messageFor, reminderFor} from '../sending/index.js';
import {balanceOn} from './balances.js';
import {
  balancesToPay,
  creditMoveEdits,
  creditOfferedFor,
  duplicatePaymentsOn,
  paymentEdits,
  paymentWarning,
  reversalOf,
  spreadOver,
} from './payments.js';
import {invoicesToCheckOn} from './takings.js';
import {oneLine, openBilledJob} from './testing/billedJob.js';

const NO_VAT = {vatNumber: null, vatRate: 0};
const pounds = amount => [{currency: 'GBP', amount}];

const billed = (price, setting) => {
  const job = openBilledJob({business: NO_VAT, ...setting});
  return {...job, invoice: job.send(job.draft({lines: oneLine(price)}))};
};
const twoJobs = () => {
  const first = billed(600);
  const {customerId} = first.jobRecords().job;
  return [first, billed(900, {ledger: first.ledger, job: {customerId}})];
};

test('one transfer pays two jobs, counts once, has one receipt and is reversed whole', () => {
  const [first, second] = twoJobs();
  const {ledger} = first;
  const balances = balancesToPay(ledger.recordIndex, first.invoice);
  const spread = amount => spreadOver(balances, amount, ledger.today);
  assert.deepEqual([500, 1000, 1500, 1520].map(spread), [
    [500, 0],
    [600, 400],
    [600, 900],
    [620, 900],
  ]);

  const shares = balances.map(({invoice}, at) => ({
    invoice,
    amount: spread(1500)[at],
  }));
  ledger.commit(paymentEdits(shares, {paidOn: ledger.today}, ledger.newId));
  assert.deepEqual([first.jobStatus(), second.jobStatus()], ['paid', 'paid']);
  assert.deepEqual(first.takings().received, {count: 1, sums: pounds(1500)});
  const [payment] = second.jobRecords().payments;
  assert.match(
    second.printable(payment, 'payment').message,
    /payment of £1,500\.00 for Bathroom and Bathroom \(£600\.00 on INV-0001, £900\.00 on INV-0002\)\. There is nothing more to pay on INV-0001 or INV-0002\./,
  );
  ledger.commit(reversalOf(ledger.recordIndex, payment).edits);
  assert.deepEqual(first.takings().owed.sums, pounds(1500));
});

test('credit on one job is offered against the next, and moving it is no payment', () => {
  const [first, second] = twoJobs();
  const {ledger} = first;
  const payment = first.pay(first.invoice, 1500);
  const offer = creditOfferedFor(
    ledger.recordIndex,
    balanceOn(second.jobRecords(), second.invoice),
  );
  assert.deepEqual(offer, {from: first.invoice, amount: 900});
  ledger.commit(
    creditMoveEdits(offer, second.invoice, ledger.today, ledger.newId),
  );
  const {owed, credit, received} = first.takings();
  assert.deepEqual(
    [owed.sums, credit.sums, received],
    [[], [], {count: 1, sums: pounds(1500)}],
  );
  const {edits, message} = reversalOf(ledger.recordIndex, payment);
  assert.match(message, /£900\.00 that was refunded or moved to INV-0002\./);
  ledger.commit(edits);
  assert.deepEqual(
    [first, second].map(job => job.outstanding(job.invoice)),
    [600, 900],
  );
});

test('retention is printed and held, and each half is late only after its release', () => {
  const job = billed(2000, {
    customer: {isContractor: true, cisRate: 0, retentionPercent: 5},
  });
  const {ledger, invoice} = job;
  assert.match(
    messageFor(ledger.recordIndex, 'invoice', invoice.id, ledger.today).message,
    /comes to £1,900\.00 .*\n\nA further £100\.00 is held as retention\./,
  );
  const {totalRows, statements} = job.printable(invoice);
  assert.deepEqual(
    totalRows.slice(-2).map(({label, amount}) => [label, amount]),
    [
      ['Retention 5 %', -100],
      ['To pay now', 1900],
    ],
  );
  assert.match(
    statements[0],
    /£100\.00 is due in two halves: at practical completion, and a year later/,
  );
  const on = today => {
    ledger.today = today;
    const reminder = reminderFor(
      ledger.recordIndex,
      'invoice',
      invoice.id,
      today,
    );
    return [
      job.status(invoice),
      job.takings().overdue.sums[0]?.amount,
      reminder?.message.match(/£\S+(?= is still)/)[0],
    ];
  };
  assert.deepEqual(on('2026-10-16'), ['overdue', 1900, '£1,900.00']);
  job.pay(invoice, 1900);
  assert.deepEqual(on('2030-01-01'), ['retained', undefined, undefined]);
  assert.equal(
    nextStepOf(job.jobRecords(), ledger.today).label,
    'Set its release dates',
  );
  assert.deepEqual(job.takings().owed.sums, pounds(100));

  ledger.change('job', job.jobId, {firstReleaseOn: '2027-03-01'});
  assert.deepEqual(on('2027-03-01'), ['retained', undefined, '£50.00']);
  assert.deepEqual(on('2027-03-02'), ['overdue', 50, '£50.00']);
  assert.deepEqual(overdueInvoicesIn(ledger.recordIndex, ledger.today), [
    invoice,
  ]);
  job.pay(invoice, 50);
  assert.deepEqual(on('2028-02-29'), ['retained', undefined, undefined]);
  assert.deepEqual(on('2028-03-02'), ['overdue', 50, '£50.00']);
  job.pay(invoice, 50);
  assert.equal(job.jobStatus(), 'paid');
});

test('a credit note does not make two real payments look like one recorded twice', () => {
  const job = billed(1200);
  job.pay(job.invoice, 600);
  job.ledger.today = '2026-11-19';
  job.pay(job.invoice, 600);
  job.credit(job.invoice, 100);
  assert.deepEqual(duplicatePaymentsOn(job.jobRecords()), []);
});

test('reversing a payment that was partly refunded says so, and reverses the refund too', () => {
  const job = billed(330);
  const payment = job.pay(job.invoice, 400);
  job.pay(job.invoice, 70, {isRefund: true});
  assert.deepEqual(job.takings().received, {count: 1, sums: pounds(330)});
  const {edits, message} = reversalOf(job.ledger.recordIndex, payment);
  assert.match(message, /Nor will the £70\.00 that was refunded/);
  job.ledger.commit(edits);
  assert.equal(job.outstanding(job.invoice), 330);
});

test('a payment from before its job gets a warning, and a refund of more than was paid is flagged', () => {
  const job = billed(330);
  const {invoice, ledger} = job;
  assert.equal(
    paymentWarning(ledger.recordIndex, [{invoice, amount: 330}], {
      paidOn: '2025-10-01',
    }).title,
    'Paid before the job began?',
  );
  job.pay(invoice, 330);
  job.pay(invoice, 1000, {isRefund: true});
  assert.deepEqual(invoicesToCheckOn(job.jobRecords()), [invoice]);
});

test('Money finds each amount and name that a row shows', () => {
  const job = billed(1000, {customer: {name: 'Oak Homes', isContractor: true}});
  job.pay(job.invoice, 123);
  job.ledger.change('customer', job.jobRecords().job.customerId, {
    name: 'Ash Homes',
  });
  job.ledger.add('quote', {jobId: job.jobId, lines: oneLine(456.78)});
  const {recordIndex, today} = job.ledger;
  const count = (list, query) =>
    findMoneyRows(recordIndex, moneyRowsIn(recordIndex, list, today), query)
      .length;
  assert.deepEqual(
    [
      ...['£800.00', '£677.00', 'oak', 'ash', '£455'].map(query =>
        count('invoices', query),
      ),
      count('payments', 'oak'),
      count('quotes', '£456.78'),
    ],
    [1, 1, 1, 1, 0, 1, 1],
  );
});
