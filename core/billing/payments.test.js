import assert from 'node:assert/strict';
import {test} from 'node:test';

import {dayAt} from '../calendar/index.js';
import {findMoneyRows, moneyRowsIn} from '../lists/index.js';
import {reminderFor} from '../sending/index.js';
import {balanceOn} from './balances.js';
import {
  duplicatePaymentsOn,
  paymentCheckEdit,
  paymentEdits,
  paymentProblems,
  paymentWarning,
} from './payments.js';
import {oneLine, openBilledJob} from './testing/billedJob.js';

const billed = (price, setting) => {
  const job = openBilledJob(setting);
  return {job, invoice: job.send(job.draft({lines: oneLine(price)}))};
};
const pounds = amount => [{currency: 'GBP', amount}];

test('paying what is outstanding settles it, and a reversal opens it again', () => {
  const {job, invoice} = billed(100, {business: {vatRate: 0}});
  job.pay(invoice, 70);
  assert.deepEqual(
    [job.status(invoice), job.outstanding(invoice)],
    ['part_paid', 30],
  );
  const rest = job.pay(invoice, job.outstanding(invoice));
  assert.deepEqual([job.status(invoice), job.jobStatus()], ['paid', 'paid']);
  job.undo(rest);
  assert.deepEqual(
    [job.outstanding(invoice), job.jobStatus()],
    [30, 'invoiced'],
  );
  assert.match(job.printable(rest, 'payment').statements[0], /was reversed/);
});

test('a payment is never edited, and must be whole pennies above zero', () => {
  const {job, invoice} = billed(275);
  const tryPaying = (amount, id = 'new') =>
    job.ledger.tryChange(
      paymentEdits([{invoice, amount}], {paidOn: '2026-10-01'}, () => id)[0],
    );
  assert.match(tryPaying(0).message, /^amount: Enter an amount above zero/);
  assert.match(tryPaying(1.005).message, /two decimals/);
  assert.equal(tryPaying(-5).status, 400);
  assert.equal(tryPaying(90, job.pay(invoice, 100).id).status, 409);
});

test('an overpayment gets a warning, is held as credit, and can be refunded', () => {
  const {job, invoice} = billed(275);
  const {today} = job.ledger;
  const queryOn = amount =>
    paymentWarning(job.ledger.recordIndex, [{invoice, amount}], {
      paidOn: today,
    });
  assert.equal(queryOn(330), null);
  assert.equal(queryOn(350).title, 'Record £20.00 more than is owed?');
  job.pay(invoice, 350);
  assert.deepEqual(
    [job.takings().credit.sums, job.takings().owed.sums],
    [pounds(20), []],
  );
  const refund = {amount: 21, isRefund: true, paidOn: '2026-10-02'};
  assert.deepEqual(
    paymentProblems(balanceOn(job.jobRecords(), invoice), refund, today),
    {
      amount: 'Only £20.00 is held as credit.',
      paidOn: 'That day has not come yet.',
    },
  );
  job.pay(invoice, 20, {isRefund: true});
  assert.deepEqual(
    [job.takings().credit.sums, job.takings().received.sums],
    [[], pounds(330)],
  );
});

test('two phones’ payments both count, and a likely duplicate is pointed out until it is settled', () => {
  const {job, invoice} = billed(275);
  const doubles = () =>
    duplicatePaymentsOn(job.jobRecords()).map(({payment}) => payment.id);
  job.pay(invoice, 100, {paidOn: '2026-09-01'});
  job.pay(invoice, 100);
  assert.deepEqual(doubles(), []);
  const again = job.pay(invoice, 100, {paidOn: '2026-09-30'});
  assert.deepEqual([doubles(), job.outstanding(invoice)], [[again.id], 30]);
  job.ledger.commit([paymentCheckEdit(again)]);
  assert.deepEqual(doubles(), []);
});

test('"Mark paid" on two phones is pointed out however far apart the days are', () => {
  const {job, invoice} = billed(275);
  job.pay(invoice, 330, {paidOn: '2026-09-01'});
  const again = job.pay(invoice, 330);
  assert.equal(duplicatePaymentsOn(job.jobRecords())[0].payment, again);
  job.undo(again);
  assert.deepEqual(duplicatePaymentsOn(job.jobRecords()), []);
});

test('sums in different currencies are never added', () => {
  const {job} = billed(275);
  job.ledger.change('business', 'business', {currency: 'EUR'});
  billed(100, {ledger: job.ledger});
  assert.deepEqual(job.takings().owed, {
    count: 2,
    sums: [{currency: 'EUR', amount: 120}, ...pounds(330)],
  });
});

test('the lists find an invoice by number, customer or amount', () => {
  const {job, invoice} = billed(1549.13, {customer: {name: 'Zoë Example'}});
  billed(50, {ledger: job.ledger, customer: {name: 'Sam Sample'}});
  job.pay(invoice, 100, {note: 'Left with the neighbour'});
  const {recordIndex, today} = job.ledger;
  const found = (list, query) =>
    findMoneyRows(
      recordIndex,
      moneyRowsIn(recordIndex, list, today),
      query,
    ).map(({record}) => record.number ?? record.amount);
  assert.deepEqual(found('invoices', ''), ['INV-0002', 'INV-0001']);
  for (const query of ['zoe', 'inv-0001', '£1,858.96']) {
    assert.deepEqual(found('invoices', query), ['INV-0001']);
  }
  assert.deepEqual(found('payments', 'neighbour'), [100]);
});

for (const zone of [
  'Europe/London',
  'Pacific/Auckland',
  'America/Los_Angeles',
]) {
  test(`on a phone in ${zone}, an invoice keeps its day and is due from the day it is sent`, () => {
    process.env.TZ = zone;
    const job = openBilledJob({quote: {lines: oneLine(275)}});
    const id = job.drafts.final();
    job.ledger.today = '2026-10-20';
    assert.equal(job.send(id).dueAt, '2026-11-03');

    const summer = openBilledJob();
    summer.ledger.today = dayAt('2026-07-01T00:30:00+01:00', 'Europe/London');
    const sync = summer.sendOffline(summer.draft({lines: oneLine(275)}));
    summer.ledger.today = '2026-07-05';
    const [invoice] = [sync(), sync(), sync(), sync()].reverse();
    assert.deepEqual(
      summer
        .printable(invoice)
        .facts.slice(0, 3)
        .map(({value}) => value),
      ['1 July 2026', '1 July 2026', '15 July 2026'],
    );
  });

  test(`on a phone in ${zone}, a part-paid invoice is chased from the day after it is due`, () => {
    process.env.TZ = zone;
    const {job, invoice} = billed(275, {
      business: {bankDetails: 'Sort code {total}'},
    });
    job.pay(invoice, 100);
    job.ledger.today = '2026-10-15';
    assert.deepEqual(
      [job.status(invoice), job.takings().overdue.count],
      ['part_paid', 0],
    );
    job.ledger.today = '2026-10-16';
    assert.equal(job.status(invoice), 'overdue');
    assert.deepEqual(job.takings().overdue.sums, pounds(230));
    assert.deepEqual(job.takings().received.sums, pounds(100));

    const {recordIndex, today} = job.ledger;
    const {message} = reminderFor(recordIndex, 'invoice', invoice.id, today);
    assert.match(
      message,
      /was due on 15 October 2026\. .*£100\.00.* £230\.00 is still to pay/,
    );
    assert.match(message, /Sort code \{total\}\nReference: INV-0001/);
    job.ledger.today = '2026-11-01';
    assert.deepEqual(job.takings().received.sums, []);
  });
}
