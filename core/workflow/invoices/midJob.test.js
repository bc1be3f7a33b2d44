// The business, the customer or the price changes once part of a job has been billed.
import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  acceptanceOf,
  billingLeftInWords,
  handoverQuery,
  hasMoreToBill,
  hasOldBankDetails,
  jobAccountOf,
  messageFor,
  newVatRateFor,
  oldVatInWords,
  reminderFor,
  revisionEdit,
  sumOf,
  totalsWithExtras,
} from '../../index.js';
import {oneLine, openBilledJob, totalsOf} from './testing/billedJob.js';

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
      const edit = revisionEdit('quote', job.file().quotes[0], ledger.newId());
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
  const change = job.change(100);
  const effect = () => job.printable(change, 'variation').statements;
  const said = [
    'With 20 % VAT now on what is still to bill, the job goes from £2,300.00 to £2,420.00.',
  ];
  assert.deepEqual(effect(), said);
  const notice = () => oldVatInWords(job.file(), REGISTERED, {});
  assert.equal(
    notice(),
    'With 20 % VAT now on what is still to bill, the job comes to £2,420.00. It shows as £2,100.00 until an invoice takes the new rate.',
  );

  const id = job.drafts.final();
  assert.equal(job.queryOn('invoice', id), 'Charge no VAT?');
  job.ledger.change('invoice', id, {vatRate: 20});
  assert.equal(job.queryOn('invoice', id), undefined);
  assert.deepEqual(totalsOf(job.send(id)), [1600, 320, 1920]);
  const {price, unbilled} = jobAccountOf(job.file());
  assert.deepEqual([price.total, unbilled.total], [2420, 0]);
  assert.deepEqual([effect(), notice()], [said, null]);
});

test('nothing that happens later rewrites the paper of an agreed change', () => {
  for (const [was, now, figures] of [
    [UNREGISTERED, REGISTERED, [100, 0, 100]],
    [REGISTERED, UNREGISTERED, [100, 20, 120]],
  ]) {
    const job = withDeposit(was);
    const earlier = job.change(40);
    const change = job.change(100);
    const paper = () => job.printable(change, 'variation');
    const shared = paper();
    assert.deepEqual(totalsOf(shared.document), figures);

    job.become({...now, name: 'Oak Tiling'});
    job.ledger.change('customer', job.file().job.customerId, {name: 'Sam'});
    job.undo(earlier);
    job.requote();
    assert.deepEqual(paper(), shared);
  }
});

test('each invoice that keeps the old rate is queried', () => {
  const job = withDeposit(UNREGISTERED);
  job.become(REGISTERED);
  job.early(25);
  assert.equal(job.queryOn('invoice', job.drafts.final()), 'Charge no VAT?');
});

test('leaving VAT is pointed out on a new invoice, and not on a correction', () => {
  const {deposit, drafts, ...job} = withDeposit();
  job.become(UNREGISTERED);
  const offered = id =>
    newVatRateFor(job.file(), job.get(id), {vatRate: 20}, UNREGISTERED);
  assert.deepEqual(
    [drafts.final(), drafts.revision(deposit), drafts.credit(deposit, 1)].map(
      offered,
    ),
    [0, null, null],
  );
  assert.deepEqual(
    totalsOf(job.printable(job.change(100), 'variation').document),
    [100, 0, 100],
  );
  assert.deepEqual(totalsOf(job.final({vatRate: 0})), [1600, 0, 1600]);
});

test('a quote revised to another rate comes to what will be paid, wherever its total is read', () => {
  const job = withDeposit();
  job.ledger.change('job', job.jobId, {vatRate: 5});
  assert.match(job.requote(), /Total £2,400.00 to £2,175.00/);
  const {quote, total} = acceptanceOf(job.file());
  assert.deepEqual([quote.total, total], [2175, 2175]);
  assert.deepEqual(rowsOn(job, quote), [
    ['Subtotal', 2000],
    ['VAT as invoiced on £500.00', 100],
    ['VAT 5 % on £1,500.00', 75],
    ['Total', 2175],
  ]);
  const {books, today} = job.ledger;
  assert.match(
    messageFor(books, 'quote', quote.id, today).message,
    /comes to £2,175.00/,
  );
  assert.equal(job.deposit.total + job.final().total, 2175);
});

test('so does one revised after joining or leaving VAT, or under the reverse charge, with its extras', () => {
  const become = now => job => job.become(now);
  const reverse = ({ledger, file}) =>
    ledger.change('customer', file().job.customerId, {
      isContractor: true,
      reverseCharge: true,
    });
  for (const [was, change, plain, withExtra] of [
    [UNREGISTERED, become(REGISTERED), 2300, 2420],
    [REGISTERED, become(UNREGISTERED), 2100, 2200],
    [REGISTERED, reverse, 2100, 2200],
  ]) {
    const job = withDeposit(was);
    change(job);
    const extra = {id: 'extra', unitPrice: 100, optional: true};
    job.acceptRevision({lines: [...oneLine(2000), extra]});
    const {quote} = acceptanceOf(job.file());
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
  const change = job.change(100);
  const said = /separately add £100.00 before VAT, and are not in this total/;
  assert.match(job.requote(), said);
  job.undo(change);
  const {quote} = acceptanceOf(job.file());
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
  job.ledger.change('customer', job.file().job.customerId, {
    isContractor: false,
  });
  const change = job.change(100);
  assert.match(
    job.printable(change, 'variation').message,
    /from £2,300.00 to £2,420.00/,
  );
  job.undo(change);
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
    reminderFor(ledger.books, 'invoice', deposit.id, ledger.today).message,
    /New Bank/,
  );
});

test('moving a billed job is queried, and its credit note is addressed as the invoice was', () => {
  const job = withDeposit(REGISTERED, {name: 'Zoë Example'});
  assert.match(
    handoverQuery(job.file()).message,
    /INV-0001 is made out to Zoë Example/,
  );
  assert.equal(handoverQuery(openBilledJob().file()), null);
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
  const {books, today} = job.ledger;
  assert.match(
    reminderFor(books, 'invoice', job.deposit.id, today).message,
    /^Hello Sam Sample,[^]*£120\.00 has been credited \(CN-0001\)\. £480\.00 is still/,
  );
});

test('backing out names a deposit until it is credited and refunded', () => {
  const {deposit, ...job} = withDeposit();
  job.pay(deposit, 600);
  assert.match(
    billingLeftInWords(job.file()),
    /^INV-0001 stands, with £600.00 paid/,
  );
  job.cancellation(deposit);
  job.pay(deposit, 600, {isRefund: true});
  assert.equal(billingLeftInWords(job.file()), null);
});

test('a quote revised to below its deposit is queried, and then leaves nothing to invoice', () => {
  const job = openBilledJob({quote: {lines: oneLine(2000)}});
  job.early(50);
  const titleFor = price =>
    job.queryOn(
      'quote',
      job.ledger.add('quote', {
        jobId: job.jobId,
        revisionOf: job.file().quotes[0].id,
        lines: oneLine(price),
      }),
    );
  assert.equal(titleFor(1000), undefined);
  assert.match(titleFor(999.99), /less than you have billed/);
  job.acceptRevision({lines: oneLine(600)});
  assert.equal(jobAccountOf(job.file()).unbilled.total, -480);
  assert.equal(hasMoreToBill(job.file()), false);
});
