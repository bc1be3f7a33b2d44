// The business, the customer or the price changes once part of a job has been billed.
import assert from 'node:assert/strict';
import {test} from 'node:test';

import {billingLeftInWords, handoverWarning} from '../jobs/index.js';
import {sumOf} from '../money/index.js';
import {acceptanceOf, revisionEdit, totalsWithExtras} from '../quotes/index.js';
import {messageFor, reminderFor} from '../sending/index.js';
import {hasMoreToBill, newVatRateFor} from './drafts.js';
import {jobAccountOf} from './jobAccount.js';
import {hasOldBankDetails} from './reminder.js';
import {oneLine, openBilledJob, totalsOf} from './testing/billedJob.js';
import {oldVatInWords} from './todaysVat.js';

const REGISTERED = {vatNumber: 'GB123456789', vatRate: 20};
const UNREGISTERED = {vatNumber: null, vatRate: 0};

const withDeposit = (business = REGISTERED, customer = {}) => {
  const job = openBilledJob({
    business,
    customer,
    quote: {lines: oneLine(2000)},
  });
  const {ledger} = job;
  return {
    ...job,
    deposit: job.early(25),
    become: fields => ledger.change('business', 'business', fields),
    /** Gives what the revised quote says under its totals. */
    requote: () => {
      const edit = revisionEdit(
        'quote',
        job.jobRecords().quotes[0],
        ledger.newId(),
      );
      const quoteId = edit.recordId;
      ledger.commit([edit]);
      ledger.send('quote', quoteId);
      ledger.add('decision', {jobId: job.jobId, quoteId, outcome: 'accepted'});
      return job.printable({id: quoteId}, 'quote').statements.join(' ');
    },
  };
};

const rowsOn = (job, quote) =>
  job
    .printable(quote, 'quote')
    .totalRows.map(({label, amount}) => [label, amount]);

test('registering for VAT taxes only what is billed afterwards', () => {
  const job = withDeposit(UNREGISTERED);
  job.become(REGISTERED);
  const variation = job.variation(100);
  const effect = () => job.printable(variation, 'variation').statements;
  const said = [
    'With 20 % VAT now on what is still to bill, the job goes from £2,300.00 to £2,420.00.',
  ];
  assert.deepEqual(effect(), said);
  const notice = () => oldVatInWords(job.jobRecords(), REGISTERED, {});
  assert.equal(
    notice(),
    'With 20 % VAT now on what is still to bill, the job comes to £2,420.00. It shows as £2,100.00 until an invoice takes the new rate.',
  );

  const id = job.drafts.final();
  assert.equal(job.queryOn('invoice', id), 'Charge no VAT?');
  job.ledger.change('invoice', id, {vatRate: 20});
  assert.equal(job.queryOn('invoice', id), undefined);
  assert.deepEqual(totalsOf(job.send(id)), [1600, 320, 1920]);
  const {price, unbilled} = jobAccountOf(job.jobRecords());
  assert.deepEqual([price.total, unbilled.total], [2420, 0]);
  assert.deepEqual([effect(), notice()], [said, null]);
});

test('nothing that happens later rewrites the document of an agreed change', () => {
  for (const [was, now, figures] of [
    [UNREGISTERED, REGISTERED, [100, 0, 100]],
    [REGISTERED, UNREGISTERED, [100, 20, 120]],
  ]) {
    const job = withDeposit(was);
    const earlier = job.variation(40);
    const variation = job.variation(100);
    const paper = () => job.printable(variation, 'variation');
    const shared = paper();
    assert.deepEqual(totalsOf(shared.document), figures);

    job.become({...now, name: 'Oak Tiling'});
    job.ledger.change('customer', job.jobRecords().job.customerId, {
      name: 'Sam',
    });
    job.undo(earlier);
    job.requote();
    assert.deepEqual(paper(), shared);
  }
});

test('each invoice that keeps the old rate gets a warning', () => {
  const job = withDeposit(UNREGISTERED);
  job.become(REGISTERED);
  job.early(25);
  assert.equal(job.queryOn('invoice', job.drafts.final()), 'Charge no VAT?');
});

test('leaving VAT is pointed out on a new invoice, and not on a correction', () => {
  const {deposit, drafts, ...job} = withDeposit();
  job.become(UNREGISTERED);
  const offered = id =>
    newVatRateFor(job.jobRecords(), job.get(id), {vatRate: 20}, UNREGISTERED);
  assert.deepEqual(
    [drafts.final(), drafts.revision(deposit), drafts.credit(deposit, 1)].map(
      offered,
    ),
    [0, null, null],
  );
  assert.deepEqual(
    totalsOf(job.printable(job.variation(100), 'variation').document),
    [100, 0, 100],
  );
  assert.deepEqual(totalsOf(job.final({vatRate: 0})), [1600, 0, 1600]);
});

test('a quote revised to another rate comes to what will be paid, wherever its total is read', () => {
  const job = withDeposit();
  job.ledger.change('job', job.jobId, {vatRate: 5});
  assert.match(job.requote(), /Total £2,400.00 to £2,175.00/);
  const {quote, total} = acceptanceOf(job.jobRecords());
  assert.deepEqual([quote.total, total], [2175, 2175]);
  assert.deepEqual(rowsOn(job, quote), [
    ['Subtotal', 2000],
    ['VAT as invoiced on £500.00', 100],
    ['VAT 5 % on £1,500.00', 75],
    ['Total', 2175],
  ]);
  const {recordIndex, today} = job.ledger;
  assert.match(
    messageFor(recordIndex, 'quote', quote.id, today).message,
    /comes to £2,175.00/,
  );
  assert.equal(job.deposit.total + job.final().total, 2175);
});

test('so does one revised after joining or leaving VAT, or under the reverse charge, with its extras', () => {
  const become = now => job => job.become(now);
  const reverse = ({ledger, jobRecords}) =>
    ledger.change('customer', jobRecords().job.customerId, {
      isContractor: true,
      reverseCharge: true,
    });
  for (const [was, alter, plain, withExtra] of [
    [UNREGISTERED, become(REGISTERED), 2300, 2420],
    [REGISTERED, become(UNREGISTERED), 2100, 2200],
    [REGISTERED, reverse, 2100, 2200],
  ]) {
    const job = withDeposit(was);
    alter(job);
    const extra = {id: 'extra', unitPrice: 100, optional: true};
    job.acceptRevision({lines: [...oneLine(2000), extra]});
    const {quote} = acceptanceOf(job.jobRecords());
    const amounts = rowsOn(job, quote).map(([, amount]) => amount);
    assert.deepEqual([amounts.pop(), sumOf(amounts)], [plain, plain]);
    const {total} = totalsWithExtras(job.printable(quote, 'quote').document, [
      'extra',
    ]);
    assert.equal(total, withExtra);
    assert.equal(job.deposit.total + job.final().total, plain);
  }
});

test('a revision says that the agreed changes are outside its total, as they stood', () => {
  const job = withDeposit();
  const variation = job.variation(100);
  const said = /separately add £100.00 before VAT, and are not in this total/;
  assert.match(job.requote(), said);
  job.undo(variation);
  const {quote} = acceptanceOf(job.jobRecords());
  assert.match(job.printable(quote, 'quote').statements.join(), said);
});

test('a billed job keeps its currency through a revision', () => {
  const job = withDeposit();
  job.become({currency: 'EUR'});
  assert.match(job.requote(), /counts towards this total/);
  const {total, frozen} = job.final();
  assert.deepEqual([frozen.currency, total], ['GBP', 1800]);
});

test('a final invoice says what a reverse-charge deposit really charged', () => {
  const job = withDeposit(REGISTERED, {
    isContractor: true,
    reverseCharge: true,
  });
  job.ledger.change('customer', job.jobRecords().job.customerId, {
    isContractor: false,
  });
  const variation = job.variation(100);
  assert.match(
    job.printable(variation, 'variation').message,
    /from £2,300.00 to £2,420.00/,
  );
  job.undo(variation);
  assert.deepEqual(job.printable(job.final()).statements, [
    'Anything unpaid on an earlier invoice is due as well as this one.',
    'The whole job is £2,300.00, including £300.00 VAT. Billed before: £500.00, including £0.00 VAT.',
  ]);
});

test('a reminder gives today’s bank details', () => {
  const {deposit, become, ledger} = withDeposit({bankDetails: 'Old Bank'});
  const now = {bankDetails: 'New Bank'};
  assert.equal(hasOldBankDetails(deposit, {bankDetails: 'Old Bank'}), false);
  assert.equal(hasOldBankDetails(deposit, now), true);
  become(now);
  assert.match(
    reminderFor(ledger.recordIndex, 'invoice', deposit.id, ledger.today)
      .message,
    /New Bank/,
  );
});

test('moving a billed job gets a warning, and its credit note is addressed as the invoice was', () => {
  const job = withDeposit(REGISTERED, {name: 'Zoë Example'});
  assert.match(
    handoverWarning(job.jobRecords()).message,
    /INV-0001 is made out to Zoë Example/,
  );
  assert.equal(handoverWarning(openBilledJob().jobRecords()), null);
  const customerId = job.ledger.add('customer', {
    name: 'Sam Sample',
    phone: '07700900456',
  });
  job.ledger.change('job', job.jobId, {customerId});
  assert.equal(
    job.credit(job.deposit, 100).frozen.customer.name,
    'Zoë Example',
  );
  assert.equal(job.final().frozen.customer.name, 'Sam Sample');
  const {recordIndex, today} = job.ledger;
  assert.match(
    reminderFor(recordIndex, 'invoice', job.deposit.id, today).message,
    /^Hello Sam Sample,[^]*£120\.00 has been credited \(CN-0001\)\. £480\.00 is still/,
  );
});

test('backing out names a deposit until it is credited and refunded', () => {
  const {deposit, ...job} = withDeposit();
  job.pay(deposit, 600);
  assert.match(
    billingLeftInWords(job.jobRecords()),
    /^INV-0001 stands, with £600.00 paid/,
  );
  job.cancellation(deposit);
  job.pay(deposit, 600, {isRefund: true});
  assert.equal(billingLeftInWords(job.jobRecords()), null);
});

test('a quote revised to below its deposit gets a warning, and then leaves nothing to invoice', () => {
  const job = openBilledJob({quote: {lines: oneLine(2000)}});
  job.early(50);
  const titleFor = price =>
    job.queryOn(
      'quote',
      job.ledger.add('quote', {
        jobId: job.jobId,
        revisionOf: job.jobRecords().quotes[0].id,
        lines: oneLine(price),
      }),
    );
  assert.equal(titleFor(1000), undefined);
  assert.match(titleFor(999.99), /less than you have billed/);
  job.acceptRevision({lines: oneLine(600)});
  assert.equal(jobAccountOf(job.jobRecords()).unbilled.total, -480);
  assert.equal(hasMoreToBill(job.jobRecords()), false);
});
